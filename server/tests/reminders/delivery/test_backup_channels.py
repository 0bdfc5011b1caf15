"""Backups who are reached by call or e-mail."""

import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError
from tests.reminders.helpers import CALL_TO_TOM, DAD_PHONE, EMAIL_TO_OWNER, SMS_TO_TOM


@pytest.fixture
def due_follow_up(create_reminder, delivery_driver, tom_id):
    """Dad confirmed after the call to Tom at 21:55, and before the SMS."""
    backups = [{"contact_id": tom_id, "channels": ["voice", "sms"]}]
    create_reminder(channels=["sms"], backups=backups, due_at="2027-01-08T21:50:00Z")
    delivery_driver.run_at("21:50")
    delivery_driver.expect_messages("21:55", CALL_TO_TOM)
    delivery_driver.send_reply(DAD_PHONE, "DONE")


def test_sent_follow_up_uses_no_other_channel(delivery_driver, due_follow_up):
    delivery_driver.expect_messages("21:56", CALL_TO_TOM)

    delivery_driver.expect_messages("22:30")


def test_missed_follow_up_call_falls_back_to_sms(delivery_driver, senders, due_follow_up):
    senders[Channel.VOICE].next_outcomes = [SendError(FailureReason.NO_ANSWER, "ring timeout")]

    [follow_up] = delivery_driver.expect_messages("21:56", SMS_TO_TOM)

    assert follow_up.subject == "Maya: Now confirmed for Dad: Tablets"


def test_follow_up_outside_calling_hours_falls_back_to_sms(delivery_driver, due_follow_up):
    delivery_driver.expect_messages("22:00", SMS_TO_TOM)


def test_owner_is_alerted_after_an_earlier_backup_is_deleted(
    account, create_reminder, delivery_driver, tom_id, mum_id
):
    backups = [{"contact_id": contact_id, "channels": ["voice"]} for contact_id in (tom_id, mum_id)]
    create_reminder(channels=["sms"], backups=[*backups, {"contact_id": None, "channels": ["email"]}])
    for time_text in ("09:00", "09:05", "09:10"):
        delivery_driver.run_at(time_text)

    account.delete(f"/contacts/{tom_id}")

    [alert] = delivery_driver.expect_messages("09:15", EMAIL_TO_OWNER)
    assert alert.subject == "Belfry: No answer from Dad: Tablets"
