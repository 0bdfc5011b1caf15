"""Tells the other people in an expense that it moved to another space."""

from uuid import UUID

from sqlalchemy.orm import Session

from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.expenses.models import Expense
from belfry.money.expenses.money import format_money
from belfry.money.spaces.access import list_members, list_space_readers
from belfry.money.spaces.models import Space, SpaceMember


def list_participant_user_ids(session: Session, expense: Expense) -> set[UUID]:
    """Return the accounts of the active members who paid or owe a part of `expense`."""
    member_ids = {part["member_id"] for part in [*expense.payments, *expense.shares]}
    return {
        member.user_id
        for member in list_members(session, expense.space_id)
        if member.user_id and member.is_active and str(member.id) in member_ids
    }


def notify_of_move(
    transaction: Transaction, actor: SpaceMember, expense: Expense, user_ids: set[UUID]
) -> None:
    """`actor` is a member of the previous space. A message names only the spaces that its reader is in."""
    session = transaction.session
    source, target = session.get_one(Space, actor.space_id), session.get_one(Space, expense.space_id)
    readers = set(list_space_readers(session, [source.id, target.id]))
    label = f"“{expense.note}”" if expense.note else "an expense"
    title = f"{actor.name} moved {label}, {format_money(expense.amount, expense.currency)}"

    def build_message(user_id: UUID) -> PushMessage:
        link = f"expenses/{expense.id}"
        if (user_id, target.id) not in readers:
            body, link = f"It no longer counts towards your balance in {source.name}.", f"spaces/{source.id}"
        elif (user_id, source.id) not in readers:
            body = f"It now counts towards your balance in {target.name}."
        else:
            body = f"It now counts in {target.name} instead of {source.name}."
        return PushMessage(user_id, NotificationKind.SHARING, title, body, link)

    messages = [build_message(user_id) for user_id in user_ids if user_id != actor.user_id]
    transaction.runtime.push_sender.send(transaction, messages)
