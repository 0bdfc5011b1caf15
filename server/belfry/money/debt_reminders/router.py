from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.core.dependencies import RequestTransaction
from belfry.money.debt_reminders import service
from belfry.money.debt_reminders.schemas import DebtReminder

router = APIRouter(prefix="/debt-reminders", tags=["spaces"])


@router.post("", status_code=204)
def send_debt_reminder(transaction: RequestTransaction, user: CurrentUser, body: DebtReminder) -> None:
    service.send_debt_reminder(transaction, user.id, body)
