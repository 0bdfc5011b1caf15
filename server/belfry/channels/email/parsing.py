"""Reads the mail that comes back: replies, automatic responses and bounces."""

import re
from email.message import Message
from uuid import UUID

from belfry.channels.inbound import MediaKind

AUTO_REPLY_HEADERS = ("X-Autoreply", "X-Autorespond")
AUTO_REPLY_PRECEDENCES = {"auto_reply", "bulk", "junk", "list"}
MESSAGE_ID_PATTERN = re.compile(rb"<belfry\.([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@")
REPLY_TO_PATTERN = re.compile(rb"^Reply-To:[^<]{0,100}<([!-=?-~]{1,300})>", re.IGNORECASE | re.MULTILINE)
MEDIA_KINDS_BY_MAIN_TYPE = {"image": MediaKind.IMAGE, "audio": MediaKind.AUDIO, "video": MediaKind.VIDEO}


def is_automatic(email: Message) -> bool:
    """Return whether a program sent `email`, by RFC 3834 or by the older headers of vacation responders."""
    return (
        str(email.get("Auto-Submitted", "no")).strip().lower() != "no"
        or str(email.get("Precedence", "")).strip().lower() in AUTO_REPLY_PRECEDENCES
        or str(email.get("Return-Path", "")).strip() == "<>"
        or any(name in email for name in AUTO_REPLY_HEADERS)
    )


def is_report(email: Message) -> bool:
    """Return whether `email` is a delivery status or read receipt, in the format of RFC 6522."""
    return email.get_content_type() == "multipart/report"


def reports_permanent_failure(report: Message) -> bool:
    return any(str(part.get("Action", "")).lower().startswith("failed") for part in report.walk())


def find_original_message_id(report: Message) -> UUID | None:
    match = MESSAGE_ID_PATTERN.search(report.as_bytes())
    return UUID(match[1].decode()) if match else None


def list_original_reply_addresses(report: Message) -> list[str]:
    """Reply-To identifies the original if the provider replaced its Message-ID, as Amazon SES does."""
    return [address.decode("ascii") for address in REPLY_TO_PATTERN.findall(report.as_bytes())]


def find_attachment_kind(email: Message) -> MediaKind | None:
    """Images that the HTML embeds, such as the logos of a signature or quotation, are not attachments."""
    for part in email.walk():
        is_embedded = "Content-ID" in part and part.get_content_disposition() != "attachment"
        if part.get_filename() and not is_embedded and "signature" not in part.get_content_subtype():
            return MEDIA_KINDS_BY_MAIN_TYPE.get(part.get_content_maintype(), MediaKind.FILE)
    return None
