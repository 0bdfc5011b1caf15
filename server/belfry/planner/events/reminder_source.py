from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Self
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from belfry.planner.events.models import Event
from belfry.reminders.rows import AnyReminder
from belfry.reminders.schedules.lead_schedule import SourceOccurrence
from belfry.reminders.sources import ReminderSource, find_source_record


@dataclass(frozen=True)
class EventReminderSource(ReminderSource):
    model = Event
    event: Event

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self | None:
        event = find_source_record(session, Event, reminder)
        return cls(event) if event else None

    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        zone = ZoneInfo(self.event.time_zone)
        for occurrence in self.event.iterate_occurrences(
            datetime.combine(first_date, time.min, zone).astimezone(UTC)
        ):
            start_at = occurrence.start_at
            yield SourceOccurrence(
                start_at.astimezone(zone).date(), None if self.event.is_all_day else start_at
            )

    def is_skipped(self, day: date) -> bool:
        return day in self.event.excluded_dates
