from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from belfry.channels.schemas import ChannelList
from belfry.core.channel_sender import Channel
from belfry.core.repeat_rules import RepeatRule
from belfry.core.schemas import (
    Instant,
    Line,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
    TimeZoneName,
    Title,
)
from belfry.reminders.models import SourceKind

MAX_RECIPIENT_COUNT = 200
MIN_ESCALATION_MINUTES = 5
MAX_ESCALATION_MINUTES = 60


def _truncate_to_seconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=0)


# Recurrence expansion has a resolution of one second.
ScheduledInstant = Annotated[Instant, AfterValidator(_truncate_to_seconds)]
ReminderBody = Annotated[Line, StringConstraints(max_length=600)]
EscalationMinutes = Annotated[int, Field(ge=MIN_ESCALATION_MINUTES, le=MAX_ESCALATION_MINUTES)]


class ReminderFields(RequestSchema):
    title: Title
    body: ReminderBody | None = None
    due_at: ScheduledInstant
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None = None
    channels: ChannelList
    escalation_minutes: EscalationMinutes = 10
    recipient_ids: list[UUID] = Field(default=[], max_length=MAX_RECIPIENT_COUNT)
    includes_owner: bool = True
    is_one_acknowledgement_enough: bool = False
    is_urgent: bool = False
    includes_task_summary: bool = False


class ReminderCreate(ReminderFields):
    id: UUID
    source_kind: SourceKind | None = None
    source_id: UUID | None = None


class ReminderUpdate(ReminderFields, PartialSchema):
    pass


class ReminderRecord(ResponseSchema):
    id: UUID
    title: str
    body: str | None
    due_at: datetime
    time_zone: str
    repeat_rule: str | None
    next_due_at: datetime | None
    channels: list[Channel]
    escalation_minutes: int
    recipient_ids: list[UUID]
    includes_owner: bool
    is_one_acknowledgement_enough: bool
    is_urgent: bool
    includes_task_summary: bool
    source_kind: SourceKind | None
    source_id: UUID | None


class ChannelTestCreate(RequestSchema):
    reminder_id: UUID
    channel: Channel
