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
from belfry.events.change_notices import (
    create_cancellation_notice,
    create_location_notice,
    create_move_notice,
    find_announcement,
    get_location_notice_id,
)
from belfry.events.models import Event
from belfry.events.schemas import EventCreate, EventUpdate
from belfry.records import apply_update, get_owned_record
from belfry.reminders.repeat_rules import split_rule
from belfry.reminders.service import delete_reminder, delete_source_reminders
from belfry.runtime import Transaction

MAX_DURATION = timedelta(days=366)


def create_event(transaction: Transaction, owner_id: UUID, fields: EventCreate) -> Event:
    event = Event(owner_id=owner_id, **fields.model_dump())
    _validate_duration(event)
    _validate_repeat(event)
    transaction.session.add(event)
    schedule_attendee_reminders(transaction, event)
    return event


def update_event(transaction: Transaction, owner_id: UUID, event_id: UUID, update: EventUpdate) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    reminders = lock_attendee_reminders(transaction, event)
    announcement = find_announcement(transaction, event, reminders)
    previous_start_at, previous_location = event.start_at, event.location
    previous_attendee = (event.team_id, event.contact_id)
    apply_update(event, update)
    if update.date_to_exclude:
        event.excluded_dates = sorted({*event.excluded_dates, update.date_to_exclude})
    _validate_duration(event)
    _validate_repeat(event)
    attendee_ids = list_attendee_ids(transaction, event)
    is_relocated = event.location != previous_location
    # An unsent move notice is created again with the new location.
    has_outdated_move_notice = is_relocated and announcement is not None and announcement.has_unsent_move
    is_moved = event.start_at != previous_start_at or has_outdated_move_notice
    is_reassigned = (event.team_id, event.contact_id) != previous_attendee
    if is_moved or is_reassigned:
        # A confirmation is valid only for the time and the attendees that it was given for.
        delete_attendee_reminders(transaction, event)
    if announcement and is_reassigned:
        create_cancellation_notice(transaction, owner_id, announcement)
    elif announcement and is_moved:
        create_move_notice(transaction, event, announcement, attendee_ids)
    elif announcement and is_relocated:
        if previous_notice := reminders.get(get_location_notice_id(event)):
            delete_reminder(transaction, previous_notice)
        create_location_notice(transaction, event, announcement, attendee_ids)
    schedule_attendee_reminders(transaction, event)


def delete_event(transaction: Transaction, owner_id: UUID, event_id: UUID) -> None:
    event = get_owned_record(transaction.session, Event, owner_id, event_id)
    announce_cancellation(transaction, event)
    delete_source_reminders(transaction, owner_id, event_id)
    transaction.session.delete(event)


def announce_cancellation(transaction: Transaction, event: Event) -> None:
    if announcement := find_announcement(transaction, event, lock_attendee_reminders(transaction, event)):
        create_cancellation_notice(transaction, event.owner_id, announcement)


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


def _validate_repeat(event: Event) -> None:
    if event.repeat_rule is None:
        return
    rule_text = f"repeat_rule={event.repeat_rule}"
    if event.team_id or event.contact_id:
        detail = f"{rule_text} cannot be combined with team_id or contact_id"
        raise ApiError("repeat_with_attendees", detail, "repeat_rule")
    if split_rule(event.repeat_rule)["FREQ"] == "HOURLY":
        raise ApiError("invalid_repeat_rule", f"{rule_text}: an event repeats daily at most", "repeat_rule")
    if event.schedule.find_occurrence_from(event.start_at) is None:
        raise ApiError("invalid_repeat_rule", f"{rule_text} ends before its first occurrence", "repeat_rule")
