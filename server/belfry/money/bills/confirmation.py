"""Pays a bill with its own amount, payer and split: after a confirmed reminder, or automatically."""

from datetime import date
from decimal import Decimal

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from belfry.core.limits.usage_limits import use_limit_reserve
from belfry.core.protocols.push_sender import NotificationKind, PushMessage
from belfry.core.runtime import Transaction
from belfry.money.bills.access import list_bill_readers
from belfry.money.bills.due_dates import (
    find_announced_due_date,
    find_next_due_date,
    is_announced_date_paid,
    is_due_date,
)
from belfry.money.bills.models import Bill
from belfry.money.bills.payments import get_expense_id, mark_date_paid
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.bills.shares import build_payment_shares
from belfry.money.exchange_rates.service import load_rate_table
from belfry.money.expenses.categories import find_category_id
from belfry.money.expenses.models import Expense
from belfry.money.expenses.money import convert_amount
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCreate, PaymentInput
from belfry.money.expenses.service import insert_expense
from belfry.money.spaces.access import list_members
from belfry.money.spaces.models import ActivityKind, Space, SpaceMember
from belfry.reminders.models import Reminder


class InputRequiredError(Exception):
    """The payment would need a guess. The message is the instruction for the user."""


def confirm_bill(
    transaction: Transaction, bill: Bill, actor: SpaceMember | None, confirmation: BillConfirmation
) -> None:
    """Pay the announced due date. The bill and its space must be locked. A job passes no `actor`."""
    reminder_date = confirmation.reminder_date
    if is_announced_date_paid(bill, reminder_date) or _is_paid_former_due_date(
        transaction.session, bill, reminder_date
    ):
        return
    try:
        _pay_announced_date(transaction, bill, actor, confirmation)
    except InputRequiredError as error:
        notify_unpaid_bill(transaction, bill, actor, str(error))


def notify_unpaid_bill(
    transaction: Transaction, bill: Bill, actor: SpaceMember | None, instruction: str
) -> None:
    """Notify `actor`, or every reader of the bill if there is none."""
    if actor and actor.user_id:
        user_ids = [actor.user_id]
    else:
        user_ids = [user_id for user_id, _bill_id in list_bill_readers(transaction.session, [bill])]
    messages = [
        PushMessage(
            user_id,
            NotificationKind.UNPAID_BILL,
            title=f"{bill.name} isn't marked paid yet",
            body=instruction,
            link=f"bills?billId={bill.id}",
        )
        for user_id in user_ids
    ]
    transaction.runtime.push_sender.send(transaction, messages)


def _is_paid_former_due_date(session: Session, bill: Bill, day: date) -> bool:
    """A new schedule omits the paid dates, so `day` would otherwise announce its first due date."""
    return not is_due_date(bill, day) and session.get(Expense, get_expense_id(bill, day)) is not None


def _find_confirmed_date(session: Session, bill: Bill, reminder_date: date) -> date | None:
    """A reminder with a lead names its due date, so any other `reminder_date` is of a replaced schedule."""
    if is_due_date(bill, reminder_date):
        return reminder_date
    has_own_schedule = exists().where(Reminder.source_id == bill.id, Reminder.lead.is_(None))
    return find_announced_due_date(bill, reminder_date) if session.scalar(select(has_own_schedule)) else None


def _pay_announced_date(
    transaction: Transaction, bill: Bill, actor: SpaceMember | None, confirmation: BillConfirmation
) -> None:
    session = transaction.session
    due_date = _find_confirmed_date(session, bill, confirmation.reminder_date)
    if due_date is None or due_date != find_next_due_date(bill):
        raise InputRequiredError("Open it to check which due date you paid.")
    if session.get(Expense, get_expense_id(bill, due_date)) is None:
        payer = (
            actor
            if actor and not bill.payer_member_id
            else session.get_one(SpaceMember, bill.payer_member_id)
        )
        fields = _build_expense(session, bill, payer, due_date, confirmation.paid_on)
        activity_kind = ActivityKind.EXPENSE_CREATED if actor else ActivityKind.BILL_RECORDED
        with use_limit_reserve(session):
            insert_expense(transaction, actor or payer, fields, activity_kind)
    mark_date_paid(transaction, bill, due_date)


def _build_expense(
    session: Session, bill: Bill, payer: SpaceMember, due_date: date, paid_on: date
) -> ExpenseCreate:
    space = session.get_one(Space, bill.space_id)
    active_member_ids = [member.id for member in list_members(session, space.id) if member.is_active]
    if not bill.member_ids.issubset(active_member_ids):
        raise InputRequiredError("Someone on it has left. Open it to check who pays and who shares.")
    rate = (
        Decimal(1)
        if bill.currency == space.currency
        else load_rate_table(session, paid_on, paid_on).find_rate(bill.currency, space.currency, paid_on)
    )
    if rate is None or convert_amount(bill.amount, bill.currency, rate, space.currency) > MAX_AMOUNT:
        raise InputRequiredError("Open it to enter the exchange rate.")
    return ExpenseCreate(
        id=get_expense_id(bill, due_date),
        space_id=space.id,
        date=paid_on,
        note=bill.name,
        category_id=find_category_id(session, space.id, bill.category_id),
        amount=bill.amount,
        currency=bill.currency,
        rate=rate,
        base_currency=space.currency,
        split_mode=bill.split_mode,
        payments=[PaymentInput(member_id=payer.id, amount=bill.amount)],
        shares=build_payment_shares(bill, active_member_ids),
    )
