"""A free-text reply reaches the owner, and the owner's answer reaches the recipient."""

import smtplib

from belfry.channels.email.mailbox import read_email_replies
from tests.channels.email_replies import build_reply
from tests.channels.helpers import DAD_EMAIL
from tests.gateways.processes import wait_until
from tests.gateways.smpp_carrier import join_segments
from tests.reminders.helpers import DAD_PHONE


def wait_for_text(carrier, destination, expected_text):
    def has_arrived():
        segments = [segment for segment in carrier.segments if segment.destination == destination]
        return segments and expected_text in join_segments(segments)

    wait_until(has_arrived)


def deliver_reply(original, text):
    with smtplib.LMTP("127.0.0.1", 24, local_hostname="localhost") as connection:
        content = build_reply(original, f"{text}\n\n{{quote}}").replace(b"\n", b"\r\n")
        connection.sendmail(DAD_EMAIL, original["Reply-To"].addresses[0].addr_spec, content)


def get_text(email):
    return email.get_body(["plain"]).get_content()


def test_conversation_through_kannel(carrier, reminders, account):
    reminders.send_reminder("sms")
    wait_for_text(carrier, DAD_PHONE, "Maya: Tablets")

    carrier.send_message(DAD_PHONE, "I feel dizzy")
    [reply] = wait_until(lambda: account.list_records("replies"))
    reminders.run_after(seconds=1)
    wait_for_text(carrier, account.user.phone, 'Dad replied: "I feel dizzy"')
    wait_for_text(carrier, DAD_PHONE, "We've passed your message on to Maya.")

    account.create_record("/direct-messages", contact_id=reply["contact_id"], channel="sms", text="On my way")
    reminders.run_after(seconds=1)
    wait_for_text(carrier, DAD_PHONE, "Maya: On my way")

    carrier.send_receipt(carrier.segments[-1], "DELIVRD")
    wait_until(lambda: account.list_records("direct_messages")[0]["result"] == "delivered")


def test_conversation_through_dovecot(smtp_server, senders, reminders, runtime, account):
    del senders["sms"]
    reminders.send_reminder("email")

    deliver_reply(smtp_server.emails.pop(), "Hi,\n\nI feel dizzy")
    read_email_replies(runtime)
    reminders.run_after(seconds=1)
    texts_by_recipient = {email["To"]: get_text(email) for email in smtp_server.emails}
    assert "I feel dizzy" in texts_by_recipient[account.user.email]
    assert "We've passed your message on to Maya." in texts_by_recipient[DAD_EMAIL]

    contact_id = account.list_records("replies")[0]["contact_id"]
    account.create_record("/direct-messages", contact_id=contact_id, channel="email", text="On my way")
    reminders.run_after(seconds=1)
    answer = smtp_server.emails.pop()
    assert (answer["To"], get_text(answer).splitlines()[0]) == (DAD_EMAIL, "Maya: On my way")

    deliver_reply(answer, "The door is open")
    read_email_replies(runtime)
    assert "The door is open" in [reply["text"] for reply in account.list_records("replies")]
