"""Reads the mail that comes back: replies, automatic responses and bounces."""

import re
from email.message import Message
from uuid import UUID

from imap_tools.message import MailMessage

from belfry.channels.email.html_text import convert_html_to_text

AUTO_REPLY_HEADERS = ("X-Autoreply", "X-Autorespond")
AUTO_REPLY_PRECEDENCES = {"auto_reply", "bulk", "junk", "list"}
MESSAGE_ID_PATTERN = re.compile(rb"<belfry\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@")


def is_automatic(email: Message) -> bool:
    """Return whether a program sent `email`, by RFC 3834 or by the older headers of vacation responders."""
    return (
        str(email.get("Auto-Submitted", "no")).strip().lower() != "no"
        or str(email.get("Precedence", "")).strip().lower() in AUTO_REPLY_PRECEDENCES
        or str(email.get("Return-Path", "")).strip() == "<>"
        or any(name in email for name in AUTO_REPLY_HEADERS)
    )


def find_bounced_attempt_id(email: Message) -> UUID | None:
    """Return the attempt whose permanent failure `email` reports, in the format of RFC 3464."""
    if email.get_content_type() != "multipart/report":
        return None
    if not any(str(part.get("Action", "")).lower().startswith("failed") for part in email.walk()):
        return None
    match = MESSAGE_ID_PATTERN.search(email.as_bytes())
    return UUID(match[1].decode()) if match else None


def extract_first_line(email: MailMessage) -> str:
    """Return the first line that the sender wrote. The quoted reminder contains both DONE and STOP."""
    text = email.text if email.text.strip() else convert_html_to_text(email.html)
    lines = [line for line in map(str.strip, text.splitlines()) if line]
    for line, next_line in zip(lines, [*lines[1:], ""], strict=False):
        is_attribution = line.endswith(":") and next_line.startswith(">")
        if not line.startswith(">") and not is_attribution:
            return line
    return ""
