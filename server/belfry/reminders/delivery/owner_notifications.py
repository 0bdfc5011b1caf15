"""Tells a reminder's owner how it ended."""

from datetime import timedelta
from uuid import UUID

from babel.lists import format_list
from sqlalchemy import select

from belfry.core.channel_sender import FailureReason
from belfry.core.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.messages import get_reminder_link
from belfry.reminders.delivery.models import (
    AttemptResult,
    Delivery,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
    OwnerNotice,
)
from belfry.reminders.delivery.time_formats import format_time
from belfry.reminders.models import Reminder

NOTICE_BUNDLING_DELAY = timedelta(minutes=1)
MAX_LISTED_NAMES = 3
MAX_SMALL_GROUP_SIZE = 3


def notify_confirmation(transaction: Transaction, delivery: Delivery) -> None:
    """Report each confirmation of a small group, and only the last one of a large group."""
    title = _describe_confirmation(delivery)
    if title is None:
        return
    reminder = delivery.occurrence.reminder
    message = PushMessage(
        reminder.owner_id,
        NotificationKind.CONFIRMATION,
        title=title,
        body=reminder.title,
        link=get_reminder_link(reminder),
    )
    transaction.runtime.push_sender.send(transaction, [message])


def notify_failure(transaction: Transaction, occurrence: Occurrence) -> None:
    """Notify in the app now, and queue a notice by e-mail or SMS, since push cannot wake a closed app."""
    title = _describe_failure(occurrence, _find_confirmed_attendee_ids(transaction, occurrence.reminder))
    if title is None:
        return
    reminder = occurrence.reminder
    time_text = format_time(
        occurrence.scheduled_at, reminder.owner.time_zone, transaction.now, reminder.owner.phone
    )
    body = f"{reminder.title} ({time_text})"
    message = PushMessage(
        reminder.owner_id, NotificationKind.DELIVERY_PROBLEM, title, body, get_reminder_link(reminder)
    )
    transaction.runtime.push_sender.send(transaction, [message])
    transaction.session.add(
        OwnerNotice(
            owner_id=reminder.owner_id,
            text=f"{title}: {body}",
            due_at=transaction.now + NOTICE_BUNDLING_DELAY,
        )
    )


def _describe_confirmation(delivery: Delivery) -> str | None:
    occurrence = delivery.occurrence
    statuses = [
        other.status for other in occurrence.deliveries if other.status is not DeliveryStatus.CANCELLED
    ]
    if len(statuses) <= MAX_SMALL_GROUP_SIZE or occurrence.reminder.is_one_acknowledgement_enough:
        return f"{delivery.recipient_name} confirmed"
    return f"All {len(statuses)} confirmed" if set(statuses) == {DeliveryStatus.ACKNOWLEDGED} else None


def _find_confirmed_attendee_ids(transaction: Transaction, reminder: Reminder) -> set[UUID | None]:
    """Return the contacts who have confirmed any reminder of the same event."""
    if reminder.event_at is None or reminder.source_id is None:
        return set()
    query = (
        select(Delivery.contact_id)
        .join(Occurrence)
        .join(Reminder)
        .where(Reminder.source_id == reminder.source_id, Reminder.event_at == reminder.event_at)
        .where(Delivery.status == DeliveryStatus.ACKNOWLEDGED)
    )
    return set(transaction.session.scalars(query))


def _describe_failure(occurrence: Occurrence, confirmed_contact_ids: set[UUID | None]) -> str | None:
    """Return `None` if only the owner, or contacts who had already confirmed, did not answer."""
    if occurrence.status is OccurrenceStatus.MISSED:
        return "A reminder was too late to send"
    failed_statuses = (DeliveryStatus.EXHAUSTED, DeliveryStatus.MISSED)
    deliveries = [
        delivery
        for delivery in occurrence.deliveries
        if delivery.status in failed_statuses and delivery.contact_id not in confirmed_contact_ids
    ]
    if not deliveries:
        return None
    was_any_sent = any(_was_sent(delivery) for delivery in deliveries)
    if names := [delivery.recipient_name for delivery in deliveries if not delivery.is_owner]:
        return f"{_format_names(names)} " + ("didn't confirm" if was_any_sent else "couldn't be reached")
    return None if was_any_sent else "A reminder couldn't be sent"


def _was_sent(delivery: Delivery) -> bool:
    return any(
        attempt.result in (AttemptResult.QUEUED, AttemptResult.DELIVERED)
        or attempt.failure_reason in (FailureReason.BUSY, FailureReason.NO_ANSWER)
        for attempt in delivery.attempts
    )


def _format_names(names: list[str]) -> str:
    if len(names) > MAX_LISTED_NAMES:
        names = [*names[: MAX_LISTED_NAMES - 1], f"{len(names) - MAX_LISTED_NAMES + 1} others"]
    return format_list(names, locale="en_GB")
