"""Loads occurrences under their row lock, with the reminder, owner, deliveries, contacts and attempts."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import Session, joinedload, selectinload
from sqlalchemy.orm.attributes import set_committed_value

from belfry.core.channel_sender import Channel
from belfry.core.job import NOW, DueRows
from belfry.core.quarantine import RowFilter
from belfry.reminders.delivery.fair_claims import limit_claim
from belfry.reminders.delivery.models import OPEN_STATUSES, Attempt, Delivery, Occurrence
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
        for occurrence in lock_occurrences(session, Occurrence.id.in_({row.occurrence_id for row in rows}))
        for delivery in occurrence.all_deliveries
        for attempt in delivery.attempts
        if attempt.id in attempt_ids
    ]


def build_message_condition(message_id: UUID) -> ColumnElement[bool]:
    """Match every attempt that the sent message `message_id` carries."""
    return or_(Attempt.id == message_id, Attempt.shared_message_id == message_id)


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


def claim_due_deliveries(
    session: Session, channel: Channel | None, now: datetime, limit: int, row_filter: RowFilter
) -> list[Delivery]:
    conditions = (build_due_condition(channel, now), row_filter)
    claim = select(Delivery.id, Delivery.occurrence_id).where(*conditions)
    due_rows = select(Delivery.id, Occurrence.owner_id, Delivery.due_at).join_from(Delivery, Occurrence)
    return claim_deliveries(session, limit_claim(session, claim, due_rows.where(*conditions), limit))


def claim_deliveries(session: Session, query: Select[UUID, UUID]) -> list[Delivery]:
    """Load the rows of `query`, which selects `id` and `occurrence_id`, that no other worker has locked."""
    rows = session.execute(query.join(Occurrence).with_for_update(skip_locked=True)).all()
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
        .where(Occurrence.id.in_(occurrence_ids))
        .order_by(Occurrence.scheduled_at)
        .options(
            joinedload(Occurrence.reminder).joinedload(Reminder.owner),
            selectinload(Occurrence.deliveries).options(
                joinedload(Delivery.contact), joinedload(Delivery.attempts)
            ),
            selectinload(Occurrence.backup_deliveries).options(
                joinedload(Delivery.contact), joinedload(Delivery.attempts)
            ),
        )
    ).all()
    # The session references objects weakly, so a caller that keeps only a child needs these references.
    for occurrence in occurrences:
        for delivery in occurrence.all_deliveries:
            set_committed_value(delivery, "occurrence", occurrence)
            for attempt in delivery.attempts:
                set_committed_value(attempt, "delivery", delivery)
    return occurrences
