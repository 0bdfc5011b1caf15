"""A cursor is `<epoch id>.<sequence number>`. Each full pull starts an epoch of its own."""

import re
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, func, select, update

from belfry.core.errors import ConflictError
from belfry.core.runtime import Runtime, Transaction
from belfry.sync.models import SyncChange, SyncEpoch
from belfry.sync.registry import get_entities

INITIAL_CURSOR = "0"
CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})")


def parse_cursor(transaction: Transaction, user_id: UUID, cursor: str) -> tuple[SyncEpoch, int]:
    """Return the locked epoch and the sequence number, or raise `ConflictError` to force a full pull."""
    session = transaction.session
    if cursor == INITIAL_CURSOR:
        new_epoch = SyncEpoch(
            id=uuid4(), owner_id=user_id, min_sequence=0, max_sequence=0, used_on=transaction.now.date()
        )
        session.add(new_epoch)
        return new_epoch, 0
    if match := CURSOR_PATTERN.fullmatch(cursor):
        epoch = session.scalar(
            select(SyncEpoch).filter_by(id=UUID(match[1]), owner_id=user_id).with_for_update()
        )
        if epoch and epoch.min_sequence <= int(match[2]) <= epoch.max_sequence:
            return epoch, int(match[2])
    detail = (
        f"cursor was not issued by this database, or has expired; start again with cursor={INITIAL_CURSOR}"
    )
    raise ConflictError("invalid_cursor", detail, "cursor")


def issue_cursor(transaction: Transaction, epoch: SyncEpoch, sequence: int) -> str:
    epoch.max_sequence = max(epoch.max_sequence, sequence)
    epoch.used_on = transaction.now.date()
    return f"{epoch.id.hex}.{sequence}"


def is_cursor_before(cursor: str | None, other_cursor: str | None) -> bool:
    """Return False for cursors of different epochs, which have no order."""
    first, second = CURSOR_PATTERN.fullmatch(cursor or ""), CURSOR_PATTERN.fullmatch(other_cursor or "")
    return bool(first and second and first[1] == second[1] and int(first[2]) < int(second[2]))


def prune_tombstones(runtime: Runtime, changed_before: datetime) -> None:
    """Delete the old log entries of deleted records, and invalidate the cursors that have not passed them."""
    with runtime.begin_transaction() as transaction:
        entities = get_entities(transaction.session)
    for name, entity in entities.items():
        pruned = (
            delete(SyncChange)
            .where(
                SyncChange.entity == name,
                SyncChange.changed_at < changed_before,
                ~exists().where(entity.model.id == SyncChange.record_id),
            )
            .returning(SyncChange.user_id, SyncChange.sequence)
            .cte()
        )
        limits = (
            select(pruned.c.user_id, func.max(pruned.c.sequence).label("sequence"))
            .group_by(pruned.c.user_id)
            .subquery()
        )
        with runtime.engine.begin() as connection:
            connection.execute(
                update(SyncEpoch)
                .where(SyncEpoch.owner_id == limits.c.user_id, SyncEpoch.min_sequence < limits.c.sequence)
                .values(min_sequence=limits.c.sequence)
            )
