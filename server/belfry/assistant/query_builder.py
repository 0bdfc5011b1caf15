"""Fills in the typed query of a question."""

import re
from dataclasses import replace
from uuid import UUID

from dateutil.relativedelta import relativedelta

from belfry.ai.categories import CategoryProposer
from belfry.ai.dates.context import DateContext
from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.names import find_mentioned_records, match_name
from belfry.ai.text import (
    DATA_DIRECTORY,
    compile_words,
    mask_matches,
    mask_spans,
    split_keywords,
    split_words,
)
from belfry.assistant.context import KnownSpace, UserContext
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.schedules import remove_filler
from belfry.assistant.queries import (
    AgendaItemKind,
    AgendaQuery,
    BalancesQuery,
    BudgetQuery,
    NextTaskQuery,
    NoteSearchQuery,
    Query,
    QueryPeriod,
    SpendingQuery,
)

QUESTION_WORDS = split_keywords((DATA_DIRECTORY / "question_words.txt").read_text())
ITEM_KIND_PATTERNS: dict[AgendaItemKind, re.Pattern[str]] = {
    "reminder": compile_words("reminders?|reminded|to remind|remember|forget"),
    "task": compile_words("tasks?|to-?dos?|to do list|chores?"),
    "event": compile_words("events?|meetings?|appointments?"),
    "bill": compile_words("bills"),
}
OVERDUE_PATTERN = compile_words("overdue|past due|behind on")
FOLLOW_UP_PATTERN = compile_words("(?:what|how) about|(?:the )?same")
PAST_TENSE_PATTERN = compile_words("did i have|was on|happened|since")
ITEM_SEARCH_PATTERN = compile_words(
    r"(?:when(?:'?s| is| are| do| does| am)|what time|about|reminder (?:for|to))\b(.*)"
)


def _extract_period(text: str, dates: DateContext) -> tuple[QueryPeriod | None, str]:
    for mention in find_mentions(text, dates):
        if mention.day:
            last_day = dates.today if compile_words("since").search(text) else mention.last_day or mention.day
            if re.search(r"(?:last|past) \w+ (?:day|week|month)s", text, re.IGNORECASE):
                last_day = dates.today
            return QueryPeriod(first_day=mention.day, last_day=last_day), mask_spans(text, [mention.span])
    return None, text


def _extract_subject(text: str) -> str:
    """Return the words that are not part of the question's frame."""
    words = re.findall(r"[\w'&-]+", text)
    return " ".join(word for word in words if split_keywords(word) - QUESTION_WORDS or word.isdigit())


def _build_agenda_query(text: str, dates: DateContext) -> AgendaQuery:
    period, remainder = _extract_period(
        text, replace(dates, prefers_past=bool(PAST_TENSE_PATTERN.search(text)))
    )
    search = ITEM_SEARCH_PATTERN.search(remainder)
    search_text = _extract_subject(search[1]) if search else ""
    if OVERDUE_PATTERN.search(text) and not ITEM_KIND_PATTERNS["bill"].search(text):
        return AgendaQuery(
            kind="agenda", period=None, item_kind="task", search_text=None, is_overdue_only=True
        )
    item_kinds = [kind for kind, pattern in ITEM_KIND_PATTERNS.items() if pattern.search(text)]
    if not (period or item_kinds or search_text or {"upcoming", "coming", "next"} & set(split_words(text))):
        period = QueryPeriod(first_day=dates.today, last_day=dates.today)
    # "My dentist appointment" may have been saved as any kind of item.
    item_kind = item_kinds[0] if len(item_kinds) == 1 and not search_text else None
    return AgendaQuery(
        kind="agenda",
        period=period,
        item_kind=item_kind,
        search_text=search_text or None,
        is_overdue_only=False,
    )


def _find_category_id(
    text: str, space: KnownSpace, context: UserContext, proposer: CategoryProposer
) -> UUID | None:
    words = [
        word
        for word in _extract_subject(text).split()
        if space.is_personal or not split_keywords(word) <= split_keywords(space.name)
    ]
    proposal = proposer.propose_category(" ".join(words), space.categories, context.expense_history)
    return proposal.category_id if proposal else None


def _build_balances_query(text: str, context: UserContext) -> BalancesQuery:
    spaces = find_mentioned_records(text, context.shared_spaces)
    members = [member for space in spaces or context.shared_spaces for member in space.other_members]
    return BalancesQuery(
        kind="balances",
        space_id=spaces[0].id if len(spaces) == 1 else None,
        member_ids=[member.id for member in find_mentioned_records(text, members)],
    )


def build_query(text: str, kind: str, context: UserContext, proposer: CategoryProposer) -> Query:
    if kind == "agenda":
        return _build_agenda_query(text, context.dates)
    if kind == "next_task":
        return NextTaskQuery(kind="next_task")
    if kind == "note_search":
        return NoteSearchQuery(kind="note_search", search_text=_extract_subject(text))
    if kind == "balances":
        return _build_balances_query(text, context)

    period, remainder = _extract_period(text, replace(context.dates, prefers_past=True))
    space = next(iter(find_mentioned_records(remainder, context.shared_spaces)), context.personal_space)
    category_id = _find_category_id(remainder, space, context, proposer)
    if kind == "budget":
        return BudgetQuery(kind="budget", space_id=space.id, category_id=category_id)
    today = context.dates.today
    this_month = QueryPeriod(first_day=today.replace(day=1), last_day=today + relativedelta(day=31))
    return SpendingQuery(
        kind="spending", period=period or this_month, space_id=space.id, category_id=category_id
    )


def refine_query(query: Query, text: str, context: UserContext) -> Query | None:
    """Apply a follow-up such as "and last month?". Return None unless `text` is a period or a category."""
    if not isinstance(query, AgendaQuery | SpendingQuery):
        return None
    dates = replace(context.dates, prefers_past=isinstance(query, SpendingQuery))
    period, remainder = _extract_period(text, dates)
    subject = remove_filler(mask_matches(FOLLOW_UP_PATTERN, remainder))
    if not split_words(subject):
        return query.model_copy(update={"period": period}) if period else None
    if isinstance(query, AgendaQuery) or find_amounts(subject, dates.locale):
        return None
    categories = match_name(
        subject,
        [category for space in context.spaces if space.id == query.space_id for category in space.categories],
    )
    if len(categories) != 1:
        return None
    return query.model_copy(update={"period": period or query.period, "category_id": categories[0].id})
