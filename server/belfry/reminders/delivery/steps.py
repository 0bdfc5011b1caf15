"""Claims due steps, and runs the two kinds that need no gateway: push, and the end of the last gap."""

from datetime import datetime
from uuid import uuid4

from belfry.core.channel_sender import Channel, FailureReason
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.messages import build_push_message
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery
from belfry.reminders.delivery.queries import claim_due_deliveries

BATCH_SIZE = 500


def claim_steps(transaction: Transaction, channel: Channel, limit: int) -> list[Delivery]:
    """Lock the deliveries that are due on `channel`, expire the stale ones and return the others."""
    current_deliveries = []
    for delivery in claim_due_deliveries(transaction.session, channel, transaction.now, limit):
        if _is_stale(delivery, transaction.now):
            lifecycle.expire_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, delivery.occurrence)
        else:
            current_deliveries.append(delivery)
    return current_deliveries


def add_attempt(delivery: Delivery, channel: Channel, result: AttemptResult, now: datetime) -> Attempt:
    step = delivery.attempts[-1].step + 1 if delivery.attempts else 0
    attempt = Attempt(
        id=uuid4(), delivery=delivery, step=step, channel=channel, attempted_at=now, result=result
    )
    delivery.attempts.append(attempt)
    return attempt


def finish_step(transaction: Transaction, attempt: Attempt) -> None:
    """Schedule the next step: after the gap if the recipient may have been reached, otherwise at once."""
    delivery = attempt.delivery
    is_refused = attempt.failure_reason in (FailureReason.REJECTED, FailureReason.GATEWAY_UNAVAILABLE)
    if attempt.result is AttemptResult.SKIPPED or is_refused:
        due_at = transaction.now
    else:
        due_at = attempt.attempted_at + lifecycle.get_escalation_gap(delivery)
    lifecycle.schedule_step(delivery, due_at, delivery.later_channels)
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)


def send_push_steps(runtime: Runtime) -> int:
    """Send one batch and return its size."""
    with runtime.begin_transaction() as transaction:
        deliveries = claim_steps(transaction, Channel.PUSH, BATCH_SIZE)
        runtime.push_sender.send(
            transaction, [build_push_message(delivery, transaction.now) for delivery in deliveries]
        )
        for delivery in deliveries:
            finish_step(
                transaction, add_attempt(delivery, Channel.PUSH, AttemptResult.QUEUED, transaction.now)
            )
        return len(deliveries)


def expire_unanswered_deliveries(runtime: Runtime) -> int:
    """End one batch of the deliveries whose last gap has passed, and return its size."""
    with runtime.begin_transaction() as transaction:
        deliveries = claim_due_deliveries(transaction.session, None, transaction.now, BATCH_SIZE)
        for delivery in deliveries:
            lifecycle.expire_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, delivery.occurrence)
        return len(deliveries)


def _is_stale(delivery: Delivery, now: datetime) -> bool:
    """Return whether the step is too late to send, or the reminder's next occurrence is due."""
    if delivery.due_at and now - delivery.due_at > lifecycle.MAX_LATENESS:
        return True
    next_time = delivery.occurrence.reminder.schedule.find_occurrence_after(delivery.occurrence.scheduled_at)
    return next_time is not None and next_time <= now
