from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord
from belfry.reminders.delivery.models import AcknowledgementMethod


class OutcomeKind(StrEnum):
    """In order of precedence: a grid cell with several outcomes shows the first."""

    MISSED = "missed"
    NOT_SENT = "not_sent"
    LATE = "late"
    CONFIRMED = "confirmed"
    CONFIRMED_BY_OTHER = "confirmed_by_other"
    PAUSED = "paused"
    SKIPPED = "skipped"


class Outcome(OwnedRecord):
    """The result of the delivery with the same id. It outlives the reminder, and is never synced."""

    __tablename__ = "outcomes"

    contact_id: Mapped[UUID | None] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"), index=True)
    """Null for the owner."""
    reminder_id: Mapped[UUID]
    title: Mapped[str]
    is_repeating: Mapped[bool]
    scheduled_at: Mapped[datetime] = mapped_column(index=True)
    kind: Mapped[OutcomeKind]
    ended_at: Mapped[datetime]
    acknowledgement_method: Mapped[AcknowledgementMethod | None]
