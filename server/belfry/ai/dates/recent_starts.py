"""Chooses the year of a repeat's start. The recogniser resolves a date without one to the future."""

from dataclasses import replace
from datetime import timedelta

from dateutil.relativedelta import relativedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.mentions import Mention
from belfry.ai.text import compile_words

RECENT_START_PERIOD = timedelta(days=31)
STATED_YEAR_PATTERN = compile_words(r"20\d\d|\d+[/.]\d+[/.]\d+|next|years?|months|weeks|days")


def prefer_recent_start(start: Mention, end: Mention | None, text: str, context: DateContext) -> Mention:
    """On 8 January, a repeat "from 1 January" started a week ago, unless `end` follows next year's date."""
    if start.day is None or start.last_day or STATED_YEAR_PATTERN.search(text, *start.span):
        return start
    if end and end.day and end.day >= start.day and not STATED_YEAR_PATTERN.search(text, *end.span):
        return start
    day = start.day - relativedelta(years=1)
    return replace(start, day=day) if context.today - RECENT_START_PERIOD <= day < context.today else start
