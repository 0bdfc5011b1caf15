import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    get_status,
)
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.fixture
def second_message(delivery_driver, create_reminder):
    create_reminder()
    create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    delivery_driver.run_at("09:00")
    return delivery_driver.run_at("09:01")[0]


@pytest.mark.parametrize("text", ["DONE", " done ", "Done.", "DONE!", "Done 👍", "done, thanks", "done1"])
def test_done_reply_prevents_the_call(delivery_driver, account, create_reminder, text):
    create_reminder()
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(DAD_PHONE, text)

    assert delivery_driver.run_at("09:05") == []
    assert get_status(account) == "acknowledged"


@pytest.mark.parametrize("text", ["not done", "done?", "done tomorrow", "undone", ""])
def test_other_reply_does_not_acknowledge(delivery_driver, create_reminder, text):
    create_reminder()
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(DAD_PHONE, text)

    delivery_driver.expect_messages("09:05", CALL_TO_DAD, SMS_TO_MAYA)


def test_message_shows_its_number_while_another_is_open(second_message):
    assert "Reply DONE 2 " in second_message.text


def test_numbered_reply_closes_only_that_reminder(delivery_driver, second_message):
    assert delivery_driver.send_reply(DAD_PHONE, "DONE 2") == 'Belfry: Thanks, "Bins" (09:01) is marked done.'

    assert [message.reminder.title for message in delivery_driver.run_at("09:06")] == ["Tablets"]


def test_repeated_numbered_reply_is_already_done(delivery_driver, second_message):
    delivery_driver.send_reply(DAD_PHONE, "DONE 2")

    assert delivery_driver.send_reply(DAD_PHONE, "DONE 2") == 'Belfry: "Bins" (09:01) is already done.'


def test_ambiguous_reply_is_answered_with_the_list(delivery_driver, second_message):
    assert delivery_driver.send_reply(DAD_PHONE, "DONE").splitlines()[1:] == [
        'DONE 1 for "Tablets" (09:00)',
        'DONE 2 for "Bins" (09:01)',
    ]


def test_reply_without_a_number_prefers_the_escalating_reminder(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    create_reminder(title="Bins", due_at="2027-01-08T10:00:00Z")
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("10:00")

    assert "Bins" in delivery_driver.send_reply(DAD_PHONE, "DONE").splitlines()[0]


@pytest.mark.parametrize(
    ("reply_time", "expected_status"),
    [("2027-01-09T09:00:00Z", "acknowledged"), ("2027-01-09T09:06:00Z", "exhausted")],
)
def test_late_reply_counts_for_24_hours(
    delivery_driver, account, create_reminder, reply_time, expected_status
):
    create_reminder(channels=["sms"])
    for time_text in ("09:00", "09:05", reply_time):
        delivery_driver.run_at(time_text)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert get_status(account) == expected_status
