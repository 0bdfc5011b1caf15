"""Who owes whom in a space. The app has the same rule; both run test-vectors/debts.json."""

from collections import Counter
from collections.abc import Mapping, Sequence
from itertools import product
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from belfry.money.expenses.models import Expense, Settlement
from belfry.money.expenses.splits import sum_by_member

DebtKey = tuple[str, str]
"""The debtor's and the creditor's member id."""
Debts = Counter[DebtKey]
Repayment = tuple[str, str, int]
"""The payer's member id, the recipient's, and the amount."""

MAX_REPAYMENT_COUNT = 50


def load_debts(session: Session, space_id: UUID) -> Debts:
    rows = session.execute(
        select(Settlement.from_member_id, Settlement.to_member_id, Settlement.amount)
        .filter_by(space_id=space_id)
        # The app sorts by milliseconds.
        .order_by(func.date_trunc("milliseconds", Settlement.created_at).desc(), Settlement.id)
        .limit(MAX_REPAYMENT_COUNT)
    )
    repayments = [(str(from_id), str(to_id), amount) for from_id, to_id, amount in rows]
    return plan_debts(load_balances(session, space_id), repayments)


def load_balances(session: Session, space_id: UUID) -> Counter[str]:
    """Return each member's balance by member id: positive if the member is owed money."""
    costs = session.execute(select(Expense.payments, Expense.shares).filter_by(space_id=space_id)).all()
    balances = sum_by_member(payment for cost in costs for payment in cost.payments)
    balances.subtract(sum_by_member(share for cost in costs for share in cost.shares))
    for settlement in session.scalars(select(Settlement).filter_by(space_id=space_id)):
        balances[str(settlement.from_member_id)] += settlement.amount
        balances[str(settlement.to_member_id)] -= settlement.amount
    return balances


def plan_debts(balances: Mapping[str, int], repayments: Sequence[Repayment]) -> Debts:
    """Return the rest of the oldest plan that `repayments`, latest first, have followed.

    Simplifying the current balances would pair the members differently after each repayment.
    """
    debts = simplify_debts(balances)
    earlier_balances, repaid_debts = Counter(balances), Debts()
    for debtor_id, creditor_id, amount in repayments:
        earlier_balances[debtor_id] -= amount
        earlier_balances[creditor_id] += amount
        repaid_debts[debtor_id, creditor_id] += amount
        earlier_debts = simplify_debts(earlier_balances)
        if earlier_debts >= repaid_debts:
            debts = earlier_debts - repaid_debts
    return debts


def simplify_debts(balances: Mapping[str, int]) -> Debts:
    """Pair the members whose amounts are equal, then the others from the largest amount down."""
    open_amounts = {member_id: abs(balance) for member_id, balance in balances.items()}
    member_ids = sorted(balances, key=lambda member_id: (-open_amounts[member_id], member_id))
    debtor_ids = [member_id for member_id in member_ids if balances[member_id] < 0]
    creditor_ids = [member_id for member_id in member_ids if balances[member_id] > 0]
    debts = Debts()

    def add_debt(debtor_id: str, creditor_id: str) -> None:
        if amount := min(open_amounts[debtor_id], open_amounts[creditor_id]):
            debts[debtor_id, creditor_id] = amount
            open_amounts[debtor_id] -= amount
            open_amounts[creditor_id] -= amount

    for debtor_id, creditor_id in product(debtor_ids, creditor_ids):
        if open_amounts[debtor_id] == open_amounts[creditor_id]:
            add_debt(debtor_id, creditor_id)
    for debtor_id, creditor_id in product(debtor_ids, creditor_ids):
        add_debt(debtor_id, creditor_id)
    return debts
