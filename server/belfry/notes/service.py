from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, or_, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.accounts.schemas import AccountUpdate
from belfry.core.errors import ForbiddenError
from belfry.core.publisher import CLOSE_EVENT
from belfry.core.runtime import Transaction
from belfry.invitations.models import InvitationTargetKind
from belfry.invitations.revocation import revoke_usable_invitations
from belfry.notes.access import list_member_ids, list_note_readers, remove_unreadable_images
from belfry.notes.events import publish_note_event
from belfry.notes.models import ActionItemDecision, Note, NoteCollaborator, NotePin
from belfry.notes.schemas import NoteCreate
from belfry.sync.tracking import track_records


def create_note(transaction: Transaction, owner_id: UUID, fields: NoteCreate) -> Note:
    note = Note(
        id=fields.id,
        owner_id=owner_id,
        editor_id=owner_id,
        created_at=transaction.now,
        updated_at=fields.get_edit_time(transaction.now),
        **remove_unreadable_images(transaction, owner_id, fields).dump_columns(),
    )
    transaction.session.add(note)
    return note


def delete_notes(session: Session, notes: Sequence[Note]) -> None:
    _delete_reader_records(session, list_note_readers(session, notes))
    for note in notes:
        session.delete(note)


def track_shared_notes(session: Session, user_id: UUID) -> Sequence[Note]:
    """Lock and return the shared notes that list `user_id`, and make their members pull them again."""
    shared_note_ids = (
        select(NoteCollaborator.note_id)
        .join(Note)
        .where(or_(Note.owner_id == user_id, NoteCollaborator.user_id == user_id))
    )
    query = select(Note).where(Note.id.in_(shared_note_ids)).order_by(Note.id).with_for_update(key_share=True)
    notes = session.scalars(query).all()
    track_records(session, notes)
    return notes


def sync_member_name(transaction: Transaction, user: User, update: AccountUpdate) -> None:
    if "name" in update.model_fields_set:
        track_shared_notes(transaction.session, user.id)


def add_collaborator(session: Session, note: Note, user_id: UUID) -> None:
    session.execute(
        insert(NoteCollaborator).values(note_id=note.id, user_id=user_id).on_conflict_do_nothing()
    )
    track_records(session, [note])


def remove_collaborator(transaction: Transaction, caller_id: UUID, note: Note, user_id: UUID) -> None:
    """The owner removes anyone; a collaborator can only leave."""
    if caller_id not in (note.owner_id, user_id) or user_id == note.owner_id:
        raise ForbiddenError("owner_only", f"user_id={user_id} cannot be removed by {caller_id}", "user_id")
    session = transaction.session
    if user_id not in list_member_ids(session, note):
        return
    track_records(session, [note])
    session.execute(
        delete(NoteCollaborator).where(
            NoteCollaborator.note_id == note.id, NoteCollaborator.user_id == user_id
        )
    )
    _delete_reader_records(session, [(user_id, note.id)])
    if caller_id != user_id:
        revoke_usable_invitations(session, InvitationTargetKind.NOTE, note.id, user_id)
    publish_note_event(transaction, note.id, [user_id], CLOSE_EVENT)


def _delete_reader_records(session: Session, readers: Sequence[tuple[UUID, UUID]]) -> None:
    for model in (NotePin, ActionItemDecision):
        statement = delete(model).where(tuple_(model.owner_id, model.note_id).in_(readers))
        track_records(session, session.scalars(statement.returning(model)).all())
