"""All that the delivery engine knows about when a reminder is due."""

from abc import ABC, abstractmethod
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from belfry.core.repeats.recurrence import OccurrenceKey, PlannedOccurrence, Schedule


class ReminderSchedule(ABC):
    @abstractmethod
    def iterate_occurrences(self, earliest: datetime) -> Iterator[PlannedOccurrence]:
        """Yield the occurrences that are due at or after `earliest`, in ascending order."""

    @abstractmethod
    def find_occurrence(self, key: OccurrenceKey) -> PlannedOccurrence | None: ...

    def find_due_time_from(self, earliest: datetime) -> datetime | None:
        return next((occurrence.due_at for occurrence in self.iterate_occurrences(earliest)), None)

    def find_due_time_after(self, instant: datetime) -> datetime | None:
        return self.find_due_time_from(instant + timedelta.resolution)


@dataclass(frozen=True)
class OwnSchedule(ReminderSchedule):
    """The schedule of a reminder that has its own start, times and rule."""

    recurrence: Schedule

    def iterate_occurrences(self, earliest: datetime) -> Iterator[PlannedOccurrence]:
        return self.recurrence.iterate_planned_occurrences(earliest)

    def find_occurrence(self, key: OccurrenceKey) -> PlannedOccurrence | None:
        midnight = datetime.combine(key.local_date, time.min, ZoneInfo(self.recurrence.time_zone))
        occurrences = takewhile(
            lambda occurrence: occurrence.key.local_date <= key.local_date,
            self.iterate_occurrences(midnight.astimezone(UTC)),
        )
        return next((occurrence for occurrence in occurrences if occurrence.key == key), None)


class EmptySchedule(ReminderSchedule):
    """The schedule of a lead whose source does not exist."""

    def iterate_occurrences(self, earliest: datetime) -> Iterator[PlannedOccurrence]:
        return iter(())

    def find_occurrence(self, key: OccurrenceKey) -> PlannedOccurrence | None:
        return None
