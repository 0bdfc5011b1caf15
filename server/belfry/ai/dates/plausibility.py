"""Rejects words that the recogniser takes for a date although they are part of a title."""

import re

from belfry.ai.dates.vocabulary import (
    DAY_PART,
    DAY_WORD,
    MONTH,
    NOT_A_QUANTITY,
    PREPOSITION,
    SMALL_NUMBER,
    SPELLED_NUMBER,
    WEEKDAY,
)
from belfry.ai.text import Span, compile_words

PRECEDING_PREPOSITION_PATTERN = re.compile(rf"(?<!\w){PREPOSITION} (?:the )?$", re.IGNORECASE)
# Mentions that are dates or times in any position. Others ("Christmas", "May", "1/2") need a preposition.
UNAMBIGUOUS_PATTERN = re.compile(
    r"day\b|tomorrow|tonight|noon|midnight"
    r"|\b(?:next|this|last|past|in|at|ago|later|after|before|by|end|to|from)\b|right now|\d ?[ap]\.?m|\d:\d\d"
    rf"|o'? ?clock|\d+[/.-]\w+[/.-]\d|\d{{8}}|\b{MONTH}\W+\w|\w\W*{MONTH}\b"
    rf"|\b(?:mon|tues?|wed|thu|thurs?|fri)\b|\b{WEEKDAY} \w|\bthe \d+\w\w$|^(?:on|since) | eve$"
    rf"|[a-z] (?:19|20)\d\d$|^{SMALL_NUMBER} (?:fifteen|thirty|forty.five)$"
)
NAMED_DAY_PATTERN = re.compile(rf"(?:the )?{WEEKDAY}(?: {DAY_PART})?", re.IGNORECASE)
FOLLOWING_NOUN_PATTERN = re.compile(
    rf" (?!(?:{PREPOSITION}|{DAY_WORD}|{DAY_PART}|{SPELLED_NUMBER}|{MONTH}|to|with|and|or|that|the|re|of|via"
    r"|if|so|as|after|between|through|all|every|each|then|but|is|was|will|would|works|its?|i|we|please|pls"
    r"|thanks|noon|midday|lunch ?time|first|half|quarter|high|low|urgent|important|weekly|instead|too|because"
    r"|when|not|only|last|week|off|free|looks?|looking)\b)[a-z]",
    re.IGNORECASE,
)
WORK_TITLE_PATTERN = re.compile(r"\b(?:Days?|Weeks?|Months?|Years?|Hours?) (?:Later|After|Before)\b")
WORK_VERB_PATTERN = compile_words("(?:watch|rewatch|stream|read|see|rent|play) $")


def _is_part_of_name(before: str, source: str, after: str) -> bool:
    """Such as the weekday of "order Sunday roast kit", and "watch 28 Days Later"."""
    if WORK_TITLE_PATTERN.search(source) or (source.endswith("later") and WORK_VERB_PATTERN.search(before)):
        return True
    follows_word = re.search(r"[a-z] $(?<!\band )(?<!\bor )(?<!\bto )", before, re.IGNORECASE)
    return bool(
        NAMED_DAY_PATTERN.fullmatch(source)
        and follows_word
        and not PRECEDING_PREPOSITION_PATTERN.search(before)
        and FOLLOWING_NOUN_PATTERN.match(after)
    )


def is_plausible(mention_text: str, text: str, span: Span) -> bool:
    before, source, after = text[: span[0]], text[span[0] : span[1]], text[span[1] :]
    if _is_part_of_name(before, source, after):
        return False
    if re.fullmatch(r"20\d\d", mention_text) and before.lower().endswith(" in "):
        return True
    if re.search(r"[\d$€£#]$", before) or re.fullmatch(
        r"(?:(?:by|before|after|around|about) )?\d{3,4}|now", mention_text
    ):
        return False
    has_preposition = bool(PRECEDING_PREPOSITION_PATTERN.search(before))
    if re.fullmatch(SMALL_NUMBER, mention_text):
        return bool(re.match(NOT_A_QUANTITY, after))
    if re.fullmatch(r"\d+[.-]\d+", source):
        return bool(compile_words("(?:on|by|at|due) $").search(before))
    if re.fullmatch(rf"(?!24/7)\d+/\d+|{DAY_WORD}", source, re.IGNORECASE) and not re.match(r" ?\w", after):
        return not compile_words("(?:the|a|i|we|he|she|they) $").search(before)
    return has_preposition or bool(
        UNAMBIGUOUS_PATTERN.search(mention_text) and not re.fullmatch(r"\d+/\d+", source)
    )
