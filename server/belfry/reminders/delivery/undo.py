from datetime import datetime

from sqlalchemy import and_

from belfry.contacts.models import Contact
from belfry.core.errors import NotFoundError
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import refresh_occurrence
from belfry.reminders.delivery.models import Delivery, DeliveryRole, Occurrence, OccurrenceStatus
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.models import Reminder
from belfry.reminders.sources import find_source
from belfry.sync.models import UndoRow

IS_INSERTED_FOLLOW_UP = and_(
    UndoRow.table_name == Delivery.__tablename__,
    UndoRow.old_row.is_(None),
    UndoRow.new_row["role"].astext == DeliveryRole.FOLLOW_UP.value,
)
"""A follow-up may have been sent, so Undo keeps its row for `withdraw_follow_ups`."""


def withdraw_follow_ups(transaction: Transaction, reverted: Occurrence) -> None:
    """Cancel the unsent follow-ups of an undone confirmation, and retract the sent ones."""
    if reverted.status is OccurrenceStatus.ACKNOWLEDGED:
        return
    has_follow_up = Occurrence.backup_deliveries.any(Delivery.role == DeliveryRole.FOLLOW_UP)
    for occurrence in lock_occurrences(transaction.session, Occurrence.id == reverted.id, has_follow_up):
        refresh_occurrence(transaction, occurrence)


def reopen_passed_occurrence(transaction: Transaction, deleted: Occurrence) -> None:
    """Have the engine open an occurrence that it passed over because of an early confirmation."""
    if deleted.scheduled_at <= transaction.now and not deleted.has_expired(transaction.now):
        reminder = transaction.session.get(
            Reminder, deleted.reminder_id, with_for_update={"key_share": True}, populate_existing=True
        )
        if reminder:
            reminder.next_due_at = min(deleted.scheduled_at, reminder.next_due_at or deleted.scheduled_at)


def validate_restored_reminder(transaction: Transaction, reminder: Reminder, _deleted_at: datetime) -> None:
    """`recipient_ids` and `source_id` have no foreign keys."""
    if reminder.next_due_at:
        get_owned_records(
            transaction.session, Contact, reminder.owner_id, reminder.recipient_ids, "recipient_ids"
        )
    if reminder.lead and find_source(transaction, reminder) is None:
        raise NotFoundError("source_id", reminder.source_id)
