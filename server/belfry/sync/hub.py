import asyncio
import json
import logging
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from redis import RedisError
from redis.asyncio import Redis

from belfry.core.publisher import CLOSE_EVENT, Event

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class EventHub:
    """Receives the published events in one API process and distributes them by topic."""

    def __init__(self, redis_url: str, redis_channel: str) -> None:
        self._redis_url = redis_url
        self._redis_channel = redis_channel
        self._queues_by_topic: dict[str, set[asyncio.Queue[Event]]] = {}
        self.connected = asyncio.Event()

    @contextmanager
    def subscribe_to_topics(self, topics: set[str]) -> Iterator[asyncio.Queue[Event]]:
        queue: asyncio.Queue[Event] = asyncio.Queue()
        for topic in topics:
            self._queues_by_topic.setdefault(topic, set()).add(queue)
        try:
            yield queue
        finally:
            for topic in topics:
                self._queues_by_topic[topic].remove(queue)
                if not self._queues_by_topic[topic]:
                    del self._queues_by_topic[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_events()
            except RedisError:
                logger.warning("event subscription lost: REDIS_URL is unreachable")
            # A revocation may be missed while disconnected, so every client must authenticate again.
            self.connected.clear()
            self._dispatch_event(self._queues_by_topic, CLOSE_EVENT)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        async with Redis.from_url(self._redis_url, socket_timeout=None) as redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(self._redis_channel)
            async for message in pubsub.listen():
                if message["type"] == "subscribe":
                    self.connected.set()
                else:
                    self._dispatch_event(**json.loads(message["data"]))

    def _dispatch_event(self, topics: Iterable[str], event: Event) -> None:
        for topic in topics:
            for queue in self._queues_by_topic.get(topic, ()):
                queue.put_nowait(event)
