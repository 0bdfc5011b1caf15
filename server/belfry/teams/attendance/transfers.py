"""Keeps a date's rows and links when the start or the end of a repeat gives that date another key."""

from collections.abc import Callable
from datetime import date
from uuid import UUID

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.models import EVENT_SOURCES
from belfry.reminders.service import lock_source_reminders
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance, get_attendance_id
from belfry.teams.attendance.reconciliation import lock_series
from belfry.teams.attendance.rows import copy_row, lock_row, lock_series_rows


def transfer_last_date(
    transaction: Transaction, event: Event, original_date: date, new_series_id: UUID
) -> None:
    """Call it before `original_date` leaves the series of `event` and becomes a single event."""
    series = lock_series(transaction, event.owner_id, event.series_id)
    rows = lock_series_rows(transaction, series)
    last_date = series.find_date(original_date, event.day_offset)
    assert last_date is not None
    if new_series_id != series.id:
        _transfer_records(
            transaction, series, lambda event_date: event_date == last_date, new_series_id, original_date
        )
        return
    # Every row of the series resolves to its single event, unless the contact has a row for that date.
    for contact_id in {row.contact_id for row in rows.values()}:
        if (original_date, contact_id) not in rows:
            lock_row(transaction, series, last_date, contact_id)


def transfer_first_date(transaction: Transaction, event: Event) -> None:
    """Call it after the single `event` has been given a repeat, which may not include its previous date."""
    series = lock_series(transaction, event.owner_id, event.series_id)
    first_date = event.dates.find_date_from(event.dates.start_date)
    assert first_date is not None
    _transfer_records(transaction, series, lambda event_date: event_date is None, series.id, first_date)


def _transfer_records(
    transaction: Transaction,
    series: AttendedSeries,
    is_source: Callable[[EventDate | None], bool],
    new_series_id: UUID,
    new_date: date,
) -> None:
    """Move the rows and messages of `series` whose date satisfies `is_source`."""
    session = transaction.session
    for reminder in lock_source_reminders(transaction, series.owner_id, series.id):
        if (
            reminder.source_kind in EVENT_SOURCES
            and reminder.event_original_date
            and is_source(series.find_date(reminder.event_original_date, reminder.event_day_offset))
        ):
            reminder.source_id, reminder.event_original_date = new_series_id, new_date
    query = select(Attendance).filter_by(owner_id=series.owner_id, series_id=series.id, is_cancelled=False)
    for row in session.scalars(query.order_by(Attendance.id).with_for_update()).all():
        if is_source(series.find_date(row.original_date, row.day_offset)):
            new_row = Attendance(
                id=get_attendance_id(new_series_id, new_date, row.contact_id),
                series_id=new_series_id,
                original_date=new_date,
                day_offset=row.day_offset,
            )
            copy_row(row, new_row)
            session.merge(new_row)
            session.delete(row)
