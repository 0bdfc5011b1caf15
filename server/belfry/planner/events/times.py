"""The times of one event and the dates of its repeat."""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from itertools import takewhile
from typing import Any
from zoneinfo import ZoneInfo

from belfry.core.recurrence import Schedule
from belfry.core.repeat_rules import join_rule, split_rule

TIME_FIELDS = frozenset({"start_at", "end_at", "is_all_day", "time_zone"})
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class EventTimes:
    start_at: datetime
    end_at: datetime
    is_all_day: bool
    time_zone: str
    local_start: datetime
    local_end: datetime

    @classmethod
    def from_instants(
        cls, start_at: datetime, end_at: datetime, is_all_day: bool, time_zone: str
    ) -> "EventTimes":
        zone = ZoneInfo(time_zone)
        local_start = start_at.astimezone(zone).replace(tzinfo=None, fold=0)
        local_end = end_at.astimezone(zone).replace(tzinfo=None, fold=0)
        if is_all_day:
            local_start = datetime.combine(local_start, time())
            local_end = datetime.combine((end_at - timedelta.resolution).astimezone(zone), time()) + ONE_DAY
        return cls(start_at, end_at, is_all_day, time_zone, local_start, local_end)

    @property
    def start_date(self) -> date:
        return self.local_start.date()

    def apply_changes(self, changes: Mapping[str, Any]) -> "EventTimes":
        """An unchanged instant keeps its wall-clock time, even one that daylight saving skips."""
        changed = self.from_instants(**{name: changes.get(name, getattr(self, name)) for name in TIME_FIELDS})
        if (changed.is_all_day, changed.time_zone) != (self.is_all_day, self.time_zone):
            return changed
        return replace(
            changed,
            local_start=(self if changed.start_at == self.start_at else changed).local_start,
            local_end=(self if changed.end_at == self.end_at else changed).local_end,
        )

    def move_to_date(self, start_date: date) -> "EventTimes":
        shift = start_date - self.start_date
        if not shift:
            return self
        zone = ZoneInfo(self.time_zone)
        local_start, local_end = self.local_start + shift, self.local_end + shift
        start_at = local_start.replace(tzinfo=zone).astimezone(UTC)
        end_at = local_end.replace(tzinfo=zone).astimezone(UTC)
        if end_at <= start_at:
            # A daylight-saving gap has moved the start past the end.
            end_at = start_at + (self.end_at - self.start_at)
        return replace(self, start_at=start_at, end_at=end_at, local_start=local_start, local_end=local_end)


@dataclass(frozen=True)
class RepeatDates:
    """The dates of `rule` from `start_date` on. Without a rule, `start_date` is the only one."""

    start_date: date
    rule: str | None

    @property
    def _schedule(self) -> Schedule:
        return Schedule(_to_midnight(self.start_date), "UTC", self.rule)

    def __contains__(self, candidate: date) -> bool:
        return candidate in _collect_year_dates(self, candidate.year)

    def iterate_dates(self, earliest: date) -> Iterator[date]:
        return (instant.date() for instant in self._schedule.iterate_occurrences(_to_midnight(earliest)))

    def find_date_from(self, earliest: date) -> date | None:
        return next(self.iterate_dates(earliest), None)

    def find_end_date(self) -> date | None:
        """Return the date after which the rule has no dates, or `None` if it never ends."""
        parts = split_rule(self.rule or "")
        if "COUNT" in parts:
            return max(self.iterate_dates(self.start_date))
        return date.fromisoformat(parts["UNTIL"]) if "UNTIL" in parts else None

    def get_rule_from(self, start_date: date) -> str | None:
        """Return the rule that has the same remaining dates when it starts on `start_date`."""
        schedule = self._schedule.advance_start(_to_midnight(start_date))
        return schedule.repeat_rule if schedule else None


def set_rule_end(rule: str | None, end: date | int | None) -> str | None:
    """Return `rule` with `end` as its last date or its number of dates."""
    if rule is None:
        return None
    parts = {name: value for name, value in split_rule(rule).items() if name not in ("COUNT", "UNTIL")}
    if isinstance(end, date):
        parts["UNTIL"] = f"{end:%Y%m%d}"
    elif end:
        parts["COUNT"] = str(end)
    return join_rule(parts)


@lru_cache(maxsize=256)
def _collect_year_dates(dates: RepeatDates, year: int) -> frozenset[date]:
    """Cached, because an edit tests every excluded date and most rules expand from their start."""
    return frozenset(takewhile(lambda each: each.year == year, dates.iterate_dates(date(year, 1, 1))))


def _to_midnight(local_date: date) -> datetime:
    return datetime.combine(local_date, time(), UTC)
