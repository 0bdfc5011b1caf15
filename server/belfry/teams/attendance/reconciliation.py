"""Compares a series with what its attendees were told, and sends what is new, untrue or due."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select

from belfry.contacts.models import Contact
from belfry.core.database import acquire_advisory_lock
from belfry.core.runtime import Transaction
from belfry.teams.attendance.address_changes import rebook_misdirected_rows
from belfry.teams.attendance.cancellations import cancel_rows
from belfry.teams.attendance.checks import queue_check
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, AttendanceCheck
from belfry.teams.attendance.outdated_messages import (
    expire_if_outdated,
    expire_reversed_cancellations,
    list_announcements,
    lock_sendable_occurrences,
    stop_needless_deliveries,
)
from belfry.teams.attendance.planning import AttendeeState, plan_messages
from belfry.teams.attendance.problem_reports import report_missed_reminders
from belfry.teams.attendance.rebookings import transfer_rebooked_times
from belfry.teams.attendance.rows import RowsByKey, lock_series_rows
from belfry.teams.attendance.sending import send_messages


def lock_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> AttendedSeries:
    acquire_advisory_lock(transaction.session, f"attendance:{owner_id}{series_id}")
    return AttendedSeries(transaction.session, owner_id, series_id)


def reconcile_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    # The series is read after the deletion, so an edit that it misses keeps its check.
    due_at = _delete_checks(transaction, owner_id, series_id)
    series, now = lock_series(transaction, owner_id, series_id), transaction.now
    dates = series.list_upcoming_dates(now)
    expire_reversed_cancellations(transaction, series, dates)
    occurrences = lock_sendable_occurrences(transaction, series)
    rows = lock_series_rows(transaction, series)
    report_missed_reminders(transaction, series, rows, due_at)
    announcements = list_announcements(occurrences, rows)
    for announcement in announcements:
        expire_if_outdated(transaction, series, announcement)

    rebook_misdirected_rows(transaction, dates, rows)
    cancelled_rows = cancel_rows(transaction, series, rows, due_at)
    states = _list_attendee_states(transaction, series, dates, rows, cancelled_rows)
    send_messages(transaction, rows, [message for state in states for message in plan_messages(state)])

    for announcement in announcements:
        stop_needless_deliveries(transaction, series, announcement)
    if any(event.has_attendees for event in series.events) and dates:
        next_due_at = min(
            instant for event_date in dates for instant in event_date.check_times if instant > now
        )
        queue_check(transaction, owner_id, series_id, next_due_at)


def _delete_checks(transaction: Transaction, owner_id: UUID, series_id: UUID) -> datetime:
    """Return the time since which a check has been due."""
    query = select(AttendanceCheck.id).filter_by(owner_id=owner_id, series_id=series_id)
    is_unclaimed = AttendanceCheck.id.in_(query.with_for_update(skip_locked=True))
    deletion = delete(AttendanceCheck).where(is_unclaimed).returning(AttendanceCheck.due_at)
    return min([transaction.now, *transaction.session.scalars(deletion)])


def _list_attendee_states(
    transaction: Transaction,
    series: AttendedSeries,
    dates: Sequence[EventDate],
    rows: RowsByKey,
    cancelled_rows: Sequence[Attendance],
) -> list[AttendeeState]:
    dates_by_contact_id, cancelled_rows_by_contact_id = defaultdict(list), defaultdict(list)
    rows_by_contact_id: dict[UUID, dict[date, Attendance]] = defaultdict(dict)
    for event_date in dates:
        for contact_id in event_date.attendee_ids:
            dates_by_contact_id[contact_id].append(event_date)
    for row in rows.values():
        rows_by_contact_id[row.contact_id][row.original_date] = row
    moved_rows = [row for row in rows.values() if row.has_untold_move(transaction.now)]
    rebooked_starts_by_contact_id = transfer_rebooked_times(
        transaction, series, [*cancelled_rows, *moved_rows]
    )
    for row in cancelled_rows:
        if row.told_start_at not in rebooked_starts_by_contact_id[row.contact_id]:
            cancelled_rows_by_contact_id[row.contact_id].append(row)
    query = select(Contact).where(Contact.id.in_({*dates_by_contact_id, *cancelled_rows_by_contact_id}))
    return [
        AttendeeState(
            contact,
            dates_by_contact_id[contact.id],
            rows_by_contact_id[contact.id],
            cancelled_rows_by_contact_id[contact.id],
            rebooked_starts_by_contact_id[contact.id],
            is_series=series.is_repeating or len(rows_by_contact_id[contact.id]) > 1,
            now=transaction.now,
        )
        for contact in transaction.session.scalars(query)
    ]
