import datetime
from decimal import Decimal
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, Uuid, false
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, validates

from belfry.core.database import Record
from belfry.money.spaces.models import SpaceScopedRecord
from belfry.money.spaces.saved_splits import SplitMode as SplitMode


class CategoryIcon(StrEnum):
    GROCERIES = "groceries"
    DINING = "dining"
    TRANSPORT = "transport"
    HOUSING = "housing"
    UTILITIES = "utilities"
    HEALTH = "health"
    ENTERTAINMENT = "entertainment"
    SHOPPING = "shopping"
    TRAVEL = "travel"
    EDUCATION = "education"
    PERSONAL_CARE = "personal_care"
    PETS = "pets"
    GIFTS = "gifts"
    CHILDREN = "children"
    SPORT = "sport"
    COFFEE = "coffee"
    WORK = "work"
    OTHER = "other"


class Category(SpaceScopedRecord):
    __tablename__ = "categories"

    name: Mapped[str]
    icon: Mapped[CategoryIcon]
    monthly_budget: Mapped[int | None] = mapped_column(BigInteger)


class UnusualReason(StrEnum):
    HIGH_AMOUNT = "high_amount"
    DUPLICATE = "duplicate"


class StoredPayment(TypedDict):
    member_id: str
    amount: int
    base_amount: int


class StoredShare(StoredPayment):
    weight: int


class Expense(SpaceScopedRecord):
    """Amounts are minor units, negative for a refund. Base amounts are in the space's currency."""

    __tablename__ = "expenses"
    __table_args__ = (Index(None, "space_id", "date"), Index(None, "category_id", "date"))

    date: Mapped[datetime.date]
    note: Mapped[str]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id", ondelete="SET NULL"))
    ai_category_confidence: Mapped[float | None]
    receipt_image_id: Mapped[UUID | None] = mapped_column(index=True)

    version: Mapped[UUID]
    """Covers `space_id` and the fields from `amount` to `shares`, which change as one unit."""
    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    rate: Mapped[Decimal]
    base_amount: Mapped[int] = mapped_column(BigInteger)
    split_mode: Mapped[SplitMode]
    payments: Mapped[list[StoredPayment]] = mapped_column(JSONB)
    shares: Mapped[list[StoredShare]] = mapped_column(JSONB)

    unusual_reason: Mapped[UnusualReason | None]
    median_multiple: Mapped[int | None]
    """For `high_amount`: the base amount divided by the category's median, rounded."""
    is_unusual_dismissed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime.datetime]
    is_edited: Mapped[bool] = mapped_column(server_default=false())
    """True once a person has changed or moved this expense. Undoing its import then keeps it."""

    entered_rate: Mapped[Decimal | None]
    """The rate that a change of base currency replaced. A change to `entered_base_currency` restores it."""
    entered_base_currency: Mapped[str | None]

    @validates("currency", "rate")
    def _discard_entered_rate(self, name: str, value: object) -> object:
        if value != getattr(self, name):
            self.entered_rate = self.entered_base_currency = None
        return value


class Settlement(SpaceScopedRecord):
    """A repayment between two members, in minor units of the space's currency."""

    __tablename__ = "settlements"

    version: Mapped[UUID]
    from_member_id: Mapped[UUID] = mapped_column(
        ForeignKey("space_members.id", ondelete="CASCADE"), index=True
    )
    to_member_id: Mapped[UUID] = mapped_column(ForeignKey("space_members.id", ondelete="CASCADE"), index=True)
    amount: Mapped[int] = mapped_column(BigInteger)
    date: Mapped[datetime.date]
    created_at: Mapped[datetime.datetime]
    is_edited: Mapped[bool] = mapped_column(server_default=false())
    ended_reminder_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list, server_default="{}")
    """The debt reminders that ended because it cleared their debt."""


class BudgetWarning(Record):
    """Marks a threshold as reached, so that its notification is sent once per category and month."""

    __tablename__ = "budget_warnings"
    __table_args__ = (UniqueConstraint("category_id", "month", "threshold_percent"),)

    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"))
    month: Mapped[datetime.date]
    """The first date of the budget month."""
    threshold_percent: Mapped[int]
