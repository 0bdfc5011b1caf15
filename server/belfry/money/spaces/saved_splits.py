"""A split that is kept for later expenses: a space's default, or a bill's."""

from collections.abc import Sequence
from enum import StrEnum
from typing import TypedDict

from belfry.core.errors import ApiError

FULL_PERCENT_WEIGHT = 10_000


class SplitMode(StrEnum):
    EQUAL = "equal"
    PERCENT = "percent"
    CUSTOM = "custom"
    SHARES = "shares"


class SavedShare(TypedDict):
    member_id: str
    weight: int


def are_weights_valid(split_mode: SplitMode, weights: Sequence[int]) -> bool:
    """Check the conditions that do not depend on an amount."""
    if split_mode is SplitMode.EQUAL:
        return sum(weights) == len(weights)
    return sum(weights) == FULL_PERCENT_WEIGHT if split_mode is SplitMode.PERCENT else bool(weights)


def validate_saved_split(split_mode: SplitMode, shares: Sequence[SavedShare], field: str) -> None:
    if len({share["member_id"] for share in shares}) < len(shares):
        raise ApiError("duplicate_member", f"{field} has a member_id more than once", field)
    weights = [share["weight"] for share in shares]
    if not are_weights_valid(split_mode, weights):
        raise ApiError("invalid_split", f"weights={weights} are invalid for split_mode={split_mode}", field)
