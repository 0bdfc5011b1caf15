from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.core.schemas import Instant, Line, PartialSchema, RequestSchema, ResponseSchema
from belfry.planner.events.schemas import Fee, OccurrenceDate
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.teams.attendance.models import AppointmentOutcome, AttendanceAnswer, PaymentStatus


class AttendanceFields(RequestSchema):
    answer: AttendanceAnswer | None
    outcome: AppointmentOutcome | None
    note: Annotated[Line, StringConstraints(max_length=2000)] | None
    fee: Fee | None
    payment_status: PaymentStatus | None


class AttendanceUpdate(AttendanceFields, PartialSchema):
    pass


class KnownAnswer(RequestSchema):
    """What the device showed. A new answer is ignored after a move or a reply that it did not know of."""

    start_at: Instant
    answered_at: Instant | None


class AttendanceChange(OccurrenceDate):
    contact_id: UUID
    changes: AttendanceUpdate
    known_answer: KnownAnswer | None = None


class AttendanceRequest(OccurrenceDate):
    contact_id: UUID | None = Field(default=None, description="Null selects everyone without an answer.")


class AttendanceRecord(ResponseSchema):
    id: UUID
    series_id: UUID
    original_date: date
    contact_id: UUID
    start_at: datetime
    is_cancelled: bool
    answer: AttendanceAnswer | None
    answered_at: datetime | None
    answer_method: AcknowledgementMethod | None
    comment: str | None
    told_start_at: datetime | None
    reminder_id: UUID | None
    outcome: AppointmentOutcome | None
    note: str | None
    fee: Fee | None
    payment_status: PaymentStatus | None
