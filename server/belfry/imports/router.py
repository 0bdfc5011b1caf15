from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser, FileWorkUser
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.imports import service
from belfry.imports.schemas import ImportCreate, ImportPreview, ImportRecord, ImportRequest

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview")
def preview_import(runtime: CurrentRuntime, user: FileWorkUser, body: ImportRequest) -> ImportPreview:
    """Describe what importing the file with these options would do. Nothing is stored."""
    return service.preview_import(runtime, user, body)


@router.post("")
def create_import(runtime: CurrentRuntime, user: FileWorkUser, body: ImportCreate) -> ImportRecord:
    return ImportRecord.model_validate(service.create_import(runtime, user, body))


@router.post("/{import_id}/undo")
def undo_import(transaction: RequestTransaction, user: CurrentUser, import_id: UUID) -> ImportRecord:
    return ImportRecord.model_validate(service.undo_import(transaction, user.id, import_id))
