from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from belfry.channels.schemas import ContactChannels
from belfry.channels.sender import Channel
from belfry.schemas import Instant, PartialSchema, RequestSchema, ResponseSchema, TimeZoneName, Title

LeadMinutes = Annotated[int, Field(ge=0, le=30 * 24 * 60)]


class EventFields(RequestSchema):
    title: Title
    location: Title | None = None
    start_at: Instant
    end_at: Instant
    is_all_day: bool = False
    time_zone: TimeZoneName
    team_id: UUID | None = None
    contact_id: UUID | None = None
    reminder_lead_minutes: list[LeadMinutes] = Field(default=[], max_length=6)
    reminder_channels: ContactChannels = Field(default=[])


class EventCreate(EventFields):
    id: UUID


class EventUpdate(EventFields, PartialSchema):
    pass


class EventRecord(ResponseSchema):
    id: UUID
    title: str
    location: str | None
    start_at: datetime
    end_at: datetime
    is_all_day: bool
    time_zone: str
    team_id: UUID | None
    contact_id: UUID | None
    reminder_lead_minutes: list[int]
    reminder_channels: list[Channel]
