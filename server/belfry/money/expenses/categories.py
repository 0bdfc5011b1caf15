from uuid import UUID

from sqlalchemy import func, insert, select, update
from sqlalchemy.orm import Session

from belfry.accounts.models import User
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.records import apply_update
from belfry.core.runtime import Transaction
from belfry.money.exchange_rates.service import load_rate_table
from belfry.money.expenses.base_currency import convert_budget
from belfry.money.expenses.budget_warnings import check_budget, recheck_budget
from belfry.money.expenses.models import Category, CategoryIcon, Expense
from belfry.money.expenses.schemas import CategoryCreate, CategoryUpdate
from belfry.money.spaces.access import lock_space_as_member, lock_space_record, track_bulk_change
from belfry.money.spaces.models import Space

DEFAULT_CATEGORIES = {
    "Groceries": CategoryIcon.GROCERIES,
    "Dining": CategoryIcon.DINING,
    "Transport": CategoryIcon.TRANSPORT,
    "Housing": CategoryIcon.HOUSING,
    "Utilities": CategoryIcon.UTILITIES,
    "Health": CategoryIcon.HEALTH,
    "Entertainment": CategoryIcon.ENTERTAINMENT,
    "Shopping": CategoryIcon.SHOPPING,
    "Travel": CategoryIcon.TRAVEL,
    "Education": CategoryIcon.EDUCATION,
    "Personal care": CategoryIcon.PERSONAL_CARE,
    "Pets": CategoryIcon.PETS,
    "Other": CategoryIcon.OTHER,
}


def create_default_categories(session: Session, space_id: UUID) -> None:
    rows = [{"space_id": space_id, "name": name, "icon": icon} for name, icon in DEFAULT_CATEGORIES.items()]
    category_ids = session.scalars(insert(Category).returning(Category.id), rows).all()
    track_bulk_change(session, Category, space_id, category_ids)


def find_category_id(session: Session, space_id: UUID, category_id: UUID | None) -> UUID | None:
    """Return `category_id` if the space still has that category."""
    return session.scalar(select(Category.id).filter_by(id=category_id, space_id=space_id))


def validate_category_id(session: Session, space_id: UUID, category_id: UUID | None) -> None:
    if category_id is None:
        return
    category = session.get(Category, category_id)
    if category is None or category.space_id != space_id:
        raise NotFoundError("category_id", category_id)
    # The identity map's references are weak. This one saves the budget check its query.
    session.info.setdefault("validated_categories", set()).add(category)


def create_category(transaction: Transaction, user_id: UUID, fields: CategoryCreate) -> Category:
    lock_space_as_member(transaction.session, user_id, fields.space_id)
    category = Category(**fields.model_dump())
    _rebase_budget(transaction, category, fields.budget_currency)
    _validate_unique_name(transaction.session, category)
    transaction.session.add(category)
    if category.monthly_budget:
        # Shares of a shared category with the same name can already have used it up.
        recheck_budget(transaction, category)
    return category


def update_category(transaction: Transaction, user: User, category_id: UUID, fields: CategoryUpdate) -> None:
    category, _actor = lock_space_record(transaction.session, Category, user.id, category_id)
    apply_update(category, fields)
    _validate_unique_name(transaction.session, category)
    if "monthly_budget" in fields.model_fields_set:
        _rebase_budget(transaction, category, fields.budget_currency)
        recheck_budget(transaction, category)
    # A new name or icon can change which shares a personal budget counts.
    check_budget(transaction, category.id, user.get_local_date(transaction.now))


def delete_category(transaction: Transaction, user_id: UUID, category_id: UUID) -> None:
    """The category's expenses stay, without a category."""
    session = transaction.session
    category, _actor = lock_space_record(session, Category, user_id, category_id)
    expense_ids = session.scalars(
        update(Expense)
        .where(Expense.category_id == category_id)
        .values(category_id=None)
        .returning(Expense.id)
    ).all()
    track_bulk_change(session, Expense, category.space_id, expense_ids)
    session.delete(category)


def _rebase_budget(transaction: Transaction, category: Category, budget_currency: str | None) -> None:
    """Convert a budget that was queued on a device before the base currency changed."""
    currency = transaction.session.get_one(Space, category.space_id).currency
    if not category.monthly_budget or not budget_currency or budget_currency == currency:
        return
    today = transaction.now.date()
    rate = load_rate_table(transaction.session, today, today).find_rate(budget_currency, currency, today)
    if rate is None:
        detail = f"no rate from budget_currency={budget_currency} to {currency} on {today}"
        raise ConflictError("budget_currency_changed", detail, "budget_currency")
    category.monthly_budget = convert_budget(category.monthly_budget, budget_currency, rate, currency)


def _validate_unique_name(session: Session, category: Category) -> None:
    duplicate_id = session.scalar(
        select(Category.id).where(
            Category.space_id == category.space_id,
            Category.id != category.id,
            func.lower(Category.name) == func.lower(category.name),
        )
    )
    if duplicate_id:
        raise ConflictError("duplicate_category", f"name={category.name!r} exists in the space", "name")
