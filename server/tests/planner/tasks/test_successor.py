from datetime import datetime

import pytest

from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCreate
from belfry.planner.tasks.successor import build_successor
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("task-successors")


def build_successor_of(done_at, **fields):
    task = Task(**TaskCreate(id=VECTORS["task_id"], title="Recycling", **fields).model_dump())
    return build_successor(task, datetime.fromisoformat(done_at), VECTORS["time_zone"])


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_successor_matches_the_vector(case):
    expected = case["expected"] and TaskCreate(
        id=VECTORS["successor_id"], title="Recycling", **case["expected"]
    )

    successor = build_successor_of(case.get("done_at", VECTORS["done_at"]), **case["task"])

    assert (successor and successor.model_dump()) == (expected and expected.model_dump())
