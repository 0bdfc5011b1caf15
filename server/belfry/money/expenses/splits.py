"""Validates an expense's cost and computes each member's part, before and after conversion."""

from collections import Counter
from collections.abc import Iterable
from decimal import Decimal
from typing import TypedDict

from belfry.core.errors import ApiError
from belfry.money.expenses.models import SplitMode, StoredPayment, StoredShare
from belfry.money.expenses.money import (
    allocate_amount,
    assign_remainder,
    convert_amount,
    convert_to_major_units,
)
from belfry.money.expenses.schemas import MAX_AMOUNT, ExpenseCost
from belfry.money.spaces.saved_splits import are_weights_valid

CUSTOM_SPLIT_TOLERANCE = Decimal("0.01")


class ComputedCost(TypedDict):
    amount: int
    currency: str
    rate: Decimal
    base_amount: int
    split_mode: SplitMode
    payments: list[StoredPayment]
    shares: list[StoredShare]


def validate_cost(cost: ExpenseCost) -> None:
    if cost.amount == 0:
        raise ApiError("invalid_amount", "amount=0", "amount")
    if cost.currency == cost.base_currency and cost.rate != 1:
        raise ApiError("invalid_rate", f"rate={cost.rate} must be 1 when currency is base_currency", "rate")
    for field, parts in (("payments", cost.payments), ("shares", cost.shares)):
        if len({part.member_id for part in parts}) < len(parts):
            raise ApiError("duplicate_member", f"{field} has a member_id more than once", field)

    paid_amounts = [payment.amount for payment in cost.payments]
    if sum(paid_amounts) != cost.amount or any(paid * cost.amount <= 0 for paid in paid_amounts):
        detail = f"payments={paid_amounts} must sum to amount={cost.amount} and have its sign"
        raise ApiError("invalid_payments", detail, "payments")
    if not _are_weights_valid(cost):
        weights = [share.weight for share in cost.shares]
        detail = f"weights={weights} are invalid for split_mode={cost.split_mode} and amount={cost.amount}"
        raise ApiError("invalid_split", detail, "shares")


def compute_cost(cost: ExpenseCost) -> ComputedCost:
    base_amount = convert_amount(cost.amount, cost.currency, cost.rate, cost.base_currency)
    if abs(base_amount) > MAX_AMOUNT:
        raise ApiError("invalid_amount", f"base_amount={base_amount} exceeds {MAX_AMOUNT}", "rate")

    paid_amounts = [payment.amount for payment in cost.payments]
    largest_payment_index = paid_amounts.index(max(paid_amounts, key=abs))
    paid_base_amounts = allocate_amount(base_amount, paid_amounts, largest_payment_index)

    remainder_index = _find_remainder_index(cost)
    owed_amounts = _compute_owed_amounts(cost, remainder_index)
    owed_base_amounts = allocate_amount(base_amount, owed_amounts, remainder_index)

    return ComputedCost(
        amount=cost.amount,
        currency=cost.currency,
        rate=cost.rate,
        base_amount=base_amount,
        split_mode=cost.split_mode,
        payments=[
            StoredPayment(member_id=str(payment.member_id), amount=payment.amount, base_amount=base)
            for payment, base in zip(cost.payments, paid_base_amounts, strict=True)
        ],
        shares=[
            StoredShare(member_id=str(share.member_id), weight=share.weight, amount=owed, base_amount=base)
            for share, owed, base in zip(cost.shares, owed_amounts, owed_base_amounts, strict=True)
        ],
    )


def sum_by_member(parts: Iterable[StoredPayment]) -> Counter[str]:
    totals: Counter[str] = Counter()
    for part in parts:
        totals[part["member_id"]] += part["base_amount"]
    return totals


def _are_weights_valid(cost: ExpenseCost) -> bool:
    weights = [share.weight for share in cost.shares]
    if cost.split_mode is SplitMode.CUSTOM:
        difference = abs(sum(weights) - abs(cost.amount))
        return convert_to_major_units(difference, cost.currency) <= CUSTOM_SPLIT_TOLERANCE
    return are_weights_valid(cost.split_mode, weights)


def _find_remainder_index(cost: ExpenseCost) -> int:
    """Return the index of the participant who paid most; the first one on a tie or if none paid."""
    paid_by_member_id = {payment.member_id: abs(payment.amount) for payment in cost.payments}
    paid_amounts = [paid_by_member_id.get(share.member_id, 0) for share in cost.shares]
    return paid_amounts.index(max(paid_amounts))


def _compute_owed_amounts(cost: ExpenseCost, remainder_index: int) -> list[int]:
    weights = [share.weight for share in cost.shares]
    if cost.split_mode is SplitMode.CUSTOM:
        parts = [-weight if cost.amount < 0 else weight for weight in weights]
        return assign_remainder(cost.amount, parts, remainder_index)
    return allocate_amount(cost.amount, weights, remainder_index)
