"""Applies to the occurrences that an Undo has reopened what happened while they were closed."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from belfry.core.bulk_statements import match_any
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.reminder_changes import update_open_deliveries
from belfry.reminders.models import MANAGED_SOURCES, Reminder
from belfry.reminders.replies.undo import apply_missed_answers
from belfry.reminders.service import reschedule_reminder
from belfry.reminders.source_changes import reschedule_after_undo
from belfry.reminders.sources import load_schedule


def update_restored_occurrences(
    transaction: Transaction, occurrence_ids: Collection[UUID], closed_at: datetime
) -> None:
    apply_missed_answers(transaction, occurrence_ids, closed_at)
    query = (
        select(Reminder, Occurrence)
        .join_from(Occurrence, Reminder)
        .where(match_any(Occurrence.id, occurrence_ids), IS_OPEN)
        .order_by(Reminder.id)
        .with_for_update(key_share=True, of=Reminder)
    )
    for reminder, occurrence in transaction.session.execute(query).all():
        if reminder.source_kind not in MANAGED_SOURCES:
            _apply_missed_edits(transaction, reminder, occurrence, closed_at)


def _apply_missed_edits(
    transaction: Transaction, reminder: Reminder, occurrence: Occurrence, closed_at: datetime
) -> None:
    if not reminder.lead:
        planned = load_schedule(transaction, reminder).find_occurrence(occurrence.key)
        if planned is None or planned.due_at != occurrence.scheduled_at:
            reschedule_reminder(transaction, reminder)
    reschedule_after_undo(transaction, [reminder.id], closed_at)
    update_open_deliveries(transaction, reminder)
