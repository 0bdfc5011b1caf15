"""Decides whose dates are cancelled, and who must be told."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from belfry.core.runtime import Transaction
from belfry.reminders.models import Reminder
from belfry.teams.attendance.event_dates import AttendedSeries
from belfry.teams.attendance.models import Attendance, PaymentStatus
from belfry.teams.attendance.problem_reports import report_missed_cancellation
from belfry.teams.attendance.rows import RowsByKey, find_row_date
from belfry.teams.business.fees import end_paid_reminders
from belfry.teams.models import Team

IS_CANCELLATION = Reminder.is_informational & Reminder.source_id.is_(None)


def cancel_rows(
    transaction: Transaction, series: AttendedSeries, rows: RowsByKey, check_due_at: datetime
) -> list[Attendance]:
    """Mark the rows that have lost their date, and return those whose contact still expects it."""
    expected_rows, now = [], transaction.now
    for row in sorted(rows.values(), key=lambda row: row.start_at):
        event_date = find_row_date(series, row)
        if event_date and row.contact_id in event_date.attendee_ids:
            # The notice that takes a cancellation back clears the mark.
            row.is_cancelled &= bool(
                row.told_start_at and max(row.told_start_at, event_date.answer_deadline) > now
            )
            row.team_id = event_date.event.team_id
            row.told_channels = event_date.event.reminder_channels or row.told_channels
        elif _has_left_team(series, row):
            # A member who returns before the date keeps what they were told.
            if event_date and event_date.answer_deadline <= now:
                row.is_cancelled |= check_due_at <= max(event_date.check_times)
        elif not row.is_cancelled:
            if row.is_told_time_upcoming(now):
                expected_rows.append(row)
                row.set_answer(None, None, now)
            elif row.is_told_time_upcoming(check_due_at):
                report_missed_cancellation(transaction, row)
            row.is_cancelled, row.reminder_id = True, None
            if row.payment_status is PaymentStatus.UNPAID:
                end_paid_reminders(transaction, row.owner_id, row.contact_id)
    return expected_rows


def is_cancellation_due(transaction: Transaction, row: Attendance) -> bool:
    """Return whether the next check of the series will find that the contact expects a cancelled date."""
    if not row.is_told_time_upcoming(transaction.now):
        return False
    series = AttendedSeries(transaction.session, row.owner_id, row.series_id)
    event_date = series.find_date(row.original_date, row.day_offset)
    is_attendee = event_date is not None and row.contact_id in event_date.attendee_ids
    return not (is_attendee or _has_left_team(series, row))


def retain_due_cancellations(transaction: Transaction, team: Team, removed_ids: Collection[UUID]) -> None:
    """Have the next check tell `removed_ids` of the dates that were cancelled while they were members."""
    rows = _lock_rows(transaction, Attendance.team_id == team.id, Attendance.contact_id.in_(removed_ids))
    series_by_id = {
        series_id: AttendedSeries(transaction.session, team.owner_id, series_id)
        for series_id in {row.series_id for row in rows}
    }
    for row in rows:
        event_date = series_by_id[row.series_id].find_date(row.original_date, row.day_offset)
        if event_date is None or event_date.event.team_id != team.id:
            row.team_id = None


def cancel_former_member_rows(transaction: Transaction, team: Team) -> None:
    """Call it before deleting `team`, after which a check cannot tell its members from former ones."""
    is_in_team = (Attendance.owner_id == team.owner_id) & (Attendance.team_id == team.id)
    for row in _lock_rows(transaction, is_in_team, Attendance.contact_id.not_in(team.member_ids)):
        row.is_cancelled = True


def finish_event_deletion(
    transaction: Transaction, owner_id: UUID, series_id: UUID, requested_at: datetime | None
) -> None:
    _clear_deleted_fees(transaction, owner_id, series_id)
    if requested_at:
        _report_late_cancellations(transaction, owner_id, series_id, requested_at)


def _report_late_cancellations(
    transaction: Transaction, owner_id: UUID, series_id: UUID, requested_at: datetime
) -> None:
    """Report each deleted date that attendees were told of and that has started since `requested_at`."""
    query = select(Attendance).filter_by(owner_id=owner_id, series_id=series_id)
    started_rows = [
        row
        for row in transaction.session.scalars(query)
        if row.is_told_time_upcoming(requested_at) and not row.is_told_time_upcoming(transaction.now)
    ]
    if not started_rows:
        return
    series = AttendedSeries(transaction.session, owner_id, series_id)
    for row in started_rows:
        if series.find_date(row.original_date, row.day_offset) is None:
            report_missed_cancellation(transaction, row)


def _clear_deleted_fees(transaction: Transaction, owner_id: UUID, series_id: UUID) -> None:
    """Run in the deletion's transaction, so that its undo also restores the payment reminders."""
    is_in_series = (Attendance.owner_id == owner_id) & (Attendance.series_id == series_id)
    for row in _lock_rows(transaction, is_in_series, Attendance.payment_status == PaymentStatus.UNPAID):
        series = AttendedSeries(transaction.session, owner_id, series_id)
        if series.find_date(row.original_date, row.day_offset) is None:
            row.fee = row.payment_status = None
            end_paid_reminders(transaction, owner_id, row.contact_id)


def _lock_rows(transaction: Transaction, *conditions: ColumnElement[bool]) -> Sequence[Attendance]:
    query = select(Attendance).filter_by(is_cancelled=False).where(*conditions)
    return transaction.session.scalars(query.order_by(Attendance.id).with_for_update()).all()


def _has_left_team(series: AttendedSeries, row: Attendance) -> bool:
    team = series.find_team(row.team_id)
    return team is not None and row.contact_id not in team.member_ids
