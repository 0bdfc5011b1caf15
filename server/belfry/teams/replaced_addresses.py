"""Reverts the alert confirmations that came from an address which the owner is replacing."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlalchemy import select

from belfry.contacts.models import Contact
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    AttemptResult,
    Delivery,
    Occurrence,
)
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.replies.models import Reply, ReplyDecision
from belfry.teams.models import Team, TeamAlert

MAX_CONFIRMATION_AGE = timedelta(days=7)
"""Older confirmations are kept, so that a member's new number does not erase their history."""


def revert_alert_confirmations(
    transaction: Transaction, contact: Contact, addresses: Collection[str]
) -> None:
    occurrence_ids = (
        select(Occurrence.id)
        .join(TeamAlert, TeamAlert.id == Occurrence.reminder_id)
        .join(Team, Team.id == TeamAlert.team_id)
        .where(Team.owner_id == contact.owner_id, Team.member_ids.contains([contact.id]))
    )
    for attempt in lock_attempts(
        transaction.session,
        Attempt.address.in_(addresses),
        Attempt.result == AttemptResult.ACKNOWLEDGED,
        Delivery.contact_id == contact.id,
        Delivery.occurrence_id.in_(occurrence_ids),
        Delivery.acknowledgement_method != AcknowledgementMethod.APP,
        Delivery.ended_at >= transaction.now - MAX_CONFIRMATION_AGE,
    ):
        mark_replies_undone(transaction, contact, attempt.delivery.ended_at)
        attempt.result = AttemptResult.DELIVERED
        lifecycle.resume_delivery(attempt.delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)


def mark_replies_undone(transaction: Transaction, contact: Contact, applied_at: datetime | None) -> None:
    """Keep the app from showing that the reply which gave a reverted answer still counts."""
    assert applied_at is not None
    query = select(Reply).filter_by(owner_id=contact.owner_id, contact_id=contact.id, applied_at=applied_at)
    for reply in transaction.session.scalars(query):
        reply.decision = ReplyDecision.NOT_DONE
