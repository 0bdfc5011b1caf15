"""Turns phrases such as "every other Tuesday" into the RRULE subset of `core.repeats.rules`.

A repeat's period, days and times are found separately, because people put them anywhere in a sentence.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import time

from belfry.ai.dates.clock_times import find_time_list
from belfry.ai.dates.repeat_phrases import (
    COURSE_PATTERN,
    DAILY_COUNT_PATTERN,
    DAY_GROUP,
    EXCLUSION_PATTERN,
    LEADING_ADJECTIVE_PATTERN,
    MONTH_DAY,
    MONTH_DAYS_PATTERN,
    MONTH_WEEKDAY_PATTERN,
    PERIOD_PATTERN,
    PERIODS,
    PERIODS_BY_ADVERB,
    WEEKDAY_RANGE,
    WEEKDAYS_PATTERN,
)
from belfry.ai.dates.vocabulary import DAY_WORD, WEEKDAY, parse_position, parse_small_number, parse_weekday
from belfry.ai.text import Span, compile_words, extract_match, fold_text, mask_spans
from belfry.core.repeats.rules import WEEKDAY_CODES

# "The 1st and 15th" is a monthly repeat, whereas "the 20th and 21st" is two dates.
MIN_MONTH_DAY_DISTANCE = 10


@dataclass(frozen=True)
class Repeat:
    spans: list[Span]
    rule: str
    times_of_day: Sequence[time] = ()
    """Empty unless there are several."""


@dataclass(frozen=True)
class _RulePart:
    spans: list[Span]
    frequency: str
    interval: int = 1
    days: str = ""


def _read_interval(match: re.Match[str]) -> int:
    word = fold_text(match["interval"] or "1")
    if match["alternation"] or word == "other":
        return 2
    return parse_position(word) if word.endswith("d") else parse_small_number(word)


def parse_period(word: str) -> tuple[str, int]:
    """Return the frequency and the interval of a word such as "fortnight" or "quarterly"."""
    return PERIODS[PERIODS_BY_ADVERB.get(fold_text(word), fold_text(word))]


def _read_period(match: re.Match[str]) -> _RulePart:
    frequency, interval = parse_period(match["period"] or match["adverb"] or "day")
    return _RulePart([match.span()], frequency, interval * _read_interval(match))


def _list_weekdays(text: str) -> set[int]:
    weekdays = {parse_weekday(name) for name in compile_words(f"{WEEKDAY}s?").findall(text)}
    for group in re.findall(DAY_GROUP, text.lower()):
        weekdays.update(range(5, 7) if group == "weekend" else range(5))
    for bounds in compile_words(WEEKDAY_RANGE).findall(text):
        first, last = map(parse_weekday, bounds)
        weekdays.update((first + offset) % 7 for offset in range((last - first) % 7))
    return weekdays


def _is_weekly_list(match: re.Match[str], frequency: str | None) -> bool:
    weekdays = _list_weekdays(match["days"])
    if (
        match["every"]
        or match["alternation"]
        or re.search(r"(?:day|end|night)s\b", match["days"], re.IGNORECASE)
    ):
        return True
    if frequency:
        return len(weekdays) > 1
    if compile_words(WEEKDAY_RANGE).search(match["days"]):
        return weekdays == set(range(5)) and bool(re.search(r"\d|mon ?-", match.string, re.IGNORECASE))
    return len(weekdays) > 2


def _find_weekdays(text: str, frequency: str | None) -> _RulePart | None:
    if frequency not in (None, "DAILY", "WEEKLY"):
        return None
    exclusion, text = extract_match(EXCLUSION_PATTERN, text)
    listing = next(
        (match for match in WEEKDAYS_PATTERN.finditer(text) if _is_weekly_list(match, frequency)), None
    )
    if not (listing or (exclusion and frequency == "DAILY")):
        return None
    weekdays = _list_weekdays(listing["days"]) if listing else set(range(7))
    weekdays -= _list_weekdays(exclusion[0]) if exclusion else set()
    return _RulePart(
        [match.span() for match in (listing, exclusion) if match],
        "WEEKLY",
        _read_interval(listing) if listing else 1,
        f"BYDAY={','.join(WEEKDAY_CODES[weekday] for weekday in sorted(weekdays))}",
    )


def _find_month_weekday(text: str, frequency: str | None) -> _RulePart | None:
    match = MONTH_WEEKDAY_PATTERN.search(text)
    if match is None:
        return None
    position = parse_position(match["position"])
    # "Every second Tuesday" means every other week.
    if frequency == "MONTHLY" or match["of_month"] or (match["every"] and position != 2):
        days = f"BYDAY={position}{WEEKDAY_CODES[parse_weekday(match['weekday'])]}"
        return _RulePart([match.span()], "MONTHLY", days=days)
    return None


def _find_month_days(text: str, frequency: str | None) -> _RulePart | None:
    for match in MONTH_DAYS_PATTERN.finditer(text):
        days = [
            {"end": -1, "start": 1, "beginning": 1}.get(name) or parse_position(name)
            for name in re.findall(MONTH_DAY, f"{fold_text(match['days'])} of")
        ]
        is_spread = len(days) > 1 and (
            match["of_month"] or -1 in days or max(days) - min(days) >= MIN_MONTH_DAY_DISTANCE
        )
        if frequency == "MONTHLY" or (frequency is None and (match["every"] or is_spread)):
            return _RulePart([match.span()], "MONTHLY", days=f"BYMONTHDAY={','.join(map(str, days))}")
    return None


def _find_implied_period(text: str) -> _RulePart | None:
    """Such as "twice a day", "at 8am for 5 days" and "Tuesday at 4 for 6 weeks"."""
    if DAILY_COUNT_PATTERN.search(text):
        return _RulePart([], "DAILY")
    course = COURSE_PATTERN.search(text)
    if course and not (course[0].startswith("morning") and compile_words(DAY_WORD).search(text)):
        return _RulePart(
            [], "WEEKLY" if course["weeks"] and _list_weekdays(text[: course.start()]) else "DAILY"
        )
    return None


def find_repeat(text: str) -> Repeat | None:
    adjective = LEADING_ADJECTIVE_PATTERN.match(text)
    stated_period = PERIOD_PATTERN.search(text) or (adjective and PERIOD_PATTERN.search(adjective[0]))
    remainder = mask_spans(text, [stated_period.span()] if stated_period else [])
    period = _read_period(stated_period) if stated_period else _find_implied_period(text)
    frequency = period.frequency if period else None
    days = (
        _find_month_weekday(remainder, frequency)
        or _find_month_days(remainder, frequency)
        or _find_weekdays(remainder, frequency)
    )
    parts = [part for part in (period, days) if part]
    if not parts:
        return None
    interval = max(part.interval for part in parts)
    rule_parts = [
        f"FREQ={parts[-1].frequency}",
        f"INTERVAL={interval}" if interval > 1 else "",
        parts[-1].days,
    ]
    rule = ";".join(filter(None, rule_parts))
    spans = [span for part in parts for span in part.spans]
    if frequency != "HOURLY" and (time_list := find_time_list(text)):
        return Repeat([*spans, time_list[1]], rule, time_list[0])
    return Repeat(spans, rule)
