"""Finds a statement's header, and describes each column from a sample of its transactions."""

import re
from dataclasses import dataclass
from functools import cached_property

from belfry.imports.reading.amounts import AmountText, parse_amount
from belfry.imports.reading.dates import is_date
from belfry.imports.reading.table import TableRow, UnreadableFileError
from belfry.imports.reading.text import normalize_text, shorten_text
from belfry.imports.rows import MAX_NOTE_LENGTH
from belfry.imports.statements import vocabulary

SAMPLE_ROW_COUNT = 300
MAX_HEADER_LENGTH = 80
MIN_TYPED_SHARE = 0.6
"""The share of a column's filled cells that decides its type."""
PLACEHOLDERS = {"-", "--", "\u2013", "\u2014", "N/A", "n/a", "NA", "NULL", "null"}
HEADER_PATTERNS = [
    vocabulary.DATE_HEADER,
    vocabulary.AMOUNT_HEADER,
    vocabulary.DEBIT_HEADER,
    vocabulary.CREDIT_HEADER,
    vocabulary.BALANCE_HEADER,
    vocabulary.PAYEE_HEADER,
    vocabulary.DESCRIPTION_HEADER,
]


@dataclass(eq=False)
class Column:
    index: int
    header: str
    cells: list[str]
    """One per sampled transaction."""

    def has_hint(self, *patterns: re.Pattern[str]) -> bool:
        return any(pattern.search(normalize_text(self.header).replace("_", " ")) for pattern in patterns)

    @cached_property
    def filled_cells(self) -> list[str]:
        return [cell for cell in self.cells if cell and cell not in PLACEHOLDERS]

    @cached_property
    def date_count(self) -> int:
        return sum(map(is_date, self.filled_cells))

    @cached_property
    def amounts(self) -> list[AmountText | None]:
        return [parse_amount(cell) for cell in self.cells]

    @cached_property
    def is_dates(self) -> bool:
        booked_count = sum(not is_pending_word(cell) for cell in self.filled_cells)
        return self.date_count > 0 and self.date_count >= booked_count / 2

    @cached_property
    def is_numeric(self) -> bool:
        count = sum(amount is not None for amount in self.amounts)
        return not self.is_dates and count > 0 and count >= MIN_TYPED_SHARE * len(self.filled_cells)

    @property
    def is_text(self) -> bool:
        return bool(self.filled_cells) and not self.is_dates and not self.is_numeric


@dataclass(frozen=True)
class Structure:
    title_rows: list[TableRow]
    header: TableRow | None
    body: list[TableRow]
    columns: list[Column]


def list_row_texts(columns: list[Column]) -> list[str]:
    """Return the normalized text cells of each sampled transaction, joined."""
    text_columns = [column for column in columns if column.is_text]
    return [
        normalize_text(" ".join(column.cells[index][:MAX_NOTE_LENGTH] for column in text_columns))
        for index in range(len(columns[0].cells))
    ]


def is_pending_word(text: str) -> bool:
    return text.casefold() in vocabulary.PENDING_WORDS


def is_transaction(row: TableRow) -> bool:
    other_cells = [cell for cell in row.filled_cells if not is_date(cell) and not is_pending_word(cell)]
    return len(other_cells) < len(row.filled_cells) and any(map(parse_amount, other_cells))


def find_structure(rows: list[TableRow]) -> Structure:
    transactions = [row for row in rows[:SAMPLE_ROW_COUNT] if is_transaction(row)]
    if not transactions:
        raise UnreadableFileError(f"none of the first {SAMPLE_ROW_COUNT} rows has a date and an amount")
    header = _find_header(rows, transactions)
    header_number = header.number if header else 0
    sample = [row for row in transactions if row.number > header_number]
    column_count = max(len(row.cells) for row in [*sample, header] if row)
    columns = [
        Column(
            index,
            shorten_text(header.get_cell(index), MAX_HEADER_LENGTH) if header else "",
            [row.get_cell(index) for row in sample],
        )
        for index in range(column_count)
    ]
    return Structure(
        title_rows=[row for row in rows if row.number < header_number],
        header=header,
        body=[row for row in rows if row.number > header_number],
        columns=columns,
    )


def _find_header(rows: list[TableRow], transactions: list[TableRow]) -> TableRow | None:
    """Prefer the row with most known headings. Otherwise, take the widest text row above the data."""
    candidates = [
        row
        for row in rows
        if row.number < transactions[-1].number
        and not any(is_date(cell) or parse_amount(cell) for cell in row.cells)
    ]
    header = max(candidates, key=_count_known_headings, default=None)
    if header and _count_known_headings(header) >= 2:
        return header
    widest = max(transactions, key=lambda row: len(row.filled_cells))
    wide_rows = [
        row
        for row in candidates
        if row.number < widest.number and len(row.filled_cells) >= len(widest.filled_cells)
    ]
    return max(wide_rows, key=lambda row: len(row.filled_cells), default=None)


def _count_known_headings(row: TableRow) -> int:
    headings = [normalize_text(cell) for cell in row.filled_cells if len(cell) <= MAX_HEADER_LENGTH]
    return sum(any(pattern.search(heading) for pattern in HEADER_PATTERNS) for heading in headings)
