"""Loads occurrences under their row lock, with the reminder, owner, deliveries, contacts and attempts."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, or_, select
from sqlalchemy.orm import Session, joinedload
from sqlalchemy.orm.attributes import set_committed_value

from belfry.core.bulk_statements import match_any
from belfry.core.job import NOW, DueRows
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.models import OPEN_STATUSES, Attempt, Delivery, DeliveryRole, Occurrence
from belfry.reminders.models import Reminder

IS_OPEN = Occurrence.status.in_(OPEN_STATUSES)


def lock_occurrences(session: Session, *conditions: ColumnElement[bool]) -> Sequence[Occurrence]:
    # Locking in id order prevents deadlocks between batches.
    query = select(Occurrence.id).where(*conditions).order_by(Occurrence.id).with_for_update()
    return _load_occurrences(session, session.scalars(query).all())


def lock_attempts(session: Session, *conditions: ColumnElement[bool]) -> list[Attempt]:
    """Return the attempts that match `conditions`, with their occurrences locked."""
    rows = session.execute(select(Attempt.id, Delivery.occurrence_id).join(Delivery).where(*conditions)).all()
    attempt_ids = {row.id for row in rows}
    return [
        attempt
        for occurrence in lock_occurrences(
            session, match_any(Occurrence.id, {row.occurrence_id for row in rows})
        )
        for delivery in occurrence.all_deliveries
        for attempt in delivery.attempts
        if attempt.id in attempt_ids
    ]


def build_message_condition(message_id: UUID) -> ColumnElement[bool]:
    """Match every attempt that the sent message `message_id` carries."""
    return or_(Attempt.id == message_id, Attempt.shared_message_id == message_id)


def build_opening_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    is_released = or_(Reminder.quarantined_until.is_(None), Reminder.quarantined_until <= now)
    return and_(Reminder.next_due_at <= now, is_released)


def build_due_condition(
    channel: Channel | None, now: datetime | ColumnElement[datetime]
) -> ColumnElement[bool]:
    return and_(
        Delivery.next_channel == channel,
        Delivery.due_at <= now,
        or_(Delivery.lease_expires_at.is_(None), Delivery.lease_expires_at <= now),
    )


DUE_STEPS = {
    channel: DueRows(Delivery.due_at, build_due_condition(channel, NOW)) for channel in (*Channel, None)
}


def load_deliveries(session: Session, *conditions: ColumnElement[bool]) -> list[Delivery]:
    """Return the deliveries that match `conditions`. The caller has locked their occurrences."""
    rows = session.execute(select(Delivery.id, Delivery.occurrence_id).where(*conditions)).all()
    delivery_ids = {row.id for row in rows}
    return [
        delivery
        for occurrence in _load_occurrences(session, {row.occurrence_id for row in rows})
        for delivery in occurrence.all_deliveries
        if delivery.id in delivery_ids
    ]


def _load_occurrences(session: Session, occurrence_ids: Collection[UUID]) -> Sequence[Occurrence]:
    if not occurrence_ids:
        return []
    occurrences = session.scalars(
        select(Occurrence)
        .where(match_any(Occurrence.id, occurrence_ids))
        .order_by(Occurrence.scheduled_at)
        .options(joinedload(Occurrence.reminder, innerjoin=True).joinedload(Reminder.owner, innerjoin=True))
    ).all()
    # One query fills both collections, each in the order of its relationship.
    recipient_name = case((Delivery.role == DeliveryRole.RECIPIENT, Delivery.recipient_name))
    deliveries = session.scalars(
        select(Delivery)
        .where(match_any(Delivery.occurrence_id, occurrence_ids))
        .order_by(recipient_name, Delivery.sequence_start_at)
        .options(joinedload(Delivery.contact), joinedload(Delivery.attempts))
    ).unique()
    recipients: dict[UUID, list[Delivery]] = defaultdict(list)
    backups: dict[UUID, list[Delivery]] = defaultdict(list)
    for delivery in deliveries:
        collections = recipients if delivery.role is DeliveryRole.RECIPIENT else backups
        collections[delivery.occurrence_id].append(delivery)
    for occurrence in occurrences:
        set_committed_value(occurrence, "deliveries", recipients[occurrence.id])
        set_committed_value(occurrence, "backup_deliveries", backups[occurrence.id])
        # The session references objects weakly, so a caller that keeps only a child needs these references.
        for delivery in occurrence.all_deliveries:
            set_committed_value(delivery, "occurrence", occurrence)
            for attempt in delivery.attempts:
                set_committed_value(attempt, "delivery", delivery)
    return occurrences
