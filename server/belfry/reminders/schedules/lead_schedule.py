"""The schedule of a reminder that precedes its source. `test-vectors/leads.json` tests it and the app's."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated, Protocol
from zoneinfo import ZoneInfo

from pydantic import Field

from belfry.core.repeats.recurrence import OccurrenceKey, PlannedOccurrence
from belfry.core.schemas import RequestSchema, TimeOfDay
from belfry.reminders.schedules.reminder_schedule import ReminderSchedule

MAX_LEAD_DAYS = 365
MORNING_TIME = time(9)
"""The time of a lead in minutes, if the source has only a date."""
FALLBACK_LEAD = timedelta(minutes=30)
"""Replaces a time of day that is after the source's start."""
MAX_DATE_DIFFERENCE = timedelta(days=2)
"""Between two time zones at one instant."""


class MinuteLead(RequestSchema):
    minutes: Annotated[int, Field(ge=0, le=MAX_LEAD_DAYS * 24 * 60)]


class DayLead(RequestSchema):
    days: Annotated[int, Field(ge=0, le=MAX_LEAD_DAYS)]
    time: TimeOfDay


Lead = MinuteLead | DayLead


@dataclass(frozen=True)
class SourceOccurrence:
    local_date: date
    start_at: datetime | None = None
    """Null if it lasts all day."""
    is_deadline: bool = True
    """Whether a lead that has passed is sent at once while the occurrence is ahead."""


class LeadSource(Protocol):
    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        """Yield at most one occurrence per date from `first_date` on, in ascending order."""

    def is_completed(self, day: date) -> bool:
        """Return whether nothing is left to remind of on `day`."""


@dataclass(frozen=True)
class LeadSchedule(ReminderSchedule):
    source: LeadSource
    lead: Lead
    start_at: datetime
    """When the lead or the source last changed. A lead that had passed by then is due then."""
    time_zone: str
    list_source_leads: Callable[[], Sequence[Lead]]

    def iterate_occurrences(self, earliest: datetime) -> Iterator[PlannedOccurrence]:
        first_date = max(earliest, self.start_at).date() - MAX_DATE_DIFFERENCE
        return (planned for planned in self._iterate_from_date(first_date) if planned.due_at >= earliest)

    def find_occurrence(self, key: OccurrenceKey) -> PlannedOccurrence | None:
        occurrence = find_source_occurrence(self.source, key.local_date)
        return self._plan_occurrence(occurrence) if occurrence and key.slot == 0 else None

    def _iterate_from_date(self, first_date: date) -> Iterator[PlannedOccurrence]:
        """Of several occurrences that are due at `start_at`, yield the last, which supersedes the others."""
        immediate: list[PlannedOccurrence] = []
        for occurrence in self.source.iterate_occurrences(first_date):
            if self.source.is_completed(occurrence.local_date):
                continue
            planned = self._plan_occurrence(occurrence)
            if planned.due_at == self.start_at:
                immediate = [planned]
            elif planned.due_at > self.start_at:
                yield from (*immediate, planned)
                immediate = []
        yield from immediate

    def _plan_occurrence(self, occurrence: SourceOccurrence) -> PlannedOccurrence:
        due_at = self._get_lead_time(self.lead, occurrence)
        if due_at < self.start_at and self._is_ahead(occurrence) and self._is_last_lead(occurrence, due_at):
            due_at = self.start_at
        return PlannedOccurrence(OccurrenceKey(occurrence.local_date, 0), due_at)

    def _is_ahead(self, occurrence: SourceOccurrence) -> bool:
        end_at = occurrence.start_at or self._to_instant(occurrence.local_date + timedelta(days=1), time.min)
        return occurrence.is_deadline and end_at > self.start_at

    def _is_last_lead(self, occurrence: SourceOccurrence, due_at: datetime) -> bool:
        return all(self._get_lead_time(lead, occurrence) <= due_at for lead in self.list_source_leads())

    def _get_lead_time(self, lead: Lead, occurrence: SourceOccurrence) -> datetime:
        start_at = occurrence.start_at
        local_start = start_at.astimezone(ZoneInfo(self.time_zone)) if start_at else None
        start_date = local_start.date() if local_start else occurrence.local_date
        if isinstance(lead, DayLead):
            due_at = self._to_instant(start_date - timedelta(days=lead.days), time.fromisoformat(lead.time))
            return start_at - FALLBACK_LEAD if start_at and due_at > start_at else due_at
        duration = timedelta(minutes=lead.minutes)
        if local_start is None:
            return self._to_instant(start_date - timedelta(days=duration.days), MORNING_TIME)
        # A day or more is counted on the wall clock, so that it keeps its time across daylight saving.
        if duration.days:
            return (local_start - duration).astimezone(UTC)
        return local_start.astimezone(UTC) - duration

    def _to_instant(self, day: date, time_of_day: time) -> datetime:
        return datetime.combine(day, time_of_day, ZoneInfo(self.time_zone)).astimezone(UTC)


def find_source_occurrence(source: LeadSource, day: date) -> SourceOccurrence | None:
    occurrence = next(source.iterate_occurrences(day), None)
    return occurrence if occurrence and occurrence.local_date == day else None
