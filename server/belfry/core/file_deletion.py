from functools import partial

from sqlalchemy import ColumnElement, delete, select

from belfry.core.database import Record
from belfry.core.job import process_all_batches
from belfry.core.runtime import Runtime

BATCH_SIZE = 1000


def delete_rows_with_files(runtime: Runtime, model: type[Record], condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and the files that are stored under their ids."""
    process_all_batches(partial(_delete_batch, model, condition), runtime)


def _delete_batch(model: type[Record], condition: ColumnElement[bool], runtime: Runtime) -> int:
    batch = select(model.id).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True, of=model)
    with runtime.begin_transaction() as transaction:
        statement = delete(model).where(model.id.in_(batch)).returning(model.id)
        file_ids = transaction.session.scalars(statement).all()
        # The files are deleted before the commit, so that a crash cannot leave a file without its row.
        for file_id in file_ids:
            runtime.file_storage.delete_file(file_id)
        return len(file_ids)
