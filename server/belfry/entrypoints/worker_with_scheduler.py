"""A worker for `--pool threads` that also runs the scheduler, which saves the memory of a process."""

from threading import Event, Thread

from celery.signals import worker_ready, worker_shutting_down

from belfry.entrypoints.scheduling.scheduler import poll_until_stopped
from belfry.entrypoints.worker import app, runtime

stop_event = Event()


@worker_ready.connect
def start_scheduler(**_arguments: object) -> None:
    Thread(target=poll_until_stopped, args=[runtime, app, stop_event], daemon=True).start()


@worker_shutting_down.connect
def stop_scheduler(**_arguments: object) -> None:
    stop_event.set()
