import smtplib
import ssl
from dataclasses import replace

import pytest
from imap_tools import MailBox
from sqlalchemy.exc import OperationalError

from belfry.channels.email.mailbox import read_email_replies
from belfry.core.database import create_database_engine
from tests.channels.email_replies import build_bounce, build_reply
from tests.channels.helpers import DAD_EMAIL
from tests.reminders.helpers import get_status, list_attempts


def count_unseen_messages():
    with MailBox("localhost").login("belfry@example.com", "CHANGE_ME_MAIL_PASSWORD") as mailbox:
        return len(mailbox.uids("UNSEEN"))


@pytest.fixture
def original(smtp_server, reminders):
    reminders.send_reminder("email")
    return smtp_server.emails.pop()


@pytest.fixture
def deliver_email(original):
    def _deliver_email(content):
        with smtplib.LMTP("127.0.0.1", 24, local_hostname="localhost") as connection:
            recipient = original["Reply-To"].addresses[0].addr_spec
            connection.sendmail(DAD_EMAIL, recipient, content.replace(b"\n", b"\r\n"))

    return _deliver_email


def test_done_reply_acknowledges(original, deliver_email, runtime, account):
    deliver_email(build_reply(original, "Done\n\n{quote}"))

    read_email_replies(runtime)

    assert list_attempts(account) == [("email", "acknowledged", None)]


@pytest.mark.parametrize(
    ("text", "headers"),
    [
        ("I am out of the office until Monday.\n\n{quote}", {}),
        ("Done!\nBack on Monday.", {"Auto-Submitted": "auto-replied"}),
    ],
)
def test_out_of_office_reply_does_not_acknowledge(original, deliver_email, runtime, account, text, headers):
    deliver_email(build_reply(original, text, headers=headers))

    read_email_replies(runtime)

    assert (get_status(account), count_unseen_messages()) == ("sending", 0)


def test_bounce_marks_the_attempt_as_failed(original, deliver_email, runtime, account):
    deliver_email(build_bounce(original, "failed"))

    read_email_replies(runtime)

    assert list_attempts(account) == [("email", "failed", "rejected")]


@pytest.mark.parametrize(
    "content",
    [b"To: =?utf-8?b?a?= <a@example.com>\n\nDONE", b"Content-Type: message/rfc822\n\n" * 2000],
    ids=["invalid base64", "deep nesting"],
)
def test_malformed_email_does_not_block_the_next_reply(original, deliver_email, runtime, account, content):
    deliver_email(content)
    deliver_email(build_reply(original, "DONE"))

    read_email_replies(runtime)

    assert (get_status(account), count_unseen_messages()) == ("acknowledged", 0)


def test_untrusted_certificate_is_refused(smtp_server, runtime, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        read_email_replies(runtime)


def test_reply_survives_a_database_outage(original, deliver_email, runtime, account, tmp_path):
    deliver_email(build_reply(original, "DONE"))
    unreachable_engine = create_database_engine(f"postgresql:///?host={tmp_path}")
    with pytest.raises(OperationalError):
        read_email_replies(replace(runtime, engine=unreachable_engine))

    read_email_replies(runtime)

    assert get_status(account) == "acknowledged"
