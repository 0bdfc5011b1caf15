"""Other writes can precede an undo, so the restored rows alone leave warnings and reminders stale."""

from collections.abc import Iterator
from contextlib import contextmanager

from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.scheduled import report_cleared_debts
from belfry.money.expenses.budget_warnings import check_budget
from belfry.money.expenses.models import Expense
from belfry.money.spaces.access import lock_space
from belfry.money.spaces.models import SpaceActivity


def recheck_reverted_expense(transaction: Transaction, expense: Expense) -> None:
    lock_space(transaction.session, expense.space_id)
    check_budget(transaction, expense.category_id, expense.date)


@contextmanager
def recheck_reverted_debts(transaction: Transaction, activity: SpaceActivity) -> Iterator[None]:
    """Every change of balances logs an `activity`, which exists even if its record was deleted."""
    with report_cleared_debts(transaction, activity.space_id, activity.record_id):
        yield
        lock_space(transaction.session, activity.space_id)
