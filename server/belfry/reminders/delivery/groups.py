"""Keeps the steps that can share a message in one batch, although workers claim them concurrently."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from belfry.core.bulk_statements import match_any
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Delivery, DeliveryRole
from belfry.reminders.delivery.queries import build_due_condition, build_opening_condition, claim_deliveries
from belfry.reminders.models import Reminder, SourceKind

UNGROUPED_SOURCE_KINDS = (SourceKind.TEAM_ALERT, SourceKind.TEAM_EVENT, SourceKind.APPOINTMENT)
MAX_GROUPING_DELAY = timedelta(seconds=30)


def build_group_key(delivery: Delivery) -> str | None:
    """Return `None` for a reminder whose message has a layout or answers of its own."""
    occurrence = delivery.occurrence
    if occurrence.reminder.source_kind in UNGROUPED_SOURCE_KINDS or occurrence.reminder.includes_task_summary:
        return None
    return _format_key(delivery.contact_id or occurrence.owner_id, delivery.role, occurrence.scheduled_at)


def complete_groups(transaction: Transaction, channel: Channel, deliveries: list[Delivery]) -> list[Delivery]:
    """Claim the rest of each group of `deliveries`, and leave an incomplete group to a later claim."""
    keys = {delivery.group_key for delivery in deliveries if delivery.group_key}
    if not keys or channel is Channel.PUSH:
        return deliveries
    session, now = transaction.session, transaction.now
    # In this order, a reminder that is opened between the two queries is found by at least one.
    incomplete_keys = _find_unopened_keys(transaction, deliveries)
    rows = session.execute(
        select(Delivery.id, Delivery.group_key).where(
            match_any(Delivery.group_key, keys), build_due_condition(channel, now)
        )
    ).all()
    if missing_ids := {row.id for row in rows} - {delivery.id for delivery in deliveries}:
        query = select(Delivery.id, Delivery.occurrence_id).where(build_due_condition(channel, now))
        deliveries = deliveries + claim_deliveries(session, query.where(Delivery.id.in_(missing_ids)))
        claimed_ids = {delivery.id for delivery in deliveries}
        incomplete_keys |= {row.group_key for row in rows if row.id not in claimed_ids}
    return [
        delivery
        for delivery in deliveries
        if delivery.group_key not in incomplete_keys or now - (delivery.due_at or now) > MAX_GROUPING_DELAY
    ]


def _find_unopened_keys(transaction: Transaction, deliveries: Sequence[Delivery]) -> set[str]:
    """Return the keys of the due reminders to the same people that have no occurrence yet."""
    first_steps = [delivery for delivery in deliveries if not delivery.attempts]
    if not first_steps:
        return set()
    contact_ids = [delivery.contact_id for delivery in first_steps if delivery.contact_id]
    own_ids = {delivery.occurrence.owner_id for delivery in first_steps if delivery.is_owner}
    rows = transaction.session.execute(
        select(Reminder.owner_id, Reminder.includes_owner, Reminder.recipient_ids, Reminder.next_due_at)
        .where(match_any(Reminder.owner_id, {delivery.occurrence.owner_id for delivery in first_steps}))
        .where(build_opening_condition(transaction.now))
        .where(or_(match_any(Reminder.owner_id, own_ids), Reminder.recipient_ids.overlap(contact_ids)))
    )
    return {
        _format_key(person_id, DeliveryRole.RECIPIENT, row.next_due_at)
        for row in rows
        for person_id in ([row.owner_id] if row.includes_owner else []) + row.recipient_ids
    }


def _format_key(person_id: UUID, role: DeliveryRole, scheduled_at: datetime) -> str:
    return f"{person_id}:{role}:{int(scheduled_at.timestamp()) // 60}"
