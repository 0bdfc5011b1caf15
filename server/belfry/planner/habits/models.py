from datetime import date, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import Date, Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord


class HabitIcon(StrEnum):
    GOAL = "goal"
    READING = "reading"
    WALKING = "walking"
    WORKOUT = "workout"
    WATER = "water"
    FOOD = "food"
    SLEEP = "sleep"
    MEDITATION = "meditation"
    MEDICINE = "medicine"
    LANGUAGE = "language"
    MUSIC = "music"
    WRITING = "writing"


class Habit(OwnedRecord):
    __tablename__ = "habits"

    name: Mapped[str]
    icon: Mapped[HabitIcon]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    """The scheduled days, from 0 for Monday to 6 for Sunday."""
    times_per_week: Mapped[int | None]
    """If set, replaces `weekdays` with a weekly target that any day counts towards."""
    past_schedules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]")
    """`PastHabitSchedule` values, oldest first. Streaks judge each day by the schedule that it had."""
    start_date: Mapped[date]
    done_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    skipped_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)

    def is_completed_on(self, day: date) -> bool:
        """Whether `day` is done or skipped, or its week has reached `times_per_week`."""
        if day in self.done_dates or day in self.skipped_dates:
            return True
        if self.times_per_week is None:
            return False
        return len(collect_week_dates(day).intersection(self.done_dates)) >= self.times_per_week


def collect_week_dates(day: date) -> set[date]:
    return {day + timedelta(days=weekday - day.weekday()) for weekday in range(7)}
