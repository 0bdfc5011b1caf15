"""Builds the MIME message.

It uses the `email.mime` classes because `EmailMessage` decodes encoded words that a user typed in a title,
and turns a long List-Unsubscribe URL into encoded words.
"""

from email.header import Header
from email.mime.image import MIMEImage
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate
from pathlib import Path

from belfry.channels.email.rendering import EmailBody, render_body
from belfry.channels.email.reply_addresses import build_reply_address
from belfry.core.protocols.channel_sender import OutboundMessage

LOGO_PNG = (Path(__file__).parent / "templates" / "logo.png").read_bytes()


def compose_email(
    message: OutboundMessage, to_address: str, from_address: str, mailbox_address: str | None
) -> bytes:
    """Return the serialised e-mail. `mailbox_address` is `None` if replies are not read."""
    email = _build_multipart(render_body(message, accepts_replies=mailbox_address is not None))
    if message.reminder and message.reminder.calendar_file:
        email = _attach_calendar_file(email, message.reminder.calendar_file)
    email["From"] = formataddr(("Belfry", from_address))
    # The generator writes surrogates as raw bytes, which is how SMTPUTF8 carries a non-ASCII address.
    email["To"] = to_address.encode().decode("ascii", "surrogateescape")
    email["Subject"] = _encode_subject(message.subject)
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = f"<belfry.{message.id}@{from_address.partition('@')[2]}>"
    email["Auto-Submitted"] = "auto-generated"
    email["X-Auto-Response-Suppress"] = "OOF, AutoReply"
    if content := message.reminder or message.conversation or message.invitation:
        email["List-Unsubscribe"] = f"<{content.opt_out_url}>"
        email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    if mailbox_address and (answerable_content := message.reminder or message.conversation):
        reply_address = build_reply_address(mailbox_address, answerable_content.token)
        email["Reply-To"] = formataddr(("Belfry", reply_address))
    return email.as_bytes(policy=email.policy.clone(max_line_length=None))


def _build_multipart(body: EmailBody) -> MIMEMultipart:
    logo = MIMEImage(LOGO_PNG, "png")
    logo["Content-ID"] = "<logo@belfry>"
    logo["Content-Disposition"] = "inline"
    html_with_logo = MIMEMultipart("related", type="text/html")
    html_with_logo.attach(MIMEText(body.html, "html", "utf-8"))
    html_with_logo.attach(logo)
    email = MIMEMultipart("alternative")
    email.attach(MIMEText(body.text, "plain", "utf-8"))
    email.attach(html_with_logo)
    return email


def _attach_calendar_file(body: MIMEMultipart, content: str) -> MIMEMultipart:
    attachment = MIMEText(content, "calendar", "utf-8")
    attachment.set_param("method", "PUBLISH")
    attachment.add_header("Content-Disposition", "attachment", filename="event.ics")
    return MIMEMultipart("mixed", _subparts=[body, attachment])


def _encode_subject(subject: str) -> str:
    line = " ".join(subject.split())
    needs_encoding = "=?" in line or not (line.isascii() and line.isprintable())
    return Header(line, "utf-8" if needs_encoding else "us-ascii", header_name="Subject").encode()
