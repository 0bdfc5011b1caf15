"""Combines what a statement's contents show with what the user has chosen, now or for an earlier file."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated

from pydantic import Field, StringConstraints

from belfry.core.errors import ApiError
from belfry.core.schemas import CURRENCY_CODES, CurrencyCode, Line, RequestSchema
from belfry.imports.questions import ImportQuestion
from belfry.imports.reading.amounts import (
    AmountText,
    DecimalSeparator,
    detect_decimal_separator,
    find_currency,
    list_currencies,
    parse_amount,
)
from belfry.imports.reading.dates import DateColumn, DateOrder, read_date_column
from belfry.imports.reading.text import normalize_text
from belfry.imports.rows import compute_digest
from belfry.imports.statements import vocabulary
from belfry.imports.statements.amount_columns import AmountColumns, find_header_symbol, propose_amount_columns
from belfry.imports.statements.columns import ColumnRoles, find_currency_index, propose_roles
from belfry.imports.statements.directions import (
    SpendingSign,
    is_credit_word,
    is_direction_certain,
    is_direction_guessed,
    marks_credits_with_plus,
    normalize_direction,
    propose_spending_sign,
    read_directions,
)
from belfry.imports.statements.fees import propose_fee_column
from belfry.imports.statements.structure import Column, Structure

MAX_DIRECTION_COUNT = 20
MAX_DIRECTION_LENGTH = 60

Direction = Annotated[Line, StringConstraints(max_length=MAX_DIRECTION_LENGTH)]


class LayoutChoices(RequestSchema):
    """A null field is proposed from the file."""

    roles: ColumnRoles | None = None
    spending_sign: SpendingSign | None = None
    spending_by_direction: dict[Direction, bool] | None = Field(None, max_length=MAX_DIRECTION_COUNT)
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    currency: CurrencyCode | None = None


@dataclass(frozen=True)
class ReadingDefaults:
    currency: str
    date_order: DateOrder
    saved_choices: Mapping[str, LayoutChoices]
    """By `Layout.key`."""


@dataclass(frozen=True)
class GuessedDirection:
    """A value of the direction column whose meaning the file does not show."""

    key: str
    """The key in `LayoutChoices.spending_by_direction`."""
    text: str
    is_spending: bool


@dataclass(frozen=True)
class Layout:
    key: str
    """Equal for two statements of the same bank."""
    choices: LayoutChoices
    questions: list[ImportQuestion]
    roles: ColumnRoles
    dates: DateColumn
    amounts_by_text: Mapping[str, AmountText | None]
    decimal_separator: DecimalSeparator
    spending_sign: SpendingSign
    spending_by_direction: Mapping[str, bool]
    guessed_directions: list[GuessedDirection]
    is_plus_credit: bool
    currency: str
    currency_index: int | None
    is_currency_assumed: bool
    is_remembered: bool


def resolve_layout(structure: Structure, choices: LayoutChoices, defaults: ReadingDefaults) -> Layout:
    columns = structure.columns
    proposal = propose_amount_columns(columns, defaults.currency)
    has_balance = bool(proposal.balance_changes) or any(
        column.has_hint(vocabulary.BALANCE_HEADER) and set(column.filled_cells) - {"0"} for column in columns
    )
    fees = propose_fee_column(columns, proposal, defaults.currency)
    proposed_roles = propose_roles(columns, proposal, fees.column)
    key = _compute_key(columns, _detect_sign(columns, proposed_roles, has_balance), proposed_roles.direction)
    saved_choices = defaults.saved_choices.get(key, LayoutChoices())
    # Two accounts at one bank share a layout, but not a currency.
    own_currency = (
        choices.currency or _find_title_currency(structure) or saved_choices.currency or defaults.currency
    )
    are_roles_confirmed = choices.roles is not None
    choices = saved_choices.model_copy(update={name: value for name, value in choices if value is not None})

    roles = choices.roles or proposed_roles
    _validate_roles(roles, len(columns))
    amount_column = columns[roles.amount]
    texts = dict.fromkeys(
        row.get_cell(index) for row in structure.body for index in (roles.amount, roles.credit, roles.fee)
    )
    amounts_by_text = {text: parse_amount(text) for text in texts}
    symbol = _find_symbol(amount_column)
    currency = find_currency(symbol, own_currency) or own_currency
    is_symbol_exact = len(list_currencies(symbol)) == 1
    currency_index = None if is_symbol_exact else find_currency_index(columns, roles.amount)
    separator = detect_decimal_separator(amounts_by_text.values(), currency) or choices.decimal_separator
    sign = choices.spending_sign or _detect_sign(columns, roles, has_balance)
    are_roles_certain = (
        proposal.is_certain
        and fees.is_certain
        and (roles.direction is None or is_direction_certain(columns[roles.direction], proposal))
    )
    spending_by_direction, guessed_directions = (
        ({}, [])
        if roles.direction is None
        else _resolve_directions(columns[roles.direction], proposal, choices)
    )
    are_saved_roles_sufficient = saved_choices.roles is not None and all(
        direction.key in (choices.spending_by_direction or {}) for direction in guessed_directions
    )
    is_open = {
        ImportQuestion.COLUMNS: not (are_roles_certain or are_roles_confirmed or are_saved_roles_sufficient),
        ImportQuestion.SPENDING_SIGN: sign is None,
        ImportQuestion.DECIMAL_SEPARATOR: separator is None,
    }
    return Layout(
        key=key,
        choices=choices,
        questions=[question for question in is_open if is_open[question]],
        roles=roles,
        dates=read_date_column(
            (row.get_cell(roles.date) for row in structure.body), defaults.date_order, choices.date_order
        ),
        amounts_by_text=amounts_by_text,
        decimal_separator=separator or DecimalSeparator.POINT,
        spending_sign=sign or SpendingSign.NEGATIVE,
        spending_by_direction=spending_by_direction,
        guessed_directions=guessed_directions,
        is_plus_credit=marks_credits_with_plus(list(amounts_by_text.values())),
        currency=currency,
        currency_index=currency_index,
        is_currency_assumed=not is_symbol_exact and currency_index is None,
        is_remembered=key in defaults.saved_choices,
    )


def _validate_roles(roles: ColumnRoles, column_count: int) -> None:
    for role, index in roles:
        if index is not None and index >= column_count:
            raise ApiError(
                "invalid_column", f"{role}={index} is not below column_count={column_count}", "roles"
            )


def _resolve_directions(
    column: Column, amounts: AmountColumns, choices: LayoutChoices
) -> tuple[dict[str, bool], list[GuessedDirection]]:
    """Return whether each normalized value of `column` means spending, and the guessed values."""
    spending_by_direction = read_directions(column, amounts)
    if not is_direction_guessed(column, amounts):
        return spending_by_direction, []
    spending_by_direction |= choices.spending_by_direction or {}
    texts_by_key = {normalize_direction(cell): cell for cell in column.cells}
    guessed_directions = [
        GuessedDirection(key, text, spending_by_direction[key])
        for key, text in texts_by_key.items()
        if len(key) <= MAX_DIRECTION_LENGTH
    ]
    return spending_by_direction, guessed_directions[:MAX_DIRECTION_COUNT]


def _detect_sign(columns: list[Column], roles: ColumnRoles, has_balance: bool) -> SpendingSign | None:
    """With a credit or direction column, this is the usual sign of a debit. The other sign reverses one."""
    amount_column = columns[roles.amount]
    if roles.credit is None and roles.direction is None:
        return propose_spending_sign(columns, amount_column, has_balance)
    values = [
        amount.min_value
        for index, amount in enumerate(amount_column.amounts)
        if amount and (roles.direction is None or not is_credit_word(columns[roles.direction].cells[index]))
    ]
    is_negative = sum(value < 0 for value in values) > sum(value > 0 for value in values)
    return SpendingSign.NEGATIVE if is_negative else SpendingSign.POSITIVE


def _compute_key(columns: list[Column], sign: SpendingSign | None, direction_index: int | None) -> str:
    """`sign` separates a bank from a card that has the same columns.

    `direction_index` separates a file with unsigned credits from one without, whose roles would hide them.
    """
    names = [normalize_text(column.header) or (column.is_dates, column.is_numeric) for column in columns]
    return compute_digest(names, sign, direction_index)


def _find_symbol(amount_column: Column) -> str:
    cell_symbols = (amount.symbol for amount in amount_column.amounts if amount and amount.symbol)
    return find_header_symbol(amount_column.header) or next(cell_symbols, "")


def _find_title_currency(structure: Structure) -> str | None:
    """Find a title such as "Currency:;CHF" or "Balance:;1.234,00 EUR". A bare ALL is a filter."""
    cells = (cell for row in structure.title_rows for cell in row.filled_cells if cell != "ALL")
    symbols = (amount.symbol if (amount := parse_amount(cell)) else cell for cell in cells)
    return next((symbol for symbol in symbols if symbol in CURRENCY_CODES), None)
