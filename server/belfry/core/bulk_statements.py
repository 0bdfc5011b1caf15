"""Statements that pass a whole batch as one parameter, so that their text is the same for every batch.

A session's flush and `in_` instead bind each value separately, which dominates the cost of a large batch.
"""

from collections.abc import Iterable, Sequence
from dataclasses import fields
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
from sqlalchemy.orm import Bundle, InstrumentedAttribute, Session

from belfry.core.database import Record


def match_any(
    column: InstrumentedAttribute[Any] | ColumnElement[Any], values: Iterable[object]
) -> ColumnElement[bool]:
    return column == any_(literal(list(values), ARRAY(column.type)))


def bundle_columns(model: type[Record], row_class: type) -> Bundle[Any]:
    """Select the attributes of `model` that are the positional fields of the dataclass `row_class`."""
    names = [field.name for field in fields(row_class) if not field.kw_only]
    return Bundle(model.__tablename__, *(getattr(model, name) for name in names))


def build_recordset(model: type[Record], rows: Sequence[dict[str, Any]]) -> TableValuedAlias:
    """Return `rows` as a table with the column types of `model`. All rows have the same keys."""
    row_type = literal_column(f"NULL::{model.__tablename__}", Text)
    content = cast(literal(to_json(rows).decode(), Text), JSON)
    return func.json_populate_recordset(row_type, content).table_valued(*rows[0])


def insert_rows(session: Session, model: type[Record], rows: Sequence[dict[str, Any]]) -> None:
    """The caller tracks `rows` for sync."""
    if rows:
        recordset = build_recordset(model, rows)
        session.connection().execute(insert(model).from_select(list(rows[0]), recordset.select()))


def update_rows(session: Session, model: type[Record], rows: Sequence[dict[str, Any]]) -> None:
    """Update each of `rows` by its `id`. Loaded records do not change. The caller tracks them for sync."""
    if not rows:
        return
    recordset = build_recordset(model, rows)
    values = {name: recordset.c[name] for name in rows[0] if name != "id"}
    session.connection().execute(update(model).where(model.id == recordset.c.id).values(values))
