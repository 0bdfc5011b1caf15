"""The list of open tasks that an e-mail reminder can carry to its owner."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import Date, case, cast, func, select

from belfry.accounts.models import User
from belfry.core.date_formats import format_date_with_weekday, format_date_with_year
from belfry.core.protocols.channel_sender import TaskSummary, TaskSummaryRow
from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task, TaskPriority
from belfry.reminders.delivery.content.time_formats import format_clock_time

MAX_ROW_COUNT = 10
PRIORITY_RANK = case(
    {priority.value: rank for rank, priority in enumerate(TaskPriority)}, value=Task.priority
)


def build_task_summary(transaction: Transaction, owner: User) -> TaskSummary:
    """List the first open tasks by due date, then priority."""
    utc_offset = transaction.now.astimezone(ZoneInfo(owner.time_zone)).utcoffset()
    due_date = func.coalesce(Task.due_date, cast(Task.due_at + utc_offset, Date))
    rows = transaction.session.execute(
        select(Task, func.count().over().label("open_count"))
        .where(Task.owner_id == owner.id, Task.done_at.is_(None))
        .order_by(due_date.nulls_last(), PRIORITY_RANK, Task.due_at, Task.title)
        .limit(MAX_ROW_COUNT)
    ).all()
    return TaskSummary(
        open_count=rows[0].open_count if rows else 0,
        rows=[_build_row(task, owner, transaction.now) for task, _open_count in rows],
    )


def _build_row(task: Task, owner: User, now: datetime) -> TaskSummaryRow:
    caption = f"{task.priority.capitalize()} priority"
    if due_date := task.get_due_date(owner.time_zone):
        today = owner.get_local_date(now)
        is_overdue = task.is_overdue(now, owner.time_zone)
        caption += f", {'was due' if is_overdue else 'due'} {_format_date(due_date, today)}"
    if task.due_at:
        caption += f" at {format_clock_time(task.due_at, owner.time_zone, owner.phone)}"
    return TaskSummaryRow(task.title, caption)


def _format_date(day: date, today: date) -> str:
    if day == today:
        return "today"
    return format_date_with_weekday(day) if day.year == today.year else format_date_with_year(day)
