from datetime import datetime

from belfry.contacts.models import Contact
from belfry.core.errors import NotFoundError
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.sources import find_source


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
