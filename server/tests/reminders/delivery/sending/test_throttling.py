import pytest

from belfry.core.protocols.channel_sender import SendResult, ThrottledError
from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, SMS_TO_DAD, list_attempts

SEND_TIMES = ["09:00:00", "09:00:01", "09:00:05", "09:00:21", "09:01:25", "09:02:29", "09:03:33", "09:04:37"]
DELAYED_RESULT = SendResult("queued", is_delayed=True)


@pytest.fixture
def throttle_sms(delivery_driver, senders):
    def _throttle_sms(send_count):
        senders["sms"].next_outcomes = [ThrottledError("status=429")] * send_count
        for time_text in SEND_TIMES[:send_count]:
            delivery_driver.expect_messages(time_text)
        assert senders["sms"].next_outcomes == []

    return _throttle_sms


def test_throttled_step_is_repeated_with_backoff(delivery_driver, account, create_reminder, throttle_sms):
    create_reminder()
    throttle_sms(3)

    delivery_driver.expect_messages("09:00:20")
    delivery_driver.expect_messages("09:00:21", SMS_TO_DAD)
    assert list_attempts(account) == [("sms", "queued", None)]


def test_repetitions_count_once_against_the_quota(delivery_driver, settings, create_reminder, throttle_sms):
    settings.daily_sms_quota = 1
    create_reminder()
    throttle_sms(2)

    delivery_driver.expect_messages("09:00:05", SMS_TO_DAD)


def test_next_channel_starts_within_the_gap(delivery_driver, account, senders, create_reminder, throttle_sms):
    create_reminder()
    throttle_sms(7)
    senders["sms"].next_outcomes = [ThrottledError("status=429")]

    delivery_driver.expect_messages(SEND_TIMES[-1], CALL_TO_DAD)
    assert list_attempts(account)[0] == ("sms", "failed", "gateway_unavailable")


def test_throttled_step_is_not_sent_after_stop(delivery_driver, create_reminder, throttle_sms):
    create_reminder()
    throttle_sms(1)

    delivery_driver.send_reply(DAD_PHONE, "STOP")

    assert DAD_PHONE not in [message.address for message in delivery_driver.run_at("09:01")]


def test_throttled_step_is_not_sent_after_a_confirmation(
    delivery_driver, account, create_reminder, throttle_sms
):
    reminder_id = create_reminder()
    throttle_sms(1)

    account.post(f"/reminders/{reminder_id}/acknowledge", {"local_date": "2027-01-08", "slot": 0})

    delivery_driver.expect_messages("09:01")


def test_next_channel_starts_at_once_if_the_carrier_link_is_down(
    delivery_driver, account, senders, create_reminder
):
    create_reminder()
    senders["sms"].next_outcomes = [DELAYED_RESULT]

    delivery_driver.run_at("09:00")

    assert [channel for channel, _result, _reason in list_attempts(account)] == ["sms", "voice"]


def test_delayed_last_channel_keeps_its_gap(delivery_driver, account, senders, create_reminder):
    create_reminder(channels=["sms"])
    senders["sms"].next_outcomes = [DELAYED_RESULT]

    delivery_driver.run_at("09:00")

    assert account.list_records("occurrences")[0]["status"] == "sending"
