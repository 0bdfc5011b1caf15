"""An outcome is derived from its delivery, and stored before that delivery is deleted."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from belfry.core.quarantine import clean_up_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
)
from belfry.reminders.delivery.summaries import WAS_SENT
from belfry.reminders.history.models import Outcome, OutcomeKind
from belfry.reminders.history.outcomes import classify_delivery
from belfry.reminders.models import Reminder
from belfry.reminders.replies.models import ReplacedText

BATCH_SIZE = 1000
OUTCOME_RETENTION = timedelta(days=731)
REPLACED_TITLE = (
    select(ReplacedText.title)
    .where(
        ReplacedText.owner_id == Occurrence.owner_id,
        ReplacedText.reminder_id == Occurrence.reminder_id,
        ReplacedText.replaced_at > Occurrence.scheduled_at,
    )
    .order_by(ReplacedText.replaced_at)
    .limit(1)
    .scalar_subquery()
)
"""The title at the time of the occurrence; null if the reminder's text has not changed since."""
OtherDelivery = aliased(Delivery)
IS_CONFIRMED_BY_OTHER = exists().where(
    Delivery.status == DeliveryStatus.STOPPED,
    OtherDelivery.occurrence_id == Delivery.occurrence_id,
    OtherDelivery.role == DeliveryRole.RECIPIENT,
    OtherDelivery.status == DeliveryStatus.ACKNOWLEDGED,
    OtherDelivery.ended_at == Delivery.ended_at,
    # Otherwise the owner, who is also a recipient, marked it done for everyone.
    or_(
        OtherDelivery.acknowledgement_method != AcknowledgementMethod.APP,
        Reminder.is_one_acknowledgement_enough,
    ),
)
SELECT_UNARCHIVED_DELIVERIES = (
    select(
        Delivery.id,
        Occurrence.owner_id,
        Delivery.contact_id,
        Occurrence.reminder_id,
        func.coalesce(REPLACED_TITLE, Reminder.title).label("title"),
        Reminder.repeat_rule.is_not(None).label("is_repeating"),
        Occurrence.scheduled_at,
        Delivery.ended_at,
        Delivery.acknowledgement_method,
        Delivery.status,
        Delivery.attempts.any(WAS_SENT).label("was_sent"),
        IS_CONFIRMED_BY_OTHER.label("is_confirmed_by_other"),
    )
    .select_from(Occurrence)
    .join(Occurrence.deliveries)
    .join(Occurrence.reminder)
    .where(
        # A task, habit, bill or event has its own record of what was done.
        Reminder.source_kind.is_(None),
        ~Reminder.is_informational,
        Delivery.ended_at.is_not(None),
        or_(Delivery.is_owner, Delivery.contact_id.is_not(None)),
        ~exists().where(Outcome.id == Delivery.id),
    )
)


def list_outcomes(
    transaction: Transaction, owner_id: UUID, contact_id: UUID | None, start_at: datetime, end_at: datetime
) -> list[Outcome]:
    """Return the outcomes of a contact, or of the owner if `contact_id` is None, in order of time."""
    archived = transaction.session.scalars(
        select(Outcome)
        .filter_by(owner_id=owner_id, contact_id=contact_id)
        .where(Outcome.scheduled_at >= start_at, Outcome.scheduled_at < end_at)
    ).all()
    derived = _derive_outcomes(
        transaction,
        Occurrence.owner_id == owner_id,
        Delivery.contact_id == contact_id,
        Occurrence.scheduled_at >= max(start_at, transaction.now - OUTCOME_RETENTION),
        Occurrence.scheduled_at < end_at,
    )
    outcomes = [*archived, *(Outcome(**fields) for fields in derived)]
    return sorted(outcomes, key=lambda outcome: (outcome.scheduled_at, outcome.title))


def archive_outcomes(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Store the outcomes of the occurrences or deliveries that match `condition`."""
    if rows := _derive_outcomes(transaction, condition):
        transaction.session.execute(
            insert(Outcome).on_conflict_do_nothing().execution_options(render_nulls=True), rows
        )


def archive_outcomes_before(runtime: Runtime, cutoff: datetime) -> list[UUID]:
    """Return the ids of the deliveries whose outcome could not be stored."""
    claim = SELECT_UNARCHIVED_DELIVERIES.with_only_columns(Delivery.id).where(
        Occurrence.scheduled_at >= runtime.clock.now() - OUTCOME_RETENTION, Occurrence.scheduled_at < cutoff
    )
    return [
        delivery_id for (delivery_id,) in clean_up_rows(runtime, claim.limit(BATCH_SIZE), archive_outcomes)
    ]


def _derive_outcomes(transaction: Transaction, *conditions: ColumnElement[bool]) -> list[dict[str, Any]]:
    query = SELECT_UNARCHIVED_DELIVERIES.where(*conditions)
    rows = [dict(row) for row in transaction.session.execute(query).mappings()]
    for row in rows:
        status, was_sent = row.pop("status"), row.pop("was_sent")
        kind = classify_delivery(status, row["scheduled_at"], row["ended_at"], was_sent)
        row["kind"] = OutcomeKind.CONFIRMED_BY_OTHER if row.pop("is_confirmed_by_other") else kind
    return rows
