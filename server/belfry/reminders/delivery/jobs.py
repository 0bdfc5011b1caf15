import math
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from belfry.core.channel_sender import Channel
from belfry.core.job import Job, process_all_batches
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import dispatch, opening, owner_notices, steps
from belfry.reminders.delivery.models import Delivery, OwnerNotice
from belfry.reminders.delivery.queries import build_due_condition
from belfry.reminders.models import Reminder

SEND_POLL_INTERVAL = timedelta(milliseconds=100)
ROWS_PER_TASK = 250
MAX_TASK_COUNT = 8


def _count_tasks(
    transaction: Transaction, due_at: SQLColumnExpression[Any], is_due: ColumnElement[bool]
) -> int:
    # Without ORDER BY, statistics from a burst make the planner scan the whole table for the limit.
    due_rows = select(due_at).where(is_due).order_by(due_at).limit(ROWS_PER_TASK * MAX_TASK_COUNT)
    row_count = transaction.session.scalars(select(func.count()).select_from(due_rows.subquery())).one()
    return math.ceil(row_count / ROWS_PER_TASK)


def _count_opening_tasks(transaction: Transaction) -> int:
    return _count_tasks(transaction, Reminder.next_due_at, Reminder.next_due_at <= transaction.now)


def _count_notice_tasks(transaction: Transaction) -> int:
    return _count_tasks(transaction, OwnerNotice.due_at, OwnerNotice.due_at <= transaction.now)


def _count_step_tasks(channel: Channel | None, transaction: Transaction) -> int:
    return _count_tasks(transaction, Delivery.due_at, build_due_condition(channel, transaction.now))


def _create_send_job(channel: Channel, send_steps: Callable[[Runtime], int], queue: str) -> Job:
    run = partial(process_all_batches, send_steps)
    return Job(f"send_{channel}", run, partial(_count_step_tasks, channel), SEND_POLL_INTERVAL, queue)


JOBS = [
    Job(
        "open_occurrences",
        partial(process_all_batches, opening.open_due_occurrences),
        _count_opening_tasks,
        SEND_POLL_INTERVAL,
        queue="delivery",
    ),
    _create_send_job(Channel.PUSH, steps.send_push_steps, queue="delivery"),
    Job(
        "expire_deliveries",
        partial(process_all_batches, steps.expire_unanswered_deliveries),
        partial(_count_step_tasks, None),
        queue="delivery",
    ),
    Job(
        "send_owner_notices",
        partial(process_all_batches, owner_notices.send_owner_notices),
        _count_notice_tasks,
    ),
    # One queue per gateway, so that a slow gateway cannot delay another channel.
    *(
        _create_send_job(channel, partial(dispatch.send_due_steps, channel=channel), queue=channel.value)
        for channel in Channel
        if channel is not Channel.PUSH
    ),
]
