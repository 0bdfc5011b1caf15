import logging
import signal
import threading
from collections.abc import Sequence
from datetime import datetime

from celery import Celery

from belfry.runtime import Runtime
from belfry.scheduling.celery_app import RUN_JOB_TASK, create_celery_app
from belfry.scheduling.job import Job, list_jobs

logger = logging.getLogger(__name__)

TICK_SECONDS = 0.05
QUEUED_MARKER_SECONDS = 30


class Scheduler:
    """Enqueues Celery tasks for due jobs. A task that Redis loses is enqueued again by a later poll."""

    def __init__(self, runtime: Runtime, celery_app: Celery, jobs: Sequence[Job]) -> None:
        self._runtime = runtime
        self._celery_app = celery_app
        self._jobs = jobs
        self._last_poll_times: dict[str, datetime] = {}

    def poll_jobs(self) -> None:
        now = self._runtime.clock.now()
        for job in self._jobs:
            last_poll_time = self._last_poll_times.get(job.name)
            if last_poll_time and abs(now - last_poll_time) < job.poll_interval:
                continue
            self._last_poll_times[job.name] = now
            try:
                self._enqueue_due_tasks(job)
            except Exception:
                logger.exception("poll of job=%s failed", job.name)

    def _enqueue_due_tasks(self, job: Job) -> None:
        with self._runtime.begin_transaction() as transaction:
            task_count = job.count_due_tasks(transaction)
        for task_index in range(task_count):
            # The marker exists until a worker starts the task, which bounds the queue while workers are busy.
            marker_key = self._runtime.build_redis_key(f"queued:{job.name}:{task_index}")
            if self._runtime.redis.set(marker_key, 1, nx=True, ex=QUEUED_MARKER_SECONDS):
                self._celery_app.send_task(RUN_JOB_TASK, (job.name, marker_key), queue=job.queue)


def run_scheduler(runtime: Runtime) -> None:
    """Poll all jobs until SIGINT or SIGTERM."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _signal_number, _frame: stop_event.set())
    scheduler = Scheduler(runtime, create_celery_app(runtime), list_jobs())
    while not stop_event.wait(TICK_SECONDS):
        scheduler.poll_jobs()
