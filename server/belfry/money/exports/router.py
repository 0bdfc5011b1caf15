from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.core.dependencies import RequestTransaction
from belfry.exports.schemas import ExportRecord
from belfry.money.exports import service
from belfry.money.exports.schemas import ExportCreate

router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("")
def create_export(transaction: RequestTransaction, user: CurrentUser, body: ExportCreate) -> ExportRecord:
    return ExportRecord.model_validate(service.create_export(transaction, user.id, body))
