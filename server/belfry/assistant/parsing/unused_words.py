"""The check that every card and query passes: words that could change it must not go unused."""

import re
from collections.abc import Iterator

from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import NUMBER_WORDS
from belfry.ai.names import find_names
from belfry.ai.text import MASK, Span, compile_words
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.parsing.state import ParseState

KEEP_ANSWER = "Keep it in the title"
OMIT_ANSWER = "Leave it out"
CANCEL_ANSWER = "Never mind"
REST_OF_CLAUSE = rf"(?: [^ ,;.?!{MASK}]+)*"
CONDITION_PATTERN = compile_words(
    rf"(?:if|unless|in case|provided|as long as|only when|whenever|depending){REST_OF_CLAUSE}"
)
NEGATION_PATTERN = compile_words(
    r"(?:(?:but )?not|never|except|excluding|without|apart from|other than|besides|minus"
    rf"|(?:do|does|did|is|are|was|were|has|have|wo|ca)n'?t){REST_OF_CLAUSE}"
)
REPEAT_PATTERN = compile_words(
    rf"(?:every|each|twice){REST_OF_CLAUSE}|(?:hour|dai|night|week|fortnight|month|quarter|year|annual)ly"
)
# "One" is left out because it is also a pronoun: "the next one".
NUMBER_PATTERN = compile_words(rf"[$€£]?\d+(?:[.,:/]\d+)*\w*|{'|'.join(NUMBER_WORDS[1:])}")


def _iterate_unclaimed_terms(state: ParseState) -> Iterator[Span]:
    text = state.remainder
    if not re.search(r"\w", text):
        return
    for pattern in (CONDITION_PATTERN, NEGATION_PATTERN, REPEAT_PATTERN):
        yield from (match.span() for match in pattern.finditer(text))
    yield from (name.span for name in find_names(text, state.context.known_names))
    yield from (mention.span for mention in find_mentions(text, state.context.dates))
    yield from (match.span() for match in NUMBER_PATTERN.finditer(text))


def check_unused_words(state: ParseState) -> None:
    """Raise `MissingDetailError` for a name, number, date, repeat, negation or condition that is unused."""
    for span in _iterate_unclaimed_terms(state):
        raise MissingDetailError(
            "unused_words",
            f"I couldn't use “{state.command.text[slice(*span)]}”. Can you put that part another way?",
            [OMIT_ANSWER, CANCEL_ANSWER],
            span,
        )
