"""Who has a note open, in a Redis sorted set of connections that every API process shares."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from belfry.core.runtime import Transaction
from belfry.notes.access import list_member_ids
from belfry.notes.events import get_note_topic
from belfry.notes.models import Note

PRESENCE_TIMEOUT = timedelta(seconds=45)
"""Removes the connections of a killed process or a silent phone. The app sends `presence` more often."""


def update_presence(
    transaction: Transaction, note: Note, user_id: UUID, connection_id: UUID, *, is_present: bool
) -> None:
    """Publish the list under a lock, so that one process's older list never follows another's newer one."""
    key = transaction.runtime.build_redis_key(f"presence:{note.id.hex}")
    transaction.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(key))))
    expires_at = transaction.now + PRESENCE_TIMEOUT if is_present else transaction.now
    pipeline = transaction.runtime.redis.pipeline()
    pipeline.zadd(key, {f"{user_id}:{connection_id}": expires_at.timestamp()})
    pipeline.zremrangebyscore(key, 0, transaction.now.timestamp())
    pipeline.expire(key, PRESENCE_TIMEOUT)
    pipeline.zrange(key, 0, -1)
    *_, connections = pipeline.execute()
    event = {"type": "presence", "user_ids": sorted({name.partition(":")[0] for name in connections})}
    topics = [get_note_topic(note.id, member_id) for member_id in list_member_ids(transaction.session, note)]
    transaction.runtime.publisher.publish_event(topics, event)
