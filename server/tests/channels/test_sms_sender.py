import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, ThrottledError
from tests.channels.helpers import build_message, create_sample_senders, reserve_closed_port, send_messages
from tests.channels.http_gateway import DISCONNECT
from tests.reminders.helpers import DAD_PHONE, list_attempts

GSM_SEGMENT_LENGTH = 160


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [
        (
            "Collect the prescription before the pharmacy closes",
            "Collect the prescription before the pharmacy closes",
        ),
        ("Don’t forget the “blue” pills — 2\u00a0a day…", 'Don\'t forget the "blue" pills - 2 a day...'),
        ("Pay £20 at the cafe\u0301", "Pay £20 at the café"),
    ],
)
def test_ordinary_reminder_fits_one_segment(kannel, reminders, settings, title, expected_title):
    settings.public_url = "https://belfry.example.com"
    reminders.send_reminder("sms")  # The first text to a number also has the introduction.
    reminders.run_after(days=2)

    reminders.send_reminder("sms", title=title)

    request = kannel.requests[-1]
    assert request.headers["X-Kannel-Coding"] == "0"
    assert expected_title in request.body.decode()
    assert len(request.body.decode()) <= GSM_SEGMENT_LENGTH


@pytest.mark.parametrize("text", ["Прими таблетки — «две»", "薬を飲む", "Łódź", "Don’t forget 💊"])
def test_text_outside_the_gsm_alphabet_is_sent_unchanged_in_ucs2(kannel, senders, text):
    send_messages(senders["sms"], build_message(Channel.SMS, text=text))

    [request] = kannel.requests
    assert (request.headers["X-Kannel-Coding"], request.body.decode()) == ("2", text)


def test_accepted_message_is_queued_and_not_delivered(kannel, reminders, account):
    reminders.send_reminder("sms")

    assert list_attempts(account) == [("sms", "queued", None)]


def test_sign_in_code_expires_in_the_gateway_too(kannel, client):
    client.post("/auth/request", json={"address": DAD_PHONE})

    [request] = kannel.requests
    assert (request.headers["X-Kannel-To"], request.headers["X-Kannel-Validity"]) == (DAD_PHONE, "10")


@pytest.mark.parametrize(
    ("response", "expected_reason", "expected_request_count"),
    [
        ((403, b"Authorization failed for sendsms"), FailureReason.REJECTED, 1),
        ((503, b"Service Unavailable"), FailureReason.GATEWAY_UNAVAILABLE, 4),
        ((504, b"Gateway Timeout"), FailureReason.TIMEOUT, 1),
        (DISCONNECT, FailureReason.TIMEOUT, 1),
    ],
)
def test_failure_is_classified(kannel, senders, response, expected_reason, expected_request_count):
    kannel.fixed_response = response

    [outcome] = send_messages(senders["sms"], build_message(Channel.SMS))

    assert (outcome.reason, len(kannel.requests)) == (expected_reason, expected_request_count)


def test_refused_connection_is_transient(monkeypatch):
    with reserve_closed_port() as port:
        senders = create_sample_senders(monkeypatch, "kannel", KANNEL_SEND_URL=f"http://127.0.0.1:{port}")

        [outcome] = send_messages(senders["sms"], build_message(Channel.SMS))

    assert outcome.reason is FailureReason.GATEWAY_UNAVAILABLE


def test_full_queue_is_throttling(kannel, senders):
    kannel.fixed_response = (503, b"Temporal failure, try again later.")

    [outcome] = send_messages(senders["sms"], build_message(Channel.SMS))

    assert isinstance(outcome, ThrottledError)


@pytest.mark.parametrize(
    ("body", "is_delayed"), [(b"0: Accepted for delivery", False), (b"3: Queued for later delivery", True)]
)
def test_message_is_delayed_only_if_kannel_queued_it(kannel, senders, body, is_delayed):
    kannel.fixed_response = (202, body)

    [outcome] = send_messages(senders["sms"], build_message(Channel.SMS))

    assert outcome.is_delayed is is_delayed
