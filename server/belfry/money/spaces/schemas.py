from datetime import datetime
from uuid import UUID

from belfry.core.schemas import CurrencyCode, Name, PartialSchema, RequestSchema, ResponseSchema
from belfry.money.spaces.models import ActivityKind, SpaceKind


class SpaceCreate(RequestSchema):
    id: UUID
    name: Name
    currency: CurrencyCode
    member_id: UUID
    """The id of the creator's member record, so that a device can use the space while offline."""


class SpaceUpdate(RequestSchema):
    name: Name


class SpaceRecord(ResponseSchema):
    id: UUID
    kind: SpaceKind
    name: str
    currency: str
    created_at: datetime


class SpaceMemberCreate(RequestSchema):
    id: UUID
    space_id: UUID
    name: Name


class SpaceMemberUpdate(PartialSchema):
    name: Name
    is_active: bool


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
