from collections.abc import Callable, Mapping, Sequence
from contextlib import AbstractContextManager
from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from belfry.core.errors import ApiError
from belfry.core.records import get_owned_record
from belfry.core.repeats.rules import split_rule
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.planner.events.schemas import EventCreate, EventUpdate
from belfry.planner.events.times import EventTimes
from belfry.reminders.models import EVENT_SOURCES
from belfry.reminders.service import delete_reminder, lock_source_reminders
from belfry.reminders.source_changes import rename_source_reminders, reschedule_source_reminders

MAX_DURATION = timedelta(days=366)


@dataclass(frozen=True)
class EventHooks:
    after_create: Callable[[Transaction, Event], None]
    around_update: Callable[[Transaction, Event], AbstractContextManager[None]]
    before_delete: Callable[[Transaction, Event], None]
    after_delete: Callable[[Transaction, UUID, UUID, datetime | None], None]
    """Takes the `owner_id` and the `series_id` of the deleted dates, and the deletion's `requested_at`."""
    before_repeat_end: Callable[[Transaction, Event, date, UUID], None]
    """Takes a part, its original date that becomes a single event, and that event's `series_id`."""


def create_event(transaction: Transaction, owner_id: UUID, fields: EventCreate) -> Event:
    times = EventTimes.from_instants(fields.start_at, fields.end_at, fields.is_all_day, fields.time_zone)
    event = Event(owner_id=owner_id, series_id=fields.id, **fields.model_dump() | asdict(times))
    add_event(transaction, event)
    return event


def add_event(transaction: Transaction, event: Event) -> None:
    _validate_duration(event)
    _validate_repeat(event)
    transaction.session.add(event)
    transaction.runtime.get_hooks(EventHooks).after_create(transaction, event)


def update_event(transaction: Transaction, owner_id: UUID, event_id: UUID, update: EventUpdate) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    fields = update.model_dump(exclude_unset=True)
    save_columns(transaction, event, fields | asdict(event.times.apply_changes(fields)))


def save_columns(transaction: Transaction, event: Event, columns: Mapping[str, Any]) -> None:
    """Change the locked `event`, and make its reminders follow."""
    previous_title = event.title
    with transaction.runtime.get_hooks(EventHooks).around_update(transaction, event):
        for name, value in columns.items():
            setattr(event, name, value)
        _validate_duration(event)
        _validate_repeat(event)
    rename_source_reminders(transaction, event.owner_id, event.id, previous_title, event.title)
    reschedule_source_reminders(transaction, event.owner_id, event.id)


def delete_event(
    transaction: Transaction, owner_id: UUID, event_id: UUID, requested_at: datetime | None
) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    delete_locked_event(transaction, event)
    transaction.runtime.get_hooks(EventHooks).after_delete(
        transaction, owner_id, event.series_id, requested_at
    )


def delete_locked_event(transaction: Transaction, event: Event) -> None:
    transaction.runtime.get_hooks(EventHooks).before_delete(transaction, event)
    for reminder in lock_source_reminders(transaction, event.owner_id, event.id):
        # Messages to attendees belong to the series, and their links outlive it.
        if reminder.source_kind not in EVENT_SOURCES:
            delete_reminder(transaction, reminder)
    transaction.session.delete(event)


def lock_events(transaction: Transaction, *conditions: ColumnElement[bool]) -> Sequence[Event]:
    query = select(Event).where(*conditions).order_by(Event.id).with_for_update(key_share=True)
    return transaction.session.scalars(query).all()


def _validate_duration(event: Event) -> None:
    start_text, end_text = f"start_at={event.start_at.isoformat()}", f"end_at={event.end_at.isoformat()}"
    if event.end_at <= event.start_at:
        raise ApiError("event_ends_before_start", f"{end_text} is not after {start_text}", "end_at")
    if event.end_at - event.start_at > MAX_DURATION:
        detail = f"{end_text} is more than {MAX_DURATION.days} days after {start_text}"
        raise ApiError("event_too_long", detail, "end_at")


def _validate_repeat(event: Event) -> None:
    if event.repeat_rule is None:
        return
    rule_text = f"repeat_rule={event.repeat_rule}"
    if split_rule(event.repeat_rule)["FREQ"] == "HOURLY":
        raise ApiError("invalid_repeat_rule", f"{rule_text}: an event repeats daily at most", "repeat_rule")
    if event.original_date:
        raise ApiError("invalid_repeat_rule", f"{rule_text}: an override cannot repeat", "repeat_rule")
    if event.dates.find_date_from(event.dates.start_date) is None:
        raise ApiError("invalid_repeat_rule", f"{rule_text} ends before its first occurrence", "repeat_rule")
