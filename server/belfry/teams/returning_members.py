"""Resumes the alert deliveries of members who were removed and soon added again."""

from sqlalchemy import func, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.service import lock_source_reminders
from belfry.teams.models import Team, TeamAlert


def resume_cancelled_deliveries(transaction: Transaction, team: Team) -> None:
    """Also reopen an occurrence that ended because its last unconfirmed member was removed."""
    query = (
        select(TeamAlert.id, func.array_agg(Delivery.contact_id))
        .join(Occurrence, Occurrence.reminder_id == TeamAlert.id)
        .join(Occurrence.deliveries)
        .where(
            TeamAlert.team_id == team.id,
            Delivery.contact_id.in_(team.member_ids),
            Delivery.status == DeliveryStatus.CANCELLED,
            Delivery.ended_at >= transaction.now - MAX_LATENESS,
        )
        .group_by(TeamAlert.id)
        .order_by(TeamAlert.id)
    )
    for alert_id, contact_ids in transaction.session.execute(query).all():
        [reminder] = lock_source_reminders(transaction, team.owner_id, alert_id)
        [occurrence] = lock_occurrences(transaction.session, Occurrence.reminder_id == alert_id)
        recipient_ids = {*reminder.recipient_ids, *contact_ids}
        reminder.recipient_ids = [each for each in team.member_ids if each in recipient_ids]
        for delivery in occurrence.deliveries:
            if delivery.contact_id in contact_ids:
                lifecycle.resume_delivery(delivery, transaction.now)
        lifecycle.refresh_occurrence(transaction, occurrence)
