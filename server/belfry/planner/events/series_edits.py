"""Edits of a series. The app has the same rules; `test-vectors/series-edits.json` tests both."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date
from typing import Any

from belfry.core.errors import ApiError, NotFoundError
from belfry.core.repeats.dates import RepeatDates, set_rule_end
from belfry.planner.events.schemas import EditScope, OccurrenceChange, OccurrenceSelection
from belfry.planner.events.series import (
    Series,
    SeriesEvent,
    exclude_date,
    find_override,
    find_part,
    get_occurrence,
    get_series_rule,
    resolve_date,
    split_series,
    truncate_series,
)
from belfry.planner.events.series_dates import change_series_end, move_rule_end, reschedule_series
from belfry.planner.events.times import ONE_DAY, TIME_FIELDS, EventTimes


def delete_from_series(series: Series, selection: OccurrenceSelection) -> Series:
    original_date = resolve_date(series, selection.original_date, selection.day_offset)
    match selection.scope:
        case EditScope.ONE:
            return exclude_date(series, original_date)
        case EditScope.FOLLOWING:
            return truncate_series(series, original_date - ONE_DAY)
        case EditScope.ALL:
            return []


def change_series(series: Series, change: OccurrenceChange) -> Series:
    original_date = resolve_date(series, change.original_date, change.day_offset)
    part = get_part(series, original_date)
    if original_date in part.excluded_dates and find_override(series, original_date) is None:
        raise NotFoundError("original_date", original_date)
    fields = change.changes.model_dump(exclude_unset=True)
    occurrence = get_occurrence(series, part, original_date)
    edited = replace(
        occurrence,
        id=change.new_event_id if occurrence.id == part.id else occurrence.id,
        times=occurrence.times.apply_changes(fields),
        details={name: fields.get(name, value) for name, value in occurrence.details.items()},
    )
    if change.scope is EditScope.ONE:
        return [*exclude_date(series, original_date), edited]

    previous_rule = get_series_rule(series, part, original_date)
    start_date = edited.times.start_date if change.is_date_changed else original_date
    rule = fields.get("repeat_rule", move_rule_end(RepeatDates(original_date, previous_rule), start_date))
    keeps_dates = rule == previous_rule and start_date == original_date
    if change.scope is EditScope.FOLLOWING or not keeps_dates:
        series = split_series(series, part, original_date, change.new_event_id)
    earliest = original_date if change.scope is EditScope.FOLLOWING else date.min
    is_only_moved = change.is_date_changed and edited.times == occurrence.times.move_to_date(start_date)
    times = None if is_only_moved or TIME_FIELDS.isdisjoint(fields) else edited.times
    series = [
        _apply_fields(series, event, fields, times) if event.sort_date >= earliest else event
        for event in series
    ]
    series = [edited if event.original_date == original_date else event for event in series]
    if keeps_dates:
        return series

    part = get_part(series, original_date)
    if rule is None:
        single_event = replace(edited, id=part.id, series_id=part.id, original_date=None)
        return [*truncate_series(series, original_date - ONE_DAY), single_event]
    if RepeatDates(start_date, rule).find_date_from(start_date) is None:
        raise ApiError("invalid_repeat_rule", f"repeat_rule={rule} ends before {start_date}", "repeat_rule")
    if start_date == original_date and set_rule_end(rule, None) == set_rule_end(previous_rule, None):
        return change_series_end(series, part, rule)
    return reschedule_series(series, part, start_date, rule)


def get_part(series: Series, original_date: date) -> SeriesEvent:
    part = find_part(series, original_date)
    if part is None:
        raise NotFoundError("original_date", original_date)
    return part


def _apply_fields(
    series: Series, event: SeriesEvent, fields: Mapping[str, Any], times: EventTimes | None
) -> SeriesEvent:
    """An override keeps the values in which it differs from its part."""
    part = (event.original_date and find_part(series, event.original_date)) or event
    start_date = event.times.start_date
    inherits_times = event.times == part.times.move_to_date(start_date)
    return replace(
        event,
        times=times.move_to_date(start_date) if times and inherits_times else event.times,
        details={
            name: fields.get(name, value) if value == part.details[name] else value
            for name, value in event.details.items()
        },
    )
