from sqlalchemy import ColumnElement, delete, select

from belfry.core.database import Base
from belfry.core.quarantine import RowFilter, clean_up_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.sync.tracking import track_records

BATCH_SIZE = 1000


def delete_rows(runtime: Runtime, model: type[Base], condition: ColumnElement[bool]) -> None:
    """Delete the matching rows in short transactions. Devices get a tombstone for each synced record."""

    def delete_batch(transaction: Transaction, row_filter: RowFilter) -> None:
        records = transaction.session.scalars(delete(model).where(row_filter).returning(model)).all()
        track_records(transaction.session, records)

    keys = select(*model.__mapper__.primary_key).where(condition)
    clean_up_rows(runtime, keys.limit(BATCH_SIZE).with_for_update(skip_locked=True), delete_batch)
