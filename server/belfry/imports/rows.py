"""The rows that every format is read into."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from hashlib import blake2b
from uuid import UUID

from pydantic_core import to_json

from belfry.imports.reading.table import TableRow
from belfry.imports.reading.text import normalize_text, shorten_text

MAX_NOTE_LENGTH = 200
MAX_SKIPPED_TEXT_LENGTH = 100


class RowKind(StrEnum):
    EXPENSE = "expense"
    SETTLEMENT = "settlement"
    TASK = "task"
    SUBTASK = "subtask"


class RowStatus(StrEnum):
    """Only `NEW` rows are selected by default."""

    NEW = "new"
    CREDIT = "credit"
    OWN_TRANSFER = "own_transfer"
    """Worded like a card repayment or a transfer between the user's own accounts."""
    LIKELY_MATCH = "likely_match"
    POSSIBLE_SUMMARY = "possible_summary"
    """Either a total or a balance, or a purchase from a shop with such a name."""
    DUPLICATE = "duplicate"
    CHANGED = "changed"
    """Imported before, but its record gives people other balances than the row does."""
    DELETED = "deleted"
    """Imported before, and deleted since."""


class RowRemark(StrEnum):
    ESTIMATED_SPLIT = "estimated_split"
    ROUNDED = "rounded"
    IN_PERSONAL_SPACE = "in_personal_space"
    """The user's payment seems to be a personal expense too, so it would count twice."""
    REPEATS = "repeats"
    UNREAD_DATE = "unread_date"
    GUESSED_START = "guessed_start"
    SHORTENED = "shortened"
    TRUNCATED_TEXT = "truncated_text"


class RowProblem(StrEnum):
    PENDING = "pending"
    NOT_A_TRANSACTION = "not_a_transaction"
    INVALID_DATE = "invalid_date"
    INVALID_AMOUNT = "invalid_amount"
    INVALID_CURRENCY = "invalid_currency"
    UNKNOWN_DIRECTION = "unknown_direction"
    EXTRA_CELLS = "extra_cells"
    NO_PAYER = "no_payer"
    UNBALANCED = "unbalanced"
    NOT_A_TASK = "not_a_task"


class SkippedRowError(Exception):
    def __init__(self, reason: RowProblem) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class SkippedRow:
    """A row that is listed and cannot be selected."""

    number: int
    reason: RowProblem
    text: str


@dataclass(frozen=True)
class MatchedRecord:
    note: str
    date: datetime.date


@dataclass(kw_only=True)
class Row:
    number: int
    kind: RowKind
    description: str
    fingerprint: str
    """Equal for the same entry in another export, and for two identical entries."""
    status: RowStatus = RowStatus.NEW
    remarks: list[RowRemark] = field(default_factory=list)
    is_selected: bool = False
    earlier_record_id: UUID | None = None
    """The existing record of a `DUPLICATE`, `CHANGED` or `LIKELY_MATCH` row."""

    @property
    def is_accepted_match(self) -> bool:
        return self.status is RowStatus.LIKELY_MATCH and not self.is_selected


@dataclass(kw_only=True)
class MoneyRow(Row):
    """Amounts are minor units of `currency`, negative for a refund."""

    date: datetime.date
    amount: int
    currency: str
    paid_amounts: dict[int, int] = field(default_factory=dict)
    """By the index of the person in the file. Empty for a statement."""
    owed_amounts: dict[int, int] = field(default_factory=dict)
    stored_balances: list[int] = field(default_factory=list)
    """For a `CHANGED` or `LIKELY_MATCH` row: what each person paid minus what they owe in its record."""
    source_category: str = ""
    category_name: str = ""
    category_id: UUID | None = None
    category_confidence: float | None = None
    match: MatchedRecord | None = None

    def get_balance(self, person_index: int) -> int:
        return self.paid_amounts.get(person_index, 0) - self.owed_amounts.get(person_index, 0)


def build_skipped_row(row: TableRow, reason: RowProblem) -> SkippedRow:
    return SkippedRow(row.number, reason, shorten_text(" · ".join(row.filled_cells), MAX_SKIPPED_TEXT_LENGTH))


def compute_digest(*values: object) -> str:
    return blake2b(to_json(values), digest_size=16).hexdigest()


def compute_fingerprint(description: str, *values: object) -> str:
    return compute_digest(normalize_text(description), *values)


def apply_selections(
    rows: Sequence[Row], selections: Mapping[int, bool], duplicate_selections: Mapping[int, bool]
) -> None:
    """A row loses its selection if it has become a duplicate since, such as through another device."""
    for row in rows:
        choices = duplicate_selections if row.status is RowStatus.DUPLICATE else selections
        row.is_selected = choices.get(row.number, row.status is RowStatus.NEW)
