"""Loads and edits the upcoming occurrences of the stored events."""

from collections import namedtuple
from datetime import UTC
from itertools import islice

from sqlalchemy import select

from belfry.planner.events.models import Event
from tests.planner.events.helpers import edit_series

MAX_OCCURRENCE_COUNT = 30

Occurrence = namedtuple("Occurrence", "start_at original_date event")


def is_in_series(event):
    return bool(event.repeat_rule or event.original_date)


def load_occurrences(runtime, now):
    with runtime.begin_transaction() as transaction:
        occurrences = [
            Occurrence(occurrence.start_at.astimezone(UTC), occurrence.original_date, event)
            for event in transaction.session.scalars(select(Event))
            for occurrence in islice(event.iterate_occurrences(now), MAX_OCCURRENCE_COUNT)
        ]
    return sorted(occurrences, key=lambda occurrence: occurrence.start_at)


def edit_occurrence(account, occurrence, scope, **edit):
    event = occurrence.event
    if is_in_series(event):
        selection = {"original_date": str(occurrence.original_date), "scope": scope}
        response = edit_series(account, event.id, **selection, **edit)
    else:
        response = account.request("PATCH" if edit else "DELETE", f"/events/{event.id}", edit.get("changes"))
    assert response.is_success or response.json()["code"] == "series_overlap", response.text
