from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Self
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.planner.tasks.models import Task
from belfry.planner.tasks.schemas import TaskCompletion
from belfry.planner.tasks.service import complete_task
from belfry.planner.tasks.successor import build_successor
from belfry.reminders.rows import AnyReminder
from belfry.reminders.schedules.lead_schedule import SourceOccurrence
from belfry.reminders.sources import ReminderSource, SourceKey, find_source_record


@dataclass(frozen=True)
class TaskReminderSource(ReminderSource):
    model = Task
    task: Task
    time_zone: str

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self | None:
        task = find_source_record(session, Task, reminder)
        return cls(task, reminder.time_zone) if task else None

    @classmethod
    def lock_records(cls, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        lock_rows(session, Task, tuple_(Task.owner_id, Task.id).in_(keys))
        return []

    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        due_date = self.task.get_due_date(self.time_zone)
        if due_date and due_date >= first_date:
            yield SourceOccurrence(due_date, self.task.due_at)

    def is_completed(self, day: date) -> bool:
        return self.task.done_at is not None

    def complete_record(self, transaction: Transaction, day: date) -> None:
        owner = transaction.session.get_one(User, self.task.owner_id)
        successor = build_successor(self.task, transaction.now, owner.time_zone)
        completion = TaskCompletion(done_at=transaction.now, next_task=successor)
        complete_task(transaction, owner.id, self.task.id, completion)
