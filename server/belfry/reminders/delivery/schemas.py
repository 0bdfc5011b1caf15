from datetime import date, datetime
from uuid import UUID

from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.core.repeats.recurrence import OccurrenceKey
from belfry.core.schemas import CalendarDate, Instant, RequestSchema, ResponseSchema
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    AttemptResult,
    DeliveryRole,
    DeliveryStatus,
    OccurrenceStatus,
    SkipReason,
)
from belfry.reminders.schemas import Slot


class OccurrenceRequest(RequestSchema):
    local_date: CalendarDate
    slot: Slot = 0

    @property
    def key(self) -> OccurrenceKey:
        return OccurrenceKey(self.local_date, self.slot)


class AnswerRequest(OccurrenceRequest):
    is_own_delivery_only: bool = False
    """Act as one recipient, as a notification's buttons do, instead of for all recipients."""


class AcknowledgeRequest(AnswerRequest):
    saved_at: Instant | None = None
    """When a queued confirmation was given, so that the history does not count it as late."""


class SnoozeRequest(AnswerRequest):
    until: Instant
    expected_scheduled_at: Instant | None = None
    """The request has no effect on an occurrence that another device has moved past `until`."""


class RestoreRequest(OccurrenceRequest):
    expected_status: OccurrenceStatus | None = None
    """The request has no effect on an occurrence to which another device has given a different status."""


class AttemptRecord(ResponseSchema):
    id: UUID
    channel: Channel
    attempted_at: datetime
    result: AttemptResult
    skip_reason: SkipReason | None
    failure_reason: FailureReason | None
    reply_number: int | None = None
    shared_message_id: UUID | None = None
    named_delivery_ids: list[UUID] | None = None
    announced_start: str | None = None


class DeliveryRecord(ResponseSchema):
    id: UUID
    is_owner: bool
    contact_id: UUID | None
    recipient_name: str
    status: DeliveryStatus
    due_at: datetime | None
    next_channel: Channel | None
    later_channels: list[Channel]
    is_snoozed: bool
    ended_at: datetime | None
    acknowledgement_method: AcknowledgementMethod | None
    attempts: list[AttemptRecord]


class BackupDeliveryRecord(DeliveryRecord):
    role: DeliveryRole
    sequence_start_at: datetime | None


class OccurrenceRecord(ResponseSchema):
    id: UUID
    reminder_id: UUID
    local_date: date
    slot: int
    scheduled_at: datetime
    expires_at: datetime | None
    status: OccurrenceStatus
    snoozed_until: datetime | None
    acknowledged_at: datetime | None
    deliveries: list[DeliveryRecord]
    backup_deliveries: list[BackupDeliveryRecord]
