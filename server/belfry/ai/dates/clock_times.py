"""Ranges and lists of clock times, and the choice between a.m. and p.m."""

import re
from datetime import date, time

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.mentions import TIMES_BY_DAY_PART, Mention
from belfry.ai.dates.vocabulary import (
    CLOCK_TIME,
    DAY_PART,
    DAY_WORD,
    HOUR,
    MERIDIEM,
    MONTH,
    NOT_A_QUANTITY,
    ORDINAL_SUFFIX,
)
from belfry.ai.text import MASK, Span, compile_words, fold_text

CLOCK_PARTS = rf"({HOUR})(?:[:.]([0-5]\d))?(?: ?({MERIDIEM}))?"
TIME_RANGE_PATTERN = compile_words(
    rf"(?<![/.:$€£-])(?:(?:from|between|at) )?{CLOCK_PARTS}(?: ?- ?| (?:to|until|till?|and) ){CLOCK_PARTS}"
    rf"(?:(?<=[m.])|{NOT_A_QUANTITY}(?! (?:of )?{MONTH}\b| days\b))"
)
PRECEDING_DAY_PATTERN = re.compile(
    rf"(?:\b{DAY_WORD}|\d{ORDINAL_SUFFIX}|\d\w* {MONTH}|{MASK}),? $", re.IGNORECASE
)
LISTED_TIME = (
    r"(?:(?:at|in the|every) )?"
    rf"(?:(?:{DAY_PART} at )?{CLOCK_TIME}(?: (?:in the|at|every) {DAY_PART})?|{DAY_PART}s?)"
)
TIME_SEPARATOR = r"(?:,? (?:and|&)(?: then| again)*|,|(?<=\d[ap]m)(?= \d+(?::\d\d)?[ap]m)) "
TIME_LIST_PATTERN = compile_words(
    rf"(?<!between )(?<![/.:$€£-]){LISTED_TIME}(?:{TIME_SEPARATOR}{LISTED_TIME}){{1,11}}"
    rf"(?:(?<!\d)|{NOT_A_QUANTITY})"
)
MORNING_PATTERN = compile_words("wake|get up|alarm|breakfast|mornings?|sunrise")
EVENING_PATTERN = compile_words(
    "dinner|supper|quiz|drinks|party|pub|bed|bedtime|movie|film|cinema|concert|gig|evenings?|nights?"
    "|nightly|tonight"
)
EARLIEST_MORNING_HOUR = 7
EARLIEST_LISTED_HOUR = 6


def _set_meridiem(clock_time: time, is_pm: bool) -> time:
    return clock_time.replace(hour=clock_time.hour % 12 + 12 * is_pm)


def _parse_clock_time(hour: str, minute: str | None, meridiem: str | None) -> time:
    clock_time = time(int(hour), int(minute or 0))
    return _set_meridiem(clock_time, meridiem.lower().startswith("p")) if meridiem else clock_time


def _is_time_range(match: re.Match[str]) -> bool:
    before, source, after = match.string[: match.start()], match[0].lower(), match.string[match.end() :]
    if (" and " in source) != source.startswith("between"):
        return False
    if PRECEDING_DAY_PATTERN.search(before) or compile_words(rf" (?:on )?{DAY_WORD}").match(after):
        return True
    is_after_month = bool(compile_words(f"{MONTH} $").search(before))
    return not is_after_month and bool(re.search(r"^[a-z]|:|\d ?[ap]", source))


def find_time_range(text: str) -> Mention | None:
    """Find "3-4pm" or "from 9 to 5". The recogniser reads many of these as dates."""
    match = next(filter(_is_time_range, TIME_RANGE_PATTERN.finditer(text)), None)
    if match is None:
        return None
    start_time, end_time = _parse_clock_time(*match.groups()[:3]), _parse_clock_time(*match.groups()[3:])
    is_meridiem_unknown = not match[3] and start_time.hour <= 12 and not match[1].startswith("0")
    if is_meridiem_unknown and (match[6] or end_time.hour > 12):
        morning, afternoon = _set_meridiem(start_time, False), _set_meridiem(start_time, True)
        start_time = morning if morning < end_time <= afternoon else afternoon
        is_meridiem_unknown = False
    return Mention(
        match.span(), start_time=start_time, end_time=end_time, is_meridiem_unknown=is_meridiem_unknown
    )


def choose_start_time(clock_time: time, day: date | None, text: str, context: DateContext) -> time:
    """Choose the likelier reading of "at 6". `day` is None for a repeat."""
    if MORNING_PATTERN.search(text):
        return _set_meridiem(clock_time, False)
    morning, afternoon = _set_meridiem(clock_time, False), _set_meridiem(clock_time, True)
    is_only_afternoon_left = day == context.today and morning <= context.now.time() < afternoon
    is_pm = morning.hour < EARLIEST_MORNING_HOUR or is_only_afternoon_left or EVENING_PATTERN.search(text)
    return afternoon if is_pm else morning


def choose_end_time(start_time: time, end_time: time) -> time:
    """Read the 5 of "9 to 5" as 17:00."""
    afternoon = _set_meridiem(end_time, True)
    return afternoon if end_time <= start_time < afternoon else end_time


def _parse_listed_time(text: str, previous: time | None) -> time:
    """Times are listed in order, so the second 8 of "at 8 and 8" is in the evening."""
    day_part, clock = re.search(rf"\b{DAY_PART}", text), re.search(CLOCK_PARTS, text)
    if clock is None:
        return TIMES_BY_DAY_PART[day_part[0]] if day_part else time(0 if "midnight" in text else 12)
    clock_time = _parse_clock_time(*clock.groups())
    if clock[3] or clock_time.hour > 12 or clock[1].startswith("0"):
        return clock_time
    if day_part:
        return _set_meridiem(clock_time, day_part[0] != "morning")
    morning = _set_meridiem(clock_time, False)
    return _set_meridiem(clock_time, morning <= previous if previous else morning.hour < EARLIEST_LISTED_HOUR)


def find_time_list(text: str) -> tuple[list[time], Span] | None:
    """Find "at 8am, 2pm and 8pm" or "morning and evening"."""
    for match in TIME_LIST_PATTERN.finditer(text):
        times: list[time] = []
        for item in re.split(TIME_SEPARATOR, fold_text(match[0])):
            times.append(_parse_listed_time(item, times[-1] if times else None))
        if re.search(rf"^at |:|\d ?[ap]|{DAY_PART}", match[0], re.IGNORECASE) and len(set(times)) > 1:
            return sorted(set(times)), match.span()
    return None
