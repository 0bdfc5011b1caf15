"""Tells attendees that an event which they were sent has changed or is cancelled. A notice is a reminder."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from belfry.contacts.models import Contact
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.time_formats import format_date, format_time
from belfry.reminders.models import Reminder
from belfry.teams.business.sender_names import assign_sender_name

NOTICE_ESCALATION_MINUTES = 30


@dataclass(frozen=True)
class Announcement:
    """An event as its attendees know it."""

    contact_ids: list[UUID]
    channels: list[Channel]
    title: str
    location: str | None
    start_at: datetime
    all_day_date: date | None
    previous_time_note: str
    has_unsent_move: bool


def get_move_notice_id(event: Event) -> UUID:
    return uuid5(event.id, "move")


def get_location_notice_id(event: Event) -> UUID:
    return uuid5(event.id, "location")


def format_location(event: Event) -> str | None:
    return event.location and f"Where: {event.location}"


def find_announcement(
    transaction: Transaction, event: Event, reminders: dict[UUID, Reminder]
) -> Announcement | None:
    """Return `None` if `event` is not upcoming, or none of its `reminders` was sent to a current attendee."""
    if (event.end_at if event.is_all_day else event.start_at) <= transaction.now:
        return None
    sent_messages = transaction.session.execute(
        select(Occurrence.reminder_id, Delivery.contact_id)
        .select_from(Attempt)
        .join(Delivery)
        .join(Occurrence)
        .where(Occurrence.reminder_id.in_(reminders), Attempt.result != AttemptResult.SKIPPED)
    ).all()
    move_notice = reminders.get(get_move_notice_id(event))
    informed_ids = {
        message.contact_id
        for message in sent_messages
        if message.contact_id in reminders[message.reminder_id].recipient_ids
    }.union(move_notice.recipient_ids if move_notice else [])
    if not informed_ids:
        return None
    # After two moves in a row, the attendees still have the time from before the first one.
    sent_reminder_ids = {message.reminder_id for message in sent_messages}
    unsent_body = move_notice.body if move_notice and move_notice.id not in sent_reminder_ids else None
    unsent_note = unsent_body and unsent_body.splitlines()[0]
    return Announcement(
        contact_ids=sorted(informed_ids),
        channels=event.reminder_channels or next(iter(reminders.values())).channels,
        title=event.title,
        location=event.location,
        start_at=event.start_at,
        all_day_date=event.all_day_date,
        previous_time_note=unsent_note or f"Previously {_format_start(transaction, event, informed_ids)}",
        has_unsent_move=unsent_note is not None,
    )


def create_move_notice(
    transaction: Transaction, event: Event, announcement: Announcement, attendee_ids: list[UUID]
) -> None:
    """The notice states the location too, so that one message covers a change of both."""
    notice = Reminder(
        id=get_move_notice_id(event),
        title=f"New time: {event.title}",
        body="\n".join(filter(None, [announcement.previous_time_note, format_location(event)])),
        recipient_ids=attendee_ids,
    )
    _schedule_event_notice(transaction, event, announcement, notice)


def create_location_notice(
    transaction: Transaction, event: Event, announcement: Announcement, attendee_ids: list[UUID]
) -> None:
    notice = Reminder(
        id=get_location_notice_id(event),
        title=f"Change of location: {event.title}",
        body=format_location(event) or f"No longer at {announcement.location}",
        recipient_ids=attendee_ids,
    )
    _schedule_event_notice(transaction, event, announcement, notice)


def create_cancellation_notice(transaction: Transaction, owner_id: UUID, announcement: Announcement) -> None:
    """The notice has no source, so that it outlives the event."""
    notice = Reminder(
        id=uuid4(),
        owner_id=owner_id,
        title=f"Cancelled: {announcement.title}",
        body=announcement.previous_time_note if announcement.has_unsent_move else None,
        channels=announcement.channels,
        recipient_ids=announcement.contact_ids,
        event_at=announcement.start_at,
        event_date=announcement.all_day_date,
    )
    _schedule_notice(transaction, notice)


def _schedule_event_notice(
    transaction: Transaction, event: Event, announcement: Announcement, notice: Reminder
) -> None:
    """Attach `notice` to `event`, so that confirming it confirms the event."""
    notice.owner_id = event.owner_id
    notice.channels = event.reminder_channels or announcement.channels
    notice.event_at, notice.event_date = event.start_at, event.all_day_date
    notice.source_kind, notice.source_id = event.reminder_source, event.id
    _schedule_notice(transaction, notice)


def _schedule_notice(transaction: Transaction, notice: Reminder) -> None:
    """Skip validation: an unavailable channel must not block the edit, and the engine reports it."""
    notice.due_at = notice.next_due_at = transaction.now.replace(microsecond=0)
    notice.time_zone = "UTC"
    notice.escalation_minutes = NOTICE_ESCALATION_MINUTES
    notice.includes_owner = notice.is_one_acknowledgement_enough = notice.is_urgent = False
    assign_sender_name(transaction.session, notice.owner_id, notice)
    transaction.session.add(notice)


def _format_start(transaction: Transaction, event: Event, contact_ids: set[UUID]) -> str:
    """Use the contacts' time zone if they share one; otherwise name the event's."""
    if event.all_day_date:
        return format_date(event.all_day_date)
    contacts = transaction.session.scalars(select(Contact).where(Contact.id.in_(contact_ids))).all()
    time_zones = {contact.time_zone for contact in contacts}
    phone = next((contact.phone for contact in contacts if contact.phone), None)
    if len(time_zones) == 1:
        return format_time(event.start_at, time_zones.pop(), transaction.now, phone)
    return f"{format_time(event.start_at, event.time_zone, transaction.now, phone)} ({event.time_zone})"
