import json
import logging
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from redis import Redis, RedisError

logger = logging.getLogger(__name__)

Event = dict[str, Any]

CLOSE_EVENT: Event = {"type": "close"}
"""Closes every WebSocket that is subscribed to the topic."""


def get_user_topic(user_id: UUID) -> str:
    return f"user:{user_id.hex}"


def get_session_topic(session_id: UUID) -> str:
    return f"session:{session_id.hex}"


class EventPublisher:
    """Sends events through Redis to the WebSockets of every API process."""

    def __init__(self, redis: Redis, redis_channel: str) -> None:
        self._redis = redis
        self.redis_channel = redis_channel

    def publish_event(self, topics: Sequence[str], event: Event) -> None:
        # Events follow a commit, so a Redis failure must not fail the write. Devices pull on reconnection.
        try:
            self._redis.publish(self.redis_channel, json.dumps({"topics": topics, "event": event}))
        except RedisError:
            logger.warning("event type=%s not published: REDIS_URL is unreachable", event["type"])
