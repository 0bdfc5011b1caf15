"""A repeating task's successor. The app has the same rule; shared test vectors cover both."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import uuid5
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from belfry.core.repeats.dates import to_utc_midnight
from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import split_rule
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCreate

INHERITED_FIELD_NAMES = ("title", "description", "list_id", "priority", "estimate_minutes", "note_id")
REPEAT_FIELD_NAMES = ("repeat_rule", "repeats_from_completion", "scheduled_time")
NIGHT_END_TIME = "04:00"
INTERVAL_UNITS = {
    "DAILY": relativedelta(days=1),
    "WEEKLY": relativedelta(weeks=1),
    "MONTHLY": relativedelta(months=1),
    "YEARLY": relativedelta(years=1),
}


def _get_inherited_fields(task: Task) -> dict[str, Any]:
    """Return the fields that the successor of `task` copies."""
    return {name: getattr(task, name) for name in INHERITED_FIELD_NAMES}


def build_successor(task: Task, done_at: datetime, time_zone: str) -> TaskCreate | None:
    """Return the task that follows `task` if it is completed at `done_at`."""
    start_date, due_time = task.get_scheduled_due(time_zone)
    if task.repeat_rule is None or start_date is None:
        return None
    local_done_at = done_at.astimezone(ZoneInfo(time_zone))
    if task.repeats_from_completion:
        schedule = _add_interval(task.repeat_rule, local_done_at.date())
    else:
        covered_date = _get_last_covered_date(task.get_due_date(time_zone), due_time, local_done_at)
        earliest = to_utc_midnight(max(start_date, covered_date) + timedelta(days=1))
        schedule = Schedule(to_utc_midnight(start_date), "UTC", task.repeat_rule).advance_start(earliest)
    if schedule is None:
        return None
    due_date = schedule.start_at.date()
    return TaskCreate(
        id=uuid5(task.id, "successor"),
        due_at=datetime.combine(due_date, time.fromisoformat(due_time), ZoneInfo(time_zone))
        if due_time
        else None,
        due_date=None if due_time else due_date,
        repeat_rule=schedule.repeat_rule,
        repeats_from_completion=task.repeats_from_completion,
        scheduled_date=due_date,
        scheduled_time=due_time,
        **_get_inherited_fields(task),
    )


def reconcile_successor(
    task: Task, predicted: TaskCreate | None, done_at: datetime, time_zone: str
) -> TaskCreate | None:
    """Return `predicted` with the edits of `task` that its device lacked, or None if the repeat is over."""
    current = build_successor(task, done_at, time_zone)
    if predicted is None:
        return current
    if predicted.repeat_rule:
        if current is None:
            return None
        is_same_repeat = all(
            getattr(current, name) == getattr(predicted, name) for name in REPEAT_FIELD_NAMES
        )
        if not is_same_repeat or not _is_possible_date(task, predicted.scheduled_date, done_at, time_zone):
            return current.model_copy(update={"id": predicted.id})
    return predicted.model_copy(update=_get_inherited_fields(task))


def _is_possible_date(task: Task, day: date | None, done_at: datetime, time_zone: str) -> bool:
    """Return whether a device in any time zone can schedule the successor of `task` on `day`."""
    successors = (build_successor(task, done_at + timedelta(days=offset), time_zone) for offset in (0, -1, 1))
    return day is None or any(successor and successor.scheduled_date == day for successor in successors)


def _get_last_covered_date(due_date: date | None, due_time: str | None, local_done_at: datetime) -> date:
    """A late completion does not cover today's repeat before `due_time`, or at night if that is None."""
    today = local_done_at.date()
    is_late = due_date is not None and due_date < today
    if is_late and local_done_at.time() < time.fromisoformat(due_time or NIGHT_END_TIME):
        return today - timedelta(days=1)
    return today


def _add_interval(rule: str, day: date) -> Schedule | None:
    """Return what remains of `rule` one interval after `day`, unless it has ended by then."""
    parts = split_rule(rule)
    unit = INTERVAL_UNITS.get(parts["FREQ"])
    if unit is None or parts.get("COUNT") == "1":
        return None
    next_date = day + unit * int(parts.get("INTERVAL", 1))
    if "UNTIL" in parts and next_date > date.fromisoformat(parts["UNTIL"]):
        return None
    if count := parts.get("COUNT"):
        rule = rule.replace(f"COUNT={count}", f"COUNT={int(count) - 1}")
    return Schedule(to_utc_midnight(next_date), "UTC", rule)
