"""Claims due steps, and runs the two kinds that need no gateway: push, and the end of the last gap."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID, uuid4

from belfry.core.protocols.channel_sender import Channel
from belfry.core.quarantine import ALL_ROWS, RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.backups import list_named_deliveries, preload_backup_contacts
from belfry.reminders.delivery.claiming.claims import claim_by_delivery, claim_by_occurrence
from belfry.reminders.delivery.claiming.groups import complete_groups
from belfry.reminders.delivery.claiming.quarantines import abandon_delivery
from belfry.reminders.delivery.content.messages import build_push_message
from belfry.reminders.delivery.models import (
    Attempt,
    AttemptResult,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    SkipReason,
)
from belfry.reminders.delivery.notices.owner_notifications import warn_of_uncovered_pushes
from belfry.reminders.delivery.push_coverage import OPEN_APP_TIMEOUT, PushCoverage
from belfry.reminders.delivery.queries import DUE_STEPS
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.sources import preload_sources

BATCH_SIZE = 500

DeliveryT = TypeVar("DeliveryT", bound=AnyDelivery)


def claim_gateway_steps(
    transaction: Transaction, channel: Channel, limit: int, row_filter: RowFilter
) -> list[AnyDelivery]:
    """Lock the deliveries that are due on `channel`, expire the stale ones and return the others.

    Accounts keep the order of the claim, in which one with a backlog comes last.
    """
    deliveries = _expire_stale_deliveries(
        transaction, claim_by_delivery(transaction, channel, limit, row_filter)
    )
    # A row that is processed alone must not fail because of another row of its group.
    if row_filter is ALL_ROWS:
        deliveries = _expire_stale_deliveries(transaction, complete_groups(transaction, channel, deliveries))
    preload_sources(transaction, [delivery.occurrence.reminder for delivery in deliveries])
    owner_indexes: dict[UUID, int] = {}

    def get_sort_key(delivery: AnyDelivery) -> tuple[int, datetime, str]:
        owner_index = owner_indexes.setdefault(delivery.occurrence.owner_id, len(owner_indexes))
        return owner_index, delivery.occurrence.scheduled_at, delivery.recipient_name

    return sorted(deliveries, key=get_sort_key)


def _expire_stale_deliveries(transaction: Transaction, deliveries: list[DeliveryT]) -> list[DeliveryT]:
    """Return the others. A stale delivery is never loaded as a plain row."""
    stale_deliveries = [
        delivery
        for delivery in deliveries
        if isinstance(delivery, Delivery) and states.is_stale(delivery, transaction.now)
    ]
    log_fired_triggers(transaction, stale_deliveries)
    expire_deliveries(transaction, stale_deliveries)
    return [delivery for delivery in deliveries if delivery.due_at]


def expire_deliveries(transaction: Transaction, deliveries: Sequence[Delivery]) -> None:
    for delivery in deliveries:
        lifecycle.expire_delivery(delivery, transaction.now)
    for occurrence in dict.fromkeys(delivery.occurrence for delivery in deliveries):
        lifecycle.refresh_occurrence(transaction, occurrence)


def log_fired_triggers(transaction: Transaction, deliveries: Iterable[Delivery]) -> None:
    """Call before `deliveries` expire, so that one that a phone has shown is unanswered instead of missed."""
    unsent_pushes = [
        delivery
        for delivery in deliveries
        if not delivery.attempts and Channel.PUSH in (delivery.next_channel, *delivery.later_channels)
    ]
    coverage = PushCoverage(transaction.session, unsent_pushes)
    for delivery in unsent_pushes:
        trigger = min(coverage.list_triggers(delivery), key=lambda item: item.fire_at, default=None)
        if trigger and trigger.fire_at <= transaction.now:
            result = AttemptResult.DELIVERED if trigger.is_shown else AttemptResult.QUEUED
            add_attempt(delivery, Channel.PUSH, result, trigger.fire_at)


def add_attempt(delivery: Delivery, channel: Channel, result: AttemptResult, now: datetime) -> Attempt:
    attempt = Attempt(
        id=uuid4(),
        delivery=delivery,
        step=delivery.next_step,
        channel=channel,
        attempted_at=now,
        result=result,
    )
    if delivery.role is not DeliveryRole.RECIPIENT:
        attempt.named_delivery_ids = [named.id for named in list_named_deliveries(delivery)]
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
    due_deliveries = claim_by_occurrence(transaction, Channel.PUSH, BATCH_SIZE, row_filter)
    deliveries = _expire_stale_deliveries(transaction, due_deliveries)
    preload_sources(transaction, [delivery.occurrence.reminder for delivery in deliveries])
    coverage = PushCoverage(transaction.session, deliveries)
    transaction.runtime.push_sender.send(
        transaction, [build_push_message(transaction, delivery) for delivery in deliveries]
    )
    for delivery in deliveries:
        _finish_push_step(transaction, delivery, coverage)
    return len(deliveries)


def _finish_push_step(transaction: Transaction, delivery: Delivery, coverage: PushCoverage) -> None:
    attempt = add_attempt(delivery, Channel.PUSH, AttemptResult.QUEUED, transaction.now)
    if coverage.is_step_shown(delivery):
        attempt.result = AttemptResult.DELIVERED
    elif not coverage.is_step_covered(delivery):
        attempt.result, attempt.skip_reason = AttemptResult.SKIPPED, SkipReason.NOT_SHOWN
    finish_step(transaction, attempt)
    if attempt.skip_reason and delivery.due_at and coverage.has_open_app(delivery):
        delivery.due_at += OPEN_APP_TIMEOUT


def _expire_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    deliveries = claim_by_occurrence(transaction, None, BATCH_SIZE, row_filter)
    preload_backup_contacts(transaction, [delivery.occurrence.reminder for delivery in deliveries])
    expire_deliveries(transaction, deliveries)
    warn_of_uncovered_pushes(transaction, deliveries)
    return len(deliveries)
