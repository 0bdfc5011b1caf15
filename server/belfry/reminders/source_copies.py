"""Gives a record that takes over some dates of another the same reminders."""

from datetime import date
from typing import Any
from uuid import UUID, uuid5

from belfry.core.database import Record
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.lifecycle import get_occurrence_id
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import lock_occurrences
from belfry.reminders.models import Reminder
from belfry.reminders.schedules.lead_schedule import MAX_DATE_DIFFERENCE
from belfry.reminders.service import lock_source_reminders


def copy_source_reminders(
    transaction: Transaction,
    owner_id: UUID,
    source_id: UUID,
    target_id: UUID,
    first_date: date,
    last_date: date | None,
) -> None:
    """Copy the leads of `source_id`. What was sent, confirmed or snoozed for the dates moves along."""
    session = transaction.session
    earliest = max(first_date, transaction.now.date() - MAX_DATE_DIFFERENCE)
    is_taken_over = Occurrence.local_date.between(earliest, last_date or date.max)
    for reminder in lock_source_reminders(transaction, owner_id, source_id):
        if not reminder.lead:
            continue
        copy_id = uuid5(target_id, str(reminder.id))
        session.add(Reminder(**_get_columns(reminder) | {"id": copy_id, "source_id": target_id}))
        for occurrence in lock_occurrences(session, Occurrence.reminder_id == reminder.id, is_taken_over):
            # An occurrence's id derives from its reminder's, so its deliveries move to a new row.
            ids = {"id": get_occurrence_id(copy_id, occurrence.key), "reminder_id": copy_id}
            deliveries, occurrence.deliveries = list(occurrence.deliveries), []
            backups, occurrence.backup_deliveries = list(occurrence.backup_deliveries), []
            session.add(
                Occurrence(**_get_columns(occurrence) | ids, deliveries=deliveries, backup_deliveries=backups)
            )
            session.flush()
            session.delete(occurrence)


def _get_columns(record: Record) -> dict[str, Any]:
    return {column.key: getattr(record, column.key) for column in record.__mapper__.column_attrs}
