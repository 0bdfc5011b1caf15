"""Questions about other people: their reminders, and who comes to an event."""

from datetime import timedelta

from belfry.ai.drafts.prompts import GROUP_NOUN
from belfry.ai.names import find_names
from belfry.ai.text import compile_words
from belfry.assistant.extractors.periods import claim_time_filter, create_period
from belfry.assistant.extractors.recipients import require_one_record
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.queries import AttendanceQuery, PersonQuery, QueryPeriod
from belfry.assistant.questions.subjects import claim_search_text

HISTORY_PERIOD = timedelta(days=13)
PAST_TENSE_PATTERN = compile_words("did(?:n'?t)?|was|were|has(?:n'?t)?(?!.* got)|since|came|missed")
PAST_ATTENDANCE_PATTERN = compile_words(
    "came|attended|(?:turned|showed) up",
    "did(?:n'?t| not)? (?:come|attend|(?:turn|show) up)",
    "(?<!they )(?:was|were)(?!(?: not)? (?:coming|going))",  # Excludes "who said they were playing".
)
# "did the squad confirm"
GROUP_QUESTION_PATTERN = compile_words(
    f"^(?:did|has|have|is|are) (?:the|my|our) {GROUP_NOUN}"
    "(?= (?:all )?(?:confirm|answer|respond|repl|coming))"
)
# Both answers list every outcome, so "who has not replied" needs no filter of its own.
OUTCOME_PATTERN = compile_words(
    r"not|no|yes|(?:has|have|did|is|are|ca|wo)n'?t|cannot|said|says?"
    r"|(?:confirm|answer|respond|attend|rsvp|miss|ignor)\w*'?d?|repl(?:y|ied|ies)|declined?|com(?:e|ing)|came"
    r"|mak(?:e|ing)|(?:turn|show)\w* up|dropped out|playing|joining|available|word|news|heard|headcount"
    r"|numbers|tak(?:e|en|ing)|took|remember(?:ed)?|forg[eo]t|keeping|getting|ok(?:ay)?|out|people|players"
    r"|every(?:one|body)|any(?:one|body)|they"
)


def _get_default_period(state: ParseState) -> QueryPeriod:
    today = state.context.dates.today
    if compile_words("last|lately|recently|been|often").search(state.remainder):
        return create_period(today - HISTORY_PERIOD, today)
    is_upcoming = compile_words("next|upcoming|when is|when's").search(state.remainder)
    return create_period(today, today + HISTORY_PERIOD if is_upcoming else today)


def build_person_queries(state: ParseState) -> list[PersonQuery]:
    names = find_names(state.remainder, state.context.contacts)
    contacts = [require_one_record(name, state) for name in names]
    state.claim_spans(name.span for name in names)
    time_filter = claim_time_filter(state, bool(PAST_TENSE_PATTERN.search(state.command.text)))
    periods = time_filter.periods or [_get_default_period(state)]
    state.claim_matches(OUTCOME_PATTERN)
    contact_ids = {contact.id for contact in contacts}
    search_text = claim_search_text(
        state, [record for record in state.context.saved_records if contact_ids & set(record.addressee_ids)]
    )
    return [
        PersonQuery(
            kind="person",
            contact_id=contact.id,
            period=period,
            hours=time_filter.hours,
            search_text=search_text,
        )
        for contact in contacts
        for period in periods
    ]


def build_attendance_queries(state: ParseState) -> list[AttendanceQuery]:
    context = state.context
    names = find_names(state.remainder, [*context.teams, *context.contacts])
    state.claim_spans(name.span for name in names)
    attendees = [record for name in names for record in name.records]
    if state.claim_match(GROUP_QUESTION_PATTERN):
        attendees += context.teams
    is_past = PAST_ATTENDANCE_PATTERN.search(state.command.text)
    time_filter = claim_time_filter(state, bool(is_past))
    state.claim_matches(OUTCOME_PATTERN)
    search_text = claim_search_text(state, context.saved_events)
    today = context.dates.today
    default_period = create_period(today - HISTORY_PERIOD, today) if is_past else None
    return [
        AttendanceQuery(
            kind="attendance",
            period=period,
            hours=time_filter.hours,
            attendee_ids=[attendee.id for attendee in attendees],
            search_text=search_text,
        )
        for period in list[QueryPeriod | None](time_filter.periods) or [default_period]
    ]
