"""Delivery receipts from gateways. They can repeat, and arrive in any order or before the send returns."""

from uuid import UUID

from belfry.core.protocols.channel_sender import FailureReason
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import refresh_occurrence, schedule_step
from belfry.reminders.delivery.models import Attempt, AttemptResult, DeliveryStatus
from belfry.reminders.delivery.queries import build_message_condition, lock_attempts
from belfry.reminders.delivery.sent_messages import mark_messages_failed
from belfry.reminders.delivery.states import list_unused_channels


def record_receipt(transaction: Transaction, message_id: UUID, is_delivered: bool) -> None:
    """Record the final result of a message. The first final result stays, and an unknown id is ignored."""
    for attempt in lock_attempts(transaction.session, build_message_condition(message_id)):
        if _has_final_result(attempt):
            continue
        attempt.result = AttemptResult.DELIVERED if is_delivered else AttemptResult.FAILED
        attempt.failure_reason = None if is_delivered else FailureReason.REJECTED
        if not is_delivered:
            mark_messages_failed(transaction.session, [attempt.id])
        if not is_delivered and attempt.delivery.status is DeliveryStatus.INFORMED:
            schedule_step(attempt.delivery, transaction.now, list_unused_channels(attempt.delivery))
        if not is_delivered and _is_gap_running(attempt):
            attempt.delivery.due_at = transaction.now
        refresh_occurrence(transaction, attempt.delivery.occurrence)


def _has_final_result(attempt: Attempt) -> bool:
    is_pending = attempt.result in (AttemptResult.SENDING, AttemptResult.QUEUED)
    return not is_pending and attempt.failure_reason is not FailureReason.TIMEOUT


def _is_gap_running(attempt: Attempt) -> bool:
    delivery = attempt.delivery
    return (
        delivery.status is DeliveryStatus.ACTIVE
        and attempt is delivery.attempts[-1]
        and delivery.lease_expires_at is None
        and not delivery.is_snoozed
    )
