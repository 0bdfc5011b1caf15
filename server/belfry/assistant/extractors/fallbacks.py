"""Reads what happens when nobody answers: "then call", "if he doesn't reply, tell Ana"."""

import re
from dataclasses import dataclass, field

from belfry.ai.text import Span, compile_words, join_alternatives, mask_spans
from belfry.assistant.context import KnownContact
from belfry.assistant.extractors.channels import (
    CHANNEL_PHRASE,
    DELAY,
    NOT_AFTER_TITLE_WORD,
    choose_channels,
    list_channels,
    parse_gap_minutes,
)
from belfry.assistant.extractors.recipients import Recipients, read_people
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.tagging import PEOPLE, PERSON, TaggedText, tag_names
from belfry.assistant.parsing.unused_words import build_unused_words_error
from belfry.assistant.parsing.vocabulary import (
    CLAUSE_END,
    NO_ANSWER,
    OBJECT_PRONOUN,
    TEXT_END,
    THIRD_PERSON_PRONOUN,
)
from belfry.contacts.backups import Backup
from belfry.core.protocols.channel_sender import Channel

TARGET = f"(?:{PEOPLE}|{THIRD_PERSON_PRONOUN})"
CONTACTING_VERB = join_alternatives(
    "tell|alert|notify|let|message|contact|ping|warn|inform|try|send|give",
    "(?:escalate|send|pass)(?: it)? to",
)
# "try calling him"
CHANNEL_STEP = f"(?:(?:try|send|use|escalate to|follow up) )?{CHANNEL_PHRASE}(?: {TARGET})?(?: first)?"
PERSON_STEP = f"{CONTACTING_VERB} {TARGET}(?: know)?(?: {CHANNEL_PHRASE})?"  # "let Ana know by text"
STEP = rf"(?:{CHANNEL_STEP}|{PERSON_STEP})\b"
STEPS = rf"{STEP}(?:(?:,? (?:and then|and|then)|,) (?:{STEP}|{PERSON})){{0,4}}(?: instead| too| as well)?"
WAIT = rf"(?:,? {DELAY})?"
BACKUP = r"back[ -]?ups?(?: contacts?)?"
LEADING_STEPS = f"(?:{NOT_AFTER_TITLE_WORD}(?P<leading_steps>{STEPS}){WAIT}(?P<pause>[,.]|,? and)? )"
TRAILING_STEPS = f"(?:,? (?:and |then |please )*(?P<steps>{STEPS}){WAIT})"
FALLBACK_FORMS = [
    # "call me if he doesn't answer", "if no reply after 10 minutes, tell Ana"
    f"(?:(?:and|but|then) )*{LEADING_STEPS}?(?:{NO_ANSWER}|otherwise){WAIT}{TRAILING_STEPS}?",
    # "by text, then call him"
    f"(?<=, )(?:and )?then (?P<steps>{CHANNEL_PHRASE}(?: {OBJECT_PRONOUN})?){WAIT}{TEXT_END}",
    # "with Ana as his backup"
    f"(?:(?:and|with|make|use|put|add|set) )*(?P<steps>{PEOPLE})(?: down)?(?: as| is| are| am)? "
    f"(?:the |a |his |her )?{BACKUP}",
    # "backup: Ana then me", "escalate to a call"
    f"(?:(?:and|with) )?(?:{BACKUP}(?::| is| are)?|escalat(?:e|ing) to) "
    f"(?P<steps>{PEOPLE}(?:,? then {PERSON})?|{CHANNEL_PHRASE}){CLAUSE_END}",
]
FALLBACK_PATTERNS = [compile_words(form) for form in FALLBACK_FORMS]
STEP_PATTERN = compile_words(f"{STEP}|{PERSON}")
DELAY_PATTERN = compile_words(DELAY)


@dataclass(frozen=True)
class FallbackStep:
    span: Span
    people: Recipients
    channels: list[Channel]


@dataclass
class Fallbacks:
    steps: list[FallbackStep] = field(default_factory=list)
    gap_minutes: int | None = None
    states_first_channel: bool = False
    """True for "text, then call if I don't answer", and false for "call if I don't answer"."""


def _read_steps(
    match: re.Match[str], group: str, tagged: TaggedText[KnownContact], state: ParseState
) -> list[FallbackStep]:
    if not match.groupdict().get(group):
        return []
    return [
        FallbackStep(match.span(), read_people(tagged, [step.span()], state), list_channels(step[0]))
        for step in STEP_PATTERN.finditer(tagged.text, *match.span(group))
    ]


def claim_fallbacks(state: ParseState) -> Fallbacks:
    fallbacks = Fallbacks()
    tagged = tag_names(state.remainder, state.context.contacts)
    for pattern in FALLBACK_PATTERNS:
        for match in pattern.finditer(mask_spans(tagged.text, [step.span for step in fallbacks.steps])):
            leading_steps = _read_steps(match, "leading_steps", tagged, state)
            steps = leading_steps + _read_steps(match, "steps", tagged, state)
            if not steps:
                continue
            fallbacks.steps += steps
            is_separate = len(steps) > 1 and match.groupdict().get("pause")
            fallbacks.states_first_channel |= len(leading_steps) > 1 or bool(is_separate)
            if delay := DELAY_PATTERN.search(match[0]):
                fallbacks.gap_minutes = parse_gap_minutes(delay[0])
            state.claim_spans([match.span()])
    fallbacks.steps.sort(key=lambda step: step.span)
    return fallbacks


def _is_for_recipients(step: FallbackStep, recipients: Recipients) -> bool:
    is_owner_covered = recipients.includes_owner or not step.people.names_owner
    return is_owner_covered and set(step.people.contacts) <= set(recipients.contacts)


def list_later_channels(fallbacks: Fallbacks, recipients: Recipients) -> list[Channel]:
    return [
        channel
        for step in fallbacks.steps
        if _is_for_recipients(step, recipients)
        for channel in step.channels
    ]


def build_backups(fallbacks: Fallbacks, recipients: Recipients, state: ParseState) -> list[Backup]:
    """Only a reminder for a contact can have backups."""
    backups = {}
    for step in fallbacks.steps:
        if _is_for_recipients(step, recipients):
            continue
        if not recipients.contacts:
            raise build_unused_words_error(state, step.span)
        contact_ids = [contact.id for contact in step.people.contacts]
        for contact_id in [None, *contact_ids] if step.people.names_owner else contact_ids:
            channels = choose_channels(
                step.channels, contact_id is not None, contact_id is None, state.context
            )
            backups[contact_id] = Backup(contact_id=contact_id, channels=channels)
    return list(backups.values())
