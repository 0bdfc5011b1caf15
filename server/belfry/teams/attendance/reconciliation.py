"""Compares a series with what its attendees were told, and sends what is new, untrue or due."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import delete, select

from belfry.contacts.models import Contact
from belfry.core.database import acquire_advisory_lock
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import UNDO_PERIOD
from belfry.teams.attendance.checks import queue_check
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, AttendanceCheck, PaymentStatus
from belfry.teams.attendance.outdated_messages import (
    expire_if_outdated,
    list_announcements,
    lock_sendable_occurrences,
    stop_needless_deliveries,
)
from belfry.teams.attendance.planning import AttendeeState, plan_messages
from belfry.teams.attendance.problem_reports import report_missed_reminders
from belfry.teams.attendance.rows import (
    RowsByKey,
    exclude_rebooked_rows,
    find_row_date,
    has_left_team,
    lock_series_rows,
)
from belfry.teams.attendance.sending import send_messages
from belfry.teams.business.fees import close_paid_occurrences, end_paid_reminders


def lock_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> AttendedSeries:
    acquire_advisory_lock(transaction.session, f"attendance:{owner_id}{series_id}")
    return AttendedSeries(transaction.session, owner_id, series_id)


def reconcile_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    # The series is read after the deletion, so an edit that it misses keeps its check.
    due_at = _delete_checks(transaction, owner_id, series_id)
    series, now = lock_series(transaction, owner_id, series_id), transaction.now
    occurrences = lock_sendable_occurrences(transaction, series)
    rows = lock_series_rows(transaction, series)
    report_missed_reminders(transaction, series, rows, due_at)
    announcements = list_announcements(occurrences, rows)
    for announcement in announcements:
        expire_if_outdated(transaction, series, announcement)

    dates = series.list_upcoming_dates(now)
    states = _list_attendee_states(transaction, dates, rows, _cancel_rows(transaction, series, rows))
    send_messages(transaction, rows, [message for state in states for message in plan_messages(state)])

    for announcement in announcements:
        stop_needless_deliveries(transaction, series, announcement)
    if any(event.has_attendees for event in series.events) and dates:
        next_due_at = min(instant for each in dates for instant in each.check_times if instant > now)
        queue_check(transaction, owner_id, series_id, next_due_at)


def _delete_checks(transaction: Transaction, owner_id: UUID, series_id: UUID) -> datetime:
    """Return the time since which a check has been due."""
    query = select(AttendanceCheck.id).filter_by(owner_id=owner_id, series_id=series_id)
    is_unclaimed = AttendanceCheck.id.in_(query.with_for_update(skip_locked=True))
    deletion = delete(AttendanceCheck).where(is_unclaimed).returning(AttendanceCheck.due_at)
    return min([transaction.now, *transaction.session.scalars(deletion)])


def _cancel_rows(transaction: Transaction, series: AttendedSeries, rows: RowsByKey) -> list[Attendance]:
    """Mark the rows that have lost their date, and return those whose contact still expects it."""
    expected_rows = []
    for row in sorted(rows.values(), key=lambda row: row.start_at):
        event_date = find_row_date(series, row)
        if event_date and row.contact_id in event_date.attendee_ids:
            # The notice that takes a cancellation back clears the mark.
            row.is_cancelled &= bool(
                row.told_start_at and max(row.told_start_at, event_date.answer_deadline) > transaction.now
            )
            row.team_id = event_date.event.team_id
            row.told_channels = event_date.event.reminder_channels or row.told_channels
        elif not (row.is_cancelled or has_left_team(series, row)):
            if row.is_told_time_upcoming(transaction.now):
                expected_rows.append(row)
            row.is_cancelled, row.reminder_id = True, None
            if row.payment_status is PaymentStatus.UNPAID:
                close_paid_occurrences(transaction, row.owner_id, row.contact_id)
                # An undo does not revert this job's changes, so the next check ends the payment reminder.
                queue_check(transaction, row.owner_id, row.series_id, transaction.now + UNDO_PERIOD)
        elif row.payment_status is PaymentStatus.UNPAID:
            end_paid_reminders(transaction, row.owner_id, row.contact_id)
    return exclude_rebooked_rows(transaction, expected_rows)


def _list_attendee_states(
    transaction: Transaction,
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
    for row in cancelled_rows:
        cancelled_rows_by_contact_id[row.contact_id].append(row)
    query = select(Contact).where(Contact.id.in_({*dates_by_contact_id, *cancelled_rows_by_contact_id}))
    return [
        AttendeeState(
            contact,
            dates_by_contact_id[contact.id],
            rows_by_contact_id[contact.id],
            cancelled_rows_by_contact_id[contact.id],
            transaction.now,
        )
        for contact in transaction.session.scalars(query)
    ]
