from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from belfry.core.schemas import CurrencyCode, Name, PartialSchema, RequestSchema, ResponseSchema
from belfry.money.expenses.schemas import ShareInput
from belfry.money.spaces.models import ActivityKind, SpaceKind
from belfry.money.spaces.saved_splits import SplitMode


class SpaceCreate(RequestSchema):
    id: UUID
    name: Name
    currency: CurrencyCode
    member_id: UUID
    """The id of the creator's member record, so that a device can use the space while offline."""


class SpaceUpdate(PartialSchema):
    name: Name
    month_start_day: int = Field(ge=1, le=31, description="A shorter month starts on its last day.")
    budgets_include_shares: bool
    default_split_mode: Literal[SplitMode.EQUAL, SplitMode.PERCENT, SplitMode.SHARES]
    default_shares: list[ShareInput] = Field(
        max_length=100, description="Empty if the active members share equally."
    )


class SpaceRecord(ResponseSchema):
    id: UUID
    kind: SpaceKind
    name: str
    currency: str
    month_start_day: int
    budgets_include_shares: bool
    default_split_mode: SplitMode
    default_shares: list[ShareInput]
    created_at: datetime


class SpaceMemberCreate(RequestSchema):
    id: UUID
    space_id: UUID
    name: Name


class SpaceMemberUpdate(PartialSchema):
    name: Name
    is_active: bool


class SpaceMemberMerge(RequestSchema):
    target_member_id: UUID


class SpaceMemberRecord(ResponseSchema):
    id: UUID
    space_id: UUID
    user_id: UUID | None
    name: str
    is_active: bool
    created_at: datetime


class SpaceActivityRecord(ResponseSchema):
    id: UUID
    space_id: UUID
    actor_member_id: UUID
    kind: ActivityKind
    record_id: UUID | None
    member_ids: list[UUID]
    label: str
    amount: int | None
    currency: str | None
    previous_amount: int | None
    previous_currency: str | None
    changed_fields: list[str]
    created_at: datetime
