from datetime import date, datetime, time
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, Index, Integer, Uuid, cast, false, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belfry.accounts.models import User
from belfry.contacts.models import StoredBackup
from belfry.core.database import OwnedRecord, create_enum_type
from belfry.core.pauses import Pausable
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.recurrence import Schedule
from belfry.reminders.schedules.reminder_schedule import OwnSchedule


class SourceKind(StrEnum):
    """The kind of record that a reminder is attached to."""

    TASK = "task"
    HABIT = "habit"
    EVENT = "event"
    BILL = "bill"
    NOTE = "note"
    DEBT = "debt"
    TEAM_ALERT = "team_alert"
    TEAM_EVENT = "team_event"
    APPOINTMENT = "appointment"
    FEE = "fee"


EVENT_SOURCES = (SourceKind.TEAM_EVENT, SourceKind.APPOINTMENT)
"""Messages to attendees. Their `source_id` is a series' id."""


MANAGED_SOURCES = {SourceKind.TEAM_ALERT, SourceKind.TEAM_EVENT, SourceKind.APPOINTMENT}


class StoredTimeSlot(TypedDict):
    slot: int
    time: str


class Reminder(Pausable, OwnedRecord):
    __tablename__ = "reminders"
    __table_args__ = (
        Index(None, "next_due_at", postgresql_where=text("next_due_at IS NOT NULL")),
        Index(None, "source_id", postgresql_where=text("source_id IS NOT NULL")),
    )

    title: Mapped[str]
    heading: Mapped[str | None]
    """Precedes `title` in a notice about an event, such as "New time"."""
    body: Mapped[str | None]
    due_at: Mapped[datetime]
    """The start of the schedule: no occurrence precedes it."""
    time_zone: Mapped[str]
    repeat_rule: Mapped[str | None]
    times_of_day: Mapped[list[StoredTimeSlot]] = mapped_column(JSONB, default=list, server_default="[]")
    """Wall-clock times that replace the time of `due_at`, which otherwise is slot 0."""
    lead: Mapped[dict[str, int | str] | None] = mapped_column(JSONB(none_as_null=True))
    """A `Lead`. If set, the source's occurrences replace `repeat_rule` and the times of day."""
    next_due_at: Mapped[datetime | None]
    """The first occurrence that the delivery engine has not reached yet."""
    quarantined_until: Mapped[datetime | None] = mapped_column(onupdate=lambda: None)
    """When the engine retries a reminder that failed to open. Any other update of the row releases it."""

    channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))
    escalation_minutes: Mapped[int]
    retry_count: Mapped[int] = mapped_column(default=0, server_default="0")
    """How often `channels` are tried again after the last one."""
    recipient_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    includes_owner: Mapped[bool]
    backups: Mapped[list[StoredBackup]] = mapped_column(JSONB, default=list, server_default="[]")
    is_one_acknowledgement_enough: Mapped[bool]
    is_urgent: Mapped[bool]
    includes_task_summary: Mapped[bool] = mapped_column(server_default=false())

    source_kind: Mapped[SourceKind | None]
    source_id: Mapped[UUID | None]
    sender_name: Mapped[str | None]
    """Replaces the owner's name in messages, for a business."""
    event_at: Mapped[datetime | None]
    """Replaces the occurrence's time in messages, for a reminder that precedes its event."""
    event_date: Mapped[date | None]
    """Replaces `event_at` in messages, for an all-day event."""
    event_original_date: Mapped[date | None]
    """With `event_day_offset`, identifies the date of the series that an attendee answers for."""
    event_day_offset: Mapped[int] = mapped_column(default=0, server_default="0")
    is_informational: Mapped[bool] = mapped_column(default=False, server_default=false())
    """Whether it asks for no answer, so that its first successful send ends the delivery."""

    owner: Mapped[User] = relationship(lazy="raise")

    @property
    def own_schedule(self) -> OwnSchedule:
        """Ignores `lead`; `load_schedule` does not."""
        return build_own_schedule(self.due_at, self.time_zone, self.repeat_rule, self.times_of_day)

    @hybrid_property
    def recipient_count(self) -> int:
        return len(self.recipient_ids) + self.includes_owner

    @recipient_count.inplace.expression
    @classmethod
    def _build_recipient_count(cls) -> ColumnElement[int]:
        return func.cardinality(cls.recipient_ids, type_=Integer) + cast(cls.includes_owner, Integer)


def build_own_schedule(
    due_at: datetime, time_zone: str, repeat_rule: str | None, times_of_day: list[StoredTimeSlot]
) -> OwnSchedule:
    times_by_slot = {entry["slot"]: time.fromisoformat(entry["time"]) for entry in times_of_day}
    return OwnSchedule(Schedule(due_at, time_zone, repeat_rule, times_by_slot))
