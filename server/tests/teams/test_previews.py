import re

import pytest

from tests.teams.helpers import MESSAGE


@pytest.fixture
def get_preview(account, alert_fields):
    return lambda channel: account.post(
        "/team-alerts/previews", alert_fields | {"channels": [channel]}
    ).json()[0]


def remove_token(text):
    return re.sub(r"/ack/\w+", "/ack/", text)


def test_sms_preview_equals_the_sent_message(delivery_driver, create_alert, get_preview):
    preview = get_preview("sms")
    create_alert()

    message, _ = delivery_driver.run_at("09:00")

    assert remove_token(preview["text"]) == remove_token(message.text)


@pytest.mark.parametrize("channel", ["sms", "whatsapp", "email", "voice"])
def test_every_channel_carries_the_message(get_preview, channel):
    assert MESSAGE in get_preview(channel)["text"]


def test_whatsapp_preview_has_the_buttons_of_the_template(get_preview):
    assert get_preview("whatsapp")["button_labels"] == ["Done", "Snooze", "Stop"]


def test_template_placeholder_in_a_message_stays_text(alert_fields, get_preview):
    alert_fields["message"] = r"Type {{1}} and \1"

    assert r"Type {{1}} and \1" in get_preview("whatsapp")["text"]


def test_preview_stores_nothing(account, get_preview):
    cursor = account.get_sync_page()["cursor"]

    get_preview("email")

    assert account.get_sync_page(cursor)["changes"] == {}
