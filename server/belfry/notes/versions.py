from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from belfry.core.runtime import Transaction
from belfry.notes.models import Note, NoteVersion
from belfry.notes.schemas import NoteContent
from belfry.notes.text_changes import Splice, narrow_splice
from belfry.sync.tracking import track_records

VERSION_INTERVAL = timedelta(minutes=5)
"""The longest editing time without a new version."""
EDITOR_CHANGE_INTERVAL = timedelta(minutes=1)
"""The shortest time between versions while several people type at once."""
MIN_DELETION_LENGTH = 20
MAX_VERSION_COUNT = 100
MAX_OPEN_CONFLICT_COUNT = 3
NEWEST_FIRST = (NoteVersion.version.desc(), NoteVersion.id)


def list_versions(session: Session, note: Note) -> Sequence[NoteVersion]:
    statement = select(NoteVersion).where(NoteVersion.note_id == note.id).order_by(*NEWEST_FIRST)
    return session.scalars(statement).all()


def is_version_due(
    transaction: Transaction, note: Note, editor_id: UUID, new_content: NoteContent, edited_at: datetime
) -> bool:
    """Return whether the stored content must be kept before `new_content` replaces it."""
    stored_text = NoteContent.model_validate(note).join_text()
    splice = narrow_splice(stored_text, Splice(0, len(stored_text), new_content.join_text()))
    if not stored_text.strip() and not note.image_ids:
        return False
    if splice.end - splice.start >= MIN_DELETION_LENGTH or set(note.image_ids) - set(new_content.image_ids):
        return True
    if edited_at - note.updated_at >= VERSION_INTERVAL:
        return True
    last_saved_at = transaction.session.scalar(
        select(func.max(NoteVersion.replaced_at)).where(NoteVersion.note_id == note.id)
    )
    if editor_id != note.editor_id:
        return last_saved_at is None or transaction.now - last_saved_at >= EDITOR_CHANGE_INTERVAL
    return transaction.now - (last_saved_at or note.created_at) >= VERSION_INTERVAL


def save_version(
    transaction: Transaction, note: Note, content: NoteContent, *, merged_content: NoteContent | None = None
) -> None:
    """Keep `content` under the note's current version number, editor and time.

    With `merged_content`, which replaces it in the note, the version is an open conflict.
    """
    session = transaction.session
    session.add(
        NoteVersion(
            note_id=note.id,
            version=note.version,
            editor_id=note.editor_id,
            edited_at=note.updated_at,
            replaced_at=transaction.now,
            is_open_conflict=merged_content is not None,
            merged_texts=merged_content.model_dump(include={"title", "body"}) if merged_content else {},
            **content.dump_columns(),
        )
    )
    version_ids = select(NoteVersion.id).where(NoteVersion.note_id == note.id).order_by(*NEWEST_FIRST)
    if merged_content:
        conflict_ids = version_ids.where(NoteVersion.is_open_conflict).offset(MAX_OPEN_CONFLICT_COUNT)
        for conflict_id in session.scalars(conflict_ids).all():
            close_conflict(session, note, conflict_id)
    oldest_ids = version_ids.where(~NoteVersion.is_open_conflict).offset(MAX_VERSION_COUNT)
    session.execute(delete(NoteVersion).where(NoteVersion.id.in_(oldest_ids)))


def close_conflict(session: Session, note: Note, conflict_id: UUID) -> None:
    """The conflicting content stays in the history."""
    session.execute(
        update(NoteVersion)
        .where(NoteVersion.id == conflict_id, NoteVersion.note_id == note.id)
        .values(is_open_conflict=False)
    )
    track_records(session, [note])


def close_resolved_conflicts(session: Session, note: Note) -> None:
    """Close each conflict whose other side the user has typed or restored."""
    texts = {"title": note.title, "body": note.body}
    conflicts = select(NoteVersion).filter_by(note_id=note.id, is_open_conflict=True)
    for conflict in session.scalars(conflicts).all():
        if conflict.rebase_texts(texts) == texts:
            close_conflict(session, note, conflict.id)
