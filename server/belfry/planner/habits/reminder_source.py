from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import count
from typing import Self
from uuid import UUID

from sqlalchemy import tuple_
from sqlalchemy.orm import Session

from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.planner.habits.models import Habit
from belfry.planner.habits.schemas import HabitCheckIn
from belfry.planner.habits.service import set_check_in
from belfry.reminders.rows import AnyReminder
from belfry.reminders.schedules.lead_schedule import SourceOccurrence
from belfry.reminders.sources import ReminderSource, SourceKey, find_source_record


@dataclass(frozen=True)
class HabitReminderSource(ReminderSource):
    model = Habit
    habit: Habit

    @classmethod
    def find_source(cls, session: Session, reminder: AnyReminder) -> Self | None:
        habit = find_source_record(session, Habit, reminder)
        return cls(habit) if habit else None

    @classmethod
    def lock_records(cls, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        lock_rows(session, Habit, tuple_(Habit.owner_id, Habit.id).in_(keys))
        return []

    def iterate_occurrences(self, first_date: date) -> Iterator[SourceOccurrence]:
        for day in map(date.fromordinal, count(first_date.toordinal())):
            if self.habit.times_per_week or day.weekday() in self.habit.weekdays:
                yield SourceOccurrence(day, is_deadline=False)

    def is_completed(self, day: date) -> bool:
        return self.habit.is_completed_on(day)

    def is_skipped(self, day: date) -> bool:
        return day not in self.habit.done_dates

    def complete_record(self, transaction: Transaction, day: date) -> None:
        set_check_in(transaction, self.habit.owner_id, self.habit.id, HabitCheckIn(date=day, status="done"))
