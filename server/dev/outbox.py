from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from pydantic import BaseModel
from redis import Redis

from belfry.core.clock import Clock
from belfry.core.protocols.channel_sender import OutboundMessage, SendMessage, SendResult

MAX_ENTRY_COUNT = 500


class OutboxEntry(BaseModel):
    sent_at: datetime
    message: OutboundMessage


class Outbox:
    """A `ChannelSender` for any channel that stores messages in Redis instead of sending them."""

    max_concurrency = 10
    timeout_seconds = 5.0

    def __init__(self, redis: Redis, list_key: str, clock: Clock) -> None:
        self._redis = redis
        self._list_key = list_key
        self._clock = clock

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        yield self._store_message

    def list_entries(self) -> list[OutboxEntry]:
        """Return the stored messages, newest first."""
        return [OutboxEntry.model_validate_json(item) for item in self._redis.lrange(self._list_key, 0, -1)]

    async def _store_message(self, message: OutboundMessage) -> SendResult:
        entry = OutboxEntry(sent_at=self._clock.now(), message=message)
        self._redis.lpush(self._list_key, entry.model_dump_json())
        self._redis.ltrim(self._list_key, 0, MAX_ENTRY_COUNT - 1)
        return SendResult(provider_ref=str(message.id))
