import pytest

from tests.reminders.helpers import CALL_TO_DAD, DUE_AT, SMS_TO_DAD

UPDATES_THAT_KEEP_THE_TIME = [
    {"repeat_rule": "FREQ=WEEKLY"},
    {"repeat_rule": None},
    {"repeat_rule": "FREQ=WEEKLY", "due_at": "2027-01-09T09:00:00Z"},
    {"time_zone": "Europe/Paris"},
    {"time_zone": "Europe/Paris", "due_at": "2027-01-08T08:00:00Z"},
]


@pytest.fixture
def reminder_path(delivery_driver, create_reminder):
    """A daily reminder whose first text has just been sent."""
    reminder_id = create_reminder(repeat_rule="FREQ=DAILY")
    delivery_driver.run_at("09:00")
    return f"/reminders/{reminder_id}"


@pytest.mark.parametrize("update", UPDATES_THAT_KEEP_THE_TIME)
def test_escalation_continues_after_a_change_of_rule_or_zone(account, delivery_driver, reminder_path, update):
    assert account.patch(reminder_path, update).status_code == 204

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


@pytest.mark.parametrize("update", UPDATES_THAT_KEEP_THE_TIME)
def test_snooze_survives_a_change_of_rule_or_zone(account, delivery_driver, reminder_path, update):
    account.post(f"{reminder_path}/snooze", {"scheduled_at": DUE_AT, "until": "2027-01-08T10:00:00Z"})

    assert account.patch(reminder_path, update).status_code == 204

    delivery_driver.expect_messages("09:59")
    delivery_driver.expect_messages("10:00", SMS_TO_DAD)


def test_changed_time_stops_the_escalation(account, delivery_driver, reminder_path):
    account.patch(reminder_path, {"due_at": "2027-01-09T09:30:00Z"})

    delivery_driver.expect_messages("09:05")


def test_future_snooze_ends_if_the_rule_omits_its_day(account, delivery_driver, create_reminder):
    path = f"/reminders/{create_reminder(repeat_rule='FREQ=DAILY')}"
    account.post(f"{path}/snooze", {"scheduled_at": "2027-01-09T09:00:00Z", "until": "2027-01-09T10:00:00Z"})

    account.patch(path, {"repeat_rule": "FREQ=WEEKLY;BYDAY=MO"})

    delivery_driver.expect_messages("2027-01-09T10:00:00Z")
