"""Reads Splitwise's export. Its headers are translated, so columns are read by position.

After the five fixed columns, each person has one with what they paid minus what they owe.
"""

from dataclasses import dataclass
from decimal import Decimal
from functools import partial
from itertools import takewhile

from belfry.core.schemas import CURRENCY_CODES
from belfry.imports.reading.amounts import (
    DecimalSeparator,
    convert_to_minor_units,
    parse_amount,
)
from belfry.imports.reading.dates import DateColumn, DateOrder, is_date, read_date_column
from belfry.imports.reading.table import TableRow
from belfry.imports.reading.text import MAX_NAME_LENGTH, normalize_text, shorten_text
from belfry.imports.rows import (
    MAX_NOTE_LENGTH,
    MoneyRow,
    RowKind,
    RowProblem,
    RowRemark,
    SkippedRow,
    SkippedRowError,
    build_skipped_row,
    compute_fingerprint,
)
from belfry.money.expenses.money import allocate_amount, assign_remainder, convert_to_major_units
from belfry.money.expenses.schemas import MAX_AMOUNT

DATE, DESCRIPTION, CATEGORY, COST, CURRENCY, FIRST_PERSON = range(6)
SAMPLE_ROW_COUNT = 30
PAYMENT_CATEGORIES = normalize_text(
    "payment zahlung paiement remboursement pago pagamento betaling betalning płatność pembayaran 支払い"
).split()
SETTLE_ALL_DESCRIPTION = "settle all balances"


@dataclass(frozen=True)
class SplitwiseExport:
    names: list[str]
    is_english: bool
    dates: DateColumn
    rows: list[MoneyRow]
    skipped_rows: list[SkippedRow]
    values_by_row_number: dict[int, list[Decimal]]
    """Each person's value as the file states it, before rounding."""
    totals_by_currency: dict[str, list[Decimal]]


def find_splitwise_header(rows: list[TableRow]) -> TableRow | None:
    """Return the header up to the last person, or None unless their values cancel out in most rows."""
    entries = [
        row
        for row in rows[:SAMPLE_ROW_COUNT]
        if is_date(row.get_cell(DATE)) and row.get_cell(CURRENCY).upper() in CURRENCY_CODES
    ]
    titles = [row for row in rows[:SAMPLE_ROW_COUNT] if entries and row.number < entries[0].number]
    header = next((row for row in titles if len(row.filled_cells) > FIRST_PERSON + 1), None)
    if header is None:
        return None
    person_indexes = list(
        takewhile(partial(_is_numeric_column, entries), range(FIRST_PERSON, len(header.cells)))
    )
    values = [[_parse_value(row.get_cell(index)) or 0 for index in person_indexes] for row in entries]
    sums = [sum(row_values) for row_values in values if any(row_values)]
    if not sums or sums.count(0) < len(sums) / 2:
        return None
    return TableRow(header.number, header.cells[: FIRST_PERSON + len(person_indexes)])


def read_splitwise(
    table_rows: list[TableRow], header: TableRow, locale_order: DateOrder, chosen_order: DateOrder | None
) -> SplitwiseExport:
    body = [row for row in table_rows if row.number > header.number]
    export = SplitwiseExport(
        names=[shorten_text(name, MAX_NAME_LENGTH) or "?" for name in header.cells[FIRST_PERSON:]],
        is_english=header.get_cell(CATEGORY) == "Category",
        dates=read_date_column((row.get_cell(DATE) for row in body), locale_order, chosen_order),
        rows=[],
        skipped_rows=[],
        values_by_row_number={},
        totals_by_currency={},
    )
    for row in body:
        try:
            _add_row(export, row)
        except SkippedRowError as error:
            export.skipped_rows.append(build_skipped_row(row, error.reason))
    return export


def _is_numeric_column(rows: list[TableRow], index: int) -> bool:
    cells = [cell for row in rows if (cell := row.get_cell(index))]
    return sum(_parse_value(cell) is not None for cell in cells) > len(cells) / 2


def _parse_value(text: str) -> Decimal | None:
    """Splitwise writes points. A spreadsheet that saves the file again may write commas."""
    amount = parse_amount(text or "0")
    values = amount.values if amount else {}
    return values.get(DecimalSeparator.POINT, values.get(DecimalSeparator.COMMA))


def _read_value(text: str, currency: str) -> Decimal:
    value = _parse_value(text)
    if value is None or abs(convert_to_minor_units(value, currency)) > MAX_AMOUNT:
        raise SkippedRowError(RowProblem.INVALID_AMOUNT)
    return value


def _add_row(export: SplitwiseExport, row: TableRow) -> None:
    currency = row.get_cell(CURRENCY).upper()
    if currency not in CURRENCY_CODES:
        raise SkippedRowError(RowProblem.INVALID_CURRENCY)
    values = [_read_value(row.get_cell(FIRST_PERSON + index), currency) for index in range(len(export.names))]
    if not row.get_cell(COST) and not row.get_cell(CATEGORY):
        export.totals_by_currency[currency] = values
        return
    day = export.dates.dates_by_text.get(row.get_cell(DATE))
    if day is None:
        raise SkippedRowError(RowProblem.INVALID_DATE)
    cost = convert_to_minor_units(_read_value(row.get_cell(COST), currency), currency)
    balances = _round_balances(values, currency)
    paid_amounts, owed_amounts = _recover_split(cost, balances)
    has_remark = {
        RowRemark.ESTIMATED_SPLIT: len(paid_amounts) > 1,
        RowRemark.ROUNDED: values != [convert_to_major_units(balance, currency) for balance in balances],
    }
    is_transfer = len(paid_amounts) == len(owed_amounts) == 1
    people = [export.names[index] for index in (*paid_amounts, *owed_amounts)]
    description = shorten_text(row.get_cell(DESCRIPTION), MAX_NOTE_LENGTH)
    export.values_by_row_number[row.number] = values
    export.rows.append(
        MoneyRow(
            number=row.number,
            kind=RowKind.SETTLEMENT
            if is_transfer and cost > 0 and _is_payment(row, people, export.is_english)
            else RowKind.EXPENSE,
            description=description,
            # A later export can have other names and more people.
            fingerprint=compute_fingerprint(description, day, cost, currency, sorted(filter(None, balances))),
            remarks=[remark for remark in has_remark if has_remark[remark]],
            date=day,
            amount=cost,
            currency=currency,
            paid_amounts=paid_amounts,
            owed_amounts=owed_amounts,
            source_category=row.get_cell(CATEGORY),
        )
    )


def _round_balances(values: list[Decimal], currency: str) -> list[int]:
    """Splitwise gives every currency two decimals. The largest creditor takes the rounding difference."""
    if sum(values) != 0:
        raise SkippedRowError(RowProblem.UNBALANCED)
    balances = [convert_to_minor_units(value, currency) for value in values]
    return assign_remainder(0, balances, values.index(max(values)))


def _recover_split(cost: int, balances: list[int]) -> tuple[dict[int, int], dict[int, int]]:
    """Return what each person paid and owes. Several payers are assumed to have equal shares of their own."""
    if cost == 0:
        raise SkippedRowError(RowProblem.INVALID_AMOUNT)
    payer_indexes = [index for index, balance in enumerate(balances) if balance * cost > 0]
    if not payer_indexes:
        raise SkippedRowError(RowProblem.NO_PAYER)
    owed_amounts = {index: -balance for index, balance in enumerate(balances) if balance * cost < 0}
    payers_total = cost - sum(owed_amounts.values())
    if payers_total * cost < 0:
        raise SkippedRowError(RowProblem.UNBALANCED)
    own_shares = dict(
        zip(payer_indexes, allocate_amount(payers_total, [1] * len(payer_indexes), 0), strict=True)
    )
    paid_amounts = {index: balances[index] + share for index, share in own_shares.items()}
    return paid_amounts, {index: owed for index, owed in sorted((owed_amounts | own_shares).items()) if owed}


def _is_payment(row: TableRow, names: list[str], is_english: bool) -> bool:
    """An expense that one person paid wholly for another has the same values as a repayment.

    `PAYMENT_CATEGORIES` lacks some languages, so in a translated file the two names are evidence too.
    """
    description = normalize_text(row.get_cell(DESCRIPTION))
    return (
        normalize_text(row.get_cell(CATEGORY)) in PAYMENT_CATEGORIES
        or description == SETTLE_ALL_DESCRIPTION
        or (
            not is_english
            and description.startswith(normalize_text(names[0]).partition(" ")[0])
            and normalize_text(names[1]).partition(" ")[0] in description.split()[1:]
        )
    )
