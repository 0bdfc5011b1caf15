from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder


def reopen_passed_occurrence(transaction: Transaction, deleted: Occurrence) -> None:
    """Have the engine open an occurrence that it passed over because of an early confirmation."""
    if deleted.scheduled_at <= transaction.now and not deleted.has_expired(transaction.now):
        reminder = transaction.session.get(
            Reminder, deleted.reminder_id, with_for_update={"key_share": True}, populate_existing=True
        )
        if reminder:
            reminder.next_due_at = min(deleted.scheduled_at, reminder.next_due_at or deleted.scheduled_at)
