from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.core.schemas import CalendarDate, CurrencyCode, Name, PartialSchema, RequestSchema, ResponseSchema
from belfry.money.expenses.schemas import ExpenseCreate, PositiveAmount, ShareInput, VersionedDeletion
from belfry.money.spaces.saved_splits import SplitMode

BillRepeatRule = Annotated[str, StringConstraints(pattern=r"^FREQ=(WEEKLY|MONTHLY)(;INTERVAL=[1-9][0-9]?)?$")]


class BillFields(RequestSchema):
    name: Name
    amount: PositiveAmount
    currency: CurrencyCode
    space_id: UUID
    category_id: UUID | None
    first_due_date: CalendarDate
    repeat_rule: BillRepeatRule | None
    paid_through: CalendarDate | None
    payer_member_id: UUID | None = Field(default=None, description="Null is whoever marks the bill paid.")
    split_mode: SplitMode = SplitMode.EQUAL
    shares: list[ShareInput] = Field(
        default=[], max_length=100, description="Empty if the active members share equally."
    )
    is_automatic: bool = Field(default=False, description="Records each due date from today on as paid.")


class BillCreate(BillFields):
    id: UUID


class BillUpdate(BillFields, PartialSchema):
    is_private: Literal[False] = Field(description="Shares a private bill with the members of its space.")
    known_paid_through: CalendarDate | None = Field(
        description="Send it with new dates. They are refused if paid_through has changed since."
    )


class BillPayment(RequestSchema):
    due_date: CalendarDate
    expense: ExpenseCreate | None = Field(
        description="Null skips the due date. Its id is the UUID version 5 of due_date in the bill's id."
    )
    version: UUID | None = Field(
        default=None,
        description="Distinguishes the expense from an earlier one of due_date. Null is the expense's id.",
    )


class BillReversal(VersionedDeletion):
    due_date: CalendarDate


class BillConfirmation(RequestSchema):
    reminder_date: CalendarDate = Field(description="The `local_date` of the confirmed occurrence.")
    paid_on: CalendarDate


class BillRecord(ResponseSchema):
    id: UUID
    name: str
    amount: int
    currency: str
    space_id: UUID
    category_id: UUID | None
    first_due_date: date
    repeat_rule: str | None
    paid_through: date | None
    payer_member_id: UUID | None
    split_mode: SplitMode
    shares: list[ShareInput]
    is_automatic: bool
    is_private: bool
