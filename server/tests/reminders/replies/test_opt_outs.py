import pytest

from belfry.core.protocols.channel_sender import Channel, RecipientAction, SendResult
from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE
from tests.reminders.replies.helpers import SMS_TO_JONAS, SMS_TO_MAYA, list_outcomes

CONSEQUENCE = f"Nothing more goes to {DAD_PHONE} unless they reply START."


@pytest.mark.parametrize("text", ["CANCEL", "STOP ALL", "Please stop", "wrong number"])
def test_request_to_stop_prevents_the_call(delivery_driver, account, create_reminder, text):
    create_reminder()
    delivery_driver.run_at("09:00")

    assert "Reply START" in delivery_driver.send_reply(DAD_PHONE, text)

    delivery_driver.expect_messages("09:05", SMS_TO_MAYA)
    assert list_outcomes(account) == [(text, "opted_out")]


def test_owner_is_texted_the_words_of_an_opt_out(delivery_driver, create_reminder):
    create_reminder()
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(DAD_PHONE, "Stop ringing me")

    [notice] = delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    assert notice.text == f'Belfry: Dad opted out: "Stop ringing me". {CONSEQUENCE}'


def test_other_account_is_texted_without_the_words(delivery_driver, create_reminder, other_account):
    other_account.create_record("/contacts", name="Peter", phone=DAD_PHONE, time_zone="UTC")
    create_reminder()
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(DAD_PHONE, "Stop ringing me")

    notice, _ = delivery_driver.expect_messages("09:00", SMS_TO_JONAS, SMS_TO_MAYA)
    assert notice.text == f"Belfry: Peter opted out. {CONSEQUENCE}"


def test_owner_is_texted_about_an_opt_out_by_keypad(delivery_driver, create_reminder, senders):
    create_reminder(channels=["voice"])
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.OPT_OUT)]

    _, notice = delivery_driver.expect_messages("09:00", CALL_TO_DAD, SMS_TO_MAYA)

    assert notice.text == f"Belfry: Dad opted out. {CONSEQUENCE}"


def test_owners_own_stop_and_start_reach_their_devices(delivery_driver, account):
    states = []
    for keyword in ("STOP", "START"):
        cursor = account.get_sync_page()["cursor"]
        delivery_driver.send_reply(account.user.phone, keyword)
        [user] = account.get_sync_page(cursor)["changes"]["users"]["records"]
        states.append(user["is_phone_opted_out"])

    assert states == [True, False]
