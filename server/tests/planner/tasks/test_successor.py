from datetime import date

import pytest

from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCreate
from belfry.planner.tasks.successor import build_successor
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("task-successors")


def build_successor_of(**fields):
    task = Task(**TaskCreate(id=VECTORS["task_id"], title="Recycling", **fields).model_dump())
    return build_successor(task, date.fromisoformat(VECTORS["today"]), VECTORS["time_zone"])


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_successor_matches_the_vector(case):
    expected = TaskCreate(id=VECTORS["successor_id"], title="Recycling", **case["expected"])

    assert build_successor_of(**case["task"]).model_dump() == expected.model_dump()


def test_last_task_of_a_counted_repeat_has_no_successor():
    assert build_successor_of(due_date="2027-01-08", repeat_rule="FREQ=DAILY;COUNT=1") is None
