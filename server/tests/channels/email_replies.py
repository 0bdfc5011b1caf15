from email.message import EmailMessage
from email.utils import make_msgid
from textwrap import indent

from tests.channels.helpers import DAD_EMAIL


def build_reply(original, text, subtype="plain", headers=None):
    """Return the bytes of a reply to `original`, with its quoted text in place of `{quote}`."""
    quoted_text = indent(original.get_body(["plain"]).get_content(), "> ", lambda _line: True)
    reply = EmailMessage()
    default_headers = {
        "From": DAD_EMAIL,
        "To": str(original["Reply-To"]),
        "Subject": f"Re: {original['Subject']}",
        "Message-ID": make_msgid(domain="example.com"),
    }
    for name, value in (default_headers | (headers or {})).items():
        reply[name] = value
    reply.set_content(text.replace("{quote}", f"On Friday, Belfry wrote:\n{quoted_text}"), subtype)
    return reply.as_bytes()


def build_bounce(original, action):
    """Return the bytes of a delivery status notification (RFC 3464) for `original`."""
    return f"""\
From: MAILER-DAEMON@example.com
To: belfry@example.com
Auto-Submitted: auto-replied
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mail.example.com

Final-Recipient: rfc822; {DAD_EMAIL}
Action: {action}

--part
Content-Type: text/rfc822-headers

Message-ID: {original["Message-ID"]}
Reply-To: {original["Reply-To"]}

--part--
""".encode()
