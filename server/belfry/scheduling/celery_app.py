from celery import Celery
from kombu import Queue

from belfry.runtime import Runtime
from belfry.scheduling.job import Job, list_jobs

RUN_JOB_TASK = "run_job"


def create_celery_app(runtime: Runtime) -> Celery:
    jobs = {job.name: job for job in list_jobs()}
    app = Celery("belfry", broker=runtime.settings.redis_url)
    app.conf.update(
        broker_transport_options={"global_keyprefix": runtime.build_redis_key("celery:")},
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
        runtime.redis.delete(queued_marker_key)
        jobs[job_name].run(runtime)

    return app
