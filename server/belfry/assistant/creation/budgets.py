from difflib import get_close_matches
from uuid import uuid4

from belfry.ai.context import NamedRecord
from belfry.ai.names import find_names, match_name
from belfry.ai.text import compile_words, fold_text, split_words
from belfry.assistant.cards import BudgetCard
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError
from belfry.assistant.context import KnownSpace
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.prices import claim_amount, require_amount
from belfry.assistant.extractors.recipients import require_one_record
from belfry.assistant.extractors.spaces import ALIASES_BY_CATEGORY, claim_space
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.unused_words import build_unused_words_error
from belfry.assistant.parsing.vocabulary import WORD_PATTERN

MIN_SPELLING_SIMILARITY = 0.75
AMOUNT_QUESTION = "How much is the budget for a month?"
ALIAS_PATTERNS = {name: compile_words(rf"(?:{alias})\w*") for name, alias in ALIASES_BY_CATEGORY.items()}
MONTHLY_PATTERN = compile_words(r"(?:for )?(?:a|per|each|every|this|the) month|monthly|from now on")
CEILING_PATTERN = compile_words(r"(?:don'?t|do not|not|never)(?= (?:\w+ ){0,3}(?:more than|over|exceed))")
PREVIOUS_AMOUNT_PATTERN = compile_words(r"from \W?\d[\d.,]*(?= to )|(?:instead of|not) \W?\d[\d.,]*")
# A budget is an amount for each month, so a difference or another period needs the monthly figure.
OTHER_AMOUNT_PATTERN = compile_words(
    r"(?:by|up|down|another|an extra|add(?= \S+ to )|take(?= \S+ off )) \W?\d[\d.,]*|\W?\d[\d.,]*(?: \w+)?"
    r"(?: more| less| off| over| under| extra|(?: a | per | each | every |/)(?:day|week|fortnight|year))"
    r"|\W?\d[\d.,]* (?:onto|into|from|to)(?= the | my | our )"
)
DIRECTION_PATTERN = compile_words(
    r"(?:raise|increase|bump|boost|lower|reduce|decrease|cut|drop|trim|bring|take|down)(?=.* to \W?\d)"
)
OTHER_PERIOD_PATTERN = compile_words("(?:a|per) (?:day|week|fortnight|year)|daily|weekly|yearly|annual")


def _choose_unnamed_category(state: ParseState, space: KnownSpace) -> NamedRecord:
    text = fold_text(state.remainder)
    names = [state.command.answers.get("category", "")]
    names += [name for name, pattern in ALIAS_PATTERNS.items() if pattern.search(text)]
    spellings = [fold_text(category.name) for category in space.categories]
    names += [
        name
        for word in split_words(text)
        for name in get_close_matches(word, spellings, 1, MIN_SPELLING_SIMILARITY)
        if name[0] == word[0]
    ]
    for name in names:
        if len(categories := match_name(name, space.categories)) == 1:
            return categories[0]
    raise MissingDetailError(
        "category", "Which category is the budget for?", [category.name for category in space.categories]
    )


def _accept_other_spellings(state: ParseState, names: list[str]) -> None:
    """An answered category stands for whatever the command called it."""
    for pattern in ALIAS_PATTERNS.values():
        state.claim_matches(pattern)
    spellings = [fold_text(name) for name in names]
    state.accept_spans(
        word.span()
        for word in WORD_PATTERN.finditer(state.remainder)
        if "category" in state.command.answers
        or get_close_matches(fold_text(word[0]), spellings, 1, MIN_SPELLING_SIMILARITY)
    )


def build_budget_cards(state: ParseState) -> list[BudgetCard]:
    if other_amount := OTHER_AMOUNT_PATTERN.search(state.remainder):
        raise MissingDetailError("amount", AMOUNT_QUESTION, span=other_amount.span())
    if OTHER_PERIOD_PATTERN.search(state.remainder):
        raise UnsupportedCommandError("A budget is for a month. Please ask again with the monthly amount.")
    for pattern in (MONTHLY_PATTERN, DIRECTION_PATTERN, CEILING_PATTERN, PREVIOUS_AMOUNT_PATTERN):
        state.claim_matches(pattern)
    space = claim_space(state)
    has_alias = any(pattern.search(state.remainder) for pattern in ALIAS_PATTERNS.values())
    names = [] if has_alias else find_names(state.remainder, space.categories)
    categories = [require_one_record(name, state) for name in names] or [
        _choose_unnamed_category(state, space)
    ]
    state.claim_spans(name.span for name in names)
    _accept_other_spellings(state, ["budget", *(category.name for category in categories)])
    amounts = find_amounts(state.remainder, state.context.dates.locale)
    if len(amounts) != len(categories):
        if len(names) > 1:
            raise build_unused_words_error(state, names[-1].span)
        amounts = [require_amount(state, state.remainder, AMOUNT_QUESTION)]

    cards = []
    for category, amount in zip(categories, amounts, strict=True):
        price = claim_amount(state, amount, space.currency)
        if price.currency != space.currency:
            raise MissingDetailError("amount", f"How much is that in {space.currency}?", span=amount.span)
        cards.append(
            BudgetCard(
                kind="budget",
                id=uuid4(),
                space_id=space.id,
                category_id=category.id,
                monthly_budget=price.minor_units,
            )
        )
    return cards
