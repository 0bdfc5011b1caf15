"""Reminders that the server derives from a team alert or an event. The API cannot edit them directly."""

from sqlalchemy import exists, or_

from belfry.accounts.models import User
from belfry.core.errors import ConflictError
from belfry.core.runtime import Transaction
from belfry.reminders import service
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.models import MANAGED_SOURCES, Reminder, SourceKind
from belfry.reminders.schemas import ReminderCreate, ReminderUpdate

IS_UNFINISHED = or_(
    Reminder.next_due_at.is_not(None), exists().where(Occurrence.reminder_id == Reminder.id, IS_OPEN)
)


def reject_managed_source(source_kind: SourceKind | None) -> None:
    if source_kind in MANAGED_SOURCES:
        detail = f"a reminder with source_kind={source_kind} changes only through its source record"
        raise ConflictError("managed_reminder", detail, "source_kind")


def save_managed_reminder(transaction: Transaction, owner: User, fields: ReminderCreate) -> Reminder:
    """Create or update the reminder `fields.id`. An update that leaves no recipient cancels it."""
    assert fields.source_id is not None
    reminders = service.lock_source_reminders(transaction, owner.id, fields.source_id)
    reminder = next((reminder for reminder in reminders if reminder.id == fields.id), None)
    if reminder is None:
        return service.create_reminder(transaction, owner, fields)
    if fields.recipient_ids:
        update = ReminderUpdate(**fields.model_dump(include=set(ReminderUpdate.model_fields)))
        service.update_reminder(transaction, owner, reminder, update)
    else:
        service.cancel_reminder(transaction, reminder)
    return reminder
