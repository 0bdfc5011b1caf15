"""What a recipient can do with one message, by link, reply, button or keypad."""

from datetime import timedelta

from belfry.contacts import opt_outs
from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import AcknowledgementMethod, Attempt, AttemptResult
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.source_locks import lock_attempt_sources
from belfry.reminders.sources import find_source

RECIPIENT_SNOOZE_MINUTES = 15


def find_attempt_by_token(transaction: Transaction, token: str) -> Attempt | None:
    """Return the attempt with its occurrence and source locked."""
    if not token.isalnum():
        return None
    has_token = Attempt.token == token.lower()
    lock_attempt_sources(transaction, has_token)
    return next(iter(lock_attempts(transaction.session, has_token)), None)


def apply_recipient_action(
    transaction: Transaction, attempt: Attempt, action: RecipientAction, method: AcknowledgementMethod
) -> None:
    """Apply `action` to the delivery of `attempt`. Acknowledging or snoozing a closed one has no effect.

    The caller has called `lock_attempt_sources`, then `lock_attempts`.
    """
    assert attempt.address is not None
    delivery = attempt.delivery
    is_open = lifecycle.is_acknowledgeable(delivery.status, delivery.ended_at, transaction.now)
    match action:
        case RecipientAction.ACKNOWLEDGE if is_open:
            attempt.result, attempt.failure_reason = AttemptResult.ACKNOWLEDGED, None
            lifecycle.acknowledge_delivery(transaction, delivery, method)
        case RecipientAction.SNOOZE if is_open:
            lifecycle.snooze_delivery(delivery, transaction.now + timedelta(minutes=RECIPIENT_SNOOZE_MINUTES))
        case RecipientAction.OPT_OUT:
            opt_outs.add_opt_out(transaction, attempt.address, delivery.occurrence.owner_id)
        case RecipientAction.OPT_IN:
            opt_outs.remove_opt_out(transaction, attempt.address, delivery.occurrence.owner_id)
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    if action is RecipientAction.ACKNOWLEDGE and is_open and delivery.is_owner:
        source = find_source(transaction, delivery.occurrence.reminder)
        if source:
            source.complete_record(transaction, delivery.occurrence.local_date)
