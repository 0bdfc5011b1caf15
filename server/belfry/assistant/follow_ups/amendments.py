"""Applies a follow-up such as "make it 6pm" to the open card.

Each reader masks the words that it understands. A message is an amendment only if nothing else remains.
"""

import re
from typing import Any

from belfry.ai.dates.vocabulary import DAY_WORD
from belfry.ai.drafts.composer import compose_drafts
from belfry.ai.names import find_mentioned_records, match_name
from belfry.ai.text import build_title, compile_words, extract_match, mask_matches, mask_spans
from belfry.assistant.alerts.builder import TONE_PATTERN, find_tone
from belfry.assistant.cards import (
    Card,
    ChangeCard,
    EventCard,
    ExpenseCard,
    NoteCard,
    ReminderCard,
    RepaymentCard,
    TaskCard,
    TeamAlertCard,
)
from belfry.assistant.changes.amendments import read_change_amendment
from belfry.assistant.context import UserContext
from belfry.assistant.creation.expenses import extract_expense_date
from belfry.assistant.creation.notes import build_checklist
from belfry.assistant.creation.planner import extract_priority
from belfry.assistant.creation.reminders import choose_channels
from belfry.assistant.extractors.amounts import (
    CURRENCY_PATTERN,
    convert_to_minor_units,
    find_amounts,
    resolve_currency,
)
from belfry.assistant.extractors.channels import CHANNEL_PATTERN, extract_delivery_options, list_channels
from belfry.assistant.extractors.schedules import remove_filler
from belfry.assistant.extractors.sharing import extract_percentages, extract_sharing
from belfry.assistant.follow_ups.rescheduling import read_schedule_changes
from belfry.money.expenses.money import convert_to_major_units
from belfry.money.expenses.schemas import PaymentInput

Changes = dict[str, Any]

AMENDMENT_OPENING_PATTERN = compile_words(
    r"^(?:(?:no|oh|oops|sorry|wait|actually|please|can you|could you)\W+)*"
    r"(?:(?:make|change|move|set|switch|push|put) (?:it|that|this"
    r"|the (?:time|date|day|amount|priority|category|tone))(?: to)?"
    r"|change to|move to|(?:it|that) (?:was|should be)|i meant|actually)"
)
CONTRAST_PATTERN = compile_words("instead|too|as well")
ADDITION_PATTERN = compile_words("also|too|as well|add|^and|^then")
RENAME_PATTERN = re.compile(
    r"(?:(?:call|name|title) it|rename(?: it| that)?(?: to| as)?|change the (?:title|name|note) to) (.+)",
    re.IGNORECASE,
)


def _read_reminder_changes(card: ReminderCard, text: str, context: UserContext) -> tuple[Changes, str]:
    is_addition = bool(ADDITION_PATTERN.search(text))
    options = extract_delivery_options(text)
    channels = (
        list(dict.fromkeys((card.channels if is_addition else []) + list_channels(text))) or card.channels
    )
    changes, remainder = read_schedule_changes(
        card, mask_matches(CHANNEL_PATTERN, options.remainder), context.dates
    )
    owner, remainder = extract_match(compile_words("me"), remainder)
    recipient_ids, includes_owner = card.recipient_ids, card.includes_owner
    contacts = match_name(remove_filler(remainder), context.contacts)
    if len(contacts) == 1 or (owner and not contacts):
        recipient_ids = list(
            dict.fromkeys((recipient_ids if is_addition else []) + [contact.id for contact in contacts])
        )
        includes_owner = bool(owner) or (is_addition and includes_owner)
        remainder = "" if contacts else remainder
    return changes | {
        "channels": choose_channels(channels, bool(recipient_ids), includes_owner, context),
        "escalation_minutes": options.escalation_minutes or card.escalation_minutes,
        "is_urgent": card.is_urgent if options.is_urgent is None else options.is_urgent,
        "recipient_ids": recipient_ids,
        "includes_owner": includes_owner,
    }, remainder


def _read_task_changes(card: TaskCard, text: str, context: UserContext) -> tuple[Changes, str]:
    priority, text = extract_priority(re.sub(r"(?i)\b(high|medium|low)\W*$", r"\1 priority", text))
    changes, remainder = read_schedule_changes(card, text, context.dates)
    return changes | {"priority": priority or card.priority}, remainder


def _read_note_changes(card: NoteCard, text: str) -> tuple[Changes, str]:
    addition = re.fullmatch(
        rf"(?:(?:also |and )?add|and|also|plus) (?!.*(?: to my |\b{DAY_WORD}\b|\d ?[ap]m|\d (?:for|on) ))"
        r"(.+?)(?: too| as well| to (?:it|the list))?",
        text,
        re.IGNORECASE,
    )
    if addition is None:
        return {}, text
    if card.checklist:
        return {"checklist": card.checklist + build_checklist(addition[1])}, ""
    return {"body": f"{card.body}\n{addition[1]}".strip()}, ""


def _read_alert_changes(card: TeamAlertCard, text: str, context: UserContext) -> tuple[Changes, str]:
    tone = find_tone(text) or card.tone
    channels = list(
        dict.fromkeys((card.channels if ADDITION_PATTERN.search(text) else []) + list_channels(text))
    )
    changes, remainder = read_schedule_changes(
        card, mask_matches(CHANNEL_PATTERN, mask_matches(TONE_PATTERN, text)), context.dates
    )
    teams = [team for team in context.teams if team.id == card.team_id]
    if len(named_teams := match_name(remove_filler(remainder), context.teams)) == 1:
        teams, remainder = named_teams, ""
    if teams and (tone, teams[0].id) != (card.tone, card.team_id):
        message = compose_drafts(card.prompt, teams[0].name).get_message(tone)
        changes |= {"team_id": teams[0].id, "tone": tone, "is_urgent": tone == "urgent", "message": message}
    return changes | {"channels": choose_channels(channels or card.channels, True, False, context)}, remainder


def _read_sharing_changes(card: ExpenseCard, text: str, context: UserContext) -> tuple[Changes, str]:
    if len(spaces := match_name(remove_filler(text), context.spaces)) == 1:
        text = f"in {spaces[0].name}"
    percentages, remainder = extract_percentages(text)
    sharing = extract_sharing(remainder, percentages, "", context)
    if sharing.remainder == text:
        return {}, text
    payments = [PaymentInput(member_id=sharing.payer_id, amount=card.amount)]
    is_same_space = sharing.space.id == card.space_id
    if is_same_space and sharing.payer_id != sharing.space.own_member_id:
        return {"payments": payments}, sharing.remainder
    category_names = [
        category.name
        for space in context.spaces
        for category in space.categories
        if category.id == card.category_id
    ]
    category_ids = [category.id for category in sharing.space.categories if category.name in category_names]
    return {
        "space_id": sharing.space.id,
        "category_id": category_ids[0] if category_ids else None,
        "ai_category_confidence": card.ai_category_confidence if category_ids else None,
        "payments": card.payments if is_same_space else payments,
        "split_mode": sharing.split_mode,
        "shares": sharing.shares,
    }, sharing.remainder


def _read_expense_changes(card: ExpenseCard, text: str, context: UserContext) -> tuple[Changes, str]:
    changes, text = _read_sharing_changes(card, text, context)
    day, text = extract_expense_date(text, context.dates)
    amounts = find_amounts(text, context.dates.locale)[:1]
    unit, text = extract_match(CURRENCY_PATTERN, mask_spans(text, [amount.span for amount in amounts]))
    currency = resolve_currency(unit[0] if unit else amounts[0].unit if amounts else None, card.currency)
    value = amounts[0].value if amounts else convert_to_major_units(card.amount, card.currency)
    minor_units = convert_to_minor_units(value, currency)
    payment = {"member_id": changes.get("payments", card.payments)[0].member_id, "amount": minor_units}
    changes |= {"date": day or card.date, "currency": currency, "amount": minor_units, "payments": [payment]}

    space_id = changes.get("space_id", card.space_id)
    categories = [
        category for space in context.spaces if space.id == space_id for category in space.categories
    ]
    if len(named_categories := match_name(remove_filler(text), categories)) == 1:
        return changes | {"category_id": named_categories[0].id, "ai_category_confidence": None}, ""
    return changes, text


def _read_changes(card: Card, message: str, context: UserContext) -> tuple[Changes, str]:
    if (rename := RENAME_PATTERN.match(message)) and not isinstance(card, TeamAlertCard):
        return {"note" if isinstance(card, ExpenseCard) else "title": build_title(rename[1])}, ""
    text = AMENDMENT_OPENING_PATTERN.sub("", message).strip(" ,")
    match card:
        case ReminderCard():
            return _read_reminder_changes(card, text, context)
        case TaskCard():
            return _read_task_changes(card, text, context)
        case EventCard():
            return read_schedule_changes(card, text, context.dates)
        case NoteCard():
            return _read_note_changes(card, text)
        case ExpenseCard():
            return _read_expense_changes(card, text, context)
        case TeamAlertCard():
            return _read_alert_changes(card, text, context)
        case ChangeCard() | RepaymentCard():
            return read_change_amendment(card, text, context)
        case _:
            return {}, text


def _resembles_new_command(message: str, card: Card, context: UserContext) -> bool:
    """Such as "groceries 30" and "call Dad at 6", which consist of a card's details only."""
    if AMENDMENT_OPENING_PATTERN.match(message) or CONTRAST_PATTERN.search(message):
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


def amend_card(card: Card, message: str, context: UserContext) -> Card | None:
    """Return None if `message` is not a change to `card`. An invalid result raises `ValidationError`."""
    if not remove_filler(message) or _resembles_new_command(message, card, context):
        return None
    changes, remainder = _read_changes(card, message, context)
    return None if remove_filler(remainder) else card.model_validate(card.model_dump() | changes)
