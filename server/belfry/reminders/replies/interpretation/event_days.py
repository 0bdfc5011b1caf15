"""Compares the days that a reply names with its event's day: "see you Friday" can mean another session."""

import re
from datetime import date

WEEKDAY_PATTERNS = (
    "mon(day)?",
    "tue(s|sday)?",
    "wed(s|nesday)?",
    "thur(s|sday)?",
    "fri(day)?",
    "sat(urday)?",
    "sun(day)?",
)


def mentions_other_day(text: str, event_date: date, today: date) -> bool:
    """`text` consists of standard tokens joined by spaces."""
    day_count = (event_date - today).days
    is_event_day_by_pattern = {
        "today|tonight|this (morning|afternoon|evening)": day_count == 0,
        "tomorrow": day_count == 1,
        "next": today.weekday() + day_count >= len(WEEKDAY_PATTERNS),
        **{pattern: index == event_date.weekday() for index, pattern in enumerate(WEEKDAY_PATTERNS)},
    }
    return any(
        not is_event_day and re.search(rf"\b({pattern})\b", text)
        for pattern, is_event_day in is_event_day_by_pattern.items()
    )
