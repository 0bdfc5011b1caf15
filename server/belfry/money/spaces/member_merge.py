"""Merges a member without an account into another member who is the same person."""

from uuid import UUID, uuid4

from sqlalchemy import any_, or_, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from belfry.core.errors import ApiError, ForbiddenError
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.money.bills.models import Bill
from belfry.money.bills.service import replace_bill_members
from belfry.money.debt_reminders.scheduled import merge_debt_reminders, report_cleared_debts
from belfry.money.expenses.budget_warnings import recheck_space_budgets
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.spaces.access import (
    build_membership_filter,
    get_personal_space,
    list_user_ids,
    lock_space_record,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.member_ids import (
    get_merged_split_mode,
    replace_part_members,
    replace_share_members,
    resolve_member_ids,
)
from belfry.money.spaces.models import ActivityKind, Space, SpaceActivity, SpaceMember
from belfry.sync.undo import delete_undo_logs


def merge_member(transaction: Transaction, user_id: UUID, source_id: UUID, target_id: UUID) -> None:
    """Give `target_id` everything of `source_id`, and delete that member. No other balance changes."""
    session = transaction.session
    space_id = select(SpaceMember.space_id).filter_by(id=source_id).scalar_subquery()
    lock_rows(session, Bill, (Bill.space_id == space_id) & build_membership_filter(Bill.space_id, user_id))
    source, actor = lock_space_record(session, SpaceMember, user_id, source_id)
    if source.user_id:
        raise ForbiddenError("member_has_account", f"id={source_id} has an account and cannot be merged away")
    space = session.get_one(Space, source.space_id)
    target_id = resolve_member_ids(session, space.id, {target_id})[target_id]
    if source_id == target_id:
        raise ApiError("duplicate_member", f"target_member_id={target_id} equals id", "target_member_id")
    target = session.get_one(SpaceMember, target_id)

    target.merged_ids = [*target.merged_ids, source_id, *source.merged_ids]
    with report_cleared_debts(transaction, space.id):
        _merge_expenses(session, space, source_id, target_id)
        _merge_saved_splits(session, space, source_id, target_id)
        _merge_settlements(session, source_id, target_id)
        _merge_activities(session, space, source_id, target_id)
        merge_debt_reminders(transaction, source, target)
    session.flush()
    session.delete(source)
    log_activity(transaction, actor, ActivityKind.MEMBER_MERGED, ActivityDetails(member_ids=[target_id]))
    if target.user_id:
        recheck_space_budgets(transaction, get_personal_space(session, target.user_id))
    # An undo could restore a record that names the deleted member.
    for reader_id in list_user_ids(session, space.id):
        delete_undo_logs(session, reader_id)


def _merge_expenses(session: Session, space: Space, source_id: UUID, target_id: UUID) -> None:
    parts = [{"member_id": str(source_id)}]
    query = select(Expense).where(
        Expense.space_id == space.id, or_(Expense.payments.contains(parts), Expense.shares.contains(parts))
    )
    for expense in session.scalars(query):
        expense.payments = replace_part_members(expense.payments, {source_id: target_id})
        expense.shares = replace_part_members(expense.shares, {source_id: target_id})
        expense.split_mode = get_merged_split_mode(expense.split_mode, expense.shares)
        expense.version = uuid4()
        # The ORM batches only consecutive updates of the same columns.
        for name in ("payments", "shares", "split_mode"):
            flag_modified(expense, name)


def _merge_saved_splits(session: Session, space: Space, source_id: UUID, target_id: UUID) -> None:
    current_ids = {source_id: target_id}
    space.default_shares = replace_share_members(space.default_split_mode, space.default_shares, current_ids)
    for bill in session.scalars(select(Bill).filter_by(space_id=space.id)):
        replace_bill_members(bill, current_ids)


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
