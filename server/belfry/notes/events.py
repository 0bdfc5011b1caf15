"""Events for the people who have a note open."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from belfry.core.database import run_after_commit
from belfry.core.publisher import Event
from belfry.core.runtime import Transaction


def get_note_topic(note_id: UUID, user_id: UUID) -> str:
    """A topic per reader makes access a decision of each event's transaction, and not of the subscription."""
    return f"note:{note_id.hex}:{user_id.hex}"


def publish_note_event(
    transaction: Transaction, note_id: UUID, user_ids: Iterable[UUID], event: Event
) -> None:
    topics = [get_note_topic(note_id, user_id) for user_id in user_ids]
    run_after_commit(transaction.session, partial(transaction.runtime.publisher.publish_event, topics, event))
