"""A user's shares of shared spaces, in the currency and categories of their personal space.

The app has the same rules; both run test-vectors/own-spending.json.
"""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.money.exchange_rates.service import RateTable, load_rate_table
from belfry.money.expenses.models import Category, CategoryIcon, Expense, StoredShare
from belfry.money.expenses.money import convert_amount
from belfry.money.expenses.periods import Period
from belfry.money.spaces.models import Space, SpaceMember


@dataclass(frozen=True)
class OwnShare:
    expense: Expense
    space: Space
    category: Category | None
    """The matching personal category, or else the expense's own."""
    space_amount: int
    """In the currency of `space`."""
    amount: int | None
    """In the currency of the personal space. `None` without an exchange rate."""


def load_own_shares(session: Session, personal_space: Space, period: Period) -> list[OwnShare]:
    rows = session.execute(
        select(Expense, Space, SpaceMember.id, Category)
        .join(Space, Space.id == Expense.space_id)
        .join(SpaceMember, SpaceMember.space_id == Space.id)
        .outerjoin(Category, Category.id == Expense.category_id)
        .where(
            SpaceMember.user_id == personal_space.owner_id,
            SpaceMember.is_active,
            Space.id != personal_space.id,
            Expense.date.between(period.first_date, period.last_date),
        )
    ).all()
    personal_categories = session.scalars(select(Category).filter_by(space_id=personal_space.id)).all()
    rates = load_rate_table(session, period.first_date, period.last_date)
    return [
        OwnShare(
            expense,
            space,
            category and (match_category(category, personal_categories) or category),
            space_amount=share["base_amount"],
            amount=_convert_share(expense, share, space.currency, personal_space.currency, rates),
        )
        for expense, space, member_id, category in rows
        for share in expense.shares
        if share["member_id"] == str(member_id)
    ]


def match_category(category: Category, personal_categories: Sequence[Category]) -> Category | None:
    """Return the personal category with the same name, or else the only one with the same icon."""
    for candidate in personal_categories:
        if candidate.name.lower() == category.name.lower():
            return candidate
    candidates = [candidate for candidate in personal_categories if candidate.icon is category.icon]
    return candidates[0] if len(candidates) == 1 and category.icon is not CategoryIcon.OTHER else None


def _convert_share(
    expense: Expense, share: StoredShare, space_currency: str, target_currency: str, rates: RateTable
) -> int | None:
    """Prefer an amount that needs no rate, then the one that the member owes in the space."""
    amounts = {space_currency: share["base_amount"], expense.currency: share["amount"]}
    if target_currency in amounts:
        return amounts[target_currency]
    for currency, amount in amounts.items():
        if rate := rates.find_rate(currency, target_currency, expense.date):
            return convert_amount(amount, currency, rate, target_currency)
    return None
