from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from belfry.core.errors import NotFoundError
from belfry.core.runtime import Transaction
from belfry.images.service import lock_readable_images
from belfry.notes.models import Note, NoteCollaborator, build_note_read_filter
from belfry.notes.schemas import NoteContent
from belfry.sync.registry import list_owners

RECORD_LOAD_OPTIONS = (joinedload(Note.owner), selectinload(Note.collaborators), selectinload(Note.conflicts))


def list_note_readers(session: Session, notes: Sequence[Note]) -> list[tuple[UUID, UUID]]:
    """Return `(user_id, note_id)` for each owner and collaborator."""
    collaborators = select(NoteCollaborator.user_id, NoteCollaborator.note_id).where(
        NoteCollaborator.note_id.in_([note.id for note in notes])
    )
    return [*list_owners(session, notes), *session.execute(collaborators)]


def list_member_ids(session: Session, note: Note) -> list[UUID]:
    return [user_id for user_id, _note_id in list_note_readers(session, [note])]


def find_readable_note(session: Session, user_id: UUID, note_id: UUID, *, locks: bool = True) -> Note | None:
    """With `locks`, the note is locked until the transaction ends. Whoever may read a note may edit it."""
    statement = select(Note).where(Note.id == note_id, build_note_read_filter(user_id))
    return session.scalar(statement.with_for_update(key_share=True, of=Note) if locks else statement)


def get_readable_note(session: Session, user_id: UUID, note_id: UUID, *, locks: bool = True) -> Note:
    note = find_readable_note(session, user_id, note_id, locks=locks)
    if note is None:
        raise NotFoundError("note_id", note_id)
    return note


def lock_note_as_member(session: Session, user_id: UUID, note_id: UUID) -> Note:
    """Unlike `get_readable_note`, this also returns a collaborator's note that is in the trash."""
    note = session.scalar(select(Note).filter_by(id=note_id).with_for_update(key_share=True))
    if note is None or user_id not in list_member_ids(session, note):
        raise NotFoundError("note_id", note_id)
    return note


def remove_unreadable_images(transaction: Transaction, user_id: UUID, content: NoteContent) -> NoteContent:
    """A reference would grant access to the image, and refusing the write would refuse its text too."""
    readable_ids = lock_readable_images(transaction, user_id, content.image_ids)
    return content.model_copy(update={"image_ids": sorted(readable_ids, key=content.image_ids.index)})
