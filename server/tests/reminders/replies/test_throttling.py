import pytest

from belfry.channels import sending
from belfry.channels.inbound import InboundReply
from belfry.core.protocols.channel_sender import Channel, ThrottledError
from belfry.reminders.replies.receiving import receive_reply
from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD
from tests.reminders.replies.helpers import SMS_TO_MAYA, list_replies, review_reply


@pytest.fixture(autouse=True)
def send_first_reminder(delivery_driver, create_reminder):
    create_reminder(escalation_minutes=60)
    delivery_driver.run_at("09:00")


@pytest.fixture
def throttle_next_text(senders, monkeypatch):
    monkeypatch.setattr(sending, "RETRY_DELAYS_SECONDS", [])
    return lambda: senders[Channel.SMS].next_outcomes.append(ThrottledError("status=429"))


@pytest.fixture
def throttled_answer(runtime, clock, throttle_next_text):
    answer = receive_reply(runtime, InboundReply(Channel.SMS, "1", DAD_PHONE, "done", clock.now()))
    throttle_next_text()
    sending.send_answer(runtime, answer)
    return answer


def test_answer_is_repeated_until_it_is_sent_once(delivery_driver, throttled_answer, throttle_next_text):
    throttle_next_text()
    delivery_driver.expect_messages("09:00:01")

    assert delivery_driver.run_at("09:00:05") == [throttled_answer]
    delivery_driver.expect_messages("09:10")


def test_answer_is_dropped_after_stop(delivery_driver, throttled_answer):
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    delivery_driver.expect_messages("09:00:01", SMS_TO_MAYA)


def test_answer_is_dropped_after_the_owners_undo(delivery_driver, account, throttled_answer):
    review_reply(account, list_replies(account)[0], "not_done")

    assert throttled_answer not in delivery_driver.run_at("09:00:01")


def test_expired_answer_is_neither_sent_nor_shown(delivery_driver, account, throttled_answer):
    delivery_driver.expect_messages("09:16")

    assert list_replies(account)[0]["answer"] is None


def test_owners_message_is_repeated_after_a_second(delivery_driver, account, dad_id, throttle_next_text):
    account.create_record("/direct-messages", contact_id=dad_id, channel="sms", text="On my way")
    throttle_next_text()
    delivery_driver.expect_messages("09:00")

    delivery_driver.expect_messages("09:00:01", SMS_TO_DAD)


def test_forwarded_reply_goes_by_email_within_a_minute(delivery_driver, account, throttle_next_text):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")
    throttle_next_text()
    delivery_driver.expect_messages("09:00")

    delivery_driver.expect_messages("09:01", ("email", account.user.email))
