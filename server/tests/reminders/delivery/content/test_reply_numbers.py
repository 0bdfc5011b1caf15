from datetime import datetime, timedelta

import pytest

from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD

SECOND_DOSE_TIME = "2027-01-09T09:00:00Z"


@pytest.fixture
def second_message(create_reminder, delivery_driver):
    """Dad ignored three reminders on the first day. The first two repeat daily."""
    for title in ("Aspirin", "Eye drops"):
        create_reminder(title=title, channels=["sms"], repeat_rule="FREQ=DAILY")
    create_reminder(title="Statin", channels=["sms"])
    for time_text in ("09:00", "09:05", "09:06"):
        delivery_driver.run_at(time_text)
    return delivery_driver.expect_messages(SECOND_DOSE_TIME, SMS_TO_DAD)[0]


def list_confirmations(account):
    titles = {reminder["id"]: reminder["title"] for reminder in account.list_records("reminders")}
    return sorted(
        (titles[occurrence["reminder_id"]], occurrence["local_date"])
        for occurrence in account.list_records("occurrences")
        if occurrence["status"] == "acknowledged"
    )


def test_daily_reminders_keep_their_numbers(second_message):
    assert second_message.text.splitlines()[1:3] == ["1. Aspirin", "2. Eye drops"]


@pytest.mark.parametrize(
    ("text", "expected_confirmations"),
    [
        ("DONE 2", [("Eye drops", "2027-01-09")]),
        ("DONE 1 3", [("Aspirin", "2027-01-09"), ("Statin", "2027-01-08")]),
    ],
)
def test_number_confirms_only_its_latest_occurrence(
    account, delivery_driver, second_message, text, expected_confirmations
):
    delivery_driver.send_reply(DAD_PHONE, text)

    assert list_confirmations(account) == expected_confirmations


def test_delayed_reply_does_not_confirm_a_later_occurrence(account, delivery_driver, second_message):
    sent_at = datetime.fromisoformat(SECOND_DOSE_TIME) - timedelta(hours=1)

    delivery_driver.send_reply(DAD_PHONE, "DONE 2", sent_at=sent_at)

    assert list_confirmations(account) == []
