from dataclasses import dataclass
from datetime import date, time, timedelta

from belfry.ai.text import Span

TIMES_BY_DAY_PART = {"morning": time(9), "afternoon": time(15), "evening": time(18), "night": time(20)}


@dataclass(frozen=True)
class Mention:
    span: Span
    day: date | None = None
    last_day: date | None = None
    start_time: time | None = None
    end_time: time | None = None
    duration: timedelta | None = None
    is_meridiem_unknown: bool = False
    """`start_time` is the earlier of two readings that are 12 hours apart."""
    is_day_part: bool = False
    """`start_time` stands for a word such as "morning"."""
