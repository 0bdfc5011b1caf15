"""Recurrence expansion. The app has the same rules; `test-vectors/recurrence.json` tests both."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from belfry.core.repeat_rules import split_rule

FIXED_PERIODS = {"HOURLY": timedelta(hours=1), "DAILY": timedelta(days=1), "WEEKLY": timedelta(weeks=1)}
SHORTEST_MONTH_LENGTH = 28
MAX_OFFSET_CHANGE = timedelta(hours=2)


@dataclass(frozen=True, slots=True)
class Schedule:
    start_at: datetime
    time_zone: str
    repeat_rule: str | None

    @property
    def local_start(self) -> datetime:
        return self.start_at.astimezone(ZoneInfo(self.time_zone))

    def iterate_occurrences(self, earliest: datetime) -> Iterator[datetime]:
        """Yield the occurrences at or after `earliest`, in UTC. A repeat keeps its wall-clock time."""
        if self.repeat_rule is None:
            if self.start_at >= earliest:
                yield self.start_at
            return

        zone = ZoneInfo(self.time_zone)
        parts = split_rule(self.repeat_rule)
        local_start = self.local_start.replace(tzinfo=None)
        local_start += _get_skippable_duration(parts, earliest - self.start_at - MAX_OFFSET_CHANGE)
        for local_time in rrulestr(_build_standard_rule(parts, local_start), dtstart=local_start):
            instant = local_time.replace(tzinfo=zone).astimezone(UTC)
            if instant >= earliest:
                yield instant
                # A wall-clock time in a daylight-saving gap maps to the same instant as the next hour.
                earliest = instant + timedelta.resolution

    def find_occurrence_from(self, earliest: datetime) -> datetime | None:
        return next(self.iterate_occurrences(earliest), None)

    def find_occurrence_after(self, instant: datetime) -> datetime | None:
        return self.find_occurrence_from(instant + timedelta.resolution)

    def has_occurrence(self, instant: datetime) -> bool:
        return self.find_occurrence_from(instant) == instant

    def keeps_time_of(self, previous: "Schedule") -> bool:
        """Whether it starts at the start or an occurrence of `previous`, by instant or wall-clock time."""
        same_wall_clock = self.local_start.replace(tzinfo=ZoneInfo(previous.time_zone)).astimezone(UTC)
        return any(
            instant == previous.start_at or previous.has_occurrence(instant)
            for instant in (self.start_at, same_wall_clock)
        )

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
        return Schedule(start_at, self.time_zone, _join_rule(parts))


def _get_skippable_duration(parts: dict[str, str], elapsed: timedelta) -> timedelta:
    """Return the whole periods in `elapsed`, so that expansion costs the same for an old rule."""
    if "COUNT" in parts or parts["FREQ"] not in FIXED_PERIODS:
        return timedelta(0)
    period = FIXED_PERIODS[parts["FREQ"]] * int(parts.get("INTERVAL", 1))
    return period * max(0, elapsed // period)


def _build_standard_rule(parts: dict[str, str], local_start: datetime) -> str:
    """Make UNTIL include its whole day, and move the 29th to 31st to a shorter month's last day."""
    parts = dict(parts)
    if "UNTIL" in parts:
        parts["UNTIL"] += "T235959"
    if parts["FREQ"] == "YEARLY":
        parts.setdefault("BYMONTH", str(local_start.month))
    month_day = int(parts.get("BYMONTHDAY", local_start.day))
    if _repeats_by_month_day(parts) and month_day > SHORTEST_MONTH_LENGTH:
        parts["BYMONTHDAY"] = ",".join(str(day) for day in range(SHORTEST_MONTH_LENGTH, month_day + 1))
        parts["BYSETPOS"] = "-1"
    return _join_rule(parts)


def _repeats_by_month_day(parts: dict[str, str]) -> bool:
    return parts["FREQ"] not in FIXED_PERIODS and "BYDAY" not in parts


def _join_rule(parts: dict[str, str]) -> str:
    return ";".join(f"{name}={value}" for name, value in parts.items())
