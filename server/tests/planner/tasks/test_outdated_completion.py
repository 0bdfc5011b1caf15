"""A device completes a repeating task before it has synced another device's edit of the repeat."""

from uuid import uuid4

import pytest


@pytest.fixture
def task_id(account):
    return account.create_record(
        "/tasks", title="Tablets", due_at="2027-01-08T10:00:00Z", repeat_rule="FREQ=DAILY"
    )


def complete_as_daily(account, task_id):
    next_task = {
        "id": str(uuid4()),
        "title": "Tablets",
        "due_at": "2027-01-09T10:00:00Z",
        "repeat_rule": "FREQ=DAILY",
        "scheduled_date": "2027-01-09",
        "scheduled_time": "10:00",
    }
    body = {"done_at": "2027-01-08T09:00:00Z", "next_task": next_task}
    account.post(f"/tasks/{task_id}/complete", body).raise_for_status()
    return next_task["id"]


@pytest.mark.parametrize("repeat_rule", [None, "FREQ=DAILY;UNTIL=20270108"])
def test_ended_repeat_has_no_successor(account, task_id, repeat_rule):
    account.patch(f"/tasks/{task_id}", {"repeat_rule": repeat_rule})

    complete_as_daily(account, task_id)

    assert [task["id"] for task in account.list_records("tasks")] == [task_id]


@pytest.mark.parametrize(
    ("changes", "expected"),
    [
        ({"repeat_rule": "FREQ=WEEKLY"}, "2027-01-15T10:00:00Z"),
        ({"scheduled_date": "2027-01-08", "scheduled_time": "18:00"}, "2027-01-09T18:00:00Z"),
        ({"scheduled_date": "2027-01-20", "scheduled_time": "10:00"}, "2027-01-21T10:00:00Z"),
    ],
)
def test_successor_follows_the_edited_repeat(account, task_id, changes, expected):
    account.patch(f"/tasks/{task_id}", changes)

    successor_id = complete_as_daily(account, task_id)

    assert account.get_record("tasks", successor_id)["due_at"] == expected


def test_repeat_that_the_device_lacks_has_a_successor(account, task_id):
    account.post(f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z"})

    successor_id = account.get_record("tasks", task_id)["next_task_id"]
    assert account.get_record("tasks", successor_id)["due_at"] == "2027-01-09T10:00:00Z"
