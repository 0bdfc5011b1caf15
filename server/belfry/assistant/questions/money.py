"""Questions about money. A filter is a category that the user names, or else words of the expense's note."""

import re
from collections.abc import Sequence

from belfry.ai.context import NamedRecord
from belfry.ai.names import find_names
from belfry.ai.text import MASK, Span, compile_words, split_stems
from belfry.ai.word_lists import EXCEPTION
from belfry.assistant.commands import UnsupportedCommandError
from belfry.assistant.context import KnownSpace
from belfry.assistant.extractors.periods import claim_time_filter, get_month_period
from belfry.assistant.extractors.spaces import ALIASES_BY_CATEGORY
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.queries import BalancesQuery, BudgetQuery, ExpenseFilter, QueryPeriod, SpendingQuery
from belfry.assistant.questions.subjects import claim_subject

ALL_SPACES_PATTERN = compile_words(
    r"(?:all|every|both)(?: of)?(?: my| the)? (?:spaces?|accounts|groups)|everywhere"
    r"|(?:across|including) (?:everything|spaces)"
    r"|(?:including|with|and|plus) (?:the |my )?shared?s?(?! of| in)(?: spaces?| ones| costs| stuff)?"
)
PERSONAL_PATTERN = compile_words("personal(?:ly)?(?! care)")
ADDITION_PATTERN = re.compile(
    r"\b(?:includ\w+|incl|plus|counting|as well as|together with) (?:my share (?:of|in) )?"
    r"(?:the |my |our )?$",
    re.IGNORECASE,
)
TRAILING_ADDITION_PATTERN = compile_words("included|too|as well|combined")
EXCLUSION_WORD = (
    rf"not (?:counting|including)|{EXCEPTION}|exclude|excl|without|aside from|besides|minus|non|barring"
    r"|(?<!the )(?<!a )bar(?= \w)|but not|but|ignoring|leav(?:e|ing) out"
)
EXCLUSION_PATTERN = compile_words(EXCLUSION_WORD)
SPACE_EXCLUSION_PATTERN = re.compile(rf"\b(?:{EXCLUSION_WORD}) (?:the |my |our )?$", re.IGNORECASE)
SUBJECT_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in [
        r"\b(?:did|does|do|has|have) (?!i\b|we\b)(.+) cost",
        r"\b(?:on|at|for|in|to|about|with)\b(.+)",
        r"([\w' &-]+?) (?:spending|expenses|costs|total)\b",
        r"^(\w+) spend\b",
    ]
]
ITEM_PATTERN = re.compile(rf"(?:(?!\b(?:and|or|plus|vs|versus)\b)[^,+/{MASK}])+|\w+", re.IGNORECASE)


def claim_queried_spaces(state: ParseState) -> list[KnownSpace]:
    """Return no space if the question names none."""
    context = state.context
    if state.claim_match(ALL_SPACES_PATTERN):
        state.claim_match(PERSONAL_PATTERN)
        return [context.personal_space, *context.shared_spaces]
    includes_personal = bool(state.claim_match(PERSONAL_PATTERN))
    spaces = []
    for name in find_names(state.remainder, context.shared_spaces):
        before = state.remainder[: name.span[0]]
        exclusion = SPACE_EXCLUSION_PATTERN.search(before)
        modifier = exclusion or ADDITION_PATTERN.search(before)
        state.claim_spans([(modifier.start() if modifier else name.span[0], name.span[1])])
        includes_personal |= bool(modifier or TRAILING_ADDITION_PATTERN.search(state.remainder))
        spaces += [] if exclusion else name.records
    return [context.personal_space, *spaces] if includes_personal else spaces


def _claim_category_names(state: ParseState, categories: Sequence[NamedRecord], start: int) -> list[str]:
    names = []
    # Aliases are claimed first, so that "food shopping" is not Shopping.
    for name in sorted(
        {category.name for category in categories},
        key=lambda name: (name.lower() not in ALIASES_BY_CATEGORY, -len(name), name),
    ):
        spelling = r"\W+(?:and )?".join(f"{re.escape(stem)}s?" for stem in split_stems(name))
        pattern = "|".join(filter(None, [ALIASES_BY_CATEGORY.get(name.lower()), re.escape(name), spelling]))
        if match := compile_words(pattern).search(state.remainder, start):
            state.claim_spans([match.span()])
            names.append((match.start(), name))
    return [name for _, name in sorted(names)]


def _claim_note_texts(state: ParseState, span: Span) -> list[str]:
    items = list(ITEM_PATTERN.finditer(state.remainder, *span))
    return list(filter(None, (claim_subject(state, item.span()) for item in items)))


def claim_expense_filters(state: ParseState, spaces: list[KnownSpace]) -> tuple[ExpenseFilter, ExpenseFilter]:
    """Return what the question includes, and what it excludes."""
    categories = [category for space in spaces for category in space.categories]
    exclusion = state.claim_match(EXCLUSION_PATTERN)
    exclusion_start = exclusion.end() if exclusion else len(state.remainder)
    excluded = ExpenseFilter(
        category_names=_claim_category_names(state, categories, exclusion_start),
        note_texts=_claim_note_texts(state, (exclusion_start, len(state.remainder))),
    )
    category_names = _claim_category_names(state, categories, 0)
    subjects = filter(None, [pattern.search(state.remainder) for pattern in SUBJECT_PATTERNS])
    note_texts = [text for subject in subjects for text in _claim_note_texts(state, subject.span(1))]
    return ExpenseFilter(category_names=category_names, note_texts=note_texts), excluded


def _claim_periods(state: ParseState) -> list[QueryPeriod]:
    return claim_time_filter(state, prefers_past=True).periods or [
        get_month_period(state.context.dates.today)
    ]


def build_spending_queries(state: ParseState) -> list[SpendingQuery]:
    periods = _claim_periods(state)
    spaces = claim_queried_spaces(state) or [state.context.personal_space]
    included, excluded = claim_expense_filters(state, spaces)
    space_ids = [space.id for space in spaces]
    return [
        SpendingQuery(
            kind="spending", period=period, space_ids=space_ids, included=included, excluded=excluded
        )
        for period in periods
    ]


def build_budget_queries(state: ParseState) -> list[BudgetQuery]:
    state.claim_match(compile_words("monthly"))
    periods = _claim_periods(state)
    if any((period.last_day - period.first_day).days > 31 for period in periods):
        raise UnsupportedCommandError("Budgets are monthly. Ask me about one month at a time.")
    spaces = claim_queried_spaces(state) or [state.context.personal_space]
    names = _claim_category_names(state, [category for space in spaces for category in space.categories], 0)
    return [
        BudgetQuery(
            kind="budget", period=get_month_period(period.first_day), space_id=space.id, category_names=names
        )
        for period in periods
        for space in spaces
    ]


def build_balances_queries(state: ParseState) -> list[BalancesQuery]:
    context = state.context
    spaces = [space for space in claim_queried_spaces(state) if not space.is_personal]
    # A client can also be a member of a space.
    clients = find_names(state.remainder, context.clients)
    members = find_names(
        state.remainder,
        [member for space in spaces or context.shared_spaces for member in space.other_members],
    )
    state.claim_spans(name.span for name in members)
    contacts = find_names(state.remainder, context.contacts)
    state.claim_spans(name.span for name in contacts)
    state.claim_matches(compile_words("(?:has|have)(?:n'?t| not)|right now|today"))
    return [
        BalancesQuery(
            kind="balances",
            space_id=spaces[0].id if len(spaces) == 1 else None,
            member_ids=list(dict.fromkeys(member.id for name in members for member in name.records)),
            contact_ids=list(
                dict.fromkeys(contact.id for name in [*clients, *contacts] for contact in name.records)
            ),
        )
    ]
