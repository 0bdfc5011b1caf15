"""Replies that identify the message they answer: e-mail, and WhatsApp's buttons and quotes."""

from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import is_acknowledgeable
from belfry.reminders.delivery.messages import build_reminder_content
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.delivery.recipient_actions import (
    RECIPIENT_SNOOZE_MINUTES,
    apply_recipient_action,
    find_attempt_by_token,
)


def handle_token_reply(transaction: Transaction, token: str, action: RecipientAction) -> str:
    """Apply `action` to the attempt of `token` and return the answer to send."""
    attempt = find_attempt_by_token(transaction, token)
    if attempt is None:
        return "Belfry: That reminder no longer needs an answer."
    content = build_reminder_content(transaction, attempt)
    was_open = is_acknowledgeable(attempt.delivery.status, attempt.delivery.ended_at, transaction.now)
    apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.REPLY)

    source = f"reminders from {content.sender_name}" if content.sender_name else "your reminders"
    match action:
        case RecipientAction.OPT_OUT:
            return f"Belfry: You won't get {source} here any more. To undo this, reply START to one of them."
        case RecipientAction.OPT_IN:
            return f"Belfry: You'll get {source} here again."
        case RecipientAction.ACKNOWLEDGE if was_open:
            return f'Belfry: Thanks, "{content.title}" is marked done.'
        case RecipientAction.SNOOZE if was_open:
            return f'Belfry: "{content.title}" is snoozed for {RECIPIENT_SNOOZE_MINUTES} minutes.'
        case _:
            return f'Belfry: "{content.title}" no longer needs an answer.'
