from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.channels.inbound import MediaKind
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.core.schemas import Instant, Line, RequestSchema, ResponseSchema
from belfry.reminders.delivery.models import AttemptResult, SkipReason
from belfry.reminders.replies.models import ReplyDecision, ReplyOutcome


class ReplyRecord(ResponseSchema):
    id: UUID
    contact_id: UUID | None
    is_from_owner: bool
    channel: Channel
    address: str
    text: str
    media_kind: MediaKind | None
    is_from_page: bool
    is_sender_verified: bool
    sent_at: datetime
    received_at: datetime
    outcome: ReplyOutcome
    decision: ReplyDecision | None
    is_unread: bool
    answer: str | None
    occurrence_id: UUID | None
    delivery_id: UUID | None
    other_delivery_ids: list[UUID]


class ReplyReview(RequestSchema):
    decision: ReplyDecision
    saved_at: Instant | None = None
    """When a queued decision was made, so that the history does not count it as late."""


class RepliesRead(RequestSchema):
    reply_ids: list[UUID] = Field(max_length=5000)


class DirectMessageCreate(RequestSchema):
    id: UUID
    contact_id: UUID
    channel: Literal[Channel.SMS, Channel.WHATSAPP, Channel.EMAIL]
    text: Annotated[Line, StringConstraints(min_length=1, max_length=500)]
    saved_at: Instant | None = Field(default=None, exclude=True)
    """When a queued message was written."""


class DirectMessageRecord(ResponseSchema):
    id: UUID
    contact_id: UUID | None
    channel: Channel
    address: str
    text: str
    created_at: datetime
    result: AttemptResult
    skip_reason: SkipReason | None
    failure_reason: FailureReason | None


class ReplacedTextRecord(ResponseSchema):
    id: UUID
    reminder_id: UUID
    title: str
    body: str | None
    replaced_at: datetime
