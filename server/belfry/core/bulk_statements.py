"""Statements that pass a whole batch as one parameter, so that their text is the same for every batch.

A session's flush and `in_` instead bind each value separately, which dominates the cost of a large batch.
"""

from collections.abc import Iterable, Sequence
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    TableValuedAlias,
    Text,
    any_,
    cast,
    func,
    insert,
    literal,
    literal_column,
    update,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from belfry.core.database import Record


def match_any(column: InstrumentedAttribute[Any], values: Iterable[object]) -> ColumnElement[bool]:
    return column == any_(literal(list(values), ARRAY(column.type)))


def build_recordset(model: type[Record], rows: Sequence[dict[str, Any]]) -> TableValuedAlias:
    """Return `rows` as a table with the column types of `model`. All rows have the same keys."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    content = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_populate_recordset(row_type, content).table_valued(*rows[0])


def insert_records(session: Session, records: Sequence[Record]) -> None:
    """Store `records` of one model without adding them to `session`. The caller tracks them for sync."""
    if not records:
        return
    model, values = type(records[0]), [vars(record) for record in records]
    names = sorted(set(model.__table__.columns.keys()) & set().union(*values))
    recordset = build_recordset(model, [{name: row.get(name) for name in names} for row in values])
    session.connection().execute(insert(model).from_select(names, recordset.select()))


def update_rows(session: Session, model: type[Record], rows: Sequence[dict[str, Any]]) -> None:
    """Update each of `rows` by its `id`. Loaded records do not change. The caller tracks them for sync."""
    if not rows:
        return
    recordset = build_recordset(model, rows)
    values = {name: recordset.c[name] for name in rows[0] if name != "id"}
    session.connection().execute(update(model).where(model.id == recordset.c.id).values(values))
