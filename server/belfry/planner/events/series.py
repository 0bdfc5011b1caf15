"""A series is the events that share a `series_id`: parts, which repeat, and overrides of single dates.

An occurrence is identified by its original date, which is a date of exactly one part.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from belfry.core.repeats.dates import RepeatDates, set_rule_end
from belfry.core.repeats.rules import split_rule
from belfry.planner.events.times import ONE_DAY, EventTimes

MONTHLY_TOLERANCE_DAYS = 7
"""The distance between two monthly patterns, such as the second Friday and Saturday, varies this much."""


@dataclass(frozen=True)
class SeriesEvent:
    id: UUID
    series_id: UUID
    times: EventTimes
    repeat_rule: str | None
    excluded_dates: frozenset[date]
    original_date: date | None
    day_offset: int
    details: Mapping[str, Any]
    """The fields that do not affect when it occurs."""

    @property
    def dates(self) -> RepeatDates:
        return RepeatDates(self.times.start_date, self.repeat_rule)

    @property
    def sort_date(self) -> date:
        return self.original_date or self.times.start_date


Series = Sequence[SeriesEvent]


def list_parts(series: Series) -> list[SeriesEvent]:
    return sorted((event for event in series if event.repeat_rule), key=lambda part: part.sort_date)


def find_part(series: Series, original_date: date) -> SeriesEvent | None:
    return next((part for part in list_parts(series) if original_date in part.dates), None)


def find_override(series: Series, original_date: date) -> SeriesEvent | None:
    return next((event for event in series if event.original_date == original_date), None)


def get_occurrence(series: Series, part: SeriesEvent, original_date: date) -> SeriesEvent:
    """Return the override of `original_date`, or else one that changes nothing."""
    return find_override(series, original_date) or replace(
        part,
        times=part.times.move_to_date(original_date),
        repeat_rule=None,
        excluded_dates=frozenset(),
        original_date=original_date,
    )


def get_series_rule(series: Series, part: SeriesEvent, original_date: date) -> str | None:
    """Return the rule of `part` from `original_date` on, with the end of the whole series."""
    rule = part.dates.get_rule_from(original_date)
    parts = list_parts(series)
    if part.id == parts[-1].id:
        return rule
    if "COUNT" in split_rule(parts[-1].repeat_rule or ""):
        return set_rule_end(
            rule, sum(len(list(series_part.dates.iterate_dates(original_date))) for series_part in parts)
        )
    return set_rule_end(rule, parts[-1].dates.find_end_date())


def find_remaining_date(series: Series, earliest: date = date.min) -> date | None:
    """Return the first original date from `earliest` on whose occurrence is not deleted."""
    candidates = [event.original_date for event in series]
    for part in list_parts(series):
        dates = part.dates.iterate_dates(max(earliest, part.sort_date))
        candidates.append(next((day for day in dates if day not in part.excluded_dates), None))
    return min((day for day in candidates if day and day >= earliest), default=None)


def find_moved_date(part: SeriesEvent, original_date: date, day_offset: int) -> date | None:
    """Return the date of `part` that was `original_date` while its series had `day_offset`."""
    if original_date in part.dates:
        return original_date
    if part.day_offset == day_offset:
        return None
    target = original_date + timedelta(days=part.day_offset - day_offset)
    is_by_month = split_rule(part.repeat_rule or "")["FREQ"] in ("MONTHLY", "YEARLY")
    tolerance_days = MONTHLY_TOLERANCE_DAYS if is_by_month else 0
    offsets = sorted(range(-tolerance_days, tolerance_days + 1), key=abs)
    candidates = (target + timedelta(days=offset) for offset in offsets)
    return next((candidate for candidate in candidates if candidate in part.dates), None)


def resolve_date(series: Series, original_date: date, day_offset: int) -> date:
    """Return the present original date of an occurrence whose series another device may have moved."""
    if find_part(series, original_date):
        return original_date
    moved_dates = (find_moved_date(part, original_date, day_offset) for part in list_parts(series))
    return next(filter(None, moved_dates), original_date)


def exclude_date(series: Series, original_date: date) -> list[SeriesEvent]:
    """Return `series` without the occurrence of `original_date`."""
    part = find_part(series, original_date)
    return [
        replace(event, excluded_dates=event.excluded_dates | {original_date}) if event is part else event
        for event in series
        if event.original_date != original_date
    ]


def truncate_series(series: Series, end_date: date) -> list[SeriesEvent]:
    """Return `series` without the occurrences whose original date is after `end_date`."""
    return [
        _truncate_part(event, end_date) if event.repeat_rule else event
        for event in series
        if (event.original_date or event.dates.find_date_from(event.sort_date) or date.max) <= end_date
    ]


def split_series(series: Series, part: SeriesEvent, original_date: date, new_id: UUID) -> list[SeriesEvent]:
    """Return `series` with a part that starts on `original_date`. It is `part` itself if possible."""
    earliest = find_remaining_date(series) or original_date
    earlier = truncate_series(series, original_date - ONE_DAY) if earliest < original_date else []
    remainder = replace(
        part,
        id=new_id if any(event.id == part.id for event in earlier) else part.id,
        times=part.times.move_to_date(original_date),
        repeat_rule=part.dates.get_rule_from(original_date),
        excluded_dates=frozenset(day for day in part.excluded_dates if day >= original_date),
    )
    later = [event for event in series if event.sort_date >= original_date and event.id != part.id]
    return [*earlier, remainder, *later]


def _truncate_part(part: SeriesEvent, end_date: date) -> SeriesEvent:
    if not any(day > end_date for day in part.dates.iterate_dates(end_date)):
        return part
    return replace(
        part,
        repeat_rule=set_rule_end(part.repeat_rule, end_date),
        excluded_dates=frozenset(day for day in part.excluded_dates if day <= end_date),
    )
