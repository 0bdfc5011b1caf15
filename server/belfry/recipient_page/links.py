from dataclasses import dataclass
from uuid import UUID

from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.delivery.recipient_actions import find_attempt_by_token
from belfry.reminders.delivery.sent_messages import SentMessage, find_sent_message


@dataclass(frozen=True)
class Link:
    message: SentMessage
    owner_id: UUID
    attempt: Attempt | None
    """`None` for a free-text message, and after the reminder's deletion."""


def find_link(transaction: Transaction, token: str) -> Link | None:
    """Lock the occurrence of `token`, if it still has one."""
    message = find_sent_message(transaction, token)
    if message is None or message.owner_id is None:
        return None
    return Link(message, message.owner_id, find_attempt_by_token(transaction, token))
