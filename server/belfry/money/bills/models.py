from datetime import date
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord


class Bill(OwnedRecord):
    """An expected expense. `space_id` and `category_id` only prefill its payments, which validate them."""

    __tablename__ = "bills"

    name: Mapped[str]
    amount: Mapped[int] = mapped_column(BigInteger)
    currency: Mapped[str]
    space_id: Mapped[UUID]
    category_id: Mapped[UUID | None]
    first_due_date: Mapped[date]
    repeat_rule: Mapped[str | None]
    paid_through: Mapped[date | None]
    """The latest due date that was paid or skipped."""

    @property
    def reminder_title(self) -> str:
        return f"Pay {self.name}"
