from datetime import date
from enum import StrEnum

from sqlalchemy import Date, Integer
from sqlalchemy.dialects.postgresql import ARRAY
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
    start_date: Mapped[date]
    done_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    skipped_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
