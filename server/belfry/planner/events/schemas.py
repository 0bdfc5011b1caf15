from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from belfry.channels.schemas import ContactChannels
from belfry.core.channel_sender import Channel
from belfry.core.repeat_rules import RepeatRule
from belfry.core.schemas import (
    CalendarDate,
    Instant,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
    TimeZoneName,
    Title,
)

MAX_EXCLUDED_DATE_COUNT = 5000

LeadMinutes = Annotated[int, Field(ge=0, le=30 * 24 * 60)]


class EventFields(RequestSchema):
    title: Title
    location: Title | None = None
    start_at: Instant
    end_at: Instant
    is_all_day: bool = False
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None = None
    excluded_dates: list[CalendarDate] = Field(default=[], max_length=MAX_EXCLUDED_DATE_COUNT)
    team_id: UUID | None = None
    contact_id: UUID | None = None
    reminder_lead_minutes: list[LeadMinutes] = Field(default=[], max_length=6)
    reminder_channels: ContactChannels = Field(default=[])


class EventCreate(EventFields):
    id: UUID


class EventUpdate(EventFields, PartialSchema):
    date_to_exclude: CalendarDate | None = Field(
        default=None,
        exclude=True,
        description="Is added to `excluded_dates`, so that the exclusions of two devices merge.",
    )


class EventRecord(ResponseSchema):
    id: UUID
    title: str
    location: str | None
    start_at: datetime
    end_at: datetime
    is_all_day: bool
    time_zone: str
    repeat_rule: str | None
    excluded_dates: list[date]
    team_id: UUID | None
    contact_id: UUID | None
    reminder_lead_minutes: list[int]
    reminder_channels: list[Channel]
