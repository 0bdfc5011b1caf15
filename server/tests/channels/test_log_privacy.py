"""The failing gateways quote the message in their errors, as real ones can."""

import logging
import re

import pytest

from tests.reminders.helpers import DAD_PHONE

TITLE = "Collect the biopsy result"


def format_logs(caplog):
    """Return the log's text together with the structured fields of its records."""
    return caplog.text + repr([vars(record) for record in caplog.records])


@pytest.fixture(autouse=True)
def capture_debug_logs(caplog):
    caplog.set_level(logging.DEBUG, logger="belfry")


@pytest.mark.parametrize(("channel", "gateway_name"), [("sms", "kannel"), ("whatsapp", "whatsapp")])
def test_http_failure_is_logged_without_text_or_token(request, reminders, caplog, channel, gateway_name):
    gateway = request.getfixturevalue(gateway_name)
    gateway.build_response = lambda gateway_request: (400, gateway_request.body)

    reminders.send_reminder(channel, title=TITLE)

    token = re.search(r"(?:/ack/|done:)(\w+)", gateway.requests[0].body.decode())[1]
    assert "status=400" in format_logs(caplog)
    assert [secret for secret in (TITLE, token, "CHANGE_ME") if secret in format_logs(caplog)] == []


def test_smtp_failure_is_logged_without_the_reply_text(smtp_server, reminders, caplog):
    smtp_server.recipient_reply = f"550 Refused: {TITLE}"

    reminders.send_reminder("email", title=TITLE)

    assert "code=550" in format_logs(caplog)
    assert TITLE not in format_logs(caplog)


def test_unexpected_exception_is_logged_without_its_text(senders, reminders, caplog):
    senders["sms"].next_outcomes = [ValueError(TITLE)]

    reminders.send_reminder("sms", title=TITLE)

    assert "ValueError" in format_logs(caplog)
    assert TITLE not in format_logs(caplog)


def test_failed_sign_in_code_is_logged_without_the_code(kannel, client, caplog):
    kannel.build_response = lambda request: (400, request.body)

    client.post("/auth/request", json={"address": DAD_PHONE})

    code = kannel.requests[0].body.decode()[:6]
    assert "status=400" in format_logs(caplog)
    assert code not in format_logs(caplog)
