from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.orm import Session

from belfry.core.errors import ConflictError
from belfry.core.runtime import Transaction
from belfry.sync.models import SyncChange, SyncCounter
from belfry.sync.registry import get_entities

PAGE_SIZE = 2000


@dataclass(frozen=True)
class ChangePage:
    changes: dict[str, dict[str, Any]]
    cursor: int
    has_more: bool


def load_change_page(transaction: Transaction, user_id: UUID, cursor: int) -> ChangePage:
    session = transaction.session
    last_sequence = session.get_one(SyncCounter, user_id).sequence
    if cursor > last_sequence:
        detail = f"cursor={cursor} is past the end of the sync log at {last_sequence}"
        raise ConflictError("invalid_cursor", detail, "cursor")

    log_entries = session.execute(
        select(SyncChange.entity, SyncChange.record_id, SyncChange.sequence)
        .where(SyncChange.user_id == user_id, SyncChange.sequence > cursor)
        .order_by(SyncChange.sequence)
        .limit(PAGE_SIZE)
    ).all()
    ids_by_entity: dict[str, set[UUID]] = defaultdict(set)
    for entry in log_entries:
        ids_by_entity[entry.entity].add(entry.record_id)
    changes = {name: _load_changes(session, user_id, name, ids) for name, ids in ids_by_entity.items()}

    return ChangePage(
        changes=changes,
        cursor=log_entries[-1].sequence if log_entries else cursor,
        has_more=len(log_entries) == PAGE_SIZE,
    )


def _load_changes(session: Session, user_id: UUID, entity_name: str, record_ids: set[UUID]) -> dict[str, Any]:
    entity = get_entities(session)[entity_name]
    # One array parameter is faster to send than the parameter per id of an IN list.
    is_changed = entity.model.id == any_(literal(list(record_ids), ARRAY(Uuid)))
    records = session.scalars(
        select(entity.model)
        .where(is_changed, entity.build_read_filter(user_id))
        .options(*entity.load_options)
    ).all()
    return {"records": records, "deleted_ids": record_ids - {record.id for record in records}}
