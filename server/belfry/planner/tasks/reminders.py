"""Makes a task's reminders follow its completion."""

from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task
from belfry.reminders.delivery.lifecycle import MAX_LATENESS
from belfry.reminders.delivery.models import Occurrence, OccurrenceStatus
from belfry.reminders.delivery.owner_actions import restore_occurrence
from belfry.reminders.service import cancel_reminder, lock_source_reminders


def cancel_reminders(transaction: Transaction, task: Task) -> None:
    for reminder in lock_source_reminders(transaction, task.owner_id, task.id):
        cancel_reminder(transaction, reminder)


def resume_reminders(transaction: Transaction, task: Task) -> None:
    """Schedule the future sends again, and continue an escalation that was cancelled recently."""
    now = transaction.now
    for reminder in lock_source_reminders(transaction, task.owner_id, task.id):
        reminder.next_due_at = reminder.schedule.find_due_time_after(now)
        occurrence = transaction.session.scalar(
            select(Occurrence)
            .filter_by(reminder_id=reminder.id, status=OccurrenceStatus.CANCELLED)
            .where(Occurrence.scheduled_at.between(max(reminder.due_at, now - MAX_LATENESS), now))
            .order_by(Occurrence.scheduled_at.desc())
        )
        if occurrence:
            restore_occurrence(transaction, reminder, occurrence.key)


def transfer_reminders(transaction: Transaction, source: Task, target: Task) -> None:
    """Attach the reminders of `source` to `target`, moved by the days between the two due dates."""
    for reminder in lock_source_reminders(transaction, source.owner_id, source.id):
        cancel_reminder(transaction, reminder)
        reminder.source_id = target.id
        source_date = source.get_due_date(reminder.time_zone)
        target_date = target.get_due_date(reminder.time_zone)
        if source_date and target_date:
            local_time = reminder.due_at.astimezone(ZoneInfo(reminder.time_zone))
            reminder.due_at = local_time + (target_date - source_date)
        reminder.next_due_at = reminder.schedule.find_due_time_after(transaction.now)
