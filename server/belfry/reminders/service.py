from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import reminder_changes
from belfry.reminders.delivery.lifecycle import MAX_LATENESS
from belfry.reminders.models import Reminder
from belfry.reminders.schemas import ReminderCreate, ReminderUpdate
from belfry.reminders.sources import ReminderHooks
from belfry.reminders.validation import validate_channels, validate_recipients


def create_reminder(transaction: Transaction, owner: User, fields: ReminderCreate) -> Reminder:
    reminder = Reminder(owner_id=owner.id, **fields.model_dump())
    validate_channels(transaction, owner, reminder.channels)
    validate_recipients(transaction, owner, reminder)
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    reminder.next_due_at = _find_first_due_time(reminder, transaction.now)
    transaction.session.add(reminder)
    return reminder


def update_reminder(
    transaction: Transaction, owner: User, reminder: Reminder, update: ReminderUpdate
) -> None:
    previous_schedule, previous_channels = reminder.schedule, reminder.channels
    apply_update(reminder, update)
    validate_channels(transaction, owner, set(reminder.channels) - set(previous_channels))
    validate_recipients(transaction, owner, reminder)
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    if reminder.schedule == previous_schedule:
        reminder_changes.update_open_deliveries(transaction, reminder)
    elif reminder.schedule.keeps_time_of(previous_schedule):
        reminder_changes.delete_unscheduled_occurrences(transaction, reminder)
        reminder_changes.update_open_deliveries(transaction, reminder)
        reminder.next_due_at = _find_first_due_time(reminder, transaction.now)
        if reminder_changes.has_recent_occurrence(transaction, reminder):
            # In another zone, the occurrence that was just sent has another instant and would be sent again.
            reminder.next_due_at = reminder.schedule.find_occurrence_after(transaction.now)
    else:
        reminder_changes.cancel_open_occurrences(transaction, reminder)
        reminder.next_due_at = _find_first_due_time(reminder, transaction.now)


def cancel_reminder(transaction: Transaction, reminder: Reminder) -> None:
    """Stop every current and future send, and keep the delivery log."""
    reminder_changes.cancel_open_occurrences(transaction, reminder)
    reminder.next_due_at = None


def delete_reminder(transaction: Transaction, reminder: Reminder) -> None:
    reminder_changes.delete_occurrences(transaction, reminder)
    transaction.session.delete(reminder)


def lock_source_reminders(transaction: Transaction, owner_id: UUID, source_id: UUID) -> Sequence[Reminder]:
    """Return the reminders that are attached to the record `source_id`."""
    query = select(Reminder).filter_by(owner_id=owner_id, source_id=source_id)
    return transaction.session.scalars(query.order_by(Reminder.id).with_for_update(key_share=True)).all()


def delete_source_reminders(transaction: Transaction, owner_id: UUID, source_id: UUID) -> None:
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        delete_reminder(transaction, reminder)


def _find_first_due_time(reminder: Reminder, now: datetime) -> datetime | None:
    first_time = reminder.schedule.find_occurrence_from(reminder.due_at)
    if first_time is None:
        detail = f"repeat_rule={reminder.repeat_rule} ends before its first occurrence"
        raise ApiError("invalid_repeat_rule", detail, "repeat_rule")
    # A reminder saved offline can arrive after its time; the engine then sends it late or logs it as missed.
    if reminder.repeat_rule is None or now - first_time <= MAX_LATENESS:
        return first_time
    return reminder.schedule.find_occurrence_from(now)
