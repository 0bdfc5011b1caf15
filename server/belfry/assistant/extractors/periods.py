"""Reads the days and hours that a question or a change is about."""

import re
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta

from dateutil.relativedelta import SA, relativedelta

from belfry.ai.dates.clock_times import choose_end_time, choose_start_time, find_time_range
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.mentions import Mention
from belfry.ai.dates.positions import is_preceded_by
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import MONTH, OFFSETS_BY_WORD, SMALL_NUMBER, parse_small_number
from belfry.ai.text import MASK, compile_words, mask_matches
from belfry.assistant.hours import Hours, create_hours
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import RELATIVE_DAY_PATTERN
from belfry.assistant.queries import QueryPeriod

ONE_DAY = timedelta(days=1)
HOURS_BY_DAY_PART = {
    "morning": create_hours(time.min, time(11, 59)),
    "lunchtime": create_hours(time(12), time(13, 59)),
    "afternoon": create_hours(time(12), time(17, 59)),
    "evening": create_hours(time(17), time.max),
    "night": create_hours(time(17), time.max),
}
DAY_PART_PATTERN = compile_words(rf"(?P<day>this |to|last )?(?P<part>{'|'.join(HOURS_BY_DAY_PART)})(?:'?s)?")
WEEKEND_PATTERN = compile_words("(?:(last|next|this|the) )?weekend(?:'?s)?")
CALENDAR_UNIT_PATTERN = compile_words(
    r"(?<!the )(this|last|next|(?:the )?rest of (?:the|this)|the|my) (week|month|year)(?:'?s)?"
    r"(?! of| after| before)"
)
TWO_UNITS_PATTERN = compile_words(r"(this) (week|month|year) and (next|last)(?! \2)")
ROLLING_PERIOD_PATTERN = compile_words(
    rf"(?:the )?(last|past|next|coming) (?:({SMALL_NUMBER}|few|couple of) )?(day|week|month|year)s?"
)
BARE_MONTH_PATTERN = compile_words(rf"(?!may\b){MONTH}(?:'s)?")
WEEKDAY_PATTERN = compile_words(r"(?!to|yester)\w+day")
BARE_START_TIME_PATTERN = re.compile(rf"\bfrom (?=\d\d? (?:to )?{MASK})", re.IGNORECASE)
DAY_AFTER_PATTERN = compile_words(r"(?<=\w )and the (?:day after(?! tomorrow)|next day)")
COUNTS_BY_WORD = {None: 1, "couple of": 2, "few": 3}


@dataclass(frozen=True)
class TimeFilter:
    periods: list[QueryPeriod]
    """In order. Adjacent days are one period."""
    hours: Hours | None

    def includes_instant(self, instant: datetime) -> bool:
        is_in_period = any(period.first_day <= instant.date() <= period.last_day for period in self.periods)
        return (is_in_period or not self.periods) and (
            not self.hours or self.hours.includes_time(instant.time())
        )


def create_period(first_day: date, last_day: date | None = None) -> QueryPeriod:
    return QueryPeriod(first_day=first_day, last_day=last_day or first_day)


def get_month_period(day: date) -> QueryPeriod:
    return create_period(day.replace(day=1), day + relativedelta(day=31))


def _get_unit_length(unit: str) -> relativedelta:
    lengths = {"day": relativedelta(days=1), "week": relativedelta(weeks=1), "month": relativedelta(months=1)}
    return lengths.get(unit.lower(), relativedelta(years=1))


def _read_weekend(match: re.Match[str], dates: DateContext) -> QueryPeriod:
    word = (match[1] or "the").lower()
    saturday = dates.today - timedelta(days=dates.today.weekday()) + relativedelta(weekday=SA)
    is_previous = word == "last" or (dates.prefers_past and saturday > dates.today)
    saturday += timedelta(weeks=-1 if is_previous else OFFSETS_BY_WORD.get(word, 0))
    return create_period(saturday, saturday + ONE_DAY)


def _read_calendar_unit(match: re.Match[str], dates: DateContext) -> QueryPeriod:
    word, unit, today = match[1].lower(), match[2].lower(), dates.today
    first_days = {"week": today - timedelta(days=today.weekday()), "month": today.replace(day=1)}
    length = _get_unit_length(unit)
    first_day = first_days.get(unit, date(today.year, 1, 1)) + length * OFFSETS_BY_WORD.get(word, 0)
    return create_period(today if "rest" in word else first_day, first_day + length - ONE_DAY)


def _read_two_units(match: re.Match[str], dates: DateContext) -> QueryPeriod:
    period, length = _read_calendar_unit(match, dates), _get_unit_length(match[2])
    if match[3].lower() == "last":
        return create_period(period.first_day - length, period.last_day)
    return create_period(period.first_day, period.first_day + length * 2 - ONE_DAY)


def _read_rolling_period(match: re.Match[str], dates: DateContext) -> QueryPeriod:
    count = COUNTS_BY_WORD.get(match[2] and match[2].lower()) or parse_small_number(match[2]) or 1
    length = _get_unit_length(match[3]) * count
    if match[1].lower() in ("last", "past"):
        return create_period(dates.today - length + ONE_DAY, dates.today)
    return create_period(dates.today, dates.today + length)


def _claim_named_periods(state: ParseState, dates: DateContext) -> list[QueryPeriod]:
    if WEEKDAY_PATTERN.search(state.remainder):
        # "Friday next week" is one day, which the recogniser reads.
        return []
    readers = [
        (TWO_UNITS_PATTERN, _read_two_units),
        (WEEKEND_PATTERN, _read_weekend),
        (CALENDAR_UNIT_PATTERN, _read_calendar_unit),
        (ROLLING_PERIOD_PATTERN, _read_rolling_period),
    ]
    return [read(match, dates) for pattern, read in readers for match in state.claim_matches(pattern)]


def _read_hours(mention: Mention, start_time: time, text: str, dates: DateContext) -> Hours:
    if mention.is_meridiem_unknown:
        start_time = choose_start_time(start_time, None, text, dates)
    if mention.end_time:
        return create_hours(start_time, max(start_time, choose_end_time(start_time, mention.end_time)))
    if re.search(r"(?i)\bafter (?:\d|noon)", text):
        return create_hours(start_time, time.max)
    if re.search(r"(?i)\bbefore (?:\d|noon)", text):
        return create_hours(
            time.min, (datetime.combine(dates.today, start_time) - timedelta(minutes=1)).time()
        )
    return create_hours(start_time, start_time)


def _is_open_ended(mention: Mention, text: str) -> bool:
    """True for "after Thursday", which is not Thursday."""
    has_bound = is_preceded_by("(?<!day )(?:after|before|by)", mention, text)
    return has_bound and not (mention.start_time or mention.last_day)


def _merge_adjacent_periods(periods: list[QueryPeriod]) -> list[QueryPeriod]:
    merged: list[QueryPeriod] = []
    for period in sorted(periods, key=lambda period: period.first_day):
        if merged and period.first_day <= merged[-1].last_day + ONE_DAY:
            merged[-1] = create_period(merged[-1].first_day, max(period.last_day, merged[-1].last_day))
        else:
            merged.append(period)
    return merged


def claim_time_filter(state: ParseState, prefers_past: bool) -> TimeFilter:
    text = state.command.text
    dates = replace(state.context.dates, prefers_past=prefers_past)
    includes_day_after = state.claim_match(DAY_AFTER_PATTERN)
    periods = _claim_named_periods(state, dates)
    hours = None
    if day_part := state.claim_match(DAY_PART_PATTERN):
        hours = HOURS_BY_DAY_PART[day_part["part"].lower()]
        if day_part["day"]:
            periods.append(create_period(dates.today - ONE_DAY * (day_part["day"].lower() == "last ")))

    time_range = find_time_range(state.remainder)
    mentions = [time_range] if time_range else []
    state.claim_spans(mention.span for mention in mentions)
    # The recogniser reads neither "tomorrows" nor "fridays" as one day.
    remainder = re.sub(r"(?i)(?<=day|row)s\b(?<!\bdays)", " ", state.remainder)
    remainder = mask_matches(RELATIVE_DAY_PATTERN, remainder)
    mentions += find_mentions(BARE_START_TIME_PATTERN.sub("  at ", remainder), dates)
    for mention in mentions:
        if _is_open_ended(mention, text):
            continue
        if mention.day:
            periods.append(create_period(mention.day, mention.last_day))
        if mention.start_time:
            hours = _read_hours(mention, mention.start_time, text, dates)
        if mention.day or mention.start_time:
            state.claim_spans([mention.span])
    for month in state.claim_matches(BARE_MONTH_PATTERN):
        month_mentions = find_mentions(f"in {month[0][:3]}", dates)
        periods += [get_month_period(mention.day) for mention in month_mentions if mention.day]

    if periods and includes_day_after:
        periods.append(create_period(periods[-1].last_day + ONE_DAY))
    if periods and compile_words("since").search(text):
        periods = [create_period(periods[0].first_day, max(dates.today, periods[0].first_day))]
    is_comparison = compile_words("compared?|than|vs|versus").search(text)
    return TimeFilter(periods if is_comparison else _merge_adjacent_periods(periods), hours)
