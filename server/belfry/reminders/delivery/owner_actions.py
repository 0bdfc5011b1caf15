"""What the owner can do with one occurrence, also before it is due. The caller holds the reminder's lock."""

from datetime import datetime

from sqlalchemy import select

from belfry.contacts.models import Contact
from belfry.core.errors import ApiError
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle
from belfry.reminders.delivery.models import AcknowledgementMethod, Delivery, DeliveryStatus, Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.delivery.schemas import AcknowledgeRequest, SnoozeRequest
from belfry.reminders.models import Reminder


def acknowledge_occurrence(transaction: Transaction, reminder: Reminder, request: AcknowledgeRequest) -> None:
    occurrence = _lock_or_create_occurrence(transaction, reminder, request.scheduled_at)
    for delivery in _list_affected_deliveries(occurrence, request):
        if delivery.is_owner:
            lifecycle.acknowledge_delivery(transaction, delivery, AcknowledgementMethod.APP)
        else:
            lifecycle.end_delivery(delivery, DeliveryStatus.STOPPED, transaction.now)
    lifecycle.refresh_occurrence(transaction, occurrence)


def snooze_occurrence(transaction: Transaction, reminder: Reminder, request: SnoozeRequest) -> None:
    next_time = reminder.schedule.find_occurrence_after(request.scheduled_at)
    occurrence = _lock_or_create_occurrence(transaction, reminder, request.scheduled_at)
    if next_time and request.until >= next_time:
        detail = (
            f"until={request.until.isoformat()} is not before the next occurrence at {next_time.isoformat()}"
        )
        raise ApiError("snooze_past_next_occurrence", detail, "until")
    for delivery in _list_affected_deliveries(occurrence, request):
        lifecycle.snooze_delivery(delivery, request.until)
    lifecycle.refresh_occurrence(transaction, occurrence)


def skip_occurrence(transaction: Transaction, reminder: Reminder, scheduled_at: datetime) -> None:
    occurrence = _lock_or_create_occurrence(transaction, reminder, scheduled_at)
    for delivery in lifecycle.list_active_deliveries(occurrence):
        lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
    lifecycle.refresh_occurrence(transaction, occurrence)


def restore_occurrence(transaction: Transaction, reminder: Reminder, scheduled_at: datetime) -> None:
    occurrence = _lock_or_create_occurrence(transaction, reminder, scheduled_at)
    if reminder.next_due_at and reminder.next_due_at <= scheduled_at:
        transaction.session.delete(occurrence)
        return
    for delivery in occurrence.deliveries:
        if _was_ended_by_owner(delivery):
            lifecycle.schedule_step(
                delivery, _get_resume_time(delivery), lifecycle.list_remaining_channels(delivery)
            )
    lifecycle.refresh_occurrence(transaction, occurrence)


def _lock_or_create_occurrence(
    transaction: Transaction, reminder: Reminder, scheduled_at: datetime
) -> Occurrence:
    session = transaction.session
    has_id = Occurrence.id == lifecycle.get_occurrence_id(reminder.id, scheduled_at)
    if session.scalar(select(Occurrence.id).where(has_id)) is None:
        if not reminder.schedule.has_occurrence(scheduled_at):
            detail = f"scheduled_at={scheduled_at.isoformat()} is not an occurrence of reminder {reminder.id}"
            raise ApiError("unknown_occurrence", detail, "scheduled_at")
        contacts = session.scalars(select(Contact).where(Contact.id.in_(reminder.recipient_ids))).all()
        lifecycle.create_occurrence(transaction, reminder, scheduled_at, contacts)
    return lock_occurrences(session, has_id)[0]


def _list_affected_deliveries(occurrence: Occurrence, request: AcknowledgeRequest) -> list[Delivery]:
    deliveries = lifecycle.list_unconfirmed_deliveries(occurrence)
    return [delivery for delivery in deliveries if delivery.is_owner or not request.is_own_delivery_only]


def _was_ended_by_owner(delivery: Delivery) -> bool:
    return is_current_recipient(delivery) and (
        delivery.status in (DeliveryStatus.STOPPED, DeliveryStatus.CANCELLED)
        or delivery.acknowledgement_method is AcknowledgementMethod.APP
    )


def _get_resume_time(delivery: Delivery) -> datetime:
    if not delivery.attempts:
        return delivery.occurrence.scheduled_at
    return delivery.attempts[-1].attempted_at + lifecycle.get_escalation_gap(delivery)
