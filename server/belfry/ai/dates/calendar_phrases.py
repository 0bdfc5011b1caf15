"""Phrases whose date needs calendar arithmetic, which the recogniser leaves unresolved or gets wrong."""

import re
from collections.abc import Callable, Iterable
from datetime import date, timedelta
from itertools import count, islice

from dateutil.easter import easter
from dateutil.relativedelta import FR, MO, SA, SU, TH, TU, WE, relativedelta

from belfry.ai.dates.context import DateContext
from belfry.ai.dates.durations import DURATION, MAX_YEAR_COUNT, is_whole_days, parse_duration
from belfry.ai.dates.vocabulary import (
    MERIDIEM,
    MONTH,
    OFFSETS_BY_WORD,
    ORDINAL_SUFFIX,
    ORDINAL_WEEKDAY,
    SMALL_NUMBER,
    WEEKDAY,
    parse_month,
    parse_position,
    parse_small_number,
    parse_weekday,
)
from belfry.ai.text import compile_words, fold_text, join_alternatives

Resolver = Callable[[re.Match[str], DateContext], date | None]

WEEKDAYS = [MO, TU, WE, TH, FR, SA, SU]
DAYS_FROM_EASTER = {
    "shrove tuesday": -47,
    "pancake day": -47,
    "ash wednesday": -46,
    "mothering sunday": -21,
    "palm sunday": -7,
    "good friday": -2,
    "easter monday": 1,
    "easter sunday": 0,
    "easter day": 0,
    "easter": 0,
}
RELATIVE = f"(?:{'|'.join(OFFSETS_BY_WORD)})"
YEAR = rf"(?P<year>(?:19|20)\d\d|{RELATIVE} year)"
NAMED_MONTH = rf"(?:(?P<month>{MONTH})(?:,? {YEAR})?|(?P<month_offset>{RELATIVE}) month)"
NAMED_WEEKDAY = f"(?P<weekday>{WEEKDAY})"
EASTER_QUALIFIER = "(?:the )?(?:next|this|(?P<past>last|previous))"
EASTER_DAY = f"(?P<name>{join_alternatives(*DAYS_FROM_EASTER)})"
END_OF = "(?:the )?(?:end|last day) of"
# A bare number up to 12 is an hour, as in "Friday 10".
DAY_AFTER_WEEKDAY = join_alternatives(
    rf"(?P<ordinal>\d\d?){ORDINAL_SUFFIX}",
    r"(?P<number>1[3-9]|[23]\d)(?=\W*$|,| at )",
)
NO_MONTH_OR_MERIDIEM = rf"(?!,? (?:of )?(?:{MONTH}|{MERIDIEM}|next month)\b)"
NUMBERED_WEEKDAY = f"{NAMED_WEEKDAY},? (?:the )?{DAY_AFTER_WEEKDAY}{NO_MONTH_OR_MERIDIEM}"
ELAPSED_DURATION = join_alternatives(
    f"(?:with)?in {DURATION}(?:'?s? time| from (?:now|today))?",  # "in 2 weeks' time"
    f"{DURATION} (?:from now|later|(?P<past>ago))",  # "3 days ago"
)


def _choose_nearest_day(days: Iterable[date], context: DateContext) -> date | None:
    if context.prefers_past:
        return max((day for day in days if day <= context.today), default=None)
    return min((day for day in days if day >= context.today), default=None)


def parse_year(text: str, context: DateContext) -> int:
    return int(text) if text.isdigit() else context.today.year + OFFSETS_BY_WORD[fold_text(text.split()[0])]


def _resolve_yearly_day(
    get_day: Callable[[int], date], year: str | None, context: DateContext
) -> date | None:
    if year:
        return get_day(parse_year(year, context))
    return _choose_nearest_day((get_day(context.today.year + offset) for offset in (-1, 0, 1)), context)


def _resolve_in_month(day: relativedelta, match: re.Match[str], context: DateContext) -> date | None:
    if match["month"]:
        month = parse_month(match["month"])
        return _resolve_yearly_day(lambda year: date(year, month, 1) + day, match["year"], context)
    return (
        context.today
        + relativedelta(months=OFFSETS_BY_WORD[fold_text(match["month_offset"] or "this")])
        + day
    )


def _resolve_month_end(match: re.Match[str], context: DateContext) -> date | None:
    return _resolve_in_month(relativedelta(day=31), match, context)


def _resolve_month_middle(match: re.Match[str], context: DateContext) -> date | None:
    return _resolve_in_month(relativedelta(day=15), match, context)


def _resolve_month_weekday(match: re.Match[str], context: DateContext) -> date | None:
    position = parse_position(match["position"])
    weekday = WEEKDAYS[parse_weekday(match["weekday"])](position)
    return _resolve_in_month(relativedelta(day=1 if position > 0 else 31, weekday=weekday), match, context)


def _resolve_year_end(match: re.Match[str], context: DateContext) -> date:
    return date(parse_year(match["year"] or "this year", context), 12, 31)


def _resolve_easter_day(match: re.Match[str], context: DateContext) -> date | None:
    is_attribute = re.match(r" (?!at\b|to\b|with\b)[a-z]", match.string[match.end() :], re.IGNORECASE)
    name = fold_text(match["name"])
    if name == "easter" and is_attribute:
        return None
    offset = timedelta(days=DAYS_FROM_EASTER[name])
    context = DateContext(context.now, context.locale, context.prefers_past or bool(match["past"]))
    return _resolve_yearly_day(lambda year: easter(year) + offset, match["year"], context)


def _resolve_numbered_weekday(match: re.Match[str], context: DateContext) -> date | None:
    first_day = context.today + relativedelta(weekday=parse_weekday(match["weekday"]))
    days = (first_day + timedelta(weeks=offset) for offset in range(-90, 90))
    return _choose_nearest_day(
        (day for day in days if day.day == int(match["ordinal"] or match["number"])), context
    )


def _resolve_weekday_after_next(match: re.Match[str], context: DateContext) -> date:
    return context.today + relativedelta(days=8, weekday=parse_weekday(match["weekday"]))


def _resolve_working_days(match: re.Match[str], context: DateContext) -> date:
    days = (context.today + timedelta(days=offset) for offset in count(1))
    return next(islice((day for day in days if day.weekday() < 5), parse_small_number(match[1]) - 1, None))


def _resolve_elapsed_days(match: re.Match[str], context: DateContext) -> date | None:
    duration = parse_duration(match[0])
    if not is_whole_days(duration) or duration.years > MAX_YEAR_COUNT:
        return None
    day = context.today - duration if match["past"] else context.today + duration
    return day + timedelta(days=parse_weekday(match["weekday"]) - day.weekday()) if match["weekday"] else day


RESOLVERS_BY_PHRASE: dict[str, Resolver] = {
    # "next Good Friday", "Easter 2028"
    f"(?:{EASTER_QUALIFIER} )?{EASTER_DAY}(?: (?:of |in )?{YEAR})?": _resolve_easter_day,
    # "the end of March", "by month-end"
    rf"{END_OF} (?:{NAMED_MONTH}|month)(?! \d)|(?<=by |at )month[ -]end|eom": _resolve_month_end,
    # "the last day of next year"
    f"{END_OF} (?:{YEAR}|year)|(?<=by |at )year[ -]end": _resolve_year_end,
    # "mid-March"
    f"(?:mid[ -]?|(?:the )?middle of ){NAMED_MONTH}": _resolve_month_middle,
    # "the first Monday in March"
    f"(?:the )?{ORDINAL_WEEKDAY} (?:of|in) {NAMED_MONTH}": _resolve_month_weekday,
    # "Friday the 13th"
    f"(?:(?:this|next) )?{NUMBERED_WEEKDAY}": _resolve_numbered_weekday,
    # "the Friday after next"
    f"(?:the )?{NAMED_WEEKDAY} after next": _resolve_weekday_after_next,
    # "within 5 working days"
    f"(?:with)?in (?!0)({SMALL_NUMBER}) (?:business|working) days?": _resolve_working_days,
    # "Friday in 2 weeks"
    f"(?:{NAMED_WEEKDAY},? )?{ELAPSED_DURATION}": _resolve_elapsed_days,
}
RESOLVERS = [(compile_words(phrase), resolver) for phrase, resolver in RESOLVERS_BY_PHRASE.items()]
