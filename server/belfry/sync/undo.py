"""Undo of a mutation: the database logs the rows that it changes, and they are put back as they were."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterator, Mapping
from contextlib import AbstractContextManager, ExitStack, contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from belfry.core.database import Record
from belfry.core.errors import ApiError, NotFoundError
from belfry.core.runtime import Transaction
from belfry.sync.models import AppliedMutation, UndoLog, UndoRow
from belfry.sync.registry import get_entities
from belfry.sync.tracking import collect_changes, track_changes, track_records
from belfry.sync.undo_rows import UndoConflictError, revert_rows, set_undo_log


@dataclass(frozen=True)
class UndoHooks:
    irreversible_models: Collection[type[Record]]
    """A mutation that changes one of these cannot be undone, because they decide who has access."""
    retained_rows: ColumnElement[bool]
    """Matches each `UndoRow` that is not reverted, because `after_revert` compensates for it."""
    around_revert: Mapping[type[Record], Callable[[Transaction, Any], AbstractContextManager[None]]]
    """By model: receives a synced record that the mutation had created or changed, and wraps the revert."""
    after_delete: Mapping[type[Record], Callable[[Transaction, Any], None]]
    """By model: receives a synced record that the undone mutation had created."""
    after_revert: Mapping[type[Record], Callable[[Transaction, Any], None]]
    """By model: receives each synced record that the undone mutation had created, changed or deleted."""
    validate_restored: Mapping[type[Record], Callable[[Transaction, Any, datetime], None]]
    """By model: receives a restored record and the time of its deletion. An `ApiError` refuses the undo."""
    after_restore: Mapping[type[Record], Callable[[Transaction, Collection[UUID], datetime], None]]
    """By model: receives the ids of the records that the mutation had changed or deleted, and its time."""


@contextmanager
def write_undo_log(transaction: Transaction, user_id: UUID, mutation_id: UUID) -> Iterator[None]:
    session = transaction.session
    log = UndoLog(owner_id=user_id, mutation_id=mutation_id, sync_changes=[], created_at=transaction.now)
    session.add(log)
    session.flush()
    with collect_changes(session) as changes:
        set_undo_log(session, log.id)
        yield
        set_undo_log(session, None)
    session.add(log)
    log.sync_changes = [[str(reader_id), entity, str(record_id)] for reader_id, entity, record_id in changes]


def undo_mutation(transaction: Transaction, user_id: UUID, mutation_id: UUID) -> None:
    session = transaction.session
    log = _lock_log(session, user_id, mutation_id)
    hooks = transaction.runtime.get_hooks(UndoHooks)
    readable_ids_by_entity: dict[str, list[UUID]] = defaultdict(list)
    for reader_id, entity_name, record_id in log.sync_changes:
        model = get_entities(session)[entity_name].model
        if model in hooks.irreversible_models:
            raise UndoConflictError(f"a change of entity={entity_name} cannot be undone")
        track_changes(session, model, [(UUID(reader_id), UUID(record_id))])
        if UUID(reader_id) == user_id:
            readable_ids_by_entity[entity_name].append(UUID(record_id))

    previous_records = _track_readable_records(session, user_id, readable_ids_by_entity)
    with ExitStack() as stack:
        for record in previous_records:
            if around_revert := hooks.around_revert.get(type(record)):
                stack.enter_context(around_revert(transaction, record))
        session.connection().execute(delete(UndoRow).where(UndoRow.log_id == log.id, hooks.retained_rows))
        try:
            revert_rows(session, log.id)
        except IntegrityError as error:
            raise UndoConflictError("a restored row violates a unique or foreign key constraint") from error
        records = _track_readable_records(session, user_id, readable_ids_by_entity)
        for record in records - previous_records:
            _validate_restored_record(transaction, record, log.created_at)
    for record in previous_records - records:
        if after_delete := hooks.after_delete.get(type(record)):
            after_delete(transaction, record)
    for model, after_restore in hooks.after_restore.items():
        if record_ids := {record.id for record in records if isinstance(record, model)}:
            after_restore(transaction, record_ids, log.created_at)
    for record in previous_records | records:
        if after_revert := hooks.after_revert.get(type(record)):
            after_revert(transaction, record)
    session.delete(log)


def delete_undo_logs(session: Session, user_id: UUID) -> None:
    """Make final every mutation of records that `user_id` could read."""
    session.execute(delete(UndoLog).where(UndoLog.sync_changes.contains([[str(user_id)]])))


def _lock_log(session: Session, user_id: UUID, mutation_id: UUID) -> UndoLog:
    log = session.scalar(
        select(UndoLog).filter_by(owner_id=user_id, mutation_id=mutation_id).with_for_update()
    )
    if log:
        return log
    if session.get(AppliedMutation, (user_id, mutation_id)):
        raise UndoConflictError(f"mutation_id={mutation_id} has no undo log")
    raise NotFoundError("mutation_id", mutation_id)


def _validate_restored_record(transaction: Transaction, record: Record, deleted_at: datetime) -> None:
    if validate_record := transaction.runtime.get_hooks(UndoHooks).validate_restored.get(type(record)):
        try:
            validate_record(transaction, record, deleted_at)
        except ApiError as error:
            raise UndoConflictError(error.detail) from error


def _track_readable_records(
    session: Session, user_id: UUID, ids_by_entity: dict[str, list[UUID]]
) -> set[Record]:
    """Track and return the records that exist, or raise if `user_id` may not read one of them."""
    records: set[Record] = set()
    for entity_name, record_ids in ids_by_entity.items():
        entity = get_entities(session)[entity_name]
        rows = session.execute(
            select(entity.model, entity.build_read_filter(user_id))
            .where(entity.model.id.in_(record_ids))
            .execution_options(populate_existing=True)
        ).all()
        if not all(is_readable for _record, is_readable in rows):
            raise UndoConflictError(f"a record of entity={entity_name} is no longer readable")
        records.update(record for record, _is_readable in rows)
    track_records(session, records)
    return records
