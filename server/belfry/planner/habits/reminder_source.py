from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.planner.habits.models import Habit
from belfry.planner.habits.schemas import HabitCheckIn
from belfry.planner.habits.service import set_check_in
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.models import Reminder
from belfry.reminders.sources import SourceKey


class HabitReminderSource:
    def lock_records(self, session: Session, keys: Sequence[SourceKey]) -> Sequence[UUID]:
        lock_rows(session, Habit, tuple_(Habit.owner_id, Habit.id).in_(keys))
        return []

    def find_completed_reminder_ids(
        self, session: Session, due_times: Mapping[Reminder, datetime]
    ) -> set[UUID]:
        """Return the ids of the reminders whose habit is done or skipped on the date of their due time."""
        due_dates = {
            reminder: due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
            for reminder, due_at in due_times.items()
        }
        query = select(Habit).where(Habit.id.in_([reminder.source_id for reminder in due_dates]))
        habits: dict[tuple[UUID, UUID | None], Habit] = {
            (habit.owner_id, habit.id): habit for habit in session.scalars(query)
        }
        return {
            reminder.id
            for reminder, due_date in due_dates.items()
            if (habit := habits.get((reminder.owner_id, reminder.source_id)))
            and due_date in habit.done_dates + habit.skipped_dates
        }

    def complete_record(self, transaction: Transaction, occurrence: Occurrence) -> None:
        reminder = occurrence.reminder
        query = select(Habit.id).filter_by(id=reminder.source_id, owner_id=reminder.owner_id)
        if habit_id := transaction.session.scalar(query):
            due_date = occurrence.scheduled_at.astimezone(ZoneInfo(reminder.time_zone)).date()
            set_check_in(transaction, reminder.owner_id, habit_id, HabitCheckIn(date=due_date, status="done"))
