"""Applies the self-corrections of dictated speech: "at 3, no wait, 4" becomes "at 4"."""

import re
from collections.abc import Sequence

from belfry.ai.context import NamedRecord
from belfry.ai.dates.vocabulary import DAY_PART, DAY_WORD, MERIDIEM, MONTH, ORDINAL_SUFFIX, SPELLED_NUMBER
from belfry.ai.text import compile_words
from belfry.assistant.extractors.amounts import CURRENCY
from belfry.assistant.extractors.channels import CHANNEL_WORD
from belfry.assistant.parsing.tagging import NAME, tag_names

CORRECTION = (
    "(?:no,? wait|wait,? no|i meant?|(?:scratch|scrap|strike|make) that|or rather|correction|hang on"
    "|(?:i )?tell a lie)"
)
# These also occur in titles, so one alone must follow punctuation or the corrected value.
INTERRUPTION = "(?:no|nope|sorry|actually|wait|oops|oh|well)"
MARKER_PATTERN = re.compile(
    rf"(?P<pause>[,.!-]| -)*(?P<words>(?: (?:{CORRECTION}|{INTERRUPTION})\b[,.!]*)+)(?: -)?"
    r"(?: not \w+,?)?(?: make it| let'?s say| say| it was| it'?s)? ",
    re.IGNORECASE,
)
PREPOSITION_PATTERN = re.compile(r" ?(?:(?:at|on|to|by|for|in|every|until) )?", re.IGNORECASE)
VALUE_END_PATTERN = re.compile(r"$|[,.?!]| (?:at|on|to|for|about|that|and|\d)", re.IGNORECASE)
NUMBER = (
    rf"(?:half (?:past )?|quarter (?:to|past) )?(?:\d+(?:[.,:]\d+)*|{SPELLED_NUMBER}(?: {SPELLED_NUMBER})?)"
)
TIME = rf"{NUMBER} ?(?:{MERIDIEM}|o'? ?clock)|(?=half|quarter|\d+:){NUMBER}|noon|midday|midnight"
QUANTITY = rf"{CURRENCY}{NUMBER}|(?:{NUMBER}|(?:half )?an?) (?:{CURRENCY}|(?:min|minute|hour|day|week)s?)"
DAY = (
    rf"(?:{DAY_WORD} )?(?:the )?\d\d?(?:{ORDINAL_SUFFIX}?(?: of)? {MONTH}|{ORDINAL_SUFFIX})"
    rf"|(?:(?:this|next|last) )?{DAY_WORD}|yesterday|(?:this|next|last) (?:week|month)"
)
ORDINAL = rf"(?:the )?\d\d?{ORDINAL_SUFFIX}"
PERSON = rf"(?:the |my )?{NAME}|me"
# Each pair is a kind of new value and the values that it can replace.
VALUE_PATTERNS = [
    (compile_words(TIME), compile_words(f"{TIME}|(?:(?<=at )|(?<=to )){NUMBER}")),
    (compile_words(f"{ORDINAL}(?!(?: of)? {MONTH})"), compile_words(ORDINAL)),
    (compile_words(DAY), compile_words(DAY)),
    (compile_words(QUANTITY), compile_words(f"{QUANTITY}|{NUMBER}")),
    (compile_words(NUMBER), compile_words(rf"{NUMBER}(?P<suffix>{MERIDIEM})?")),
    *((compile_words(words),) * 2 for words in (PERSON, f"{CHANNEL_WORD} me", CHANNEL_WORD, DAY_PART)),
]
# In "remind me on Thursday, not Wednesday", the rejected value adds nothing. In a repeat, it is an exception.
CONTRAST_PATTERN = re.compile(
    rf"remind(?!.* every )(?: .*)? (?:{DAY_WORD}|{PERSON})(?P<rejected>,? not (?:{DAY_WORD}|{PERSON})\b,?)",
    re.IGNORECASE,
)


def _replace_value(
    before: str, after: str, names: Sequence[NamedRecord], is_adjacent_only: bool
) -> tuple[str, str] | None:
    """Move the value that opens `after` over the one of its kind that ends, or is alone in, `before`."""
    after = PREPOSITION_PATTERN.sub("", after, count=1)
    tagged_before, tagged_after = (tag_names(text, names).text for text in (before, after))
    for new_pattern, old_pattern in VALUE_PATTERNS:
        new, candidates = new_pattern.match(tagged_after), list(old_pattern.finditer(tagged_before))
        if not (new and candidates):
            continue
        old = candidates[-1]
        is_alone = len(candidates) == 1 and VALUE_END_PATTERN.match(after, new.end())
        if old.end() == len(before) or (is_alone and not is_adjacent_only):
            value = after[: new.end()] + (old.groupdict().get("suffix") or "")
            return before[: old.start()] + value + before[old.end() :], after[new.end() :]
    return None


def apply_corrections(text: str, names: Sequence[NamedRecord]) -> str:
    """A correction whose target is uncertain stays in `text`, where the title check asks about it."""
    for marker in MARKER_PATTERN.finditer(text):
        is_adjacent_only = (
            not (marker["pause"] or text[: marker.start()][-1:].isdigit()) and len(marker[0].split()) == 1
        )
        parts = _replace_value(text[: marker.start()], text[marker.end() :], names, is_adjacent_only)
        if parts:
            # The time of "no, Thursday at 4" belongs to the same correction.
            has_time = re.match(rf"(?i) (?:at {NUMBER}|{TIME})", parts[1])
            parts = (has_time and _replace_value(*parts, names, is_adjacent_only=False)) or parts
            return apply_corrections("".join(parts), names)
    if contrast := CONTRAST_PATTERN.match(tag_names(text, names).text):
        return text[: contrast.start("rejected")] + text[contrast.end() :]
    return text
