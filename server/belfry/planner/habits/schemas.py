from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from belfry.core.schemas import CalendarDate, Instant, PartialSchema, RequestSchema, ResponseSchema, Title
from belfry.planner.habits.models import HabitIcon


def _sort_unique_weekdays(weekdays: list[int]) -> list[int]:
    return sorted(set(weekdays))


Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Monday.")]
Weekdays = Annotated[list[Weekday], Field(min_length=1, max_length=7), AfterValidator(_sort_unique_weekdays)]


class HabitFields(RequestSchema):
    name: Title
    icon: HabitIcon = HabitIcon.GOAL
    weekdays: Weekdays = Field(default=[0, 1, 2, 3, 4, 5, 6])
    times_per_week: Annotated[int, Field(ge=1, le=6)] | None = None
    start_date: CalendarDate
    saved_at: Instant | None = Field(default=None, exclude=True)
    """When a queued write was saved. A new schedule applies from that day."""


class HabitCreate(HabitFields):
    id: UUID


class HabitUpdate(HabitFields, PartialSchema):
    pass


class HabitCheckIn(RequestSchema):
    date: CalendarDate
    status: Literal["done", "skipped"] | None = Field(description="Null clears the date.")


class PastHabitSchedule(ResponseSchema):
    weekdays: list[int]
    times_per_week: int | None
    last_date: date


class HabitRecord(ResponseSchema):
    id: UUID
    name: str
    icon: HabitIcon
    weekdays: list[int]
    times_per_week: int | None
    past_schedules: list[PastHabitSchedule]
    start_date: date
    done_dates: list[date]
    skipped_dates: list[date]
