"""What the owner can do with one occurrence, also before it is due. The caller holds the reminder's lock."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from belfry.contacts.models import Contact
from belfry.core.errors import ApiError
from belfry.core.repeats.recurrence import OccurrenceKey
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import lifecycle, states
from belfry.reminders.delivery.actions.backup_actions import record_take_over
from belfry.reminders.delivery.backups import needs_backup, was_confirmed_in_app
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Delivery,
    DeliveryStatus,
    Occurrence,
    OccurrenceStatus,
)
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.delivery.recipients import is_current_recipient
from belfry.reminders.delivery.reminder_changes import update_deliveries
from belfry.reminders.delivery.schemas import AcknowledgeRequest, AnswerRequest, SnoozeRequest
from belfry.reminders.models import Reminder
from belfry.reminders.sources import load_schedule


def acknowledge_occurrence(transaction: Transaction, reminder: Reminder, request: AcknowledgeRequest) -> None:
    occurrence = _lock_or_create_occurrence(transaction, reminder, request.key)
    deliveries = _list_confirmable_deliveries(occurrence)
    acknowledge_deliveries(transaction, occurrence, _filter_affected_deliveries(deliveries, request))
    if request.saved_at:
        backdate_confirmation(occurrence, deliveries, min(request.saved_at, transaction.now))


def backdate_confirmation(occurrence: Occurrence, deliveries: list[Delivery], saved_at: datetime) -> None:
    """End those of `deliveries` that are now confirmed at `saved_at`."""
    for delivery in deliveries:
        if delivery.status in states.CONFIRMED_STATUSES:
            delivery.ended_at = saved_at
    occurrence.acknowledged_at = states.find_confirmation_time(occurrence)


def acknowledge_deliveries(
    transaction: Transaction, occurrence: Occurrence, deliveries: list[Delivery]
) -> None:
    for delivery in deliveries:
        if delivery.is_owner:
            lifecycle.acknowledge_delivery(transaction, delivery, AcknowledgementMethod.APP)
        else:
            lifecycle.end_delivery(delivery, DeliveryStatus.STOPPED, transaction.now)
    lifecycle.refresh_occurrence(transaction, occurrence)


def snooze_occurrence(transaction: Transaction, reminder: Reminder, request: SnoozeRequest) -> None:
    occurrence = _lock_or_create_occurrence(transaction, reminder, request.key)
    if occurrence.has_expired(request.until):
        detail = f"until={request.until} is not before the next occurrence at {occurrence.expires_at}"
        raise ApiError("snooze_past_next_occurrence", detail, "until")
    if _is_snooze_stale(occurrence, request, transaction.now):
        lifecycle.refresh_occurrence(transaction, occurrence)
        return
    for delivery in _filter_affected_deliveries(states.list_unconfirmed_deliveries(occurrence), request):
        lifecycle.snooze_delivery(delivery, request.until)
    if request.is_own_delivery_only:
        # One recipient's snooze must not send an ended occurrence to the recipients who were added since.
        lifecycle.refresh_occurrence(transaction, occurrence)
    else:
        update_deliveries(transaction, occurrence)


def skip_occurrence(transaction: Transaction, reminder: Reminder, key: OccurrenceKey) -> None:
    skip_deliveries(transaction, _lock_or_create_occurrence(transaction, reminder, key))


def skip_deliveries(transaction: Transaction, occurrence: Occurrence) -> None:
    """Also cancel the deliveries that ended unanswered, such as while the request was queued."""
    for delivery in states.list_answerable_deliveries(occurrence):
        lifecycle.end_delivery(delivery, DeliveryStatus.CANCELLED, transaction.now)
    lifecycle.cancel_deliveries(transaction, occurrence)


def take_over_occurrence(transaction: Transaction, reminder: Reminder, key: OccurrenceKey) -> None:
    """Have no effect if the recipients answered while the request was queued."""
    for occurrence in _lock_stored_occurrences(transaction, reminder, key):
        if needs_backup(occurrence):
            backup = lifecycle.start_backup(transaction, occurrence, contact_id=None)
            record_take_over(transaction, backup, AcknowledgementMethod.APP)


def restore_occurrence(
    transaction: Transaction,
    reminder: Reminder,
    key: OccurrenceKey,
    expected_status: OccurrenceStatus | None = None,
) -> None:
    if expected_status and any(
        stored.status is not expected_status
        for stored in _lock_stored_occurrences(transaction, reminder, key)
    ):
        return
    occurrence = _lock_or_create_occurrence(transaction, reminder, key)
    if _can_delete_occurrence(transaction, occurrence):
        transaction.session.delete(occurrence)
        return
    if reminder.is_one_acknowledgement_enough and not was_confirmed_in_app(occurrence):
        return
    for delivery in filter(_was_ended_by_owner, occurrence.deliveries):
        lifecycle.resume_delivery(delivery, transaction.now)
    update_deliveries(transaction, occurrence)


def _lock_stored_occurrences(
    transaction: Transaction, reminder: Reminder, key: OccurrenceKey
) -> Sequence[Occurrence]:
    return lock_occurrences(
        transaction.session,
        Occurrence.reminder_id == reminder.id,
        Occurrence.local_date == key.local_date,
        Occurrence.slot == key.slot,
    )


def _lock_or_create_occurrence(
    transaction: Transaction, reminder: Reminder, key: OccurrenceKey
) -> Occurrence:
    session, schedule = transaction.session, load_schedule(transaction, reminder)
    occurrence_id = session.scalar(select(Occurrence.id).filter_by(reminder_id=reminder.id, **key._asdict()))
    if occurrence_id is None:
        planned = schedule.find_occurrence(key)
        if planned is None:
            detail = f"local_date={key.local_date} with slot={key.slot} is not an occurrence of the reminder"
            raise ApiError("unknown_occurrence", detail, "local_date")
        contacts = session.scalars(select(Contact).where(Contact.id.in_(reminder.recipient_ids))).all()
        expires_at = schedule.find_due_time_after(planned.due_at)
        occurrence_id = lifecycle.create_occurrence(transaction, reminder, planned, expires_at, contacts).id
    return lock_occurrences(session, Occurrence.id == occurrence_id)[0]


def _is_snooze_stale(occurrence: Occurrence, request: SnoozeRequest, now: datetime) -> bool:
    """Return whether `occurrence` was postponed, or became too late to send, while `request` was queued."""
    is_moved = request.expected_scheduled_at not in (None, occurrence.scheduled_at)
    is_too_late = occurrence.has_expired(now) or now - request.until > states.MAX_LATENESS
    return is_too_late or (is_moved and request.until < occurrence.scheduled_at)


def _list_confirmable_deliveries(occurrence: Occurrence) -> list[Delivery]:
    """A confirmation replaces a skip or pause of the whole occurrence, which its device had not synced."""
    if occurrence.status not in (OccurrenceStatus.CANCELLED, OccurrenceStatus.PAUSED):
        return states.list_answerable_deliveries(occurrence)
    return [
        delivery
        for delivery in occurrence.deliveries
        if is_current_recipient(delivery) and delivery.status is not DeliveryStatus.DECLINED
    ]


def _filter_affected_deliveries(deliveries: list[Delivery], request: AnswerRequest) -> list[Delivery]:
    return [delivery for delivery in deliveries if delivery.is_owner or not request.is_own_delivery_only]


def _can_delete_occurrence(transaction: Transaction, occurrence: Occurrence) -> bool:
    """Return whether the row holds only an early confirmation or skip, and the engine has not passed it."""
    reminder = occurrence.reminder
    if occurrence.has_attempts:
        return False
    if load_schedule(transaction, reminder).find_occurrence(occurrence.key) is None:
        return True
    is_upcoming = reminder.next_due_at is not None and reminder.next_due_at <= occurrence.scheduled_at
    return is_upcoming and not any(delivery.sequence_start_at for delivery in occurrence.deliveries)


def _was_ended_by_owner(delivery: Delivery) -> bool:
    return is_current_recipient(delivery) and (
        delivery.status in (DeliveryStatus.STOPPED, DeliveryStatus.CANCELLED)
        or delivery.acknowledgement_method is AcknowledgementMethod.APP
    )
