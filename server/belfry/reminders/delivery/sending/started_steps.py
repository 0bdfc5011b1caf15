"""Stores the attempts of a claim, with a lease for each that is to be sent. The other steps are finished."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.orm import Session

from belfry.core.bulk_statements import insert_rows, update_rows
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states, steps
from belfry.reminders.delivery.models import Attempt, AttemptResult, Delivery, Occurrence
from belfry.reminders.delivery.rows import AnyAttempt, AttemptRow
from belfry.sync.tracking import track_changes


def store_started_steps(
    transaction: Transaction, attempts: Sequence[AnyAttempt], lease_expires_at: datetime
) -> None:
    rows = []
    for attempt in attempts:
        if isinstance(attempt, AttemptRow):
            rows.append(attempt)
        elif attempt.result is AttemptResult.SENDING:
            attempt.delivery.lease_expires_at, attempt.delivery.is_snoozed = lease_expires_at, False
            lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)
        else:
            steps.finish_step(transaction, attempt)
    _store_rows(transaction.session, rows, lease_expires_at)


def _store_rows(session: Session, attempts: Sequence[AttemptRow], lease_expires_at: datetime) -> None:
    """These deliveries stay active, so their occurrences need no refresh."""
    leased_rows, skipped_rows = [], []
    for attempt in attempts:
        delivery = attempt.delivery
        if attempt.result is AttemptResult.SENDING:
            leased_rows.append({"id": delivery.id, "lease_expires_at": lease_expires_at})
        else:
            values = lifecycle.build_step_values(states.get_next_step_time(attempt), delivery.later_channels)
            skipped_rows.append({"id": delivery.id, **values})
    insert_rows(session, Attempt, [_build_attempt_values(attempt) for attempt in attempts])
    update_rows(session, Delivery, leased_rows)
    update_rows(session, Delivery, skipped_rows)
    occurrences = [attempt.delivery.occurrence for attempt in attempts]
    track_changes(session, Occurrence, [(occurrence.owner_id, occurrence.id) for occurrence in occurrences])


def _build_attempt_values(attempt: AttemptRow) -> dict[str, Any]:
    return {
        "id": attempt.id,
        "delivery_id": attempt.delivery.id,
        "step": attempt.delivery.next_step,
        "channel": attempt.channel,
        "address": attempt.address,
        "attempted_at": attempt.attempted_at,
        "result": attempt.result,
        "skip_reason": attempt.skip_reason,
        "token": attempt.token,
        "reply_number": attempt.reply_number,
        "shared_message_id": attempt.shared_message_id,
        "announced_start": attempt.announced_start,
    }
