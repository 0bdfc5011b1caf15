"""Proposes the roles of a statement's columns from their contents. Headers only rank the columns that fit."""

import re
from typing import Annotated

from pydantic import Field

from belfry.core.schemas import CURRENCY_CODES, RequestSchema
from belfry.imports.reading.amounts import AmountText
from belfry.imports.reading.table import MAX_COLUMN_COUNT, UnreadableFileError
from belfry.imports.statements import vocabulary
from belfry.imports.statements.amount_columns import AmountColumns, find_shop_columns
from belfry.imports.statements.directions import find_direction_column
from belfry.imports.statements.structure import MIN_TYPED_SHARE, Column

WORD_PATTERN = re.compile(r"\b[^\W\d_]{2,}\b")

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class ColumnRoles(RequestSchema):
    date: ColumnIndex
    description: ColumnIndex | None
    details: ColumnIndex | None
    amount: ColumnIndex = Field(description="Holds only the debits if credit is set.")
    credit: ColumnIndex | None
    direction: ColumnIndex | None = Field(description="Marks each unsigned amount as a debit or a credit.")
    fee: ColumnIndex | None = Field(None, description="Is charged on top of the amount.")


def propose_roles(columns: list[Column], amounts: AmountColumns, fee: Column | None) -> ColumnRoles:
    direction = find_direction_column(columns, amounts)
    description, details = _find_text_columns([column for column in columns if column is not direction])
    return ColumnRoles(
        date=_find_date_column(columns).index,
        description=description.index if description else None,
        details=details.index if details else None,
        amount=amounts.amount.index,
        credit=amounts.credit.index if amounts.credit else None,
        direction=direction.index if direction else None,
        fee=fee.index if fee else None,
    )


def find_currency_index(columns: list[Column], amount_index: int) -> int | None:
    """Return the index of the column of currency codes that is nearest to the amount, preferably after it."""
    if _has_only_shop_currency(columns, columns[amount_index]):
        return None
    shop_amount, shop_currency = find_shop_columns(columns) or (None, None)
    indexes = [
        column.index
        for column in columns
        if _is_currency_column(column)
        and (column is not shop_currency or columns[amount_index] is shop_amount)
        and not column.has_hint(vocabulary.FOREIGN_HEADER, vocabulary.SECONDARY_AMOUNT_HEADER)
    ]
    return min(indexes, key=lambda index: (abs(index - amount_index), -index), default=None)


def _has_only_shop_currency(columns: list[Column], amount_column: Column) -> bool:
    """A card can list the shop's amount with its currency, and the billed amount without one."""
    is_billed = amount_column.has_hint(vocabulary.BILLED_HEADER)
    has_shop_amount = any(
        column.has_hint(vocabulary.AMOUNT_HEADER)
        and (is_billed or column.has_hint(vocabulary.FOREIGN_HEADER))
        and any(map(_is_other_plain_amount, column.amounts, amount_column.amounts))
        for column in columns
    )
    code_columns = [column for column in columns if any(cell in CURRENCY_CODES for cell in column.cells)]
    return (
        has_shop_amount and len(code_columns) == 1 and not code_columns[0].has_hint(vocabulary.BILLED_HEADER)
    )


def _is_other_plain_amount(amount: AmountText | None, billed_amount: AmountText | None) -> bool:
    if amount is None or billed_amount is None or amount.symbol:
        return False
    return abs(amount.min_value) not in (0, *map(abs, billed_amount.values.values()))


def _is_currency_column(column: Column) -> bool:
    return sum(cell.upper() in CURRENCY_CODES for cell in column.cells) >= MIN_TYPED_SHARE * len(column.cells)


def _find_date_column(columns: list[Column]) -> Column:
    candidates = [column for column in columns if column.is_dates]
    if not candidates:
        raise UnreadableFileError("no column consists of dates")
    # A sort code such as 20-11-26 looks like a date that never changes.
    return max(
        candidates,
        key=lambda column: (
            len(column.filled_cells) >= MIN_TYPED_SHARE * len(column.cells),
            column.has_hint(vocabulary.DATE_HEADER) or len(set(column.cells)) > 1,
            not column.has_hint(vocabulary.SECONDARY_DATE_HEADER),
        ),
    )


def _find_text_columns(columns: list[Column]) -> tuple[Column | None, Column | None]:
    """Return the description, and a second column if its header says that it describes payments too."""
    candidates = [column for column in columns if column.is_text and not _is_currency_column(column)]
    candidates.sort(
        key=lambda column: (_rank_text_header(column), _count_distinct_words(column)), reverse=True
    )
    details = (
        column
        for column in candidates[1:]
        if _rank_text_header(column) > 0 and not column.has_hint(vocabulary.PAYEE_HEADER)
    )
    return next(iter(candidates), None), next(details, None)


def _rank_text_header(column: Column) -> int:
    if column.has_hint(vocabulary.OWN_DETAILS_HEADER) or not _count_distinct_words(column):
        return -1
    patterns = (vocabulary.MEMO_HEADER, vocabulary.DESCRIPTION_HEADER, vocabulary.PAYEE_HEADER)
    return max(
        (rank for rank, pattern in enumerate(patterns, start=1) if column.has_hint(pattern)), default=0
    )


def _count_distinct_words(column: Column) -> int:
    return len(set(WORD_PATTERN.findall(" ".join(column.filled_cells))))
