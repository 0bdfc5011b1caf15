"""The app has the same rule; both run test-vectors/bill-shares.json."""

from collections.abc import Sequence
from uuid import UUID

from belfry.money.bills.models import Bill
from belfry.money.expenses.money import allocate_amount
from belfry.money.expenses.schemas import ShareInput
from belfry.money.spaces.saved_splits import SplitMode


def build_payment_shares(bill: Bill, active_member_ids: Sequence[UUID]) -> list[ShareInput]:
    """Custom amounts are scaled to the paid amount, and the largest takes the remainder."""
    if not bill.shares:
        return [ShareInput(member_id=member_id, weight=1) for member_id in active_member_ids]
    weights = [share["weight"] for share in bill.shares]
    if bill.split_mode is SplitMode.CUSTOM:
        weights = allocate_amount(bill.amount, weights, weights.index(max(weights)))
    return [
        ShareInput(member_id=share["member_id"], weight=weight)
        for share, weight in zip(bill.shares, weights, strict=True)
        if weight
    ]
