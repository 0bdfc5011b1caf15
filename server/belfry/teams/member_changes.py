"""Applies the removal and the return of members to the alerts that were already sent to them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.service import lock_source_reminders
from belfry.teams.models import Team, TeamAlert


def update_sent_alert_recipients(transaction: Transaction, team: Team, changed_ids: Collection[UUID]) -> None:
    """Include the finished alerts, which a resend, a snooze or the Undo of a reply can reopen."""
    for alert_id, contact_ids in _list_alert_contacts(
        transaction, team, Delivery.contact_id.in_(changed_ids)
    ):
        [reminder] = lock_source_reminders(transaction, team.owner_id, alert_id)
        recipient_ids = {*reminder.recipient_ids, *contact_ids}
        reminder.recipient_ids = [member_id for member_id in team.member_ids if member_id in recipient_ids]


def resume_cancelled_deliveries(transaction: Transaction, team: Team) -> None:
    """Also reopen an occurrence that ended because its last unconfirmed member was removed."""
    for alert_id, contact_ids in _list_alert_contacts(
        transaction,
        team,
        Delivery.contact_id.in_(team.member_ids),
        Delivery.status == DeliveryStatus.CANCELLED,
        Delivery.ended_at >= transaction.now - MAX_LATENESS,
    ):
        lock_source_reminders(transaction, team.owner_id, alert_id)
        [occurrence] = lock_occurrences(transaction.session, Occurrence.reminder_id == alert_id)
        for delivery in occurrence.deliveries:
            if delivery.contact_id in contact_ids:
                lifecycle.resume_delivery(delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)


def _list_alert_contacts(
    transaction: Transaction, team: Team, *conditions: ColumnElement[bool]
) -> list[tuple[UUID, Sequence[UUID | None]]]:
    """Return `(alert_id, contact_ids)` of the deliveries that match `conditions`, in lock order."""
    query = (
        select(TeamAlert.id, func.array_agg(Delivery.contact_id))
        .join(Occurrence, Occurrence.reminder_id == TeamAlert.id)
        .join(Occurrence.deliveries)
        .where(TeamAlert.team_id == team.id, *conditions)
        .group_by(TeamAlert.id)
        .order_by(TeamAlert.id)
    )
    return list(transaction.session.execute(query))
