"""Keeps the steps that can share a message in one batch, although workers claim them concurrently."""

from bisect import bisect
from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import accumulate
from uuid import UUID

from sqlalchemy import func, select

from belfry.core.bulk_statements import match_any
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.claiming.claims import LOCK_DELIVERIES, load_claimed_deliveries
from belfry.reminders.delivery.models import Delivery, DeliveryRole
from belfry.reminders.delivery.queries import build_due_condition, build_opening_condition
from belfry.reminders.delivery.rows import AnyDelivery
from belfry.reminders.models import Reminder, SourceKind
from belfry.reminders.rows import AnyReminder

UNGROUPED_SOURCE_KINDS = (SourceKind.TEAM_ALERT, SourceKind.TEAM_EVENT, SourceKind.APPOINTMENT)
MAX_GROUPING_DELAY = timedelta(seconds=30)
MAX_ADDED_STEP_COUNT = 1000
"""Bounds a claim, whose groups can otherwise hold an account's whole backlog."""


def build_group_key(
    reminder: AnyReminder, scheduled_at: datetime, contact_id: UUID | None, role: DeliveryRole
) -> str | None:
    """Return `None` for a reminder whose message has a layout or answers of its own."""
    if (
        reminder.source_kind in UNGROUPED_SOURCE_KINDS
        or reminder.is_informational
        or reminder.includes_task_summary
    ):
        return None
    return _format_key(contact_id or reminder.owner_id, role, scheduled_at)


def complete_groups(
    transaction: Transaction, channel: Channel, deliveries: list[AnyDelivery]
) -> list[AnyDelivery]:
    """Claim the rest of each group of `deliveries`, and leave an incomplete group to a later claim."""
    claimed_counts = Counter(delivery.group_key for delivery in deliveries if delivery.group_key)
    if not claimed_counts:
        return deliveries
    # In this order, a reminder that is opened between the two queries is found by at least one.
    incomplete_keys = _find_unopened_keys(transaction, deliveries)
    missing_counts = _count_missing_steps(transaction, channel, claimed_counts)
    postponed_keys = _find_excess_keys(missing_counts)
    if keys := missing_counts.keys() - postponed_keys:
        added_deliveries = _claim_missing_steps(transaction, channel, keys, deliveries)
        added_counts = Counter(delivery.group_key for delivery in added_deliveries)
        incomplete_keys |= {key for key in keys if added_counts[key] < missing_counts[key]}
        deliveries = deliveries + added_deliveries

    def is_ready(delivery: AnyDelivery) -> bool:
        if delivery.group_key in postponed_keys:
            return False
        if delivery.group_key in incomplete_keys and delivery.due_at:
            return transaction.now - delivery.due_at > MAX_GROUPING_DELAY
        return True

    return list(filter(is_ready, deliveries))


def _count_missing_steps(
    transaction: Transaction, channel: Channel, claimed_counts: Counter[str]
) -> dict[str, int]:
    """Return the number of unclaimed due steps of each group that has any, in the order of the claim."""
    query = (
        select(Delivery.group_key, func.count())
        .where(match_any(Delivery.group_key, claimed_counts), build_due_condition(channel, transaction.now))
        .group_by(Delivery.group_key)
        .having(func.count() > 1)
    )
    due_counts = dict(transaction.session.execute(query).all())
    return {
        key: due_counts[key] - count
        for key, count in claimed_counts.items()
        if due_counts.get(key, 0) > count
    }


def _find_excess_keys(missing_counts: dict[str, int]) -> set[str]:
    """Return the groups beyond `MAX_ADDED_STEP_COUNT`, which never include the first."""
    kept_count = bisect(list(accumulate(missing_counts.values())), MAX_ADDED_STEP_COUNT)
    return set(list(missing_counts)[max(kept_count, 1) :])


def _claim_missing_steps(
    transaction: Transaction, channel: Channel, keys: set[str], deliveries: Sequence[AnyDelivery]
) -> list[AnyDelivery]:
    query = LOCK_DELIVERIES.limit(MAX_ADDED_STEP_COUNT).where(
        match_any(Delivery.group_key, keys),
        Delivery.id.not_in([delivery.id for delivery in deliveries if delivery.group_key in keys]),
        build_due_condition(channel, transaction.now),
    )
    return load_claimed_deliveries(transaction, transaction.session.scalars(query).all())


def _find_unopened_keys(transaction: Transaction, deliveries: Sequence[AnyDelivery]) -> set[str]:
    """Return the keys of the same owners' due reminders that have no occurrence yet."""
    first_steps = [delivery for delivery in deliveries if delivery.next_step == 0]
    if not first_steps:
        return set()
    rows = transaction.session.execute(
        select(Reminder.owner_id, Reminder.includes_owner, Reminder.recipient_ids, Reminder.next_due_at)
        .where(match_any(Reminder.owner_id, {delivery.occurrence.owner_id for delivery in first_steps}))
        .where(build_opening_condition(transaction.now))
        .distinct()
    )
    return {
        _format_key(person_id, DeliveryRole.RECIPIENT, row.next_due_at)
        for row in rows
        for person_id in ([row.owner_id] if row.includes_owner else []) + row.recipient_ids
    }


def _format_key(person_id: UUID, role: DeliveryRole, scheduled_at: datetime) -> str:
    return f"{person_id}:{role}:{int(scheduled_at.timestamp()) // 60}"
