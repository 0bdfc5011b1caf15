"""Adds the notifications that the past occurrences of `reminders.py` would have caused."""

from datetime import timedelta

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.protocols.push_sender import NotificationKind
from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification
from belfry.reminders.delivery.content.messages import get_reminder_link
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.models import Reminder

MAX_UNREAD_AGE = timedelta(days=1)


def seed_records(transaction: Transaction, user: User) -> None:
    query = (
        select(Delivery, Reminder)
        .join(Delivery.occurrence)
        .join(Occurrence.reminder)
        .where(Reminder.owner_id == user.id, Delivery.recipient_name == "Dad")
    )
    for delivery, reminder in transaction.session.execute(query).all():
        if delivery.ended_at is None:
            continue
        is_confirmed = delivery.status is DeliveryStatus.ACKNOWLEDGED
        transaction.session.add(
            Notification(
                owner_id=user.id,
                kind=NotificationKind.CONFIRMATION if is_confirmed else NotificationKind.DELIVERY_PROBLEM,
                title="Dad confirmed" if is_confirmed else "Dad didn't confirm",
                body=reminder.title,
                link=get_reminder_link(reminder),
                created_at=delivery.ended_at,
                read_at=delivery.ended_at if transaction.now - delivery.ended_at > MAX_UNREAD_AGE else None,
            )
        )
