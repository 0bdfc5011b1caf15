import logging
import signal
import threading
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta

from celery import Celery

from belfry.core.database import create_database_engine
from belfry.core.job import DueRows, Job, count_due_tasks
from belfry.core.runtime import Runtime
from belfry.entrypoints.jobs import JOBS
from belfry.entrypoints.scheduling.celery_app import RUN_JOB_TASK, create_celery_app, is_queue_empty

logger = logging.getLogger(__name__)

TICK_SECONDS = 0.025
QUEUED_MARKER_SECONDS = 30
MAX_RETRY_INTERVAL = timedelta(seconds=5)


class Scheduler:
    """Enqueues Celery tasks for due jobs. A task that Redis loses is enqueued again by a later poll."""

    def __init__(self, runtime: Runtime, celery_app: Celery, jobs: Sequence[Job]) -> None:
        self._runtime = runtime
        self._celery_app = celery_app
        self._jobs = jobs
        self._last_poll_times: dict[str, datetime] = {}
        self._failing_job_names: set[str] = set()

    def poll_jobs(self) -> None:
        now = self._runtime.clock.now()
        jobs = [job for job in self._jobs if self._is_poll_due(job, now)]
        self._last_poll_times |= {job.name: now for job in jobs}
        self._poll_together([job for job in jobs if isinstance(job.due_work, DueRows)])
        for job in jobs:
            if not isinstance(job.due_work, DueRows):
                self._poll_together([job])

    def _is_poll_due(self, job: Job, now: datetime) -> bool:
        last_poll_time = self._last_poll_times.get(job.name)
        is_failing = job.name in self._failing_job_names
        interval = min(job.poll_interval, MAX_RETRY_INTERVAL) if is_failing else job.poll_interval
        return last_poll_time is None or abs(now - last_poll_time) >= interval

    def _poll_together(self, jobs: Sequence[Job]) -> None:
        """Log only the first of consecutive failures, so that an outage does not flood the log."""
        job_names = {job.name for job in jobs}
        try:
            task_counts = count_due_tasks(self._runtime, jobs)
            for job in jobs:
                self._enqueue_tasks(job, task_counts[job.name])
        except Exception:
            if job_names - self._failing_job_names:
                self._failing_job_names |= job_names
                logger.exception("poll failed", extra={"jobs": sorted(job_names)})
        else:
            if job_names & self._failing_job_names:
                self._failing_job_names -= job_names
                logger.info("poll recovered", extra={"jobs": sorted(job_names)})

    def _enqueue_tasks(self, job: Job, task_count: int) -> None:
        if not task_count:
            return
        # A marker exists until a worker starts its task, which bounds the queue while workers are busy.
        # With an empty queue, a marker belongs to a task that a killed or busy worker has taken.
        ignores_markers = is_queue_empty(self._runtime, job.queue)
        for task_index in range(task_count):
            marker_key = self._runtime.build_redis_key(f"queued:{job.name}:{task_index}")
            if self._runtime.redis.set(marker_key, 1, nx=not ignores_markers, ex=QUEUED_MARKER_SECONDS):
                self._celery_app.send_task(RUN_JOB_TASK, (job.name, marker_key), queue=job.queue)


def run_scheduler(runtime: Runtime, tick_seconds: float = TICK_SECONDS) -> None:
    """Poll all jobs until SIGINT or SIGTERM."""
    stop_event = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda _signal_number, _frame: stop_event.set())
    poll_until_stopped(runtime, create_celery_app(runtime), stop_event, tick_seconds)


def poll_until_stopped(
    runtime: Runtime, celery_app: Celery, stop_event: threading.Event, tick_seconds: float = TICK_SECONDS
) -> None:
    # A ping before each poll would double the statements. The poll after a lost connection reconnects.
    engine = create_database_engine(runtime.settings.database_url, pool_pre_ping=False)
    scheduler = Scheduler(replace(runtime, engine=engine), celery_app, JOBS)
    logger.info("scheduler started")
    while not stop_event.wait(tick_seconds):
        scheduler.poll_jobs()
    logger.info("scheduler stopped")
