"""The wording that Belfry's answers to recipients share."""

from collections.abc import Sequence

from babel.lists import format_list

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.messages import build_reminder_content, is_event_reminder
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.recipient_actions import is_bill_unpaid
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


def describe_reminder(transaction: Transaction, attempt: Attempt) -> str:
    content = build_reminder_content(transaction, attempt)
    # All alerts to a team have the same title.
    name = quote_text(content.body) if content.is_alert and content.body else f'"{content.title}"'
    return f"{name} ({content.time_text})"


def describe_confirmation(transaction: Transaction, attempt: Attempt) -> str:
    delivery, description = attempt.delivery, describe_reminder(transaction, attempt)
    if delivery.is_owner and is_bill_unpaid(transaction, delivery.occurrence):
        return (
            f"We've stopped the reminder, but {description} isn't marked paid yet. Open Belfry to finish it."
        )
    is_event = is_event_reminder(delivery.occurrence.reminder)
    return f"Thanks, {description} is {'confirmed' if is_event else 'marked done'}."


def list_choices(transaction: Transaction, heading: str, keyword: str, attempts: Sequence[Attempt]) -> str:
    choices = [
        f"{keyword} {attempt.reply_number} for {describe_reminder(transaction, attempt)}"
        for attempt in sorted(attempts, key=lambda attempt: attempt.reply_number or 0)
    ]
    return "\n".join([heading, *choices])
