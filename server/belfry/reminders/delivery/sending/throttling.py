"""Repeats a step that its gateway throttled. Each repetition is claimed anew, so it obeys DONE and STOP."""

from datetime import datetime, timedelta

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.models import Attempt

FIRST_RETRY_DELAY = timedelta(seconds=1)
MAX_RETRY_DELAY = timedelta(seconds=64)


def get_retry_time(first_send_at: datetime, now: datetime) -> datetime:
    """Give the delays of 1, 4, 16 and 64 seconds that WhatsApp recommends."""
    return now + min(FIRST_RETRY_DELAY + 3 * (now - first_send_at), MAX_RETRY_DELAY)


def reschedule_throttled_step(transaction: Transaction, attempt: Attempt) -> bool:
    """Withdraw `attempt` and make its step due after a backoff. Return False if the gap leaves no time."""
    delivery, now = attempt.delivery, transaction.now
    throttled_since = delivery.throttled_since or now
    retry_at = get_retry_time(throttled_since, now)
    deadline = throttled_since + states.get_escalation_gap(delivery)
    if retry_at > deadline or delivery.occurrence.has_expired(retry_at):
        return False
    delivery.attempts.remove(attempt)
    delivery.due_at, delivery.lease_expires_at, delivery.throttled_since = retry_at, None, throttled_since
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    return True
