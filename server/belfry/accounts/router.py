from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from belfry.accounts import channel_tests, data_export, deletion, service
from belfry.accounts.schemas import AccountUpdate, ChannelTestCreate
from belfry.auth import codes
from belfry.auth.dependencies import CurrentUser
from belfry.auth.schemas import CodeSubmission
from belfry.dependencies import ClientHost, RequestTransaction
from belfry.sync.mutations import MutatingUser

router = APIRouter(prefix="/account", tags=["account"])


@router.patch("", status_code=204)
def update_account(transaction: RequestTransaction, user: MutatingUser, body: AccountUpdate) -> None:
    service.update_account(transaction, user, body)


@router.post("/addresses", status_code=204)
def add_verified_address(
    transaction: RequestTransaction, user: CurrentUser, client_host: ClientHost, body: CodeSubmission
) -> None:
    """Set the account's phone number or e-mail address, with a code from `POST /auth/request`."""
    codes.consume_code(transaction, body.address, body.code, client_host)
    service.set_verified_address(transaction, user, body.address)


@router.post("/reauthentication", status_code=204)
def reauthenticate_user(
    transaction: RequestTransaction, user: CurrentUser, client_host: ClientHost, body: CodeSubmission
) -> None:
    """Check a code for one of the account's addresses. The app's lock opens on success."""
    codes.consume_account_code(transaction, user, body, client_host)


@router.post("/channel-tests", status_code=204)
def create_channel_test(transaction: RequestTransaction, user: CurrentUser, body: ChannelTestCreate) -> None:
    channel_tests.create_test_reminder(transaction, user, body)


@router.get("/data", response_class=StreamingResponse)
def download_account_data(transaction: RequestTransaction, user: CurrentUser) -> StreamingResponse:
    """Return a ZIP archive with one JSON file per table, and the account's images."""
    headers = {"Cache-Control": "no-store", "Content-Disposition": "attachment; filename=belfry-data.zip"}
    chunks = data_export.export_account_data(transaction, user)
    return StreamingResponse(chunks, headers=headers, media_type="application/zip")


@router.post("/deletion", status_code=204)
def delete_account(
    transaction: RequestTransaction, user: CurrentUser, client_host: ClientHost, body: CodeSubmission
) -> None:
    """Delete the account, with a code for one of its addresses."""
    codes.consume_account_code(transaction, user, body, client_host)
    deletion.delete_account(transaction, user)
