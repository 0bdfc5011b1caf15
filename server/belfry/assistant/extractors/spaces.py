"""Reads the space and the category of an expense, a bill or a budget."""

import re

from belfry.ai.context import NamedRecord
from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.names import match_leading_name, match_name
from belfry.ai.text import MASK, compile_words
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.context import KnownSpace
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import NAME, tag_names

PHRASE_END = (
    r"(?=\W*$| ?[^\w ]| (?:for|on|at|and|with|to|is|of|due|from|starting|next|but|every|paid|split|last"
    rf"|except|{DAY_WORD})\b| \d)"
)
# "A flat white" does not name the space "Flat 4B", so a name needs a preposition or a noun of its own.
SPACE_PATTERN = compile_words(
    r"(?:(?:with|between|among|across|in|into|to|for|under|on) (?:(?:everyone|everybody) (?:in|at) )?"
    rf"(?:(?:the|my|our|whole) )*|(?<=[,({MASK}] )|(?<=\()|^){NAME}(?!')(?: space| group| expenses| account)?"
    rf"{PHRASE_END}"
    rf"|(?:the |our )?{NAME}(?:'s)?(?= (?:expense|bill|budget|groceries|shop)| \w+ (?:budget|bill))"
    rf"|(?:the|our) {NAME}'s"
)
# Other names of a whole default category. A kind of purchase, such as "coffee", is not one.
ALIASES_BY_CATEGORY = {
    "dining": "(?:eating|dining|meals) out|restaurants?",
    "groceries": "(?:food|grocery) shop(?:ping)?|grocery",
    "transport": "transportation",
    "utilities": "utility(?: bills)?",
    "health": "health ?care",
}
CATEGORY_PREPOSITION_PATTERN = re.compile(
    r"\b(?:(?:put|file|log) (?:it|that) )?(?:under|as|(?:in )?category:?(?: to| is)?|(?P<loose>in|to)) ",
    re.IGNORECASE,
)


def claim_spaces(state: ParseState) -> list[KnownSpace]:
    """Return the spaces that the command's words can name: several if the name is ambiguous."""
    tagged = tag_names(state.remainder, state.context.spaces)
    match = SPACE_PATTERN.search(tagged.text)
    if match is None:
        return []
    state.claim_spans([match.span()])
    return [space for name in tagged.list_names(match.span()) for space in name.records]


def require_one_space(spaces: list[KnownSpace], state: ParseState) -> KnownSpace:
    spaces = match_name(state.command.answers.get("space", ""), spaces) or spaces
    if len(spaces) > 1:
        raise MissingDetailError("space", "Which space is this for?", [space.name for space in spaces])
    return spaces[0]


def claim_space(state: ParseState) -> KnownSpace:
    return require_one_space(claim_spaces(state) or [state.context.personal_space], state)


def claim_category(state: ParseState, text: str, space: KnownSpace) -> NamedRecord | None:
    """Claim "under groceries" in `text`, which is all or part of `state.remainder`."""
    for preposition in CATEGORY_PREPOSITION_PATTERN.finditer(text):
        categories, length = match_leading_name(text[preposition.end() :], space.categories)
        end = preposition.end() + length
        if len(categories) == 1 and not (preposition["loose"] and re.match(r" (?!for )[a-z]", text[end:])):
            state.claim_spans([(preposition.start(), end)])
            return categories[0]
    return None
