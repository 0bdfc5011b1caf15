from uuid import uuid4

import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError
from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD, get_status
from tests.reminders.replies.helpers import SMS_TO_MAYA, list_outcomes


@pytest.fixture
def post_message(account, dad_id):
    def _post_message(text="Are you all right?", channel="sms", **fields):
        body = {"id": str(uuid4()), "contact_id": dad_id, "channel": channel, "text": text}
        return account.post("/direct-messages", body | fields)

    return _post_message


def get_result(account):
    [message] = account.list_records("direct_messages")
    return message["result"], message["skip_reason"] or message["failure_reason"]


def test_message_names_its_sender(delivery_driver, create_reminder, post_message):
    create_reminder()
    delivery_driver.run_at("09:00")

    post_message()

    [message] = delivery_driver.expect_messages("09:01", SMS_TO_DAD)
    assert message.text == "Maya: Are you all right?"


def test_first_message_to_an_address_has_the_introduction(delivery_driver, post_message):
    post_message()

    assert "Maya uses Belfry" in delivery_driver.run_at("09:00")[0].text


def test_yes_to_the_message_does_not_confirm_the_reminder(
    delivery_driver, account, create_reminder, post_message
):
    create_reminder()
    delivery_driver.run_at("09:00")
    post_message("Shall I come over?")
    delivery_driver.run_at("09:01")

    delivery_driver.send_reply(DAD_PHONE, "yes")

    assert (get_status(account), list_outcomes(account)) == ("sending", [("yes", "forwarded")])


@pytest.mark.parametrize(
    ("is_delivered", "expected_result"), [(True, ("delivered", None)), (False, ("failed", "rejected"))]
)
def test_receipt_sets_the_result(delivery_driver, account, post_message, is_delivered, expected_result):
    post_message()

    delivery_driver.send_receipt(delivery_driver.run_at("09:00")[0], is_delivered)

    assert get_result(account) == expected_result


def test_message_shares_the_daily_quota(delivery_driver, settings, account, create_reminder, post_message):
    settings.daily_sms_quota = 1
    create_reminder()
    delivery_driver.run_at("09:00")

    post_message()

    delivery_driver.expect_messages("09:01")
    assert get_result(account) == ("skipped", "daily_quota")


def test_message_to_an_opted_out_contact_is_refused(delivery_driver, post_message):
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    assert post_message().json()["code"] == "opted_out"


def test_stop_prevents_a_queued_message(delivery_driver, account, post_message):
    post_message()
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    assert get_result(account) == ("skipped", "opted_out")


def test_message_is_sent_after_a_gateway_outage(delivery_driver, senders, post_message):
    senders[Channel.SMS].next_outcomes = [SendError(FailureReason.GATEWAY_UNAVAILABLE, "refused")] * 4
    post_message()
    delivery_driver.expect_messages("09:00")
    senders[Channel.SMS].next_outcomes = []

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)
    delivery_driver.expect_messages("10:00")


@pytest.mark.parametrize(("age_hours", "expected_status_code"), [(23, 204), (25, 422)])
def test_whatsapp_needs_a_reply_within_24_hours(
    delivery_driver, clock, create_reminder, post_message, age_hours, expected_status_code
):
    create_reminder(channels=["whatsapp"])
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "done", channel=Channel.WHATSAPP)
    clock.advance_time(hours=age_hours)

    assert post_message(channel="whatsapp").status_code == expected_status_code


def test_message_that_was_queued_for_two_hours_is_sent(delivery_driver, post_message):
    delivery_driver.run_at("11:00")

    post_message(saved_at="2027-01-08T09:00:00Z")

    delivery_driver.expect_messages("11:00", SMS_TO_DAD)


def test_message_that_was_queued_for_longer_is_rejected(delivery_driver, post_message):
    delivery_driver.run_at("11:01")

    assert post_message(saved_at="2027-01-08T09:00:00Z").json()["code"] == "message_expired"
