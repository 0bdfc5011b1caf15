import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.core.errors import ConflictError
from belfry.core.protocols.rate_source import Rate
from belfry.core.schemas import (
    CalendarDate,
    CurrencyCode,
    Line,
    Name,
    PartialSchema,
    RequestSchema,
    ResponseSchema,
)
from belfry.money.expenses.models import CategoryIcon, SplitMode, UnusualReason
from belfry.money.spaces.saved_splits import SavedShare

MAX_AMOUNT = 10**12 - 1

SignedAmount = Annotated[int, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT)]
PositiveAmount = Annotated[int, Field(gt=0, le=MAX_AMOUNT)]


class CategoryFields(RequestSchema):
    name: Name
    icon: CategoryIcon
    monthly_budget: PositiveAmount | None = None
    budget_currency: CurrencyCode | None = Field(
        default=None, exclude=True, description="The currency of monthly_budget. Null is that of the space."
    )


class CategoryCreate(CategoryFields):
    id: UUID
    space_id: UUID


class CategoryUpdate(CategoryFields, PartialSchema):
    pass


class CategoryRecord(ResponseSchema):
    id: UUID
    space_id: UUID
    name: str
    icon: CategoryIcon
    monthly_budget: int | None


class PaymentInput(RequestSchema):
    member_id: UUID
    amount: SignedAmount


class ShareInput(RequestSchema):
    member_id: UUID
    weight: PositiveAmount = Field(
        description="By split_mode: 1, hundredths of a percent, minor units, or a number of shares."
    )

    def build_saved_share(self) -> SavedShare:
        return SavedShare(member_id=str(self.member_id), weight=self.weight)


class ExpenseCost(RequestSchema):
    """The fields of an expense that determine balances. Amounts are minor units, negative for a refund."""

    amount: SignedAmount
    currency: CurrencyCode
    rate: Rate
    base_currency: CurrencyCode = Field(description="The currency that rate converts to.")
    split_mode: SplitMode
    payments: list[PaymentInput] = Field(min_length=1, max_length=100)
    shares: list[ShareInput] = Field(min_length=1, max_length=100)


class VersionedDeletion(RequestSchema):
    known_versions: list[UUID] = Field(
        max_length=2, description="The device's synced version, and that of its queued edit."
    )

    def validate_version(self, current_version: UUID, error_code: str) -> None:
        if current_version not in self.known_versions:
            detail = f"known_versions does not contain the current version {current_version}"
            raise ConflictError(error_code, detail, "known_versions")


class VersionedUpdate(RequestSchema):
    base_version: UUID = Field(description="The version that was edited. A new record's version is its id.")
    version: UUID


class ExpenseCostUpdate(ExpenseCost, VersionedUpdate):
    space_id: UUID | None = Field(
        default=None, description="Moves the expense. The payments and shares name members of this space."
    )


class ExpenseDetails(RequestSchema):
    date: CalendarDate
    note: Annotated[Line, StringConstraints(max_length=200)]
    category_id: UUID | None = None
    ai_category_confidence: Annotated[float, Field(ge=0, le=1)] | None = None
    receipt_image_id: UUID | None = None


class ExpenseCreate(ExpenseDetails, ExpenseCost):
    id: UUID
    space_id: UUID


class ExpenseUpdate(ExpenseDetails, PartialSchema):
    cost: ExpenseCostUpdate
    is_unusual_dismissed: bool


class PaymentRecord(ResponseSchema):
    member_id: UUID
    amount: int
    base_amount: int


class ShareRecord(PaymentRecord):
    weight: int


class ExpenseRecord(ResponseSchema):
    id: UUID
    space_id: UUID
    date: datetime.date
    note: str
    category_id: UUID | None
    ai_category_confidence: float | None
    receipt_image_id: UUID | None
    version: UUID
    amount: int
    currency: str
    rate: Rate
    base_amount: int
    split_mode: SplitMode
    payments: list[PaymentRecord]
    shares: list[ShareRecord]
    unusual_reason: UnusualReason | None
    median_multiple: int | None
    is_unusual_dismissed: bool
    created_at: datetime.datetime


class SettlementFields(RequestSchema):
    from_member_id: UUID
    to_member_id: UUID
    amount: PositiveAmount
    date: CalendarDate


class SettlementCreate(SettlementFields):
    id: UUID
    space_id: UUID
    known_duplicate_ids: list[UUID] = Field(
        default=[], max_length=100, description="The matching repayments that the user has seen."
    )


class SettlementUpdate(SettlementFields, VersionedUpdate):
    pass


class SettlementRecord(ResponseSchema):
    id: UUID
    space_id: UUID
    version: UUID
    from_member_id: UUID
    to_member_id: UUID
    amount: int
    date: datetime.date
    created_at: datetime.datetime


class BaseCurrencyChange(RequestSchema):
    currency: CurrencyCode
    fallback_rate: Rate | None = Field(
        None, description="Converts the current base currency on dates without a daily rate."
    )
