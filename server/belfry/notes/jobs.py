from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select, update

from belfry.ai.service import get_ai_service
from belfry.core.job import Job, create_periodic_job, process_all_batches
from belfry.core.quarantine import RowFilter, clean_up_rows, quarantine_on_error
from belfry.core.runtime import Runtime, Transaction
from belfry.notes.models import Note
from belfry.notes.schemas import NoteContent
from belfry.notes.service import delete_notes

TRASH_RETENTION = timedelta(days=30)
EMBEDDING_DELAY = timedelta(seconds=2)
"""A note is not embedded while someone is typing in it."""
BATCH_SIZE = 50


def _build_embedding_due_filter(now: datetime) -> ColumnElement[bool]:
    return and_(Note.embedded_version != Note.version, Note.updated_at <= now - EMBEDDING_DELAY)


def _count_embedding_tasks(transaction: Transaction) -> int:
    is_due = exists().where(_build_embedding_due_filter(transaction.now))
    return int(
        get_ai_service(transaction.runtime.settings).is_available
        and transaction.session.scalars(select(is_due)).one()
    )


def _embed_batch(runtime: Runtime) -> int:
    """No lock is held while the encoder runs, so saving never waits for it."""
    with runtime.begin_transaction() as transaction:
        statement = select(Note).where(_build_embedding_due_filter(transaction.now)).limit(BATCH_SIZE)
        notes = transaction.session.scalars(statement.order_by(Note.updated_at.desc())).all()
    for note in notes:
        with quarantine_on_error(runtime, _discard_embedding, note.id):
            _embed_note(runtime, note)
    return len(notes)


def _embed_note(runtime: Runtime, note: Note) -> None:
    embedding = get_ai_service(runtime.settings).embed_note(NoteContent.model_validate(note).join_text())
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            update(Note)
            .where(Note.id == note.id, Note.version == note.version)
            .values(embedding=embedding, embedded_version=note.version)
        )


def _discard_embedding(transaction: Transaction, note_id: UUID) -> None:
    """Search still finds the note by its words, and its next edit is embedded again."""
    transaction.session.execute(
        update(Note).filter_by(id=note_id).values(embedding=None, embedded_version=Note.version)
    )


def _embed_batch_exclusively(runtime: Runtime) -> int:
    """The scheduler enqueues a task every second during a backlog, and they would embed the same notes."""
    with runtime.begin_transaction() as transaction:
        has_lock = transaction.session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(__name__))))
        return _embed_batch(runtime) if has_lock else 0


def _delete_trash_batch(transaction: Transaction, row_filter: RowFilter) -> None:
    delete_notes(transaction.session, transaction.session.scalars(select(Note).where(row_filter)).all())


def delete_expired_trash(runtime: Runtime) -> None:
    expired_ids = select(Note.id).where(Note.deleted_at < runtime.clock.now() - TRASH_RETENTION)
    claim = expired_ids.limit(BATCH_SIZE).with_for_update(skip_locked=True)
    clean_up_rows(runtime, claim, _delete_trash_batch)


EMBEDDING_JOB = Job(
    "embed_notes", partial(process_all_batches, _embed_batch_exclusively), _count_embedding_tasks
)
JOBS = [EMBEDDING_JOB, create_periodic_job(delete_expired_trash, timedelta(hours=1))]
