from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from belfry.account_data import data_export, deletion, usage
from belfry.accounts.auth import codes
from belfry.accounts.auth.dependencies import CurrentUser, FileWorkUser
from belfry.accounts.auth.schemas import CodeSubmission
from belfry.core.dependencies import ClientHost, CurrentRuntime, RequestTransaction

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/data", response_class=StreamingResponse)
def download_account_data(runtime: CurrentRuntime, user: FileWorkUser) -> StreamingResponse:
    """Return a ZIP archive with one JSON file per table, and the account's images."""
    headers = {"Cache-Control": "no-store", "Content-Disposition": "attachment; filename=belfry-data.zip"}
    chunks = data_export.export_account_data(runtime, user)
    return StreamingResponse(chunks, headers=headers, media_type="application/zip")


@router.get("/usage")
def list_usages(transaction: RequestTransaction, user: CurrentUser) -> list[usage.LimitUsage]:
    return usage.list_usages(transaction, user.id)


@router.post("/deletion", status_code=204)
def delete_account(
    transaction: RequestTransaction, user: CurrentUser, client_host: ClientHost, body: CodeSubmission
) -> None:
    """Delete the account, with a code for one of its addresses."""
    codes.consume_account_code(transaction, user, body, client_host)
    deletion.delete_account(transaction, user)
