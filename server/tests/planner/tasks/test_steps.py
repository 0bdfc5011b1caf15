from uuid import UUID, uuid4, uuid5

import pytest

from tests.sync.helpers import send_undoable_request


@pytest.fixture
def task_id(account):
    return account.create_record("/tasks", title="Recycling")


@pytest.fixture
def step_id(account, task_id):
    return account.create_record("/task-steps", task_id=task_id, title="Paper", is_done=True)


@pytest.fixture
def copied_step_id(account, task_id, step_id):
    successor = {"id": str(uuid4()), "title": "Recycling"}
    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z", "next_task": successor})
    return str(uuid5(UUID(successor["id"]), step_id))


def test_successor_has_the_steps_open(account, copied_step_id):
    step = account.get_record("task_steps", copied_step_id)

    assert (step["title"], step["is_done"]) == ("Paper", False)


@pytest.mark.usefixtures("copied_step_id")
def test_reopening_deletes_the_steps_of_the_successor(account, task_id, step_id):
    account.post(f"/tasks/{task_id}/reopen")

    assert [step["id"] for step in account.list_records("task_steps")] == [step_id]


def test_reopening_keeps_a_successor_with_a_changed_step(account, task_id, copied_step_id):
    account.patch(f"/task-steps/{copied_step_id}", {"is_done": True})

    account.post(f"/tasks/{task_id}/reopen")

    assert account.get_record("task_steps", copied_step_id)["is_done"]


def test_undo_restores_the_steps_of_a_deleted_task(account, task_id, step_id):
    undo_path = send_undoable_request(account, "delete", f"/tasks/{task_id}")

    account.post(undo_path)

    assert account.get_record("task_steps", step_id)["is_done"]
