import re

import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError
from tests.channels.helpers import (
    ACKNOWLEDGE_URL,
    DAD_EMAIL,
    TOKEN,
    build_message,
    build_reminder,
    create_sample_senders,
    reserve_closed_port,
    send_messages,
)
from tests.reminders.helpers import list_attempts


def get_body(email, subtype):
    return email.get_body([subtype]).get_content()


@pytest.fixture
def send_email(smtp_server, senders):
    def _send_email(**fields):
        send_messages(senders["email"], build_message(Channel.EMAIL, **fields))
        return smtp_server.emails.pop()

    return _send_email


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_reminder_has_its_content_and_links_in_both_parts(send_email, subtype):
    body = get_body(send_email(reminder=build_reminder(body="With food")), subtype)

    for expected_text in ["Maya", "Tablets", "09:00", "With food", "DONE", "STOP", f"{ACKNOWLEDGE_URL}/stop"]:
        assert expected_text in body


def test_reply_address_carries_the_token(send_email):
    assert send_email(reminder=build_reminder())["Reply-To"] == f"Belfry <belfry+{TOKEN}@example.com>"


def test_no_reply_is_invited_without_a_mailbox(send_email, senders):
    senders["email"].imap_settings = None

    email = send_email(reminder=build_reminder())

    assert "Reply-To" not in email
    assert "DONE" not in get_body(email, "plain") + get_body(email, "html")


def test_one_click_unsubscribe_skips_the_next_reminder(smtp_server, reminders, client, account):
    reminders.send_reminder("email")
    [email] = smtp_server.emails

    client.post(email["List-Unsubscribe"].strip("<>"), content=str(email["List-Unsubscribe-Post"]))
    reminders.run_after(minutes=1)
    reminders.send_reminder("email")

    assert list_attempts(account) == [("email", "skipped", "opted_out")]


def test_long_unsubscribe_url_is_not_encoded(send_email):
    url = f"https://reminders.{'a' * 60}.example.com/ack/{TOKEN}/stop"

    email = send_email(reminder=build_reminder(opt_out_url=url))

    assert dict(email.raw_items())["List-Unsubscribe"] == f"<{url}>"


def test_markup_in_a_reminder_stays_text(send_email):
    markup = "<script>{{ 7 * 7 }}"
    reminder = build_reminder(sender_name=markup, title=markup, body=markup)

    html = get_body(send_email(subject=markup, reminder=reminder), "html")

    assert "<script>" not in html
    assert "&lt;script&gt;{{ 7 * 7 }}" in html


@pytest.mark.parametrize(
    "subject",
    [
        "Прими таблетки после еды 💊 " * 4 + "ok",
        "Call the plumber " * 7 + "today",
        "=?utf-8?q?a=0ABcc:_b@example.com?=",
    ],
)
def test_subject_arrives_as_typed(send_email, subject):
    assert send_email(subject=subject)["Subject"] == subject


def test_line_break_in_a_subject_adds_no_header(send_email):
    assert "Bcc" not in send_email(subject="Tablets\r\nBcc: other@example.com")


@pytest.mark.parametrize(
    ("address", "expected_recipient"),
    [("dad@bücher.de", "dad@xn--bcher-kva.de"), ("josé@example.com", "josé@example.com")],
)
def test_international_address_is_delivered(send_email, smtp_server, address, expected_recipient):
    email = send_email(address=address)

    assert (smtp_server.recipients, email["To"]) == ([expected_recipient], expected_recipient)


def test_code_in_the_html_part_signs_in(smtp_server, client):
    client.post("/auth/request", json={"address": DAD_EMAIL})
    [code] = re.findall(r">(\d{6})<", get_body(smtp_server.emails[0], "html"))

    response = client.post("/auth/verify", json={"address": DAD_EMAIL, "code": code, "device_name": "Phone"})

    assert response.status_code == 200, response.text


def test_notice_lists_each_line(send_email):
    email = send_email(subject="2 reminders need your attention", text="Belfry: First\nSecond")

    assert re.findall(r">\s*(First|Second)\s*</p>", get_body(email, "html")) == ["First", "Second"]


@pytest.mark.parametrize(
    ("reply", "expected_reason", "expected_attempt_count"),
    [
        ("451 Try again later", FailureReason.GATEWAY_UNAVAILABLE, 4),
        ("550 No such user", FailureReason.REJECTED, 1),
    ],
)
def test_refusal_is_classified_by_its_code(
    smtp_server, senders, reply, expected_reason, expected_attempt_count
):
    smtp_server.recipient_reply = reply

    [outcome] = send_messages(senders["email"], build_message(Channel.EMAIL))

    assert (outcome.reason, len(smtp_server.recipients)) == (expected_reason, expected_attempt_count)


def test_disconnect_after_the_content_is_a_timeout_and_is_not_retried(smtp_server, senders):
    smtp_server.disconnects_after_data = True

    [outcome] = send_messages(senders["email"], build_message(Channel.EMAIL))

    assert (outcome.reason, len(smtp_server.emails)) == (FailureReason.TIMEOUT, 1)


@pytest.mark.parametrize("overrides", [{"SMTP_PASSWORD": "incorrect"}, {"SMTP_SECURITY": "starttls"}])
def test_nothing_is_sent_without_login_or_required_encryption(smtp_server, monkeypatch, overrides):
    senders = create_sample_senders(monkeypatch, "dovecot", SMTP_HOST="127.0.0.1", **overrides)

    [outcome] = send_messages(senders["email"], build_message(Channel.EMAIL))

    assert isinstance(outcome, SendError)
    assert smtp_server.emails == []


def test_refused_connection_is_transient(monkeypatch):
    with reserve_closed_port() as port:
        senders = create_sample_senders(monkeypatch, "dovecot", SMTP_HOST="127.0.0.1", SMTP_PORT=port)

        [outcome] = send_messages(senders["email"], build_message(Channel.EMAIL))

    assert outcome.reason is FailureReason.GATEWAY_UNAVAILABLE
