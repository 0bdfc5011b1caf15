from uuid import uuid4

import pytest

from tests.sync.helpers import send_undoable_request


@pytest.fixture
def list_id(account):
    return account.create_record("/task-lists", name="Work")


@pytest.fixture
def task_id(account, list_id):
    return account.create_record("/tasks", title="Invoices", list_id=list_id)


def test_deleting_a_list_keeps_its_tasks(account, list_id, task_id):
    account.delete(f"/task-lists/{list_id}")

    assert account.get_record("tasks", task_id)["list_id"] is None


def test_undo_returns_the_tasks_to_the_deleted_list(account, list_id, task_id):
    undo_path = send_undoable_request(account, "delete", f"/task-lists/{list_id}")

    account.post(undo_path)

    assert account.get_record("tasks", task_id)["list_id"] == list_id


def test_move_to_a_deleted_list_keeps_the_other_changes(account, task_id):
    deleted_id = account.create_record("/task-lists", name="Errands")
    account.delete(f"/task-lists/{deleted_id}")

    account.patch(f"/tasks/{task_id}", {"title": "Receipts", "list_id": deleted_id})

    task = account.get_record("tasks", task_id)
    assert (task["title"], task["list_id"]) == ("Receipts", None)


def test_task_for_a_deleted_list_is_created_without_a_list(account, list_id):
    account.delete(f"/task-lists/{list_id}")

    task_id = account.create_record("/tasks", title="Timesheet", list_id=list_id)

    assert account.get_record("tasks", task_id)["list_id"] is None


def test_deleted_list_does_not_reject_a_completion(account, list_id, task_id):
    next_task = {"id": str(uuid4()), "title": "Invoices", "list_id": list_id}
    account.delete(f"/task-lists/{list_id}")

    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z", "next_task": next_task})

    assert account.get_record("tasks", task_id)["next_task_id"] == next_task["id"]
