"""Reminder -> occurrence -> one delivery per recipient -> one attempt per step."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    Uuid,
    func,
    select,
    text,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belfry.contacts.models import Contact
from belfry.core.database import OwnedRecord, Record, create_enum_type
from belfry.core.protocols.channel_sender import Channel, FailureReason
from belfry.core.repeats.recurrence import OccurrenceKey
from belfry.reminders.models import Reminder


class OccurrenceStatus(StrEnum):
    SCHEDULED = "scheduled"
    """Every remaining recipient waits for the end of a snooze, or for `scheduled_at`."""
    SENDING = "sending"
    ACKNOWLEDGED = "acknowledged"
    EXHAUSTED = "exhausted"
    MISSED = "missed"
    CANCELLED = "cancelled"
    PAUSED = "paused"


OPEN_STATUSES = (OccurrenceStatus.SCHEDULED, OccurrenceStatus.SENDING)


class DeliveryRole(StrEnum):
    RECIPIENT = "recipient"
    BACKUP = "backup"
    """Asks someone to check on the recipients. Its acknowledgement does not confirm the reminder."""
    FOLLOW_UP = "follow_up"
    """Tells an alerted backup that the reminder was confirmed after all."""


class DeliveryStatus(StrEnum):
    ACTIVE = "active"
    ACKNOWLEDGED = "acknowledged"
    STOPPED = "stopped"
    """Ended by the acknowledgement of the owner or of another recipient."""
    DECLINED = "declined"
    """The recipient refused an event. That is an answer, but not a confirmation."""
    INFORMED = "informed"
    """An informational message was sent."""
    EXHAUSTED = "exhausted"
    MISSED = "missed"
    CANCELLED = "cancelled"
    PAUSED = "paused"


class AcknowledgementMethod(StrEnum):
    APP = "app"
    REPLY = "reply"
    LINK = "link"
    KEYPAD = "keypad"


class AttemptResult(StrEnum):
    SENDING = "sending"
    QUEUED = "queued"
    """Accepted by the gateway, with no receipt yet."""
    DELIVERED = "delivered"
    FAILED = "failed"
    SKIPPED = "skipped"
    ACKNOWLEDGED = "acknowledged"


class SkipReason(StrEnum):
    NO_ADDRESS = "no_address"
    OPTED_OUT = "opted_out"
    PAUSED = "paused"
    OUTSIDE_CALLING_HOURS = "outside_calling_hours"
    CHANNEL_UNAVAILABLE = "channel_unavailable"
    BLOCKED_NUMBER = "blocked_number"
    DAILY_QUOTA = "daily_quota"
    RECIPIENT_LIMIT = "recipient_limit"
    SUPERSEDED = "superseded"
    """The reminder's next occurrence is due by then."""
    NOT_SHOWN = "not_shown"
    """None of the owner's devices covers the push step."""


def has_expired(expires_at: datetime | None, instant: datetime) -> bool:
    return expires_at is not None and expires_at <= instant


class Occurrence(OwnedRecord):
    """One time at which a reminder is due. Its row lock guards its deliveries and their attempts."""

    __tablename__ = "occurrences"
    __table_args__ = (UniqueConstraint("reminder_id", "local_date", "slot"),)

    reminder_id: Mapped[UUID] = mapped_column(ForeignKey("reminders.id", ondelete="CASCADE"))
    local_date: Mapped[date]
    slot: Mapped[int]
    scheduled_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime | None]
    """The time of the next occurrence, from which nothing is sent for this one."""
    status: Mapped[OccurrenceStatus]
    snoozed_until: Mapped[datetime | None]
    acknowledged_at: Mapped[datetime | None]
    failure_reported_at: Mapped[datetime | None]
    """The owner needs no further notice of the deliveries that had failed by this time."""

    reminder: Mapped[Reminder] = relationship(lazy="raise")
    deliveries: Mapped[list["Delivery"]] = relationship(
        primaryjoin="and_(Occurrence.id == Delivery.occurrence_id, Delivery.role == 'recipient')",
        order_by="Delivery.recipient_name",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )
    backup_deliveries: Mapped[list["Delivery"]] = relationship(
        primaryjoin="and_(Occurrence.id == Delivery.occurrence_id, Delivery.role != 'recipient')",
        order_by="Delivery.sequence_start_at",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
        overlaps="deliveries",
    )

    @property
    def key(self) -> OccurrenceKey:
        return OccurrenceKey(self.local_date, self.slot)

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_STATUSES

    @property
    def all_deliveries(self) -> list["Delivery"]:
        return [*self.deliveries, *self.backup_deliveries]

    @property
    def has_attempts(self) -> bool:
        return any(delivery.attempts for delivery in self.deliveries)

    def has_expired(self, instant: datetime) -> bool:
        return has_expired(self.expires_at, instant)


class Delivery(Record):
    __tablename__ = "deliveries"
    __table_args__ = (
        Index(None, "next_channel", "due_at", postgresql_where=text("due_at IS NOT NULL")),
        Index(None, "contact_id", postgresql_where=text("contact_id IS NOT NULL")),
        Index(None, "group_key", postgresql_where=text("due_at IS NOT NULL")),
    )

    occurrence_id: Mapped[UUID] = mapped_column(ForeignKey("occurrences.id", ondelete="CASCADE"), index=True)
    role: Mapped[DeliveryRole] = mapped_column(server_default=DeliveryRole.RECIPIENT.value)
    is_owner: Mapped[bool]
    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id", ondelete="SET NULL"))
    recipient_name: Mapped[str]
    status: Mapped[DeliveryStatus]

    due_at: Mapped[datetime | None]
    """The time of the next step; null unless the delivery is active."""
    next_channel: Mapped[Channel | None]
    """Null after the last channel: the next step then ends the delivery as exhausted."""
    later_channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))
    lease_expires_at: Mapped[datetime | None]
    """Set while a worker sends the last attempt."""
    throttled_since: Mapped[datetime | None]
    """When the gateway first throttled the current step."""
    is_snoozed: Mapped[bool]
    sequence_start_at: Mapped[datetime | None]
    """When the first channel is due after a snooze or a late join; null for the occurrence's own time.

    A backup's is null until the recipients' current sequence has ended and the backup's has started.
    """
    group_key: Mapped[str | None]
    """Due steps with the same key and channel can share one message."""

    ended_at: Mapped[datetime | None]
    acknowledgement_method: Mapped[AcknowledgementMethod | None]

    # View-only relationships cost nothing in a flush. Assigning one does not set its foreign key.
    occurrence: Mapped[Occurrence] = relationship(viewonly=True, lazy="raise_on_sql")
    contact: Mapped[Contact | None] = relationship(viewonly=True, lazy="raise")
    attempts: Mapped[list["Attempt"]] = relationship(
        order_by="Attempt.step",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="raise",
    )

    @hybrid_property
    def next_step(self) -> int:
        return self.attempts[-1].step + 1 if self.attempts else 0

    @next_step.inplace.expression
    @classmethod
    def _build_next_step(cls) -> ColumnElement[int]:
        next_step = func.coalesce(func.max(Attempt.step) + 1, 0)
        return select(next_step).where(Attempt.delivery_id == cls.id).scalar_subquery()

    @property
    def was_sent(self) -> bool:
        sent_results = (AttemptResult.QUEUED, AttemptResult.DELIVERED, AttemptResult.ACKNOWLEDGED)
        return any(attempt.result in sent_results for attempt in self.attempts)


class Attempt(Record):
    __tablename__ = "attempts"
    __table_args__ = (
        UniqueConstraint("delivery_id", "step"),
        Index(None, "shared_message_id", postgresql_where=text("shared_message_id IS NOT NULL")),
    )

    delivery_id: Mapped[UUID] = mapped_column(ForeignKey("deliveries.id", ondelete="CASCADE"))
    step: Mapped[int]
    channel: Mapped[Channel]
    address: Mapped[str | None]
    attempted_at: Mapped[datetime]
    result: Mapped[AttemptResult]
    skip_reason: Mapped[SkipReason | None]
    failure_reason: Mapped[FailureReason | None]
    provider_ref: Mapped[str | None]
    token: Mapped[str | None]
    reply_number: Mapped[int | None]
    shared_message_id: Mapped[UUID | None]
    """The id of the first attempt of a message that carries several."""
    named_delivery_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    """The recipients whom an alert or follow-up was about; null for a message to a recipient."""
    announced_start: Mapped[str | None]
    """The start that an event's lead stated to a contact: an ISO instant in UTC, or an all-day date."""

    delivery: Mapped[Delivery] = relationship(viewonly=True, lazy="raise_on_sql")


class OwnerNotice(OwnedRecord):
    """A delivery problem or a reply that has not reached the owner by e-mail or SMS yet."""

    __tablename__ = "owner_notices"

    text: Mapped[str]
    due_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_reply: Mapped[bool] = mapped_column(server_default="false")
    occurrence_id: Mapped[UUID | None]
    """Set for a delivery problem, which a confirmation of that occurrence makes obsolete."""
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    """Orders the notices of one message."""
    channel: Mapped[Channel | None]
    """Set while the notice waits for that channel's job."""
