import json
import logging
from collections.abc import Sequence
from threading import Lock, Thread
from typing import Any
from uuid import UUID

from redis import Redis, RedisError

logger = logging.getLogger(__name__)

Event = dict[str, Any]

CLOSE_EVENT: Event = {"type": "close"}
"""Closes every WebSocket that is subscribed to the topic."""
BROADCAST_TOPIC = "broadcast"


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id.hex}"


def get_session_topic(session_id: UUID) -> str:
    return f"session:{session_id.hex}"


class EventPublisher:
    """Sends events through Redis to the WebSockets of every API process."""

    def __init__(self, redis: Redis, redis_channel: str) -> None:
        self._redis = redis
        self.redis_channel = redis_channel
        self._has_failed = False
        self._probe_lock = Lock()

    def publish_event(self, topics: Sequence[str], event: Event) -> None:
        """Events follow a commit, so Redis must neither fail nor delay writes.

        After a failure, events are dropped while one thread at a time probes Redis. The probe closes every
        socket, because a device gets what it has missed when it reconnects.
        """
        if not self._has_failed:
            self._send_event(topics, event)
        elif self._probe_lock.acquire(blocking=False):
            Thread(target=self._send_probe, daemon=True).start()

    def _send_probe(self) -> None:
        try:
            self._has_failed = not self._send_event([BROADCAST_TOPIC], CLOSE_EVENT)
        finally:
            self._probe_lock.release()

    def _send_event(self, topics: Sequence[str], event: Event) -> bool:
        try:
            self._redis.publish(self.redis_channel, json.dumps({"topics": topics, "event": event}))
        except RedisError:
            self._has_failed = True
            logger.warning("event type=%s not published: REDIS_URL is unreachable", event["type"])
            return False
        return True
