"""Loads attendance rows, and makes them follow their dates. Lock them after the series' occurrences."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from belfry.core.runtime import Transaction
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, PaymentStatus, get_attendance_id

RECENT_PERIOD = timedelta(days=2)
KEY_COLUMNS = {"id", "series_id", "original_date", "day_offset"}

RowsByKey = dict[tuple[date, UUID], Attendance]
"""By `original_date` and `contact_id`."""


def lock_series_rows(
    transaction: Transaction, series: AttendedSeries, *conditions: ColumnElement[bool]
) -> RowsByKey:
    """Return the rows that an edit can affect, each under the present key of its date."""
    query = select(Attendance).filter_by(owner_id=series.owner_id, series_id=series.id).where(*conditions)
    if series.is_repeating:
        query = query.where(_build_changeable_condition(transaction, series))
    stored_rows = transaction.session.scalars(query.order_by(Attendance.id).with_for_update()).all()
    rows = {(row.original_date, row.contact_id): row for row in stored_rows}
    for row in sorted(stored_rows, key=lambda row: (row.is_cancelled, row.original_date)):
        event_date = series.find_date(row.original_date, row.day_offset)
        if event_date and event_date.original_date != row.original_date:
            _move_row(transaction, rows, row, event_date)
    for row in rows.values():
        if event_date := find_row_date(series, row):
            _apply_start_time(transaction, row, event_date)
    return rows


def lock_row(
    transaction: Transaction, series: AttendedSeries, event_date: EventDate, contact_id: UUID
) -> Attendance:
    """Create the row if the contact has none for `event_date`."""
    lock_series_rows(transaction, series, Attendance.contact_id == contact_id)
    row_id = get_attendance_id(series.id, event_date.original_date, contact_id)
    row = transaction.session.scalar(select(Attendance).filter_by(id=row_id).with_for_update())
    return row or add_row(transaction, event_date, contact_id)


def add_row(transaction: Transaction, event_date: EventDate, contact_id: UUID) -> Attendance:
    event = event_date.event
    row = Attendance(
        id=get_attendance_id(event.series_id, event_date.original_date, contact_id),
        owner_id=event.owner_id,
        series_id=event.series_id,
        original_date=event_date.original_date,
        day_offset=event_date.day_offset,
        contact_id=contact_id,
        team_id=event.team_id,
        start_at=event_date.start_at,
        is_cancelled=False,
    )
    transaction.session.add(row)
    return row


def find_row_date(series: AttendedSeries, row: Attendance) -> EventDate | None:
    event_date = series.find_date(row.original_date, row.day_offset)
    return event_date if event_date and event_date.original_date == row.original_date else None


def copy_row(source: Attendance, target: Attendance) -> None:
    for name in set(Attendance.__table__.columns.keys()) - KEY_COLUMNS:
        setattr(target, name, getattr(source, name))


def _build_changeable_condition(transaction: Transaction, series: AttendedSeries) -> ColumnElement[bool]:
    since = transaction.now - RECENT_PERIOD
    override_dates = [event.original_date for event in series.events if event.end_at > since]
    return or_(
        Attendance.start_at > since,
        Attendance.original_date >= since.date(),
        Attendance.original_date.in_(
            [*filter(None, override_dates), *_list_moved_dates(transaction, series)]
        ),
        Attendance.payment_status == PaymentStatus.UNPAID,
    )


def _list_moved_dates(transaction: Transaction, series: AttendedSeries) -> list[date]:
    """Return the `original_date` of each row whose date has another start now, including past ones."""
    keys = transaction.session.execute(
        select(Attendance.original_date, Attendance.day_offset, Attendance.start_at)
        .filter_by(owner_id=series.owner_id, series_id=series.id)
        .distinct()
    ).all()
    return [
        original_date
        for original_date, day_offset, start_at in keys
        if (event_date := series.find_date(original_date, day_offset)) and event_date.start_at != start_at
    ]


def _move_row(transaction: Transaction, rows: RowsByKey, row: Attendance, event_date: EventDate) -> None:
    """If the contact already has `event_date`, `row` stays without a date."""
    key = (event_date.original_date, row.contact_id)
    if key in rows and (row.is_cancelled or not rows[key].is_cancelled):
        return
    rows[key] = rows.get(key) or add_row(transaction, event_date, row.contact_id)
    copy_row(row, rows[key])
    transaction.session.delete(rows.pop((row.original_date, row.contact_id)))


def _apply_start_time(transaction: Transaction, row: Attendance, event_date: EventDate) -> None:
    """A move into the past keeps the answer, because nobody is told of it. So does a move within it."""
    row.day_offset = event_date.day_offset
    if row.start_at != event_date.start_at and event_date.answer_deadline > transaction.now:
        row.start_at = event_date.start_at
        row.set_answer(None, None, transaction.now)
        row.comment = row.outcome = None
    elif row.start_at <= transaction.now:
        row.start_at = event_date.start_at
