"""A reminder with a time of its own follows its task to another date."""

import pytest

from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("task-rescheduling")


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_next_time_matches_the_shared_vector(account, create_linked_reminder, case):
    task_id = account.create_record("/tasks", title="Recycling", **case["task"])
    reminder_id = create_linked_reminder("task", task_id, None, **case["reminder"])

    account.patch(f"/tasks/{task_id}", case["changes"])

    assert account.get_record("reminders", reminder_id)["next_due_at"] == case["expected"]


@pytest.fixture
def reminded_task_id(account, delivery_driver, create_linked_reminder):
    task_id = account.create_record("/tasks", title="Recycling", due_date="2027-01-04")
    create_linked_reminder("task", task_id, None, due_at="2027-01-08T10:00:00Z", channels=["sms", "voice"])
    delivery_driver.run_at("10:00")
    delivery_driver.run_at("10:05")
    return task_id


def test_postponement_stops_the_escalation(account, delivery_driver, reminded_task_id):
    account.patch(f"/tasks/{reminded_task_id}", {"due_date": "2027-01-09"})

    delivery_driver.expect_messages("10:10")


def test_move_to_today_continues_the_escalation_without_a_second_text(
    account, delivery_driver, reminded_task_id
):
    account.patch(f"/tasks/{reminded_task_id}", {"due_date": "2027-01-08"})

    delivery_driver.expect_messages("10:10", ("voice", account.user.phone))
