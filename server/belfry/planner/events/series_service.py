"""Applies an edit to a series as it is now, which may differ from what the caller's device knew."""

from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.core.database import acquire_advisory_lock
from belfry.core.errors import NotFoundError
from belfry.core.runtime import Transaction
from belfry.planner.events import service
from belfry.planner.events.models import Event
from belfry.planner.events.schemas import OccurrenceChange, OccurrenceDeletion, OccurrenceFields
from belfry.planner.events.series import Series, SeriesEvent, resolve_date
from belfry.planner.events.series_edits import change_series, delete_from_series, get_part
from belfry.planner.events.times import TIME_FIELDS
from belfry.reminders.source_copies import copy_source_reminders

DETAIL_FIELDS = OccurrenceFields.model_fields.keys() - TIME_FIELDS - {"repeat_rule"}


def change_occurrences(
    transaction: Transaction, owner_id: UUID, event_id: UUID, change: OccurrenceChange
) -> None:
    series = _lock_series(transaction, owner_id, event_id)
    changed_series = change_series(series, change)
    original_date = resolve_date(series, change.original_date, change.day_offset)
    part = get_part(series, original_date)
    for event in changed_series:
        if not (event.repeat_rule or event.original_date):
            transaction.runtime.get_hooks(service.EventHooks).before_repeat_end(
                transaction, transaction.session.get_one(Event, part.id), original_date, event.series_id
            )
    stored_ids = {event.id for event in series}
    if new_event := next((event for event in changed_series if event.id not in stored_ids), None):
        # It starts with the title of its part, so that saving it renames the copied reminders.
        fields = _to_columns(new_event) | {"title": part.details["title"]}
        service.add_event(transaction, Event(owner_id=owner_id, **fields))
        copy_source_reminders(
            transaction, owner_id, part.id, new_event.id, original_date, last_date=new_event.original_date
        )
    _save_series(transaction, owner_id, series, changed_series)


def delete_occurrences(
    transaction: Transaction, owner_id: UUID, event_id: UUID, deletion: OccurrenceDeletion
) -> None:
    series = _lock_series(transaction, owner_id, event_id)
    _save_series(transaction, owner_id, series, delete_from_series(series, deletion))
    transaction.runtime.get_hooks(service.EventHooks).after_delete(
        transaction, owner_id, series[0].series_id, deletion.requested_at
    )


def resolve_series_id(session: Session, owner_id: UUID, event_id: UUID) -> UUID:
    """`event_id` is the id of the series or of any of its events."""
    return session.scalar(select(Event.series_id).filter_by(id=event_id, owner_id=owner_id)) or event_id


def to_series_event(event: Event) -> SeriesEvent:
    return SeriesEvent(
        id=event.id,
        series_id=event.series_id,
        times=event.times,
        repeat_rule=event.repeat_rule,
        excluded_dates=frozenset(event.excluded_dates),
        original_date=event.original_date,
        day_offset=event.day_offset,
        details={name: getattr(event, name) for name in DETAIL_FIELDS},
    )


def _lock_series(transaction: Transaction, owner_id: UUID, event_id: UUID) -> Series:
    session = transaction.session
    series_id = resolve_series_id(session, owner_id, event_id)
    # Row locks alone would miss a part that a concurrent edit inserts.
    acquire_advisory_lock(session, f"{owner_id}{series_id}")
    events = service.lock_events(transaction, Event.owner_id == owner_id, Event.series_id == series_id)
    if not events:
        raise NotFoundError("id", event_id)
    return [to_series_event(event) for event in events]


def _save_series(transaction: Transaction, owner_id: UUID, stored_series: Series, series: Series) -> None:
    stored_events = {event.id: event for event in stored_series}
    for event in series:
        if event != stored_events.pop(event.id, None):
            service.save_columns(
                transaction, transaction.session.get_one(Event, event.id), _to_columns(event)
            )
    for event_id in stored_events:
        service.delete_locked_event(transaction, transaction.session.get_one(Event, event_id))


def _to_columns(event: SeriesEvent) -> dict[str, Any]:
    return {
        **event.details,
        **asdict(event.times),
        "id": event.id,
        "series_id": event.series_id,
        "repeat_rule": event.repeat_rule,
        "excluded_dates": sorted(event.excluded_dates),
        "original_date": event.original_date,
        "day_offset": event.day_offset,
    }
