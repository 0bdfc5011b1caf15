"""Fills in the typed queries of a question, and applies a follow-up to the previous one."""

import re
from collections.abc import Callable, Sequence
from typing import Any

from belfry.ai.text import compile_words, split_keywords, split_words
from belfry.assistant.context import UserContext
from belfry.assistant.extractors.periods import claim_time_filter, get_month_period
from belfry.assistant.parsing.harmless_words import QUESTION_WORDS
from belfry.assistant.parsing.state import ParseState, create_state
from belfry.assistant.parsing.vocabulary import remove_filler
from belfry.assistant.queries import (
    BalancesQuery,
    BudgetQuery,
    NextTaskQuery,
    NoteSearchQuery,
    Query,
    SpendingQuery,
)
from belfry.assistant.questions.kinds import INDIRECT_OPENING_PATTERN
from belfry.assistant.questions.money import (
    build_balances_queries,
    build_budget_queries,
    build_spending_queries,
    claim_expense_filters,
    claim_queried_spaces,
)
from belfry.assistant.questions.people import build_attendance_queries, build_person_queries
from belfry.assistant.questions.plans import build_agenda_queries, build_free_time_queries

NOTE_REQUEST_PATTERN = compile_words(
    r"^.*\b(?:notes?|wr[io]te|down)\b.*?\b(?:about|on|with|regarding|re|mention\w*)"
)
FOLLOW_UP_PATTERN = compile_words("(?:what|how) about|(?:the )?same|the|over")


def _build_next_task_queries(state: ParseState) -> Sequence[Query]:
    """The suggestion is for now, so a question about another day gets that day's agenda."""
    attempt = ParseState(state.command, state.context)
    periods = claim_time_filter(attempt, prefers_past=False).periods
    if any(period.first_day > state.context.dates.today for period in periods):
        return build_agenda_queries(state)
    state.remainder = attempt.remainder
    return [NextTaskQuery(kind="next_task")]


def _build_note_search_queries(state: ParseState) -> list[NoteSearchQuery]:
    state.claim_all()
    words = re.findall(r"[\w'&-]+", NOTE_REQUEST_PATTERN.sub("", state.command.text))
    search_words = [word for word in words if split_keywords(word) - QUESTION_WORDS or word.isdigit()]
    return [NoteSearchQuery(kind="note_search", search_text=" ".join(search_words))]


BUILDERS_BY_KIND: dict[str, Callable[[ParseState], Sequence[Query]]] = {
    "agenda": build_agenda_queries,
    "free_time": build_free_time_queries,
    "person": build_person_queries,
    "attendance": build_attendance_queries,
    "next_task": _build_next_task_queries,
    "spending": build_spending_queries,
    "budget": build_budget_queries,
    "balances": build_balances_queries,
    "note_search": _build_note_search_queries,
}


def build_queries(kind: str, state: ParseState) -> Sequence[Query]:
    """Return one query for each separate period or person that the question names."""
    state.claim_match(INDIRECT_OPENING_PATTERN)
    return BUILDERS_BY_KIND[kind](state)


def _claim_spending_changes(query: SpendingQuery, state: ParseState) -> dict[str, Any]:
    spaces = claim_queried_spaces(state) or [
        space for space in state.context.spaces if space.id in query.space_ids
    ]
    included, excluded = claim_expense_filters(state, spaces)
    return {
        "space_ids": [space.id for space in spaces] or query.space_ids,
        "included": included if included.category_names or included.note_texts else query.included,
        "excluded": excluded if excluded.category_names or excluded.note_texts else query.excluded,
    }


def refine_query(query: Query, text: str, context: UserContext) -> Query | None:
    """Apply a follow-up such as "and last month?". Return None unless `text` is only a period or a filter."""
    if isinstance(query, NextTaskQuery | BalancesQuery | NoteSearchQuery):
        return None
    state = create_state(text, context)
    time_filter = claim_time_filter(state, prefers_past=query.kind in ("spending", "budget", "person"))
    changes: dict[str, Any] = {}
    for period in time_filter.periods:
        changes["period"] = get_month_period(period.first_day) if isinstance(query, BudgetQuery) else period
    if isinstance(query, SpendingQuery):
        changes |= _claim_spending_changes(query, state)
    elif time_filter.hours and not isinstance(query, BudgetQuery):
        changes["hours"] = time_filter.hours
    has_detail = state.remainder != state.command.text
    state.claim_matches(FOLLOW_UP_PATTERN)
    if not has_detail or len(time_filter.periods) > 1 or split_words(remove_filler(state.remainder)):
        return None
    return query.model_copy(update=changes)
