from datetime import date, timedelta
from fractions import Fraction
from statistics import median_high, median_low
from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from belfry.core.protocols.push_sender import NotificationKind
from belfry.core.runtime import Transaction
from belfry.money.expenses.models import Category, Expense, UnusualReason
from belfry.money.expenses.money import format_money
from belfry.money.spaces.models import Space
from belfry.money.spaces.notifications import notify_members

MEDIAN_WINDOW = timedelta(days=90)
MIN_SAMPLE_COUNT = 5
MAX_MEDIAN_MULTIPLE = 3
DUPLICATE_WINDOW = timedelta(hours=24)


def check_unusual_charge(transaction: Transaction, expense: Expense, *, is_raised: bool = False) -> None:
    """Set or clear the flag, and notify the members of a new one. A dismissal covers no raised amount."""
    previous_reason = None if is_raised and expense.is_unusual_dismissed else expense.unusual_reason
    expense.unusual_reason, expense.median_multiple = _classify_expense(transaction.session, expense)
    if expense.unusual_reason and expense.unusual_reason != previous_reason:
        expense.is_unusual_dismissed = False
        amount = format_money(expense.amount, expense.currency)
        notify_members(
            transaction,
            transaction.session.get_one(Space, expense.space_id),
            NotificationKind.UNUSUAL_CHARGE,
            title=f"Unusual charge: {expense.note}, {amount}"
            if expense.note
            else f"Unusual charge: {amount}",
            body=_describe_reason(transaction.session, expense),
            link=f"expenses/{expense.id}",
        )


def recheck_duplicates(transaction: Transaction, space_id: UUID, day: date) -> None:
    """Check again the expenses that may have duplicated one of `day` that was edited or deleted."""
    duplicates = transaction.session.scalars(
        select(Expense).where(
            Expense.space_id == space_id,
            Expense.date.between(day - DUPLICATE_WINDOW, day + DUPLICATE_WINDOW),
            Expense.unusual_reason == UnusualReason.DUPLICATE,
        )
    ).all()
    for expense in duplicates:
        check_unusual_charge(transaction, expense)


def _classify_expense(session: Session, expense: Expense) -> tuple[UnusualReason | None, int | None]:
    if expense.amount < 0:
        return None, None
    if _has_duplicate(session, expense):
        return UnusualReason.DUPLICATE, None
    median_amount = _get_category_median(session, expense)
    if median_amount and expense.base_amount > MAX_MEDIAN_MULTIPLE * median_amount:
        return UnusualReason.HIGH_AMOUNT, round(expense.base_amount / median_amount)
    return None, None


def _has_duplicate(session: Session, expense: Expense) -> bool:
    """An expense has no time of day, so on adjacent dates the entry times decide."""
    is_within_window = or_(
        Expense.date == expense.date,
        and_(
            Expense.created_at >= expense.created_at - DUPLICATE_WINDOW,
            Expense.created_at <= expense.created_at + DUPLICATE_WINDOW,
        ),
    )
    # Editing the first of a pair must not flag the pair a second time.
    can_be_original = or_(
        Expense.created_at < expense.created_at,
        Expense.unusual_reason.is_distinct_from(UnusualReason.DUPLICATE),
    )
    query = select(Expense.note).where(
        Expense.space_id == expense.space_id,
        Expense.id != expense.id,
        Expense.amount == expense.amount,
        Expense.currency == expense.currency,
        Expense.date.between(expense.date - DUPLICATE_WINDOW, expense.date + DUPLICATE_WINDOW),
        is_within_window,
        can_be_original,
    )
    if not expense.note:
        # The app shows the category as the title instead.
        query = query.where(Expense.category_id == expense.category_id)
    return any(note.casefold().split() == expense.note.casefold().split() for note in session.scalars(query))


def _get_category_median(session: Session, expense: Expense) -> Fraction | None:
    if expense.category_id is None:
        return None
    amounts = session.scalars(
        select(Expense.base_amount).where(
            Expense.category_id == expense.category_id,
            Expense.id != expense.id,
            Expense.base_amount > 0,
            Expense.date.between(expense.date - MEDIAN_WINDOW, expense.date),
        )
    ).all()
    if len(amounts) < MIN_SAMPLE_COUNT:
        return None
    return Fraction(median_low(amounts) + median_high(amounts), 2)


def _describe_reason(session: Session, expense: Expense) -> str:
    if expense.unusual_reason is UnusualReason.DUPLICATE:
        return "Same amount and note as another expense within 24 hours"
    category = session.get_one(Category, expense.category_id)
    return f"About {expense.median_multiple} times the usual for {category.name}"
