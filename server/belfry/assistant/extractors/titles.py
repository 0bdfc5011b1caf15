import re

from belfry.ai.text import MASK, build_title, compile_words
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import POLITE_PREFIX_PATTERN, POLITE_SUFFIX_PATTERN

QUOTATION_PATTERN = re.compile(r""""[^"]+"|(?<!\w)'\w.*'(?!\w)""")
LINKING_WORDS_PATTERN = re.compile(
    rf"(?:^|(?<={MASK}))[ ,:-]*(?:(?:and|then|to|for|of|on|at|in|by|from|is|it'?s|the|an?|due|starting"
    rf"|please)\b[ ,:]*)+(?={MASK}|\W*$)",
    re.IGNORECASE,
)
# A title is one run of words. After a field, it can only go on with a word that links to it.
STRAY_WORDS_PATTERN = re.compile(
    rf"\w[^\w{MASK}]*{MASK}\W*\b(?!(?:with|w|at|in|on|for|about|to|that|and|from|of|re|so|because|before"
    r"|after)\b)"
    rf"(?P<words>\w(?:[^,.{MASK}]*\w)?)",
    re.IGNORECASE,
)
COMMAND_WORDS_PATTERN = compile_words(
    r"(?:(?:and|with|an?|set|add) )*(?:remind(?:ers?|ed|ing)|(?<!to )(?<!^)remind me|priority"
    r"|(?:\w+ )?tasks(?=:)|repeat(?:s|ing)?(?! prescription)|recurring"
    r"|escalat\w+|as (?:an? |the )?back-?ups?|(?:to|on|in) my (?:calendar|diary|list|tasks|notes)"
    r"|(?<=[,.] )(?:then )?(?:text|call|ring|phone|e-?mail|whatsapp|tell|notify|alert|let) "
    rf"(?:me|him|her|them|then))(?: [^ ,.{MASK}]+)*"
)


def claim_politeness(state: ParseState) -> None:
    """Also protect quoted text, in which no word is an option."""
    state.reserve_for_title(match.span() for match in QUOTATION_PATTERN.finditer(state.remainder))
    state.claim_match(POLITE_PREFIX_PATTERN)
    state.claim_match(POLITE_SUFFIX_PATTERN)


def claim_optional_title(state: ParseState, *option_patterns: re.Pattern[str], start: int = 0) -> str:
    state.claim_matches(LINKING_WORDS_PATTERN)
    return build_title(
        state.claim_title(*option_patterns, COMMAND_WORDS_PATTERN, STRAY_WORDS_PATTERN, start=start)
    )


def require_title(state: ParseState, question: str, *option_patterns: re.Pattern[str], start: int = 0) -> str:
    """The answer is appended to the command, because it may hold more than a title: "call Ana at 6"."""
    title = claim_optional_title(state, *option_patterns, start=start)
    if not any(character.isalnum() for character in title):
        raise MissingDetailError("title", question, span=state.command.end_span)
    return title
