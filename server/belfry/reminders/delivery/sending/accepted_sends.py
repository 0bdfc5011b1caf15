"""Records the usual outcome of a send without loading its occurrence, whose status it cannot change."""

from collections.abc import Mapping

from sqlalchemy import select

from belfry.core.bulk_statements import match_any, update_rows
from belfry.core.protocols.channel_sender import SendResult
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import build_step_values
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.sending.leases import Lease, SendOutcome
from belfry.reminders.delivery.sent_messages import log_send_outcomes
from belfry.sync.tracking import track_changes


def record_accepted_sends(
    transaction: Transaction, outcomes: Mapping[Lease, SendOutcome | None]
) -> set[Lease]:
    """Return the leases that it has released. The others need `release_leases`, in another transaction."""
    session = transaction.session
    results = {
        lease: outcome
        for lease, outcome in outcomes.items()
        if lease.next_step_times and isinstance(outcome, SendResult) and _is_only_accepted(outcome)
    }
    attempt_ids = [attempt_id for lease in results for attempt_id in lease.attempt_ids]
    # A row that is locked after a wait is read again, so a receipt or a reply cannot be overwritten.
    rows = session.execute(
        select(Attempt.id, Attempt.delivery_id)
        .add_columns(Delivery.occurrence_id, Delivery.lease_expires_at, Delivery.later_channels)
        .join_from(Occurrence, Delivery)
        .join(Attempt)
        .where(match_any(Attempt.id, attempt_ids), Attempt.result == AttemptResult.SENDING)
        .order_by(Occurrence.id)
        .with_for_update(of=[Occurrence, Delivery, Attempt])
    )
    rows_by_id = {row.id: row for row in rows}
    released_results, attempt_rows, delivery_rows, changes = {}, [], [], []
    for lease, result in results.items():
        leased_rows = [
            row
            for attempt_id in lease.attempt_ids
            if (row := rows_by_id.get(attempt_id)) and row.lease_expires_at == lease.expires_at
        ]
        if len(leased_rows) < len(lease.attempt_ids):
            continue
        released_results[lease] = result
        for row, due_at in zip(leased_rows, lease.next_step_times, strict=True):
            attempt_rows.append(
                {"id": row.id, "result": AttemptResult.QUEUED, "provider_ref": result.provider_ref}
            )
            delivery_rows.append({"id": row.delivery_id, **build_step_values(due_at, row.later_channels)})
            changes.append((lease.owner_id, row.occurrence_id))
    update_rows(session, Attempt, attempt_rows)
    update_rows(session, Delivery, delivery_rows)
    track_changes(session, Occurrence, changes)
    log_send_outcomes(session, [(lease.message, result) for lease, result in released_results.items()])
    return set(released_results)


def _is_only_accepted(result: SendResult) -> bool:
    return not (result.is_delivered or result.is_delayed or result.action)
