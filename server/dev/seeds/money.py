from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from random import Random
from typing import NamedTuple
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy import insert, select

from belfry.accounts.models import User
from belfry.core.runtime import Transaction
from belfry.money.expenses.budget_warnings import check_budget
from belfry.money.expenses.models import Category, Expense, SplitMode
from belfry.money.expenses.schemas import ExpenseCreate, PaymentInput, SettlementCreate, ShareInput
from belfry.money.expenses.service import create_expense
from belfry.money.expenses.settlements import create_settlement
from belfry.money.expenses.splits import compute_cost
from belfry.money.spaces.access import get_active_member, get_personal_space, track_bulk_change
from belfry.money.spaces.members import create_member
from belfry.money.spaces.models import Space, SpaceMember
from belfry.money.spaces.schemas import SpaceCreate, SpaceMemberCreate
from belfry.money.spaces.service import create_shared_space


class Purchase(NamedTuple):
    day: int
    note: str
    category_name: str
    amount: int
    payer_index: int = 0


LAST_PURCHASE_DAY = 28
EARLIER_MONTH_COUNT = 5
BUDGETS = {"Dining": 20000, "Groceries": 45000, "Transport": 18000}
RENT = Purchase(1, "Rent", "Housing", 60000)
MONTHLY_PURCHASES = [
    Purchase(3, "Weekly shop", "Groceries", 8640),
    Purchase(5, "Bus tickets", "Transport", 1100),
    Purchase(8, "Lunch with Sam", "Dining", 4250),
    Purchase(12, "Farmers' market", "Groceries", 5780),
    Purchase(15, "Train to Dad's", "Transport", 1750),
    Purchase(17, "Thai takeaway", "Dining", 3850),
    Purchase(21, "Supermarket", "Groceries", 7380),
    Purchase(24, "Bike hire", "Transport", 1050),
    Purchase(26, "Dinner out", "Dining", 8400),
]
UNUSUAL_PURCHASE = Purchase(28, "Airport taxi", "Transport", 6800)
FLAT_PURCHASES = [
    Purchase(4, "Broadband", "Utilities", 3600, payer_index=1),
    Purchase(11, "Cleaning supplies", "Shopping", 2340, payer_index=2),
    Purchase(18, "Big shop", "Groceries", 9450),
    Purchase(25, "Dinner at Nonna's", "Dining", 10000),
]


@dataclass(frozen=True)
class SeedSpace:
    space: Space
    members: Sequence[SpaceMember]
    categories: dict[str, Category]

    def build_expense(self, purchase: Purchase, last_date: date) -> ExpenseCreate:
        """Scale the purchase's day into the part of the month that ends with `last_date`."""
        return ExpenseCreate(
            id=uuid4(),
            space_id=self.space.id,
            date=last_date.replace(day=max(1, purchase.day * last_date.day // LAST_PURCHASE_DAY)),
            note=purchase.note,
            category_id=self.categories[purchase.category_name].id,
            amount=purchase.amount,
            currency=self.space.currency,
            rate=Decimal(1),
            base_currency=self.space.currency,
            split_mode=SplitMode.EQUAL,
            payments=[PaymentInput(member_id=self.members[purchase.payer_index].id, amount=purchase.amount)],
            shares=[ShareInput(member_id=member.id, weight=1) for member in self.members],
        )


def seed_records(transaction: Transaction, user: User) -> None:
    today = user.get_local_date(transaction.now)
    _seed_personal_space(transaction, user, today)
    _seed_flat(transaction, user, today)


def _prepare_space(
    transaction: Transaction, user: User, space: Space, other_names: Sequence[str] = ()
) -> SeedSpace:
    members = [get_active_member(transaction.session, user.id, space.id)] + [
        create_member(transaction, user.id, SpaceMemberCreate(id=uuid4(), space_id=space.id, name=name))
        for name in other_names
    ]
    categories = transaction.session.scalars(select(Category).where(Category.space_id == space.id))
    return SeedSpace(space, members, {category.name: category for category in categories})


def _seed_personal_space(transaction: Transaction, user: User, today: date) -> None:
    personal = _prepare_space(transaction, user, get_personal_space(transaction.session, user.id))
    expenses = [personal.build_expense(purchase, today) for purchase in (RENT, *MONTHLY_PURCHASES)]
    random = Random(1)
    for month_count in range(1, EARLIER_MONTH_COUNT + 1):
        last_date = today - relativedelta(months=month_count, day=LAST_PURCHASE_DAY)
        purchases = [
            purchase._replace(amount=purchase.amount * random.randint(50, 210) // 100)
            for purchase in MONTHLY_PURCHASES
        ]
        expenses += [personal.build_expense(purchase, last_date) for purchase in (RENT, *purchases)]
    _insert_expenses(transaction, personal.space, expenses)

    create_expense(transaction, user.id, personal.build_expense(UNUSUAL_PURCHASE, today))
    for name, budget in BUDGETS.items():
        personal.categories[name].monthly_budget = budget
        check_budget(transaction, personal.categories[name].id, today)


def _insert_expenses(transaction: Transaction, space: Space, expenses: Sequence[ExpenseCreate]) -> None:
    """One statement, without the checks that `create_expense` runs for each."""
    rows = [
        {
            **expense.model_dump(include={"id", "space_id", "date", "note", "category_id"}),
            **compute_cost(expense),
            "version": expense.id,
            "created_at": transaction.now,
        }
        for expense in expenses
    ]
    transaction.session.execute(insert(Expense), rows)
    track_bulk_change(transaction.session, Expense, space.id, [expense.id for expense in expenses])


def _seed_flat(transaction: Transaction, user: User, today: date) -> None:
    fields = SpaceCreate(id=uuid4(), name="Flat 4B", currency=user.base_currency, member_id=uuid4())
    flat = _prepare_space(
        transaction, user, create_shared_space(transaction, user, fields), ["Jonas", "Priya"]
    )
    for purchase in FLAT_PURCHASES:
        create_expense(transaction, user.id, flat.build_expense(purchase, today))
    own_member, jonas, _priya = flat.members
    settlement = SettlementCreate(
        id=uuid4(),
        space_id=flat.space.id,
        from_member_id=jonas.id,
        to_member_id=own_member.id,
        amount=2000,
        date=today,
    )
    create_settlement(transaction, user.id, settlement)
