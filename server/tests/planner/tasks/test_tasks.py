from uuid import uuid4

import pytest

DONE_AT = "2027-01-08T09:00:00Z"


@pytest.fixture
def task_id(account):
    return account.create_record("/tasks", title="Recycling", due_date="2027-01-08")


@pytest.fixture
def reminder_id(account, task_id):
    return account.create_record(
        "/reminders",
        title="Recycling",
        due_at="2027-01-08T10:00:00Z",
        time_zone="Europe/London",
        channels=["sms", "voice"],
        source_kind="task",
        source_id=task_id,
    )


def complete_task(account, task_id, next_due_date=None):
    next_task = next_due_date and {"id": str(uuid4()), "title": "Recycling", "due_date": next_due_date}
    response = account.post(f"/tasks/{task_id}/complete", {"done_at": DONE_AT, "next_task": next_task})
    assert response.status_code == 204, response.text


def test_due_time_replaces_the_due_date(account, task_id):
    account.patch(f"/tasks/{task_id}", {"due_at": "2027-01-09T12:00:00Z"})

    assert account.get_record("tasks", task_id)["due_date"] is None


def test_due_time_is_synced_with_its_time_zone(account, task_id):
    account.patch(f"/tasks/{task_id}", {"due_at": "2027-01-09T12:00:00Z", "due_time_zone": "Asia/Tokyo"})

    assert account.get_record("tasks", task_id)["due_time_zone"] == "Asia/Tokyo"


def test_due_date_and_due_time_together_are_refused(account, task_id):
    response = account.patch(f"/tasks/{task_id}", {"due_at": DONE_AT, "due_date": "2027-01-09"})

    assert response.json()["code"] == "conflicting_due_fields"


@pytest.mark.usefixtures("reminder_id")
def test_completion_cancels_the_reminder(delivery_driver, account, task_id):
    complete_task(account, task_id)

    assert delivery_driver.run_at("10:00") == []


@pytest.mark.usefixtures("reminder_id")
@pytest.mark.parametrize("next_due_date", [None, "2027-01-15"])
def test_reopening_restores_the_reminder(delivery_driver, account, task_id, next_due_date):
    complete_task(account, task_id, next_due_date)

    account.post(f"/tasks/{task_id}/reopen")

    delivery_driver.expect_messages("10:00", ("sms", account.user.phone))


@pytest.mark.usefixtures("reminder_id")
def test_reopening_continues_a_cancelled_escalation(delivery_driver, account, task_id):
    delivery_driver.run_at("10:00")
    complete_task(account, task_id)

    account.post(f"/tasks/{task_id}/reopen")

    delivery_driver.expect_messages("10:10", ("voice", account.user.phone))


def test_completion_on_two_devices_creates_one_successor(account, task_id):
    complete_task(account, task_id, "2027-01-15")
    complete_task(account, task_id, "2027-01-15")

    assert len(account.list_records("tasks")) == 2


def test_reminder_moves_to_the_successor_at_the_same_wall_clock_time(account, task_id, reminder_id):
    complete_task(account, task_id, "2027-04-08")

    reminder = account.get_record("reminders", reminder_id)
    assert reminder["source_id"] == account.get_record("tasks", task_id)["next_task_id"]
    assert reminder["next_due_at"] == "2027-04-08T09:00:00Z"


def test_successor_that_moves_a_reminder_out_of_range_is_refused(account, task_id, reminder_id):
    account.patch(f"/reminders/{reminder_id}", {"repeat_rule": "FREQ=DAILY"})
    account.patch(f"/tasks/{task_id}", {"due_date": "2199-01-01"})
    next_task = {"id": str(uuid4()), "title": "Recycling", "due_date": "1970-01-02"}

    response = account.post(f"/tasks/{task_id}/complete", {"done_at": DONE_AT, "next_task": next_task})

    assert response.json()["code"] == "date_out_of_range"


def test_successor_has_the_edits_of_another_device(account, task_id):
    account.patch(f"/tasks/{task_id}", {"title": "Glass", "description": "The green bin"})

    complete_task(account, task_id, "2027-01-15")

    successor = account.get_record("tasks", account.get_record("tasks", task_id)["next_task_id"])
    assert (successor["title"], successor["description"]) == ("Glass", "The green bin")


def test_reopening_deletes_the_open_successor(account, task_id):
    complete_task(account, task_id, "2027-01-15")

    account.post(f"/tasks/{task_id}/reopen")

    assert [task["id"] for task in account.list_records("tasks")] == [task_id]


def test_reopening_keeps_an_edited_successor_with_its_reminder(account, task_id, reminder_id):
    complete_task(account, task_id, "2027-01-15")
    successor_id = account.get_record("tasks", task_id)["next_task_id"]
    account.patch(f"/tasks/{successor_id}", {"title": "Glass"})

    account.post(f"/tasks/{task_id}/reopen")

    assert {task["title"] for task in account.list_records("tasks")} == {"Recycling", "Glass"}
    assert account.get_record("reminders", reminder_id)["source_id"] == successor_id


def test_task_with_a_completed_successor_creates_no_second_one(account, task_id):
    complete_task(account, task_id, "2027-01-15")
    complete_task(account, account.get_record("tasks", task_id)["next_task_id"])
    account.post(f"/tasks/{task_id}/reopen")

    complete_task(account, task_id, "2027-01-15")

    assert len(account.list_records("tasks")) == 2


def test_completion_links_a_successor_that_already_exists(account, task_id):
    next_task = {"id": account.create_record("/tasks", title="Glass"), "title": "Recycling"}

    account.post(f"/tasks/{task_id}/complete", {"done_at": DONE_AT, "next_task": next_task})

    assert account.get_record("tasks", task_id)["next_task_id"] == next_task["id"]


@pytest.mark.usefixtures("reminder_id")
def test_deletion_deletes_the_reminder(account, task_id):
    account.delete(f"/tasks/{task_id}")

    assert account.list_records("reminders") == []


def test_task_of_another_account_cannot_be_completed(other_account, task_id):
    assert other_account.post(f"/tasks/{task_id}/complete", {"done_at": DONE_AT}).status_code == 404


def test_postponing_a_repeating_task_twice_keeps_its_scheduled_date(account, task_id):
    account.patch(f"/tasks/{task_id}", {"repeat_rule": "FREQ=MONTHLY"})

    for due_date in ["2027-01-09", "2027-01-10"]:
        account.patch(f"/tasks/{task_id}", {"due_date": due_date})

    assert account.get_record("tasks", task_id)["scheduled_date"] == "2027-01-08"


def test_repeat_that_ends_before_the_due_date_is_refused(account, task_id):
    response = account.patch(f"/tasks/{task_id}", {"repeat_rule": "FREQ=DAILY;UNTIL=20270107"})

    assert response.json()["code"] == "repeat_ends_before_due_date"


def test_last_repeat_can_be_postponed_past_the_end(account, task_id):
    account.patch(f"/tasks/{task_id}", {"repeat_rule": "FREQ=DAILY;UNTIL=20270108"})

    assert account.patch(f"/tasks/{task_id}", {"due_date": "2027-01-09"}).status_code == 204
