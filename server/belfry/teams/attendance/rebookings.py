"""A time that a contact was told stays true while another series with the same title has it."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.teams.attendance.checks import queue_series_check
from belfry.teams.attendance.event_dates import AttendedSeries, EventDate
from belfry.teams.attendance.models import Attendance
from belfry.teams.attendance.planning import has_booking_confirmation
from belfry.teams.attendance.rows import lock_row

TOLD_COLUMNS = (
    "told_title",
    "told_start_at",
    "told_time_zone",
    "told_all_day_date",
    "told_location",
    "told_channels",
)


def transfer_rebooked_times(
    transaction: Transaction, series: AttendedSeries, rows: Sequence[Attendance]
) -> defaultdict[UUID, set[datetime]]:
    """`rows` were cancelled or moved. Return each contact's upcoming starts in the other series."""
    rows_by_told_time = {(row.contact_id, row.told_start_at): row for row in rows}
    starts_by_contact_id: defaultdict[UUID, set[datetime]] = defaultdict(set)
    for other_series, event_date in _list_rebooked_dates(transaction, series, rows):
        for contact_id in event_date.attendee_ids:
            starts_by_contact_id[contact_id].add(event_date.start_at)
            if row := rows_by_told_time.get((contact_id, event_date.start_at)):
                _transfer_told_time(transaction, row, other_series, event_date)
    return starts_by_contact_id


def _transfer_told_time(
    transaction: Transaction, row: Attendance, other_series: AttendedSeries, event_date: EventDate
) -> None:
    """Make `event_date` responsible for correcting what `row` was told. A moved `row` is booked anew."""
    row.is_cancelled = True
    other_row = lock_row(transaction, other_series, event_date, row.contact_id)
    if other_row.is_told_time_upcoming(transaction.now):
        is_told_later = other_row.reminded_at and row.reminded_at and other_row.reminded_at > row.reminded_at
        has_own_message = is_told_later or other_row.told_start_at != row.told_start_at
    else:
        has_own_message = has_booking_confirmation(event_date)
    if not has_own_message:
        for name in TOLD_COLUMNS:
            setattr(other_row, name, getattr(row, name))
        other_row.is_cancelled = False
        queue_series_check(transaction, other_row)


def _list_rebooked_dates(
    transaction: Transaction, series: AttendedSeries, rows: Sequence[Attendance]
) -> list[tuple[AttendedSeries, EventDate]]:
    """Return the upcoming dates of the owner's other series that have the title of one of `rows`."""
    titles = {row.told_title for row in rows}
    if not titles:
        return []
    series_ids = transaction.session.scalars(
        select(Event.series_id)
        .where(Event.owner_id == series.owner_id, Event.series_id != series.id, Event.title.in_(titles))
        .where(Event.team_id.is_not(None) | Event.contact_id.in_({row.contact_id for row in rows}))
        .where(Event.repeat_rule.is_not(None) | (Event.end_at > transaction.now))
        .distinct()
    ).all()
    other_series = [
        AttendedSeries(transaction.session, series.owner_id, series_id) for series_id in series_ids
    ]
    return [
        (other, event_date)
        for other in other_series
        for event_date in other.list_upcoming_dates(transaction.now)
        if event_date.event.title in titles
    ]
