"""Inserts the records of an import, and finds them again for duplicates and Undo."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    cast,
    delete,
    exists,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.orm import Session

from belfry.core.database import Record
from belfry.imports.models import Import, ImportedRow
from belfry.imports.rows import Row, RowKind, RowStatus
from belfry.money.expenses.models import Expense, Settlement
from belfry.planner.tasks.models import Task, TaskStep
from belfry.reminders.models import Reminder

_TASK_STATE = func.json_build_array(
    Task.is_edited, Task.done_at, exists().where(Reminder.source_id == Task.id).correlate(Task)
)
MODELS: dict[RowKind, type[Record]] = {
    RowKind.EXPENSE: Expense,
    RowKind.SETTLEMENT: Settlement,
    RowKind.TASK: Task,
    RowKind.SUBTASK: TaskStep,
}
EDITABLE_VALUES: dict[RowKind, Sequence[SQLColumnExpression[Any]]] = {
    RowKind.EXPENSE: [Expense.is_edited],
    RowKind.SETTLEMENT: [Settlement.is_edited],
    RowKind.TASK: [_TASK_STATE],
    # A task that Undo keeps also keeps its steps.
    RowKind.SUBTASK: [
        TaskStep.title,
        TaskStep.description,
        TaskStep.is_done,
        select(_TASK_STATE).where(Task.id == TaskStep.task_id).correlate(TaskStep).scalar_subquery(),
    ],
}


@dataclass(frozen=True)
class EarlierRow:
    fingerprint: str
    record_id: UUID
    has_record: bool


def insert_records(
    session: Session, import_id: UUID, kind: RowKind, rows: Sequence[Row], values: Sequence[Mapping[str, Any]]
) -> list[UUID]:
    """Insert one record per item of `values`, which has the order of `rows`. The caller tracks the change."""
    if not rows:
        return []
    model, record_ids = MODELS[kind], [record["id"] for record in values]
    session.execute(insert(model).execution_options(render_nulls=True), values)
    inserted = (
        func.unnest(cast(record_ids, ARRAY(Uuid)), cast([row.fingerprint for row in rows], ARRAY(Text)))
        .table_valued("record_id", "fingerprint")
        .render_derived()
    )
    query = select(
        literal(import_id), model.id, literal(kind.value), inserted.c.fingerprint, _build_digest(kind)
    ).join_from(model, inserted, inserted.c.record_id == model.id)
    names = ["import_id", "record_id", "kind", "fingerprint", "record_digest"]
    session.execute(insert(ImportedRow).from_select(names, query))
    return record_ids


def delete_unchanged_records(
    session: Session, import_id: UUID, kind: RowKind, *conditions: ColumnElement[bool]
) -> Sequence[UUID]:
    """Delete those that also meet `conditions`, and return their ids. The caller tracks the change."""
    model = MODELS[kind]
    statement = delete(model).where(
        ImportedRow.import_id == import_id,
        ImportedRow.record_id == model.id,
        ImportedRow.record_digest == _build_digest(kind),
        *conditions,
    )
    return session.scalars(statement.returning(model.id).execution_options(synchronize_session=False)).all()


def delete_rows_without_records(session: Session, import_id: UUID) -> int:
    """Let a later import add those rows again. Return the number of remaining rows."""
    is_of_import = ImportedRow.import_id == import_id
    statement = delete(ImportedRow).where(is_of_import, ~_build_record_condition())
    session.execute(statement.execution_options(synchronize_session=False))
    return session.scalars(select(func.count()).where(is_of_import)).one()


def load_earlier_rows(session: Session, rows: Sequence[Row], scope: ColumnElement[bool]) -> list[EarlierRow]:
    """Return the rows of the imports in `scope` that have the fingerprint of one of `rows`."""
    fingerprints = select(func.unnest(cast(list({row.fingerprint for row in rows}), ARRAY(Text))))
    query = (
        select(ImportedRow.fingerprint, ImportedRow.record_id, _build_record_condition())
        .join(Import)
        .where(scope, ImportedRow.fingerprint.in_(fingerprints))
    )
    return [EarlierRow(*row) for row in session.execute(query)]


def find_new_fingerprints(rows: Sequence[Row], earlier_rows: Sequence[EarlierRow]) -> set[str]:
    """Return the fingerprints that `rows` has more often than `earlier_rows`."""
    return set(Counter(row.fingerprint for row in rows) - Counter(row.fingerprint for row in earlier_rows))


def mark_duplicates(rows: Sequence[Row], earlier_rows: Sequence[EarlierRow]) -> None:
    """Each earlier row accounts for one row, so a second identical purchase is still new."""
    remaining = defaultdict(list)
    for earlier_row in sorted(earlier_rows, key=lambda earlier_row: earlier_row.has_record):
        remaining[earlier_row.fingerprint].append(earlier_row)
    for row in rows:
        if remaining.get(row.fingerprint):
            earlier_row = remaining[row.fingerprint].pop()
            row.status = RowStatus.DUPLICATE if earlier_row.has_record else RowStatus.DELETED
            row.earlier_record_id = earlier_row.record_id if earlier_row.has_record else None


def _build_digest(kind: RowKind) -> ColumnElement[str]:
    return func.md5(cast(func.json_build_array(*EDITABLE_VALUES[kind]), Text))


def _build_record_condition() -> ColumnElement[bool]:
    """Scalar subqueries use the primary keys, where PostgreSQL would hash a whole table for EXISTS."""
    record_ids = [
        select(model.id).where(model.id == ImportedRow.record_id).correlate(ImportedRow).scalar_subquery()
        for model in MODELS.values()
    ]
    return func.coalesce(*record_ids).is_not(None)
