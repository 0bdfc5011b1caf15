"""Decides whether a command changes saved records. If it does, it never creates one."""

import re
from collections.abc import Sequence
from datetime import date

from pydantic import ValidationError

from belfry.ai.text import LIST_SEPARATOR_PATTERN, compile_words, mask_matches, mask_spans
from belfry.assistant.cards import ChangeCard, RepaymentCard
from belfry.assistant.changes.change_cards import Change, build_change_cards
from belfry.assistant.changes.destinations import claim_destination
from belfry.assistant.changes.details import claim_change
from belfry.assistant.changes.matching import Reference, get_name_stems
from belfry.assistant.changes.repayments import read_repayment_card
from belfry.assistant.changes.targets import ask_for_record, choose_records, filter_by_action, filter_by_time
from belfry.assistant.changes.unknown_verbs import read_answered_change
from belfry.assistant.changes.verbs import OPENING, Certainty, ChangeVerb, iterate_change_verbs
from belfry.assistant.commands import MissingDetailError, UnsupportedCommandError, build_task_offer
from belfry.assistant.context import SavedRecord, UserContext
from belfry.assistant.parsing.state import ParseState, create_state

MAX_LIST_LENGTH = 4
RESCHEDULING_PATTERN = compile_words("to|until|back|forward|later|earlier")
BARE_DATE_PATTERN = compile_words("again|instead|now|(?:make|put) it")
CONTACT_REMINDERS_PATTERN = compile_words("reminders|messages|texts|notifications|alerts|calls")
REMOVAL_PATTERN = re.compile(
    rf"{OPENING}(?:delete|cancel)\b(?!.*\b(?:by|before|subscription|membership)\b)", re.IGNORECASE
)
EDIT_PATTERN = re.compile(
    rf"{OPENING}(?:rename|swap|edit|change|update|increase|raise|lower|reduce|make) (?P<name>.+?)"
    r"(?: (?:to|as|by|high|low|urgent)\b.*)?$",
    re.IGNORECASE,
)


def _list_candidates(change: Change, text: str, state: ParseState) -> tuple[list[SavedRecord], str]:
    """Return the records that `text` can name, and the part of `text` that names them."""
    context = state.context
    if change.action in ("pause", "resume"):
        contacts = [SavedRecord(contact.id, contact.name, "contact") for contact in context.contacts]
        name = mask_matches(CONTACT_REMINDERS_PATTERN, text)
        references = _split_reference(name, contacts, state)
        if all(reference.required_stems and reference.find_matches() for reference in references):
            return contacts, name
    return [record for record in context.saved_records if record.kind == "bill" or not change.amount], text


def _split_reference(text: str, records: list[SavedRecord], state: ParseState) -> list[Reference]:
    """Return one reference for each record of a list such as "the invoice and the oven"."""
    whole = Reference(text, records, state.context)
    bounds = [
        0,
        *(bound for match in LIST_SEPARATOR_PATTERN.finditer(text) for bound in match.span()),
        len(text),
    ]
    if whole.find_matches() or len(bounds) > 2 * MAX_LIST_LENGTH:
        return [whole]
    parts = [
        Reference(mask_spans(text[:end], [(0, start)]), records, state.context)
        for start, end in zip(bounds[::2], bounds[1::2], strict=True)
    ]
    return parts if all(part.required_stems and part.find_matches() for part in parts) else [whole]


def _is_change_of_match(
    verb: ChangeVerb, change: Change, reference: Reference, matches: list[SavedRecord], today: date
) -> bool:
    periods = change.time_filter.periods
    if verb.certainty is Certainty.CERTAIN:
        return True
    if change.action == "complete":
        is_future = any(period.first_day > today for period in periods)
        is_named = reference.required_stems - {"pay"}
        return bool(is_named and filter_by_action(matches, "complete")) and not is_future
    if change.action == "move" and not change.destination:
        return verb.certainty is Certainty.LIKELY and reference.names_whole_record(matches[0])
    if verb.certainty is Certainty.WEAK:
        # "Maria cancelled" names her appointment, but "Dad is off on Friday" names none of his reminders.
        return any(
            reference.stems & get_name_stems(record.name)
            or (record.kind == "event" and reference.required_stems)
            for record in matches
        )
    return bool(reference.words or periods or change.time_filter.hours)


def _is_change_without_match(verb: ChangeVerb, change: Change, reference: Reference, text: str) -> bool:
    """Only a saved record is moved to a date, so "move the sofa on Friday" is not a change."""
    if verb.certainty is not Certainty.LIKELY:
        return verb.certainty is Certainty.CERTAIN
    if change.action == "move":
        return bool(change.destination and (reference.kinds or RESCHEDULING_PATTERN.search(text)))
    return bool(reference.kinds or REMOVAL_PATTERN.match(text))


def _has_bare_destination(verb: ChangeVerb, state: ParseState) -> bool:
    """In "move dentist Friday 3pm", the date is the new one unless the record is already planned for then."""
    if BARE_DATE_PATTERN.search(state.command.text):
        return True
    if verb.action != "move":
        return False
    change, text = claim_change(verb, ParseState(state.command, state.context), allows_bare_date=False)
    reference = Reference(text, state.context.saved_records, state.context)
    matches = reference.find_matches() if reference.required_stems else []
    is_named = matches and (verb.certainty is Certainty.CERTAIN or reference.names_whole_record(matches[0]))
    return bool(is_named) and not filter_by_time(matches, change.time_filter, state.context)


def _choose_similar_record(change: Change, reference: Reference, state: ParseState) -> SavedRecord:
    spans = [word.span for word in reference.words]
    name = f"“{state.command.text[spans[0][0] : spans[-1][1]]}”" if spans else "that"
    if records := filter_by_action(reference.find_similar_records(), change.action):
        choice = "this" if len(records) == 1 else "one of these"
        return ask_for_record(f"I can't find {name}. Do you mean {choice}?", records, state)
    explanation = f"I can't find {name} among your current reminders, tasks, events, habits and bills."
    raise (
        build_task_offer(explanation)
        if spans and not reference.kinds and change.action != "move"
        else UnsupportedCommandError(explanation)
    )


def _build_cards_for_verb(verb: ChangeVerb, state: ParseState) -> list[ChangeCard]:
    change, text = claim_change(verb, state, _has_bare_destination(verb, state))
    candidates, text = _list_candidates(change, text, state)
    cards = []
    for reference in _split_reference(text, candidates, state):
        if matches := reference.find_matches():
            if not _is_change_of_match(verb, change, reference, matches, state.context.dates.today):
                return []
            records = choose_records(matches, change.action, reference, change.time_filter, state)
        elif _is_change_without_match(verb, change, reference, state.command.text):
            records = [_choose_similar_record(change, reference, state)]
        else:
            return []
        for record in records:
            state.claim_spans(reference.list_used_spans(record))
            cards += build_change_cards(change, record, state)
    return cards


def _refuse_other_edit(state: ParseState) -> None:
    """Raise for an edit that has no card, such as a new name or amount."""
    edit = EDIT_PATTERN.match(state.command.text)
    if edit is None or re.match("(?i)an? ", edit["name"]):
        return
    reference = _split_reference(edit["name"], list(state.context.saved_records), state)[0]
    matches = reference.find_matches() if reference.required_stems else []
    is_move = claim_destination(ParseState(state.command, state.context), allows_bare_date=True)
    if matches and reference.names_whole_record(matches[0]) and not is_move:
        raise UnsupportedCommandError(f"I can't change that from here. Open “{matches[0].name}” to edit it.")


def read_change_cards(state: ParseState) -> Sequence[ChangeCard | RepaymentCard]:
    """Return no card, and claim nothing, if the command is not about a saved record."""
    if answered_cards := read_answered_change(state):
        return answered_cards
    if repayment := read_repayment_card(state):
        return [repayment]
    _refuse_other_edit(state)
    for verb in iterate_change_verbs(state.command.text):
        attempt = ParseState(state.command, state.context)
        if cards := _build_cards_for_verb(verb, attempt):
            state.remainder = attempt.remainder
            # A record matches only if it has every word but the fillers and the reason.
            state.accept_spans([(0, len(state.remainder))])
            return cards
    return []


def is_change_command(text: str, context: UserContext) -> bool:
    """Return whether `text` alone gives a change card, or a question about a record that it names."""
    try:
        return bool(read_change_cards(create_state(text, context)))
    except MissingDetailError as error:
        return error.detail != "intent"
    except (UnsupportedCommandError, ValidationError):
        return False
