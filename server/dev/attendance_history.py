"""Attendance for the sample account. It is stored as already announced, so nothing is sent."""

from datetime import timedelta
from typing import Any

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.teams.attendance.event_dates import MAX_ANNOUNCED_DATE_COUNT, AttendedSeries
from belfry.teams.attendance.models import AttendanceAnswer
from belfry.teams.attendance.rows import add_row
from belfry.teams.attendance.sending import record_announcement


def add_attendance(
    transaction: Transaction,
    event: Event,
    contact: Contact,
    answer: AttendanceAnswer | None = None,
    **fields: Any,
) -> None:
    """`answer` and `fields` apply to the first date of `event`."""
    series = AttendedSeries(transaction.session, event.owner_id, event.series_id)
    dates = series.list_upcoming_dates(event.start_at - timedelta(minutes=1))[:MAX_ANNOUNCED_DATE_COUNT]
    rows = [add_row(transaction, event_date, contact.id) for event_date in dates]
    for row, event_date in zip(rows, dates, strict=True):
        record_announcement(row, event_date, contact.time_zone, event.reminder_channels, transaction.now)
    rows[0].set_answer(
        answer, AcknowledgementMethod.REPLY, min(transaction.now, event.start_at) - timedelta(hours=1)
    )
    for name, value in fields.items():
        setattr(rows[0], name, value)
