"""Reads the names and schedules of the records that a command can change."""

from collections import defaultdict
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session, load_only

from belfry.assistant.context import SavedRecord
from belfry.core.repeats.recurrence import Schedule
from belfry.money.bills.access import build_bill_read_filter
from belfry.money.bills.models import Bill
from belfry.planner.events.models import Event
from belfry.planner.habits.models import Habit
from belfry.planner.tasks.models import Task
from belfry.reminders.models import EVENT_SOURCES, Reminder, SourceKind

MAX_RECORD_COUNT = 2000
RECENT_PERIOD = timedelta(days=7)
"""How long a finished record can still be named, so that its card can say that it is done."""
REMINDER_COLUMNS = load_only(
    Reminder.title,
    Reminder.recipient_ids,
    Reminder.source_id,
    Reminder.paused_at,
    Reminder.paused_until,
    Reminder.due_at,
    Reminder.time_zone,
    Reminder.repeat_rule,
    Reminder.times_of_day,
    Reminder.lead,
    Reminder.next_due_at,
    raiseload=True,
)


def _create_day_schedule(day: date, repeat_rule: str | None, now: datetime) -> Schedule:
    return Schedule(datetime.combine(day, time(12), now.tzinfo), str(now.tzinfo), repeat_rule)


def _load_reminders(session: Session, user_id: UUID, now: datetime) -> list[SavedRecord]:
    reminders = session.scalars(
        select(Reminder)
        .options(REMINDER_COLUMNS)
        .where(
            Reminder.owner_id == user_id,
            or_(
                Reminder.source_kind.is_(None),
                Reminder.source_kind.not_in([*EVENT_SOURCES, SourceKind.TEAM_ALERT]),
            ),
            or_(Reminder.next_due_at.is_not(None), Reminder.due_at > now - RECENT_PERIOD),
        )
        .order_by(Reminder.next_due_at.nulls_first())
        .limit(MAX_RECORD_COUNT)
    )
    return [
        SavedRecord(
            reminder.id,
            reminder.title,
            "reminder",
            reminder.recipient_ids,
            [] if reminder.lead else [reminder.own_schedule.recurrence],
            source_id=reminder.source_id,
            is_paused=reminder.is_paused_at(now),
            is_finished=reminder.next_due_at is None and reminder.due_at < now - timedelta(days=1),
        )
        for reminder in reminders
    ]


def _load_tasks(session: Session, user_id: UUID, now: datetime) -> list[SavedRecord]:
    rows = session.execute(
        select(Task.id, Task.title, Task.due_date, Task.due_at, Task.done_at)
        .where(Task.owner_id == user_id, or_(Task.done_at.is_(None), Task.done_at > now - RECENT_PERIOD))
        .order_by(Task.done_at.desc().nulls_first())
        .limit(MAX_RECORD_COUNT)
    )
    records = []
    for task_id, title, due_date, due_at, done_at in rows:
        schedules = [Schedule(due_at, str(now.tzinfo), None)] if due_at else []
        schedules += [_create_day_schedule(due_date, None, now)] if due_date else []
        records.append(SavedRecord(task_id, title, "task", (), schedules, is_finished=done_at is not None))
    return records


def _load_events(session: Session, user_id: UUID, now: datetime) -> list[SavedRecord]:
    events_by_series_id = defaultdict(list)
    for event in session.scalars(
        select(Event)
        .where(
            Event.owner_id == user_id, or_(Event.repeat_rule.is_not(None), Event.end_at > now - RECENT_PERIOD)
        )
        .order_by(Event.start_at)
        .limit(MAX_RECORD_COUNT)
    ):
        events_by_series_id[event.series_id].append(event)
    return [
        SavedRecord(
            series_id,
            max(events, key=lambda event: (event.original_date is None, event.start_at)).title,
            "event",
            [attendee_id for event in events if (attendee_id := event.team_id or event.contact_id)],
            [Schedule(event.start_at, event.time_zone, event.repeat_rule) for event in events],
            is_finished=all(event.repeat_rule is None and event.end_at < now for event in events),
        )
        for series_id, events in events_by_series_id.items()
    ]


def load_saved_records(session: Session, user_id: UUID, now: datetime) -> list[SavedRecord]:
    """`now` must be in the user's zone."""
    habits = session.execute(select(Habit.id, Habit.name, Habit.start_date).where(Habit.owner_id == user_id))
    bills = session.scalars(select(Bill).where(build_bill_read_filter(user_id)))
    return [
        *(
            SavedRecord(habit_id, name, "habit", (), [_create_day_schedule(start_date, "FREQ=DAILY", now)])
            for habit_id, name, start_date in habits
        ),
        *(
            SavedRecord(
                bill.id,
                bill.name,
                "bill",
                schedules=[_create_day_schedule(bill.first_due_date, bill.repeat_rule, now)],
                currency=bill.currency,
            )
            for bill in bills
        ),
        *_load_reminders(session, user_id, now),
        *_load_tasks(session, user_id, now),
        *_load_events(session, user_id, now),
    ]
