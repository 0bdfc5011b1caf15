"""Changes the dates of a series from one of its parts on."""

from dataclasses import replace
from datetime import date, timedelta

from belfry.core.errors import ApiError
from belfry.core.repeats.dates import RepeatDates, set_rule_end
from belfry.core.repeats.rules import WEEKDAY_CODES, join_rule, split_rule
from belfry.planner.events.series import (
    Series,
    SeriesEvent,
    find_moved_date,
    find_override,
    find_remaining_date,
    list_parts,
    split_series,
    truncate_series,
)
from belfry.planner.events.times import ONE_DAY


def move_rule_end(dates: RepeatDates, start_date: date) -> str | None:
    """Return the rule of `dates` for a move to `start_date`, with an end that keeps its last date."""
    if dates.rule is None or start_date in dates:
        return dates.rule
    return _shift_rule_end(dates.rule, start_date - dates.start_date)


def change_series_end(series: Series, part: SeriesEvent, rule: str) -> list[SeriesEvent]:
    """End `series` where `rule` ends when it starts with `part`. Later parts keep their patterns."""
    end_date = RepeatDates(part.sort_date, rule).find_end_date()
    remaining = truncate_series(series, end_date) if end_date else series
    last_part = list_parts(remaining)[-1]
    last_rule = rule if last_part.id == part.id else set_rule_end(last_part.repeat_rule, end_date)
    return [replace(event, repeat_rule=last_rule) if event is last_part else event for event in remaining]


def reschedule_series(series: Series, part: SeriesEvent, start_date: date, rule: str) -> list[SeriesEvent]:
    """Give `part` a new start, and it and the later parts `rule`. Deleted and overridden dates move along."""
    earlier = [event for event in series if event.sort_date < part.sort_date]
    later = [event for event in series if event.sort_date >= part.sort_date]
    if previous_date := find_remaining_date(earlier, start_date):
        detail = f"start_date={start_date} is not after the occurrence of {previous_date}"
        raise ApiError("series_overlap", detail, "start_at")

    if start_date != part.sort_date:
        rule = _shift_rule_end(rule, -_get_pattern_shift(part, list_parts(later)[-1]))
    moved_part = replace(
        part,
        times=part.times.move_to_date(_get_rule_start(part.sort_date, start_date, rule)),
        repeat_rule=rule,
        day_offset=part.day_offset + ((start_date - part.sort_date).days or _get_weekday_shift(part, rule)),
    )
    overrides_by_date: dict[date, SeriesEvent | None] = {}
    for later_part in list_parts(later):
        for excluded_date in sorted(later_part.excluded_dates):
            moved_date = find_moved_date(moved_part, excluded_date, later_part.day_offset)
            if start_date != part.sort_date:
                # The new start belongs to the occurrence that was moved there.
                if excluded_date == part.sort_date:
                    moved_date = start_date
                elif moved_date == start_date:
                    continue
            if moved_date and not overrides_by_date.get(moved_date):
                overrides_by_date[moved_date] = find_override(later, excluded_date)
    rescheduled = [
        *truncate_series(earlier, start_date - ONE_DAY),
        replace(moved_part, excluded_dates=frozenset(overrides_by_date)),
        *(_move_override(override, key) for key, override in overrides_by_date.items() if override),
    ]
    for later_part in list_parts(later)[1:]:
        rescheduled = _restore_part(rescheduled, later_part)
    return rescheduled


def _restore_part(series: list[SeriesEvent], previous: SeriesEvent) -> list[SeriesEvent]:
    """Split the last part of `series` where `previous` now begins, which keeps its own times and details."""
    part = list_parts(series)[-1]
    moved_date = find_moved_date(part, previous.sort_date, previous.day_offset)
    start_date = moved_date or part.dates.find_date_from(previous.sort_date)
    if start_date is None or start_date == part.dates.find_date_from(part.sort_date):
        return series
    return [
        replace(event, times=previous.times.move_to_date(start_date), details=previous.details)
        if event.repeat_rule and event.sort_date == start_date
        else event
        for event in split_series(series, part, start_date, previous.id)
    ]


def _shift_rule_end(rule: str, shift: timedelta) -> str:
    parts = split_rule(rule)
    if "UNTIL" in parts:
        parts["UNTIL"] = f"{date.fromisoformat(parts['UNTIL']) + shift:%Y%m%d}"
    return join_rule(parts)


def _get_pattern_shift(part: SeriesEvent, last_part: SeriesEvent) -> timedelta:
    """Return how far `last_part`, and with it the end of the series, has moved from the pattern of `part`."""
    endless_part = replace(part, repeat_rule=set_rule_end(part.repeat_rule, None))
    unmoved_date = find_moved_date(endless_part, last_part.sort_date, last_part.day_offset)
    return last_part.sort_date - (unmoved_date or last_part.sort_date)


def _move_override(override: SeriesEvent, original_date: date) -> SeriesEvent:
    """An override that was given a date of its own stays on it."""
    has_own_date = override.times.start_date != override.original_date
    times = override.times if has_own_date else override.times.move_to_date(original_date)
    return replace(override, original_date=original_date, times=times)


def _get_weekdays(dates: RepeatDates) -> set[int]:
    """Return the weekdays of a weekly rule, and none for another frequency."""
    parts = split_rule(dates.rule or "")
    if parts["FREQ"] != "WEEKLY":
        return set()
    codes = parts.get("BYDAY", WEEKDAY_CODES[dates.start_date.weekday()])
    return {WEEKDAY_CODES.index(code) for code in codes.split(",")}


def _get_weekday_shift(part: SeriesEvent, rule: str) -> int:
    """Return the days from the weekday that `rule` removes to the one it adds, if it replaces just one."""
    previous, weekdays = _get_weekdays(part.dates), _get_weekdays(RepeatDates(part.sort_date, rule))
    removed, added = previous - weekdays, weekdays - previous
    return added.pop() - removed.pop() if len(removed) == len(added) == 1 else 0


def _get_rule_start(previous_date: date, start_date: date, rule: str) -> date:
    """When one of several weekdays moves past another, the rule starts early enough to keep that one."""
    dates = RepeatDates(previous_date, rule)
    passes_weekdays = len(_get_weekdays(dates)) > 1 and 0 < (start_date - previous_date).days < 7
    is_replaced = start_date in dates and previous_date not in dates
    return previous_date if passes_weekdays and is_replaced else start_date
