from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from belfry.core.protocols.channel_sender import Channel, FailureReason, OutboundMessage
from belfry.core.runtime import Runtime, Transaction


class MediaKind(StrEnum):
    IMAGE = "image"
    AUDIO = "audio"
    VIDEO = "video"
    FILE = "file"
    LOCATION = "location"


@dataclass(frozen=True, slots=True)
class InboundReply:
    channel: Channel
    message_id: str
    """The gateway's id, which is the same when it repeats the event."""
    address: str | None
    """The most likely reading of the sender, or `None` if only a token or the provider's ids identify it."""
    text: str
    """The unquoted text, a reaction's emoji, a caption or a button's keyword. It can be empty."""
    sent_at: datetime
    token: str | None = None
    """The token of the message that the reply answers, if the channel identifies it."""
    alternative_addresses: tuple[str, ...] = ()
    """The other readings of a number that has no "+"."""
    provider_address: str | None = None
    quoted_provider_ref: str | None = None
    """The `provider_ref` of the message that the reply quotes or reacts to."""
    media_kind: MediaKind | None = None
    is_automatic: bool = False
    """True if the headers say that a program sent it."""
    is_from_page: bool = False
    is_sender_verified: bool = True
    """False if `address` is an e-mail's From header, which can be forged."""


@dataclass(frozen=True)
class InboundHooks:
    """Where a gateway hands the replies and receipts that it has parsed."""

    receive_reply: Callable[[Runtime, InboundReply], OutboundMessage | None]
    """Returns the answer to send, if any."""
    record_answer_failure: Callable[[Transaction, UUID, FailureReason], None]
    """Takes the id of an answer that was not sent."""
    record_receipt: Callable[[Transaction, UUID, bool], None]
    """Takes the id of the sent message and whether it was delivered."""
    find_message_id: Callable[[Transaction, str], UUID | None]
    """Returns the id of the sent message with a token."""
