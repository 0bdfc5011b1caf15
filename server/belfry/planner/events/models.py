from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Date, ForeignKey, Integer
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.channel_sender import Channel
from belfry.core.database import OwnedRecord, create_enum_type
from belfry.core.recurrence import Schedule
from belfry.reminders.models import SourceKind


@dataclass(frozen=True)
class EventOccurrence:
    original_date: date
    start_at: datetime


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
    repeat_rule: Mapped[str | None]
    excluded_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), server_default="{}")
    """The start dates, in `time_zone`, of the occurrences that were deleted or replaced."""

    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="SET NULL"), index=True)
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    """The client of an appointment."""
    reminder_lead_minutes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    """How long before the start the team or the client is reminded."""
    reminder_channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))

    @property
    def schedule(self) -> Schedule:
        return Schedule(self.start_at, self.time_zone, self.repeat_rule)

    @property
    def all_day_date(self) -> date | None:
        return self.start_at.astimezone(ZoneInfo(self.time_zone)).date() if self.is_all_day else None

    @property
    def reminder_source(self) -> SourceKind:
        return SourceKind.TEAM_EVENT if self.team_id else SourceKind.APPOINTMENT

    def iterate_occurrences(self, earliest: datetime) -> Iterator[EventOccurrence]:
        """Yield the occurrences that start at or after `earliest` and are not excluded."""
        for start_at in self.schedule.iterate_occurrences(earliest):
            original_date = start_at.astimezone(ZoneInfo(self.time_zone)).date()
            if original_date not in self.excluded_dates:
                yield EventOccurrence(original_date, start_at)

    def find_occurrence(self, original_date: date) -> EventOccurrence | None:
        day_start = datetime.combine(original_date, time(), ZoneInfo(self.time_zone))
        occurrence = next(self.iterate_occurrences(day_start), None)
        return occurrence if occurrence and occurrence.original_date == original_date else None
