"""Repeats of calendar dates, which have no time or zone."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from functools import lru_cache
from itertools import takewhile

from belfry.core.repeats.recurrence import Schedule
from belfry.core.repeats.rules import join_rule, split_rule


@dataclass(frozen=True)
class RepeatDates:
    """The dates of `rule` from `start_date` on. Without a rule, `start_date` is the only one."""

    start_date: date
    rule: str | None

    @property
    def _schedule(self) -> Schedule:
        return Schedule(to_utc_midnight(self.start_date), "UTC", self.rule)

    def __contains__(self, candidate: date) -> bool:
        return candidate in _collect_year_dates(self, candidate.year)

    def iterate_dates(self, earliest: date) -> Iterator[date]:
        return (instant.date() for instant in self._schedule.iterate_occurrences(to_utc_midnight(earliest)))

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
        schedule = self._schedule.advance_start(to_utc_midnight(start_date))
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
    return frozenset(takewhile(lambda day: day.year == year, dates.iterate_dates(date(year, 1, 1))))


def to_utc_midnight(local_date: date) -> datetime:
    return datetime.combine(local_date, time(), UTC)
