import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Base64Bytes, Field, StringConstraints, computed_field

from belfry.core.protocols.rate_source import Rate
from belfry.core.schemas import CurrencyCode, Line, Name, RequestSchema, ResponseSchema
from belfry.imports.models import ImportKind
from belfry.imports.questions import ImportQuestion
from belfry.imports.reading.amounts import DecimalSeparator
from belfry.imports.reading.dates import DateReading
from belfry.imports.reading.table import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from belfry.imports.rows import MatchedRecord, RowKind, RowRemark, RowStatus, SkippedRow, compute_digest
from belfry.imports.statements.columns import ColumnRoles
from belfry.imports.statements.directions import SpendingSign
from belfry.imports.statements.layout import GuessedDirection, LayoutChoices

PersonChoice = UUID | Literal["you", "new"]
"""A member's id, the importing user, or a member without an account that the import adds."""


class ImportOptions(RequestSchema):
    space_id: UUID | None = Field(None, description="A Splitwise file ignores the id of a personal space.")
    new_space_name: Name | None = Field(None, description="Imports a Splitwise file into a new space.")
    people: list[PersonChoice] | None = Field(None, max_length=MAX_COLUMN_COUNT, description="In file order.")
    rates: dict[CurrencyCode, Rate] = Field({}, max_length=200)
    layout: LayoutChoices = LayoutChoices()
    selections: dict[int, bool] = Field({}, max_length=MAX_ROW_COUNT, description="By row number.")
    duplicate_selections: dict[int, bool] = Field(
        {}, max_length=MAX_ROW_COUNT, description="Replaces selections for duplicate and changed rows."
    )
    category_ids: dict[int, UUID | None] = Field({}, max_length=MAX_ROW_COUNT, description="By row number.")


class ImportRequest(RequestSchema):
    file_name: Annotated[Line, StringConstraints(min_length=1, max_length=255)]
    content: Base64Bytes
    locale: Annotated[Line, StringConstraints(max_length=64)]
    options: ImportOptions = ImportOptions()


class ImportCreate(ImportRequest):
    id: UUID
    preview_digest: Annotated[Line, StringConstraints(max_length=64)] | None = Field(
        description="The digest of the confirmed preview. Null imports without a preview."
    )


class ImportRecord(ResponseSchema):
    id: UUID
    kind: ImportKind
    file_name: str
    target_id: UUID
    target_name: str
    row_count: int
    created_at: datetime.datetime
    undone_at: datetime.datetime | None
    kept_count: int


class PreviewRow(ResponseSchema):
    number: int
    kind: RowKind
    status: RowStatus
    remarks: list[RowRemark]
    is_selected: bool
    description: str
    date: datetime.date | None
    amount: int | None = None
    currency: str | None = None
    category_id: UUID | None = None
    match: MatchedRecord | None = None
    parent_number: int | None = Field(None, description="The row of a subtask's task.")


class PreviewColumn(ResponseSchema):
    header: str
    examples: list[str]


class StatementPreview(ResponseSchema):
    columns: list[PreviewColumn]
    roles: ColumnRoles
    spending_sign: SpendingSign
    guessed_directions: list[GuessedDirection]
    decimal_separator: DecimalSeparator
    assumed_currency: str | None = Field(description="Null if the file names its currency without doubt.")
    is_remembered: bool


class PreviewBalance(ResponseSchema):
    currency: str
    amount: int = Field(
        description="From the selected rows and those imported before. Positive if owed money."
    )
    file_amount: int | None = Field(description="The file's total, if rows that are left out make it differ.")
    rounding_difference: str = Field(description="What rounding adds to amount, as a decimal in major units.")


class PreviewPerson(ResponseSchema):
    name: str
    choice: PersonChoice
    balances: list[PreviewBalance]


class SplitwisePreview(ResponseSchema):
    people: list[PreviewPerson]
    has_totals: bool
    outdated_records: list[MatchedRecord] = Field(
        description="Imported into the space before, and not in this file."
    )
    new_space_name: str


class PreviewRate(ResponseSchema):
    currency: str
    target_currency: str
    rate: Rate | None = Field(description="Null if it is missing, or if each row has its date's daily rate.")
    is_missing: bool


class ImportPreview(ResponseSchema):
    kind: ImportKind
    target_id: UUID | None = Field(description="The space or task list. Null if the import creates it.")
    target_name: str
    rows: list[PreviewRow]
    skipped_rows: list[SkippedRow]
    questions: list[ImportQuestion]
    date_readings: list[DateReading] = Field(
        description="The orders that fit ambiguous dates; the first is used."
    )
    rates: list[PreviewRate]
    sheet_name: str | None = None
    statement: StatementPreview | None = None
    splitwise: SplitwisePreview | None = None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def digest(self) -> str:
        """Covers the target, the rates, and the dates and amounts of the selected rows."""
        rows = [(row.number, row.date, row.amount, row.currency) for row in self.rows if row.is_selected]
        return compute_digest(self.target_id, self.rates, rows)
