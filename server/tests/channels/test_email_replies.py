import pytest
from imap_tools import MailMessage

from belfry.channels.email.mailbox import handle_email
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.replies.answer_sending import resend_answers
from tests.channels.email_replies import build_bounce, build_reply
from tests.channels.helpers import DAD_EMAIL, TOKEN, ReminderDriver
from tests.reminders.helpers import get_status, list_attempts


@pytest.fixture
def original(smtp_server, reminders):
    reminders.send_reminder("email", "sms")
    return smtp_server.emails.pop()


@pytest.fixture
def read_email(runtime):
    return lambda content: handle_email(runtime, MailMessage.from_bytes(content), "belfry@example.com")


@pytest.fixture
def receive_email(read_email, runtime, clock):
    """Read an e-mail, and send the answer to it."""

    def _receive_email(content):
        read_email(content)
        clock.advance_time(seconds=1)
        resend_answers(runtime, Channel.EMAIL)

    return _receive_email


def test_reading_a_reply_does_not_wait_for_the_mail_server(original, read_email, smtp_server, account):
    read_email(build_reply(original, "DONE"))

    assert (get_status(account), smtp_server.emails) == ("acknowledged", [])


@pytest.mark.parametrize(
    ("text", "subtype"),
    [
        ("Done, thanks!\n\nSent from my phone\n\n{quote}", "plain"),
        ("{quote}\n\ndone", "plain"),
        (
            "<head><title>Re</title></head><div>Do<b>ne</b>&nbsp;<br>Dad</div><blockquote>STOP</blockquote>",
            "html",
        ),
    ],
    ids=["above the quote", "below the quote", "HTML only"],
)
def test_done_acknowledges(original, receive_email, account, text, subtype):
    receive_email(build_reply(original, text, subtype))

    assert get_status(account) == "acknowledged"


@pytest.mark.parametrize(
    ("text", "subtype"),
    [
        ("{quote}", "plain"),
        ("> DONE", "plain"),
        ("Not yet\ndone", "plain"),
        ("<blockquote>DONE</blockquote>", "html"),
        ("<p>Done\nnothing yet</p>", "html"),
    ],
)
def test_quoted_or_qualified_keyword_does_not_acknowledge(original, receive_email, account, text, subtype):
    receive_email(build_reply(original, text, subtype))

    assert get_status(account) == "sending"


@pytest.mark.parametrize(
    "headers",
    [
        {"Auto-Submitted": "auto-replied"},
        {"Precedence": "auto_reply"},
        {"X-Autoreply": "yes"},
        {"Return-Path": "<>"},
        {"To": f"belfry+{TOKEN}@example.com"},
    ],
    ids=str,
)
def test_automatic_reply_or_unknown_token_has_no_effect(
    original, receive_email, smtp_server, account, headers
):
    receive_email(build_reply(original, "DONE", headers=headers))

    assert (get_status(account), smtp_server.emails) == ("sending", [])


@pytest.mark.parametrize("text", ["I have fallen", "DONE", "STOP"])
def test_email_without_a_token_is_only_forwarded(original, receive_email, account, text):
    receive_email(build_reply(original, text, headers={"To": "belfry@example.com"}))

    [reply] = account.list_records("replies")
    assert (reply["text"], reply["outcome"], reply["is_sender_verified"]) == (text, "forwarded", False)


def test_strangers_email_is_neither_forwarded_nor_answered(original, receive_email, smtp_server, account):
    headers = {"From": "stranger@example.com", "To": "belfry@example.com"}

    receive_email(build_reply(original, "Cheap watches", headers=headers))

    assert (account.list_records("replies"), smtp_server.emails) == ([], [])


def test_ok_to_belfrys_answer_does_not_acknowledge(original, receive_email, smtp_server, account):
    receive_email(build_reply(original, "I have run out"))

    receive_email(build_reply(smtp_server.emails.pop(), "ok"))

    assert get_status(account) == "sending"


def test_answer_goes_to_the_recipient_whatever_the_from_header(original, receive_email, smtp_server):
    receive_email(build_reply(original, "DONE", headers={"From": "other@example.com"}))

    assert [email["To"] for email in smtp_server.emails] == [DAD_EMAIL]


def test_reply_that_is_read_twice_is_answered_once(original, receive_email, smtp_server):
    reply = build_reply(original, "DONE")

    receive_email(reply)
    receive_email(reply)

    assert len(smtp_server.emails) == 1


@pytest.mark.parametrize(
    ("keywords", "expected_attempt"),
    [(["STOP"], ("email", "skipped", "opted_out")), (["STOP", "START"], ("email", "queued", None))],
)
def test_stop_and_start_decide_the_next_reminder(
    original, receive_email, reminders, account, keywords, expected_attempt
):
    for keyword in keywords:
        receive_email(build_reply(original, keyword))
    reminders.run_after(minutes=1)
    reminders.send_reminder("email")

    assert list_attempts(account) == [expected_attempt]


def test_stop_does_not_cover_other_senders(original, receive_email, runtime, other_account):
    receive_email(build_reply(original, "STOP"))

    ReminderDriver(runtime, other_account).send_reminder("email")

    assert list_attempts(other_account) == [("email", "queued", None)]


@pytest.mark.parametrize(
    ("action", "expected_attempts"),
    [
        ("failed", [("email", "failed", "rejected"), ("sms", "queued", None)]),
        ("delayed", [("email", "queued", None)]),
    ],
)
def test_only_a_permanent_bounce_starts_the_next_channel(
    original, receive_email, reminders, account, action, expected_attempts
):
    receive_email(build_bounce(original, action))
    reminders.run_after(seconds=1)

    assert list_attempts(account) == expected_attempts


def test_bounce_with_a_replaced_message_id_is_matched_by_its_reply_address(original, receive_email, account):
    original.replace_header("Message-ID", "<0100018c@provider.example>")

    receive_email(build_bounce(original, "failed"))

    assert list_attempts(account) == [("email", "failed", "rejected")]
