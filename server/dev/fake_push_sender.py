from collections.abc import Sequence

from belfry.core.database import run_after_commit
from belfry.core.protocols.push_sender import PushMessage
from belfry.core.runtime import Transaction


class FakePushSender:
    """Records in memory the messages of committed transactions."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send(self, transaction: Transaction, messages: Sequence[PushMessage]) -> None:
        run_after_commit(transaction.session, lambda: self.messages.extend(messages))
