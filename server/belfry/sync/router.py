from typing import Annotated

from fastapi import APIRouter, Query

from belfry.auth.dependencies import CurrentUser
from belfry.dependencies import RequestTransaction
from belfry.sync import service
from belfry.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model_exclude_unset=True)
def get_sync_page(
    transaction: RequestTransaction, user: CurrentUser, cursor: Annotated[int, Query(ge=0)] = 0
) -> SyncPage:
    return service.get_sync_page(transaction, user.id, cursor)
