from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import TYPE_CHECKING, Protocol
from uuid import UUID

if TYPE_CHECKING:
    from belfry.core.runtime import Transaction


class NotificationKind(StrEnum):
    REMINDER = "reminder"
    CONFIRMATION = "confirmation"
    REPLY = "reply"
    DELIVERY_PROBLEM = "delivery_problem"
    BUDGET_WARNING = "budget_warning"
    UNUSUAL_CHARGE = "unusual_charge"
    UNPAID_BILL = "unpaid_bill"
    SHARING = "sharing"


@dataclass(frozen=True, slots=True)
class PushMessage:
    owner_id: UUID
    kind: NotificationKind
    title: str
    body: str
    link: str | None = None
    """The deep link path that a tap opens, such as `reminders/<id>`."""
    device_key: str | None = None
    """The id of the device's own trigger for the same message, so that the two never both show."""


class PushSender(Protocol):
    def send(self, transaction: "Transaction", messages: Sequence[PushMessage]) -> None: ...
