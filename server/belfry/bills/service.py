from uuid import UUID, uuid5

from belfry.bills.models import Bill
from belfry.bills.schemas import BillCreate, BillPayment, BillUpdate
from belfry.errors import ApiError
from belfry.expenses.models import Expense
from belfry.expenses.service import create_expense
from belfry.records import apply_update, get_owned_record
from belfry.reminders.service import delete_source_reminders
from belfry.runtime import Transaction


def create_bill(transaction: Transaction, owner_id: UUID, fields: BillCreate) -> Bill:
    bill = Bill(owner_id=owner_id, **fields.model_dump())
    transaction.session.add(bill)
    return bill


def update_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID, update: BillUpdate) -> None:
    apply_update(get_owned_record(transaction.session, Bill, owner_id, bill_id), update)


def delete_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID) -> None:
    transaction.session.delete(get_owned_record(transaction.session, Bill, owner_id, bill_id))
    delete_source_reminders(transaction, owner_id, bill_id)


def pay_bill(transaction: Transaction, owner_id: UUID, bill_id: UUID, payment: BillPayment) -> None:
    """Record one expense per due date, also when several devices marked it paid while offline."""
    bill = get_owned_record(transaction.session, Bill, owner_id, bill_id)
    bill.paid_through = max(payment.due_date, bill.paid_through or payment.due_date)
    if payment.expense is None:
        return
    expense_id = uuid5(bill.id, payment.due_date.isoformat())
    if payment.expense.id != expense_id:
        raise ApiError(
            "invalid_expense_id", f"expense.id={payment.expense.id} is not {expense_id}", "expense"
        )
    if transaction.session.get(Expense, expense_id) is None:
        create_expense(transaction, owner_id, payment.expense)
