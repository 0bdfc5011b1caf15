from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Row, bindparam, select

from belfry.core.bulk_statements import match_any
from belfry.core.runtime import Transaction
from belfry.core.schemas import ResponseSchema
from belfry.sync.cursors import INITIAL_CURSOR, issue_cursor, parse_cursor
from belfry.sync.models import SyncChange, SyncEpoch
from belfry.sync.registry import get_entities

PAGE_SIZE = 2000
SMALL_PAGE_SIZE = 100
MAX_RECORD_BYTES_PER_PAGE = 950_000
"""With its separators and keys, a page stays under 1 MB."""
LOAD_BATCH_SIZE = 250
LOG_QUERY = (
    select(SyncChange.entity, SyncChange.record_id, SyncChange.sequence)
    .where(SyncChange.user_id == bindparam("user_id"), SyncChange.sequence > bindparam("sequence"))
    .order_by(SyncChange.sequence)
    .limit(bindparam("limit"))
)
"""Built once, because every pull runs it."""

LogEntry = Row[str, UUID, int]


@dataclass(frozen=True)
class ChangePage:
    changes: dict[str, dict[str, Any]]
    cursor: str
    has_more: bool


def load_change_page(transaction: Transaction, user_id: UUID, cursor: str) -> ChangePage:
    epoch, sequence = parse_cursor(transaction, user_id, cursor)
    return _build_page(transaction, epoch, sequence, _load_log(transaction, user_id, sequence, PAGE_SIZE))


def load_small_change_page(transaction: Transaction, user_id: UUID, cursor: str) -> ChangePage | None:
    """Return None for a full pull, or if more than `SMALL_PAGE_SIZE` records have changed."""
    if cursor == INITIAL_CURSOR:
        return None
    epoch, sequence = parse_cursor(transaction, user_id, cursor)
    log_entries = _load_log(transaction, user_id, sequence, SMALL_PAGE_SIZE + 1)
    if len(log_entries) > SMALL_PAGE_SIZE:
        return None
    return _build_page(transaction, epoch, sequence, log_entries)


def _load_log(transaction: Transaction, user_id: UUID, sequence: int, limit: int) -> Sequence[LogEntry]:
    parameters = {"user_id": user_id, "sequence": sequence, "limit": limit}
    return transaction.session.execute(LOG_QUERY, parameters).all()


def _build_page(
    transaction: Transaction, epoch: SyncEpoch, sequence: int, log_entries: Sequence[LogEntry]
) -> ChangePage:
    changes: dict[str, dict[str, Any]] = defaultdict(lambda: {"records": [], "deleted_ids": []})
    page_bytes = 0
    has_more = len(log_entries) == PAGE_SIZE
    for entry, record in _iterate_records(transaction, epoch.owner_id, log_entries):
        page_bytes += len(to_json(record or entry.record_id))
        # A page holds at least one record, so that the cursor always advances.
        if changes and page_bytes > MAX_RECORD_BYTES_PER_PAGE:
            has_more = True
            break
        if record:
            changes[entry.entity]["records"].append(record)
        else:
            changes[entry.entity]["deleted_ids"].append(entry.record_id)
        sequence = entry.sequence

    return ChangePage(dict(changes), issue_cursor(transaction, epoch, sequence), has_more)


def _iterate_records(
    transaction: Transaction, user_id: UUID, log_entries: Sequence[LogEntry]
) -> Iterator[tuple[LogEntry, ResponseSchema | None]]:
    """Yield each entry with its record, or with None for a tombstone. Batches load lazily."""
    for start_index in range(0, len(log_entries), LOAD_BATCH_SIZE):
        batch = log_entries[start_index : start_index + LOAD_BATCH_SIZE]
        ids_by_entity = defaultdict(list)
        for entry in batch:
            ids_by_entity[entry.entity].append(entry.record_id)
        records = {
            name: _load_records(transaction, user_id, name, ids) for name, ids in ids_by_entity.items()
        }
        for entry in batch:
            yield entry, records[entry.entity].get(entry.record_id)


def _load_records(
    transaction: Transaction, user_id: UUID, entity_name: str, record_ids: list[UUID]
) -> Mapping[UUID, ResponseSchema]:
    entity = get_entities(transaction.session)[entity_name]
    query = select(entity.model).where(
        match_any(entity.model.id, record_ids), entity.build_read_filter(user_id)
    )
    if entity.load_records:
        return entity.load_records(transaction, query)
    rows = transaction.session.scalars(query.options(*entity.load_options))
    return {row.id: entity.schema.model_validate(row) for row in rows}
