"""Applies an edit or deletion of a reminder to its occurrences. The caller holds the reminder's lock."""

from datetime import datetime

from sqlalchemy import delete, or_, select

from belfry.contacts.models import Contact
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import IS_OPEN, lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient, list_recipient_channels
from belfry.reminders.models import Reminder
from belfry.sync.tracking import track_changes


def cancel_open_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    """Stop escalations and snoozes, and discard the owner's actions on occurrences that are not due yet."""
    is_unfinished = or_(IS_OPEN, Occurrence.scheduled_at > transaction.now)
    for occurrence in lock_occurrences(
        transaction.session, Occurrence.reminder_id == reminder.id, is_unfinished
    ):
        if any(delivery.attempts for delivery in occurrence.deliveries):
            for delivery in lifecycle.list_active_deliveries(occurrence):
                lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
            lifecycle.refresh_occurrence(transaction, occurrence)
        else:
            transaction.session.delete(occurrence)


def delete_unscheduled_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    """Forget what the owner did with future occurrences that the schedule no longer has."""
    for occurrence in lock_occurrences(
        transaction.session, Occurrence.reminder_id == reminder.id, Occurrence.scheduled_at > transaction.now
    ):
        if not reminder.schedule.has_occurrence(occurrence.scheduled_at):
            transaction.session.delete(occurrence)


def has_recent_occurrence(transaction: Transaction, reminder: Reminder) -> bool:
    is_recent = Occurrence.scheduled_at.between(transaction.now - lifecycle.MAX_LATENESS, transaction.now)
    query = select(Occurrence.id).where(Occurrence.reminder_id == reminder.id, is_recent)
    return transaction.session.scalar(query) is not None


def update_open_deliveries(transaction: Transaction, reminder: Reminder) -> None:
    """Make escalating and snoozed occurrences follow the reminder's recipients and channels."""
    for occurrence in lock_occurrences(transaction.session, Occurrence.reminder_id == reminder.id, IS_OPEN):
        for delivery in lifecycle.list_active_deliveries(occurrence):
            if is_current_recipient(delivery):
                _update_channels(delivery)
            else:
                lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
        if occurrence.snoozed_until:
            _add_missing_recipients(transaction, occurrence, occurrence.snoozed_until)
        lifecycle.refresh_occurrence(transaction, occurrence)


def delete_occurrences(transaction: Transaction, reminder: Reminder) -> None:
    query = select(Occurrence.id).filter_by(reminder_id=reminder.id).order_by(Occurrence.id).with_for_update()
    deleted_ids = transaction.session.scalars(
        delete(Occurrence).where(Occurrence.id.in_(query)).returning(Occurrence.id)
    )
    track_changes(
        transaction.session, Occurrence, [(reminder.owner_id, deleted_id) for deleted_id in deleted_ids]
    )


def _update_channels(delivery: Delivery) -> None:
    assert delivery.due_at is not None
    if delivery.is_snoozed:
        lifecycle.snooze_delivery(delivery, delivery.due_at)
    elif delivery.lease_expires_at:
        delivery.later_channels = _list_unused_channels(delivery, delivery.later_channels)
    else:
        channels = _list_unused_channels(delivery, lifecycle.list_remaining_channels(delivery))
        lifecycle.schedule_step(delivery, delivery.due_at, channels)


def _list_unused_channels(delivery: Delivery, pending_channels: list[Channel]) -> list[Channel]:
    """Return the channels without an attempt. An attempt on one of `pending_channels` preceded a snooze."""
    used_channels = {attempt.channel for attempt in delivery.attempts} - set(pending_channels)
    return [channel for channel in list_recipient_channels(delivery) if channel not in used_channels]


def _add_missing_recipients(transaction: Transaction, occurrence: Occurrence, due_at: datetime) -> None:
    reminder, deliveries = occurrence.reminder, occurrence.deliveries
    missing_ids = set(reminder.recipient_ids) - {delivery.contact_id for delivery in deliveries}
    if reminder.includes_owner and not any(delivery.is_owner for delivery in deliveries):
        lifecycle.snooze_delivery(lifecycle.add_delivery(occurrence, contact=None), due_at)
    for contact in transaction.session.scalars(select(Contact).where(Contact.id.in_(missing_ids))):
        lifecycle.snooze_delivery(lifecycle.add_delivery(occurrence, contact), due_at)
