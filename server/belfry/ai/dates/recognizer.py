"""Finds mentions of dates, times and durations with Microsoft's Recognizers-Text."""

import re
import warnings
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Any

from belfry.ai.dates.calendar_phrases import parse_year
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.mentions import TIMES_BY_DAY_PART, Mention
from belfry.ai.dates.plausibility import is_plausible
from belfry.ai.dates.relations import apply_offsets, join_weekdays
from belfry.ai.dates.rewriting import rewrite_text
from belfry.ai.dates.vocabulary import DAY_WORD, MONTH, SMALL_NUMBER, WEEKDAY
from belfry.ai.text import Span, compile_words

Resolution = dict[str, str]
"""One reading of a mention: a TIMEX expression, and a `value` or a `start` and an `end`."""

TIMES_BY_TIMEX = {f"T{name[:2].upper()}": start_time for name, start_time in TIMES_BY_DAY_PART.items()}
HOLIDAY_YEAR_PATTERN = re.compile(r"(\D+?),? (?:of |in )?((?:19|20)\d\d|(?:next|this|last) year)")
STATED_TIME_PATTERN = re.compile(r"\d ?[ap]m\b")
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
    if timex[-3:] in TIMES_BY_TIMEX:
        return Mention(span, day, start_time=TIMES_BY_TIMEX[timex[-3:]], is_day_part=True)
    if not (resolution.get("start") and resolution.get("end")):
        return Mention(span, day, start_time=start_time)
    last_day, end_time = _parse_value(resolution["end"])
    # The end of a named period ("March") is exclusive; that of an explicit range is inclusive.
    if last_day and not end_time and not timex.startswith("("):
        last_day -= timedelta(days=1)
    if resolution.get("Mod", "").endswith("end"):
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


def _resolve_holiday_of_year(text: str, context: DateContext) -> list[Resolution]:
    """The recogniser resolves "Christmas" but not "Christmas 2028", so it is asked as of that year."""
    match = HOLIDAY_YEAR_PATTERN.fullmatch(text)
    if match is None:
        return []
    year = parse_year(match[2], context)
    return [
        resolution
        for result in load_recognizer().parse(match[1], datetime.combine(date(year, 1, 1), time.min))
        for resolution in (result.resolution or {}).get("values", [])
        if resolution.get("value", "").startswith(str(year))
    ]


def _exceeds_limits(text: str) -> bool:
    return (
        len(DURATION_UNIT_PATTERN.findall(text)) > MAX_DURATION_COUNT
        or len(DATE_TERM_PATTERN.findall(text)) > MAX_DATE_TERM_COUNT
    )


def find_mentions(text: str, context: DateContext) -> list[Mention]:
    """Return no mention if `text` has far more durations, numbers or dates than one schedule can use."""
    rewritten = rewrite_text(text, context)
    if _exceeds_limits(text) or _exceeds_limits(rewritten.text):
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
        readings = _convert_resolutions(resolutions, span) or _convert_resolutions(
            _resolve_holiday_of_year(mention_text, context), span
        )
        # The recogniser can join two times into one mention and resolve only the second.
        if len(STATED_TIME_PATTERN.findall(mention_text)) > 1 and readings and not readings[0].end_time:
            continue
        if readings and (readings[0].duration or is_plausible(mention_text, text, span)):
            mentions.append(_choose_reading(readings, mention_text, resolutions[0].get("timex", ""), context))
    return join_weekdays(apply_offsets(mentions, text, context), text)
