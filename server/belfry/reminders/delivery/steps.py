"""Claims due steps, and runs the two kinds that need no gateway: push, and the end of the last gap."""

from collections.abc import Iterable
from datetime import datetime
from uuid import uuid4

from belfry.core.channel_sender import Channel
from belfry.core.quarantine import ALL_ROWS, RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.backups import preload_backup_contacts
from belfry.reminders.delivery.groups import complete_groups
from belfry.reminders.delivery.messages import build_push_message
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, DeliveryStatus, SkipReason
from belfry.reminders.delivery.owner_notifications import warn_of_uncovered_pushes
from belfry.reminders.delivery.push_coverage import OPEN_APP_TIMEOUT, PushCoverage
from belfry.reminders.delivery.quarantines import abandon_delivery
from belfry.reminders.delivery.queries import DUE_STEPS, claim_due_deliveries
from belfry.reminders.sources import preload_sources

BATCH_SIZE = 500


def claim_steps(
    transaction: Transaction, channel: Channel, limit: int, row_filter: RowFilter
) -> list[Delivery]:
    """Lock the deliveries that are due on `channel`, expire the stale ones and return the others."""
    current_deliveries = []
    due_deliveries = claim_due_deliveries(transaction.session, channel, transaction.now, limit, row_filter)
    # A row that is processed alone must not fail because of another row of its group.
    if row_filter is ALL_ROWS:
        due_deliveries = complete_groups(transaction, channel, due_deliveries)
    stale_deliveries = {delivery for delivery in due_deliveries if states.is_stale(delivery, transaction.now)}
    log_fired_triggers(transaction, stale_deliveries)
    for delivery in due_deliveries:
        if delivery in stale_deliveries:
            lifecycle.expire_delivery(delivery, transaction.now)
            lifecycle.refresh_occurrence(transaction, delivery.occurrence)
        else:
            current_deliveries.append(delivery)
    preload_sources(transaction, [delivery.occurrence.reminder for delivery in current_deliveries])
    return current_deliveries


def log_fired_triggers(transaction: Transaction, deliveries: Iterable[Delivery]) -> None:
    """Call before `deliveries` expire, so that one that a phone has shown is unanswered instead of missed."""
    unsent_pushes = [
        delivery
        for delivery in deliveries
        if not delivery.attempts and Channel.PUSH in (delivery.next_channel, *delivery.later_channels)
    ]
    coverage = PushCoverage(transaction.session, unsent_pushes)
    for delivery in unsent_pushes:
        fire_at = min((trigger.fire_at for trigger in coverage.list_triggers(delivery)), default=None)
        if fire_at and fire_at <= transaction.now:
            add_attempt(delivery, Channel.PUSH, AttemptResult.QUEUED, fire_at)


def add_attempt(delivery: Delivery, channel: Channel, result: AttemptResult, now: datetime) -> Attempt:
    step = delivery.attempts[-1].step + 1 if delivery.attempts else 0
    attempt = Attempt(
        id=uuid4(), delivery=delivery, step=step, channel=channel, attempted_at=now, result=result
    )
    delivery.attempts.append(attempt)
    return attempt


def finish_step(transaction: Transaction, attempt: Attempt) -> None:
    delivery = attempt.delivery
    lifecycle.schedule_step(delivery, states.get_next_step_time(attempt), delivery.later_channels)
    is_sent = attempt.result in (AttemptResult.QUEUED, AttemptResult.DELIVERED)
    if is_sent and delivery.occurrence.reminder.is_informational:
        lifecycle.end_delivery(delivery, DeliveryStatus.INFORMED, transaction.now)
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)


def send_push_steps(runtime: Runtime) -> int:
    """Send one batch and return its size."""
    return sum(process_due_rows(runtime, DUE_STEPS[Channel.PUSH], BATCH_SIZE, _push_batch, abandon_delivery))


def expire_unanswered_deliveries(runtime: Runtime) -> int:
    """End one batch of the deliveries whose last gap has passed, and return its size."""
    return sum(process_due_rows(runtime, DUE_STEPS[None], BATCH_SIZE, _expire_batch, abandon_delivery))


def _push_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    deliveries = claim_steps(transaction, Channel.PUSH, BATCH_SIZE, row_filter)
    coverage = PushCoverage(transaction.session, deliveries)
    transaction.runtime.push_sender.send(
        transaction, [build_push_message(transaction, delivery) for delivery in deliveries]
    )
    for delivery in deliveries:
        _finish_push_step(transaction, delivery, coverage)
    return len(deliveries)


def _finish_push_step(transaction: Transaction, delivery: Delivery, coverage: PushCoverage) -> None:
    attempt = add_attempt(delivery, Channel.PUSH, AttemptResult.QUEUED, transaction.now)
    if not coverage.is_step_covered(delivery):
        attempt.result, attempt.skip_reason = AttemptResult.SKIPPED, SkipReason.NOT_SHOWN
    finish_step(transaction, attempt)
    if attempt.skip_reason and delivery.due_at and coverage.has_open_app(delivery):
        delivery.due_at += OPEN_APP_TIMEOUT


def _expire_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    deliveries = claim_due_deliveries(transaction.session, None, transaction.now, BATCH_SIZE, row_filter)
    preload_backup_contacts(transaction, [delivery.occurrence.reminder for delivery in deliveries])
    for delivery in deliveries:
        lifecycle.expire_delivery(delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, delivery.occurrence)
    warn_of_uncovered_pushes(transaction, deliveries)
    return len(deliveries)
