"""Pays a bill whose reminder its owner confirmed, with the amount that the reminder stated."""

from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.core.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.bills.due_dates import find_announced_due_date, find_next_due_date, is_announced_date_paid
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.bills.service import get_expense_id, record_payment
from belfry.money.exchange_rates.service import load_rate_table
from belfry.money.expenses.models import Category, SplitMode
from belfry.money.expenses.money import convert_amount
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCreate, PaymentInput, ShareInput
from belfry.money.spaces.access import find_member, get_personal_space, lock_space_as_member
from belfry.money.spaces.models import SpaceMember


def confirm_bill(transaction: Transaction, bill: Bill, confirmation: BillConfirmation) -> None:
    """Pay the announced due date, or ask the owner if that needs a guess. `bill` must be locked."""
    if is_announced_date_paid(bill, confirmation.reminder_date):
        return
    due_date = find_announced_due_date(bill, confirmation.reminder_date)
    if due_date is None or due_date != find_next_due_date(bill):
        _notify_unpaid_bill(transaction, bill, "Open it to check which due date you paid.")
    elif expense := _build_expense(transaction.session, bill, due_date, confirmation.paid_on):
        record_payment(transaction, bill, due_date, expense)
    else:
        _notify_unpaid_bill(transaction, bill, "Open it to enter the exchange rate.")


def get_payment_space_id(session: Session, bill: Bill) -> UUID:
    """After the owner has left the bill's space, its payments go to the personal space."""
    member = find_member(session, bill.owner_id, bill.space_id)
    return bill.space_id if member and member.is_active else get_personal_space(session, bill.owner_id).id


def _build_expense(session: Session, bill: Bill, due_date: date, paid_on: date) -> ExpenseCreate | None:
    """The owner pays and the active members share equally. Return `None` without a usable exchange rate."""
    space, payer = lock_space_as_member(session, bill.owner_id, get_payment_space_id(session, bill))
    rate = (
        Decimal(1)
        if bill.currency == space.currency
        else load_rate_table(session, paid_on, paid_on).find_rate(bill.currency, space.currency, paid_on)
    )
    if rate is None or convert_amount(bill.amount, bill.currency, rate, space.currency) > MAX_AMOUNT:
        return None
    member_ids = session.scalars(
        select(SpaceMember.id).filter_by(space_id=space.id, is_active=True).order_by(SpaceMember.created_at)
    ).all()
    return ExpenseCreate(
        id=get_expense_id(bill, due_date),
        space_id=space.id,
        date=paid_on,
        note=bill.name,
        category_id=session.scalar(select(Category.id).filter_by(id=bill.category_id, space_id=space.id)),
        amount=bill.amount,
        currency=bill.currency,
        rate=rate,
        base_currency=space.currency,
        split_mode=SplitMode.EQUAL,
        payments=[PaymentInput(member_id=payer.id, amount=bill.amount)],
        shares=[ShareInput(member_id=member_id, weight=1) for member_id in member_ids],
    )


def _notify_unpaid_bill(transaction: Transaction, bill: Bill, instruction: str) -> None:
    message = PushMessage(
        bill.owner_id,
        NotificationKind.UNPAID_BILL,
        title=f"{bill.name} isn't marked paid yet",
        body=instruction,
        link=f"bills?billId={bill.id}",
    )
    transaction.runtime.push_sender.send(transaction, [message])
