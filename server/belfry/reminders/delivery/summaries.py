"""Old occurrences with many recipients sync as counts. A device loads their deliveries on demand."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.orm import Session, selectinload

from belfry.core.errors import NotFoundError
from belfry.core.protocols.channel_sender import FailureReason
from belfry.core.runtime import Runtime, Transaction
from belfry.core.schemas import ResponseSchema
from belfry.reminders.delivery.models import Attempt, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.schemas import OccurrenceRecord
from belfry.reminders.models import Reminder
from belfry.sync.tracking import track_changes

DETAIL_PERIOD = timedelta(days=1)
MAX_DETAILED_RECIPIENT_COUNT = 10
RESYNC_WINDOW = timedelta(hours=2)
"""Twice the interval of `resync_summarized_occurrences`, so that a late run misses nothing."""

WAS_SENT = and_(
    Attempt.skip_reason.is_(None),
    Attempt.failure_reason.is_distinct_from(FailureReason.REJECTED),
    Attempt.failure_reason.is_distinct_from(FailureReason.GATEWAY_UNAVAILABLE),
)
IS_UNREACHED = and_(
    Delivery.status.not_in([DeliveryStatus.ACKNOWLEDGED, DeliveryStatus.STOPPED, DeliveryStatus.DECLINED]),
    ~Delivery.attempts.any(WAS_SENT),
)


class DeliverySummary(ResponseSchema):
    recipient_count: int
    confirmed_count: int
    unreached_count: int


class SyncedOccurrenceRecord(OccurrenceRecord):
    delivery_summary: DeliverySummary | None = None
    """If set, `deliveries` holds only the owner's own."""


def load_synced_occurrences(
    transaction: Transaction, query: Select[Any]
) -> dict[UUID, SyncedOccurrenceRecord]:
    session = transaction.session
    occurrence_ids = session.scalars(query.with_only_columns(Occurrence.id)).all()
    rows = session.execute(
        _build_summary_query(transaction.now).where(Delivery.occurrence_id.in_(occurrence_ids))
    )
    summaries = {row.id: DeliverySummary.model_validate(row) for row in rows}
    deliveries = Occurrence.deliveries.and_(
        or_(Delivery.is_owner, Delivery.occurrence_id.not_in(list(summaries)))
    )
    records = {
        occurrence.id: SyncedOccurrenceRecord.model_validate(occurrence)
        for occurrence in session.scalars(
            query.options(
                selectinload(deliveries).joinedload(Delivery.attempts),
                selectinload(Occurrence.backup_deliveries).joinedload(Delivery.attempts),
            )
        )
    }
    for occurrence_id in records.keys() & summaries.keys():
        records[occurrence_id].delivery_summary = summaries[occurrence_id]
    return records


def load_occurrence_details(session: Session, owner_id: UUID, occurrence_id: UUID) -> OccurrenceRecord:
    occurrence = session.scalar(
        select(Occurrence)
        .filter_by(id=occurrence_id, owner_id=owner_id)
        .options(selectinload(Occurrence.deliveries).joinedload(Delivery.attempts))
        .options(selectinload(Occurrence.backup_deliveries).joinedload(Delivery.attempts))
    )
    if occurrence is None:
        raise NotFoundError("id", occurrence_id)
    return OccurrenceRecord.model_validate(occurrence)


def resync_summarized_occurrences(runtime: Runtime) -> None:
    """Make devices replace the deliveries that they have cached for `DETAIL_PERIOD` with counts."""
    with runtime.begin_transaction() as transaction:
        is_recent = Occurrence.scheduled_at >= transaction.now - DETAIL_PERIOD - RESYNC_WINDOW
        rows = transaction.session.execute(_build_summary_query(transaction.now).where(is_recent))
        track_changes(transaction.session, Occurrence, [(row.owner_id, row.id) for row in rows])


def _build_summary_query(now: datetime) -> Select[UUID, UUID, int, int, int]:
    return (
        select(
            Occurrence.id,
            Occurrence.owner_id,
            func.count().label("recipient_count"),
            func.count().filter(Delivery.status == DeliveryStatus.ACKNOWLEDGED).label("confirmed_count"),
            func.count().filter(IS_UNREACHED).label("unreached_count"),
        )
        .join(Occurrence.deliveries)
        .join(Occurrence.reminder)
        .where(
            ~IS_OPEN,
            Occurrence.scheduled_at < now - DETAIL_PERIOD,
            Delivery.status.not_in([DeliveryStatus.CANCELLED, DeliveryStatus.PAUSED]),
            # The attendance screen shows whom the latest message about an upcoming date has reached.
            or_(Reminder.event_at.is_(None), Reminder.event_at < now),
        )
        .group_by(Occurrence.id)
        .having(func.count() > MAX_DETAILED_RECIPIENT_COUNT)
    )
