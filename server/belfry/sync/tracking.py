"""Collects the records that a transaction changes and appends them to their readers' sync logs.

Changes to ORM objects are tracked on flush. Call `track_changes` for the changes that the ORM does not see:
bulk statements, database cascades, and records that a user gains or loses access to.
"""

import json
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.orm import Session, sessionmaker

from belfry.core.database import Record
from belfry.sync.registry import SyncEntity, get_entities

# The counter rows stay locked until the commit, so a user's sequence numbers are in commit order and a
# cursor cannot skip a transaction that commits late. Locking in user_id order prevents deadlocks.
APPEND_CHANGES = text("""
    WITH changes AS (
        SELECT *, row_number() OVER (PARTITION BY user_id) - 1 AS change_index
        FROM json_to_recordset(CAST(:changes AS json)) AS change (user_id uuid, entity text, record_id uuid)
    ), locked_counters AS (
        SELECT user_id, change_count
        FROM sync_counters
        JOIN (SELECT user_id, count(*) AS change_count FROM changes GROUP BY user_id) counts USING (user_id)
        ORDER BY user_id
        FOR NO KEY UPDATE OF sync_counters
    ), counters AS (
        UPDATE sync_counters SET sequence = sequence + change_count
        FROM locked_counters WHERE sync_counters.user_id = locked_counters.user_id
        RETURNING sync_counters.user_id, sequence
    )
    INSERT INTO sync_changes (user_id, entity, record_id, sequence, changed_at)
    SELECT user_id, entity, record_id, sequence - change_index, :now
    FROM changes JOIN counters USING (user_id)
    ON CONFLICT (user_id, entity, record_id) DO UPDATE SET sequence = excluded.sequence, changed_at = :now
""")


def track_changes(session: Session, model: type[Record], changes: Iterable[tuple[UUID, UUID]]) -> None:
    """Make each `(user_id, record_id)` of `changes` part of that user's next sync.

    A record that no longer exists, or that the user may no longer read, arrives as a tombstone.
    """
    tracked_changes = session.info.setdefault("sync_changes", set())
    tracked_changes.update((user_id, model.__tablename__, record_id) for user_id, record_id in changes)


def track_records(session: Session, records: Iterable[Any]) -> None:
    """Track each synced record of `records` for all its current readers."""
    records_by_table = defaultdict(list)
    for record in records:
        records_by_table[record.__tablename__].append(record)
    for table_name, table_records in records_by_table.items():
        if entity := get_entities(session).get(table_name):
            track_changes(session, entity.model, entity.list_readers(session, table_records))


@contextmanager
def collect_changes(session: Session) -> Iterator[set[tuple[UUID, str, UUID]]]:
    """Yield the set that receives the `(user_id, entity, record_id)` entries tracked within the block."""
    earlier_changes = session.info.get("sync_changes", set())
    session.info["sync_changes"] = set()
    yield session.info["sync_changes"]
    session.info["sync_changes"] = earlier_changes | session.info["sync_changes"]


def _track_deleted_records(session: Session, *_arguments: object) -> None:
    track_records(session, session.deleted)


def _track_written_records(session: Session, *_arguments: object) -> None:
    track_records(session, [*session.new, *session.dirty])


@dataclass(frozen=True)
class SyncLog:
    entities: Sequence[SyncEntity[Any]]

    def track_sessions(self, session_factory: sessionmaker[Session]) -> None:
        entities = {entity.model.__tablename__: entity for entity in self.entities}
        session_factory.configure(info={"sync_entities": entities})
        event.listen(session_factory, "before_flush", _track_deleted_records)
        event.listen(session_factory, "after_flush", _track_written_records)

    def write_changes(self, session: Session, now: datetime) -> set[UUID]:
        """Append the tracked changes to the sync logs and return the ids of the affected users."""
        session.flush()
        changes = session.info.pop("sync_changes", set())
        if changes:
            rows = [
                {"user_id": user_id.hex, "entity": entity, "record_id": record_id.hex}
                for user_id, entity, record_id in changes
            ]
            session.execute(APPEND_CHANGES, {"changes": json.dumps(rows), "now": now})
        return {user_id for user_id, _entity, _record_id in changes}
