"""A repeating task's successor. The app has the same rule; shared test vectors cover both."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid5
from zoneinfo import ZoneInfo

from belfry.core.recurrence import Schedule
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCreate


def build_successor(task: Task, today: date, time_zone: str) -> TaskCreate | None:
    """Return the first repeat after both the due date and `today`, if there is one."""
    due_date = task.get_due_date(time_zone)
    if task.repeat_rule is None or due_date is None:
        return None
    zone = ZoneInfo(time_zone)
    start_at = task.due_at or datetime.combine(due_date, time.min, zone)
    earliest = datetime.combine(max(due_date, today) + timedelta(days=1), time.min, zone)
    schedule = Schedule(start_at, time_zone, task.repeat_rule).advance_start(earliest.astimezone(UTC))
    if schedule is None:
        return None
    return TaskCreate(
        id=uuid5(task.id, "successor"),
        title=task.title,
        due_at=task.due_at and schedule.start_at,
        due_date=task.due_date and schedule.local_start.date(),
        priority=task.priority,
        estimate_minutes=task.estimate_minutes,
        repeat_rule=schedule.repeat_rule,
        note_id=task.note_id,
    )
