from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import or_, select

from belfry.accounts.models import User
from belfry.contacts.backups import exclude_backup
from belfry.contacts.models import Contact
from belfry.core.protocols.channel_sender import Channel
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.reminders.delivery import reminder_changes
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.history.archive import archive_outcomes
from belfry.reminders.models import Reminder
from belfry.reminders.replies.replaced_texts import record_replaced_text
from belfry.reminders.schemas import ReminderCreate, ReminderUpdate
from belfry.reminders.sources import ReminderHooks, load_schedule, lock_source_record, resolve_source_id
from belfry.reminders.validation import validate_channels, validate_recipients, validate_schedule

MAX_QUEUE_DELAY = timedelta(days=1)
"""A write that was queued for longer logs only this period's occurrences as missed."""


def create_reminder(transaction: Transaction, owner: User, fields: ReminderCreate) -> Reminder:
    reminder = Reminder(owner_id=owner.id, **fields.model_dump())
    resolve_source_id(transaction, reminder)
    validate_channels(transaction, owner, _list_all_channels(reminder))
    validate_recipients(transaction, owner, reminder)
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    validate_schedule(transaction, reminder)
    if reminder.lead:
        lock_source_record(transaction, reminder)
        _set_lead_start(transaction, reminder)
    earliest = _find_earliest_time(reminder, fields.saved_at, transaction.now)
    reminder.next_due_at = load_schedule(transaction, reminder).find_due_time_from(earliest)
    transaction.session.add(reminder)
    return reminder


def update_reminder(
    transaction: Transaction, owner: User, reminder: Reminder, update: ReminderUpdate
) -> None:
    previous_schedule = (reminder.own_schedule, reminder.lead)
    previous_channels = _list_all_channels(reminder)
    previous_title, previous_body = reminder.title, reminder.body
    apply_update(reminder, update)
    validate_channels(transaction, owner, set(_list_all_channels(reminder)) - set(previous_channels))
    validate_recipients(transaction, owner, reminder)
    transaction.runtime.get_hooks(ReminderHooks).assign_sender_name(transaction.session, owner.id, reminder)
    if (reminder.own_schedule, reminder.lead) != previous_schedule:
        validate_schedule(transaction, reminder)
        reschedule_reminder(transaction, reminder, update.saved_at)
    reminder_changes.update_open_deliveries(transaction, reminder)
    record_replaced_text(transaction, reminder, previous_title, previous_body)


def reschedule_reminder(
    transaction: Transaction, reminder: Reminder, saved_at: datetime | None = None
) -> None:
    """Apply a change of the reminder's schedule, or of its source if it has a lead."""
    now = transaction.now.replace(microsecond=0)
    earliest = now if reminder.lead else _find_earliest_time(reminder, saved_at, now)
    # An occurrence that is due but not opened yet must survive the edit.
    earliest = min(earliest, reminder.next_due_at or earliest)
    if reminder.lead:
        reminder.due_at = earliest
    reminder_changes.align_occurrences(transaction, reminder, earliest)


def cancel_reminder(transaction: Transaction, reminder: Reminder) -> None:
    """Stop every current and future send, and keep the delivery log."""
    reminder_changes.cancel_open_occurrences(transaction, reminder)
    reminder.next_due_at = None


def delete_reminder(transaction: Transaction, reminder: Reminder) -> None:
    archive_outcomes(transaction, Occurrence.reminder_id == reminder.id)
    reminder_changes.delete_occurrences(transaction, reminder)
    transaction.session.delete(reminder)


def remove_recipient(transaction: Transaction, contact: Contact) -> None:
    """Take a contact that is being deleted off its past and open reminders."""
    query = (
        select(Reminder)
        .filter_by(owner_id=contact.owner_id)
        .where(
            or_(
                Reminder.recipient_ids.contains([contact.id]),
                Reminder.backups.contains([{"contact_id": str(contact.id)}]),
            )
        )
    )
    for reminder in transaction.session.scalars(
        query.order_by(Reminder.id).with_for_update(key_share=True)
    ).all():
        reminder.recipient_ids = [other_id for other_id in reminder.recipient_ids if other_id != contact.id]
        reminder.backups = exclude_backup(reminder.backups, contact.id)
        reminder_changes.update_open_deliveries(transaction, reminder)


def lock_source_reminders(transaction: Transaction, owner_id: UUID, source_id: UUID) -> Sequence[Reminder]:
    """Return the reminders that are attached to the record `source_id`."""
    query = select(Reminder).filter_by(owner_id=owner_id, source_id=source_id)
    return transaction.session.scalars(query.order_by(Reminder.id).with_for_update(key_share=True)).all()


def delete_source_reminders(transaction: Transaction, owner_id: UUID, source_id: UUID) -> None:
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        delete_reminder(transaction, reminder)


def _list_all_channels(reminder: Reminder) -> list[Channel]:
    return reminder.channels + [Channel(name) for backup in reminder.backups for name in backup["channels"]]


def _set_lead_start(transaction: Transaction, reminder: Reminder) -> None:
    """Start at the time of the save, so that a missed lead is logged, unless one can still be sent now."""
    saved_at, now = reminder.due_at, transaction.now.replace(microsecond=0)
    reminder.due_at = now
    if saved_at < now and load_schedule(transaction, reminder).find_due_time_from(now) != now:
        reminder.due_at = max(saved_at, now - MAX_QUEUE_DELAY)


def _find_earliest_time(reminder: Reminder, saved_at: datetime | None, now: datetime) -> datetime:
    """Return the time from which a saved schedule applies."""
    if reminder.repeat_rule is None:
        return reminder.due_at
    if saved_at:
        # The editor accepts a time in the current minute.
        return max(min(saved_at, now).replace(second=0, microsecond=0), now - MAX_QUEUE_DELAY)
    return reminder.due_at if now - reminder.due_at <= MAX_LATENESS else now
