"""Stops the messages to attendees that are no longer true or no longer needed."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.states import list_active_deliveries
from belfry.reminders.models import EVENT_SOURCES, Reminder
from belfry.teams.attendance.event_dates import AttendedSeries
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.rows import RowsByKey, find_row_date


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
    announcements = {each.reminder_id: Announcement(each, defaultdict(list)) for each in occurrences}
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
    deliveries = list_active_deliveries(occurrence)
    # A first attempt precedes the correction, and can be the only mention of the message's other dates.
    if all(delivery.attempts for delivery in deliveries):
        occurrence.expires_at = transaction.now
    for delivery in deliveries:
        if delivery.was_sent:
            lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        if delivery.attempts and (row := announcement.find_asked_row(delivery)) and row.answer is None:
            row.reminded_at = None
    lifecycle.refresh_occurrence(transaction, occurrence)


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
