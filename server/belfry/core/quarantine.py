"""Keeps a row whose processing raises from blocking the other rows of its job."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any, TypeVar
from uuid import UUID

from psycopg.errors import DeadlockDetected
from redis import RedisError
from sqlalchemy import ColumnElement, Select, select, true, tuple_
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from belfry.core.database import begin_savepoint, is_database_outage
from belfry.core.job import NOW, DueRows, process_all_batches
from belfry.core.runtime import Runtime, Transaction

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

RowKey = tuple[Any, ...]
RowFilter = ColumnElement[bool]
ALL_ROWS: RowFilter = true()
Quarantine = Callable[[Transaction, UUID], None]
"""Makes the row with the given id no longer due. It must not use the code that processes the row."""


def process_due_rows(
    runtime: Runtime,
    due_rows: DueRows,
    batch_size: int,
    process: Callable[[Transaction, RowFilter], ResultT],
    quarantine: Quarantine,
) -> list[ResultT]:
    """Call `process` once for `ALL_ROWS` or, if that raises, once per row. Return the committed results."""
    try:
        with runtime.begin_transaction() as transaction:
            return [process(transaction, ALL_ROWS)]
    except Exception as error:
        if is_transient_error(error):
            raise
        logger.exception("batch failed")

    model: Any = due_rows.due_at.class_
    query = select(model.id).where(due_rows.condition).order_by(due_rows.due_at).limit(batch_size)
    with runtime.begin_transaction() as transaction:
        row_ids = transaction.session.scalars(query, {NOW.key: transaction.now}).all()
    results = []
    for row_id in row_ids:
        with quarantine_on_error(runtime, quarantine, row_id):
            with runtime.begin_transaction() as transaction:
                result = process(transaction, model.id == row_id)
            results.append(result)
    return results


def clean_up_rows(
    runtime: Runtime, claim: Select[*tuple[Any, ...]], process: Callable[[Transaction, RowFilter], object]
) -> list[RowKey]:
    """Call `process` for each batch of primary keys that `claim` selects, until it selects none.

    A row that raises is skipped until the job's next run. Return the keys of those rows.
    """
    key = tuple_(*claim.selected_columns)
    skipped_keys: list[RowKey] = []

    def process_keys(transaction: Transaction, keys: list[RowKey]) -> None:
        try:
            with begin_savepoint(transaction.session):
                process(transaction, key.in_(keys))
        except Exception as error:
            if is_transient_error(error):
                raise
            if len(keys) == 1:
                logger.exception("row quarantined", extra={"row_ids": keys[0]})
                skipped_keys.extend(keys)
            else:
                process_keys(transaction, keys[: len(keys) // 2])
                process_keys(transaction, keys[len(keys) // 2 :])

    def process_batch(_runtime: Runtime) -> int:
        with runtime.begin_transaction() as transaction:
            rows = transaction.session.execute(claim.where(key.not_in(skipped_keys)))
            if keys := [tuple(row) for row in rows]:
                process_keys(transaction, keys)
        return len(keys)

    process_all_batches(process_batch, runtime)
    return skipped_keys


@contextmanager
def quarantine_on_error(runtime: Runtime, quarantine: Quarantine, *row_ids: UUID) -> Iterator[None]:
    """Quarantine `row_ids` if the block raises. A transient error is raised again instead."""
    try:
        yield
    except Exception as error:
        if is_transient_error(error):
            raise
        logger.exception("row quarantined", extra={"row_ids": row_ids})
        with runtime.begin_transaction() as transaction:
            for row_id in row_ids:
                quarantine(transaction, row_id)


def is_transient_error(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        return is_database_outage(error) or isinstance(error.orig, DeadlockDetected)
    return isinstance(error, RedisError | PoolTimeoutError)
