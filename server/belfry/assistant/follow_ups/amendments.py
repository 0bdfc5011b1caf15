"""Applies a follow-up such as "make it 6pm" to the open card.

A message is an amendment only if the card's fields claim all of its words.
"""

import re

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.drafts.composer import compose_drafts
from belfry.ai.names import find_mentioned_records, match_name
from belfry.ai.text import build_title, compile_words
from belfry.assistant.alerts.builder import TONE_PATTERN, find_tone
from belfry.assistant.cards import (
    BillCard,
    BudgetCard,
    Card,
    CardFields,
    ChangeCard,
    EventCard,
    ExpenseCard,
    HabitCard,
    NoteCard,
    ReminderCard,
    RepaymentCard,
    TaskCard,
    TeamAlertCard,
)
from belfry.assistant.context import UserContext
from belfry.assistant.creation.habits import claim_weekly_count, list_habit_weekdays
from belfry.assistant.creation.notes import build_checklist
from belfry.assistant.creation.tasks import claim_priority
from belfry.assistant.extractors.amounts import find_amounts
from belfry.assistant.extractors.channels import (
    CHANNEL_PATTERN,
    choose_channels,
    claim_channels,
    claim_urgency,
    list_channels,
)
from belfry.assistant.extractors.fallbacks import build_backups, claim_fallbacks, list_later_channels
from belfry.assistant.extractors.recipients import Recipients, claim_only_name
from belfry.assistant.extractors.schedules import BARE_HOUR_PATTERN, claim_schedule, reject_several_times
from belfry.assistant.follow_ups.money_amendments import (
    claim_bill_changes,
    claim_budget_changes,
    claim_expense_changes,
    claim_repayment_changes,
)
from belfry.assistant.follow_ups.rescheduling import claim_destination_changes, claim_schedule_changes
from belfry.assistant.parsing.state import ParseState, create_state
from belfry.assistant.parsing.vocabulary import NO_ANSWER, RELATIVE_DAY_PATTERN, remove_filler
from belfry.core.protocols.channel_sender import Channel
from belfry.planner.tasks.models import TaskPriority

AMENDMENT_OPENING_PATTERN = compile_words(
    r"^(?:(?:no|oh|oops|sorry|wait|actually|please|can you|could you)\W+)*(?:(?:make|change|move|set|switch"
    r"|push|put) (?:it|that|this|the (?:time|date|day|amount|priority|category|tone))(?: to)?|change to"
    r"|move to|(?:it|that) (?:was|should be)|i meant|actually|no,? wait)"
)
CONTRAST_PATTERN = compile_words(f"instead|too|as well|backup|{NO_ANSWER}")
DIFFERENCE_PATTERN = compile_words(
    r"later|earlier|[\d.]+(?: \w+)? more|add \W?[\d.]+|by (?:half )?\w+ (?:min|hour|day|week)\w*"
)
CARD_REFERENCE_PATTERN = compile_words(
    r"instead|rather|the same|(?:later|earlier|more)\W*$|^(?:no|nope|nah|not|but|same)"
    r"|^(?:\w+ ){1,2}(?:it|him|her|them)"
)
ADDITION_PATTERN = compile_words("also|too|as well|add|^and|^then")
RENAME_PATTERN = re.compile(
    r"(?:(?:call|name|title) it|rename(?: it| that)?(?: to| as)?|change the (?:title|name|note) to) (.+)",
    re.IGNORECASE,
)
NOTE_ADDITION_PATTERN = re.compile(
    r"^(?:(?:also |and )?add|and|also|plus) "
    rf"(?!.*(?: to my |\b{DAY_WORD}\b|\d ?[ap]m|\d (?:for|on) |\ban? (?:task|habit|bill)\b))"
    r"(.+?)(?: too| as well| to (?:it|the list))?$",
    re.IGNORECASE,
)
OWNER_PATTERN = compile_words("me")
PRIORITY_LEVEL_PATTERN = compile_words("high|medium|low")
TITLE_FIELDS = ("title", "name", "note")


def _claim_channel_list(current: list[Channel], state: ParseState) -> tuple[list[Channel], int | None]:
    stated = list_channels(state.remainder)
    gap_minutes = claim_channels(state)[1]
    state.claim_matches(CHANNEL_PATTERN)
    kept = current if ADDITION_PATTERN.search(state.command.text) or not stated else []
    return list(dict.fromkeys(kept + stated)), gap_minutes


def _claim_recipients(card: ReminderCard, state: ParseState) -> Recipients:
    names_owner = bool(state.claim_match(OWNER_PATTERN))
    contact = claim_only_name(state, state.context.contacts)
    contacts = [contact] if contact else []
    if (contact or names_owner) and not ADDITION_PATTERN.search(state.command.text):
        return Recipients(contacts, names_owner)
    kept = [other for other in state.context.contacts if other.id in card.recipient_ids and other != contact]
    return Recipients(kept + contacts, names_owner or card.includes_owner)


def _claim_reminder_changes(card: ReminderCard, state: ParseState) -> CardFields:
    fallbacks = claim_fallbacks(state)
    is_urgent = claim_urgency(state)
    channels, gap_minutes = _claim_channel_list(card.channels, state)
    changes = claim_schedule_changes(card, state)
    recipients = _claim_recipients(card, state)
    if recipients.includes_owner and not card.includes_owner and channels == card.channels:
        channels = [*state.context.default_channels, *(channels if recipients.contacts else [])]
    channels = list(dict.fromkeys(channels + list_later_channels(fallbacks, recipients)))
    return changes | {
        "channels": choose_channels(
            channels, bool(recipients.contacts), recipients.includes_owner, state.context
        ),
        "escalation_minutes": gap_minutes or fallbacks.gap_minutes or card.escalation_minutes,
        "is_urgent": card.is_urgent if is_urgent is None else is_urgent,
        "recipient_ids": [contact.id for contact in recipients.contacts],
        "includes_owner": recipients.includes_owner,
        "backups": build_backups(fallbacks, recipients, state)
        or (card.backups if recipients.contacts else []),
    }


def _claim_task_changes(card: TaskCard, state: ParseState) -> CardFields:
    priority = claim_priority(state) or card.priority
    if level := state.claim_match(PRIORITY_LEVEL_PATTERN):
        priority = TaskPriority(level[0].lower())
    return claim_schedule_changes(card, state) | {"priority": priority}


def _claim_event_changes(card: EventCard, state: ParseState) -> CardFields:
    changes = claim_schedule_changes(card, state)
    client = claim_only_name(state, state.context.clients) if card.contact_id else None
    return changes | {"contact_id": client.id} if client else changes


def _claim_habit_changes(state: ParseState) -> CardFields:
    times_per_week = claim_weekly_count(state)
    phrase = claim_schedule(state, state.context.dates)
    reject_several_times(phrase)
    state.claim_match(OWNER_PATTERN)
    changes: CardFields = {"reminder_time": f"{phrase.start_at:%H:%M}"} if phrase and phrase.has_time else {}
    if times_per_week or (phrase and phrase.repeat_rule):
        return changes | {"times_per_week": times_per_week, "weekdays": list_habit_weekdays(phrase)}
    return changes | {"start_date": phrase.start_at.date()} if phrase and phrase.has_date else changes


def _claim_note_changes(card: NoteCard, state: ParseState) -> CardFields:
    addition = state.claim_match(NOTE_ADDITION_PATTERN)
    if addition is None:
        return {}
    if card.checklist:
        return {"checklist": card.checklist + build_checklist(addition[1])}
    return {"body": f"{card.body}\n{addition[1]}".strip()}


def _claim_alert_changes(card: TeamAlertCard, state: ParseState) -> CardFields:
    context = state.context
    tone = find_tone(state.remainder) or card.tone
    state.claim_matches(TONE_PATTERN)
    channels = _claim_channel_list(list(card.channels), state)[0]
    changes = claim_schedule_changes(card, state)
    current_team = next((team for team in context.teams if team.id == card.team_id), None)
    team = claim_only_name(state, context.teams) or current_team
    if team and (tone, team.id) != (card.tone, card.team_id):
        message = compose_drafts(card.prompt, team.name).get_message(tone)
        changes |= {"team_id": team.id, "tone": tone, "is_urgent": tone == "urgent", "message": message}
    return changes | {"channels": choose_channels(channels, True, False, context)}


def _claim_changes(card: Card, state: ParseState) -> CardFields:
    match card:
        case ReminderCard():
            return _claim_reminder_changes(card, state)
        case TaskCard():
            return _claim_task_changes(card, state)
        case EventCard():
            return _claim_event_changes(card, state)
        case HabitCard():
            return _claim_habit_changes(state)
        case NoteCard():
            return _claim_note_changes(card, state)
        case ExpenseCard():
            return claim_expense_changes(card, state)
        case BillCard():
            return claim_bill_changes(card, state)
        case BudgetCard():
            return claim_budget_changes(card, state)
        case TeamAlertCard():
            return _claim_alert_changes(card, state)
        case ChangeCard():
            return claim_destination_changes(card, state)
        case RepaymentCard():
            return claim_repayment_changes(card, state)


def is_explicit_amendment(message: str) -> bool:
    return bool(AMENDMENT_OPENING_PATTERN.match(message) or CONTRAST_PATTERN.search(message))


def _resembles_new_command(message: str, card: Card, context: UserContext) -> bool:
    """Such as "groceries 30" and "call Dad at 6", which consist of a card's details only."""
    if is_explicit_amendment(message):
        return False
    if isinstance(card, ExpenseCard):
        categories = [category for space in context.spaces for category in space.categories]
        return bool(
            find_amounts(message, context.dates.locale) and find_mentioned_records(message, categories)
        )
    addressees = [*context.contacts, *context.teams]
    return bool(find_mentioned_records(message, addressees)) and not match_name(
        remove_filler(message), addressees
    )


def _is_relative_change(text: str, card: Card) -> bool:
    """Such as "an hour later" or "2 more", which the fields' readers would take as the new value."""
    if isinstance(card, NoteCard):
        return False
    reads_difference = isinstance(card, ChangeCard) or CHANNEL_PATTERN.search(text)
    return bool(
        RELATIVE_DAY_PATTERN.search(text) or (DIFFERENCE_PATTERN.search(text) and not reads_difference)
    )


def amend_card(card: Card, message: str, context: UserContext) -> Card | None:
    """Return None if `message` is not a change to `card`. An invalid result raises `ValidationError`."""
    fields = card.model_dump()
    title_field = next((name for name in TITLE_FIELDS if name in fields), None)
    if title_field and (rename := RENAME_PATTERN.match(message)):
        return card.model_validate(fields | {title_field: build_title(rename[1])})
    text = AMENDMENT_OPENING_PATTERN.sub("", message).strip(" ,")
    if not remove_filler(text) or _resembles_new_command(message, card, context):
        return None
    if _is_relative_change(text, card):
        return None
    if isinstance(card, ReminderCard | TaskCard | EventCard | HabitCard | TeamAlertCard):
        text = BARE_HOUR_PATTERN.sub("at ", text)
    elif isinstance(card, ChangeCard):
        text = f"to {text}"
    state = create_state(text, context)
    changes = _claim_changes(card, state)
    return None if remove_filler(state.remainder) else card.model_validate(fields | changes)
