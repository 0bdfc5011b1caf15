from datetime import UTC, datetime, timedelta

import icalendar

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.teams.attendance.answers import find_booking
from belfry.teams.attendance.event_dates import MAX_ANNOUNCED_DATE_COUNT, EventDate


def build_calendar_file(transaction: Transaction, delivery: AnyDelivery) -> str | None:
    """Return the recipient's next dates of the series in iCalendar format, unless they no longer attend."""
    booking, reminder = find_booking(transaction, delivery), delivery.occurrence.reminder
    if booking is None:
        return None
    upcoming_dates = booking.series.list_upcoming_dates(transaction.now)
    dates = [event_date for event_date in upcoming_dates if booking.contact.id in event_date.attendee_ids]
    calendar = icalendar.Calendar(prodid="-//Belfry//EN", version="2.0", method="PUBLISH")
    for event_date in dates[:MAX_ANNOUNCED_DATE_COUNT] or [booking.event_date]:
        sender_name = reminder.sender_name or reminder.owner.name
        calendar.add_component(_build_component(event_date, sender_name, transaction.now))
    content: bytes = calendar.to_ical()
    return content.decode()


def _build_component(event_date: EventDate, sender_name: str | None, now: datetime) -> icalendar.Event:
    """A moved date keeps its UID and gets a higher SEQUENCE, so that a calendar replaces its entry."""
    event, times = event_date.event, event_date.times
    unmoved_date = event_date.original_date - timedelta(days=event_date.day_offset)
    return icalendar.Event.new(
        uid=f"{event.series_id}-{unmoved_date}" if event.is_in_series else str(event.id),
        stamp=now,
        sequence=int(now.timestamp()) // 60,
        start=times.local_start.date() if times.is_all_day else times.start_at.astimezone(UTC),
        end=times.local_end.date() if times.is_all_day else times.end_at.astimezone(UTC),
        summary=event.title,
        location=event.location,
        description=sender_name,
    )
