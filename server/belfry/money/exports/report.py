"""The content of a monthly report, which both file formats share. Amounts are minor units."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.money.expenses.models import Category, Expense
from belfry.money.expenses.splits import sum_by_member
from belfry.money.spaces.members import list_members
from belfry.money.spaces.models import Space, SpaceKind

# XML cannot hold most control characters, and no font draws them.
UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+")


@dataclass(frozen=True)
class ReportRow:
    expense: Expense
    description: str
    category_name: str
    payer_names: str


@dataclass(frozen=True)
class MemberTotal:
    member_id: str
    name: str
    paid_amount: int
    share_amount: int


@dataclass(frozen=True)
class Report:
    space_name: str
    currency: str
    month: date
    rows: Sequence[ReportRow]
    member_totals: Sequence[MemberTotal]
    """Empty for a personal space."""

    @property
    def title(self) -> str:
        return f"{self.space_name}, {self.month:%B %Y}"

    @property
    def total_amount(self) -> int:
        return sum(row.expense.base_amount for row in self.rows)

    def list_category_totals(self) -> list[tuple[str, int]]:
        """Return each category's name and amount, the largest first."""
        totals: Counter[str] = Counter()
        for row in self.rows:
            totals[row.category_name] += row.expense.base_amount
        return totals.most_common()


def load_report(session: Session, space: Space, month: date) -> Report:
    expenses = session.scalars(
        select(Expense)
        .where(Expense.space_id == space.id, Expense.date.between(month, month + relativedelta(day=31)))
        .order_by(Expense.date, Expense.created_at)
    ).all()
    category_names: dict[UUID | None, str] = {
        category.id: _clean_text(category.name)
        for category in session.scalars(select(Category).where(Category.space_id == space.id))
    }
    member_names = {str(member.id): _clean_text(member.name) for member in list_members(session, space.id)}
    rows = [
        ReportRow(
            expense,
            description=_clean_text(expense.note),
            category_name=category_names.get(expense.category_id, "No category"),
            payer_names=", ".join(member_names[payment["member_id"]] for payment in expense.payments),
        )
        for expense in expenses
    ]
    member_totals = _list_member_totals(expenses, member_names) if space.kind is SpaceKind.SHARED else []
    return Report(_clean_text(space.name), space.currency, month, rows, member_totals)


def _list_member_totals(expenses: Sequence[Expense], member_names: dict[str, str]) -> list[MemberTotal]:
    payments = sum_by_member(payment for expense in expenses for payment in expense.payments)
    shares = sum_by_member(share for expense in expenses for share in expense.shares)
    return [
        MemberTotal(member_id, name, payments[member_id], shares[member_id])
        for member_id, name in member_names.items()
        if member_id in payments or member_id in shares
    ]


def _clean_text(text: str) -> str:
    return UNPRINTABLE_CHARACTERS.sub(" ", text)
