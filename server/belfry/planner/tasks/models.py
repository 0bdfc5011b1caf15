from datetime import date, datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord


class TaskPriority(StrEnum):
    HIGH = "high"
    MEDIUM = "medium"
    LOW = "low"


class TaskListColor(StrEnum):
    BLUE = "blue"
    ORANGE = "orange"
    PURPLE = "purple"
    PINK = "pink"
    GREEN = "green"


class TaskList(OwnedRecord):
    __tablename__ = "task_lists"

    name: Mapped[str]
    color: Mapped[TaskListColor]


class Task(OwnedRecord):
    """A task has `due_at` if it is due at a time, `due_date` if it is due on a day, or neither."""

    __tablename__ = "tasks"

    title: Mapped[str]
    description: Mapped[str] = mapped_column(server_default="")
    list_id: Mapped[UUID | None] = mapped_column(ForeignKey("task_lists.id", ondelete="SET NULL"), index=True)
    due_date: Mapped[date | None]
    due_at: Mapped[datetime | None]
    due_time_zone: Mapped[str | None]
    """The zone in which `due_at` was set. Null means the owner's."""
    priority: Mapped[TaskPriority]
    estimate_minutes: Mapped[int | None]
    repeat_rule: Mapped[str | None]
    repeats_from_completion: Mapped[bool] = mapped_column(server_default=false())
    scheduled_date: Mapped[date | None]
    """With `scheduled_time`, the wall-clock start of `repeat_rule`. If null, the due date is the start."""
    scheduled_time: Mapped[str | None]
    note_id: Mapped[UUID | None]
    """Grants no access. The app shows the link while the owner can read that note."""
    done_at: Mapped[datetime | None]
    next_task_id: Mapped[UUID | None]
    """The task that the completion of this repeating task created. It may have been deleted since."""
    is_edited: Mapped[bool] = mapped_column(server_default=false())
    """True after any update. Reopening the preceding task then keeps this one."""

    def get_due_date(self, time_zone: str) -> date | None:
        return self.due_at.astimezone(ZoneInfo(time_zone)).date() if self.due_at else self.due_date

    def is_overdue(self, now: datetime, time_zone: str) -> bool:
        if self.due_at:
            return self.due_at < now
        return self.due_date is not None and self.due_date < now.astimezone(ZoneInfo(time_zone)).date()

    def get_scheduled_due(self, time_zone: str) -> tuple[date | None, str | None]:
        """Return the date and the "HH:MM" time at which the task was due before any postponement."""
        if self.scheduled_date:
            return self.scheduled_date, self.scheduled_time
        due_time = f"{self.due_at.astimezone(ZoneInfo(time_zone)):%H:%M}" if self.due_at else None
        return self.get_due_date(time_zone), due_time


class TaskStep(OwnedRecord):
    """A subtask. Each is a record, so that concurrent changes to different steps of a task all apply."""

    __tablename__ = "task_steps"

    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    description: Mapped[str]
    is_done: Mapped[bool]
    position: Mapped[int]
    """Not unique, because two devices can each append a step."""
