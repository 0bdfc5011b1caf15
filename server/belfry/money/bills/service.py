from datetime import date
from uuid import UUID, uuid5

from belfry.core.errors import ApiError
from belfry.core.records import apply_update, get_owned_record
from belfry.core.runtime import Transaction
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillCreate, BillPayment, BillUpdate
from belfry.money.expenses.models import Expense
from belfry.money.expenses.schemas import ExpenseCost, ExpenseCostUpdate, ExpenseCreate, ExpenseUpdate
from belfry.money.expenses.service import create_expense, update_expense
from belfry.money.spaces.access import lock_space_as_member
from belfry.reminders.service import delete_source_reminders
from belfry.reminders.source_changes import rename_source_reminders, reschedule_source_reminders


def create_bill(transaction: Transaction, owner_id: UUID, fields: BillCreate) -> Bill:
    bill = Bill(owner_id=owner_id, **fields.model_dump())
    transaction.session.add(bill)
    return bill


def update_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID, update: BillUpdate) -> None:
    bill = get_owned_record(transaction.session, Bill, owner_id, bill_id)
    previous_title = bill.reminder_title
    apply_update(bill, update)
    rename_source_reminders(transaction, owner_id, bill_id, previous_title, bill.reminder_title)
    reschedule_source_reminders(transaction, owner_id, bill_id)


def delete_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID) -> None:
    transaction.session.delete(get_owned_record(transaction.session, Bill, owner_id, bill_id))
    delete_source_reminders(transaction, owner_id, bill_id)


def pay_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID, payment: BillPayment) -> None:
    bill = get_owned_record(transaction.session, Bill, owner_id, bill_id)
    record_payment(transaction, bill, payment.due_date, payment.expense)


def record_payment(
    transaction: Transaction, bill: Bill, due_date: date, fields: ExpenseCreate | None
) -> None:
    """Record one expense per due date, also when several devices marked it paid while offline."""
    bill.paid_through = max(due_date, bill.paid_through or due_date)
    if fields:
        _record_expense(transaction, bill, due_date, fields)
    reschedule_source_reminders(transaction, bill.owner_id, bill.id)


def _record_expense(transaction: Transaction, bill: Bill, due_date: date, fields: ExpenseCreate) -> None:
    expense_id = get_expense_id(bill, due_date)
    if fields.id != expense_id:
        raise ApiError("invalid_expense_id", f"expense.id={fields.id} is not {expense_id}", "expense")
    space, _payer = lock_space_as_member(transaction.session, bill.owner_id, fields.space_id)
    expense = transaction.session.get(Expense, expense_id)
    if expense is None:
        create_expense(transaction, bill.owner_id, fields)
    elif expense.space_id == space.id and expense.version == expense.id and expense.amount == bill.amount:
        # A confirmed reminder recorded the bill's amount before this payment, entered offline, arrived.
        update_expense(transaction, bill.owner_id, expense_id, _build_correction(fields))


def get_expense_id(bill: Bill, due_date: date) -> UUID:
    return uuid5(bill.id, due_date.isoformat())


def _build_correction(fields: ExpenseCreate) -> ExpenseUpdate:
    # The version stays, because the device's later edits are based on it.
    cost = ExpenseCostUpdate(
        base_version=fields.id, version=fields.id, **fields.model_dump(include=set(ExpenseCost.model_fields))
    )
    return ExpenseUpdate.model_validate({"date": fields.date, "cost": cost})
