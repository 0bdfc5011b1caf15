import pytest

from tests.reminders.helpers import CALL_TO_MUM, DAD_PHONE, MUM_PHONE, SMS_TO_DAD, get_status
from tests.reminders.replies.helpers import list_replies


@pytest.fixture
def misdirected_message(account, delivery_driver, create_reminder, dad_id):
    """Dad's text went to a wrong number, which the owner then replaced with `MUM_PHONE`."""
    create_reminder()
    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    account.patch(f"/contacts/{dad_id}", {"phone": MUM_PHONE})
    return message


def test_reply_from_the_previous_number_does_not_stop_the_escalation(delivery_driver, misdirected_message):
    delivery_driver.send_reply(DAD_PHONE, "ok")

    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


def test_link_to_the_previous_number_confirms_nothing(client, account, misdirected_message):
    client.post(f"/ack/{misdirected_message.reminder.token}")

    assert get_status(account) == "sending"


def test_reply_from_the_previous_number_has_no_contact(account, delivery_driver, misdirected_message):
    delivery_driver.send_reply(DAD_PHONE, "Who is this?")

    assert [reply["contact_id"] for reply in list_replies(account)] == [None]
