"""The check that every card and query passes: each word is in a field, understood or harmless."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain

from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import NUMBER_WORDS
from belfry.ai.names import find_names
from belfry.ai.text import Span, compile_words, mask_spans
from belfry.ai.word_lists import EXCEPTION
from belfry.assistant.commands import Intent, MissingDetailError
from belfry.assistant.parsing.harmless_words import is_harmless_word
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.title_options import iterate_unread_options
from belfry.assistant.parsing.vocabulary import (
    CONDITION,
    RELATIVE_DAY_PATTERN,
    REST_OF_CLAUSE,
    TIMING_WORDS_PATTERN,
    WORD_PATTERN,
)

KEEP_ANSWER = "Keep it in the title"
KEEP_IN_MESSAGE_ANSWER = "Keep it in the message"
OMIT_ANSWER = "Leave it out"
UNCLAIMED_PATTERNS = [
    RELATIVE_DAY_PATTERN,
    TIMING_WORDS_PATTERN,
    compile_words(f"{CONDITION}{REST_OF_CLAUSE}"),
    compile_words(
        rf"(?:(?:but )?not|never|{EXCEPTION}|without|besides|minus"
        rf"|(?:do|does|did|is|are|was|were|has|have|wo|ca)n'?t){REST_OF_CLAUSE}"
    ),
    compile_words(
        rf"(?:every|each|twice){REST_OF_CLAUSE}|(?:hour|dai|night|week|fortnight|month|quarter|year|annual)ly"
    ),
]
# "One" is left out because it is also a pronoun: "the next one".
NUMBER_PATTERN = compile_words(rf"[$€£]?\d+(?:[.,:/]\d+)*\w*|{'|'.join(NUMBER_WORDS[1:])}")


def _iterate_unclaimed_terms(state: ParseState) -> Iterator[Span]:
    text = state.remainder
    if not re.search(r"\w", text):
        return
    for pattern in UNCLAIMED_PATTERNS:
        yield from (match.span() for match in pattern.finditer(text))
    yield from (name.span for name in find_names(text, state.context.known_names))
    yield from (mention.span for mention in find_mentions(text, state.context.dates))
    yield from (match.span() for match in NUMBER_PATTERN.finditer(text))


def _iterate_unknown_words(state: ParseState, intent: Intent) -> Iterator[Span]:
    words = WORD_PATTERN.finditer(mask_spans(state.remainder, state.accepted_spans))
    return (word.span() for word in words if not is_harmless_word(word[0], intent))


def build_unused_words_error(
    state: ParseState, span: Span, answers: Sequence[str] = ()
) -> MissingDetailError:
    question = f"I couldn't use “{state.command.text[slice(*span)]}”. Can you put that part another way?"
    return MissingDetailError("unused_words", question, [*answers, OMIT_ANSWER], span)


def is_kept_in_title(state: ParseState, span: Span) -> bool:
    return any(
        state.command.text[slice(*span)] in words for words in state.command.list_answers("unused_words")
    )


def reject_relative_day(state: ParseState) -> None:
    match = RELATIVE_DAY_PATTERN.search(state.remainder)
    if match:
        raise build_unused_words_error(state, match.span())


def check_unused_words(state: ParseState, intent: Intent) -> None:
    """Raise `MissingDetailError` for a word that nothing read, and for an unread option within the title."""
    for span in chain(_iterate_unclaimed_terms(state), _iterate_unknown_words(state, intent)):
        raise build_unused_words_error(state, span)
    for span in iterate_unread_options(state):
        if not is_kept_in_title(state, span):
            raise build_unused_words_error(state, span, [KEEP_ANSWER])
