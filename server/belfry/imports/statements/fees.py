"""Decides whether a statement's fees are charged on top of its amounts, or are already part of them."""

from dataclasses import dataclass

from belfry.imports.statements import vocabulary
from belfry.imports.statements.amount_columns import AmountColumns
from belfry.imports.statements.balances import Values, merge_values, read_sample_values
from belfry.imports.statements.structure import Column


@dataclass(frozen=True)
class FeeProposal:
    column: Column | None = None
    """None unless its values are added to the amounts."""
    is_certain: bool = True


def propose_fee_column(columns: list[Column], amounts: AmountColumns, currency: str) -> FeeProposal:
    values = read_sample_values(columns, currency)
    amount_values = [values[column] for column in values if column in (amounts.amount, amounts.credit)]
    other_columns = [column for column in values if column not in (amounts.amount, amounts.credit)]
    fee_column = next((column for column in other_columns if column.has_hint(vocabulary.FEE_HEADER)), None)
    if fee_column is None:
        return FeeProposal()
    balances = next(
        (values[column] for column in other_columns if column.has_hint(vocabulary.BALANCE_HEADER)), []
    )
    outcomes = _list_outcomes(merge_values(amount_values[0], amount_values[-1]), values[fee_column], balances)
    if len(outcomes) == 1:
        return FeeProposal(fee_column if True in outcomes else None)
    # A header such as "Total fees" usually itemizes the amount.
    is_added = not fee_column.has_hint(vocabulary.TOTAL_HEADER)
    return FeeProposal(fee_column if is_added else None, is_certain=not any(values[fee_column]))


def _list_outcomes(amounts: Values, fees: Values, balances: Values) -> set[bool]:
    """Return True for a row whose balance changed by amount and fee, and False if by the amount alone.

    The preceding balance can be in any row, because a file may interleave several currencies.
    """
    outcomes = set()
    for amount, fee, balance in zip(amounts, fees, balances, strict=False):
        if not fee or amount is None or balance is None:
            continue
        changes = {abs(balance - other) for other in balances if other is not None}
        if amount == 0 or changes & {abs(amount + fee), abs(amount - fee)}:
            outcomes.add(True)
        if amount != 0 and abs(amount) in changes:
            outcomes.add(False)
    return outcomes
