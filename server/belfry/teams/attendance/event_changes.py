"""Validates an event's attendees when it is saved, and queues the check that tells them."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, select

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.errors import ApiError, ConflictError
from belfry.core.protocols.channel_sender import Channel
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.planner.events.service import lock_events
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.validation import validate_channels
from belfry.teams.attendance.cancellations import IS_CANCELLATION, is_cancellation_due
from belfry.teams.attendance.checks import queue_check, queue_series_check
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.transfers import transfer_first_date
from belfry.teams.models import Team


def announce_creation(transaction: Transaction, event: Event) -> None:
    _validate_attendees(transaction, event, previous_channels=set())
    announce_change(transaction, event)


@contextmanager
def announce_update(transaction: Transaction, event: Event) -> Iterator[None]:
    previous_channels, previous_series_id = _get_used_channels(event), event.series_id
    had_attendees, was_single = event.has_attendees, not event.is_in_series
    yield
    _validate_attendees(transaction, event, previous_channels)
    if had_attendees and was_single and event.repeat_rule:
        transfer_first_date(transaction, event)
    if had_attendees or event.has_attendees:
        for series_id in {previous_series_id, event.series_id}:
            queue_check(transaction, event.owner_id, series_id)


def announce_change(transaction: Transaction, event: Event) -> None:
    if event.has_attendees:
        queue_series_check(transaction, event)


def detach_attendees(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Make the matching events personal, before their team or client is deleted."""
    for event in lock_events(transaction, condition):
        announce_change(transaction, event)
        event.team_id = event.contact_id = None
        event.reminder_lead_minutes = []


def detach_client(transaction: Transaction, contact: Contact) -> None:
    """Raise `ConflictError` if the client expects an appointment, because they could not be told."""
    for event in lock_events(transaction, Event.contact_id == contact.id):
        if event.reminder_lead_minutes and any(event.iterate_occurrences(transaction.now)):
            raise ConflictError(
                "client_is_booked", f"id={contact.id} is the client of event {event.id}", "id"
            )
    detach_attendees(transaction, Event.contact_id == contact.id)


def reject_pending_cancellation(transaction: Transaction, contact: Contact) -> None:
    """Raise `ConflictError` if deleting `contact` would lose a cancellation that has not been sent yet."""
    rows = transaction.session.scalars(select(Attendance).filter_by(contact_id=contact.id)).all()
    if any(is_cancellation_due(transaction, row) for row in rows) or _has_unsent_cancellation(
        transaction, contact
    ):
        raise ConflictError("cancellation_pending", f"id={contact.id} has an unsent cancellation", "id")


def _has_unsent_cancellation(transaction: Transaction, contact: Contact) -> bool:
    query = (
        select(Delivery.id)
        .filter_by(contact_id=contact.id, status=DeliveryStatus.ACTIVE)
        .join(Occurrence, Occurrence.id == Delivery.occurrence_id)
        .join(Reminder, Reminder.id == Occurrence.reminder_id)
        .where(Delivery.next_channel.is_not(None), IS_CANCELLATION)
    )
    return transaction.session.scalar(query) is not None


def _get_used_channels(event: Event) -> set[Channel]:
    return set(event.reminder_channels) if event.has_attendees and event.reminder_lead_minutes else set()


def _validate_attendees(transaction: Transaction, event: Event, previous_channels: set[Channel]) -> None:
    session = transaction.session
    if event.team_id and event.contact_id:
        raise ApiError("conflicting_attendees", "team_id and contact_id are mutually exclusive", "contact_id")
    # A flush would report an unknown id as a foreign key violation.
    with session.no_autoflush:
        if event.team_id:
            get_owned_records(session, Team, event.owner_id, [event.team_id], "team_id")
        if event.contact_id:
            get_owned_records(session, Contact, event.owner_id, [event.contact_id], "contact_id")
    if not (event.has_attendees and event.reminder_lead_minutes):
        return
    if not event.reminder_channels:
        detail = "reminder_lead_minutes needs reminder_channels"
        raise ApiError("channel_required", detail, "reminder_channels")
    validate_sender(transaction, event, _get_used_channels(event) - previous_channels)


def validate_sender(transaction: Transaction, event: Event, channels: set[Channel]) -> None:
    owner = transaction.session.get_one(User, event.owner_id)
    validate_channels(transaction, owner, channels)
    if owner.name is None:
        raise ApiError("name_required", "messages to attendees need the account's name", "reminder_channels")
