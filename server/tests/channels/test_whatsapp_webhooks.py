import json
from uuid import uuid4

import pytest

from tests.channels.whatsapp_api import build_button_reply, build_message_id, post_event
from tests.reminders.helpers import get_status, list_attempts


@pytest.fixture
def payload(whatsapp, reminders):
    """The request body of a reminder that was sent to Dad."""
    reminders.send_reminder("whatsapp")
    return json.loads(whatsapp.requests[0].body)


@pytest.fixture
def build_inbound_message(clock):
    def _build_inbound_message(sender_id="447400123456", **fields):
        return {
            "id": f"wamid.{uuid4()}",
            "from": sender_id,
            "timestamp": f"{clock.now().timestamp():.0f}",
            **fields,
        }

    return _build_inbound_message


@pytest.fixture
def tap_button(client, payload, build_inbound_message):
    def _tap_button(label, **event_options):
        message = build_inbound_message(**build_button_reply(payload, label))
        return post_event(client, messages=[message], **event_options)

    return _tap_button


def test_subscription_returns_the_challenge(whatsapp, client):
    query = {
        "hub.mode": "subscribe",
        "hub.verify_token": "CHANGE_ME_WHATSAPP_VERIFY_TOKEN",
        "hub.challenge": "42",
    }

    assert client.get("/webhooks/whatsapp", params=query).text == "42"


def test_subscription_requires_the_verify_token(whatsapp, client):
    query = {"hub.mode": "subscribe", "hub.verify_token": "incorrect", "hub.challenge": "42"}

    assert client.get("/webhooks/whatsapp", params=query).status_code == 401


def test_event_with_an_incorrect_signature_has_no_effect(tap_button, account):
    response = tap_button("Done", app_secret=b"incorrect")

    assert (response.status_code, get_status(account)) == (401, "sending")


def test_event_for_another_business_number_has_no_effect(tap_button, account):
    response = tap_button("Done", phone_number_id="2")

    assert (response.status_code, get_status(account)) == (200, "sending")


@pytest.mark.parametrize(
    ("statuses", "expected_attempt"),
    [
        (["sent"], ("whatsapp", "queued", None)),
        (["read", "sent"], ("whatsapp", "delivered", None)),
        (["delivered", "delivered", "failed"], ("whatsapp", "delivered", None)),
        (["failed", "sent"], ("whatsapp", "failed", "rejected")),
    ],
)
def test_statuses_set_the_result_in_any_order(client, payload, account, statuses, expected_attempt):
    for status in statuses:
        post_event(
            client,
            statuses=[{"status": status, "biz_opaque_callback_data": payload["biz_opaque_callback_data"]}],
        )

    assert list_attempts(account) == [expected_attempt]


def test_failed_status_logs_its_error_code(client, payload, caplog):
    status = {"status": "failed", "biz_opaque_callback_data": payload["biz_opaque_callback_data"]}

    post_event(client, statuses=[status | {"errors": [{"code": 131042, "title": "Payment issue"}]}])

    assert "error code=131042" in caplog.text


def test_event_of_three_megabytes_is_applied(tap_button, account):
    tap_button("Done", contacts=[{"profile": {"name": "x" * 3_000_000}}])

    assert get_status(account) == "acknowledged"


def test_status_that_concerns_no_reminder_is_accepted(whatsapp, client):
    response = post_event(client, statuses=[{"id": "wamid.answer", "status": "read"}])

    assert (response.status_code, whatsapp.requests) == (200, [])


def test_done_button_acknowledges_only_its_own_reminder(tap_button, reminders):
    reminders.run_after(minutes=1)
    reminders.send_reminder("whatsapp")

    tap_button("Done")
    tap_button("Done")

    assert reminders.list_statuses() == ["acknowledged", "sending"]


def test_done_button_of_a_deleted_reminder_acknowledges_no_other(tap_button, reminders, account):
    account.delete(f"/reminders/{account.list_records('reminders')[0]['id']}")
    reminders.run_after(minutes=1)
    reminders.send_reminder("whatsapp")

    tap_button("Done")

    assert get_status(account) == "sending"


def test_snooze_button_repeats_the_reminder(tap_button, reminders, account):
    tap_button("Snooze")
    reminders.run_after(minutes=15)

    assert list_attempts(account) == [("whatsapp", "queued", None)] * 2


def test_stop_button_covers_sms_too(tap_button, reminders, account):
    tap_button("Stop")
    reminders.run_after(minutes=1)
    reminders.send_reminder("sms")

    assert list_attempts(account) == [("sms", "skipped", "opted_out")]


def test_repeated_event_is_answered_once(client, payload, whatsapp, build_inbound_message):
    message = build_inbound_message(type="text", text={"body": "done!"})

    post_event(client, messages=[message])
    post_event(client, messages=[message])

    [answer] = whatsapp.requests[1:]
    assert "is marked done" in json.loads(answer.body)["text"]["body"]


def test_typed_done_acknowledges_the_quoted_reminder(client, payload, reminders, build_inbound_message):
    reminders.run_after(minutes=30)
    reminders.send_reminder("whatsapp")
    message = build_inbound_message(
        type="text", text={"body": "Done"}, context={"id": build_message_id(payload)}
    )

    post_event(client, messages=[message])

    assert reminders.list_statuses() == ["acknowledged", "sending"]


@pytest.mark.parametrize(
    ("sender_id", "expected_number"),
    [("5215512345678", "+525512345678"), ("553188887777", "+5531988887777"), ("12015550123", "+12015550123")],
)
def test_whatsapp_id_is_converted_to_the_current_number(
    client, whatsapp, build_inbound_message, sender_id, expected_number
):
    post_event(client, messages=[build_inbound_message(sender_id, type="text", text={"body": "STOP"})])

    assert json.loads(whatsapp.requests[0].body)["to"] == expected_number
