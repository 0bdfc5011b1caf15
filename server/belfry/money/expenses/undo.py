"""Other writes can precede an undo, so the restored rows alone leave warnings and reminders stale."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from belfry.core.runtime import Transaction
from belfry.money.debt_reminders.scheduled import refresh_debt_reminders
from belfry.money.expenses.budget_warnings import check_budget
from belfry.money.expenses.models import Expense, Settlement
from belfry.money.spaces.access import lock_space


def recheck_reverted_expense(transaction: Transaction, expense: Expense) -> None:
    lock_space(transaction.session, expense.space_id)
    check_budget(transaction, expense.category_id, expense.date)
    refresh_debt_reminders(transaction, expense.space_id)


def recheck_restored_settlements(
    transaction: Transaction, settlement_ids: Collection[UUID], _changed_at: datetime
) -> None:
    for settlement_id in settlement_ids:
        settlement = transaction.session.get_one(Settlement, settlement_id)
        lock_space(transaction.session, settlement.space_id)
        refresh_debt_reminders(transaction, settlement.space_id, settlement)
