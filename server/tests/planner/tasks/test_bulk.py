from uuid import uuid4

import pytest

from tests.sync.helpers import send_undoable_request

DONE_AT = "2027-01-08T09:00:00Z"


@pytest.fixture
def task_id(account):
    return account.create_record(
        "/tasks", title="Recycling", due_date="2027-01-04", repeat_rule="FREQ=WEEKLY"
    )


def build_postponement(*task_ids):
    return {"updates": [{"id": task_id, "changes": {"due_date": "2027-01-08"}} for task_id in task_ids]}


def test_missing_task_does_not_reject_the_others(account, task_id):
    account.post("/tasks/bulk-change", build_postponement(str(uuid4()), task_id))

    assert account.get_record("tasks", task_id)["due_date"] == "2027-01-08"


def test_repeating_task_keeps_its_schedule(account, task_id):
    account.post("/tasks/bulk-change", build_postponement(task_id))

    assert account.get_record("tasks", task_id)["scheduled_date"] == "2027-01-04"


def test_reminder_follows_the_new_date(delivery_driver, account, task_id):
    account.create_record(
        "/reminders",
        title="Recycling",
        due_at=DONE_AT,
        lead={"days": 0, "time": "10:00"},
        time_zone="Europe/London",
        channels=["sms"],
        source_kind="task",
        source_id=task_id,
    )

    account.post("/tasks/bulk-change", build_postponement(task_id))

    delivery_driver.expect_messages("10:00", ("sms", account.user.phone))


def test_one_undo_reverts_every_change(account, task_id):
    completed_id, deleted_id = (account.create_record("/tasks", title=title) for title in ("Bins", "Post"))
    expected = {task["id"]: task for task in account.list_records("tasks")}
    body = build_postponement(task_id) | {
        "completions": [{"id": completed_id, "done_at": DONE_AT}],
        "deleted_ids": [deleted_id],
    }
    undo_path = send_undoable_request(account, "post", "/tasks/bulk-change", body)

    account.post(undo_path)

    assert {task["id"]: task for task in account.list_records("tasks")} == expected
