"""Reads the rows of a bank or card statement. Every row below the header is either read or listed."""

import re
from dataclasses import dataclass
from decimal import Decimal
from itertools import zip_longest

from belfry.imports.questions import ImportQuestion
from belfry.imports.reading.amounts import AmountText, convert_to_minor_units, find_currency, parse_amount
from belfry.imports.reading.table import TableRow
from belfry.imports.reading.text import normalize_text, shorten_text
from belfry.imports.rows import (
    MAX_NOTE_LENGTH,
    MoneyRow,
    RowKind,
    RowProblem,
    RowStatus,
    SkippedRow,
    SkippedRowError,
    build_skipped_row,
    compute_fingerprint,
)
from belfry.imports.statements import vocabulary
from belfry.imports.statements.directions import SpendingSign, normalize_direction
from belfry.imports.statements.layout import Layout, LayoutChoices, ReadingDefaults, resolve_layout
from belfry.imports.statements.structure import (
    PLACEHOLDERS,
    Column,
    Structure,
    find_structure,
    is_pending_word,
    is_transaction,
)
from belfry.money.expenses.schemas import MAX_AMOUNT

EXPECTED_SKIP_REASONS = {RowProblem.PENDING, RowProblem.NOT_A_TRANSACTION}
PHRASE_PATTERN = re.compile(r"[^\W\d]{2} [^\W\d]{2}")


@dataclass(frozen=True)
class Statement:
    layout: Layout
    columns: list[Column]
    rows: list[MoneyRow]
    skipped_rows: list[SkippedRow]

    @property
    def questions(self) -> list[ImportQuestion]:
        """Proposed columns that cannot read many of the rows are probably wrong."""
        unreadable_count = sum(row.reason not in EXPECTED_SKIP_REASONS for row in self.skipped_rows)
        if self.layout.choices.roles is None and unreadable_count > len(self.rows):
            return list(dict.fromkeys([ImportQuestion.COLUMNS, *self.layout.questions]))
        return self.layout.questions


def read_statement(
    table_rows: list[TableRow], choices: LayoutChoices, defaults: ReadingDefaults
) -> Statement:
    structure = find_structure(table_rows)
    layout = resolve_layout(structure, choices, defaults)
    column_count = _count_expected_columns(structure)
    rows = []
    skipped_rows = [
        build_skipped_row(row, RowProblem.NOT_A_TRANSACTION)
        for row in structure.title_rows
        if is_transaction(row)
    ]
    for row in _join_continued_rows(structure.body, layout):
        try:
            rows.append(_read_row(row, layout, column_count))
        except SkippedRowError as error:
            skipped_rows.append(build_skipped_row(row, error.reason))
    return Statement(layout, structure.columns, rows, skipped_rows)


def _count_expected_columns(structure: Structure) -> int | None:
    """A row that is wider than the header has an unquoted separator, unless most rows are."""
    if structure.header is None:
        return None
    count = len(structure.header.cells)
    wider_count = sum(len(row.cells) > count for row in structure.body)
    return count if wider_count < len(structure.body) / 2 else None


def _join_continued_rows(rows: list[TableRow], layout: Layout) -> list[TableRow]:
    """Append a row that has only text to the transaction directly above it."""
    roles = layout.roles
    joined_rows: list[TableRow] = []
    previous_number = 0
    for row in rows:
        is_continuation = (
            joined_rows
            and row.number == previous_number + 1
            and joined_rows[-1].get_cell(roles.date)
            and not row.get_cell(roles.date)
            and (row.get_cell(roles.description) or row.get_cell(roles.details))
            and not any(
                parse_amount(cell) for index, cell in enumerate(row.cells) if index != roles.description
            )
        )
        if is_continuation:
            pairs = zip_longest(joined_rows[-1].cells, row.cells, fillvalue="")
            cells = [f"{upper} {lower}".strip()[: MAX_NOTE_LENGTH + 1] for upper, lower in pairs]
            joined_rows[-1] = TableRow(joined_rows[-1].number, cells)
        else:
            joined_rows.append(row)
        previous_number = row.number
    return joined_rows


def _read_row(row: TableRow, layout: Layout, column_count: int | None) -> MoneyRow:
    description = _read_description(row, layout)
    date_text = row.get_cell(layout.roles.date)
    day = layout.dates.dates_by_text.get(date_text)
    if _is_pending(row, layout):
        raise SkippedRowError(RowProblem.PENDING)
    name = row.get_cell(layout.roles.description) or description
    may_be_purchase = (
        day is not None and normalize_text(name) in vocabulary.SUMMARY_SHOP_NAMES and _has_amount(row, layout)
    )
    is_summary = _is_summary(name)
    if (is_summary and not may_be_purchase) or (
        day is None and (_is_summary(date_text) or not _has_amount(row, layout))
    ):
        raise SkippedRowError(RowProblem.NOT_A_TRANSACTION)
    # An unquoted 1,234.50 becomes two cells.
    if column_count and len(row.cells) > column_count and parse_amount(row.get_cell(layout.roles.amount + 1)):
        raise SkippedRowError(RowProblem.EXTRA_CELLS)
    if day is None:
        raise SkippedRowError(RowProblem.INVALID_DATE)
    spent, symbol = _read_spent_amount(row, layout)
    if fee := _read_cell(row, layout.roles.fee, layout):
        spent += abs(fee.values[layout.decimal_separator])
    currency = find_currency(
        row.get_cell(layout.currency_index) or symbol or layout.currency, layout.currency
    )
    if currency is None:
        raise SkippedRowError(RowProblem.INVALID_CURRENCY)
    amount = convert_to_minor_units(spent, currency)
    if amount == 0 or abs(amount) > MAX_AMOUNT:
        raise SkippedRowError(RowProblem.INVALID_AMOUNT if spent else RowProblem.NOT_A_TRANSACTION)
    return MoneyRow(
        number=row.number,
        kind=RowKind.EXPENSE,
        description=description,
        fingerprint=compute_fingerprint(description, day, amount, currency),
        status=RowStatus.POSSIBLE_SUMMARY if is_summary else _classify_row(row, description, amount),
        date=day,
        amount=amount,
        currency=currency,
    )


def _is_pending(row: TableRow, layout: Layout) -> bool:
    """A shop can have the name of a pending state, and the details can repeat that name."""
    name = row.get_cell(layout.roles.description).casefold()
    name_indexes = (layout.roles.description, layout.roles.details)
    return vocabulary.PENDING_TEXT.match(name) is not None or any(
        (is_pending_word(cell) or vocabulary.DECLINED_STATUS.match(cell.casefold()))
        and not (index in name_indexes and cell.casefold() == name)
        for index, cell in enumerate(row.cells)
    )


def _classify_row(row: TableRow, description: str, amount: int) -> RowStatus:
    if amount < 0:
        return RowStatus.CREDIT
    has_transfer_type = any(cell.casefold() in vocabulary.OWN_TRANSFER_TYPES for cell in row.cells)
    if has_transfer_type or vocabulary.OWN_TRANSFER_TEXT.search(normalize_text(description)):
        return RowStatus.OWN_TRANSFER
    return RowStatus.NEW


def _is_summary(text: str) -> bool:
    return vocabulary.SUMMARY_TEXT.search(normalize_text(text)) is not None


def _has_amount(row: TableRow, layout: Layout) -> bool:
    return any(
        layout.amounts_by_text.get(row.get_cell(index))
        for index in (layout.roles.amount, layout.roles.credit)
    )


def _read_description(row: TableRow, layout: Layout) -> str:
    description, details = row.get_cell(layout.roles.description), row.get_cell(layout.roles.details)
    if description and description.casefold() in details.casefold():
        details = ""
    # A leading apostrophe only tells a spreadsheet that the cell is text.
    parts = [part.removeprefix("'") for part in (description, details) if part and part not in PLACEHOLDERS]
    if not parts and layout.roles.description is not None:
        parts = [cell for cell in row.cells if PHRASE_PATTERN.search(cell)]
    return shorten_text(" · ".join(parts), MAX_NOTE_LENGTH)


def _read_spent_amount(row: TableRow, layout: Layout) -> tuple[Decimal, str]:
    """Return the amount, which is negative for a credit, and the currency symbol in its cell."""
    roles, separator = layout.roles, layout.decimal_separator
    amount, credit = _read_cell(row, roles.amount, layout), _read_cell(row, roles.credit, layout)
    if credit and credit.values[separator]:
        if amount and amount.values[separator]:
            raise SkippedRowError(RowProblem.UNKNOWN_DIRECTION)
        return -abs(credit.values[separator]), credit.symbol
    if amount is None:
        fee = _read_cell(row, roles.fee, layout)
        if fee and fee.values[separator]:
            return Decimal(0), fee.symbol
        raise SkippedRowError(RowProblem.INVALID_AMOUNT)
    magnitude = abs(amount.values[separator])
    return magnitude if _is_spending(row, amount, layout) else -magnitude, amount.symbol


def _read_cell(row: TableRow, index: int | None, layout: Layout) -> AmountText | None:
    text = row.get_cell(index)
    if not text or text in PLACEHOLDERS:
        return None
    amount = layout.amounts_by_text.get(text)
    if amount is None or layout.decimal_separator not in amount.values:
        raise SkippedRowError(RowProblem.INVALID_AMOUNT)
    return amount


def _is_spending(row: TableRow, amount: AmountText, layout: Layout) -> bool:
    is_negative = amount.values[layout.decimal_separator] < 0
    if layout.roles.direction is not None:
        direction = normalize_direction(row.get_cell(layout.roles.direction))
        if direction not in layout.spending_by_direction:
            raise SkippedRowError(RowProblem.UNKNOWN_DIRECTION)
        is_reversal = is_negative and layout.spending_sign is SpendingSign.POSITIVE
        return layout.spending_by_direction[direction] and not is_reversal
    if amount.is_marked_credit is not None:
        return not amount.is_marked_credit
    if amount.has_plus_sign and layout.is_plus_credit:
        return False
    return is_negative == (layout.spending_sign is SpendingSign.NEGATIVE)
