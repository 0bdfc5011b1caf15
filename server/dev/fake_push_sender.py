from collections.abc import Sequence

from belfry.database import run_after_commit
from belfry.notifications.push import PushMessage
from belfry.runtime import Transaction


class FakePushSender:
    """Records in memory the messages of committed transactions."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send(self, transaction: Transaction, messages: Sequence[PushMessage]) -> None:
        run_after_commit(transaction.session, lambda: self.messages.extend(messages))
