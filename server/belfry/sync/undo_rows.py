"""Reverts the rows of one undo log."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from psycopg.types.json import Jsonb
from sqlalchemy import Result, Table, func, select, text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from belfry.core.database import Base
from belfry.core.errors import ConflictError
from belfry.sync.models import UndoRow
from belfry.sync.undo_triggers import LOG_ID_SETTING


class UndoConflictError(ConflictError):
    def __init__(self, detail: str) -> None:
        super().__init__("undo_conflict", detail)


def set_undo_log(session: Session, log_id: UUID | None) -> None:
    """Add the rows that the transaction changes from now on to the log `log_id`, or to none."""
    session.flush()
    session.execute(select(func.set_config(LOG_ID_SETTING, str(log_id or ""), True)))


def revert_rows(session: Session, log_id: UUID) -> None:
    """Raise `UndoConflictError` if this would overwrite or delete anything that was written later."""
    row_counts = _count_rows_by_table(session, log_id)
    tables = [
        _LoggedTable(session, log_id, table)
        for table in Base.metadata.sorted_tables
        if table.name in row_counts
    ]
    set_undo_log(session, log_id)
    for table in tables:
        table.restore_rows()
    for table in reversed(tables):
        table.delete_inserted_rows()
    set_undo_log(session, None)
    if _count_rows_by_table(session, log_id) != row_counts:
        raise UndoConflictError("a later row refers to a row that the mutation inserted")


def _count_rows_by_table(session: Session, log_id: UUID) -> dict[str, int]:
    query = select(UndoRow.table_name, func.count()).filter_by(log_id=log_id).group_by(UndoRow.table_name)
    return dict(session.execute(query).all())


def _join_names(names: Iterable[str], prefix: str = "") -> str:
    return ", ".join(f'{prefix}"{name}"' for name in names)


@dataclass(frozen=True)
class _LoggedTable:
    session: Session
    log_id: UUID
    table: Table

    def restore_rows(self) -> None:
        keys_by_changed_names = defaultdict(list)
        has_inserted_rows = False
        for row_key, old_row, new_row, current_row in self._lock_written_rows():
            names = tuple(name for name in new_row if old_row is None or old_row[name] != new_row[name])
            if any(current_row is None or current_row[name] != new_row[name] for name in names):
                raise UndoConflictError(f"a row of table={self.table.name} has changed since the mutation")
            if old_row is None:
                has_inserted_rows = True
            elif names:
                keys_by_changed_names[names].append(Jsonb(row_key))
        if has_inserted_rows and self._has_deleted_rows():
            self._insert_replaced_rows()
        else:
            self._insert_deleted_rows()
        for names, row_keys in keys_by_changed_names.items():
            self._execute(
                "UPDATE {table} AS target"
                f" SET ({_join_names(names)}) = ROW({_join_names(names, 'logged.')})"
                " FROM {logged_rows} WHERE {is_logged} AND {has_same_key} AND row_key = ANY(:row_keys)",
                row_keys=row_keys,
            )

    def delete_inserted_rows(self) -> None:
        self._execute(
            "DELETE FROM {table} AS target USING {logged_rows}"
            " WHERE {is_logged} AND {has_same_key} AND old_row IS NULL AND new_row IS NOT NULL"
        )

    def _lock_written_rows(self) -> Result[Any, Any, Any, Any]:
        return self._execute(
            "SELECT row_key, old_row, new_row,"
            " (SELECT to_jsonb(target) FROM {table} AS target WHERE {has_same_key} FOR NO KEY UPDATE)"
            " FROM {logged_rows} WHERE {is_logged} AND new_row IS NOT NULL ORDER BY row_key"
        )

    def _has_deleted_rows(self) -> bool:
        query = "SELECT EXISTS (SELECT FROM undo_rows WHERE {is_logged} AND new_row IS NULL)"
        return bool(self._execute(query).scalar())

    def _insert_replaced_rows(self) -> None:
        """Keep the inserted rows for now if possible, because other tables' rows may have moved to them."""
        try:
            with self.session.connection().begin_nested():
                self._insert_deleted_rows()
        except IntegrityError:
            # An inserted row has taken the unique values of a deleted one.
            self.delete_inserted_rows()
            self._insert_deleted_rows()

    def _insert_deleted_rows(self) -> None:
        names = [column.name for column in self.table.columns if column.computed is None]
        self._execute(
            f"INSERT INTO {{table}} ({_join_names(names)}) SELECT {_join_names(names, 'logged.')}"
            " FROM {logged_rows} WHERE {is_logged} AND old_row IS NOT NULL AND new_row IS NULL"
        )

    def _execute(self, template: str, **parameters: object) -> Result[*tuple[Any, ...]]:
        name, key_names = self.table.name, self.table.primary_key.columns.keys()
        statement = template.format(
            table=name,
            logged_rows=f"undo_rows, jsonb_populate_record(NULL::{name}, coalesce(old_row, row_key)) logged",
            is_logged="log_id = :log_id AND table_name = :table_name",
            has_same_key=f"({_join_names(key_names, 'target.')}) = ({_join_names(key_names, 'logged.')})",
        )
        return self.session.execute(
            text(statement), {"log_id": self.log_id, "table_name": name, **parameters}
        )
