from datetime import date, timedelta
from uuid import UUID

from belfry.accounts.models import User
from belfry.core.records import apply_update, get_owned_record
from belfry.core.runtime import Transaction
from belfry.planner.habits.models import Habit, collect_week_dates
from belfry.planner.habits.schemas import HabitCheckIn, HabitCreate, HabitUpdate, PastHabitSchedule
from belfry.reminders.service import delete_source_reminders
from belfry.reminders.source_changes import (
    rename_source_reminders,
    reschedule_source_reminders,
    restore_skipped_occurrences,
    resume_source_escalations,
)


def create_habit(transaction: Transaction, owner_id: UUID, fields: HabitCreate) -> Habit:
    habit = Habit(owner_id=owner_id, **fields.model_dump())
    transaction.session.add(habit)
    return habit


def update_habit(transaction: Transaction, owner_id: UUID, habit_id: UUID, update: HabitUpdate) -> None:
    habit = get_owned_record(transaction.session, Habit, owner_id, habit_id)
    saved_at = min(update.saved_at or transaction.now, transaction.now)
    today = transaction.session.get_one(User, owner_id).get_local_date(saved_at)
    previous = PastHabitSchedule(
        weekdays=habit.weekdays, times_per_week=habit.times_per_week, last_date=today - timedelta(days=1)
    )
    previous_name = habit.name
    apply_update(habit, update)
    if (habit.weekdays, habit.times_per_week) != (previous.weekdays, previous.times_per_week):
        _add_past_schedule(habit, previous)
    rename_source_reminders(transaction, owner_id, habit_id, previous_name, habit.name)
    reschedule_source_reminders(transaction, owner_id, habit_id)


def delete_habit(transaction: Transaction, owner_id: UUID, habit_id: UUID) -> None:
    habit = get_owned_record(transaction.session, Habit, owner_id, habit_id)
    delete_source_reminders(transaction, owner_id, habit_id)
    transaction.session.delete(habit)


def set_check_in(transaction: Transaction, owner_id: UUID, habit_id: UUID, check_in: HabitCheckIn) -> None:
    """Change one date, so that check-ins from several devices do not overwrite each other."""
    habit = get_owned_record(transaction.session, Habit, owner_id, habit_id)
    skipped_dates = _collect_skipped_dates(habit, check_in.date)
    habit.done_dates = _set_membership(habit.done_dates, check_in.date, check_in.status == "done")
    habit.skipped_dates = _set_membership(habit.skipped_dates, check_in.date, check_in.status == "skipped")
    for day in sorted(skipped_dates - _collect_skipped_dates(habit, check_in.date)):
        restore_skipped_occurrences(transaction, owner_id, habit_id, day)
    reschedule_source_reminders(transaction, owner_id, habit_id)
    if check_in.status is None:
        resume_source_escalations(transaction, owner_id, habit_id)


def _collect_skipped_dates(habit: Habit, day: date) -> set[date]:
    """Return the dates in the week of `day` that are skipped, or that the weekly target no longer needs."""
    return set(filter(habit.is_completed_on, collect_week_dates(day))).difference(habit.done_dates)


def _add_past_schedule(habit: Habit, schedule: PastHabitSchedule) -> None:
    """Ignore a schedule that was set and replaced on the same day."""
    entry = schedule.model_dump(mode="json")
    if all(past["last_date"] < entry["last_date"] for past in habit.past_schedules):
        habit.past_schedules = [*habit.past_schedules, entry]


def _set_membership(dates: list[date], day: date, is_member: bool) -> list[date]:
    return sorted({*dates, day} if is_member else set(dates) - {day})
