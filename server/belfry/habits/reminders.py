from collections.abc import Mapping
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.habits.models import Habit
from belfry.reminders.models import Reminder, ReminderSource


def find_checked_in_reminder_ids(session: Session, due_times: Mapping[Reminder, datetime]) -> set[UUID]:
    """Return the ids of the reminders whose habit is done or skipped on the date of their due time."""
    due_dates = {
        reminder: due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
        for reminder, due_at in due_times.items()
        if reminder.source_kind is ReminderSource.HABIT
    }
    if not due_dates:
        return set()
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
