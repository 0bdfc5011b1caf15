"""The check that every card and query passes: each word is in a field, understood or harmless."""

import re
from collections.abc import Iterator, Sequence
from itertools import chain

from belfry.ai.dates.mentions import Mention
from belfry.ai.dates.positions import is_title_word
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import (
    DAY_PART,
    DAY_WORD,
    MERIDIEM,
    MONTH,
    NUMBER_WORDS,
    ORDINAL_SUFFIX,
    SMALL_NUMBER,
    WEEKDAY,
)
from belfry.ai.names import find_names
from belfry.ai.text import MASK, Span, compile_words, mask_spans
from belfry.assistant.commands import Intent, MissingDetailError
from belfry.assistant.parsing.harmless_words import is_harmless_word
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME, tag_names
from belfry.assistant.parsing.vocabulary import CLAUSE_END

KEEP_ANSWER = "Keep it in the title"
KEEP_IN_MESSAGE_ANSWER = "Keep it in the message"
OMIT_ANSWER = "Leave it out"
CANCEL_ANSWER = "Never mind"
REST_OF_CLAUSE = rf"(?: [^ ,;.?!{MASK}]+)*"
CONDITION = "(?:(?:but )?(?:only )?(?:if|whenever)|unless|in case|provided|as long as|only when|depending)"
EXCEPTION = "(?:except|excluding|apart from|other than)"
PERIOD = rf"(?:day|week|weekend|fortnight|month|{DAY_PART}|{WEEKDAY})"
# These count from another date, whereas the date parser counts from today.
RELATIVE_DAY_PATTERN = compile_words(
    rf"(?:the )?(?:{PERIOD}|one) (?:after|before)(?: that)?(?=\W*$|,| (?:to|at|instead|then|please)\b)"
    rf"|the (?:following|previous) {PERIOD}|the next (?:day|morning)"
)
TIMING_WORDS_PATTERN = compile_words(
    rf"(?:on )?(?:alternat\w+|most|some|odd|even|certain|those|working) {PERIOD}s"
    r"|on (?:school|work|week) ?(?:day|night)s|(?:at )?(?:the )?same (?:time|day)"
    rf"|(?:\d+|{SMALL_NUMBER}|noon|soon|late|early)[ -]?ish|or (?:so|thereabouts)|on the dot"
    rf"|the other {PERIOD}|(?:{PERIOD}s?|while) (?:back|ago)"
    rf"|from (?:now|then) on|(?:first|last) thing|(?<={MASK} )(?:sharp|onwards?)"
)
WORD_PATTERN = re.compile(r"\w[\w'&-]*")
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

# A title can hold any of these words ("buy 2 pints", "ask Dad if he ate"), so their position decides.
UP_TO_TITLE = rf"(?: (?!to )[^ ,;.?!{MASK}]+)*"
FRAGMENT_START = rf"(?:^|(?<=[,.;{MASK}] ))"
EMBEDDED_QUESTION_PATTERN = compile_words(
    rf"(?:ask|check|see|find out|know|confirm|decide|wonder|tell (?:me|us))(?: [^ ,;.{MASK}]+){{0,4}} $"
)
TITLE_CONDITION_PATTERN = compile_words(
    rf"(?:{CONDITION}|(?:when|once|as soon as|until) (?:i|we|you|he|she|they|it|{NAME})"
    rf"(?:'?[ms])?\b){UP_TO_TITLE}"
)
TITLE_OPTION_PATTERNS = [
    TIMING_WORDS_PATTERN,
    compile_words(
        r"(?:in|by|at|for|during|until|till|over|within|before|after|through)(?: (?!to )\w+){0,3}"
        rf" (?:\w*time|(?:day|week|month)s?|latest|earliest|payday|(?:close|end) of \w+){CLAUSE_END}"
    ),
    compile_words(
        rf"(?:{EXCEPTION}|but (?:not|don'?t|only|skip|never)"
        rf"|not (?:on|at|in|by|before|after|during|{DAY_WORD}|{NAME})"
        rf"|(?<=[,.;] )(?:not|no|don'?t|never|skip(?:ping)?))\b{UP_TO_TITLE}"
    ),
    compile_words(
        rf"(?:every|each) (?:\w+ ){{0,2}}?(?:time|often|then|min(?:ute)?|hour|day|week\w*|month|year"
        rf"|{DAY_PART}|{WEEKDAY})s?"
        r"|(?:once|twice|\w+ times) (?:an?|per) (?:hour|day|week|month|year)"
        rf"|{FRAGMENT_START}(?:twice|\w+ times|regularly)"
    ),
    compile_words(
        rf"{FRAGMENT_START}(?:(?:and|also|or|for|to|tell|invite|with(?= the)|the|my) )+{NAME}"
        r"(?: too| as well)?"
        rf"(?:{CLAUSE_END}|(?= to |:))|(?:assign(?:ed)?(?: it)? to|share (?:it )?with) (?:the )?{NAME}"
    ),
]
UNREAD_NUMBER_PATTERN = compile_words(
    rf"at \d+(?::\d+(?: ?{MERIDIEM})?| ?{MERIDIEM})"
    rf"|(?:on |by )?(?:the )?\d\d{ORDINAL_SUFFIX}? (?:of )?{MONTH}"
    rf"|(?:on|by|for|until) the \d+{ORDINAL_SUFFIX}{CLAUSE_END}"
    rf"|{FRAGMENT_START}(?:(?:and|or|at|to|until|till|for|x|-) ?)*[$€£]?"
    rf"(?:\d[\d.:]*|{SMALL_NUMBER}){ORDINAL_SUFFIX}?"
    rf"(?:{CLAUSE_END}|(?= to \D))"
)
CONNECTOR_PATTERN = compile_words("(?:and|or|again|then|until|till|starting|from|not|also)(?: on| at| in)? $")
FINAL_CLAUSE_PATTERN = re.compile(rf"{MASK}(?::| to| that| about| saying) [^,{MASK}]*[\W]*$", re.IGNORECASE)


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


def _find_unread_date(mention: Mention, text: str) -> Span | None:
    """A date is part of the title as its topic, or after a complete schedule: "at 2 about the call at 3"."""
    start, end = mention.span
    if connector := CONNECTOR_PATTERN.search(text, 0, start):
        return connector.start(), end
    final_clause = FINAL_CLAUSE_PATTERN.search(text)
    is_after_schedule = (
        final_clause
        and final_clause.start() < start
        and " and " not in text[final_clause.start() : start]
        and MASK not in text[end : end + 2]
    )
    return None if mention.duration or is_after_schedule or is_title_word(mention, text) else mention.span


def _iterate_title_terms(state: ParseState) -> Iterator[Span]:
    if not re.search(r"\w", state.title_text):
        return
    text = tag_names(state.title_text, state.context.known_names).text
    for condition in TITLE_CONDITION_PATTERN.finditer(text):
        if not EMBEDDED_QUESTION_PATTERN.search(text, 0, condition.start()):
            yield condition.span()
    for pattern in [*TITLE_OPTION_PATTERNS, *state.option_patterns]:
        yield from (match.span(pattern.groupindex.get("words", 0)) for match in pattern.finditer(text))
    mentions = find_mentions(state.title_text, state.context.dates)
    yield from filter(None, (_find_unread_date(mention, text) for mention in mentions))
    undated_text = mask_spans(text, [mention.span for mention in mentions])
    yield from (match.span() for match in UNREAD_NUMBER_PATTERN.finditer(undated_text))


def build_unused_words_error(
    state: ParseState, span: Span, answers: Sequence[str] = ()
) -> MissingDetailError:
    question = f"I couldn't use “{state.command.text[slice(*span)]}”. Can you put that part another way?"
    return MissingDetailError("unused_words", question, [*answers, OMIT_ANSWER, CANCEL_ANSWER], span)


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
    for span in _iterate_title_terms(state):
        if not is_kept_in_title(state, span):
            raise build_unused_words_error(state, span, [KEEP_ANSWER])
