from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ARRAY, Date, DateTime, ForeignKey, Integer
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord, create_enum_type
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.dates import RepeatDates
from belfry.planner.events.times import ONE_DAY, EventTimes
from belfry.reminders.models import SourceKind


@dataclass(frozen=True)
class EventOccurrence:
    original_date: date
    start_at: datetime


class StoredFee(TypedDict):
    amount: int
    currency: str


class Event(OwnedRecord):
    __tablename__ = "events"

    title: Mapped[str]
    location: Mapped[str | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    """Exclusive: an all-day event ends at the midnight after its last day."""
    is_all_day: Mapped[bool]
    time_zone: Mapped[str]
    """The zone of an all-day event's dates and of a repeat's wall-clock time, wherever the device is."""
    local_start: Mapped[datetime] = mapped_column(DateTime)
    """The intended wall-clock time, which differs from that of `start_at` if daylight saving skips it."""
    local_end: Mapped[datetime] = mapped_column(DateTime)

    series_id: Mapped[UUID] = mapped_column(index=True)
    """Shared by the parts and overrides of a series. An event starts with its own id."""
    repeat_rule: Mapped[str | None]
    excluded_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), server_default="{}")
    """The start dates, in `time_zone`, of the occurrences that were deleted or overridden."""
    original_date: Mapped[date | None]
    """The date of the occurrence that this event overrides, like RECURRENCE-ID in RFC 5545."""
    day_offset: Mapped[int] = mapped_column(default=0, server_default="0")
    """The days by which edits have moved this part's dates, in total."""

    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="SET NULL"), index=True)
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    """The client of an appointment."""
    reminder_lead_minutes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    """How long before the start the team or the client is reminded."""
    reminder_channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))
    fee: Mapped[StoredFee | None] = mapped_column(JSONB(none_as_null=True))
    """What the client pays for each date."""

    @property
    def times(self) -> EventTimes:
        return EventTimes(
            self.start_at, self.end_at, self.is_all_day, self.time_zone, self.local_start, self.local_end
        )

    @property
    def dates(self) -> RepeatDates:
        return RepeatDates(self.local_start.date(), self.repeat_rule)

    @property
    def is_in_series(self) -> bool:
        return bool(self.repeat_rule or self.original_date)

    @property
    def has_attendees(self) -> bool:
        return bool(self.team_id or self.contact_id)

    @property
    def reminder_source(self) -> SourceKind:
        return SourceKind.TEAM_EVENT if self.team_id else SourceKind.APPOINTMENT

    def iterate_occurrences(self, earliest: datetime) -> Iterator[EventOccurrence]:
        """Yield the occurrences that start at or after `earliest` and are not excluded."""
        times, excluded_dates = self.times, set(self.excluded_dates)
        for start_date in self.dates.iterate_dates(earliest.astimezone(UTC).date() - ONE_DAY):
            start_at = times.move_to_date(start_date).start_at
            if start_at >= earliest and start_date not in excluded_dates:
                yield EventOccurrence(self.original_date or start_date, start_at)
