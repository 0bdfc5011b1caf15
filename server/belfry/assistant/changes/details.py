"""Claims the details of a change, which leaves the words that name its record."""

import re

from belfry.ai.dates.recognizer import find_mentions
from belfry.ai.dates.vocabulary import SPELLED_NUMBER
from belfry.ai.names import find_names
from belfry.ai.text import Span, compile_words, copy_spans, mask_spans
from belfry.assistant.changes.change_cards import Change
from belfry.assistant.changes.destinations import claim_destination, claim_months_from_today
from belfry.assistant.changes.matching import Reference
from belfry.assistant.changes.verbs import ChangeVerb
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.periods import claim_time_filter
from belfry.assistant.parsing.state import ParseState

REASON_PATTERN = re.compile(
    r"(?:[,.]| -| because| since| as| while| cos),? (?:i(?! meant?\b)|we|he|she|they|it|there|my \w+ \w+s)"
    r"(?:'?(?:m|s|re|ve|ll))?\b.*",
    re.IGNORECASE,
)
NEUTRAL_PATTERN = compile_words(
    "to[- ]do(?: list)?|(?:due )?date|deadline|for (?:now|good)|until further notice|a (?:bit|while)"
    "|(?:at )?(?:the )?same (?:time|day)"
)
RECORD_PRONOUN_PATTERN = compile_words(r"it|that|them|the (?:reminder|task|event|appointment|habit|bill)\W*$")
EFFORT_PATTERN = compile_words(rf"(?:for )?(?:\d+|{SPELLED_NUMBER}) ?(?:min(?:ute)?s?|hours?|km?|miles?)")


def _claim_opening(end: int, state: ParseState) -> None:
    """Keep what the command refers back to: "Dad is away until Friday, pause his reminders"."""
    context, opening, rest = state.context, state.remainder[:end], state.remainder[end:]
    kept_spans = [mention.span for mention in find_mentions(opening, context.dates)]
    kept_spans += [
        match.span()
        for match in compile_words(r"(?:until|till?)(?: the \d\w+)?|for \w+ (?:day|week)s?").finditer(opening)
    ]
    kept_spans += [name.span for name in find_names(opening, context.contacts)]
    own_reference = Reference(rest, context.saved_records, context)
    if RECORD_PRONOUN_PATTERN.search(rest) or not own_reference.find_similar_records():
        reference = Reference(opening, context.saved_records, context)
        records = reference.find_similar_records()
        kept_spans += [span for record in records for span in reference.list_used_spans(record)]
    state.claim_spans(word.span() for word in re.finditer(r"[\w']+", mask_spans(opening, kept_spans)))


def _find_name_spans(state: ParseState) -> list[Span]:
    """A whole name, such as "Friday drinks", states no date or amount."""
    text = state.remainder.lower()
    names = {record.name.lower() for record in state.context.saved_records if " " in record.name}
    matches = (compile_words(re.escape(name)).search(state.remainder) for name in names if name in text)
    return [match.span() for match in matches if match]


def claim_change(verb: ChangeVerb, state: ParseState, allows_bare_date: bool) -> tuple[Change, str]:
    """Return the change, and the command's text with everything but the record's name masked."""
    action = verb.action
    state.claim_spans(verb.spans)
    if verb.opening_end:
        _claim_opening(verb.opening_end, state)
    name_spans = _find_name_spans(state)
    state.claim_spans(name_spans)
    state.claim_matches(NEUTRAL_PATTERN)
    destination = claim_months_from_today(state) if action == "pause" else None
    if destination is None and action in ("move", "snooze", "pause"):
        destination = claim_destination(state, allows_bare_date)
    if action == "complete":
        state.claim_match(EFFORT_PATTERN)
    time_filter = claim_time_filter(state, prefers_past=action == "complete")
    amounts = find_amounts(state.remainder, state.context.dates.locale)[:1] if action == "complete" else []
    state.claim_spans(amount.span for amount in amounts)

    text = copy_spans(REASON_PATTERN.sub("", state.remainder), state.command.text, name_spans)
    return Change(action, time_filter, destination, next(iter(amounts), None)), text
