from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Text, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Record
from belfry.money.spaces.saved_splits import SavedShare, SplitMode


class SpaceKind(StrEnum):
    PERSONAL = "personal"
    SHARED = "shared"


class Space(Record):
    __tablename__ = "spaces"

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    """Null for a shared space, which outlives each of its members' accounts."""
    name: Mapped[str]
    currency: Mapped[str]
    """The base currency of the space's expenses, and the currency of its budgets and settlements."""
    month_start_day: Mapped[int] = mapped_column(server_default="1")
    budgets_include_shares: Mapped[bool] = mapped_column(server_default="false")
    """For a personal space: whether its budgets also count the owner's shares of shared spaces."""
    default_split_mode: Mapped[SplitMode] = mapped_column(server_default="equal")
    default_shares: Mapped[list[SavedShare]] = mapped_column(JSONB, server_default="[]")
    """Empty if the active members share equally."""
    created_at: Mapped[datetime]

    @property
    def kind(self) -> SpaceKind:
        return SpaceKind.PERSONAL if self.owner_id else SpaceKind.SHARED


class SpaceScopedRecord(Record):
    """A record that every active member of its space may read and write."""

    __abstract__ = True

    space_id: Mapped[UUID] = mapped_column(
        ForeignKey("spaces.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


class SpaceMember(SpaceScopedRecord):
    """Deactivated instead of deleted, because payments, shares and settlements refer to it."""

    __tablename__ = "space_members"
    __table_args__ = (UniqueConstraint("user_id", "space_id"),)

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    name: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    merged_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The deleted members who were merged into this one. A queued write can still name them."""
    created_at: Mapped[datetime]


class ActivityKind(StrEnum):
    SPACE_CREATED = "space_created"
    SPACE_RENAMED = "space_renamed"
    DEFAULT_SPLIT_CHANGED = "default_split_changed"
    MEMBER_ADDED = "member_added"
    MEMBER_JOINED = "member_joined"
    MEMBER_LEFT = "member_left"
    MEMBER_REMOVED = "member_removed"
    MEMBER_MERGED = "member_merged"
    BILL_CREATED = "bill_created"
    BILL_UPDATED = "bill_updated"
    BILL_DELETED = "bill_deleted"
    BILL_RECORDED = "bill_recorded"
    EXPENSE_CREATED = "expense_created"
    EXPENSE_UPDATED = "expense_updated"
    EXPENSE_DELETED = "expense_deleted"
    EXPENSE_MOVED_IN = "expense_moved_in"
    EXPENSE_MOVED_OUT = "expense_moved_out"
    SETTLEMENT_CREATED = "settlement_created"
    SETTLEMENT_UPDATED = "settlement_updated"
    SETTLEMENT_DELETED = "settlement_deleted"
    FILE_IMPORTED = "file_imported"
    IMPORT_UNDONE = "import_undone"


class SpaceActivity(SpaceScopedRecord):
    """Refers to people by member id only, so that no name remains after an account's deletion."""

    __tablename__ = "space_activities"

    actor_member_id: Mapped[UUID]
    kind: Mapped[ActivityKind]
    record_id: Mapped[UUID | None]
    """The expense or settlement."""
    member_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    """The added or removed member, or a settlement's payer and recipient."""
    label: Mapped[str]
    """The space's name or the expense's note."""
    amount: Mapped[int | None] = mapped_column(BigInteger)
    """For an import or its Undo, the number of rows."""
    currency: Mapped[str | None]
    previous_amount: Mapped[int | None] = mapped_column(BigInteger)
    previous_currency: Mapped[str | None]
    changed_fields: Mapped[list[str]] = mapped_column(ARRAY(Text))
    created_at: Mapped[datetime]
