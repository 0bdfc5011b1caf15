from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, NaiveDatetime

from belfry.channels.schemas import ContactChannels
from belfry.core.protocols.channel_sender import Channel
from belfry.core.repeats.rules import RepeatRule
from belfry.core.schemas import (
    CalendarDate,
    CurrencyCode,
    Instant,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
    TimeZoneName,
    Title,
)

MAX_EXCLUDED_DATE_COUNT = 5000
MAX_DAY_OFFSET = 100_000

LeadMinutes = Annotated[int, Field(ge=0, le=30 * 24 * 60)]
ExcludedDates = Annotated[list[CalendarDate], Field(max_length=MAX_EXCLUDED_DATE_COUNT)]


class Fee(RequestSchema):
    amount: int = Field(gt=0, lt=10**12, description="In minor units.")
    currency: CurrencyCode


class EventFields(RequestSchema):
    title: Title
    location: Title | None = None
    start_at: Instant
    end_at: Instant
    is_all_day: bool = False
    time_zone: TimeZoneName
    repeat_rule: RepeatRule | None = None
    team_id: UUID | None = None
    contact_id: UUID | None = None
    reminder_lead_minutes: list[LeadMinutes] = Field(default=[], max_length=6)
    reminder_channels: ContactChannels = Field(default=[])
    fee: Fee | None = None


class EventCreate(EventFields):
    id: UUID
    excluded_dates: ExcludedDates = Field(default=[])


class OccurrenceFields(EventFields, PartialSchema):
    pass


class EventUpdate(OccurrenceFields):
    excluded_dates: ExcludedDates


class EditScope(StrEnum):
    ONE = "one"
    FOLLOWING = "following"
    ALL = "all"


class OccurrenceDate(RequestSchema):
    original_date: CalendarDate
    day_offset: int = Field(
        default=0,
        ge=-MAX_DAY_OFFSET,
        le=MAX_DAY_OFFSET,
        description="That of the part as the caller knows it. It finds a date that has been moved since.",
    )


class OccurrenceSelection(OccurrenceDate):
    scope: EditScope


class EventDeletion(RequestSchema):
    requested_at: Instant | None = Field(default=None, description="When the device queued the request.")


class OccurrenceDeletion(OccurrenceSelection, EventDeletion):
    pass


class OccurrenceChange(OccurrenceSelection):
    changes: OccurrenceFields
    is_date_changed: bool = Field(
        default=False, description="Whether the following occurrences move with the date of `start_at`."
    )
    new_event_id: UUID = Field(description="The id of the new override or part, if the change needs one.")


class EventRecord(ResponseSchema):
    id: UUID
    title: str
    location: str | None
    start_at: datetime
    end_at: datetime
    is_all_day: bool
    time_zone: str
    local_start: NaiveDatetime
    local_end: NaiveDatetime
    series_id: UUID
    repeat_rule: str | None
    excluded_dates: list[date]
    original_date: date | None
    day_offset: int
    team_id: UUID | None
    contact_id: UUID | None
    reminder_lead_minutes: list[int]
    reminder_channels: list[Channel]
    fee: Fee | None = None
