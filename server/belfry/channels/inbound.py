from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from belfry.core.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Runtime, Transaction


@dataclass(frozen=True, slots=True)
class InboundReply:
    channel: Channel
    message_id: str
    """The gateway's id, which is the same when it repeats the event."""
    address: str
    text: str
    sent_at: datetime
    token: str | None = None
    """The token of the attempt that the reply answers, if the channel identifies it."""


@dataclass(frozen=True)
class InboundHooks:
    """Where a gateway hands the replies and receipts that it has parsed."""

    receive_reply: Callable[[Runtime, InboundReply], OutboundMessage | None]
    """Returns the answer to send, if any."""
    record_receipt: Callable[[Transaction, UUID, bool], None]
    """Takes the id of the sent message and whether it was delivered."""
    find_token_address: Callable[[Transaction, str], str | None]
    """Returns the address that the message with a token was sent to."""
    find_quoted_token: Callable[[Transaction, str, str], str | None]
    """Returns the token of the message with an address and a `provider_ref`."""
