from dataclasses import replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from belfry.core.errors import ConflictError
from belfry.core.records import lock_rows
from belfry.core.runtime import Transaction
from belfry.images.service import validate_image_references
from belfry.money.debt_reminders.scheduled import report_cleared_debts
from belfry.money.exchange_rates.service import load_rate_table
from belfry.money.expenses.base_currency import rebase_cost
from belfry.money.expenses.budget_warnings import check_budget
from belfry.money.expenses.categories import validate_category_id
from belfry.money.expenses.models import Expense
from belfry.money.expenses.move_notifications import list_participant_user_ids, notify_of_move
from belfry.money.expenses.schemas import (
    ExpenseCost,
    ExpenseCostUpdate,
    ExpenseCreate,
    ExpenseDetails,
    ExpenseUpdate,
    VersionedDeletion,
)
from belfry.money.expenses.splits import ComputedCost, compute_cost, validate_cost
from belfry.money.expenses.unusual_charges import check_unusual_charge, recheck_duplicates
from belfry.money.spaces.access import (
    build_membership_filter,
    get_active_member,
    lock_space_as_member,
    lock_space_record,
    track_bulk_change,
)
from belfry.money.spaces.activity import ActivityDetails, log_activity
from belfry.money.spaces.member_ids import get_merged_split_mode, replace_part_members, resolve_member_ids
from belfry.money.spaces.models import ActivityKind, Space, SpaceMember

UNUSUAL_CHARGE_FIELDS = {"amount", "currency", "rate", "date", "note", "category_id"}
BALANCE_FIELDS = {"payments", "shares"}
BUDGET_FIELDS = BALANCE_FIELDS | {"date", "category_id"}
LOGGED_FIELDS = UNUSUAL_CHARGE_FIELDS | BALANCE_FIELDS | {"receipt_image_id"}


def create_expense(transaction: Transaction, user_id: UUID, fields: ExpenseCreate) -> Expense:
    space, actor = lock_space_as_member(transaction.session, user_id, fields.space_id)
    validate_category_id(transaction.session, space.id, fields.category_id)
    _validate_receipt(transaction, user_id, fields)
    return insert_expense(transaction, actor, fields, ActivityKind.EXPENSE_CREATED)


def insert_expense(
    transaction: Transaction, actor: SpaceMember, fields: ExpenseCreate, activity_kind: ActivityKind
) -> Expense:
    """The caller has locked the space, and has validated the category and the receipt."""
    session = transaction.session
    space = session.get_one(Space, fields.space_id)
    expense = Expense(
        id=fields.id,
        space_id=space.id,
        version=fields.id,
        created_at=transaction.now,
        **fields.model_dump(include=set(ExpenseDetails.model_fields)),
        **_compute_space_cost(session, space, fields, fields.date),
    )
    check_unusual_charge(transaction, expense)
    with report_cleared_debts(transaction, space.id):
        session.add(expense)
    log_activity(transaction, actor, activity_kind, _describe_expense(expense))
    check_budget(transaction, expense.category_id, expense.date, new_expense_id=expense.id)
    return expense


def update_expense(transaction: Transaction, user_id: UUID, expense_id: UUID, update: ExpenseUpdate) -> None:
    session = transaction.session
    if "cost" in update.model_fields_set and update.cost.space_id:
        _lock_move_spaces(session, user_id, expense_id, update.cost.space_id)
    expense, actor = lock_space_record(session, Expense, user_id, expense_id)
    values = update.model_dump(exclude_unset=True, exclude={"cost"})
    if "cost" in update.model_fields_set:
        values |= _compute_cost_update(session, user_id, expense, update.cost)
    space_id = values.get("space_id", expense.space_id)
    validate_category_id(session, space_id, update.category_id)
    _validate_receipt(transaction, user_id, update)
    if space_id == expense.space_id:
        _edit_expense(transaction, actor, expense, values)
    else:
        _move_expense(transaction, actor, get_active_member(session, user_id, space_id), expense, values)


def delete_expense(
    transaction: Transaction, user_id: UUID, expense_id: UUID, deletion: VersionedDeletion | None = None
) -> None:
    expense, actor = lock_space_record(transaction.session, Expense, user_id, expense_id)
    if deletion:
        deletion.validate_version(expense.version, "expense_conflict")
    with report_cleared_debts(transaction, expense.space_id):
        transaction.session.delete(expense)
    log_activity(transaction, actor, ActivityKind.EXPENSE_DELETED, _describe_expense(expense))
    _recheck_after_removal(transaction, expense.space_id, expense.category_id, expense.date)


def _lock_move_spaces(session: Session, user_id: UUID, expense_id: UUID, target_id: UUID) -> None:
    """Locking both spaces in id order prevents a deadlock between moves in opposite directions."""
    source_id = select(Expense.space_id).filter_by(id=expense_id).scalar_subquery()
    lock_rows(
        session, Space, and_(Space.id.in_([source_id, target_id]), build_membership_filter(Space.id, user_id))
    )


def _move_expense(
    transaction: Transaction,
    source_actor: SpaceMember,
    target_actor: SpaceMember,
    expense: Expense,
    values: dict[str, Any],
) -> None:
    session, source_id = transaction.session, expense.space_id
    previous_category_id, previous_date = expense.category_id, expense.date
    previous_user_ids = list_participant_user_ids(session, expense)
    log_activity(transaction, source_actor, ActivityKind.EXPENSE_MOVED_OUT, _describe_expense(expense))
    # The members who are not in the target space need a tombstone.
    track_bulk_change(session, Expense, source_id, [expense.id])

    with report_cleared_debts(transaction, source_id), report_cleared_debts(transaction, values["space_id"]):
        for name, value in ({"category_id": None} | values).items():
            setattr(expense, name, value)
    expense.is_edited = True
    log_activity(transaction, target_actor, ActivityKind.EXPENSE_MOVED_IN, _describe_expense(expense))
    notify_of_move(
        transaction, source_actor, expense, previous_user_ids | list_participant_user_ids(session, expense)
    )
    check_unusual_charge(transaction, expense)
    check_budget(transaction, expense.category_id, expense.date)
    _recheck_after_removal(transaction, source_id, previous_category_id, previous_date)


def _edit_expense(
    transaction: Transaction, actor: SpaceMember, expense: Expense, values: dict[str, Any]
) -> None:
    changed_fields = {name for name, value in values.items() if getattr(expense, name) != value}
    previous_amount, previous_currency = expense.amount, expense.currency
    previous_category_id, previous_date = expense.category_id, expense.date
    is_raised = values.get("base_amount", expense.base_amount) > expense.base_amount
    with report_cleared_debts(transaction, expense.space_id):
        for name in changed_fields:
            setattr(expense, name, values[name])

    if logged_fields := changed_fields & LOGGED_FIELDS:
        expense.is_edited = True
        details = replace(
            _describe_expense(expense),
            previous_amount=previous_amount,
            previous_currency=previous_currency,
            changed_fields=sorted(logged_fields),
        )
        log_activity(transaction, actor, ActivityKind.EXPENSE_UPDATED, details)
    if changed_fields & BUDGET_FIELDS:
        check_budget(transaction, expense.category_id, expense.date)
    if changed_fields & UNUSUAL_CHARGE_FIELDS:
        check_unusual_charge(transaction, expense, is_raised=is_raised)
        recheck_duplicates(transaction, expense.space_id, previous_date)
        # Moving a refund raises the total of its previous category and month.
        if changed_fields & {"category_id", "date"}:
            check_budget(transaction, previous_category_id, previous_date)


def _recheck_after_removal(
    transaction: Transaction, space_id: UUID, category_id: UUID | None, day: date
) -> None:
    recheck_duplicates(transaction, space_id, day)
    check_budget(transaction, category_id, day)


def _validate_receipt(transaction: Transaction, user_id: UUID, details: ExpenseDetails) -> None:
    if details.receipt_image_id:
        validate_image_references(transaction, user_id, [details.receipt_image_id], "receipt_image_id")


def _compute_cost_update(
    session: Session, user_id: UUID, expense: Expense, cost: ExpenseCostUpdate
) -> dict[str, Any]:
    if cost.base_version != expense.version:
        detail = f"base_version={cost.base_version} is not the current version {expense.version}"
        raise ConflictError("expense_conflict", detail, "cost")
    space = session.get_one(Space, expense.space_id)
    if cost.space_id and cost.space_id != space.id:
        space, _member = lock_space_as_member(session, user_id, cost.space_id)
    return {
        "version": cost.version,
        "space_id": space.id,
        **_compute_space_cost(session, space, cost, expense.date),
    }


def _compute_space_cost(session: Session, space: Space, cost: ExpenseCost, day: date) -> ComputedCost:
    validate_cost(cost)
    current_ids = resolve_member_ids(
        session,
        space.id,
        {payment.member_id for payment in cost.payments} | {share.member_id for share in cost.shares},
    )
    if cost.base_currency != space.currency:
        # The write was queued on a device before the base currency changed.
        cost = rebase_cost(cost, space.currency, day, load_rate_table(session, day, day))
    computed_cost = compute_cost(cost)
    computed_cost["payments"] = replace_part_members(computed_cost["payments"], current_ids)
    computed_cost["shares"] = replace_part_members(computed_cost["shares"], current_ids)
    computed_cost["split_mode"] = get_merged_split_mode(cost.split_mode, computed_cost["shares"])
    return computed_cost


def _describe_expense(expense: Expense) -> ActivityDetails:
    return ActivityDetails(
        record_id=expense.id, label=expense.note, amount=expense.amount, currency=expense.currency
    )
