"""The instants and wall-clock times of one event."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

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
