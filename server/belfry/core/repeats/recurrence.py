"""Recurrence expansion. The app has the same rules; `test-vectors/recurrence.json` tests both."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from belfry.core.repeats.rules import join_rule, split_rule

FIXED_PERIODS = {"HOURLY": timedelta(hours=1), "DAILY": timedelta(days=1), "WEEKLY": timedelta(weeks=1)}
LAST_MONTH_DAY = -1
MAX_OFFSET_CHANGE = timedelta(hours=2)


class OccurrenceKey(NamedTuple):
    """Identifies an occurrence within its schedule, whatever its time and zone."""

    local_date: date
    slot: int


class PlannedOccurrence(NamedTuple):
    key: OccurrenceKey
    due_at: datetime


@dataclass(frozen=True, slots=True)
class Schedule:
    start_at: datetime
    time_zone: str
    repeat_rule: str | None
    times_by_slot: Mapping[int, time] = field(default_factory=dict)
    """The wall-clock times of each date. If empty, the time is that of `start_at`."""

    @property
    def local_start(self) -> datetime:
        return self.start_at.astimezone(ZoneInfo(self.time_zone))

    def iterate_planned_occurrences(self, earliest: datetime) -> Iterator[PlannedOccurrence]:
        """Yield the occurrences at or after `earliest`, in UTC. A repeat keeps its wall-clock time."""
        for occurrence in self._expand_schedule(earliest):
            if occurrence.due_at >= earliest:
                yield occurrence
                # A wall-clock time in a daylight-saving gap maps to the same instant as the next hour.
                earliest = occurrence.due_at + timedelta.resolution

    def iterate_occurrences(self, earliest: datetime) -> Iterator[datetime]:
        return (occurrence.due_at for occurrence in self.iterate_planned_occurrences(earliest))

    def find_occurrence_from(self, earliest: datetime) -> datetime | None:
        return next(self.iterate_occurrences(earliest), None)

    def find_occurrence_after(self, instant: datetime) -> datetime | None:
        return self.find_occurrence_from(instant + timedelta.resolution)

    def advance_start(self, earliest: datetime) -> "Schedule | None":
        """Return a repeating schedule with the same occurrences from `earliest` on, if there are any."""
        start_at = self.find_occurrence_from(earliest)
        if start_at is None or self.repeat_rule is None:
            return None
        parts = split_rule(self.repeat_rule)
        if "COUNT" in parts:
            parts["COUNT"] = str(len(list(self.iterate_occurrences(start_at))))
        if (
            _repeats_by_month_day(parts)
            and start_at.astimezone(ZoneInfo(self.time_zone)).day != self.local_start.day
        ):
            parts.setdefault("BYMONTHDAY", str(self.local_start.day))
        return Schedule(start_at, self.time_zone, join_rule(parts), self.times_by_slot)

    def _expand_schedule(self, earliest: datetime) -> Iterable[PlannedOccurrence]:
        """Return the occurrences in ascending order. Those before `earliest` may be omitted."""
        local_start = self.local_start.replace(tzinfo=None)
        if self.repeat_rule is None:
            return self._expand_local_time(local_start, {})
        parts = split_rule(self.repeat_rule)
        count = int(parts.pop("COUNT")) if "COUNT" in parts else None
        if count is None:
            local_start += _get_skippable_duration(parts, earliest - self.start_at - MAX_OFFSET_CHANGE)
        occurrences = (
            occurrence
            for local_time in _iterate_local_times(parts, local_start)
            for occurrence in self._expand_local_time(local_time, parts)
        )
        return islice(occurrences, count)

    def _expand_local_time(self, local_time: datetime, parts: dict[str, str]) -> list[PlannedOccurrence]:
        if not self.times_by_slot:
            slot = local_time.hour // _get_interval(parts) if parts.get("FREQ") == "HOURLY" else 0
            return [self._plan_occurrence(local_time, slot)]
        occurrences = [
            self._plan_occurrence(datetime.combine(local_time, time_of_day), slot)
            for slot, time_of_day in self.times_by_slot.items()
        ]
        occurrences.sort(key=lambda occurrence: occurrence.due_at)
        return [occurrence for occurrence in occurrences if occurrence.due_at >= self.start_at]

    def _plan_occurrence(self, local_time: datetime, slot: int) -> PlannedOccurrence:
        due_at = local_time.replace(tzinfo=ZoneInfo(self.time_zone)).astimezone(UTC)
        return PlannedOccurrence(OccurrenceKey(local_time.date(), slot), due_at)


def _get_skippable_duration(parts: dict[str, str], elapsed: timedelta) -> timedelta:
    """Return the whole periods in `elapsed`, so that expansion costs the same for an old rule."""
    if parts["FREQ"] not in FIXED_PERIODS:
        return timedelta(0)
    period = FIXED_PERIODS[parts["FREQ"]] * _get_interval(parts)
    return period * max(0, elapsed // period)


def _iterate_local_times(parts: dict[str, str], local_start: datetime) -> Iterable[datetime]:
    """Unlike RFC 5545, UNTIL includes its whole day, and a day that a month lacks becomes its last day."""
    parts = dict(parts)
    if "UNTIL" in parts:
        parts["UNTIL"] += "T235959"
    if parts["FREQ"] == "YEARLY":
        parts.setdefault("BYMONTH", str(local_start.month))
    if not _repeats_by_month_day(parts):
        return rrulestr(join_rule(parts), dtstart=local_start)
    days = {int(day) for day in parts.get("BYMONTHDAY", str(local_start.day)).split(",")}
    parts["BYMONTHDAY"] = ",".join(str(day) for day in days | {LAST_MONTH_DAY})
    return (
        local_time
        for local_time in rrulestr(join_rule(parts), dtstart=local_start)
        if LAST_MONTH_DAY in days or local_time.day <= max(days)
    )


def _get_interval(parts: dict[str, str]) -> int:
    return int(parts.get("INTERVAL", 1))


def _repeats_by_month_day(parts: dict[str, str]) -> bool:
    return parts["FREQ"] not in FIXED_PERIODS and "BYDAY" not in parts
