"""The wording that Belfry's answers to recipients share."""

from collections import defaultdict
from collections.abc import Sequence

from babel.lists import format_list

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.recipient_actions import is_amount_owed, is_bill_unpaid
from belfry.reminders.delivery.content.backup_content import build_backup_content
from belfry.reminders.delivery.content.messages import build_reminder_content, is_event_reminder, render_title
from belfry.reminders.delivery.models import Attempt, DeliveryRole
from belfry.reminders.delivery.sent_messages import SentMessage

MAX_QUOTATION_LENGTH = 40


def get_sender_name(message: SentMessage) -> str:
    return "your own account" if message.is_to_owner else message.sender_name or "the sender"


def quote_text(text: str, max_length: int = MAX_QUOTATION_LENGTH) -> str:
    line = " ".join(text.split())
    return f'"{line}"' if len(line) <= max_length else f'"{line[:max_length].rstrip()}..."'


def describe_senders(messages: Sequence[SentMessage]) -> str:
    """Return the answer to HELP."""
    names = format_list([get_sender_name(message) for message in messages], locale="en_GB")
    return (
        f"We send you reminders from {names or 'people who use the Belfry app'}. "
        "Reply DONE to confirm one, or STOP to opt out. In an emergency, call the emergency services."
    )


def describe_reminders(transaction: Transaction, attempts: Sequence[Attempt]) -> str:
    """Return text such as '"Aspirin" and "Eye drops" (08:00)'."""
    names_by_time = defaultdict(list)
    for attempt in attempts:
        content = build_reminder_content(transaction, attempt)
        title = render_title(transaction, attempt.delivery.occurrence.reminder)
        # All alerts to a team have the same title.
        name = quote_text(content.body) if content.is_alert and content.body else f'"{title}"'
        names_by_time[content.time_text].append(name)
    parts = [
        f"{format_list(names, locale='en_GB')} ({time_text})" for time_text, names in names_by_time.items()
    ]
    return format_list(parts, locale="en_GB")


def describe_reminder(transaction: Transaction, attempt: Attempt) -> str:
    return describe_reminders(transaction, [attempt])


def describe_state(transaction: Transaction, attempts: Sequence[Attempt], state: str) -> str:
    return f"{describe_reminders(transaction, attempts)} {'are' if attempts[1:] else 'is'} {state}."


def describe_completion(transaction: Transaction, attempts: Sequence[Attempt], state: str) -> str:
    """Describe the confirmed `attempts` as `state`, except those whose amount is still owed."""
    owed_attempts = [item for item in attempts if is_amount_owed(transaction, item.delivery.occurrence)]
    done_attempts = [item for item in attempts if item not in owed_attempts]
    sentences = [describe_state(transaction, done_attempts, state)] if done_attempts else []
    if owed_attempts:
        sentences.append(describe_state(transaction, owed_attempts, "answered"))
        sentences.append("You may be reminded again until the sender records the payment.")
    return " ".join(sentences)


def describe_confirmation(transaction: Transaction, attempts: Sequence[Attempt]) -> str:
    unpaid_attempts = [
        attempt
        for attempt in attempts
        if attempt.delivery.is_owner and is_bill_unpaid(transaction, attempt.delivery.occurrence)
    ]
    sentences = [
        f"We've stopped the reminder, but {describe_reminder(transaction, attempt)} isn't marked paid yet. "
        "Open Belfry to finish it."
        for attempt in unpaid_attempts
    ]
    if done_attempts := [attempt for attempt in attempts if attempt not in unpaid_attempts]:
        state = "confirmed" if is_event_reminder(attempts[0].delivery.occurrence.reminder) else "marked done"
        sentences.insert(0, f"Thanks, {describe_completion(transaction, done_attempts, state)}")
    return " ".join(sentences)


def list_choices(transaction: Transaction, heading: str, keyword: str, attempts: Sequence[Attempt]) -> str:
    choices = [
        _describe_choice(transaction, keyword, attempt)
        for attempt in sorted(attempts, key=lambda attempt: attempt.reply_number or 0)
    ]
    return "\n".join([heading, *choices])


def _describe_choice(transaction: Transaction, keyword: str, attempt: Attempt) -> str:
    description = describe_reminder(transaction, attempt)
    if attempt.delivery.role is DeliveryRole.BACKUP:
        names = build_backup_content(attempt.delivery).names
        return f"OK {attempt.reply_number} to check on {names} about {description}"
    return f"{keyword} {attempt.reply_number} for {description}"
