from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.money.spaces import member_merge, members, service
from belfry.money.spaces.schemas import (
    SpaceCreate,
    SpaceMemberCreate,
    SpaceMemberMerge,
    SpaceMemberUpdate,
    SpaceUpdate,
)

router = APIRouter(tags=["spaces"])


@router.post("/spaces", status_code=204)
def create_space(transaction: RequestTransaction, user: MutatingUser, body: SpaceCreate) -> None:
    service.create_shared_space(transaction, user, body)


@router.patch("/spaces/{space_id}", status_code=204)
def update_space(
    transaction: RequestTransaction, user: MutatingUser, space_id: UUID, body: SpaceUpdate
) -> None:
    service.update_space(transaction, user.id, space_id, body)


@router.post("/space-members", status_code=204)
def create_space_member(transaction: RequestTransaction, user: MutatingUser, body: SpaceMemberCreate) -> None:
    members.create_member(transaction, user.id, body)


@router.patch("/space-members/{member_id}", status_code=204)
def update_space_member(
    transaction: RequestTransaction, user: MutatingUser, member_id: UUID, body: SpaceMemberUpdate
) -> None:
    """`is_active: false` leaves the space or removes another member."""
    members.update_member(transaction, user.id, member_id, body)


@router.post("/space-members/{member_id}/merge", status_code=204)
def merge_space_member(
    transaction: RequestTransaction, user: MutatingUser, member_id: UUID, body: SpaceMemberMerge
) -> None:
    """Move the records of a member without an account to another member, and delete the first."""
    member_merge.merge_member(transaction, user.id, member_id, body.target_member_id)
