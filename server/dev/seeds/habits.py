from datetime import timedelta
from typing import Any
from uuid import uuid4

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.planner.habits.models import Habit, HabitIcon
from belfry.planner.habits.schemas import HabitCreate
from belfry.planner.habits.service import create_habit


def seed_records(transaction: Transaction, user: User) -> None:
    today = user.get_local_date(transaction.now)
    past_dates = [today - timedelta(days=days_ago) for days_ago in range(90, 0, -1)]

    def add_habit(name: str, icon: HabitIcon, **fields: Any) -> Habit:
        request = HabitCreate(id=uuid4(), name=name, icon=icon, start_date=past_dates[0], **fields)
        return create_habit(transaction, user.id, request)

    reading = add_habit("Read 20 pages", HabitIcon.READING)
    reading.done_dates = [day for day in past_dates if (today - day).days not in (13, 20, 34, 35, 52, 70)]
    reading.skipped_dates = [today - timedelta(days=20)]

    running = add_habit("Run", HabitIcon.WALKING, times_per_week=3)
    running.done_dates = [day for day in past_dates[-42:] if day.weekday() in (0, 2, 5)]

    spanish = add_habit("Spanish", HabitIcon.LANGUAGE, weekdays=[0, 1, 2, 3, 4])
    spanish.done_dates = [day for day in past_dates if day.weekday() < 5 and (today - day).days % 9 != 3]
