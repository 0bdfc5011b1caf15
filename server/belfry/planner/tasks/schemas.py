from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.core.repeats.rules import RepeatRule
from belfry.core.schemas import (
    CalendarDate,
    Instant,
    Line,
    Name,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
    TimeOfDay,
    TimeZoneName,
    Title,
)
from belfry.planner.tasks.models import TaskListColor, TaskPriority

MAX_BULK_TASK_COUNT = 5000
MAX_DESCRIPTION_LENGTH = 20_000

Description = Annotated[Line, StringConstraints(max_length=MAX_DESCRIPTION_LENGTH)]
EstimateMinutes = Annotated[int, Field(ge=1, le=24 * 60)]


class TaskFields(RequestSchema):
    title: Title
    description: Description = ""
    list_id: UUID | None = None
    due_date: CalendarDate | None = None
    due_at: Instant | None = None
    due_time_zone: TimeZoneName | None = Field(
        default=None, description="The zone in which `due_at` was set. Null means the account's."
    )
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


class BulkTaskUpdate(RequestSchema):
    id: UUID
    changes: TaskUpdate


class BulkTaskCompletion(TaskCompletion):
    id: UUID


class BulkTaskChange(RequestSchema):
    """Skips the ids of missing tasks, which another device may have deleted."""

    updates: list[BulkTaskUpdate] = Field(default=[], max_length=MAX_BULK_TASK_COUNT)
    completions: list[BulkTaskCompletion] = Field(default=[], max_length=MAX_BULK_TASK_COUNT)
    deleted_ids: list[UUID] = Field(default=[], max_length=MAX_BULK_TASK_COUNT)


class TaskRecord(ResponseSchema):
    id: UUID
    title: str
    description: str
    list_id: UUID | None
    due_date: date | None
    due_at: datetime | None
    due_time_zone: str | None = None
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


class TaskListFields(RequestSchema):
    name: Name
    color: TaskListColor = TaskListColor.BLUE


class TaskListCreate(TaskListFields):
    id: UUID


class TaskListUpdate(TaskListFields, PartialSchema):
    pass


class TaskListRecord(ResponseSchema):
    id: UUID
    name: str
    color: TaskListColor


class TaskStepFields(RequestSchema):
    title: Title
    description: Description = ""
    is_done: bool = False
    position: int = Field(default=0, ge=0, le=1_000_000)


class TaskStepCreate(TaskStepFields):
    id: UUID
    task_id: UUID


class TaskStepUpdate(TaskStepFields, PartialSchema):
    pass


class TaskStepRecord(ResponseSchema):
    id: UUID
    task_id: UUID
    title: str
    description: str
    is_done: bool
    position: int
