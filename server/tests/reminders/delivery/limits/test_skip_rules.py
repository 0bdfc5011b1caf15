import pytest

from belfry.core.protocols.channel_sender import Channel
from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    SMS_TO_DAD,
    list_attempts,
)
from tests.reminders.replies.helpers import SMS_TO_MAYA


def test_stop_reply_covers_a_contact_that_is_added_later(delivery_driver, account, create_reminder):
    delivery_driver.send_reply("+447400999999", " stop ")
    contact_id = account.create_record("/contacts", name="Sam", phone="+447400999999", time_zone="UTC")
    create_reminder(recipient_ids=[contact_id])

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("sms", "skipped", "opted_out"), ("voice", "skipped", "opted_out")]


def test_owner_is_told_once_about_a_stop_reply(delivery_driver, push_sender, dad_id):
    delivery_driver.send_reply(DAD_PHONE, "STOP")
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    assert [message.title for message in push_sender.messages] == ["Dad opted out"]


def test_start_reply_reverses_stop(delivery_driver, create_reminder):
    create_reminder()
    delivery_driver.send_reply(DAD_PHONE, "STOP")
    delivery_driver.send_reply(DAD_PHONE, "START")

    delivery_driver.expect_messages("09:00", SMS_TO_DAD, SMS_TO_MAYA)


def test_call_is_skipped_at_night_in_the_zone_of_the_recipient(
    delivery_driver, account, dad_id, create_reminder
):
    account.patch(f"/contacts/{dad_id}", {"time_zone": "America/New_York"})
    create_reminder(channels=["voice"])

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("voice", "skipped", "outside_calling_hours")]


def test_urgent_call_is_placed_at_night(delivery_driver, create_reminder):
    create_reminder(channels=["voice"], due_at="2027-01-08T23:00:00Z", is_urgent=True)

    delivery_driver.expect_messages("23:00", CALL_TO_DAD)


def test_missing_address_moves_to_the_next_channel_at_once(delivery_driver, account, create_reminder):
    create_reminder(channels=["email", "sms"])

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("email", "skipped", "no_address"), ("sms", "queued", None)]


def test_channel_whose_gateway_was_removed_is_skipped(delivery_driver, account, senders, create_reminder):
    create_reminder(channels=["sms"])
    del senders[Channel.SMS]

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("sms", "skipped", "channel_unavailable")]


def test_premium_rate_number_is_skipped(delivery_driver, account, dad_id, create_reminder):
    account.patch(f"/contacts/{dad_id}", {"phone": "+449098790000"})
    create_reminder(channels=["sms"])

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("sms", "skipped", "blocked_number")]


def test_country_outside_the_allow_list_is_skipped(delivery_driver, account, settings, create_reminder):
    settings.allowed_calling_codes = {1}
    create_reminder(channels=["sms"])

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == [("sms", "skipped", "blocked_number")]


@pytest.mark.parametrize(
    ("setting_name", "expected_reason"),
    [("daily_sms_quota", "daily_quota"), ("hourly_recipient_limit", "recipient_limit")],
)
def test_message_over_a_limit_is_skipped(
    delivery_driver, account, settings, create_reminder, setting_name, expected_reason
):
    setattr(settings, setting_name, 1)
    create_reminder(channels=["sms"])
    create_reminder(channels=["sms"], due_at="2027-01-08T09:01:00Z")

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)

    assert list_attempts(account) == [("sms", "skipped", expected_reason)]
