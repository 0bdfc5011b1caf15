from fastapi import APIRouter

from belfry.auth.dependencies import CurrentUser
from belfry.debt_reminders import service
from belfry.debt_reminders.schemas import DebtReminder
from belfry.dependencies import RequestTransaction

router = APIRouter(prefix="/debt-reminders", tags=["spaces"])


@router.post("", status_code=204)
def send_debt_reminder(transaction: RequestTransaction, user: CurrentUser, body: DebtReminder) -> None:
    service.send_debt_reminder(transaction, user.id, body)
