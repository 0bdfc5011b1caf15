"""Merges a member without an account into another member who is the same person."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import any_, or_, select
from sqlalchemy.orm import Session

from belfry.core.errors import ApiError, ForbiddenError
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.money.bills.models import Bill
from belfry.money.debt_reminders.scheduled import refresh_debt_reminders
from belfry.money.expenses.budget_warnings import recheck_space_budgets
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.spaces.access import (
    build_membership_filter,
    get_personal_space,
    list_user_ids,
    lock_space_record,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.members import validate_member_ids
from belfry.money.spaces.models import ActivityKind, Space, SpaceActivity, SpaceMember
from belfry.money.spaces.saved_splits import SplitMode
from belfry.reminders.models import Reminder
from belfry.sync.undo import delete_undo_logs


def merge_member(transaction: Transaction, user_id: UUID, source_id: UUID, target_id: UUID) -> None:
    """Give `target_id` everything of `source_id`, and delete that member. No other balance changes."""
    session = transaction.session
    space_id = select(SpaceMember.space_id).filter_by(id=source_id).scalar_subquery()
    lock_rows(session, Bill, (Bill.space_id == space_id) & build_membership_filter(Bill.space_id, user_id))
    source, actor = lock_space_record(session, SpaceMember, user_id, source_id)
    if source.user_id:
        raise ForbiddenError("member_has_account", f"id={source_id} has an account and cannot be merged away")
    if source_id == target_id:
        raise ApiError("duplicate_member", f"target_member_id={target_id} equals id", "target_member_id")
    space = session.get_one(Space, source.space_id)
    validate_member_ids(session, space.id, {target_id})

    _merge_expenses(session, space, source_id, target_id)
    _merge_saved_splits(session, space, source_id, target_id)
    _merge_settlements(session, source_id, target_id)
    _merge_activities(session, space, source_id, target_id)
    for reminder in session.scalars(select(Reminder).filter_by(source_id=source_id)):
        reminder.source_id = target_id
    session.flush()
    session.delete(source)
    log_activity(transaction, actor, ActivityKind.MEMBER_MERGED, ActivityDetails(member_ids=[target_id]))
    refresh_debt_reminders(transaction, space.id)
    if target_user_id := session.get_one(SpaceMember, target_id).user_id:
        recheck_space_budgets(transaction, get_personal_space(session, target_user_id))
    # An undo could restore a record that names the deleted member.
    for reader_id in list_user_ids(session, space.id):
        delete_undo_logs(session, reader_id)


def _merge_parts(parts: Sequence[Any], source_id: UUID, target_id: UUID) -> list[Any]:
    """Merge payments or shares. If both members have a part, its numbers are added."""
    parts_by_member_id: dict[str, dict[str, Any]] = {}
    for part in parts:
        member_id = str(target_id) if part["member_id"] == str(source_id) else part["member_id"]
        merged_part = parts_by_member_id.setdefault(member_id, {"member_id": member_id})
        for name in part.keys() - {"member_id"}:
            merged_part[name] = merged_part.get(name, 0) + part[name]
    return list(parts_by_member_id.values())


def _merge_expenses(session: Session, space: Space, source_id: UUID, target_id: UUID) -> None:
    parts = [{"member_id": str(source_id)}]
    query = select(Expense).where(
        Expense.space_id == space.id, or_(Expense.payments.contains(parts), Expense.shares.contains(parts))
    )
    for expense in session.scalars(query):
        shares = _merge_parts(expense.shares, source_id, target_id)
        if expense.split_mode is SplitMode.EQUAL and len(shares) < len(expense.shares):
            expense.split_mode = SplitMode.SHARES
        expense.shares = shares
        expense.payments = _merge_parts(expense.payments, source_id, target_id)
        expense.version = uuid4()


def _merge_saved_splits(session: Session, space: Space, source_id: UUID, target_id: UUID) -> None:
    def merge_shares(split_mode: SplitMode, shares: Sequence[Any]) -> list[Any]:
        """In an equal split of later expenses, the person counts once."""
        parts = _merge_parts(shares, source_id, target_id)
        return [part | {"weight": 1} for part in parts] if split_mode is SplitMode.EQUAL else parts

    space.default_shares = merge_shares(space.default_split_mode, space.default_shares)
    for bill in session.scalars(select(Bill).filter_by(space_id=space.id)):
        bill.shares = merge_shares(bill.split_mode, bill.shares)
        if bill.payer_member_id == source_id:
            bill.payer_member_id = target_id


def _merge_settlements(session: Session, source_id: UUID, target_id: UUID) -> None:
    query = select(Settlement).where(
        or_(Settlement.from_member_id == source_id, Settlement.to_member_id == source_id)
    )
    for settlement in session.scalars(query):
        settlement.version = uuid4()
        if target_id in (settlement.from_member_id, settlement.to_member_id):
            session.delete(settlement)
        elif settlement.from_member_id == source_id:
            settlement.from_member_id = target_id
        else:
            settlement.to_member_id = target_id


def _merge_activities(session: Session, space: Space, source_id: UUID, target_id: UUID) -> None:
    query = select(SpaceActivity).where(
        SpaceActivity.space_id == space.id,
        or_(SpaceActivity.actor_member_id == source_id, any_(SpaceActivity.member_ids) == source_id),
    )
    for activity in session.scalars(query):
        activity.actor_member_id, *activity.member_ids = (
            target_id if member_id == source_id else member_id
            for member_id in (activity.actor_member_id, *activity.member_ids)
        )
