from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.money.spaces.models import SpaceScopedRecord
from belfry.money.spaces.saved_splits import SavedShare, SplitMode


class Bill(SpaceScopedRecord):
    """An expected expense. Each member has their own reminders of it."""

    __tablename__ = "bills"

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    """The only user who may read a bill of version 0.1.0, until they share it or move it."""
    name: Mapped[str]
    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    category_id: Mapped[UUID | None]
    """Ignored once the category is deleted."""
    first_due_date: Mapped[date]
    repeat_rule: Mapped[str | None]
    paid_through: Mapped[date | None]
    """The latest due date that was paid or skipped."""

    payer_member_id: Mapped[UUID | None]
    """Null if the payer is whoever marks the bill paid."""
    split_mode: Mapped[SplitMode] = mapped_column(server_default="equal")
    shares: Mapped[list[SavedShare]] = mapped_column(JSONB, server_default="[]")
    """Empty if the active members share equally."""

    is_automatic: Mapped[bool] = mapped_column(server_default="false")
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    next_recording_at: Mapped[datetime | None] = mapped_column(index=True)
    """The start, in `time_zone`, of the first due date that the automatic recording has not tried."""

    @property
    def is_private(self) -> bool:
        return self.owner_id is not None

    def is_visible_to(self, member_user_id: UUID) -> bool:
        return self.owner_id in (None, member_user_id)

    @property
    def reminder_title(self) -> str:
        return f"Pay {self.name}"

    @property
    def member_ids(self) -> set[UUID]:
        """The members that the payer and the split name."""
        member_ids = {UUID(share["member_id"]) for share in self.shares}
        return member_ids | {self.payer_member_id} if self.payer_member_id else member_ids
