from collections.abc import Sequence
from dataclasses import asdict, dataclass
from typing import TYPE_CHECKING, Protocol
from uuid import UUID

from belfry.notifications.models import Notification, NotificationKind

if TYPE_CHECKING:
    from belfry.runtime import Transaction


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


class SyncPushSender:
    """Stores notifications. They reach an open app through the WebSocket's sync event."""

    def send(self, transaction: "Transaction", messages: Sequence[PushMessage]) -> None:
        transaction.session.add_all(
            Notification(created_at=transaction.now, **asdict(message)) for message in messages
        )
