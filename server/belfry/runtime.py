from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from belfry.ai.service import AiService, get_ai_service
from belfry.channels.sender import Channel, ChannelSender
from belfry.clock import Clock
from belfry.database import create_database_engine
from belfry.exchange_rates.source import RateSource
from belfry.file_storage import FileStorage
from belfry.notifications.push import PushSender
from belfry.rate_limiter import RateLimiter
from belfry.realtime.publisher import EventPublisher, get_user_topic
from belfry.settings import Settings
from belfry.sync.tracking import write_tracked_changes


@dataclass(frozen=True)
class Runtime:
    """The dependencies of one process. Production, development and tests each pass their own."""

    settings: Settings
    clock: Clock
    channel_senders: Mapping[Channel, ChannelSender]
    push_sender: PushSender
    file_storage: FileStorage
    rate_source: RateSource

    @cached_property
    def engine(self) -> Engine:
        return create_database_engine(self.settings.database_url)

    @cached_property
    def redis(self) -> Redis:
        return Redis.from_url(self.settings.redis_url, decode_responses=True, socket_timeout=5)

    @cached_property
    def publisher(self) -> EventPublisher:
        return EventPublisher(self.redis, self.build_redis_key("events"))

    @cached_property
    def rate_limiter(self) -> RateLimiter:
        return RateLimiter(self.settings.redis_url, self.build_redis_key("limits"))

    @property
    def ai(self) -> AiService:
        return get_ai_service(self.settings.embedding_model_directory)

    def build_redis_key(self, name: str) -> str:
        return f"{self.settings.redis_key_prefix}:{name}"

    @contextmanager
    def begin_transaction(self) -> Iterator["Transaction"]:
        """Commit on exit, with the sync log of the changed records, then signal their users' devices."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield Transaction(self, session, self.clock.now())
            user_ids = write_tracked_changes(session)
        if user_ids:
            self.publisher.publish_event([get_user_topic(user_id) for user_id in user_ids], {"type": "sync"})


@dataclass(frozen=True)
class Transaction:
    """The first argument of a service function: one database transaction and the time it began."""

    runtime: Runtime
    session: Session
    now: datetime
