from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta

from belfry.core.runtime import Runtime, Transaction
from belfry.core.shutdown import is_shutting_down


@dataclass(frozen=True)
class Job:
    """Background work whose due times are in PostgreSQL. `entrypoints.jobs` lists every job.

    `run` must be safe to call concurrently and when nothing is due.
    """

    name: str
    run: Callable[[Runtime], object]
    count_due_tasks: Callable[[Transaction], int]
    """Return how many concurrent calls of `run` the due work needs."""
    poll_interval: timedelta = timedelta(seconds=1)
    queue: str = "background"


def create_periodic_job(run: Callable[[Runtime], object], interval: timedelta) -> Job:
    """Create a job that runs when the scheduler starts and after every `interval`."""
    return Job(run.__name__, run, count_due_tasks=lambda _transaction: 1, poll_interval=interval)


def process_all_batches(process_batch: Callable[[Runtime], int], runtime: Runtime) -> None:
    """Call `process_batch` until it returns a size of zero or the worker shuts down."""
    while not is_shutting_down() and process_batch(runtime):
        pass
