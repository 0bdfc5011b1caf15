"""Who owes whom in a space. The app has the same rule; both run test-vectors/debts.json."""

from collections import Counter
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from itertools import product
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from belfry.money.expenses.models import Expense, Settlement
from belfry.money.expenses.splits import sum_by_member

DebtKey = tuple[str, str]
"""The debtor's and the creditor's member id."""
Debts = Counter[DebtKey]
Repayment = tuple[str, str, int, datetime]
"""The payer's member id, the recipient's, the amount, and when it was recorded."""


def load_debts(session: Session, space_id: UUID) -> Debts:
    # The app compares milliseconds.
    recorded_at = func.date_trunc("milliseconds", Settlement.created_at)
    rows = session.execute(
        select(Settlement.from_member_id, Settlement.to_member_id, Settlement.amount, recorded_at)
        .filter_by(space_id=space_id)
        .order_by(recorded_at.desc(), Settlement.id)
    )
    repayments = [(str(from_id), str(to_id), amount, instant) for from_id, to_id, amount, instant in rows]
    latest_expense_at = session.scalar(select(func.max(Expense.created_at)).filter_by(space_id=space_id))
    return plan_debts(load_balances(session, space_id), repayments, latest_expense_at)


def load_balances(session: Session, space_id: UUID) -> Counter[str]:
    """Return each member's balance by member id: positive if the member is owed money."""
    costs = session.execute(select(Expense.payments, Expense.shares).filter_by(space_id=space_id)).all()
    balances = sum_by_member(payment for cost in costs for payment in cost.payments)
    balances.subtract(sum_by_member(share for cost in costs for share in cost.shares))
    for settlement in session.scalars(select(Settlement).filter_by(space_id=space_id)):
        balances[str(settlement.from_member_id)] += settlement.amount
        balances[str(settlement.to_member_id)] -= settlement.amount
    return balances


def plan_debts(
    balances: Mapping[str, int], repayments: Sequence[Repayment], latest_expense_at: datetime | None
) -> Debts:
    """Pair the members as of `latest_expense_at`, and keep the pairs through each later repayment.

    Simplifying the current balances would pair them differently after each of `repayments` (latest first).
    """
    later_repayments = [
        (debtor_id, creditor_id, amount)
        for debtor_id, creditor_id, amount, recorded_at in repayments
        if latest_expense_at is None or recorded_at > latest_expense_at
    ]
    running_balances = Counter(balances)
    for debtor_id, creditor_id, amount in later_repayments:
        running_balances.update({debtor_id: -amount, creditor_id: amount})
    debts = simplify_debts(running_balances)
    for debtor_id, creditor_id, amount in reversed(later_repayments):
        running_balances.update({debtor_id: amount, creditor_id: -amount})
        debts = simplify_debts(running_balances, previous_keys=debts)
    return debts


def simplify_debts(balances: Mapping[str, int], previous_keys: Iterable[DebtKey] = ()) -> Debts:
    """Pair `previous_keys`, then the members with equal amounts, then the others from the largest down."""
    open_balances = dict(balances)
    debts = Debts()

    def add_debt(debtor_id: str, creditor_id: str) -> None:
        amount = min(-open_balances[debtor_id], open_balances[creditor_id])
        if amount > 0:
            debts[debtor_id, creditor_id] = amount
            open_balances[debtor_id] += amount
            open_balances[creditor_id] -= amount

    for debtor_id, creditor_id in previous_keys:
        add_debt(debtor_id, creditor_id)
    member_ids = sorted(balances, key=lambda member_id: (-abs(open_balances[member_id]), member_id))
    debtor_ids = [member_id for member_id in member_ids if open_balances[member_id] < 0]
    creditor_ids = [member_id for member_id in member_ids if open_balances[member_id] > 0]
    for debtor_id, creditor_id in product(debtor_ids, creditor_ids):
        if -open_balances[debtor_id] == open_balances[creditor_id]:
            add_debt(debtor_id, creditor_id)
    for debtor_id, creditor_id in product(debtor_ids, creditor_ids):
        add_debt(debtor_id, creditor_id)
    return debts
