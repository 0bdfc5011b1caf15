"""Removes a signature, but only if each of its lines is recognised: a postscript is part of the message."""

import re
from collections.abc import Set

from belfry.reminders.replies.interpretation.phrases import RELATIVE
from belfry.reminders.replies.interpretation.tokens import split_words
from belfry.reminders.replies.interpretation.vocabulary import SIGNATURE_WORDS, SIGNIFICANT_WORDS

PRODUCT_WORD = (
    r"(iphone|ipad|ios|android|samsung|galaxy|pixel|huawei|xperia|blackberry|motorola|apple|watch|outlook|yahoo"
    r"|gmail|aol|proton|sky|bt|e?mail|windows|verizon|at&t|t-mobile|vodafone|o2|ee|smartphone|phone|mobile"
    r"|tablet|device|wireless|app|secure|lte|pro|ultra|for|on|an?|[a-z]?[0-9]+[a-z+]?)"
)
# Some mail programs append this without a line break: "DoneSent from my Galaxy".
DEVICE_FOOTER_PATTERN = re.compile(
    rf"(sent (from|via|with|using)( my| the)?|get(?= outlook))(,? {PRODUCT_WORD})+"
    r"\.?( ?<https?://\S+>)?[ \t]*$",
    re.IGNORECASE | re.MULTILINE,
)
DISCLAIMER_PATTERN = re.compile(
    r"^\W*(confidentiality notice|disclaimer:|please consider the environment"
    r"|(this|the information (contained )?in this) (e-?mail|message)\b.{0,120}\b(confidential|privileged)).*",
    re.IGNORECASE | re.MULTILINE | re.DOTALL,
)
CLOSING_PATTERN = re.compile(
    r"--+|__+|(((kind|kindest|best|warm) )?regards|best( wishes)?|(yours )?(sincerely|faithfully))[,.]?"
    r"|((many )?thanks|thank you|cheers|love),",
    re.IGNORECASE,
)
TRAILING_CLOSING_PATTERN = re.compile(r"(regards|wishes|sincerely|faithfully),$", re.IGNORECASE)
CONTACT_DETAIL_PATTERN = re.compile(
    r"(\b(tel|telephone|phone|mobile|mob|cell|office|fax|e-?mail|web|[tmpefw])\b[.:]? *)?"
    r"(\+?\(?[0-9][0-9 ().-]{7,}[0-9]|\S+@\S+|(https?://|www\.)\S+)|\(?\b(she/her|he/him|they/them)\b\)?",
    re.IGNORECASE,
)
TRAILING_NAME_PATTERN = re.compile(r"(?<=[.,!~\u2013\u2014-]) *((?:[^\W\d_][\w'\u2019-]*\.? ?){1,3})$")
# C, K, N and Y are answers, and I starts a sentence.
INITIAL_PATTERN = re.compile(r"(?![CIKNY])[A-Z]\.?( x+)?")
# The period of an initial or honorific does not end a part.
PART_SEPARATOR_PATTERN = re.compile(r"[\n|,:()/\u2013·•]| - |(?<=\w{3})(?<!Mrs)(?<!Rev)(?<!Prof)\.")
POSTCODE_PATTERN = re.compile(r"\b([A-Z]{1,2}[0-9][A-Z0-9]? [0-9][A-Z]{2}|[A-Z]{2} [0-9]{5})$")
HONORIFICS = frozenset(("mr", "mrs", "ms", "mx", "dr", "prof", "rev"))
CONNECTIVES = frozenset(("of", "and", "at", "for", "the", "de", "van", "von"))
MAX_NAME_WORD_COUNT = 4
MAX_SIGNATURE_LINE_COUNT = 15
MAX_SIGNATURE_LINE_LENGTH = 200


def remove_signature(text: str, given_names: Set[str]) -> str:
    text = DEVICE_FOOTER_PATTERN.sub("", DISCLAIMER_PATTERN.sub("", text))
    lines = [line.strip() for line in text.splitlines() if line.strip()]
    for index in range(max(1, len(lines) - MAX_SIGNATURE_LINE_COUNT), len(lines)):
        if _is_signature(lines[index:], given_names):
            return "\n".join(lines[:index])
    text = "\n".join(lines)
    match = TRAILING_NAME_PATTERN.search(text)
    if match is None:
        return text
    unsigned_text = text[: match.start()]
    has_closing = TRAILING_CLOSING_PATTERN.search(unsigned_text) is not None
    return unsigned_text if _is_signed_name(match[1], given_names, has_closing) else text


def _is_signature(lines: list[str], given_names: Set[str]) -> bool:
    """Accept a closing, a name, contact details and business details. Capitals alone identify none."""
    has_closing = CLOSING_PATTERN.fullmatch(lines[0]) is not None
    has_contact_details = any(map(CONTACT_DETAIL_PATTERN.search, lines[1:]))
    lines = lines[1:] if has_closing else lines
    if not all(map(_is_signature_line, lines)):
        return False
    text = CONTACT_DETAIL_PATTERN.sub("", "\n".join(lines))
    parts = [part.strip() for part in PART_SEPARATOR_PATTERN.split(text) if part.strip(" .-xX")]
    has_signature_layout = has_closing or has_contact_details or len(parts) > 1
    has_name = bool(parts) and _is_signed_name(parts[0], given_names, has_signature_layout)
    details = parts[1:] if has_name else parts
    return (has_closing or has_name or has_contact_details) and all(map(_is_business_detail, details))


def _is_signed_name(text: str, given_names: Set[str], allows_unknown_surname: bool) -> bool:
    """An unknown word can be a symptom, as in "Peter Wheezy". A relative such as "Dad" has no surname."""
    if not _is_full_name(text, given_names):
        return False
    words = [word for word in split_words(text) if not re.fullmatch("[a-z]|x+", word)]
    is_relative = any(re.fullmatch(RELATIVE, word) for word in words)
    max_unknown_count = 1 if allows_unknown_surname and not is_relative else 0
    return len(set(words).difference(given_names, HONORIFICS, CONNECTIVES)) <= max_unknown_count


def _is_business_detail(text: str) -> bool:
    return not SIGNATURE_WORDS.isdisjoint(split_words(text)[-1:]) or POSTCODE_PATTERN.search(text) is not None


def _is_full_name(text: str, given_names: Set[str]) -> bool:
    if INITIAL_PATTERN.fullmatch(text):
        return True
    words = split_words(text)
    # Capitals identify no surname in a text that has no lower case.
    if not 0 < len(words) <= MAX_NAME_WORD_COUNT or text.isupper() or not _is_signature_line(text):
        return False
    has_initial = re.match(r"[A-Z]\. ?[A-Z]", text) is not None
    return words[0] in given_names or (len(words) > 1 and (words[0] in HONORIFICS or has_initial))


def _is_signature_line(line: str) -> bool:
    """Return whether `line` has only contact details and capitalised words, like a job title or address."""
    if len(line) > MAX_SIGNATURE_LINE_LENGTH:
        return False
    line = CONTACT_DETAIL_PATTERN.sub("", line)
    if re.search(r"[^\w\s.,:|&()/'\u2019\u2013·•-]", line) or SIGNIFICANT_WORDS.intersection(
        split_words(line)
    ):
        return False
    words = [word for word in re.findall(r"\w[\w'\u2019]*", line) if not re.fullmatch("x+", word)]
    is_sentence = line.isupper() and len(words) > 2
    return not is_sentence and all(not word[0].islower() or word in CONNECTIVES for word in words)
