"""The appointment or team event that a reminder announces, as it is now."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from babel.units import format_unit

from belfry.reminders.delivery.content.time_formats import format_time, format_zone_name
from belfry.teams.attendance.answers import Booking
from belfry.teams.attendance.models import AttendanceAnswer


@dataclass(frozen=True)
class EventDetails:
    is_appointment: bool
    heading: str
    """Such as "Tuesday, 15:00"."""
    caption_parts: list[str]
    """Such as "12 January", "45 minutes" and "London time"."""
    title: str
    location: str | None
    start_key: str
    """Sent back with a confirmation, which is valid only for the time that the page showed."""
    answer: AttendanceAnswer | None
    is_answered_by_owner: bool
    has_started: bool
    has_ended: bool


def build_event_details(booking: Booking, now: datetime) -> EventDetails:
    event, times, recipient = booking.event_date.event, booking.event_date.times, booking.contact
    if times.is_all_day:
        heading = f"{times.start_date:%A}"
        day_count = (times.local_end - times.local_start).days
        details = [
            _format_long_date(times.start_date, now),
            "All day" if day_count == 1 else f"{day_count} days",
        ]
    else:
        start_at = times.start_at.astimezone(ZoneInfo(recipient.time_zone))
        heading = f"{start_at:%A}, {format_time(start_at, recipient.time_zone, start_at, recipient.phone)}"
        details = [
            _format_long_date(start_at, now),
            _format_duration(times.end_at - times.start_at),
            format_zone_name(recipient.time_zone),
        ]
    return EventDetails(
        is_appointment=event.contact_id is not None,
        heading=heading,
        caption_parts=list(filter(None, details)),
        title=event.title,
        location=event.location,
        start_key=get_start_key(booking),
        answer=booking.answer,
        is_answered_by_owner=booking.is_answered_by_owner,
        has_started=booking.event_date.answer_deadline <= now,
        has_ended=times.end_at <= now,
    )


def get_start_key(booking: Booking) -> str:
    return str(int(booking.event_date.start_at.timestamp()))


def _format_long_date(day: date, today: date) -> str:
    return f"{day.day} {day:%B}" if day.year == today.year else f"{day.day} {day:%B %Y}"


def _format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(duration // timedelta(minutes=1), 60)
    counts_by_unit = {"duration-hour": hours, "duration-minute": minutes}
    return " ".join(format_unit(count, unit, locale="en") for unit, count in counts_by_unit.items() if count)
