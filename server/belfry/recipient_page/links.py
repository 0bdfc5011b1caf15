from dataclasses import dataclass
from uuid import UUID

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.actions.recipient_actions import lock_message_attempts
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.sent_messages import SentMessage, find_sent_message


@dataclass(frozen=True)
class Link:
    message: SentMessage
    owner_id: UUID
    attempts: list[Attempt]
    """One per reminder. Empty for a free-text message, and after the reminders' deletion."""

    @property
    def attempt(self) -> Attempt | None:
        return next(iter(self.attempts), None)


def find_link(transaction: Transaction, token: str) -> Link | None:
    """Lock the occurrences of `token`, if it still has any."""
    message = find_sent_message(transaction, token)
    if message is None or message.owner_id is None:
        return None
    return Link(message, message.owner_id, lock_message_attempts(transaction, message.id))
