from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from belfry.core.repeat_rules import RepeatRule
from belfry.core.schemas import (
    CalendarDate,
    Instant,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
    TimeOfDay,
    Title,
)
from belfry.planner.tasks.models import TaskPriority

EstimateMinutes = Annotated[int, Field(ge=1, le=24 * 60)]


class TaskFields(RequestSchema):
    title: Title
    due_date: CalendarDate | None = None
    due_at: Instant | None = None
    priority: TaskPriority = TaskPriority.MEDIUM
    estimate_minutes: EstimateMinutes | None = None
    repeat_rule: RepeatRule | None = None
    repeats_from_completion: bool = False
    scheduled_date: CalendarDate | None = Field(
        default=None, description="The start of `repeat_rule`. A new due date alone does not move it."
    )
    scheduled_time: TimeOfDay | None = None
    note_id: UUID | None = None


class TaskCreate(TaskFields):
    id: UUID


class TaskUpdate(TaskFields, PartialSchema):
    pass


class TaskCompletion(RequestSchema):
    done_at: Instant
    next_task: TaskCreate | None = Field(default=None, description="The successor of a repeating task.")


class TaskRecord(ResponseSchema):
    id: UUID
    title: str
    due_date: date | None
    due_at: datetime | None
    priority: TaskPriority
    estimate_minutes: int | None
    repeat_rule: str | None
    repeats_from_completion: bool
    scheduled_date: date | None
    scheduled_time: str | None
    note_id: UUID | None
    done_at: datetime | None
    next_task_id: UUID | None
    is_edited: bool
