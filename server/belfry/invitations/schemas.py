from datetime import datetime
from uuid import UUID

from pydantic import Field

from belfry.channels.addresses import Address, RegionCode
from belfry.core.schemas import RequestSchema, ResponseSchema
from belfry.invitations.models import InvitationTargetKind


class InvitationCreate(RequestSchema):
    target_kind: InvitationTargetKind
    target_id: UUID
    region: RegionCode | None = None
    address: Address | None = Field(None, description="Without it, nothing is sent and url is reusable.")


class InvitationRecord(ResponseSchema):
    id: UUID
    target_id: UUID
    url: str
    address: str | None
    acceptance_count: int
    expires_at: datetime


class ClaimableMember(ResponseSchema):
    id: UUID
    name: str


class InvitationPreview(ResponseSchema):
    inviter_name: str
    target_kind: InvitationTargetKind
    target_name: str
    target_link: str
    has_access: bool
    claimable_members: list[ClaimableMember]


class InvitationAcceptance(RequestSchema):
    claimed_member_id: UUID | None = None
