"""Records the usual outcome of a send without loading its occurrence, whose status it cannot change."""

from collections.abc import Mapping

from sqlalchemy import select

from belfry.core.bulk_statements import match_any, update_rows
from belfry.core.channel_sender import SendResult
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.leases import Lease, SendOutcome
from belfry.reminders.delivery.lifecycle import build_step_values
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.sent_messages import log_send_outcomes
from belfry.sync.tracking import track_changes


def record_accepted_sends(
    transaction: Transaction, outcomes: Mapping[Lease, SendOutcome | None]
) -> set[Lease]:
    """Return the leases that it has released. The others need `release_leases`, in another transaction."""
    session = transaction.session
    sends = {
        lease.message.id: (lease, lease.next_step_at, outcome)
        for lease, outcome in outcomes.items()
        if lease.next_step_at and isinstance(outcome, SendResult) and _is_only_accepted(outcome)
    }
    # A row that is locked after a wait is read again, so a receipt or a reply cannot be overwritten.
    rows = session.execute(
        select(Attempt.id, Attempt.delivery_id)
        .add_columns(Delivery.occurrence_id, Delivery.lease_expires_at, Delivery.later_channels)
        .join_from(Occurrence, Delivery)
        .join(Attempt)
        .where(match_any(Attempt.id, sends), Attempt.result == AttemptResult.SENDING)
        .order_by(Occurrence.id)
        .with_for_update(of=[Occurrence, Delivery, Attempt])
    )
    results, attempt_rows, delivery_rows = {}, [], []
    for row in rows:
        lease, next_step_at, result = sends[row.id]
        if row.lease_expires_at == lease.expires_at:
            results[lease] = result
            attempt_rows.append(
                {"id": row.id, "result": AttemptResult.QUEUED, "provider_ref": result.provider_ref}
            )
            delivery_rows.append(
                {"id": row.delivery_id, **build_step_values(next_step_at, row.later_channels)}
            )
            track_changes(session, Occurrence, [(lease.owner_id, row.occurrence_id)])
    update_rows(session, Attempt, attempt_rows)
    update_rows(session, Delivery, delivery_rows)
    log_send_outcomes(session, [(lease.message, result) for lease, result in results.items()])
    return set(results)


def _is_only_accepted(result: SendResult) -> bool:
    return not (result.is_delivered or result.is_delayed or result.action)
