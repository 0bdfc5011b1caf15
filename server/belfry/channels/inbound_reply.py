from dataclasses import dataclass
from datetime import datetime

from belfry.channels.sender import Channel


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
