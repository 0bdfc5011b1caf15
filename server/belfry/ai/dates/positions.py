"""What the words around a mention say about its role in the sentence."""

import re

from belfry.ai.dates.mentions import Mention
from belfry.ai.dates.plausibility import FOLLOWING_NOUN_PATTERN
from belfry.ai.text import Span, compile_words

LEADING_WORDS_PATTERN = re.compile(
    r"(?<!\w)(?:some ?time |at some point )?"
    r"(?:(?:due(?: date)?:?|deadline(?: is|:)?|start(?:ing|s)|beginning) )?"
    r"(?:(?:at|on|by|for|from|before|until|till?|@) ?)?(?:around )?(?:the )?$",
    re.IGNORECASE,
)


def is_preceded_by(words: str, mention: Mention, text: str) -> bool:
    """The recogniser includes some prepositions in a mention and leaves others before it."""
    pattern = compile_words(f"(?:{words})(?: the)?")
    return any(match.start() <= mention.span[0] <= match.end() + 1 for match in pattern.finditer(text))


def is_topic(mention: Mention, text: str) -> bool:
    """In "book a table for Friday tomorrow", Friday is the topic and tomorrow is the schedule."""
    return text.startswith("'s", mention.span[1]) or is_preceded_by("for|about|of", mention, text)


def extend_span(mention: Mention, text: str) -> Span:
    start, end = mention.span
    if text.startswith("'s", end):
        return start, start
    leading_words = LEADING_WORDS_PATTERN.search(text, 0, start)
    if mention.last_day:
        leading_words = compile_words("in $").search(text, 0, start) or leading_words
    return leading_words.start() if leading_words else start, end


def is_inside_title(mention: Mention, text: str) -> bool:
    """Such as the weekday of "watch Saturday Night Live tomorrow": before a noun, with no preposition."""
    is_before_noun = bool(FOLLOWING_NOUN_PATTERN.match(text, mention.span[1]))
    return is_before_noun and not is_preceded_by("at|on|by|in|next|this|tomorrow|today", mention, text)


def is_title_word(mention: Mention, text: str) -> bool:
    return is_topic(mention, text) or is_inside_title(mention, text)
