from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload, selectinload

from belfry.notes.models import Note, NoteCollaborator

RECORD_LOAD_OPTIONS = (joinedload(Note.owner), selectinload(Note.collaborators), selectinload(Note.conflicts))


def list_member_ids(session: Session, note: Note) -> list[UUID]:
    """Return the ids of the owner and the collaborators."""
    collaborator_ids = select(NoteCollaborator.user_id).where(NoteCollaborator.note_id == note.id)
    return [note.owner_id, *session.scalars(collaborator_ids)]
