from sqlalchemy import ColumnElement, delete, select

from belfry.core.database import Record
from belfry.core.quarantine import RowFilter, clean_up_rows
from belfry.core.runtime import Runtime, Transaction

BATCH_SIZE = 1000


def delete_rows_with_files(runtime: Runtime, model: type[Record], condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and the files that are stored under their ids."""

    def delete_batch(transaction: Transaction, row_filter: RowFilter) -> None:
        # The files are deleted before the commit, so that a crash cannot leave a file without its row.
        for file_id in transaction.session.scalars(delete(model).where(row_filter).returning(model.id)):
            runtime.file_storage.delete_file(file_id)

    claim = select(model.id).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True, of=model)
    clean_up_rows(runtime, claim, delete_batch)
