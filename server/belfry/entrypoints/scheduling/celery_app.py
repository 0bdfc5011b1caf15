import logging
import sys
from threading import Lock

from celery import Celery
from celery.signals import worker_init
from kombu import Queue

from belfry.core.job import Job
from belfry.core.runtime import Runtime
from belfry.entrypoints.garbage_collection import tune_garbage_collector
from belfry.entrypoints.jobs import JOBS

logger = logging.getLogger(__name__)

RUN_JOB_TASK = "run_job"
BROKER_KEY_PREFIX = "celery:"
THREAD_SWITCH_SECONDS = 0.001


def create_celery_app(runtime: Runtime) -> Celery:
    jobs = {job.name: job for job in JOBS}
    job_locks = {name: Lock() for name in jobs}
    app = Celery("belfry", broker=runtime.settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": runtime.build_redis_key(BROKER_KEY_PREFIX)},
        broker_connection_max_retries=None,
        task_queues=[
            Queue(name, routing_key=name) for name in {Job.queue, *(job.queue for job in jobs.values())}
        ],
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )

    @app.task(name=RUN_JOB_TASK, shared=False)
    def run_job(job_name: str, queued_marker_key: str) -> None:
        try:
            runtime.redis.delete(queued_marker_key)
            _run_exclusively(runtime, jobs[job_name], job_locks[job_name])
        except Exception:
            # Celery's own log entry would quote the exception's text, which can hold a user's data.
            logger.exception("job failed", extra={"job": job_name})

    return app


def _run_exclusively(runtime: Runtime, job: Job, lock: Lock) -> None:
    """In a thread pool, a job whose gateway hangs must not take every thread."""
    if not lock.acquire(blocking=False):
        return
    try:
        job.run(runtime)
    finally:
        lock.release()


def is_queue_empty(runtime: Runtime, queue: str) -> bool:
    return not runtime.redis.llen(runtime.build_redis_key(BROKER_KEY_PREFIX + queue))


@worker_init.connect
def tune_interpreter(**_arguments: object) -> None:
    tune_garbage_collector()
    # A free gateway connection waits for the GIL while another thread claims or records a batch.
    sys.setswitchinterval(THREAD_SWITCH_SECONDS)
