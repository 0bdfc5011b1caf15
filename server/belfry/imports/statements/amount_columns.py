"""Proposes the column of a statement's amounts, or its pair of debit and credit columns."""

import re
from dataclasses import dataclass, field, replace
from decimal import Decimal
from itertools import pairwise

from belfry.core.schemas import CURRENCY_CODES
from belfry.imports.reading.amounts import list_currencies
from belfry.imports.reading.table import UnreadableFileError
from belfry.imports.statements import vocabulary
from belfry.imports.statements.balances import Values, find_balance_changes, merge_values, read_sample_values
from belfry.imports.statements.structure import Column, list_row_texts

MIN_COVERED_SHARE = 0.7
MONEY_HEADERS = (vocabulary.AMOUNT_HEADER, vocabulary.DEBIT_HEADER, vocabulary.CREDIT_HEADER)
HEADER_CURRENCY_PATTERN = re.compile(r"\b[A-Z]{3}\b|[A-Z]{0,2}\$|[€£¥₹₽円元원]|zł|Kč|(?i:\beuro)")


@dataclass(frozen=True)
class AmountColumns:
    amount: Column
    """Holds only the debits if `credit` is set."""
    credit: Column | None = None
    is_certain: bool = True
    balance_changes: dict[int, Decimal] = field(default_factory=dict)
    """By sample index. Empty without a running balance that these columns explain."""


def find_header_symbol(header: str) -> str:
    return next(filter(list_currencies, HEADER_CURRENCY_PATTERN.findall(header)), "")


def propose_amount_columns(columns: list[Column], currency: str) -> AmountColumns:
    values = read_sample_values(columns, currency)
    if not values:
        raise UnreadableFileError("no column consists of amounts")
    candidates = _list_candidates(values)
    singles = [
        _attach_balance(AmountColumns(column), values)
        for column in candidates
        if _covers_rows(values[column])
    ]
    named_singles = [single for single in singles if _is_named_amount(single.amount)]
    named_pair = _find_named_pair(columns, candidates)
    if named_singles:
        shop_amount, _shop_currency = find_shop_columns(columns) or (None, None)
        named_singles.sort(key=lambda single: single.amount is shop_amount)
        single = _choose_single(named_singles, values)
        return named_pair if named_pair and _is_unsigned_copy(single.amount, named_pair, values) else single
    if pair := named_pair or _find_exclusive_pair(columns, candidates, values):
        return pair
    return (
        _choose_single(singles, values)
        if singles
        else AmountColumns(candidates[0], is_certain=len(candidates) == 1)
    )


def find_shop_columns(columns: list[Column]) -> tuple[Column, Column] | None:
    """Return the shop's amount and its currency, if another amount has the same header.

    An account has one currency, so the shop's amount is the one beside a column of several.
    """
    amounts = [column for column in columns if column.is_numeric and _is_named_amount(column)]
    codes = next((column for column in columns if len(set(column.cells) & set(CURRENCY_CODES)) > 1), None)
    if codes is None or len(amounts) != 2 or amounts[0].header != amounts[1].header:
        return None
    return min(amounts, key=lambda column: abs(column.index - codes.index)), codes


def _list_candidates(values: dict[Column, Values]) -> list[Column]:
    """Drop balances, identifiers, fees and the like, each only while another numeric column remains."""

    def is_balance(column: Column) -> bool:
        if column.has_hint(vocabulary.BALANCE_HEADER, *MONEY_HEADERS):
            return column.has_hint(vocabulary.BALANCE_HEADER)
        others = [values[other] for other in values if other is not column]
        merged_pairs = [merge_values(first, second) for first, second in pairwise(others)]
        return any(find_balance_changes(values[column], amounts) for amounts in others + merged_pairs)

    def is_identifier(column: Column) -> bool:
        return column.has_hint(vocabulary.IDENTIFIER_HEADER) and not column.has_hint(*MONEY_HEADERS)

    def is_secondary(column: Column) -> bool:
        return column.has_hint(
            vocabulary.FOREIGN_HEADER, vocabulary.SECONDARY_AMOUNT_HEADER, vocabulary.FEE_HEADER
        )

    def is_constant(column: Column) -> bool:
        return len(column.cells) > 2 and len(set(column.cells)) == 1 and not column.has_hint(*MONEY_HEADERS)

    def is_unexplained_integer(column: Column) -> bool:
        return (
            all(amount and amount.is_bare_integer for amount in column.amounts)
            and all(values[column])
            and not column.has_hint(*MONEY_HEADERS)
            and not _attach_balance(AmountColumns(column), values).balance_changes
        )

    candidates = list(values)
    for is_excluded in (is_identifier, is_balance, is_secondary, is_unexplained_integer, is_constant):
        candidates = [column for column in candidates if not is_excluded(column)] or candidates
    return candidates


def _is_named_debit(column: Column) -> bool:
    return column.has_hint(vocabulary.DEBIT_HEADER) and not column.has_hint(vocabulary.CREDIT_HEADER)


def _is_named_credit(column: Column) -> bool:
    return column.has_hint(vocabulary.CREDIT_HEADER) and not column.has_hint(vocabulary.DEBIT_HEADER)


def _is_named_amount(column: Column) -> bool:
    return column.has_hint(*MONEY_HEADERS) and not _is_named_debit(column) and not _is_named_credit(column)


def _choose_single(singles: list[AmountColumns], values: dict[Column, Values]) -> AmountColumns:
    """Of an amount in the shop's currency and one in the account's, prefer the second."""
    preferred = (
        [single for single in singles if single.balance_changes]
        or [single for single in singles if single.amount.has_hint(vocabulary.BILLED_HEADER)]
        or [single for single in singles if find_header_symbol(single.amount.header)]
        or singles
    )
    best = max(preferred, key=lambda single: len(single.balance_changes))
    magnitudes = {tuple(abs(value or 0) for value in values[single.amount]) for single in preferred}
    # A statement that leaves out transactions has a balance which its amounts do not explain.
    signed = [single for single in preferred if any(value and value < 0 for value in values[single.amount])]
    return replace(best, is_certain=bool(best.balance_changes) or len(magnitudes) == 1 or signed == [best])


def _find_named_pair(columns: list[Column], candidates: list[Column]) -> AmountColumns | None:
    """Either column is empty in a statement that has no such transaction."""
    usable = [*candidates, *(column for column in columns if not column.filled_cells)]
    debit = next(filter(_is_named_debit, usable), None)
    credit = next(filter(_is_named_credit, usable), None)
    return AmountColumns(debit, credit) if debit and credit and {debit, credit} & set(candidates) else None


def _is_unsigned_copy(column: Column, pair: AmountColumns, values: dict[Column, Values]) -> bool:
    """Return True if `column` repeats both the debits and the credits of `pair` as positive amounts."""
    if pair.amount not in values or pair.credit not in values:
        return False
    merged_values = merge_values(values[pair.amount], values[pair.credit])
    return [value and abs(value) for value in merged_values] == values[column]


def _find_exclusive_pair(
    columns: list[Column], candidates: list[Column], values: dict[Column, Values]
) -> AmountColumns | None:
    for first, second in pairwise(candidates):
        is_exclusive = not any(
            left and right for left, right in zip(values[first], values[second], strict=True)
        )
        are_both_used = any(values[first]) and any(values[second])
        if is_exclusive and are_both_used and _covers_rows(merge_values(values[first], values[second])):
            return _orient_pair(columns, first, second, values)
    return None


def _orient_pair(
    columns: list[Column], first: Column, second: Column, values: dict[Column, Values]
) -> AmountColumns:
    """Debits lower the balance. Without one, a salary or a refund is a credit, and most rows are debits."""
    if _is_named_debit(first) or _is_named_credit(second):
        return AmountColumns(first, second)
    if _is_named_debit(second) or _is_named_credit(first):
        return AmountColumns(second, first)
    changes = _attach_balance(AmountColumns(first, second), values).balance_changes
    if changes:
        agreeing_count = sum((change < 0) == bool(values[first][index]) for index, change in changes.items())
        return (
            AmountColumns(first, second)
            if agreeing_count > len(changes) / 2
            else AmountColumns(second, first)
        )
    is_first_fuller = sum(map(bool, values[first])) > sum(map(bool, values[second]))
    debit, credit = (first, second) if is_first_fuller else (second, first)
    income_columns = {
        debit if value else credit
        for text, value in zip(list_row_texts(columns), values[debit], strict=True)
        if vocabulary.INCOME_TEXT.search(text)
    }
    return AmountColumns(
        debit, credit, is_certain=income_columns == {credit} if income_columns else is_first_fuller
    )


def _attach_balance(columns: AmountColumns, values: dict[Column, Values]) -> AmountColumns:
    amounts = merge_values(values[columns.amount], values[columns.credit or columns.amount])
    changes = [
        find_balance_changes(balances, amounts)
        for column, balances in values.items()
        if column not in (columns.amount, columns.credit)
    ]
    return replace(columns, balance_changes=max(changes, key=len, default={}))


def _covers_rows(values: Values) -> bool:
    """An opening and a closing balance are dated rows without an amount."""
    return sum(map(bool, values)) >= max(len(values) / 2, MIN_COVERED_SHARE * (len(values) - 2))
