"""Finds mentions of dates, times and durations with Microsoft's Recognizers-Text."""

import re
import warnings
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Any

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.rewriting import rewrite_text
from belfry.ai.dates.vocabulary import DAY_WORD, MONTH, NOT_A_QUANTITY, PREPOSITION, SMALL_NUMBER, WEEKDAY
from belfry.ai.text import Span, compile_words

Resolution = dict[str, str]
"""One reading of a mention: a TIMEX expression, and a `value` or a `start` and an `end`."""

TIMES_BY_DAY_PART = {"TMO": time(9), "TAF": time(15), "TEV": time(18), "TNI": time(20)}
PRECEDING_PREPOSITION_PATTERN = re.compile(rf"(?<!\w){PREPOSITION} (?:the )?$", re.IGNORECASE)
# Mentions that are dates or times in any position. Others ("Christmas", "May", "1/2") need a preposition.
UNAMBIGUOUS_PATTERN = re.compile(
    r"day\b|tomorrow|tonight|noon|midnight|\b(?:next|this|last|past|in|at|ago|later|after|before|by|end"
    r"|to|from)\b"
    rf"|right now|\d ?[ap]\.?m|\d:\d\d|o'? ?clock|\d+[/.-]\w+[/.-]\d|\d{{8}}|\b{MONTH}\W+\w|\w\W*{MONTH}\b"
    rf"|\b(?:mon|tues?|wed|thu|thurs?|fri)\b|\b{WEEKDAY} \w|^the \d+\w\w$|^(?:on|since) "
)
ELAPSED_TIME_PATTERN = re.compile(
    r"^(?:in|within) .*(?:h|hrs?|hours?|mins?|minutes?|secs?|seconds?)$|from now$|ago$"
)
# The recogniser's memory doubles with each duration, and its time is quadratic in the other terms.
DURATION_UNIT_PATTERN = re.compile(
    r"(?<![a-z])(?:decade|year|month|fortnight|week|day|night)|\d[ymwd]\b", re.IGNORECASE
)
MAX_DURATION_COUNT = 12
DATE_TERM_PATTERN = re.compile(rf"\d+|\b(?:{SMALL_NUMBER}|{DAY_WORD}|{MONTH})\b", re.IGNORECASE)
MAX_DATE_TERM_COUNT = 40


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


@cache
def load_recognizer() -> Any:
    # Imported on first use: it compiles several hundred patterns, which most processes never need.
    with warnings.catch_warnings(action="ignore", category=SyntaxWarning):
        from ms_recognizers_date_time import DateTimeRecognizer

    return DateTimeRecognizer("en-us").get_datetime_model()


def _parse_value(value: str) -> tuple[date | None, time | None]:
    day_match = re.match(r"\d{4}-\d\d-\d\d", value)
    time_match = re.search(r"\d\d:\d\d:\d\d", value)
    return (
        date.fromisoformat(day_match[0]) if day_match else None,
        time.fromisoformat(time_match[0]) if time_match else None,
    )


def _convert_resolution(resolution: Resolution, span: Span) -> Mention:
    if resolution["type"] == "duration":
        return Mention(span, duration=timedelta(seconds=float(resolution["value"])))
    timex = resolution.get("timex", "")
    day, start_time = _parse_value(
        resolution.get("value") or resolution.get("start") or resolution.get("end") or ""
    )
    if timex[-3:] in TIMES_BY_DAY_PART:
        return Mention(span, day, start_time=TIMES_BY_DAY_PART[timex[-3:]], is_day_part=True)
    if not (resolution.get("start") and resolution.get("end")):
        return Mention(span, day, start_time=start_time)
    last_day, end_time = _parse_value(resolution["end"])
    # The end of a named period ("March") is exclusive; that of an explicit range is inclusive.
    if last_day and not end_time and not timex.startswith("("):
        last_day -= timedelta(days=1)
    if resolution.get("Mod") == "end":
        return Mention(span, last_day, start_time=end_time)
    return Mention(span, day, last_day, start_time, end_time)


def _convert_resolutions(resolutions: list[Resolution], span: Span) -> list[Mention]:
    try:
        readings = [_convert_resolution(resolution, span) for resolution in resolutions]
    except (ValueError, OverflowError):
        return []
    return [
        reading
        for reading in readings
        if (1970 < reading.day.year < 2199 if reading.day else reading.start_time or reading.duration)
    ]


def _choose_day(days: list[date], text: str, timex: str, context: DateContext) -> date:
    is_bare_weekday = timex.lstrip("(").startswith("XXXX-WXX")
    days_since = (context.today.weekday() - days[0].weekday()) % 7
    if compile_words(rf"last {WEEKDAY}(?! of)").match(text):
        return context.today - timedelta(days=days_since or 7)
    if is_bare_weekday or (compile_words(rf"this {WEEKDAY}").match(text) and days[0] != context.today):
        return context.today + timedelta(days=-days_since if context.prefers_past else 7 - days_since)
    if context.prefers_past:
        return max((day for day in days if day <= context.today), default=days[0])
    return min((day for day in days if day >= context.today), default=days[-1])


def _choose_reading(readings: list[Mention], text: str, timex: str, context: DateContext) -> Mention:
    mention = readings[0]
    if mention.day and mention.start_time and ELAPSED_TIME_PATTERN.search(text):
        # "In 2 hours" is elapsed time, which differs from wall-clock time across a change of offset.
        elapsed = datetime.combine(mention.day, mention.start_time) - context.now.replace(tzinfo=None)
        instant = (context.now.astimezone(UTC) + elapsed).astimezone(context.now.tzinfo)
        return Mention(mention.span, instant.date(), start_time=instant.time())
    if mention.day:
        day = _choose_day([reading.day for reading in readings if reading.day], text, timex, context)
        last_day = mention.last_day and mention.last_day + (day - mention.day)
        shifted = replace(mention, day=day, last_day=last_day)
        mention = next((reading for reading in readings if reading.day == day), shifted)
    has_two_times = len({reading.start_time for reading in readings}) > 1
    return replace(mention, is_meridiem_unknown=has_two_times and not re.search(r"\b0\d:", text))


def _is_plausible(mention_text: str, text: str, span: Span) -> bool:
    before, source, after = text[: span[0]], text[span[0] : span[1]], text[span[1] :]
    if re.fullmatch(r"20\d\d", mention_text) and before.lower().endswith(" in "):
        return True
    if re.search(r"[\d$€£#]$", before) or re.fullmatch(
        r"(?:(?:by|before|after|around|about) )?\d{3,4}|now", mention_text
    ):
        return False
    has_preposition = bool(PRECEDING_PREPOSITION_PATTERN.search(before))
    if re.fullmatch(SMALL_NUMBER, mention_text):
        return bool(re.match(NOT_A_QUANTITY, after))
    if re.fullmatch(r"\d+[.-]\d+", source):
        return bool(compile_words("(?:on|by|at|due) $").search(before))
    if re.fullmatch(rf"(?!24/7)\d+/\d+|{DAY_WORD}", source, re.IGNORECASE) and not re.match(r" ?\w", after):
        return not compile_words("(?:the|a|i|we|he|she|they) $").search(before)
    return has_preposition or bool(
        UNAMBIGUOUS_PATTERN.search(mention_text) and not re.fullmatch(r"\d+/\d+", source)
    )


def _exceeds_limits(text: str) -> bool:
    return (
        len(DURATION_UNIT_PATTERN.findall(text)) > MAX_DURATION_COUNT
        or len(DATE_TERM_PATTERN.findall(text)) > MAX_DATE_TERM_COUNT
    )


def find_mentions(text: str, context: DateContext) -> list[Mention]:
    """Return no mention if `text` has far more durations, numbers or dates than one schedule can use."""
    rewritten = rewrite_text(text, context)
    if _exceeds_limits(rewritten.text):
        return []
    mentions = []
    for result in load_recognizer().parse(rewritten.text, context.now.replace(tzinfo=None, microsecond=0)):
        # The recogniser's offsets can be shifted by a modifier or a space that it removed from `text`.
        mention_text = result.text.strip()
        start = rewritten.text.lower().find(mention_text, max(0, result.start - 1))
        if start < 0 or not mention_text or not result.resolution:
            continue
        span = rewritten.get_source_span(start, start + len(mention_text))
        resolutions = result.resolution["values"]
        readings = _convert_resolutions(resolutions, span)
        if readings and (readings[0].duration or _is_plausible(mention_text, text, span)):
            mentions.append(_choose_reading(readings, mention_text, resolutions[0].get("timex", ""), context))
    return mentions
