from datetime import date
from itertools import groupby
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.date_formats import format_day_and_month
from belfry.core.protocols.push_sender import NotificationKind
from belfry.core.runtime import Transaction
from belfry.money.expenses.models import BudgetWarning, Category, Expense
from belfry.money.expenses.money import format_money
from belfry.money.expenses.own_shares import load_own_shares, match_category
from belfry.money.expenses.periods import Period, get_budget_month
from belfry.money.spaces.models import Space, SpaceKind, SpaceMember
from belfry.money.spaces.notifications import notify_members

THRESHOLD_PERCENTS = (80, 100)


def check_budget(
    transaction: Transaction, category_id: UUID | None, day: date, new_expense_id: UUID | None = None
) -> None:
    """Check each budget that counts an expense of this category and day. The space must be locked."""
    session = transaction.session
    category = session.get(Category, category_id) if category_id else None
    if category is None:
        return
    _warn_once(transaction, category, day, new_expense_id)
    if session.get_one(Space, category.space_id).kind is SpaceKind.SHARED:
        for personal_category in _list_matching_categories(session, category):
            _warn_once(transaction, personal_category, day, new_expense_id)


def recheck_budget(transaction: Transaction, category: Category) -> None:
    """Call it after the budget changed, so that a threshold that is no longer reached can warn again."""
    session = transaction.session
    space = session.get_one(Space, category.space_id)
    today = _get_earliest_local_date(transaction, space)
    month = get_budget_month(today, space.month_start_day)
    budget = category.monthly_budget
    spent = sum(_load_month_amounts(session, space, category, month).values())
    reached_percent = _get_reached_percent(spent, budget) if budget else 0
    session.execute(
        delete(BudgetWarning).where(
            BudgetWarning.category_id == category.id,
            (BudgetWarning.month != month.first_date) | (BudgetWarning.threshold_percent > reached_percent),
        )
    )
    _warn_once(transaction, category, today)


def recheck_space_budgets(transaction: Transaction, space: Space) -> None:
    query = select(Category).where(Category.space_id == space.id, Category.monthly_budget.is_not(None))
    for category in transaction.session.scalars(query).all():
        recheck_budget(transaction, category)


def _list_matching_categories(session: Session, shared_category: Category) -> list[Category]:
    """Return the matching personal category of each member whose budgets include their shares."""
    categories = session.scalars(
        select(Category)
        .join(Space)
        .join(SpaceMember, SpaceMember.user_id == Space.owner_id)
        .where(
            SpaceMember.space_id == shared_category.space_id,
            SpaceMember.is_active,
            Space.budgets_include_shares,
        )
        .order_by(Category.space_id)
    )
    return [
        match
        for _space_id, group in groupby(categories, key=lambda category: category.space_id)
        if (match := match_category(shared_category, list(group)))
    ]


def _warn_once(
    transaction: Transaction, category: Category, day: date, new_expense_id: UUID | None = None
) -> None:
    """Warn of the highest threshold reached in the budget month of `day`, unless that month has ended."""
    session, budget = transaction.session, category.monthly_budget
    if budget is None:
        return
    space = session.get_one(Space, category.space_id)
    month = get_budget_month(day, space.month_start_day)
    # Read before the amounts, so that these include the expense of a concurrent warning.
    warned_percent = _get_warned_percent(session, category.id, month)
    amounts_by_id = _load_month_amounts(session, space, category, month)
    spent = sum(amounts_by_id.values())
    reached_percent = _get_reached_percent(spent, budget)
    if new_expense_id:
        # A threshold that a higher warning skipped can still warn once the charges are corrected below it.
        earlier_charges = sum(
            max(amount, 0) for expense_id, amount in amounts_by_id.items() if expense_id != new_expense_id
        )
        warned_percent = min(warned_percent, _get_reached_percent(earlier_charges, budget))
    if (
        reached_percent <= warned_percent
        or month.last_date < _get_earliest_local_date(transaction, space)
        or not _insert_warning(session, category.id, month, reached_percent)
    ):
        return
    scope = "everything" if _includes_shares(space) else space.id
    amounts = f"{format_money(spent, space.currency)} of {format_money(budget, space.currency)}"
    notify_members(
        transaction,
        space,
        NotificationKind.BUDGET_WARNING,
        title=_build_title(category.name, spent, budget),
        body=f"{amounts} {_describe_month(month)}",
        link=f"spending/{scope}/{month.first_date:%Y-%m}?categoryId={category.id}",
    )


def _includes_shares(space: Space) -> bool:
    return space.kind is SpaceKind.PERSONAL and space.budgets_include_shares


def _load_month_amounts(session: Session, space: Space, category: Category, month: Period) -> dict[UUID, int]:
    """Return the amounts that the budget counts, by expense id."""
    expenses = select(Expense.id, Expense.base_amount).where(
        Expense.category_id == category.id, Expense.date.between(month.first_date, month.last_date)
    )
    shares = load_own_shares(session, space, month) if _includes_shares(space) else []
    share_amounts = {share.expense.id: share.amount or 0 for share in shares if share.category is category}
    return dict(session.execute(expenses).all()) | share_amounts


def _get_reached_percent(spent: int, budget: int) -> int:
    return max((percent for percent in THRESHOLD_PERCENTS if spent * 100 >= budget * percent), default=0)


def _get_warned_percent(session: Session, category_id: UUID, month: Period) -> int:
    percent = session.scalar(
        select(func.max(BudgetWarning.threshold_percent)).where(
            BudgetWarning.category_id == category_id, BudgetWarning.month == month.first_date
        )
    )
    return percent or 0


def _insert_warning(session: Session, category_id: UUID, month: Period, percent: int) -> bool:
    """Return whether it is new. Writes to two spaces hold different locks and can reach one budget."""
    statement = insert(BudgetWarning).values(
        category_id=category_id, month=month.first_date, threshold_percent=percent
    )
    return session.scalar(statement.on_conflict_do_nothing().returning(BudgetWarning.id)) is not None


def _get_earliest_local_date(transaction: Transaction, space: Space) -> date:
    users = transaction.session.scalars(
        select(User).join(SpaceMember).where(SpaceMember.space_id == space.id, SpaceMember.is_active)
    )
    return min(user.get_local_date(transaction.now) for user in users)


def _describe_month(month: Period) -> str:
    first_date, last_date = month.first_date, month.last_date
    if month.is_calendar_month:
        return f"in {first_date:%B}"
    return f"from {format_day_and_month(first_date)} to {format_day_and_month(last_date)}"


def _build_title(category_name: str, spent: int, budget: int) -> str:
    if spent > budget:
        return f"{category_name} is over budget"
    return f"{category_name} is at {spent * 100 // budget}% of its budget"
