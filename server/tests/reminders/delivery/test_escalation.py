import pytest

from belfry.core.protocols.channel_sender import (
    Channel,
    FailureReason,
    RecipientAction,
    SendError,
    SendResult,
)
from tests.reminders.helpers import (
    CALL_TO_DAD,
    CALL_TO_MUM,
    DAD_PHONE,
    SMS_TO_DAD,
    SMS_TO_MUM,
    get_status,
)


def test_nothing_is_sent_before_the_due_time(delivery_driver, create_reminder):
    create_reminder()

    assert delivery_driver.run_at("08:59:59") == []


def test_unanswered_sms_escalates_to_a_call_after_the_gap(delivery_driver, create_reminder):
    create_reminder()

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:04:59")
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_status_is_exhausted_one_gap_after_the_last_channel(delivery_driver, account, create_reminder):
    create_reminder(channels=["sms"])

    delivery_driver.run_at("09:00")
    assert get_status(account) == "sending"
    delivery_driver.run_at("09:05")
    assert get_status(account) == "exhausted"


def test_message_names_the_sender_and_carries_the_link_and_stop(delivery_driver, create_reminder):
    create_reminder()

    [message] = delivery_driver.run_at("09:00")

    assert message.text.splitlines() == [
        "Maya: Tablets (09:00)",
        f"Reply DONE or tap {message.reminder.acknowledge_url}",
        "Maya uses Belfry to write to you. Reply HELP for help, STOP to opt out.",
    ]


def test_message_states_the_time_in_the_zone_of_the_recipient(
    delivery_driver, account, dad_id, create_reminder
):
    account.patch(f"/contacts/{dad_id}", {"time_zone": "America/New_York"})
    create_reminder(due_at="2027-01-15T15:00:00Z")

    [message] = delivery_driver.run_at("2027-01-15T15:00:00Z")

    assert "(10:00)" in message.text


def test_timeout_waits_for_the_gap(delivery_driver, senders, create_reminder):
    senders[Channel.SMS].next_outcomes = [TimeoutError()]
    create_reminder()

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_refusal_moves_to_the_next_channel_at_once(delivery_driver, senders, create_reminder):
    senders[Channel.SMS].next_outcomes = [SendError(FailureReason.REJECTED, "status 403")]
    create_reminder()

    delivery_driver.expect_messages("09:00", CALL_TO_DAD)


def test_push_step_reaches_the_owner_but_not_a_contact(delivery_driver, push_sender, create_reminder):
    create_reminder(channels=["push", "sms"], includes_owner=True)

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    assert [message.title for message in push_sender.messages] == ["Tablets"]


def test_keypad_acknowledges_during_the_call(delivery_driver, account, senders, create_reminder):
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.ACKNOWLEDGE)]
    create_reminder(channels=["voice"])

    delivery_driver.run_at("09:00")

    assert get_status(account) == "acknowledged"


@pytest.mark.parametrize(("time_text", "expected"), [("21:30", True), ("21:50", False)])
def test_call_offers_a_snooze_only_within_calling_hours(
    delivery_driver, create_reminder, time_text, expected
):
    create_reminder(channels=["voice"], due_at=f"2027-01-08T{time_text}:00Z")

    [call] = delivery_driver.run_at(time_text)

    assert call.reminder.offers_snooze is expected


def test_each_recipient_escalates_independently(delivery_driver, dad_id, mum_id, create_reminder):
    create_reminder(recipient_ids=[dad_id, mum_id])

    delivery_driver.expect_messages("09:00", SMS_TO_DAD, SMS_TO_MUM)
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


def test_one_acknowledgement_stops_all_when_it_is_enough(
    delivery_driver, account, dad_id, mum_id, create_reminder
):
    create_reminder(recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=True)

    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert delivery_driver.run_at("09:05") == []
    assert get_status(account) == "acknowledged"


def test_repeat_is_sent_again_after_an_acknowledgement(delivery_driver, create_reminder):
    create_reminder(repeat_rule="FREQ=DAILY")

    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("2027-01-09T09:00:00Z", SMS_TO_DAD)
