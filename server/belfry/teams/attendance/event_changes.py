"""Keeps the attendees of a team event or an appointment up to date with its changes."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.planner.events.service import lock_events
from belfry.reminders.service import delete_reminder
from belfry.teams.attendance.attendee_reminders import (
    delete_attendee_reminders,
    list_attendee_ids,
    lock_attendee_reminders,
    schedule_attendee_reminders,
)
from belfry.teams.attendance.change_notices import (
    create_cancellation_notice,
    create_location_notice,
    create_move_notice,
    find_announcement,
    get_location_notice_id,
)


@contextmanager
def announce_update(transaction: Transaction, event: Event) -> Iterator[None]:
    reminders = lock_attendee_reminders(transaction, event)
    announcement = find_announcement(transaction, event, reminders)
    previous_start_at, previous_location = event.start_at, event.location
    previous_attendee = (event.team_id, event.contact_id)
    yield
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
        create_cancellation_notice(transaction, event.owner_id, announcement)
    elif announcement and is_moved:
        create_move_notice(transaction, event, announcement, attendee_ids)
    elif announcement and is_relocated:
        if previous_notice := reminders.get(get_location_notice_id(event)):
            delete_reminder(transaction, previous_notice)
        create_location_notice(transaction, event, announcement, attendee_ids)
    schedule_attendee_reminders(transaction, event)


def announce_cancellation(transaction: Transaction, event: Event) -> None:
    if announcement := find_announcement(transaction, event, lock_attendee_reminders(transaction, event)):
        create_cancellation_notice(transaction, event.owner_id, announcement)


def detach_attendees(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Make the matching events personal, before their team or client is deleted."""
    for event in lock_events(transaction, condition):
        event.team_id = event.contact_id = None
        event.reminder_lead_minutes = []
        delete_attendee_reminders(transaction, event)


def detach_client(transaction: Transaction, contact: Contact) -> None:
    detach_attendees(transaction, Event.contact_id == contact.id)
