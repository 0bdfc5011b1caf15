from uuid import UUID

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification


def mark_notifications_read(transaction: Transaction, owner_id: UUID, notification_ids: list[UUID]) -> None:
    unread_notifications = transaction.session.scalars(
        select(Notification).where(
            Notification.owner_id == owner_id,
            Notification.id.in_(notification_ids),
            Notification.read_at.is_(None),
        )
    )
    for notification in unread_notifications:
        notification.read_at = transaction.now
