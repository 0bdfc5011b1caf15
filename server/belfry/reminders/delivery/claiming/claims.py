"""Locks and loads the due deliveries that no other worker has locked."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from belfry.core.bulk_statements import match_any
from belfry.core.protocols.channel_sender import Channel
from belfry.core.quarantine import RowFilter
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import states
from belfry.reminders.delivery.claiming.fair_claims import SelectT, limit_claim, limit_recipients
from belfry.reminders.delivery.models import Delivery, Occurrence
from belfry.reminders.delivery.queries import build_due_condition, load_deliveries
from belfry.reminders.delivery.rows import AnyDelivery, load_delivery_rows
from belfry.reminders.models import Reminder

# PostgreSQL locks in the order of `of`, so a skipped occurrence leaves none of its deliveries locked.
LOCK_DELIVERIES = (
    select(Delivery.id).join(Occurrence).with_for_update(skip_locked=True, of=[Occurrence, Delivery])
)


def claim_by_occurrence(
    transaction: Transaction, channel: Channel | None, limit: int, row_filter: RowFilter
) -> list[Delivery]:
    """Return every due delivery of the claimed occurrences, each of which is loaded whole."""
    session, is_due = transaction.session, and_(build_due_condition(channel, transaction.now), row_filter)
    recipient_count = select(Reminder.recipient_count).where(Reminder.id == Occurrence.reminder_id)
    claim = LOCK_DELIVERIES.add_columns(
        Delivery.occurrence_id, Occurrence.owner_id, recipient_count.label("recipient_count")
    )
    rows = session.execute(_limit_to_due_rows(session, claim, is_due, limit))
    occurrence_rows = limit_recipients(list({row.occurrence_id: row for row in rows}.values()))
    if not occurrence_rows:
        return []
    occurrence_ids = [row.occurrence_id for row in occurrence_rows]
    return load_deliveries(session, match_any(Delivery.occurrence_id, occurrence_ids), is_due)


def claim_by_delivery(
    transaction: Transaction, channel: Channel, limit: int, row_filter: RowFilter
) -> list[AnyDelivery]:
    """Return at most `limit` due deliveries, in the order in which they were claimed."""
    session, is_due = transaction.session, and_(build_due_condition(channel, transaction.now), row_filter)
    delivery_ids = session.scalars(_limit_to_due_rows(session, LOCK_DELIVERIES, is_due, limit)).all()
    return load_claimed_deliveries(transaction, delivery_ids)


def load_claimed_deliveries(transaction: Transaction, delivery_ids: Collection[UUID]) -> list[AnyDelivery]:
    """Return a plain row for each usual step, and an ORM object where the whole occurrence is needed."""
    if not delivery_ids:
        return []
    rows = load_delivery_rows(transaction.session, delivery_ids)
    deliveries: dict[UUID, AnyDelivery] = {
        row.id: row for row in rows if not states.is_stale(row, transaction.now)
    }
    if len(deliveries) < len(delivery_ids):
        is_missing = match_any(Delivery.id, set(delivery_ids) - deliveries.keys())
        deliveries |= {delivery.id: delivery for delivery in load_deliveries(transaction.session, is_missing)}
    return [deliveries[delivery_id] for delivery_id in delivery_ids]


def _limit_to_due_rows(session: Session, claim: SelectT, is_due: ColumnElement[bool], limit: int) -> SelectT:
    due_rows = select(Delivery.id, Occurrence.owner_id, Delivery.due_at).join_from(Delivery, Occurrence)
    return limit_claim(session, claim.where(is_due), due_rows.where(is_due), limit)
