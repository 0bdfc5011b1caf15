"""A due date has at most one expense, because every device and job derives the same id for it."""

from datetime import date
from uuid import UUID, uuid5

from sqlalchemy import exists, select

from belfry.core.errors import ApiError, ConflictError
from belfry.core.runtime import Transaction
from belfry.money.bills.access import build_bill_read_filter, lock_bill
from belfry.money.bills.due_dates import find_next_due_date, find_previous_due_date, is_due_date
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillPayment, BillReversal
from belfry.money.bills.service import reschedule_bill_reminders
from belfry.money.expenses.categories import find_category_id
from belfry.money.expenses.models import Expense
from belfry.money.expenses.schemas import ExpenseCost, ExpenseCostUpdate, ExpenseCreate, ExpenseUpdate
from belfry.money.expenses.service import create_expense, delete_expense, update_expense
from belfry.money.spaces.access import list_user_ids
from belfry.reminders.source_changes import resume_source_escalations


def get_expense_id(bill: Bill, due_date: date) -> UUID:
    return uuid5(bill.id, due_date.isoformat())


def pay_bill(transaction: Transaction, user_id: UUID, bill_id: UUID, payment: BillPayment) -> None:
    is_readable = exists().where(Bill.id == bill_id, build_bill_read_filter(user_id))
    if payment.expense and not transaction.session.scalar(
        select(is_readable | exists().where(Expense.id == payment.expense.id))
    ):
        # The bill was deleted or moved while this payment was queued, and the money is still spent.
        _create_payment_expense(transaction, user_id, payment.expense, payment.version)
        return
    bill, _actor = lock_bill(transaction.session, user_id, bill_id)
    if payment.due_date > (find_next_due_date(bill) or date.max) and is_due_date(bill, payment.due_date):
        # `paid_through` would also cover the earlier date, which a member has marked unpaid meanwhile.
        raise ConflictError("bill_changed", f"due_date={payment.due_date} follows an unpaid date", "due_date")
    if payment.expense:
        _record_expense(transaction, user_id, bill, payment.due_date, payment.expense, payment.version)
    if is_due_date(bill, payment.due_date):
        mark_date_paid(transaction, bill, payment.due_date)


def mark_date_paid(transaction: Transaction, bill: Bill, due_date: date) -> None:
    bill.paid_through = max(due_date, bill.paid_through or due_date)
    reschedule_bill_reminders(transaction, bill)


def reverse_payment(transaction: Transaction, user_id: UUID, bill_id: UUID, reversal: BillReversal) -> None:
    """Make the latest paid or skipped date due again, and delete its expense."""
    bill, _actor = lock_bill(transaction.session, user_id, bill_id)
    due_date = reversal.due_date
    if bill.paid_through is None or due_date > bill.paid_through:
        return
    if due_date < bill.paid_through or not is_due_date(bill, due_date):
        raise ConflictError(
            "bill_changed", f"due_date={due_date} is not the latest paid due date", "due_date"
        )
    if expense := transaction.session.get(Expense, get_expense_id(bill, due_date)):
        delete_expense(transaction, user_id, expense.id, reversal)
    bill.paid_through = find_previous_due_date(bill, due_date)
    reschedule_bill_reminders(transaction, bill)
    for reader_id in list_user_ids(transaction.session, bill.space_id):
        resume_source_escalations(transaction, reader_id, bill.id)


def _record_expense(
    transaction: Transaction,
    user_id: UUID,
    bill: Bill,
    due_date: date,
    fields: ExpenseCreate,
    version: UUID | None,
) -> None:
    expense_id = get_expense_id(bill, due_date)
    if fields.id != expense_id:
        raise ApiError("invalid_expense_id", f"expense.id={fields.id} is not {expense_id}", "expense")
    expense = transaction.session.get(Expense, expense_id)
    if expense is None:
        if not is_due_date(bill, due_date):
            # The date that replaced it is still unpaid, and would get a second expense.
            raise ConflictError("bill_changed", f"due_date={due_date} is not a due date", "due_date")
        _create_payment_expense(transaction, user_id, fields, version)
    elif _is_correction(bill, due_date, expense, fields):
        update_expense(transaction, user_id, expense_id, _build_correction(expense, fields, version))
    elif not _has_same_payers(expense, fields) or fields.amount not in (expense.amount, bill.amount):
        detail = f"due_date={due_date} is recorded with another payer or amount"
        raise ConflictError("bill_already_paid", detail, "expense")


def _create_payment_expense(
    transaction: Transaction, user_id: UUID, fields: ExpenseCreate, version: UUID | None
) -> None:
    # Rejecting the payment for a deleted category would keep the bill's reminders going.
    category_id = find_category_id(transaction.session, fields.space_id, fields.category_id)
    expense = create_expense(transaction, user_id, fields.model_copy(update={"category_id": category_id}))
    expense.version = version or fields.id


def _is_correction(bill: Bill, due_date: date, expense: Expense, fields: ExpenseCreate) -> bool:
    if expense.space_id != fields.space_id:
        return False
    if due_date == find_next_due_date(bill):
        # The bill was set back to this date.
        return True
    # A confirmation recorded the bill's amount before this payment, entered offline, arrived.
    has_default_amount = not expense.is_edited and expense.amount == bill.amount
    is_adjusted = (fields.amount, fields.rate) != (expense.amount, expense.rate)
    return has_default_amount and is_adjusted and _has_same_payers(expense, fields)


def _has_same_payers(expense: Expense, fields: ExpenseCreate) -> bool:
    payer_ids = {UUID(payment["member_id"]) for payment in expense.payments}
    return payer_ids == {payment.member_id for payment in fields.payments}


def _build_correction(expense: Expense, fields: ExpenseCreate, version: UUID | None) -> ExpenseUpdate:
    # The device's later edits are based on the version that it predicted.
    cost = ExpenseCostUpdate(
        base_version=expense.version,
        version=version or fields.id,
        **fields.model_dump(include=set(ExpenseCost.model_fields)),
    )
    return ExpenseUpdate.model_validate({"date": fields.date, "cost": cost})
