"""Extracts what the sender of a reply wrote. The quoted reminder contains both DONE and STOP."""

import re

from imap_tools.message import MailMessage

from belfry.channels.email.html_text import convert_html_to_text

MAX_TEXT_LENGTH = 20_000
# Belfry is the display name of every quoted message, so these patterns work in any language.
QUOTED_HEADERS_PATTERN = re.compile(
    r"(?:(?:-{2,20} ?[^\W\d][^\n-]{5,40}-{2,20}|^_{5,100})\s*)?(?:^|(?<=-))\*?\w{1,20} ?:\*? \"?Belfry\b",
    re.MULTILINE,
)
# "On 8 Jan, Belfry <belfry@example.com> wrote:". It can be wrapped, or follow the reply after a few spaces.
ATTRIBUTION_PATTERN = re.compile(
    r"(?:^| {2,20})(?!>)(?:(?!  )[^\n]){0,120}\bBelfry\"?,?\s"
    r"(?:wrote|[<(]\s?[^\s@]{1,100}@\S{1,200}[>)][^:]{0,60}(?::\d\d[^:]{0,20})?):",
    re.MULTILINE,
)
REPLY_PREFIXES_PATTERN = re.compile(r"(?:\b(?:re|aw|sv|vs|antw|odp|res|ynt|r|fwd?) ?: *)+", re.IGNORECASE)


def extract_reply_text(email: MailMessage) -> str:
    """Return the sender's words in the subject and the unquoted body, or else the subject."""
    body = email.text if email.text.strip() else convert_html_to_text(email.html)
    body = "\n".join(line.strip() for line in body[:MAX_TEXT_LENGTH].splitlines())
    text = f"{_extract_subject_text(email.subject)}\n{_remove_quotations(body)}"
    return re.sub(r"\n{3,}", "\n\n", text).strip() or email.subject.strip()


def _remove_quotations(text: str) -> str:
    text = QUOTED_HEADERS_PATTERN.split(text, maxsplit=1)[0]
    if attribution := ATTRIBUTION_PATTERN.search(text):
        remainder = text[attribution.end() :]
        # The sender's text can follow a quotation only if its lines are marked.
        text = text[: attribution.start()] + (remainder if remainder.lstrip().startswith(">") else "")
    return "\n".join(line for line in text.splitlines() if not line.startswith(">"))


def _extract_subject_text(subject: str) -> str:
    """Belfry's own subjects have several words, and a reply repeats them after a prefix such as "Re:"."""
    leading_text, *quoted_subjects = REPLY_PREFIXES_PATTERN.split(subject.strip(), maxsplit=1)
    if leading_text:
        return "" if ":" in leading_text else leading_text.strip()
    return next(filter(str.isalpha, quoted_subjects), "")
