import math
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import ColumnElement, func, literal, select

from belfry.channels.sender import Channel
from belfry.delivery import dispatch, opening, owner_notices, steps
from belfry.delivery.models import OwnerNotice
from belfry.delivery.queries import build_due_condition
from belfry.reminders.models import Reminder
from belfry.runtime import Runtime, Transaction
from belfry.scheduling.job import Job, process_all_batches

SEND_POLL_INTERVAL = timedelta(milliseconds=100)
ROWS_PER_TASK = 250
MAX_TASK_COUNT = 8


def _create_batch_job(
    name: str,
    queue: str,
    process_batch: Callable[[Runtime], int],
    build_condition: Callable[[datetime], ColumnElement[bool]],
    poll_interval: timedelta = SEND_POLL_INTERVAL,
) -> Job:
    def count_due_tasks(transaction: Transaction) -> int:
        due_rows = (
            select(literal(1)).where(build_condition(transaction.now)).limit(ROWS_PER_TASK * MAX_TASK_COUNT)
        )
        row_count = transaction.session.scalars(select(func.count()).select_from(due_rows.subquery())).one()
        return math.ceil(row_count / ROWS_PER_TASK)

    return Job(name, partial(process_all_batches, process_batch), count_due_tasks, poll_interval, queue)


JOBS = [
    _create_batch_job(
        "open_occurrences", "delivery", opening.open_due_occurrences, lambda now: Reminder.next_due_at <= now
    ),
    _create_batch_job(
        "send_push", "delivery", steps.send_push_steps, partial(build_due_condition, Channel.PUSH)
    ),
    _create_batch_job(
        "expire_deliveries",
        "delivery",
        steps.expire_unanswered_deliveries,
        partial(build_due_condition, None),
        poll_interval=timedelta(milliseconds=500),
    ),
    _create_batch_job(
        "send_owner_notices",
        "background",
        owner_notices.send_owner_notices,
        lambda now: OwnerNotice.due_at <= now,
        poll_interval=timedelta(seconds=1),
    ),
    # One queue per gateway, so that a slow gateway cannot delay another channel.
    *(
        _create_batch_job(
            f"send_{channel}",
            channel.value,
            partial(dispatch.send_due_steps, channel=channel),
            partial(build_due_condition, channel),
        )
        for channel in Channel
        if channel is not Channel.PUSH
    ),
]
