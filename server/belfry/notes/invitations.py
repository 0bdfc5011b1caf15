from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.invitations.handlers import InvitationHandler, InvitationTarget
from belfry.invitations.models import InvitationTargetKind
from belfry.notes.access import list_member_ids
from belfry.notes.models import Note
from belfry.notes.schemas import NoteContent
from belfry.notes.service import add_collaborator


def _find_target(session: Session, note_id: UUID, inviter_id: UUID) -> InvitationTarget | None:
    note = session.scalar(select(Note).filter_by(id=note_id, owner_id=inviter_id, deleted_at=None))
    if note is None:
        return None
    name = NoteContent.model_validate(note).display_title
    return InvitationTarget(
        name, f'edit the note "{name}"', f"notes/{note.id}", list_member_ids(session, note)
    )


def _add_user(transaction: Transaction, note_id: UUID, user: User, _claimed_member_id: UUID | None) -> None:
    add_collaborator(transaction.session, transaction.session.get_one(Note, note_id), user.id)


INVITATION_HANDLER = InvitationHandler(InvitationTargetKind.NOTE, _find_target, _add_user)
