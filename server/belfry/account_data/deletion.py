"""Deletes an account's rows in one transaction.

Foreign keys cascade to everything that the account owns. The clean-up jobs of `images` and `exports` then
delete its files. A STOP reply from its phone number stays in force.
"""

from uuid import UUID, uuid4

from sqlalchemy import any_, delete, func, select, update
from sqlalchemy.orm import Session

from belfry.accounts.auth.models import OneTimeCode
from belfry.accounts.auth.sessions import list_sessions, revoke_session
from belfry.accounts.models import User
from belfry.core.database import OwnedRecord
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.invitations.models import Invitation
from belfry.money.bills.models import Bill
from belfry.money.spaces.access import build_membership_filter
from belfry.money.spaces.members import anonymize_user_members
from belfry.notes.service import delete_notes, track_shared_notes
from belfry.planner.habits.models import Habit
from belfry.planner.tasks.models import Task
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.sent_messages import anonymize_sent_messages
from belfry.reminders.models import Reminder
from belfry.reminders.replies.models import Reply
from belfry.sync.undo import delete_undo_logs


def delete_account(transaction: Transaction, user: User) -> None:
    session = transaction.session
    # The lock order of every other write. The cascade's own order could deadlock with them.
    _lock_owned_records(session, user.id, Task, Habit)
    lock_rows(session, Bill, build_membership_filter(Bill.space_id, user.id))
    anonymize_user_members(transaction, user.id)
    _lock_owned_records(session, user.id, Reminder, Occurrence)
    _remove_from_shared_notes(session, user.id)
    _anonymize_accepted_invitations(session, user.id)
    for device_session in list_sessions(transaction, user.id):
        revoke_session(transaction, device_session)
    session.flush()
    session.execute(delete(OneTimeCode).where(OneTimeCode.address.in_(user.addresses)))
    session.execute(delete(Reply).where(Reply.owner_id.is_(None), Reply.address.in_(user.addresses)))
    anonymize_sent_messages(session, user.id)
    delete_undo_logs(session, user.id)
    session.execute(delete(User).where(User.id == user.id))


def _lock_owned_records(session: Session, user_id: UUID, *models: type[OwnedRecord]) -> None:
    for model in models:
        session.execute(select(model.id).filter_by(owner_id=user_id).order_by(model.id).with_for_update())


def _remove_from_shared_notes(session: Session, user_id: UUID) -> None:
    """A cascade would not reach the devices of the notes' other members."""
    notes = track_shared_notes(session, user_id)
    delete_notes(session, [note for note in notes if note.owner_id == user_id])


def _anonymize_accepted_invitations(session: Session, user_id: UUID) -> None:
    """Removing the id instead would make a single-use invitation valid again."""
    session.execute(
        update(Invitation)
        .where(any_(Invitation.accepted_user_ids) == user_id)
        .values(accepted_user_ids=func.array_replace(Invitation.accepted_user_ids, user_id, uuid4()))
    )
