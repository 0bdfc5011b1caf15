"""Questions about the user's own plans: the agenda and free time."""

import re
from datetime import timedelta

from belfry.ai.names import find_names
from belfry.ai.text import compile_words
from belfry.assistant.changes.destinations import claim_duration
from belfry.assistant.extractors.periods import claim_time_filter, create_period
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.queries import AgendaItemKind, AgendaPosition, AgendaQuery, FreeTimeQuery, QueryPeriod
from belfry.assistant.questions.subjects import claim_search_text, find_subject_records

LOOKBACK_PERIOD = timedelta(days=365)
ITEM_KIND_PATTERNS: dict[AgendaItemKind, re.Pattern[str]] = {
    "reminder": compile_words("reminders?|reminded|to remind|remember|forget"),
    "task": compile_words("tasks?|to-?dos?|to do list|chores?"),
    "event": compile_words("events?|meetings?|appointments?|bookings?|clients?"),
    "bill": compile_words("bills?|(?:need|have) to pay"),
    "habit": compile_words("habits?|streak"),
}
POSITION_PATTERNS: dict[AgendaPosition, re.Pattern[str]] = {
    "first": compile_words("earliest"),
    "last": compile_words("last|final|latest"),
    "next": compile_words("next"),
}
ORDINAL_PATTERN = compile_words(r"first(?! of| week| \w+day)")
OVERDUE_PATTERN = compile_words("overdue|past due|behind (?:on|with)|late|slip(?:ped)?")
TO_DO_PATTERN = compile_words(
    "(?:need|have|got|left|supposed|meant) to (?:do|get done)|needs? doing|must i do|on my plate"
)
OPEN_ITEMS_PATTERN = compile_words(
    "(?:have|has|are|is)(?:n'?t| not)(?: i)?|not(?= done| paid| finished| yet)"
)
PAST_TENSE_PATTERN = compile_words("did|was|were|happened|since")
SEARCH_PATTERN = compile_words(
    r"when(?:'?s| is| are| was| do| does| did| am)|what (?:time|hour|day|date)|when(?=\W*$)|^when|about"
    r"|reminder (?:for|to)"
)
PURPOSE_PATTERN = compile_words(r"(?:for|(?:fit|squeeze)(?: in)?) (?:an? )?\w+")
YES_NO_PATTERN = compile_words("^(?:do|did|have|has|is|are|am|any|how (?:many|often|long))|streak")


def _find_default_period(
    text: str, position: AgendaPosition | None, is_open_ended: bool, state: ParseState
) -> QueryPeriod | None:
    today = state.context.dates.today
    if position == "previous":
        return create_period(today - LOOKBACK_PERIOD, today)
    is_upcoming = is_open_ended or compile_words("upcoming|coming|next").search(text)
    return None if is_upcoming and position not in ("first", "last") else create_period(today)


def build_agenda_queries(state: ParseState) -> list[AgendaQuery]:
    text, context = state.command.text, state.context
    is_past = bool(PAST_TENSE_PATTERN.search(text))
    # Claimed first, because "the first" is also a day of the month.
    ordinal = state.claim_match(ORDINAL_PATTERN)
    time_filter = claim_time_filter(state, is_past)
    positions = [name for name, pattern in POSITION_PATTERNS.items() if state.claim_match(pattern)]
    position = "first" if ordinal else next(iter(positions), None)
    if position == "last" and is_past and not time_filter.periods:
        position = "previous"
    state.claim_match(OPEN_ITEMS_PATTERN)
    is_overdue = bool(state.claim_match(OVERDUE_PATTERN))
    is_to_do_list = bool(state.claim_match(TO_DO_PATTERN))
    kinds = [kind for kind, pattern in ITEM_KIND_PATTERNS.items() if state.claim_matches(pattern)]

    records, _ = find_subject_records(state, context.saved_records)
    names_subject = (
        SEARCH_PATTERN.search(text)
        or find_names(state.remainder, [*context.contacts, *context.teams])
        or (records and (position or YES_NO_PATTERN.search(text)))
    )
    search_text = claim_search_text(state, context.saved_records) if names_subject else None
    if search_text:
        # "My dentist appointment" may have been saved as any kind of item, but only habits have no dates.
        kinds = ["habit"] if any(record.kind == "habit" for record in records) else []
    is_overdue_only = is_overdue and kinds in ([], ["task"]) and not search_text
    default_period = _find_default_period(text, position, bool(kinds or search_text or is_overdue), state)
    return [
        AgendaQuery(
            kind="agenda",
            period=period,
            hours=time_filter.hours,
            item_kind="task" if is_overdue_only else kinds[0] if len(kinds) == 1 else None,
            search_text=search_text,
            is_overdue_only=is_overdue_only,
            position=position,
            is_to_do_list=is_to_do_list,
        )
        for period in list[QueryPeriod | None](time_filter.periods) or [default_period]
    ]


def build_free_time_queries(state: ParseState) -> list[FreeTimeQuery]:
    duration = claim_duration(state)
    time_filter = claim_time_filter(state, prefers_past=False)
    state.claim_match(compile_words("not(?= busy| booked)"))
    state.accept_spans(match.span() for match in PURPOSE_PATTERN.finditer(state.remainder))
    return [
        FreeTimeQuery(
            kind="free_time",
            period=period,
            hours=time_filter.hours,
            duration_minutes=duration // timedelta(minutes=1) if duration else None,
        )
        for period in time_filter.periods or [create_period(state.context.dates.today)]
    ]
