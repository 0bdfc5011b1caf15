"""Stops the messages to attendees that are no longer true or no longer needed."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.states import list_active_deliveries
from belfry.reminders.models import EVENT_SOURCES, Reminder
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.rows import RowsByKey, find_row_date
from belfry.teams.attendance.wording import LATER_DATES_CANCELLED, format_cancellation_title


@dataclass(frozen=True)
class Announcement:
    occurrence: Occurrence
    rows_by_contact_id: dict[UUID | None, list[Attendance]]
    """The rows whose latest message was that of `occurrence` when the check began."""

    def find_asked_row(self, delivery: Delivery) -> Attendance | None:
        asked_date = self.occurrence.reminder.event_original_date
        rows = self.rows_by_contact_id[delivery.contact_id]
        return next((row for row in rows if row.original_date == asked_date), None)


def lock_sendable_occurrences(transaction: Transaction, series: AttendedSeries) -> Sequence[Occurrence]:
    """Until an ended occurrence expires, a failure receipt or the owner can restart it."""
    reminder_ids = (
        select(Reminder.id)
        .filter_by(owner_id=series.owner_id, source_id=series.id)
        .where(Reminder.source_kind.in_(EVENT_SOURCES))
    )
    is_sendable = or_(IS_OPEN, Occurrence.expires_at > transaction.now)
    return lock_occurrences(transaction.session, Occurrence.reminder_id.in_(reminder_ids), is_sendable)


def list_announcements(occurrences: Sequence[Occurrence], rows: RowsByKey) -> list[Announcement]:
    announcements = {
        occurrence.reminder_id: Announcement(occurrence, defaultdict(list)) for occurrence in occurrences
    }
    for row in rows.values():
        if row.reminder_id in announcements:
            announcements[row.reminder_id].rows_by_contact_id[row.contact_id].append(row)
    return list(announcements.values())


def expire_if_outdated(transaction: Transaction, series: AttendedSeries, announcement: Announcement) -> None:
    """Keep a message from following its own correction, and have its open questions asked again."""
    occurrence = announcement.occurrence
    if all(
        _is_told_date_true(series, row) for rows in announcement.rows_by_contact_id.values() for row in rows
    ):
        return
    _expire_after_first_attempts(occurrence, transaction.now)
    for delivery in list_active_deliveries(occurrence):
        if delivery.was_sent:
            lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        if delivery.attempts and (row := announcement.find_asked_row(delivery)) and row.answer is None:
            row.reminded_at = None
    lifecycle.refresh_occurrence(transaction, occurrence)


def expire_reversed_cancellations(
    transaction: Transaction, series: AttendedSeries, dates: Sequence[EventDate]
) -> None:
    """Keep an undelivered cancellation from following a new booking of its date."""
    titles = {format_cancellation_title(event_date.event.title) for event_date in dates}
    query = select(Reminder).filter_by(owner_id=series.owner_id, source_id=None, is_informational=True)
    for reminder in transaction.session.scalars(query.where(Reminder.title.in_(titles))).all():
        if any(_cancels_date(reminder, event_date) for event_date in dates):
            conditions = (Occurrence.reminder_id == reminder.id, Occurrence.expires_at.is_(None))
            for occurrence in lock_occurrences(transaction.session, *conditions):
                _expire_after_first_attempts(occurrence, transaction.now)


def stop_needless_deliveries(
    transaction: Transaction, series: AttendedSeries, announcement: Announcement
) -> None:
    """Stop the deliveries that were answered or replaced, or whose recipient no longer attends."""
    occurrence = announcement.occurrence
    for delivery in list_active_deliveries(occurrence):
        asked_row = announcement.find_asked_row(delivery)
        true_rows = [
            row
            for row in announcement.rows_by_contact_id[delivery.contact_id]
            if row.reminder_id == occurrence.reminder_id and _is_current(series, row)
        ]
        is_unanswered = any(row is asked_row and row.answer is None for row in true_rows)
        if is_unanswered or (true_rows and not delivery.was_sent):
            continue
        lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)
        if asked_row and not _is_current(series, asked_row):
            # They are asked again if the edit is reverted.
            asked_row.reminded_at = None


def _expire_after_first_attempts(occurrence: Occurrence, now: datetime) -> None:
    """A first attempt precedes the correction, and can be the only mention of the message's other dates."""
    if all(delivery.attempts for delivery in list_active_deliveries(occurrence)):
        occurrence.expires_at = now


def _cancels_date(cancellation: Reminder, event_date: EventDate) -> bool:
    assert cancellation.event_at is not None
    is_later_date = cancellation.body == LATER_DATES_CANCELLED and event_date.start_at > cancellation.event_at
    return (
        cancellation.title == format_cancellation_title(event_date.event.title)
        and (is_later_date or event_date.start_at == cancellation.event_at)
        and not set(cancellation.recipient_ids).isdisjoint(event_date.attendee_ids)
    )


def _is_told_date_true(series: AttendedSeries, row: Attendance) -> bool:
    """A member who has left the team does not make the message untrue for the others."""
    event_date = find_row_date(series, row)
    if event_date is None:
        return False
    event = event_date.event
    told_values = (row.told_start_at, row.told_location, row.team_id or row.contact_id)
    return told_values == (event_date.start_at, event.location, event.team_id or event.contact_id)


def _is_current(series: AttendedSeries, row: Attendance) -> bool:
    event_date = find_row_date(series, row)
    return (
        event_date is not None
        and event_date.start_at == row.told_start_at
        and row.contact_id in event_date.attendee_ids
    )
