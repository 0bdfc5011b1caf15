from dataclasses import replace
from uuid import uuid4

import pytest

from belfry.core.errors import ForbiddenError
from belfry.core.usage_limits import LimitName, UsageLimiter, enforce_usage_limit
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskFields
from tests.images.helpers import encode_image
from tests.query_log import record_queries


@pytest.fixture
def set_maximum(runtime, monkeypatch):
    limits = runtime.get_hooks(UsageLimiter).limits
    return lambda name, maximum: monkeypatch.setitem(limits, name, replace(limits[name], maximum=maximum))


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
