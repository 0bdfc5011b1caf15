from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser, MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.teams.attendance import service
from belfry.teams.attendance.schemas import AttendanceChange, AttendanceRequest

router = APIRouter(prefix="/events/{event_id}", tags=["attendance"])


@router.post("/attendance", status_code=204)
def change_attendance(
    transaction: RequestTransaction, user: MutatingUser, event_id: UUID, body: AttendanceChange
) -> None:
    service.change_attendance(transaction, user.id, event_id, body)


@router.post("/request-answers", status_code=204)
def request_answers(
    transaction: RequestTransaction, user: CurrentUser, event_id: UUID, body: AttendanceRequest
) -> None:
    service.request_answers(transaction, user.id, event_id, body)
