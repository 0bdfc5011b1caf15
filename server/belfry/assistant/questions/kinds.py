"""Recognises the questions that depend on the user's own names, which the classifier's examples lack."""

import re

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.names import find_names
from belfry.ai.text import compile_words, join_alternatives
from belfry.assistant.changes.matching import get_name_stems
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.extractors.periods import claim_time_filter
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import CALENDAR, POLITE_PREFIX
from belfry.assistant.questions.people import GROUP_QUESTION_PATTERN
from belfry.assistant.questions.plans import TO_DO_PATTERN
from belfry.assistant.questions.subjects import find_subject_records

INDIRECT_OPENING = r"(?:tell me|let me know|check|see|do you know|know|find out) (?:if|whether)"
INDIRECT_OPENING_PATTERN = compile_words(INDIRECT_OPENING)
QUESTION_OPENING = join_alternatives(
    r"(?:(?:tell me|check) )?(?:who|what|when(?! i\b)|which|how|where)(?:'?s|'ll)?",  # "tell me who's"
    INDIRECT_OPENING,
    "(?:is|are|am|was|were|has|does)(?:n'?t)?",
    r"did(?:n'?t)?(?! (?:my|the|a|some)\b[^?]*$)",  # Excludes the statement "did my run".
    "(?:do|have|will|can) (?:i|we)|will|any(?:one|body|thing)?",
    "show|summari[sz]e|find me|give me an?|free time",
)
NOT_A_REQUEST = r"(?!(?:can|could|would|will) (?:you|u)\b)"
QUESTION = join_alternatives(
    rf"{POLITE_PREFIX}{QUESTION_OPENING}\b",
    rf"{NOT_A_REQUEST}[^,.]*\?$",  # "dentist tomorrow?"
)
QUESTION_PATTERN = re.compile(QUESTION, re.IGNORECASE)
BALANCES_PATTERN = compile_words(
    "owes?|owed|owing|paid (?:me|up|yet)|pay me|paid.* back|settled|square|quits|stand with|unpaid fees"
)
SPENDING_PATTERN = compile_words(r"spen[dt]|spending|cost me|how much did (?:i|we) pay")
BUDGET_PATTERN = compile_words("budgets?|left|afford|limit|overspen[dt]|can i")
NOTE_PATTERN = compile_words("notes?|wr[io]te|jot(?:ted)?")
ATTENDING = join_alternatives(
    "coming(?! up)|going|came",
    r"confirm\w*|repl\w+|answered|responded|declined",
    "playing|joining|available|have we|do we have|said (?:yes|no)|(?:in|up) for|dropped out",
    r"be (?:at|there)|(?:turn|show)\w* up|make|come",
)
ATTENDANCE_PATTERN = compile_words(
    rf"(?:whos?|how many|any(?:one|body)|every(?:one|body))\b.*\b{ATTENDING}",  # "who has dropped out"
    r"attend\w*|rsvp\S*|headcount|numbers for",
)
COMING_PATTERN = compile_words("coming(?! up)|come|going|make it|be (?:at|there)")
CONFIRMATION_PATTERN = compile_words(r"(?:confirm|answer|respond|miss)\w*|repl(?:y|ied)")
PERSON_PATTERN = compile_words(
    r"did(?! i\b)|has|hasn'?t|if|whether|doing|getting on|keeping up|taking|ok(?:ay)?|reminders?|word|news"
    r"|heard"
)
FREE_TIME_PATTERN = compile_words(
    r"(?:i|i'm|we) (?:\w+ )?(?:free|available|busy)",  # "am I still free"
    "(?:free|spare|open) (?:time|slots?|hours?|mornings?|afternoons?|evenings?)",
    "^free|availability|gaps?|slots?|openings?",
    "(?:have|got) (?:any )?(?:time|room)",
    "(?:fit|squeeze) .*in",  # "fit a haircut in"
    "(?:day|morning|afternoon|evening|hours?|minutes|weekend|tomorrow) (?:free|clear)",
)
POSITION_PATTERN = compile_words(
    r"(?:first|next|last|earliest) (?:meeting|appointment|event|client|booking|reminder|bill)"
    r"|(?:my|which|what|any) habits?|streaks?"
)
RECORD_QUESTION_PATTERN = compile_words(
    "^(?:when|(?:at )?what (?:time|hour|day)|(?:did|have|do) i|is|how many times)"
)
MIN_REQUEST_PROBABILITY = 0.5
MIN_EVIDENCED_PROBABILITY = 0.1
MIN_UNEVIDENCED_PROBABILITY = 0.7
EVIDENCE_PATTERNS = {
    "agenda": compile_words(
        rf"{CALENDAR}|{DAY_WORD}|days?|week(?:end)?|plan\w*|remind\w*|tasks?|to.?do\w*|list|events?|meetings?"
        r"|bills|appointments?|(?:over)?due|when|coming up|upcoming"
    ),
    "next_task": compile_words("next|first|now|important|priority|urgent|focus|work on"),
    "spending": compile_words(
        r"spen[dt]\w*|expen\w+|outgoings?|costs?|money|pay|paid|how much|total|transactions?"
    ),
    "budget": BUDGET_PATTERN,
    "balances": compile_words(r"owe[sd]?|owing|balances?|settle\w*|square|debts?"),
    "note_search": NOTE_PATTERN,
}
KINDS_BY_ANSWER = {
    "My plans": "agenda",
    "Spending": "spending",
    "Budgets": "budget",
    "Balances": "balances",
    "Notes": "note_search",
}


def _find_person_kind(state: ParseState) -> str | None:
    text, context = state.command.text, state.context
    contacts = [contact for name in find_names(text, context.contacts) for contact in name.records]
    if not contacts:
        is_about_team = find_names(text, context.teams) and (
            CONFIRMATION_PATTERN.search(text) or COMING_PATTERN.search(text)
        )
        return "attendance" if is_about_team else None
    records = [record for record in context.saved_records if contacts[0].id in record.addressee_ids]
    kinds = {record.kind for record in records}
    events = [event for event in context.saved_events if event.addressee_ids]
    is_about_event = (
        compile_words("appointment|booking|meeting").search(text)
        or find_names(text, events)
        or ("reminder" not in kinds and ("event" in kinds or contacts[0].is_client))
    )
    if COMING_PATTERN.search(text) or (is_about_event and CONFIRMATION_PATTERN.search(text)):
        return "attendance"
    if is_about_event and not compile_words("reminders?").search(text):
        return "agenda" if compile_words("when|when'?s|what time|appointments?|booked").search(text) else None
    names_reminder = any(get_name_stems(record.name) & get_name_stems(text) for record in records)
    is_about_reminders = names_reminder or PERSON_PATTERN.search(text) or CONFIRMATION_PATTERN.search(text)
    return (
        "person"
        if is_about_reminders or ("reminder" in kinds and compile_words("have|got|on for|due").search(text))
        else None
    )


def _is_question(state: ParseState) -> bool:
    """Only the name tells "did my dad confirm" from "did my run"."""
    text, context = state.command.text, state.context
    subject = re.match(r"(?i)did (?:my|the) (\w+) ", text)
    return bool(QUESTION_PATTERN.match(text) or (subject and find_names(subject[1], context.known_names)))


def find_query_kind(state: ParseState, is_question: bool = False) -> str | None:
    """Return None to leave the command to the other readers and the classifier."""
    text = state.command.text
    if GROUP_QUESTION_PATTERN.match(text) and state.context.teams:
        return "attendance"
    if not (is_question or _is_question(state)) or NOTE_PATTERN.search(text):
        return None
    if BALANCES_PATTERN.search(text) and find_names(text, state.context.known_names):
        return "balances"
    if SPENDING_PATTERN.search(text):
        return None if BUDGET_PATTERN.search(text) else "spending"
    if ATTENDANCE_PATTERN.search(text) and (state.context.teams or state.context.contacts):
        return "attendance"
    if FREE_TIME_PATTERN.search(text):
        return "free_time"
    if kind := _find_person_kind(state):
        return kind
    if POSITION_PATTERN.search(text) or (
        TO_DO_PATTERN.search(text) and not compile_words("next|first|most").search(text)
    ):
        return "agenda"
    attempt = ParseState(state.command, state.context)
    claim_time_filter(attempt, prefers_past=False)
    names_record = (
        RECORD_QUESTION_PATTERN.search(text) and find_subject_records(attempt, state.context.saved_records)[0]
    )
    return "agenda" if names_record else None


def require_query_kind(state: ParseState, probabilities: dict[str, float]) -> str:
    """Return the likeliest kind that the words support, or that the classifier is sure of."""
    answer = state.command.answers.get("topic", "").capitalize()
    if kind := KINDS_BY_ANSWER.get(answer) or find_query_kind(state, is_question=True):
        return kind
    is_request = _is_question(state) or sum(probabilities.values()) >= MIN_REQUEST_PROBABILITY
    for kind in sorted(probabilities, key=lambda kind: -probabilities[kind]):
        is_evidenced = is_request and EVIDENCE_PATTERNS[kind].search(state.command.text)
        if probabilities[kind] >= (
            MIN_EVIDENCED_PROBABILITY if is_evidenced else MIN_UNEVIDENCED_PROBABILITY
        ):
            return kind
    raise MissingDetailError("topic", "What are you asking about?", KINDS_BY_ANSWER)
