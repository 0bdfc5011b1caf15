from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCompletion
from belfry.planner.tasks.service import complete_task
from belfry.planner.tasks.successor import build_successor
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.sources import SourceKey


class TaskReminderSource:
    def lock_records(self, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        lock_rows(session, Task, tuple_(Task.owner_id, Task.id).in_(keys))
        return []

    def find_completed_reminder_ids(
        self, session: Session, due_times: Mapping[Reminder, datetime]
    ) -> set[UUID]:
        """Completing a task cancels its reminders, so none of them falls due."""
        return set()

    def complete_record(self, transaction: Transaction, occurrence: Occurrence) -> None:
        # An occurrence before `due_at` was sent for the task that the reminder was transferred from.
        if occurrence.scheduled_at < occurrence.reminder.due_at:
            return
        owner = occurrence.reminder.owner
        query = select(Task).filter_by(id=occurrence.reminder.source_id, owner_id=owner.id)
        if task := transaction.session.scalar(query.with_for_update(key_share=True)):
            today = transaction.now.astimezone(ZoneInfo(owner.time_zone)).date()
            successor = build_successor(task, today, owner.time_zone)
            complete_task(
                transaction, owner.id, task.id, TaskCompletion(done_at=transaction.now, next_task=successor)
            )
