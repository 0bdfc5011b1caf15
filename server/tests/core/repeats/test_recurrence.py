from datetime import date, datetime, time
from itertools import takewhile
from uuid import UUID

import pytest

from belfry.core.repeats.recurrence import OccurrenceKey, Schedule
from belfry.reminders.delivery.lifecycle import get_occurrence_id
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("recurrence")
parse_instant = datetime.fromisoformat


@pytest.mark.parametrize("case", VECTORS["expansions"], ids=lambda case: case["name"])
def test_expansion_matches_the_test_vector(case):
    schedule = Schedule(parse_instant(case["start_at"]), case["time_zone"], case["repeat_rule"])

    occurrences = schedule.iterate_occurrences(parse_instant(case["from"]))

    actual = list(takewhile(lambda instant: instant < parse_instant(case["to"]), occurrences))
    assert actual == [parse_instant(instant) for instant in case["expected"]]


@pytest.mark.parametrize("case", VECTORS["keys"], ids=lambda case: case["name"])
def test_keys_match_the_test_vector(case):
    times = {entry["slot"]: time.fromisoformat(entry["time"]) for entry in case["times_of_day"]}
    schedule = Schedule(parse_instant(case["start_at"]), case["time_zone"], case["repeat_rule"], times)

    occurrences = schedule.iterate_planned_occurrences(parse_instant(case["from"]))

    actual = {f"{key.local_date}/{key.slot}": f"{due_at:%FT%TZ}" for key, due_at in occurrences}
    assert list(actual.items()) == list(case["expected"].items())


def test_occurrence_id_matches_the_test_vector():
    case = VECTORS["occurrence_id"]
    key = OccurrenceKey(date.fromisoformat(case["local_date"]), case["slot"])

    assert get_occurrence_id(UUID(case["reminder_id"]), key) == UUID(case["expected"])
