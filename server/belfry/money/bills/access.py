"""Who may read and write a bill: the active members of its space, or only its owner if it is private."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select, tuple_
from sqlalchemy.orm import Session

from belfry.core.errors import NotFoundError
from belfry.core.records import lock_rows
from belfry.money.bills.models import Bill
from belfry.money.spaces.access import build_membership_filter, list_space_readers, lock_space_as_member
from belfry.money.spaces.models import SpaceMember


def build_bill_read_filter(user_id: UUID) -> ColumnElement[bool]:
    is_visible = or_(Bill.owner_id.is_(None), Bill.owner_id == user_id)
    return build_membership_filter(Bill.space_id, user_id) & is_visible


def list_bill_readers(session: Session, bills: Sequence[Bill]) -> list[tuple[UUID, UUID]]:
    """Return `(user_id, bill_id)` pairs."""
    return [
        (user_id, bill.id)
        for user_id, space_id in list_space_readers(session, {bill.space_id for bill in bills})
        for bill in bills
        if bill.space_id == space_id and bill.is_visible_to(user_id)
    ]


def lock_bill(session: Session, user_id: UUID, bill_id: UUID) -> tuple[Bill, SpaceMember]:
    """Lock the bill and then its space. Return the bill and the member record of `user_id`."""
    bill = session.scalar(
        select(Bill)
        .where(Bill.id == bill_id, build_bill_read_filter(user_id))
        .with_for_update(key_share=True, of=Bill)
    )
    if bill is None:
        raise NotFoundError("id", bill_id)
    _space, member = lock_space_as_member(session, user_id, bill.space_id)
    return bill, member


def lock_private_bills(session: Session, member_id: UUID) -> None:
    """Call this before locking the member's space."""
    member_key = select(SpaceMember.space_id, SpaceMember.user_id).filter_by(id=member_id)
    lock_rows(session, Bill, tuple_(Bill.space_id, Bill.owner_id).in_(member_key))
