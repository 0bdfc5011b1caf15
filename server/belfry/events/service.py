from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from belfry.errors import ApiError
from belfry.events.attendee_reminders import (
    delete_attendee_reminders,
    list_attendee_ids,
    lock_attendee_reminders,
    schedule_attendee_reminders,
)
from belfry.events.change_notices import create_cancellation_notice, create_move_notice, find_announcement
from belfry.events.models import Event
from belfry.events.schemas import EventCreate, EventUpdate
from belfry.records import apply_update, get_owned_record
from belfry.reminders.service import delete_source_reminders
from belfry.runtime import Transaction

MAX_DURATION = timedelta(days=366)


def create_event(transaction: Transaction, owner_id: UUID, fields: EventCreate) -> Event:
    event = Event(owner_id=owner_id, **fields.model_dump())
    _validate_duration(event)
    transaction.session.add(event)
    schedule_attendee_reminders(transaction, event)
    return event


def update_event(transaction: Transaction, owner_id: UUID, event_id: UUID, update: EventUpdate) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    announcement = find_announcement(transaction, event, lock_attendee_reminders(transaction, event))
    previous_start_at, previous_attendee = event.start_at, (event.team_id, event.contact_id)
    apply_update(event, update)
    _validate_duration(event)
    attendee_ids = list_attendee_ids(transaction, event)
    is_moved = event.start_at != previous_start_at
    is_reassigned = (event.team_id, event.contact_id) != previous_attendee
    if is_moved or is_reassigned:
        # A confirmation is valid only for the time and the attendees that it was given for.
        delete_attendee_reminders(transaction, event)
    if announcement and is_reassigned:
        create_cancellation_notice(transaction, owner_id, announcement)
    elif announcement and is_moved:
        create_move_notice(transaction, event, announcement, attendee_ids)
    schedule_attendee_reminders(transaction, event)


def delete_event(transaction: Transaction, owner_id: UUID, event_id: UUID) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    if announcement := find_announcement(transaction, event, lock_attendee_reminders(transaction, event)):
        create_cancellation_notice(transaction, owner_id, announcement)
    delete_source_reminders(transaction, owner_id, event_id)
    transaction.session.delete(event)


def lock_events(transaction: Transaction, *conditions: ColumnElement[bool]) -> Sequence[Event]:
    query = select(Event).where(*conditions).order_by(Event.id).with_for_update(key_share=True)
    return transaction.session.scalars(query).all()


def detach_attendees(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Make the matching events personal, before their team or client is deleted."""
    for event in lock_events(transaction, condition):
        event.team_id = event.contact_id = None
        event.reminder_lead_minutes = []
        delete_attendee_reminders(transaction, event)


def _validate_duration(event: Event) -> None:
    start_text, end_text = f"start_at={event.start_at.isoformat()}", f"end_at={event.end_at.isoformat()}"
    if event.end_at <= event.start_at:
        raise ApiError("event_ends_before_start", f"{end_text} is not after {start_text}", "end_at")
    if event.end_at - event.start_at > MAX_DURATION:
        detail = f"{end_text} is more than {MAX_DURATION.days} days after {start_text}"
        raise ApiError("event_too_long", detail, "end_at")
