"""A confirmation of the owner holds only while the task or habit that it completed is completed."""

import pytest

from tests.reminders.helpers import DAD_PHONE, apply_action

MORNING = {"days": 0, "time": "09:00"}
EVENING = {"days": 0, "time": "20:00"}
COMPLETION = {"done_at": "2027-01-08T09:00:00Z"}


@pytest.fixture
def sms_to_owner(account):
    return ("sms", account.user.phone)


@pytest.mark.parametrize("fields", [{"scheduled_date": "2027-01-08"}, {"repeats_from_completion": True}])
def test_successor_on_the_date_of_an_early_confirmation_is_reminded(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner, fields
):
    task_id = create_source("task", due_date="2027-01-09", repeat_rule="FREQ=DAILY", **fields)
    reminder_id = create_linked_reminder("task", task_id, MORNING)

    apply_action(account, reminder_id, "acknowledge", local_date="2027-01-09")
    account.post(f"/tasks/{task_id}/complete", COMPLETION)

    delivery_driver.expect_messages("2027-01-09T09:00:00Z", sms_to_owner)


def test_successor_that_moves_to_a_confirmed_date_is_reminded(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner
):
    task_id = create_source("task", due_at="2027-01-08T09:30:00Z", repeat_rule="FREQ=DAILY")
    reminder_id = create_linked_reminder("task", task_id, {"minutes": 0})
    delivery_driver.run_at("09:30")
    delivery_driver.send_reply(account.user.phone, "DONE")
    successor_id = account.get_record("reminders", reminder_id)["source_id"]

    account.patch(f"/tasks/{successor_id}", {"due_at": "2027-01-08T20:00:00Z"})

    delivery_driver.expect_messages("20:00", sms_to_owner)


def test_reply_is_not_followed_by_the_same_message_for_the_successor(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source(
        "task", due_date="2027-01-09", repeat_rule="FREQ=DAILY", repeats_from_completion=True
    )
    create_linked_reminder("task", task_id, {"days": 1, "time": "20:00"})
    delivery_driver.run_at("20:00")

    delivery_driver.send_reply(account.user.phone, "DONE")

    delivery_driver.expect_messages("20:01")


@pytest.mark.parametrize("timing", [{"lead": EVENING}, {"lead": None, "due_at": "2027-01-08T20:00:00Z"}])
def test_task_that_is_reopened_hours_after_an_early_confirmation_is_reminded(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner, timing
):
    task_id = create_source("task", due_date="2027-01-08")
    apply_action(account, create_linked_reminder("task", task_id, **timing), "acknowledge")
    account.post(f"/tasks/{task_id}/complete", COMPLETION)
    delivery_driver.run_at("15:00")

    account.post(f"/tasks/{task_id}/reopen")

    delivery_driver.expect_messages("20:00", sms_to_owner)


def test_reopened_task_is_reminded_at_a_new_time_on_the_same_day(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner
):
    task_id = create_source("task")
    reminder_id = create_linked_reminder("task", task_id, None)
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(account.user.phone, "DONE")
    account.post(f"/tasks/{task_id}/reopen")

    account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-08T20:00:00Z"})

    delivery_driver.expect_messages("20:00", sms_to_owner)


def test_habit_that_is_unchecked_hours_after_an_early_confirmation_is_reminded(
    account, delivery_driver, create_source, create_linked_reminder, sms_to_owner
):
    habit_id = create_source("habit")
    apply_action(account, create_linked_reminder("habit", habit_id, EVENING), "acknowledge")
    account.post(f"/habits/{habit_id}/check-ins", {"date": "2027-01-08", "status": "done"})
    delivery_driver.run_at("15:00")

    account.post(f"/habits/{habit_id}/check-ins", {"date": "2027-01-08", "status": None})

    delivery_driver.expect_messages("20:00", sms_to_owner)


def test_edit_of_a_completed_task_keeps_its_early_confirmation(
    account, delivery_driver, create_source, create_linked_reminder
):
    task_id = create_source("task", due_date="2027-01-08")
    apply_action(account, create_linked_reminder("task", task_id, EVENING), "acknowledge")
    account.post(f"/tasks/{task_id}/complete", COMPLETION)

    account.patch(f"/tasks/{task_id}", {"title": "Glass"})

    delivery_driver.expect_messages("20:00")


def test_contact_who_confirmed_is_not_reminded_at_a_later_time(
    account, delivery_driver, create_source, create_reminder
):
    reminder_id = create_reminder(source_kind="habit", source_id=create_source("habit"), lead=MORNING)
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("10:00")

    account.patch(f"/reminders/{reminder_id}", {"lead": EVENING})

    delivery_driver.expect_messages("20:00")
