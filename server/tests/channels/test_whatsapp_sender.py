import json

import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendResult, ThrottledError
from tests.channels.helpers import build_message, build_reminder, send_messages
from tests.channels.whatsapp_api import build_error_response, render_template_body
from tests.reminders.helpers import list_attempts


def test_reminder_fills_the_registered_template(whatsapp, reminders, account):
    reminders.send_reminder("whatsapp")

    body = render_template_body(json.loads(whatsapp.requests[0].body))
    assert body.startswith("You have a reminder from Maya.\n\nWhat: Tablets\nWhen: 09:00\n\n")
    assert list_attempts(account) == [("whatsapp", "queued", None)]


def test_note_with_several_lines_becomes_one_parameter(whatsapp, reminders):
    reminders.send_reminder("whatsapp", body="Two white\n\tone      blue")

    assert "Note: Two white one blue\n" in render_template_body(json.loads(whatsapp.requests[0].body))


def test_longest_reminder_is_accepted(whatsapp, senders):
    reminder = build_reminder(
        sender_name="n" * 60, title="t" * 120, body="b" * 2000, time_text="Fri 15 Jan, 09:00"
    )

    [outcome] = send_messages(senders["whatsapp"], build_message(Channel.WHATSAPP, reminder=reminder))

    assert isinstance(outcome, SendResult)


@pytest.mark.parametrize(
    ("response", "expected_reason"),
    [
        (build_error_response(131016), FailureReason.GATEWAY_UNAVAILABLE),
        (build_error_response(131026), FailureReason.REJECTED),
        ((502, b"<html>Bad Gateway</html>"), FailureReason.GATEWAY_UNAVAILABLE),
    ],
)
def test_failure_is_classified(whatsapp, senders, response, expected_reason):
    whatsapp.fixed_response = response

    [outcome] = send_messages(senders["whatsapp"], build_message(Channel.WHATSAPP))

    assert outcome.reason is expected_reason


@pytest.mark.parametrize(
    "response",
    [(429, b"Too Many Requests"), *map(build_error_response, (130429, 131056, 133004))],
)
def test_rate_limit_response_is_throttling(whatsapp, senders, response):
    whatsapp.fixed_response = response

    [outcome] = send_messages(senders["whatsapp"], build_message(Channel.WHATSAPP))

    assert isinstance(outcome, ThrottledError)


def test_result_has_the_whatsapp_id_of_the_recipient(whatsapp, senders):
    [outcome] = send_messages(senders["whatsapp"], build_message(Channel.WHATSAPP, address="+541156781234"))

    assert outcome.provider_address == "5491156781234"
