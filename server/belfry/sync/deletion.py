from functools import partial

from sqlalchemy import ColumnElement, delete, select, tuple_

from belfry.core.database import Base
from belfry.core.job import process_all_batches
from belfry.core.runtime import Runtime
from belfry.sync.tracking import track_records

BATCH_SIZE = 1000


def delete_rows(runtime: Runtime, model: type[Base], condition: ColumnElement[bool]) -> None:
    """Delete the matching rows in short transactions. Devices get a tombstone for each synced record."""
    process_all_batches(partial(_delete_batch, model, condition), runtime)


def _delete_batch(model: type[Base], condition: ColumnElement[bool], runtime: Runtime) -> int:
    primary_key = model.__mapper__.primary_key
    keys = select(*primary_key).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    with runtime.begin_transaction() as transaction:
        statement = delete(model).where(tuple_(*primary_key).in_(keys)).returning(model)
        records = transaction.session.scalars(statement).all()
        track_records(transaction.session, records)
        return len(records)
