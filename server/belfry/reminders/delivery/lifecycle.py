"""State transitions of deliveries and occurrences. The caller holds the occurrence's row lock.

After changing deliveries, call `refresh_occurrence`.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from belfry.contacts.models import Contact
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Delivery,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.owner_notifications import notify_confirmation, notify_failure
from belfry.reminders.delivery.recipients import list_recipient_channels
from belfry.reminders.models import Reminder
from belfry.sync.tracking import track_records

MAX_LATENESS = timedelta(hours=2)
LATE_ACKNOWLEDGEMENT_WINDOW = timedelta(hours=24)
CONFIRMED_STATUSES = {DeliveryStatus.ACKNOWLEDGED, DeliveryStatus.STOPPED}
FAILED_STATUSES = {OccurrenceStatus.EXHAUSTED, OccurrenceStatus.MISSED}


def get_occurrence_id(reminder_id: UUID, scheduled_at: datetime) -> UUID:
    """The app derives the same id, so that it can act on an occurrence offline."""
    return uuid5(reminder_id, str(int(scheduled_at.timestamp())))


def create_occurrence(
    transaction: Transaction, reminder: Reminder, scheduled_at: datetime, contacts: Iterable[Contact]
) -> Occurrence:
    occurrence = Occurrence(
        id=get_occurrence_id(reminder.id, scheduled_at),
        owner_id=reminder.owner_id,
        reminder=reminder,
        scheduled_at=scheduled_at,
        status=OccurrenceStatus.SENDING,
        deliveries=[],
    )
    if reminder.includes_owner:
        add_delivery(occurrence, contact=None)
    for contact in contacts:
        add_delivery(occurrence, contact)
    transaction.session.add(occurrence)
    return occurrence


def add_delivery(occurrence: Occurrence, contact: Contact | None) -> Delivery:
    """Add a delivery to `contact`, or to the owner if it is `None`."""
    delivery = Delivery(
        id=uuid4(),
        occurrence=occurrence,
        is_owner=contact is None,
        contact=contact,
        contact_id=contact.id if contact else None,
        recipient_name=contact.name if contact else "",
        attempts=[],
    )
    occurrence.deliveries.append(delivery)
    schedule_step(delivery, occurrence.scheduled_at, list_recipient_channels(delivery))
    return delivery


def schedule_step(delivery: Delivery, due_at: datetime, remaining_channels: Sequence[Channel]) -> None:
    delivery.status = DeliveryStatus.ACTIVE
    delivery.due_at = due_at
    delivery.next_channel = remaining_channels[0] if remaining_channels else None
    delivery.later_channels = list(remaining_channels[1:])
    delivery.lease_expires_at = None
    delivery.is_snoozed = False
    delivery.ended_at = None
    delivery.acknowledgement_method = None


def snooze_delivery(delivery: Delivery, until: datetime) -> None:
    schedule_step(delivery, until, list_recipient_channels(delivery))
    delivery.is_snoozed = True


def end_delivery(delivery: Delivery, status: DeliveryStatus, now: datetime) -> None:
    delivery.status = status
    delivery.due_at = None
    delivery.lease_expires_at = None
    delivery.is_snoozed = False
    delivery.ended_at = now


def expire_delivery(delivery: Delivery, now: datetime) -> None:
    """End an unacknowledged delivery: exhausted if it had a step, otherwise missed."""
    end_delivery(delivery, DeliveryStatus.EXHAUSTED if delivery.attempts else DeliveryStatus.MISSED, now)


def acknowledge_delivery(transaction: Transaction, delivery: Delivery, method: AcknowledgementMethod) -> None:
    end_delivery(delivery, DeliveryStatus.ACKNOWLEDGED, transaction.now)
    delivery.acknowledgement_method = method
    if delivery.occurrence.reminder.is_one_acknowledgement_enough:
        for other_delivery in list_unconfirmed_deliveries(delivery.occurrence):
            end_delivery(other_delivery, DeliveryStatus.STOPPED, transaction.now)
    if not delivery.is_owner:
        notify_confirmation(transaction, delivery)


def is_acknowledgeable(status: DeliveryStatus, ended_at: datetime | None, now: datetime) -> bool:
    if ended_at is None:
        return True
    return status is DeliveryStatus.EXHAUSTED and now - ended_at <= LATE_ACKNOWLEDGEMENT_WINDOW


def list_active_deliveries(occurrence: Occurrence) -> list[Delivery]:
    return [delivery for delivery in occurrence.deliveries if delivery.status is DeliveryStatus.ACTIVE]


def list_unconfirmed_deliveries(occurrence: Occurrence) -> list[Delivery]:
    ignored_statuses = {*CONFIRMED_STATUSES, DeliveryStatus.CANCELLED}
    return [delivery for delivery in occurrence.deliveries if delivery.status not in ignored_statuses]


def list_remaining_channels(delivery: Delivery) -> list[Channel]:
    return [delivery.next_channel, *delivery.later_channels] if delivery.next_channel else []


def get_escalation_gap(delivery: Delivery) -> timedelta:
    return timedelta(minutes=delivery.occurrence.reminder.escalation_minutes)


def refresh_occurrence(transaction: Transaction, occurrence: Occurrence) -> None:
    """Derive the occurrence's status from its deliveries, sync it, and report a new failure to the owner."""
    previous_status, status = occurrence.status, _derive_status(occurrence)
    if status is not previous_status:
        occurrence.status, occurrence.snoozed_until = status, None
        occurrence.acknowledged_at = transaction.now if status is OccurrenceStatus.ACKNOWLEDGED else None
    if status is OccurrenceStatus.SCHEDULED:
        due_times = [delivery.due_at for delivery in occurrence.deliveries if delivery.due_at]
        occurrence.snoozed_until = min(due_times)
    if status in FAILED_STATUSES and previous_status not in FAILED_STATUSES:
        notify_failure(transaction, occurrence)
    track_records(transaction.session, [occurrence])


def _derive_status(occurrence: Occurrence) -> OccurrenceStatus:
    if active_deliveries := list_active_deliveries(occurrence):
        is_snoozed = all(delivery.is_snoozed for delivery in active_deliveries)
        return OccurrenceStatus.SCHEDULED if is_snoozed else OccurrenceStatus.SENDING
    statuses = {delivery.status for delivery in occurrence.deliveries} - {DeliveryStatus.CANCELLED}
    if not statuses:
        return OccurrenceStatus.CANCELLED
    if statuses <= CONFIRMED_STATUSES:
        return OccurrenceStatus.ACKNOWLEDGED
    return OccurrenceStatus.MISSED if statuses == {DeliveryStatus.MISSED} else OccurrenceStatus.EXHAUSTED
