"""The appointment or team event that a reminder announces, as it is now."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import icalendar
from babel.dates import get_timezone_location
from babel.units import format_unit

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.planner.events.models import Event
from belfry.reminders.delivery.messages import is_event_reminder
from belfry.reminders.delivery.models import Delivery
from belfry.reminders.delivery.time_formats import format_time
from belfry.teams.attendance.attendee_reminders import list_attendee_ids


@dataclass(frozen=True)
class EventDetails:
    is_appointment: bool
    heading: str
    """Such as "Tuesday, 15:00"."""
    caption_parts: list[str]
    """Such as "12 January", "45 minutes" and "London time"."""
    title: str
    location: str | None
    has_ended: bool


def find_event(transaction: Transaction, delivery: Delivery) -> Event | None:
    """Return `None` unless the recipient of `delivery` is still an attendee."""
    reminder = delivery.occurrence.reminder
    event = transaction.session.get(Event, reminder.source_id) if is_event_reminder(reminder) else None
    return event if event and delivery.contact_id in list_attendee_ids(transaction, event) else None


def build_event_details(event: Event, recipient: Contact, now: datetime) -> EventDetails:
    if event.is_all_day:
        start_date, end_date = _get_date_range(event)
        heading = f"{start_date:%A}"
        day_count = (end_date - start_date).days
        details = [_format_long_date(start_date), "All day" if day_count == 1 else f"{day_count} days"]
    else:
        start_at = event.start_at.astimezone(ZoneInfo(recipient.time_zone))
        heading = f"{start_at:%A}, {format_time(start_at, recipient.time_zone, start_at, recipient.phone)}"
        city = get_timezone_location(recipient.time_zone, locale="en", return_city=True)
        details = [
            _format_long_date(start_at),
            _format_duration(event.end_at - event.start_at),
            f"{city} time",
        ]
    return EventDetails(
        is_appointment=event.contact_id is not None,
        heading=heading,
        caption_parts=list(filter(None, details)),
        title=event.title,
        location=event.location,
        has_ended=event.end_at <= now,
    )


def build_calendar_file(event: Event, sender_name: str | None, now: datetime) -> bytes:
    start, end = (
        _get_date_range(event)
        if event.is_all_day
        else (event.start_at.astimezone(UTC), event.end_at.astimezone(UTC))
    )
    calendar = icalendar.Calendar(prodid="-//Belfry//EN", version="2.0")
    calendar.add_component(
        icalendar.Event.new(
            uid=str(event.id),
            stamp=now,
            start=start,
            end=end,
            summary=event.title,
            location=event.location,
            description=sender_name,
        )
    )
    content: bytes = calendar.to_ical()
    return content


def _get_date_range(event: Event) -> tuple[date, date]:
    """The end date is exclusive."""
    time_zone = ZoneInfo(event.time_zone)
    return event.start_at.astimezone(time_zone).date(), event.end_at.astimezone(time_zone).date()


def _format_long_date(day: date) -> str:
    return f"{day.day} {day:%B}"


def _format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    counts_by_unit = {"duration-hour": hours, "duration-minute": minutes}
    return " ".join(format_unit(count, unit, locale="en") for unit, count in counts_by_unit.items() if count)
