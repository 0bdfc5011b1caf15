from fastapi import APIRouter

from belfry.accounts.auth.dependencies import MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.notifications import service
from belfry.notifications.schemas import MarkReadRequest

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.post("/read", status_code=204)
def mark_notifications_read(
    transaction: RequestTransaction, user: MutatingUser, body: MarkReadRequest
) -> None:
    service.mark_notifications_read(transaction, user.id, body.notification_ids)
