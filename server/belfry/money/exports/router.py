from fastapi import APIRouter

from belfry.accounts.auth.dependencies import FileWorkUser
from belfry.core.dependencies import CurrentRuntime
from belfry.exports.schemas import ExportRecord
from belfry.money.exports import service
from belfry.money.exports.schemas import ExportCreate

router = APIRouter(prefix="/exports", tags=["exports"])


@router.post("")
def create_export(runtime: CurrentRuntime, user: FileWorkUser, body: ExportCreate) -> ExportRecord:
    return ExportRecord.model_validate(service.create_export(runtime, user.id, body))
