"""Replace the times and rules that linked reminders copied from their sources with leads.

A reminder that no lead describes, such as one after its task's deadline, keeps its own schedule.
"""

import json
from datetime import UTC, date, datetime, time, timedelta
from typing import Any, NamedTuple
from uuid import uuid5
from zoneinfo import ZoneInfo

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import split_rule

revision = "0006"
down_revision = "0005"

DAY = timedelta(days=1)
MINUTE = timedelta(minutes=1)
MAX_LEAD = timedelta(days=365)
WEEKDAY_CODES = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"]

# Messages now add the current amount to these titles.
REMOVE_BILL_AMOUNTS = """
UPDATE reminders SET title = 'Pay ' || bills.name FROM bills
WHERE bills.id = source_id AND starts_with(title, 'Pay ' || bills.name || ' (') AND title LIKE '%)'
"""
REMOVE_DEBT_AMOUNTS = r"""
UPDATE reminders SET title = 'Settle up in ' || spaces.name
FROM space_members JOIN spaces ON spaces.id = space_members.space_id
WHERE space_members.id = source_id
    AND spaces.name = substring(title FROM '^Pay back [^\d ]{0,4} ?\d+(?:\W\d+)* ?[^\d ]{0,4} for (.*)$')
"""
# A late answer to one of these would otherwise complete the task that has the reminder now.
CLOSE_OCCURRENCES_OF_COMPLETED_TASKS = """
WITH closed AS (
    UPDATE occurrences SET status = 'acknowledged', acknowledged_at = scheduled_at
    FROM reminders JOIN tasks ON tasks.id = reminders.source_id
    LEFT JOIN tasks AS predecessors ON predecessors.next_task_id = tasks.id
    WHERE reminders.id = reminder_id AND status IN ('exhausted', 'missed')
        AND scheduled_at <= coalesce(tasks.done_at, predecessors.done_at)
    RETURNING occurrences.id
)
UPDATE deliveries SET status = 'stopped'
WHERE occurrence_id IN (SELECT id FROM closed) AND status IN ('exhausted', 'missed')
"""


class Conversion(NamedTuple):
    lead: dict[str, int | str]
    date_offset: timedelta
    """From the date of a send to the date of the source occurrence that it announces."""


def upgrade() -> None:
    op.add_column("reminders", sa.Column("lead", postgresql.JSONB(none_as_null=True)))
    for statement in (REMOVE_BILL_AMOUNTS, REMOVE_DEBT_AMOUNTS, CLOSE_OCCURRENCES_OF_COMPLETED_TASKS):
        op.execute(statement)
    converters = {
        "tasks": convert_task,
        "habits": convert_habit,
        "bills": convert_bill,
        "events": convert_event,
    }
    for table, convert_reminder in converters.items():
        query = f"SELECT * FROM {table} WHERE id IN (SELECT source_id FROM reminders)"
        sources = {source.id: source for source in execute_query(query)}
        query = f"SELECT * FROM reminders WHERE (owner_id, source_id) IN (SELECT owner_id, id FROM {table})"
        for reminder in execute_query(query).all():
            source = sources[reminder.source_id]
            if reminder.source_kind in ("team_event", "appointment"):
                convert_attendee_reminder(reminder, source)
            elif f"{reminder.source_kind}s" == table and (conversion := convert_reminder(reminder, source)):
                save_lead(reminder, conversion.lead, reminder.time_zone)
                update_occurrence_dates(reminder, source, conversion.date_offset)
    op.drop_column("bills", "reminder_lead_days")


def convert_task(reminder: sa.Row[Any], task: sa.Row[Any]) -> Conversion | None:
    due = task.due_at or task.due_date
    return derive_lead(reminder, due) if due and reminder.repeat_rule is None else None


def convert_habit(reminder: sa.Row[Any], habit: sa.Row[Any]) -> Conversion | None:
    weekday_codes = ",".join(WEEKDAY_CODES[weekday] for weekday in habit.weekdays)
    is_daily = habit.times_per_week or len(habit.weekdays) == len(WEEKDAY_CODES)
    rule = "FREQ=DAILY" if is_daily else f"FREQ=WEEKLY;BYDAY={weekday_codes}"
    return derive_lead(reminder, get_local_start(reminder).date()) if reminder.repeat_rule == rule else None


def convert_bill(reminder: sa.Row[Any], bill: sa.Row[Any]) -> Conversion | None:
    due_date = find_announced_due_date(bill, get_local_start(reminder).date())
    return derive_lead(reminder, due_date) if due_date and has_same_period(reminder, bill) else None


def convert_event(reminder: sa.Row[Any], event: sa.Row[Any]) -> Conversion | None:
    schedule = Schedule(event.start_at, event.time_zone, event.repeat_rule)
    start_at = schedule.find_occurrence_after(reminder.due_at - (event.end_at - event.start_at))
    if start_at is None or not has_same_period(reminder, event):
        return None
    start_date = start_at.astimezone(ZoneInfo(event.time_zone)).date()
    conversion = derive_lead(reminder, start_date if event.is_all_day else start_at)
    return conversion and Conversion(conversion.lead, start_date - get_local_start(reminder).date())


def convert_attendee_reminder(reminder: sa.Row[Any], event: sa.Row[Any]) -> None:
    """Its id derives from its lead. A notice has another id, and keeps its own time."""
    minutes_by_id = {uuid5(event.id, str(minutes)): minutes for minutes in event.reminder_lead_minutes}
    if reminder.id not in minutes_by_id:
        return
    minutes = minutes_by_id[reminder.id]
    start_date = event.start_at.astimezone(ZoneInfo(event.time_zone)).date()
    lead: dict[str, int | str] = {"minutes": minutes}
    if event.is_all_day:
        local_time = datetime.combine(start_date, time(9)) - minutes * MINUTE
        lead = {"days": (start_date - local_time.date()).days, "time": f"{local_time:%H:%M}"}
    save_lead(reminder, lead, event.time_zone)
    update_occurrence_dates(reminder, event, start_date - get_local_start(reminder).date())


def derive_lead(reminder: sa.Row[Any], due: datetime | date) -> Conversion | None:
    local_start = get_local_start(reminder)
    if not isinstance(due, datetime):
        duration = due - local_start.date()
        conversion = Conversion({"days": duration.days, "time": f"{local_start:%H:%M}"}, duration)
    else:
        local_due = due.astimezone(local_start.tzinfo)
        # A lead of a day or more is counted on the wall clock.
        duration = local_due - local_start if local_due - local_start >= DAY else due - reminder.due_at
        conversion = Conversion({"minutes": duration // MINUTE}, local_due.date() - local_start.date())
    return conversion if timedelta(0) <= duration <= MAX_LEAD else None


def save_lead(reminder: sa.Row[Any], lead: dict[str, int | str], time_zone: str) -> None:
    """The schedule starts at the next send, so that this one is never earlier than it was."""
    execute_query(
        """UPDATE reminders SET lead = CAST(:lead AS jsonb), time_zone = :time_zone, repeat_rule = NULL,
        due_at = coalesce(next_due_at, due_at) WHERE id = :id""",
        lead=json.dumps(lead),
        time_zone=time_zone,
        id=reminder.id,
    )


def update_occurrence_dates(reminder: sa.Row[Any], source: sa.Row[Any], date_offset: timedelta) -> None:
    """Key each occurrence by its source's date. One whose new key is taken keeps its own."""

    def get_source_date(day: date) -> date:
        due_date = find_announced_due_date(source, day) if reminder.source_kind == "bill" else None
        return due_date or day + date_offset

    query = "SELECT id, local_date, slot FROM occurrences WHERE reminder_id = :id"
    occurrences = execute_query(query, id=reminder.id).all()
    keys = {(row.local_date, row.slot) for row in occurrences}
    next_date = reminder.next_due_at and reminder.next_due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
    if next_date and (next_date, 0) not in keys:
        # An earlier occurrence with the key of the next send would suppress it.
        keys.add((get_source_date(next_date), 0))
    for row in sorted(occurrences, key=lambda row: row.local_date, reverse=date_offset > timedelta(0)):
        day = get_source_date(row.local_date)
        if (day, row.slot) not in keys:
            keys ^= {(row.local_date, row.slot), (day, row.slot)}
            execute_query("UPDATE occurrences SET local_date = :day WHERE id = :id", day=day, id=row.id)


def find_announced_due_date(bill: sa.Row[Any], day: date) -> date | None:
    """Return the due date `reminder_lead_days` after `day`, or else the first one from `day` on."""
    schedule = Schedule(datetime.combine(bill.first_due_date, time.min, UTC), "UTC", bill.repeat_rule)
    midnight = datetime.combine(day, time.min, UTC)
    expected = midnight + bill.reminder_lead_days * DAY
    due_at = (
        expected
        if schedule.find_occurrence_from(expected) == expected
        else schedule.find_occurrence_from(midnight)
    )
    return due_at.date() if due_at else None


def has_same_period(reminder: sa.Row[Any], source: sa.Row[Any]) -> bool:
    reminder_parts, source_parts = (split_rule(row.repeat_rule or "") for row in (reminder, source))
    return all(reminder_parts.get(name) == source_parts.get(name) for name in ("FREQ", "INTERVAL"))


def get_local_start(reminder: sa.Row[Any]) -> datetime:
    start_at: datetime = reminder.due_at
    return start_at.astimezone(ZoneInfo(reminder.time_zone))


def execute_query(query: str, **parameters: object) -> sa.CursorResult[Any]:
    return op.get_bind().execute(sa.text(query), parameters)
