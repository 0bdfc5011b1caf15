import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    SMS_TO_DAD,
    get_status,
)
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("HEAD", ""), ("GET", "/stop")])
def test_opening_a_link_changes_nothing(client, delivery_driver, link, method, suffix):
    assert client.request(method, link + suffix).status_code == 200

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_post_acknowledges(client, account, link):
    assert "Confirmed." in client.post(link).text
    assert get_status(account) == "acknowledged"


def test_second_post_does_not_notify_the_owner_again(client, push_sender, link):
    client.post(link)
    client.post(link)

    assert [message.title for message in push_sender.messages] == ["Dad confirmed"]


def test_title_is_escaped(client, link):
    assert "&lt;b&gt;Tablets&lt;/b&gt;" in client.get(link).text


def test_snooze_restarts_the_chain_after_15_minutes(client, delivery_driver, link):
    client.post(f"{link}/snooze")

    delivery_driver.expect_messages("09:14")
    delivery_driver.expect_messages("09:15", SMS_TO_DAD)


def test_opt_out_by_link_applies_to_that_sender_only(client, account, other_account, link):
    other_account.create_record("/contacts", name="Neighbour", phone=DAD_PHONE, time_zone="UTC")

    client.post(f"{link}/stop")

    assert account.list_records("contacts")[0]["is_phone_opted_out"]
    assert not other_account.list_records("contacts")[0]["is_phone_opted_out"]


def test_opt_in_by_link_reverses_the_opt_out(client, delivery_driver, link):
    client.post(f"{link}/stop")
    client.post(f"{link}/start")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD, SMS_TO_MAYA)


@pytest.mark.parametrize("token", ["0123456789abcdef01", "%00"])
def test_unknown_token_is_not_found(client, token):
    assert client.post(f"/ack/{token}").status_code == 404
