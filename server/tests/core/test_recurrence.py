from datetime import datetime
from itertools import takewhile
from uuid import UUID

import pytest

from belfry.core.recurrence import Schedule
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


def test_occurrence_id_matches_the_test_vector():
    case = VECTORS["occurrence_id"]

    assert get_occurrence_id(UUID(case["reminder_id"]), parse_instant(case["scheduled_at"])) == UUID(
        case["expected"]
    )
