from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.teams.business import service
from belfry.teams.business.schemas import BusinessProfileCreate, BusinessProfileUpdate

router = APIRouter(prefix="/business-profiles", tags=["business"])


@router.post("", status_code=204)
def create_business_profile(
    transaction: RequestTransaction, user: MutatingUser, body: BusinessProfileCreate
) -> None:
    service.create_profile(transaction, user.id, body)


@router.patch("/{profile_id}", status_code=204)
def update_business_profile(
    transaction: RequestTransaction, user: MutatingUser, profile_id: UUID, body: BusinessProfileUpdate
) -> None:
    service.update_profile(transaction, user.id, profile_id, body)


@router.delete("/{profile_id}", status_code=204)
def delete_business_profile(transaction: RequestTransaction, user: MutatingUser, profile_id: UUID) -> None:
    service.delete_profile(transaction, user.id, profile_id)
