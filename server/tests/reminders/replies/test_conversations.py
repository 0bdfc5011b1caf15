"""An "ok" or "yes" confirms only if the reminder is the one thing that it can answer."""

import pytest

from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, SMS_TO_DAD
from tests.reminders.replies.helpers import list_outcomes


@pytest.fixture
def send_reply(delivery_driver, account):
    """Return the outcome of the reply."""

    def _send_reply(text):
        delivery_driver.send_reply(DAD_PHONE, text)
        return list_outcomes(account)[-1][1]

    return _send_reply


@pytest.fixture
def send_question(delivery_driver, account, dad_id):
    def _send_question(time_text):
        account.create_record("/direct-messages", contact_id=dad_id, channel="sms", text="Shall I come over?")
        delivery_driver.expect_messages(time_text, SMS_TO_DAD)

    return _send_question


@pytest.mark.parametrize("first_text", ["later", "I have run out"])
@pytest.mark.parametrize(
    ("text", "expected_outcome"),
    [("ok thanks", "forwarded"), ("👍", "forwarded"), ("ok took them", "confirmed"), ("ok 1", "confirmed")],
)
def test_only_an_explicit_confirmation_counts_after_belfrys_answer(
    delivery_driver, create_reminder, send_reply, first_text, text, expected_outcome
):
    create_reminder()
    delivery_driver.run_at("09:00")
    send_reply(first_text)

    assert send_reply(text) == expected_outcome


def test_ok_confirms_the_reminder_that_follows_a_snooze(delivery_driver, create_reminder, send_reply):
    create_reminder()
    delivery_driver.run_at("09:00")
    send_reply("later")
    delivery_driver.expect_messages("09:15", SMS_TO_DAD)

    assert send_reply("ok") == "confirmed"


def test_yes_to_the_owners_question_is_forwarded_after_the_call(
    delivery_driver, create_reminder, send_question, send_reply
):
    create_reminder()
    delivery_driver.run_at("09:00")
    send_question("09:04")
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)

    assert send_reply("yes please") == "forwarded"


@pytest.mark.parametrize(
    ("earlier_texts", "expected_outcome"), [([], "forwarded"), (["no need"], "confirmed")]
)
def test_question_before_the_reminder_counts_until_it_is_answered(
    delivery_driver, create_reminder, send_question, send_reply, earlier_texts, expected_outcome
):
    create_reminder(due_at="2027-01-08T09:10:00Z")
    send_question("09:00")
    for text in earlier_texts:
        send_reply(text)
    delivery_driver.run_at("09:10")

    assert send_reply("yes") == expected_outcome
