import math
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, partial
from typing import Any

from sqlalchemy import BindParameter, ColumnElement, DateTime, Executable, bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute

from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Runtime, Transaction
from belfry.core.shutdown import is_shutting_down

NOW: BindParameter[datetime] = bindparam("now", type_=DateTime(timezone=True))
"""The time of the poll, in `DueRows.condition`."""
ROWS_PER_TASK = 250


@dataclass(frozen=True, eq=False)
class DueRows:
    """The rows that a job must process now."""

    due_at: InstrumentedAttribute[Any]
    condition: ColumnElement[bool]
    max_task_count: int = 8


@dataclass(frozen=True)
class Job:
    """Background work whose due times are in PostgreSQL. `entrypoints.jobs` lists every job.

    `run` must be safe to call concurrently and when nothing is due.
    """

    name: str
    run: Callable[[Runtime], object]
    due_work: DueRows | Callable[[Transaction], int]
    """The due rows, or a function that returns how many concurrent calls of `run` are needed."""
    poll_interval: timedelta = timedelta(seconds=1)
    queue: str = "background"


def create_periodic_job(run: Callable[[Runtime], object], interval: timedelta) -> Job:
    """Create a job that runs when the scheduler starts and after every `interval`."""
    return Job(run.__name__, run, due_work=lambda _transaction: 1, poll_interval=interval)


def create_channel_jobs(
    send_batch: Callable[[Runtime, Channel], int], due_rows_by_channel: Mapping[Channel, DueRows]
) -> list[Job]:
    """Create a job per channel, so that a hanging gateway delays only its own messages."""

    def send_all_batches(channel: Channel, runtime: Runtime) -> None:
        process_all_batches(lambda _runtime: send_batch(runtime, channel), runtime)

    return [
        Job(f"{send_batch.__name__}_by_{channel}", partial(send_all_batches, channel), due_rows)
        for channel, due_rows in due_rows_by_channel.items()
    ]


def process_all_batches(process_batch: Callable[[Runtime], int], runtime: Runtime) -> None:
    """Call `process_batch` until it returns a size of zero or the worker shuts down."""
    while not is_shutting_down() and process_batch(runtime):
        pass


def count_due_tasks(runtime: Runtime, jobs: Sequence[Job]) -> dict[str, int]:
    """Return how many concurrent runs each job needs, by name. One statement counts all `DueRows`."""
    task_counts, due_rows_by_name = {}, {}
    for job in jobs:
        if isinstance(job.due_work, DueRows):
            due_rows_by_name[job.name] = job.due_work
        else:
            with runtime.begin_transaction() as transaction:
                task_counts[job.name] = job.due_work(transaction)
    if due_rows_by_name:
        query = _build_count_query(tuple(due_rows_by_name.values()))
        with runtime.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
            row_counts = connection.execute(query, {NOW.key: runtime.clock.now()}).one()
        for name, row_count in zip(due_rows_by_name, row_counts, strict=True):
            task_counts[name] = math.ceil(row_count / ROWS_PER_TASK)
    return task_counts


@cache
def _build_count_query(all_due_rows: tuple[DueRows, ...]) -> Executable:
    return select(*map(_build_row_count, all_due_rows))


def _build_row_count(due_rows: DueRows) -> ColumnElement[int]:
    # Without ORDER BY, statistics from a burst make the planner scan the whole table for the limit.
    rows = select(due_rows.due_at).where(due_rows.condition).order_by(due_rows.due_at)
    limited_rows = rows.limit(ROWS_PER_TASK * due_rows.max_task_count).subquery()
    return select(func.count()).select_from(limited_rows).scalar_subquery()
