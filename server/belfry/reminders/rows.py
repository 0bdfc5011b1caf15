"""Plain copies of the columns of `Reminder` that the engine reads for every send. See `delivery.rows`."""

from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from belfry.core.pauses import PausableRow
from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.models import Reminder, SourceKind, StoredTimeSlot


@dataclass(slots=True, eq=False)
class OwnerRow:
    name: str | None
    phone: str | None
    email: str | None
    time_zone: str


@dataclass(slots=True, eq=False)
class ReminderRow(PausableRow):
    id: UUID
    owner_id: UUID
    time_zone: str
    lead: dict[str, int | str] | None
    source_kind: SourceKind | None
    source_id: UUID | None
    channels: list[Channel]
    retry_count: int
    includes_task_summary: bool
    is_informational: bool
    recipient_count: int


@dataclass(slots=True, eq=False)
class ReminderScheduleRow(ReminderRow):
    """What opening an occurrence reads."""

    due_at: datetime
    next_due_at: datetime | None
    repeat_rule: str | None
    times_of_day: list[StoredTimeSlot]
    recipient_ids: list[UUID]
    includes_owner: bool


@dataclass(slots=True, eq=False)
class ReminderContentRow(ReminderRow):
    """What sending a step reads."""

    title: str
    heading: str | None
    body: str | None
    sender_name: str | None
    escalation_minutes: int
    is_urgent: bool
    event_at: datetime | None
    event_date: date | None
    event_original_date: date | None
    event_day_offset: int
    owner: OwnerRow = field(kw_only=True)


AnyReminder = Reminder | ReminderRow
