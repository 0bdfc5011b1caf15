from datetime import datetime
from uuid import UUID

from belfry.schemas import Instant, PartialSchema, RequestSchema, ResponseSchema, TimeZoneName, Title


class EventFields(RequestSchema):
    title: Title
    location: Title | None = None
    start_at: Instant
    end_at: Instant
    is_all_day: bool = False
    time_zone: TimeZoneName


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
