"""Compares a series with what its attendees were told, and sends what is new, untrue or due."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import delete, select

from belfry.contacts.models import Contact
from belfry.core.database import acquire_advisory_lock
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.states import list_active_deliveries
from belfry.reminders.models import EVENT_SOURCES, Reminder
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, AttendanceCheck, PaymentStatus
from belfry.teams.attendance.planning import AttendeeState, plan_messages
from belfry.teams.attendance.rows import RowsByKey, find_row_date, lock_series_rows, transfer_replaced_rows
from belfry.teams.attendance.sending import send_messages
from belfry.teams.business.fees import end_paid_reminders


def lock_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> AttendedSeries:
    acquire_advisory_lock(transaction.session, f"attendance:{owner_id}{series_id}")
    return AttendedSeries(transaction.session, owner_id, series_id)


def reconcile_series(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    # The series is read after the deletion, so an edit that it misses keeps its check.
    _delete_checks(transaction, owner_id, series_id)
    series, now = lock_series(transaction, owner_id, series_id), transaction.now
    occurrences = _lock_open_occurrences(transaction, series)
    rows = lock_series_rows(transaction, series)
    rows_by_delivery = defaultdict(list)
    for row in rows.values():
        rows_by_delivery[row.reminder_id, row.contact_id].append(row)

    dates = series.list_upcoming_dates(now)
    states = _list_attendee_states(transaction, dates, rows, _cancel_rows(transaction, series, rows))
    send_messages(transaction, rows, [message for state in states for message in plan_messages(state)])

    for occurrence in occurrences:
        for delivery in list_active_deliveries(occurrence):
            if delivery.contact_id:
                announced_rows = rows_by_delivery[occurrence.reminder_id, delivery.contact_id]
                _stop_obsolete_delivery(transaction, series, delivery, announced_rows)
    check_times = [instant for each in dates for instant in (*each.reminder_times, each.answer_deadline)]
    if any(event.has_attendees for event in series.events) and dates:
        due_at = min(instant for instant in check_times if instant > now)
        transaction.session.add(AttendanceCheck(owner_id=owner_id, series_id=series_id, due_at=due_at))


def _delete_checks(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    query = select(AttendanceCheck.id).filter_by(owner_id=owner_id, series_id=series_id)
    unclaimed_ids = query.with_for_update(skip_locked=True)
    transaction.session.execute(delete(AttendanceCheck).where(AttendanceCheck.id.in_(unclaimed_ids)))


def _lock_open_occurrences(transaction: Transaction, series: AttendedSeries) -> Sequence[Occurrence]:
    reminder_ids = (
        select(Reminder.id)
        .filter_by(owner_id=series.owner_id, source_id=series.id)
        .where(Reminder.source_kind.in_(EVENT_SOURCES))
    )
    return lock_occurrences(transaction.session, Occurrence.reminder_id.in_(reminder_ids), IS_OPEN)


def _cancel_rows(transaction: Transaction, series: AttendedSeries, rows: RowsByKey) -> list[Attendance]:
    """Mark the rows that have lost their date, and return those whose contact still expects it."""
    expected_rows = []
    for row in sorted(rows.values(), key=lambda row: row.start_at):
        event_date, team = find_row_date(series, row), series.find_team(row.team_id)
        if event_date and row.contact_id in event_date.attendee_ids:
            # The notice that takes a cancellation back clears the mark.
            row.is_cancelled &= bool(
                row.told_start_at and max(row.told_start_at, event_date.answer_deadline) > transaction.now
            )
            row.team_id = event_date.event.team_id
        elif not row.is_cancelled and (team is None or row.contact_id in team.member_ids):
            if row.is_told_time_upcoming(transaction.now):
                expected_rows.append(row)
            row.is_cancelled, row.reminder_id = True, None
            if row.payment_status is PaymentStatus.UNPAID:
                end_paid_reminders(transaction, row.owner_id, row.contact_id)
    replaced_rows = transfer_replaced_rows(transaction, expected_rows)
    return [row for row in expected_rows if row not in replaced_rows]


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


def _stop_obsolete_delivery(
    transaction: Transaction, series: AttendedSeries, delivery: Delivery, announced_rows: Sequence[Attendance]
) -> None:
    """`announced_rows` are those whose latest message was that of `delivery` before this check."""
    reminder = delivery.occurrence.reminder
    true_rows = [row for row in announced_rows if row.reminder_id == reminder.id and _is_current(series, row)]
    asked_row = next(
        (row for row in announced_rows if row.original_date == reminder.event_original_date), None
    )
    if delivery.was_sent:
        is_needed = asked_row is not None and asked_row.answer is None and true_rows == announced_rows
    else:
        is_needed = bool(true_rows)
    if is_needed:
        return
    lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    if asked_row and not _is_current(series, asked_row):
        # They are asked again if the edit is reverted.
        asked_row.reminded_at = None


def _is_current(series: AttendedSeries, row: Attendance) -> bool:
    event_date = find_row_date(series, row)
    return (
        event_date is not None
        and event_date.start_at == row.told_start_at
        and row.contact_id in event_date.attendee_ids
    )
