"""Converts a personal space to another currency. The expenses' original amounts stay."""

from datetime import date
from decimal import Decimal

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.runtime import Transaction
from belfry.money.exchange_rates.service import RATE_CONTEXT, RateTable, load_rate_table
from belfry.money.expenses.models import Category, Expense
from belfry.money.expenses.money import convert_amount
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCost, PaymentInput, ShareInput
from belfry.money.expenses.splits import compute_cost
from belfry.money.spaces.access import get_personal_space, lock_space, track_bulk_change
from belfry.money.spaces.models import Space
from belfry.sync.undo import delete_undo_logs


def change_base_currency(
    transaction: Transaction, user: User, currency: str, fallback_rate: Decimal | None = None
) -> None:
    """`fallback_rate` converts the previous base currency to `currency` on dates without a daily rate."""
    session = transaction.session
    space = lock_space(session, get_personal_space(session, user.id).id)
    if space.currency != currency:
        _convert_expenses(session, space, currency, fallback_rate)
        _convert_budgets(session, space, currency, fallback_rate, user.get_local_date(transaction.now))
        delete_undo_logs(session, user.id)
    space.currency = user.base_currency = currency


def rebase_cost(
    cost: ExpenseCost, currency: str, day: date, rates: RateTable, fallback_rate: Decimal | None = None
) -> ExpenseCost:
    """Prefer converting through the previous base currency, which preserves a rate that the user entered."""
    if cost.currency == currency:
        rate = Decimal(1)
    elif base_rate := rates.find_rate(cost.base_currency, currency, day):
        rate = RATE_CONTEXT.multiply(cost.rate, base_rate)
    elif direct_rate := rates.find_rate(cost.currency, currency, day):
        rate = direct_rate
    elif fallback_rate:
        rate = RATE_CONTEXT.multiply(cost.rate, fallback_rate)
    else:
        raise _build_missing_rate_error(cost.base_currency, currency, day)
    return cost.model_copy(update={"rate": rate, "base_currency": currency})


def _convert_expenses(session: Session, space: Space, currency: str, fallback_rate: Decimal | None) -> None:
    expenses = session.scalars(
        select(Expense).where(Expense.space_id == space.id).order_by(Expense.date)
    ).all()
    if not expenses:
        return
    rates = load_rate_table(session, expenses[0].date, expenses[-1].date)
    rows = []
    for expense in expenses:
        cost = rebase_cost(_read_cost(expense, space.currency), currency, expense.date, rates, fallback_rate)
        rows.append({"id": expense.id, **compute_cost(cost)})
    session.execute(update(Expense), rows)
    track_bulk_change(session, Expense, space.id, [expense.id for expense in expenses])


def _convert_budgets(
    session: Session, space: Space, currency: str, fallback_rate: Decimal | None, today: date
) -> None:
    rate = load_rate_table(session, today, today).find_rate(space.currency, currency, today) or fallback_rate
    for category in session.scalars(select(Category).where(Category.space_id == space.id)):
        if category.monthly_budget is None:
            continue
        if rate is None:
            raise _build_missing_rate_error(space.currency, currency, today)
        budget = convert_amount(category.monthly_budget, space.currency, rate, currency)
        category.monthly_budget = min(max(budget, 1), MAX_AMOUNT)


def _read_cost(expense: Expense, base_currency: str) -> ExpenseCost:
    return ExpenseCost(
        amount=expense.amount,
        currency=expense.currency,
        rate=expense.rate,
        base_currency=base_currency,
        split_mode=expense.split_mode,
        payments=[
            PaymentInput(member_id=part["member_id"], amount=part["amount"]) for part in expense.payments
        ],
        shares=[ShareInput(member_id=part["member_id"], weight=part["weight"]) for part in expense.shares],
    )


def _build_missing_rate_error(source: str, target: str, day: date) -> ApiError:
    return ApiError("rate_required", f"no rate from {source} to {target} on {day}", "fallback_rate")
