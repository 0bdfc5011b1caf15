from sqlalchemy import exists, select

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.replies.models import ReplacedText


def record_replaced_text(transaction: Transaction, reminder: Reminder, title: str, body: str | None) -> None:
    """Store the `title` and `body` that `reminder` had before an edit, if it has ever been due."""
    has_occurrence = select(exists().where(Occurrence.reminder_id == reminder.id))
    if (title, body) != (reminder.title, reminder.body) and transaction.session.scalar(has_occurrence):
        transaction.session.add(
            ReplacedText(
                owner_id=reminder.owner_id,
                reminder_id=reminder.id,
                title=title,
                body=body,
                replaced_at=transaction.now,
            )
        )
