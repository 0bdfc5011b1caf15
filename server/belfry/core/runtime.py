from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from typing import Protocol, TypeVar
from uuid import UUID

from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from belfry.core.clock import Clock
from belfry.core.database import run_commit_callbacks, run_rollback_callbacks
from belfry.core.file_storage import FileStorage
from belfry.core.limits.rate_limiter import RateLimiter
from belfry.core.protocols.channel_sender import Channel, ChannelSender
from belfry.core.protocols.push_sender import PushSender
from belfry.core.protocols.rate_source import RateSource
from belfry.core.publisher import EventPublisher, get_user_topic
from belfry.core.settings import Settings

HooksT = TypeVar("HooksT")

REDIS_TIMEOUT_SECONDS = 5
PUBLISH_TIMEOUT_SECONDS = 1
"""A write's response waits for its event, which devices can do without."""


class ChangeLog(Protocol):
    def track_sessions(self, session_factory: sessionmaker[Session]) -> None:
        """Collect the changed records of every session that `session_factory` creates."""

    def write_changes(self, session: Session, now: datetime) -> set[UUID]:
        """Store the collected changes and return the ids of the users who must pull them."""


@dataclass(frozen=True)
class Runtime:
    """The dependencies of one process. Production, development and tests each pass their own."""

    settings: Settings
    engine: Engine
    clock: Clock
    channel_senders: Mapping[Channel, ChannelSender]
    push_sender: PushSender
    file_storage: FileStorage
    rate_source: RateSource
    change_log: ChangeLog
    hooks: Sequence[object]
    """A package declares what it needs from the layers above it as a `Hooks` dataclass, listed here once."""

    @cached_property
    def _session_factory(self) -> sessionmaker[Session]:
        session_factory = sessionmaker(self.engine, expire_on_commit=False)
        self.change_log.track_sessions(session_factory)
        return session_factory

    @cached_property
    def redis(self) -> Redis:
        return Redis.from_url(
            self.settings.redis_url, decode_responses=True, socket_timeout=REDIS_TIMEOUT_SECONDS
        )

    @cached_property
    def publisher(self) -> EventPublisher:
        redis = Redis.from_url(self.settings.redis_url, socket_timeout=PUBLISH_TIMEOUT_SECONDS)
        return EventPublisher(redis, self.build_redis_key("events"))

    @cached_property
    def rate_limiter(self) -> RateLimiter:
        return RateLimiter(self.settings.redis_url, self.build_redis_key("limits"), REDIS_TIMEOUT_SECONDS)

    def get_hooks(self, hooks_type: type[HooksT]) -> HooksT:
        return next(hooks for hooks in self.hooks if isinstance(hooks, hooks_type))

    def build_redis_key(self, name: str) -> str:
        return f"{self.settings.redis_key_prefix}:{name}"

    @contextmanager
    def begin_transaction(self) -> Iterator["Transaction"]:
        """Commit on exit, with the sync log of the changed records, then signal their users' devices."""
        session = self._session_factory()
        try:
            with session, session.begin():
                now = self.clock.now()
                yield Transaction(self, session, now)
                user_ids = self.change_log.write_changes(session, now)
        except Exception:
            run_rollback_callbacks(session)
            raise
        run_commit_callbacks(session)
        if user_ids:
            self.publisher.publish_event([get_user_topic(user_id) for user_id in user_ids], {"type": "sync"})


@dataclass(frozen=True)
class Transaction:
    """The first argument of a service function: one database transaction and the time it began."""

    runtime: Runtime
    session: Session
    now: datetime
