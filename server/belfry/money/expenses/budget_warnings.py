from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from belfry.core.push_sender import NotificationKind
from belfry.core.runtime import Transaction
from belfry.money.expenses.models import BudgetWarning, Category, Expense
from belfry.money.expenses.money import format_money
from belfry.money.spaces.models import Space
from belfry.money.spaces.notifications import notify_members

THRESHOLD_PERCENTS = (80, 100)


def check_budget(transaction: Transaction, category_id: UUID | None, day: date) -> None:
    """Warn of the highest threshold reached in the month of `day`, once. The space must be locked."""
    session = transaction.session
    category = session.get(Category, category_id) if category_id else None
    if category is None or category.monthly_budget is None:
        return
    budget, month = category.monthly_budget, day.replace(day=1)
    spent = _sum_month(session, category.id, month)
    reached_percent = max(
        (percent for percent in THRESHOLD_PERCENTS if spent * 100 >= budget * percent), default=0
    )
    if reached_percent <= _get_warned_percent(session, category.id, month):
        return

    session.add(BudgetWarning(category_id=category.id, month=month, threshold_percent=reached_percent))
    space = session.get_one(Space, category.space_id)
    notify_members(
        transaction,
        space,
        NotificationKind.BUDGET_WARNING,
        title=_build_title(category.name, spent, budget),
        body=f"{format_money(spent, space.currency)} of {format_money(budget, space.currency)} in {month:%B}",
        link=f"spending/{space.id}/{month:%Y-%m}?categoryId={category.id}",
    )


def _sum_month(session: Session, category_id: UUID, month: date) -> int:
    total = session.scalar(
        select(func.sum(Expense.base_amount)).where(
            Expense.category_id == category_id,
            Expense.date >= month,
            Expense.date < month + relativedelta(months=1),
        )
    )
    return int(total or 0)


def _get_warned_percent(session: Session, category_id: UUID, month: date) -> int:
    percent = session.scalar(
        select(func.max(BudgetWarning.threshold_percent)).where(
            BudgetWarning.category_id == category_id, BudgetWarning.month == month
        )
    )
    return percent or 0


def _build_title(category_name: str, spent: int, budget: int) -> str:
    if spent > budget:
        return f"{category_name} is over budget"
    return f"{category_name} is at {spent * 100 // budget}% of its budget"
