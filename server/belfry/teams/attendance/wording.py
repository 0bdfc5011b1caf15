"""The title and body of a message to an attendee, with times in their zone."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from belfry.contacts.models import Contact
from belfry.core.date_formats import format_upcoming_date
from belfry.reminders.delivery.content.time_formats import format_clock_time, format_zone_name
from belfry.teams.attendance.event_dates import EventDate
from belfry.teams.attendance.models import Attendance

PERIOD_NAMES = {timedelta(days=1): "day", timedelta(weeks=1): "week", timedelta(weeks=2): "2 weeks"}
LATER_DATES_CANCELLED = "All later dates are cancelled too."


def format_cancellation_title(title: str | None) -> str:
    return f"Cancelled: {title}"


def format_location(event_date: EventDate) -> str | None:
    return event_date.event.location and f"Where: {event_date.event.location}"


def get_notice_heading(event_date: EventDate, row: Attendance | None, time_zone: str) -> str:
    if row is None or row.told_start_at is None or row.is_cancelled:
        return "Booked" if event_date.event.contact_id else "Scheduled"
    if row.told_start_at != event_date.start_at:
        return "New time"
    return "Corrected time" if row.has_untold_zone_change(time_zone) else "Change of location"


@dataclass(frozen=True)
class NoticeFormatter:
    contact: Contact
    upcoming_dates: Sequence[EventDate]
    """Those that `contact` attends, earliest first."""
    now: datetime

    def build_change_body(
        self, dates: Sequence[EventDate], row: Attendance | None, cancelled_rows: Sequence[Attendance]
    ) -> str | None:
        """`row` is that of the first of `dates`, whose time is in the message's first line."""
        told_row = row if row and row.told_start_at and not row.is_cancelled else None
        lines = []
        if told_row and (
            told_row.told_start_at != dates[0].start_at
            or told_row.has_untold_zone_change(self.contact.time_zone)
        ):
            lines.append(f"Previously {self._format_told_starts([told_row])}")
        if len(dates) > 1:
            lines.append(self._describe_later_dates(dates))
        if cancelled_rows:
            lines.append(f"Cancelled: {self._format_told_starts(cancelled_rows)}")
        if location_line := format_location(dates[0]):
            lines.append(location_line)
        elif told_row and told_row.told_location:
            lines.append(f"No longer at {told_row.told_location}")
        return "\n".join(lines) or None

    def build_cancellation_body(
        self, rows: Sequence[Attendance], rebooked_starts: Collection[datetime], is_series: bool
    ) -> str | None:
        starts = [*(event_date.start_at for event_date in self.upcoming_dates), *rebooked_starts]
        if any(start_at > rows[0].start_at for start_at in starts):
            return f"Also cancelled: {self._format_told_starts(rows[1:])}" if len(rows) > 1 else None
        if len(rows) > 1:
            return LATER_DATES_CANCELLED
        return "There are no later dates." if is_series else None

    def _describe_later_dates(self, dates: Sequence[EventDate]) -> str:
        location = dates[0].event.location
        period_name = self._find_period_name(dates)
        if period_name and all(event_date.event.location == location for event_date in dates):
            limit = " until" if dates[-1] == self.upcoming_dates[-1] else ", at least until"
            last_date_text = format_upcoming_date(self._get_wall_clock(dates[-1]), self.now)
            return f"Then every {period_name}{limit} {last_date_text}"
        return "Also " + "; ".join(
            self._format_start(event_date.start_at, event_date.all_day_date, self.contact.time_zone)
            + (
                ""
                if event_date.event.location == location
                else f" ({event_date.event.location or 'no location'})"
            )
            for event_date in dates[1:]
        )

    def _find_period_name(self, dates: Sequence[EventDate]) -> str | None:
        """Return `None` if the contact has other dates between `dates`, which a period would deny."""
        if self.upcoming_dates.index(dates[-1]) - self.upcoming_dates.index(dates[0]) >= len(dates):
            return None
        periods = {later - earlier for earlier, later in pairwise(map(self._get_wall_clock, dates))}
        return PERIOD_NAMES.get(periods.pop()) if len(periods) == 1 and len(dates) > 2 else None

    def _get_wall_clock(self, event_date: EventDate) -> datetime:
        if event_date.all_day_date:
            return event_date.times.local_start
        return event_date.start_at.astimezone(ZoneInfo(self.contact.time_zone)).replace(tzinfo=None)

    def _format_told_starts(self, rows: Sequence[Attendance]) -> str:
        return "; ".join(self._format_told_start(row, row.told_start_at) for row in rows if row.told_start_at)

    def _format_told_start(self, row: Attendance, start_at: datetime) -> str:
        """Use the zone of the earlier message, and name it if the contact's zone has changed since."""
        time_zone = row.told_time_zone or self.contact.time_zone
        start_text = self._format_start(start_at, row.told_all_day_date, time_zone)
        if not row.has_untold_zone_change(self.contact.time_zone):
            return start_text
        return f"{start_text} ({format_zone_name(time_zone)})"

    def _format_start(self, start_at: datetime, all_day_date: date | None, time_zone: str) -> str:
        """Include today's date too: a time alone would be read as one on the date in the first line."""
        if all_day_date:
            return format_upcoming_date(all_day_date, self.now)
        date_text = format_upcoming_date(start_at.astimezone(ZoneInfo(time_zone)), self.now)
        return f"{date_text}, {format_clock_time(start_at, time_zone, self.contact.phone)}"
