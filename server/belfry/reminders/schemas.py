from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from belfry.channels.schemas import ChannelList
from belfry.contacts.backups import Backup, BackupList
from belfry.core.pauses import PausableRecord
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.rules import RepeatRule
from belfry.core.schemas import (
    Instant,
    Line,
    PartialSchema,
    RequestSchema,
    TimeOfDay,
    TimeZoneName,
    Title,
)
from belfry.core.set_changes import SetChange
from belfry.reminders.models import SourceKind
from belfry.reminders.schedules.lead_schedule import Lead

MAX_RECIPIENT_COUNT = 200
MIN_ESCALATION_MINUTES = 5
MAX_ESCALATION_MINUTES = 60
MAX_RETRY_COUNT = 3
MAX_TIMES_PER_DAY = 12
MAX_SLOT = 9999


def _truncate_to_seconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=0)


# Recurrence expansion has a resolution of one second.
ScheduledInstant = Annotated[Instant, AfterValidator(_truncate_to_seconds)]
Slot = Annotated[int, Field(ge=0, le=MAX_SLOT)]
RecipientIds = Annotated[list[UUID], Field(max_length=MAX_RECIPIENT_COUNT)]
ReminderBody = Annotated[Line, StringConstraints(max_length=600)]
EscalationMinutes = Annotated[int, Field(ge=MIN_ESCALATION_MINUTES, le=MAX_ESCALATION_MINUTES)]


class TimeSlot(RequestSchema):
    """One time of day. `slot` stays the same when `time` changes, and identifies its occurrences."""

    slot: Slot
    time: TimeOfDay


def _validate_times_of_day(entries: list[TimeSlot]) -> list[TimeSlot]:
    if len({entry.slot for entry in entries}) < len(entries) or len({entry.time for entry in entries}) < len(
        entries
    ):
        raise PydanticCustomError("duplicate_time_of_day", "expected distinct slots and distinct times")
    return sorted(entries, key=lambda entry: entry.time)


TimesOfDay = Annotated[
    list[TimeSlot], Field(max_length=MAX_TIMES_PER_DAY), AfterValidator(_validate_times_of_day)
]


class ReminderFields(RequestSchema):
    title: Title
    body: ReminderBody | None = None
    due_at: ScheduledInstant
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None = None
    times_of_day: TimesOfDay = Field(default=[])
    lead: Lead | None = Field(
        default=None, description="Times the reminder by its source. `due_at` is then the time of the save."
    )
    channels: ChannelList
    escalation_minutes: EscalationMinutes = 10
    retry_count: int = Field(default=0, ge=0, le=MAX_RETRY_COUNT)
    recipient_ids: RecipientIds = Field(default=[])
    includes_owner: bool = True
    backups: BackupList = Field(default=[])
    is_one_acknowledgement_enough: bool = False
    is_urgent: bool = False
    includes_task_summary: bool = False
    saved_at: Instant | None = Field(default=None, exclude=True)
    """When a queued write was saved. Occurrences since then are sent late or logged as missed."""


class ReminderCreate(ReminderFields):
    id: UUID
    source_kind: SourceKind | None = None
    source_id: UUID | None = None


class ReminderUpdate(ReminderFields, PartialSchema):
    recipient_ids: SetChange | RecipientIds = Field(default=[])  # type: ignore[assignment]


class ReminderRecord(PausableRecord):
    id: UUID
    title: str
    heading: str | None = None
    body: str | None
    due_at: datetime
    time_zone: str
    repeat_rule: str | None
    times_of_day: list[TimeSlot]
    lead: Lead | None
    next_due_at: datetime | None
    channels: list[Channel]
    escalation_minutes: int
    retry_count: int
    recipient_ids: list[UUID]
    includes_owner: bool
    backups: list[Backup]
    is_one_acknowledgement_enough: bool
    is_urgent: bool
    includes_task_summary: bool
    source_kind: SourceKind | None
    source_id: UUID | None


class ChannelTestCreate(RequestSchema):
    reminder_id: UUID
    channel: Channel
