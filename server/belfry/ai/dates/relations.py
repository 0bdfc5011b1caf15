"""Joins the parts of one date that the recogniser reports separately."""

import re
from dataclasses import replace
from datetime import datetime, time, timedelta

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import DURATION, MAX_YEAR_COUNT, is_whole_days, parse_duration
from belfry.ai.dates.mentions import Mention
from belfry.ai.dates.vocabulary import WEEKDAY, parse_weekday
from belfry.ai.text import compile_words

# After "for", a duration is a length: "for 7 days from Monday".
OFFSET_PATTERN = compile_words(
    rf"(?<!for )(?:(?P<duration>{DURATION})|the (?P<unit>day|week)|(?:the )?(?P<weekday>{WEEKDAY}))"
    r" (?P<direction>after|before|from|(?<=week )on|(?<=weeks )on)"
)
BARE_WEEKDAY_PATTERN = re.compile(rf"(?:on )?{WEEKDAY}(?: at .*| \d+(?::\d\d)? ?[ap]m)?", re.IGNORECASE)
RELATIVE_PERIOD_PATTERN = re.compile("week|fortnight|month|year", re.IGNORECASE)


def _apply_offset(offset: re.Match[str], mention: Mention, context: DateContext) -> Mention:
    direction = offset["direction"].lower()
    sign = -1 if direction == "before" else 1
    anchor = datetime.combine(mention.day or context.today, mention.start_time or time.min)
    if offset["weekday"]:
        duration = relativedelta(days=sign * (parse_weekday(offset["weekday"]) - anchor.weekday()) % 7 or 7)
        is_valid = mention.day is not None and direction != "from"
    else:
        duration = parse_duration(offset["duration"] or f"1 {offset['unit']}")
        is_valid = bool(
            mention.day if is_whole_days(duration) else mention.start_time and direction != "from"
        )
    if not is_valid or mention.last_day or duration.years > MAX_YEAR_COUNT:
        return mention
    shifted = anchor + duration * sign
    return replace(
        mention,
        span=(offset.start(), mention.span[1]),
        day=mention.day and shifted.date(),
        start_time=mention.start_time and shifted.time(),
    )


def apply_offsets(mentions: list[Mention], text: str, context: DateContext) -> list[Mention]:
    """Resolve "two weeks from Friday" and "the Monday after Christmas"."""
    for offset in OFFSET_PATTERN.finditer(text):
        for anchor in mentions:
            if offset.start("direction") <= anchor.span[0] <= offset.end() + 1 < anchor.span[1]:
                shifted = _apply_offset(offset, anchor, context)
                before = [mention for mention in mentions if mention.span[1] <= shifted.span[0]]
                after = [mention for mention in mentions if mention.span[0] >= shifted.span[1]]
                return [*before, shifted, *after]
    return mentions


def _join_weekday(first: Mention, second: Mention, text: str) -> Mention | None:
    if not re.fullmatch(r"[ .,(]*(?:on )?", text[first.span[1] : second.span[0]]):
        return None
    for weekday, other in [(first, second), (second, first)]:
        if weekday.day and other.day and BARE_WEEKDAY_PATTERN.fullmatch(text, *weekday.span):
            day = other.day + timedelta(days=weekday.day.weekday() - other.day.weekday())
            if day == other.day or RELATIVE_PERIOD_PATTERN.search(text, *other.span):
                timed = other if other.start_time else weekday
                return replace(timed, span=(first.span[0], second.span[1]), day=day, last_day=None)
    return None


def join_weekdays(mentions: list[Mention], text: str) -> list[Mention]:
    """Resolve "Friday in two weeks" and "Tues., March 9"."""
    joined: list[Mention] = []
    for mention in mentions:
        if joined and (combined := _join_weekday(joined[-1], mention, text)):
            joined[-1] = combined
        else:
            joined.append(mention)
    return joined
