from uuid import uuid4

import pytest

from belfry.core.errors import ForbiddenError
from belfry.core.limits import usage_limits
from belfry.core.limits.usage_limits import LimitName, enforce_usage_limit
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskFields
from tests.images.helpers import encode_image
from tests.query_log import record_queries


@pytest.fixture
def last_task_id(account, set_maximum):
    set_maximum(LimitName.TASKS, 1)
    return account.create_record("/tasks", title="Bins")


def build_task():
    return {"id": str(uuid4()), "title": "Laundry"}


def test_record_over_the_limit_is_refused(account, last_task_id):
    response = account.post("/tasks", build_task())

    assert (response.status_code, response.json()["code"]) == (403, "tasks_limit_reached")


def test_record_can_be_edited_at_the_limit(account, last_task_id):
    assert account.patch(f"/tasks/{last_task_id}", {"title": "Recycling"}).status_code == 204


def test_deletion_frees_its_part_of_the_limit(account, last_task_id):
    account.delete(f"/tasks/{last_task_id}")

    assert account.post("/tasks", build_task()).status_code == 204


def complete_task(account, task_id):
    completion = {"done_at": "2027-01-08T10:00:00Z", "next_task": build_task()}
    return account.post(f"/tasks/{task_id}/complete", completion)


def test_repeating_task_can_be_completed_at_the_limit(account, last_task_id):
    complete_task(account, last_task_id)

    assert len(account.list_records("tasks")) == 2


def test_reserve_for_completions_is_limited(account, last_task_id, monkeypatch):
    monkeypatch.setattr(usage_limits, "RESERVED_RECORD_COUNT", 0)

    assert complete_task(account, last_task_id).json()["code"] == "tasks_limit_reached"


def test_new_record_cannot_use_the_reserve_after_a_completion(account, last_task_id):
    complete_task(account, last_task_id)

    assert account.post("/tasks", build_task()).status_code == 403


def test_each_account_has_its_own_limit(other_account, last_task_id):
    assert other_account.post("/tasks", build_task()).status_code == 204


def test_worker_is_not_limited(runtime, account, last_task_id):
    with runtime.begin_transaction() as transaction:
        transaction.session.add(Task(owner_id=account.user.id, **TaskFields(title="Bins").model_dump()))

    assert len(account.list_records("tasks")) == 2


def test_batch_keeps_the_mutations_that_fit(account, set_maximum):
    set_maximum(LimitName.TASKS, 2)
    mutations = [
        {"id": str(uuid4()), "requests": [{"method": "post", "url": "/tasks", "body": build_task()}]}
        for _ in range(4)
    ]

    results = account.post("/sync/mutations", {"mutations": mutations}).json()["results"]

    assert [result["status"] for result in results] == [204, 204, 403, 403]


def test_each_space_has_its_own_limit(personal_space, shared_space, account, set_maximum):
    set_maximum(LimitName.EXPENSES, 1)

    personal_space.create_expense(1000)
    shared_space.create_expense(1000)

    assert len(account.list_records("expenses")) == 2


def test_photos_count_by_size(account, set_maximum):
    set_maximum(LimitName.PHOTOS, 100)

    response = account.put(f"/images/{uuid4()}", files={"file": encode_image()})

    assert response.json()["code"] == "photos_limit_reached"


def test_bulk_insert_is_checked_as_a_whole(runtime, account):
    with runtime.begin_transaction() as transaction, pytest.raises(ForbiddenError):
        enforce_usage_limit(transaction, LimitName.TASKS, account.user.id, 100_001)


def test_second_write_does_not_count_the_records(runtime, account):
    account.post("/tasks", build_task())

    with record_queries(runtime) as statements:
        account.post("/tasks", build_task())

    assert [statement for statement in statements if "FROM tasks" in statement] == []


def test_usage_has_the_amount_and_the_maximum(account, last_task_id):
    usages = account.get("/account/usage").json()

    assert {"name": "tasks", "maximum": 1, "amounts": {str(account.user.id): 1}} in usages
