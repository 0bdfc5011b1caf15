"""Converts a personal space to another currency. The expenses' original amounts stay."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from pydantic_core import to_json
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ApiError
from belfry.core.runtime import Transaction
from belfry.money.exchange_rates.service import RATE_CONTEXT, RateTable, load_rate_table
from belfry.money.expenses.models import Category, Expense
from belfry.money.expenses.money import convert_amount, get_exponent
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCost
from belfry.money.spaces.access import get_personal_space, lock_space, track_bulk_change
from belfry.money.spaces.models import Space
from belfry.sync.undo import delete_undo_logs

LARGE_EXPENSE_COUNT = 5000
LARGE_CONVERSIONS_PER_SPACE = "5 per hour"
"""Each one occupies a PostgreSQL core for seconds, and makes every device pull all expenses again."""

# A personal space has one member, whose payment and share are both the whole amount.
# Like `convert_amount`, PostgreSQL rounds a numeric half away from zero.
CONVERT_EXPENSES = text("""
    UPDATE expenses SET
        entered_rate = coalesce(entered_rate, rate),
        entered_base_currency = coalesce(entered_base_currency, :previous_currency),
        rate = new_rate,
        base_amount = round(amount * factor),
        payments = jsonb_set(payments, '{0,base_amount}', to_jsonb(round(amount * factor))),
        shares = jsonb_set(shares, '{0,base_amount}', to_jsonb(round(amount * factor)))
    FROM json_to_recordset(CAST(:conversions AS json)) AS (ids uuid[], new_rate numeric, factor numeric),
        unnest(ids) AS expense_id
    WHERE id = expense_id
""")


@dataclass(frozen=True)
class _CurrencyChange:
    previous_currency: str
    new_currency: str
    rates: RateTable
    fallback_rate: Decimal | None

    def convert_rate(self, currency: str, rate: Decimal, day: date) -> Decimal:
        """Prefer converting through `previous_currency`, which preserves a `rate` that the user entered."""
        if currency == self.new_currency:
            return Decimal(1)
        if base_rate := self.rates.find_rate(self.previous_currency, self.new_currency, day):
            return RATE_CONTEXT.multiply(rate, base_rate)
        if direct_rate := self.rates.find_rate(currency, self.new_currency, day):
            return direct_rate
        if self.fallback_rate:
            return RATE_CONTEXT.multiply(rate, self.fallback_rate)
        raise _build_missing_rate_error(self.previous_currency, self.new_currency, day)


def change_base_currency(
    transaction: Transaction, user: User, currency: str, fallback_rate: Decimal | None = None
) -> None:
    """`fallback_rate` converts the previous base currency to `currency` on dates without a daily rate."""
    session = transaction.session
    space = lock_space(session, get_personal_space(session, user.id).id)
    if space.currency != currency:
        _convert_expenses(transaction, space, currency, fallback_rate)
        _convert_budgets(session, space, currency, fallback_rate, user.get_local_date(transaction.now))
        delete_undo_logs(session, user.id)
    space.currency = user.base_currency = currency


def rebase_cost(
    cost: ExpenseCost, currency: str, day: date, rates: RateTable, fallback_rate: Decimal | None = None
) -> ExpenseCost:
    change = _CurrencyChange(cost.base_currency, currency, rates, fallback_rate)
    rate = change.convert_rate(cost.currency, cost.rate, day)
    return cost.model_copy(update={"rate": rate, "base_currency": currency})


def convert_budget(budget: int, currency: str, rate: Decimal, target_currency: str) -> int:
    return min(max(convert_amount(budget, currency, rate, target_currency), 1), MAX_AMOUNT)


def _convert_expenses(
    transaction: Transaction, space: Space, currency: str, fallback_rate: Decimal | None
) -> None:
    """Compute one rate per group of expenses that share it, and apply all of them in one statement."""
    session = transaction.session
    rate_columns = (
        Expense.date,
        Expense.currency,
        Expense.rate,
        Expense.entered_rate,
        Expense.entered_base_currency,
    )
    groups = session.execute(
        select(
            *rate_columns,
            func.array_agg(Expense.id).label("ids"),
            func.max(func.abs(Expense.amount)).label("max_amount"),
        )
        .where(Expense.space_id == space.id)
        .group_by(*rate_columns)
        .order_by(Expense.date)
    ).all()
    if not groups:
        return
    rates = load_rate_table(session, groups[0].date, groups[-1].date)
    change = _CurrencyChange(space.currency, currency, rates, fallback_rate)
    conversions = []
    for group in groups:
        if group.entered_base_currency == currency:
            rate = group.entered_rate
        else:
            rate = change.convert_rate(group.currency, group.rate, group.date)
        if convert_amount(group.max_amount, group.currency, rate, currency) > MAX_AMOUNT:
            raise ApiError("invalid_amount", f"base_amount at rate={rate} exceeds {MAX_AMOUNT}", "rate")
        factor = rate.scaleb(get_exponent(currency) - get_exponent(group.currency))
        conversions.append({"ids": group.ids, "new_rate": rate, "factor": factor})
    expense_ids = [expense_id for group in groups for expense_id in group.ids]
    if len(expense_ids) >= LARGE_EXPENSE_COUNT:
        limiter = transaction.runtime.rate_limiter
        limiter.enforce_limit("large_conversions", LARGE_CONVERSIONS_PER_SPACE, str(space.id))
    parameters = {"conversions": to_json(conversions).decode(), "previous_currency": space.currency}
    session.execute(CONVERT_EXPENSES, parameters)
    track_bulk_change(session, Expense, space.id, expense_ids)


def _convert_budgets(
    session: Session, space: Space, currency: str, fallback_rate: Decimal | None, today: date
) -> None:
    rate = load_rate_table(session, today, today).find_rate(space.currency, currency, today) or fallback_rate
    for category in session.scalars(select(Category).where(Category.space_id == space.id)):
        if category.monthly_budget is None:
            continue
        if rate is None:
            raise _build_missing_rate_error(space.currency, currency, today)
        category.monthly_budget = convert_budget(category.monthly_budget, space.currency, rate, currency)


def _build_missing_rate_error(source: str, target: str, day: date) -> ApiError:
    return ApiError("rate_required", f"no rate from {source} to {target} on {day}", "fallback_rate")
