"""Tells a running balance from an amount: the balance changes by the amount from one row to the next."""

from collections.abc import Sequence
from decimal import Decimal
from itertools import pairwise

from belfry.imports.reading.amounts import DecimalSeparator, detect_decimal_separator
from belfry.imports.statements.structure import Column

MIN_EXPLAINED_SHARE = 0.6

Values = Sequence[Decimal | None]


def read_sample_values(columns: Sequence[Column], currency: str) -> dict[Column, Values]:
    """Return the sampled values of each numeric column."""
    numeric_columns = [column for column in columns if column.is_numeric]
    amounts = (amount for column in numeric_columns for amount in column.amounts)
    separator = detect_decimal_separator(amounts, currency) or DecimalSeparator.POINT
    return {
        column: [amount.values.get(separator) if amount else None for amount in column.amounts]
        for column in numeric_columns
    }


def merge_values(first: Values, second: Values) -> Values:
    return [left or right for left, right in zip(first, second, strict=True)]


def find_balance_changes(balances: Values, amounts: Values) -> dict[int, Decimal]:
    """Return the balance's change by the index of the amount that caused it.

    The result is empty unless `amounts` explain most changes, with either the oldest or the newest row first.
    """
    oldest_first, newest_first = {}, {}
    steps = list(pairwise((index, balance) for index, balance in enumerate(balances) if balance is not None))
    for (upper_index, upper), (lower_index, lower) in steps:
        if (amount := amounts[lower_index]) and abs(amount) == abs(lower - upper):
            oldest_first[lower_index] = lower - upper
        if (amount := amounts[upper_index]) and abs(amount) == abs(lower - upper):
            newest_first[upper_index] = upper - lower
    changes = max(oldest_first, newest_first, key=len)
    return changes if len(changes) >= MIN_EXPLAINED_SHARE * len(steps) else {}
