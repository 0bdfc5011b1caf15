from collections.abc import Sequence
from dataclasses import asdict

from belfry.core.protocols.push_sender import PushMessage
from belfry.core.runtime import Transaction
from belfry.notifications.models import Notification


class SyncPushSender:
    """Stores notifications. They reach an open app through the WebSocket's sync event."""

    def send(self, transaction: Transaction, messages: Sequence[PushMessage]) -> None:
        transaction.session.add_all(
            Notification(created_at=transaction.now, **asdict(message)) for message in messages
        )
