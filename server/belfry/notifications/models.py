from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from belfry.database import OwnedRecord


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    CONFIRMATION = "confirmation"
    DELIVERY_PROBLEM = "delivery_problem"
    BUDGET_WARNING = "budget_warning"
    UNUSUAL_CHARGE = "unusual_charge"
    UNPAID_BILL = "unpaid_bill"
    SHARING = "sharing"


class Notification(OwnedRecord):
    __tablename__ = "notifications"

    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str | None]
    device_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
