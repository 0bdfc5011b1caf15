"""The content of a report, which both file formats share. Amounts are minor units."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from belfry.core.date_formats import format_date_with_year
from belfry.core.errors import ApiError
from belfry.money.expenses.models import Category, Expense
from belfry.money.expenses.money import format_money
from belfry.money.expenses.own_shares import load_own_shares
from belfry.money.expenses.periods import Period
from belfry.money.expenses.splits import sum_by_member
from belfry.money.spaces.access import build_membership_filter, get_personal_space, list_members
from belfry.money.spaces.models import Space, SpaceKind, SpaceMember

MAX_EXPENSE_COUNT = 20_000
NO_CATEGORY_NAME = "No category"
# XML cannot hold most control characters, and no font draws them.
UNPRINTABLE_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u2028\u2029\ufffe\uffff]+")


@dataclass(frozen=True)
class ReportRow:
    expense: Expense
    description: str
    category_name: str
    payer_names: str
    space_name: str
    space_currency: str
    space_amount: int
    """What the report counts, in `space_currency`: the whole expense, or the user's share."""
    amount: int | None
    """`space_amount` in the report's currency. `None` without an exchange rate."""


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
    period: Period
    rows: Sequence[ReportRow]
    member_totals: Sequence[MemberTotal]
    """Empty for a personal space."""
    includes_shares: bool = False

    @property
    def period_text(self) -> str:
        if self.period.is_calendar_month:
            return f"{self.period.first_date:%B %Y}"
        return " to ".join(
            format_date_with_year(day) for day in (self.period.first_date, self.period.last_date)
        )

    @property
    def title(self) -> str:
        return f"{self.space_name}, {self.period_text}"

    @property
    def total_amount(self) -> int:
        return sum(row.amount or 0 for row in self.rows)

    def describe_unconverted_shares(self) -> str | None:
        totals: Counter[str] = Counter()
        for row in self.rows:
            if row.amount is None:
                totals[row.space_currency] += row.space_amount
        amounts = " + ".join(format_money(amount, currency) for currency, amount in totals.items())
        return f"Not in the total: {amounts}, with no exchange rate to {self.currency}" if totals else None

    def list_category_totals(self) -> list[tuple[str, int]]:
        """Return each category's name and amount, the largest first. Shares without a rate are left out."""
        totals: Counter[str] = Counter()
        for row in self.rows:
            if row.amount is not None:
                totals[row.category_name] += row.amount
        return totals.most_common()


def load_report(session: Session, space: Space, period: Period) -> Report:
    _validate_expense_count(session, Expense.space_id == space.id, period)
    expenses = session.scalars(
        select(Expense)
        .where(Expense.space_id == space.id, Expense.date.between(period.first_date, period.last_date))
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
            category_name=category_names.get(expense.category_id, NO_CATEGORY_NAME),
            payer_names=", ".join(member_names[payment["member_id"]] for payment in expense.payments),
            space_name=_clean_text(space.name),
            space_currency=space.currency,
            space_amount=expense.base_amount,
            amount=expense.base_amount,
        )
        for expense in expenses
    ]
    member_totals = _list_member_totals(expenses, member_names) if space.kind is SpaceKind.SHARED else []
    return Report(_clean_text(space.name), space.currency, period, rows, member_totals)


def load_combined_report(session: Session, user_id: UUID, period: Period) -> Report:
    """Report the user's personal expenses and their shares of shared spaces."""
    _validate_expense_count(session, build_membership_filter(Expense.space_id, user_id), period)
    personal_space = get_personal_space(session, user_id)
    report = load_report(session, personal_space, period)
    members = session.scalars(
        select(SpaceMember).where(build_membership_filter(SpaceMember.space_id, user_id))
    )
    member_names = {str(member.id): _clean_text(member.name) for member in members}
    share_rows = [
        ReportRow(
            share.expense,
            description=_clean_text(share.expense.note),
            category_name=_clean_text(share.category.name) if share.category else NO_CATEGORY_NAME,
            payer_names=", ".join(member_names[payment["member_id"]] for payment in share.expense.payments),
            space_name=_clean_text(share.space.name),
            space_currency=share.space.currency,
            space_amount=share.space_amount,
            amount=share.amount,
        )
        for share in load_own_shares(session, personal_space, period)
    ]
    rows = sorted([*report.rows, *share_rows], key=lambda row: (row.expense.date, row.expense.created_at))
    return replace(report, space_name="Everything", rows=rows, includes_shares=True)


def _validate_expense_count(session: Session, is_included: ColumnElement[bool], period: Period) -> None:
    expense_count = session.execute(
        select(func.count()).where(is_included, Expense.date.between(period.first_date, period.last_date))
    ).scalar_one()
    if expense_count > MAX_EXPENSE_COUNT:
        raise ApiError("export_too_large", f"expense_count={expense_count} exceeds {MAX_EXPENSE_COUNT}")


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
