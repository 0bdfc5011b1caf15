from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Uuid, true
from sqlalchemy.orm import Mapped, mapped_column

from belfry.channels.inbound import MediaKind
from belfry.core.database import OwnedRecord, Record
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.reminders.delivery.models import AttemptResult, SkipReason


class ReplyOutcome(StrEnum):
    CONFIRMED = "confirmed"
    TOOK_OVER = "took_over"
    """A backup will check on the recipients."""
    UNAVAILABLE = "unavailable"
    """A backup cannot check."""
    DECLINED = "declined"
    SNOOZED = "snoozed"
    OPTED_OUT = "opted_out"
    OPTED_IN = "opted_in"
    FORWARDED = "forwarded"
    AUTOMATIC = "automatic"
    AMBIGUOUS = "ambiguous"
    """Several reminders were waiting, and the recipient was asked which one they meant."""
    NO_EFFECT = "no_effect"
    UNMATCHED = "unmatched"
    """The account is unknown. The outcome changes if the recipient names it."""
    NAMED_ACCOUNT = "named_account"
    """Says which account an unmatched reply is for."""


class ReplyDecision(StrEnum):
    DONE = "done"
    NOT_DONE = "not_done"


class Reply(Record):
    """An inbound message. `id` is derived from the gateway's message id, which detects a repeat."""

    __tablename__ = "replies"
    __table_args__ = (Index(None, "address", "received_at"),)

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    """The only account that may read the reply."""
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    is_from_owner: Mapped[bool] = mapped_column(default=False)
    channel: Mapped[Channel]
    address: Mapped[str]
    """Empty if nothing identifies the sender."""
    text: Mapped[str]
    media_kind: Mapped[MediaKind | None]
    is_from_page: Mapped[bool] = mapped_column(default=False)
    is_sender_verified: Mapped[bool] = mapped_column(default=True, server_default=true())
    """False for an e-mail without a token. It is forwarded, and never interpreted."""
    sent_at: Mapped[datetime]
    received_at: Mapped[datetime]

    outcome: Mapped[ReplyOutcome]
    applied_at: Mapped[datetime | None]
    """Set if the reply confirmed or declined: the `ended_at` that it gave its delivery."""
    decision: Mapped[ReplyDecision | None]
    """The owner's review, which overrides `outcome`."""
    is_unread: Mapped[bool] = mapped_column(default=False)
    candidate_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    """For an unmatched reply: a sent message of each account that the question offers, in its order."""

    answer: Mapped[str | None]
    """Belfry's answer to the recipient; null if there was none, or if it could not be sent."""
    answer_due_at: Mapped[datetime | None] = mapped_column(index=True)
    """The time of the next send; null once the gateway has taken `answer`."""

    # No foreign keys: a reply outlives its reminder.
    occurrence_id: Mapped[UUID | None]
    delivery_id: Mapped[UUID | None]
    other_delivery_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The further deliveries of a reply to several reminders."""
    referenced_message_id: Mapped[UUID | None]
    """The sent message that the reply's token or quotation names."""


class DirectMessage(OwnedRecord):
    """Free text from the owner to a contact."""

    __tablename__ = "direct_messages"

    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    channel: Mapped[Channel]
    address: Mapped[str]
    text: Mapped[str]
    token: Mapped[str]
    created_at: Mapped[datetime]

    result: Mapped[AttemptResult]
    skip_reason: Mapped[SkipReason | None]
    failure_reason: Mapped[FailureReason | None]
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    """The time of the next send; null once `result` is no longer `SENDING`."""
    attempt_count: Mapped[int] = mapped_column(default=0)


class ReplacedText(OwnedRecord):
    """A reminder's text before an edit, so that threads and reports show what was sent."""

    __tablename__ = "replaced_texts"

    reminder_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str | None]
    replaced_at: Mapped[datetime]
