"""Which sent messages still let their reader see and answer a reminder."""

from sqlalchemy import ColumnElement, exists, select

from belfry.contacts.backups import list_backup_contact_ids
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.recipients import has_current_address
from belfry.reminders.delivery.source_locks import lock_attempt_sources
from belfry.reminders.models import EVENT_SOURCES
from belfry.reminders.replies.models import ReplacedText


def lock_answerable_attempts(transaction: Transaction, condition: ColumnElement[bool]) -> list[Attempt]:
    """Return the answerable attempts that match `condition`, with their occurrences and sources locked."""
    lock_attempt_sources(transaction, condition)
    return [
        attempt
        for attempt in lock_attempts(transaction.session, condition)
        if has_current_address(attempt) and not would_disclose_text(transaction, attempt)
    ]


def would_disclose_text(transaction: Transaction, attempt: Attempt) -> bool:
    """Return whether the contact was removed from the reminder, and its text has changed since `attempt`.

    Events are exempt, because their page tells a removed attendee that they are no longer booked.
    """
    delivery, reminder = attempt.delivery, attempt.delivery.occurrence.reminder
    contact_ids = [*reminder.recipient_ids, *list_backup_contact_ids(reminder.backups)]
    if delivery.is_owner or delivery.contact_id in contact_ids or reminder.source_kind in EVENT_SOURCES:
        return False
    is_replaced = exists().where(
        ReplacedText.owner_id == reminder.owner_id,
        ReplacedText.reminder_id == reminder.id,
        ReplacedText.replaced_at >= attempt.attempted_at,
    )
    return bool(transaction.session.scalar(select(is_replaced)))
