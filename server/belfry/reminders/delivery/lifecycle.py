"""State transitions of deliveries and occurrences. The caller holds the occurrence's row lock.

After changing deliveries, call `refresh_occurrence`.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4, uuid5

from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.recurrence import OccurrenceKey, PlannedOccurrence
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import backups, states
from belfry.reminders.delivery.answerable_attempts import would_disclose_text
from belfry.reminders.delivery.claiming.groups import build_group_key
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Delivery,
    DeliveryRole,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.notices import owner_notifications
from belfry.reminders.delivery.pause_rules import has_pause_started_between, is_due_step_paused
from belfry.reminders.delivery.recipients import get_recipient, list_recipient_channels
from belfry.reminders.delivery.rows import AnyContact
from belfry.reminders.models import Reminder
from belfry.reminders.rows import AnyReminder
from belfry.sync.tracking import track_records

UNDO_PERIOD = timedelta(seconds=30)
"""Follow-ups wait this long after Mark done in the app."""


def get_occurrence_id(reminder_id: UUID, key: OccurrenceKey) -> UUID:
    """The app derives the same id, so that it can act on an occurrence offline."""
    return uuid5(reminder_id, f"{key.local_date}/{key.slot}")


def create_occurrence(
    transaction: Transaction,
    reminder: Reminder,
    planned: PlannedOccurrence,
    expires_at: datetime | None,
    contacts: Iterable[Contact],
) -> Occurrence:
    values = build_occurrence_values(reminder, planned, expires_at)
    occurrence = Occurrence(**values, reminder=reminder, deliveries=[], backup_deliveries=[])
    if reminder.includes_owner:
        add_delivery(occurrence, contact=None)
    for contact in contacts:
        add_delivery(occurrence, contact)
    transaction.session.add(occurrence)
    return occurrence


def build_occurrence_values(
    reminder: AnyReminder, planned: PlannedOccurrence, expires_at: datetime | None
) -> dict[str, Any]:
    return {
        "id": get_occurrence_id(reminder.id, planned.key),
        "owner_id": reminder.owner_id,
        "reminder_id": reminder.id,
        "local_date": planned.key.local_date,
        "slot": planned.key.slot,
        "scheduled_at": planned.due_at,
        "expires_at": expires_at,
        "status": OccurrenceStatus.SENDING,
    }


def add_delivery(
    occurrence: Occurrence, contact: Contact | None, role: DeliveryRole = DeliveryRole.RECIPIENT
) -> Delivery:
    """Add a delivery to `contact`, or to the owner if it is `None`."""
    values = build_delivery_values(occurrence.id, contact, role)
    delivery = Delivery(**values, occurrence=occurrence, contact=contact, attempts=[])
    deliveries = occurrence.deliveries if role is DeliveryRole.RECIPIENT else occurrence.backup_deliveries
    deliveries.append(delivery)
    start_delivery(delivery)
    return delivery


def build_delivery_values(
    occurrence_id: UUID, contact: AnyContact | None, role: DeliveryRole
) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "occurrence_id": occurrence_id,
        "role": role,
        "is_owner": contact is None,
        "contact_id": contact.id if contact else None,
        "recipient_name": contact.name if contact else "",
    }


def start_delivery(delivery: Delivery, start_at: datetime | None = None) -> None:
    """Schedule the first channel for `start_at`, or for the occurrence's own time."""
    occurrence = delivery.occurrence
    delivery.sequence_start_at = start_at
    delivery.group_key = build_group_key(
        occurrence.reminder, occurrence.scheduled_at, delivery.contact_id, delivery.role
    )
    schedule_step(delivery, states.get_sequence_start(delivery), list_recipient_channels(delivery))


def start_backup(transaction: Transaction, occurrence: Occurrence, contact_id: UUID | None) -> Delivery:
    """Start the channels of the backup `contact_id`, which is `None` for the owner."""
    matches = (
        backup
        for backup in backups.list_backups(occurrence)
        if (backup.contact_id == contact_id if contact_id else backup.is_owner)
    )
    contact = transaction.session.get_one(Contact, contact_id) if contact_id else None
    backup = next(matches, None) or add_delivery(occurrence, contact, DeliveryRole.BACKUP)
    start_delivery(backup, transaction.now)
    return backup


def schedule_step(delivery: Delivery, due_at: datetime, remaining_channels: Sequence[Channel]) -> None:
    for name, value in build_step_values(due_at, remaining_channels).items():
        setattr(delivery, name, value)


def build_step_values(due_at: datetime, remaining_channels: Sequence[Channel]) -> dict[str, object]:
    """Return the column values of a delivery that waits for its next step."""
    next_channel, later_channels = _split_channels(remaining_channels)
    return {
        "status": DeliveryStatus.ACTIVE,
        "due_at": due_at,
        "next_channel": next_channel,
        "later_channels": later_channels,
        "lease_expires_at": None,
        "throttled_since": None,
        "is_snoozed": False,
        "ended_at": None,
        "acknowledgement_method": None,
    }


def set_remaining_channels(delivery: Delivery, channels: Sequence[Channel]) -> None:
    delivery.next_channel, delivery.later_channels = _split_channels(channels)


def _split_channels(channels: Sequence[Channel]) -> tuple[Channel | None, list[Channel]]:
    return channels[0] if channels else None, list(channels[1:])


def snooze_delivery(delivery: Delivery, until: datetime) -> None:
    start_delivery(delivery, until)
    delivery.is_snoozed = True


def resume_delivery(delivery: Delivery, now: datetime) -> None:
    """Undo the end of `delivery`: it continues its snooze or its channels, or is paused or unanswered."""
    attempts = states.list_sequence_attempts(delivery)
    due_at = states.get_next_step_time(attempts[-1]) if attempts else states.get_sequence_start(delivery)
    schedule_step(delivery, due_at, states.list_unused_channels(delivery))
    delivery.is_snoozed = delivery.sequence_start_at is not None and delivery.sequence_start_at > now
    if has_pause_started_between(delivery, states.get_sequence_start(delivery), due_at):
        end_delivery(delivery, DeliveryStatus.PAUSED, now)
    elif states.is_stale(delivery, now) or (delivery.next_channel is None and due_at <= now):
        expire_delivery(delivery, now)


def end_delivery(delivery: Delivery, status: DeliveryStatus, now: datetime) -> None:
    delivery.status = status
    delivery.due_at = None
    delivery.lease_expires_at = None
    delivery.throttled_since = None
    delivery.is_snoozed = False
    delivery.ended_at = now


def expire_delivery(delivery: Delivery, now: datetime) -> None:
    """End an unacknowledged delivery: paused, exhausted if it had a step, or else missed."""
    if is_due_step_paused(delivery, now):
        end_delivery(delivery, DeliveryStatus.PAUSED, now)
        return
    end_delivery(delivery, DeliveryStatus.EXHAUSTED if delivery.attempts else DeliveryStatus.MISSED, now)


def acknowledge_delivery(transaction: Transaction, delivery: Delivery, method: AcknowledgementMethod) -> None:
    owner_notifications.remove_from_failure_notice(transaction, delivery)
    end_delivery(delivery, DeliveryStatus.ACKNOWLEDGED, transaction.now)
    delivery.acknowledgement_method = method
    share_confirmation(delivery.occurrence, transaction.now)
    if not delivery.is_owner and method is not AcknowledgementMethod.APP:
        owner_notifications.notify_confirmation(transaction, delivery)


def share_confirmation(occurrence: Occurrence, confirmed_at: datetime) -> None:
    if occurrence.reminder.is_one_acknowledgement_enough:
        for delivery in states.list_answerable_deliveries(occurrence):
            end_delivery(delivery, DeliveryStatus.STOPPED, confirmed_at)


def cancel_deliveries(transaction: Transaction, occurrence: Occurrence) -> None:
    active_backups = backups.list_started_backups(occurrence, DeliveryStatus.ACTIVE)
    for delivery in [*states.list_active_deliveries(occurrence), *active_backups]:
        end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
    _update_status(transaction, occurrence)


def refresh_occurrence(transaction: Transaction, occurrence: Occurrence) -> None:
    """Advance the backups, derive the occurrence's status, sync it, and report a new failure to the owner."""
    if states.has_failed_while_cancelled(occurrence, transaction.now):
        # Backups and the failure notice follow only an open occurrence.
        occurrence.status = OccurrenceStatus.SENDING
    if occurrence.reminder.backups or occurrence.backup_deliveries:
        _end_needless_backups(occurrence, transaction.now)
        _retract_follow_ups(transaction, occurrence)
        _start_next_backup(transaction, occurrence)
        _update_follow_ups(transaction, occurrence)
    _update_status(transaction, occurrence)


def _end_needless_backups(occurrence: Occurrence, now: datetime) -> None:
    is_outdated = states.are_backups_outdated(occurrence)
    for backup in backups.list_started_backups(occurrence, DeliveryStatus.ACTIVE):
        if is_outdated or not backups.needs_backup(occurrence) or backups.is_being_checked(occurrence):
            end_delivery(backup, DeliveryStatus.STOPPED, now)
        elif occurrence.has_expired(now) or not list_recipient_channels(backup):
            expire_delivery(backup, now)
    if is_outdated:
        for backup in backups.list_backups(occurrence):
            backup.sequence_start_at = None


def _retract_follow_ups(transaction: Transaction, occurrence: Occurrence) -> None:
    """Alert again, all at once, the backups who were told of a confirmation that has been undone."""
    if not backups.needs_backup(occurrence) or occurrence.has_expired(transaction.now):
        return
    for follow_up in backups.list_undone_follow_ups(occurrence):
        age = transaction.now - states.get_sequence_start(follow_up)
        if age <= states.LATE_ACKNOWLEDGEMENT_WINDOW and get_recipient(follow_up):
            # The confirmation released whoever had said that they would check.
            for backup in backups.list_started_backups(occurrence, DeliveryStatus.ACKNOWLEDGED):
                backup.sequence_start_at = None
            end_delivery(follow_up, DeliveryStatus.CANCELLED, transaction.now)
            start_backup(transaction, occurrence, follow_up.contact_id)


def _start_next_backup(transaction: Transaction, occurrence: Occurrence) -> None:
    is_needed = backups.needs_backup(occurrence) and not backups.is_being_checked(occurrence)
    if not is_needed or occurrence.has_expired(transaction.now):
        return
    # These were stopped by a confirmation that has been undone.
    for backup in backups.list_started_backups(occurrence, DeliveryStatus.STOPPED):
        resume_delivery(backup, transaction.now)
    confirmed_at = occurrence.acknowledged_at
    is_reopened = confirmed_at is not None and transaction.now - confirmed_at <= states.MAX_LATENESS
    is_idle = not backups.list_started_backups(occurrence, DeliveryStatus.ACTIVE)
    if (
        (occurrence.is_open or is_reopened)
        and is_idle
        and (pending_ids := backups.list_pending_backup_ids(occurrence))
    ):
        start_backup(transaction, occurrence, pending_ids[0])


def _update_follow_ups(transaction: Transaction, occurrence: Occurrence) -> None:
    now = transaction.now
    for follow_up in backups.list_follow_ups(occurrence):
        if follow_up.due_at and follow_up.next_channel is None:
            if channel := states.find_fallback_channel(follow_up):
                schedule_step(follow_up, now, [channel])
            else:
                end_delivery(follow_up, DeliveryStatus.STOPPED, now)
        if follow_up.due_at and not backups.is_alert_resolved(follow_up):
            end_delivery(follow_up, DeliveryStatus.CANCELLED, now)
    is_in_app = backups.was_confirmed_in_app(occurrence)
    for backup in filter(backups.is_alert_resolved, backups.list_backups(occurrence)):
        needs_follow_up = not is_in_app if backup.is_owner else backup.contact is not None
        channel = backups.find_follow_up_channel(backup)
        if needs_follow_up and channel and not would_disclose_text(transaction, backup.attempts[-1]):
            follow_up = add_delivery(occurrence, backup.contact, DeliveryRole.FOLLOW_UP)
            follow_up.sequence_start_at = now
            schedule_step(follow_up, now + UNDO_PERIOD if is_in_app else now, [channel])


def _update_status(transaction: Transaction, occurrence: Occurrence) -> None:
    previous_status, status = occurrence.status, states.derive_occurrence_status(occurrence, transaction.now)
    if status is not previous_status:
        occurrence.status, occurrence.snoozed_until = status, None
    occurrence.acknowledged_at = states.find_confirmation_time(occurrence)
    if status is OccurrenceStatus.SCHEDULED:
        snooze_ends = [
            delivery.due_at for delivery in occurrence.deliveries if delivery.due_at and delivery.is_snoozed
        ]
        occurrence.snoozed_until = min(snooze_ends, default=None)
    owner_notifications.update_failure_notices(transaction, occurrence, previous_status)
    track_records(transaction.session, [occurrence])
