"""Finds the conditions, repeats, people and dates that were left in a title instead of reaching a field."""

import re
from collections.abc import Iterator

from belfry.ai.dates.mentions import Mention
from belfry.ai.dates.positions import is_title_word
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import (
    DAY_PART,
    DAY_WORD,
    MERIDIEM,
    MONTH,
    ORDINAL_SUFFIX,
    SMALL_NUMBER,
    WEEKDAY,
)
from belfry.ai.text import MASK, Span, compile_words, join_alternatives, mask_spans
from belfry.ai.word_lists import EXCEPTION
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME, tag_names
from belfry.assistant.parsing.vocabulary import CLAUSE_END, CONDITION, TIMING_WORDS_PATTERN, UP_TO_TITLE

# A title can hold any of these words ("buy 2 pints", "ask Dad if he ate"), so their position decides.
CLAUSE_START = rf"(?:^|(?<=[,.;{MASK}] ))"
EMBEDDED_QUESTION_PATTERN = compile_words(
    rf"(?:ask|check|see|find out|know|confirm|decide|wonder|tell (?:me|us))(?: [^ ,;.{MASK}]+){{0,4}} $"
)
TITLE_CONDITION_PATTERN = compile_words(
    rf"(?:{CONDITION}|(?:when|once|as soon as|until) (?:i|we|you|he|she|they|it|{NAME})(?:'?[ms])?\b)"
    rf"{UP_TO_TITLE}"
)
TIME_PREPOSITION = "(?:in|by|at|for|during|until|till|over|within|before|after|through)"
TIME_NOUN = r"(?:\w*time|(?:day|week|month)s?|latest|earliest|payday|(?:close|end) of \w+)"
EXCLUSION = join_alternatives(
    EXCEPTION,
    "but (?:not|don'?t|only|skip|never)",
    f"not (?:on|at|in|by|before|after|during|{DAY_WORD}|{NAME})",  # "not Friday"
    "(?<=[,.;] )(?:not|no|don'?t|never|skip(?:ping)?)",  # "tablets, skip holidays"
)
REPEAT_UNIT = rf"(?:time|often|then|min(?:ute)?|hour|day|week\w*|month|year|{DAY_PART}|{WEEKDAY})"
PERSON_LINK = "(?:and|also|or|for|to|tell|invite|with(?= the)|the|my)"
TITLE_OPTION_PATTERNS = [
    TIMING_WORDS_PATTERN,
    compile_words(rf"{TIME_PREPOSITION}(?: (?!to )\w+){{0,3}} {TIME_NOUN}{CLAUSE_END}"),  # "before payday"
    compile_words(rf"{EXCLUSION}\b{UP_TO_TITLE}"),
    compile_words(
        rf"(?:every|each) (?:\w+ ){{0,2}}?{REPEAT_UNIT}s?",  # "every so often"
        r"(?:once|twice|\w+ times) (?:an?|per) (?:hour|day|week|month|year)",  # "several times a day"
        rf"{CLAUSE_START}(?:twice|\w+ times|regularly)",  # "[remind me] twice"
    ),
    compile_words(
        # "[at 8] and Ana too"
        f"{CLAUSE_START}(?:{PERSON_LINK} )+{NAME}(?: too| as well)?(?:{CLAUSE_END}|(?= to |:))",
        f"(?:assign(?:ed)?(?: it)? to|share (?:it )?with) (?:the )?{NAME}",  # "assign it to Ana"
    ),
]
NUMBER = rf"[$€£]?(?:\d[\d.:]*|{SMALL_NUMBER}){ORDINAL_SUFFIX}?"
UNREAD_NUMBER_PATTERN = compile_words(
    rf"at \d+(?::\d+(?: ?{MERIDIEM})?| ?{MERIDIEM})",  # "at 25:00"
    rf"(?:on |by )?(?:the )?\d\d{ORDINAL_SUFFIX}? (?:of )?{MONTH}",  # "on the 31st of February"
    rf"(?:on|by|for|until) the \d+{ORDINAL_SUFFIX}{CLAUSE_END}",  # "by the 32nd"
    # "[at 6] or 7"
    rf"{CLAUSE_START}(?:(?:and|or|at|to|until|till|for|x|-) ?)*{NUMBER}(?:{CLAUSE_END}|(?= to \D))",
)
CONNECTOR_PATTERN = compile_words("(?:and|or|again|then|until|till|starting|from|not|also)(?: on| at| in)? $")
FINAL_CLAUSE_PATTERN = re.compile(rf"{MASK}(?::| to| that| about| saying) [^,{MASK}]*[\W]*$", re.IGNORECASE)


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


def iterate_unread_options(state: ParseState) -> Iterator[Span]:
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
