import pytest

from tests.reminders.helpers import DAD_PHONE
from tests.reminders.replies.helpers import list_outcomes


@pytest.mark.parametrize("text", ["CANCEL", "STOP ALL", "Please stop", "wrong number"])
def test_request_to_stop_prevents_the_call(delivery_driver, account, create_reminder, text):
    create_reminder()
    delivery_driver.run_at("09:00")

    assert "Reply START" in delivery_driver.send_reply(DAD_PHONE, text)

    delivery_driver.expect_messages("09:05")
    assert list_outcomes(account) == [(text, "opted_out")]


def test_owners_own_stop_and_start_reach_their_devices(delivery_driver, account):
    states = []
    for keyword in ("STOP", "START"):
        cursor = account.get_sync_page()["cursor"]
        delivery_driver.send_reply(account.user.phone, keyword)
        [user] = account.get_sync_page(cursor)["changes"]["users"]["records"]
        states.append(user["is_phone_opted_out"])

    assert states == [True, False]
