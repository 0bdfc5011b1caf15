from fastapi import APIRouter, BackgroundTasks

from belfry.accounts import address_changes, service
from belfry.accounts.auth import codes
from belfry.accounts.auth.dependencies import CurrentUser, MutatingUser
from belfry.accounts.auth.schemas import CodeSubmission
from belfry.accounts.schemas import AccountUpdate
from belfry.core.dependencies import ClientHost, RequestTransaction

router = APIRouter(prefix="/account", tags=["account"])


@router.patch("", status_code=204)
def update_account(transaction: RequestTransaction, user: MutatingUser, body: AccountUpdate) -> None:
    service.update_account(transaction, user, body)


@router.post("/addresses", status_code=204)
def add_verified_address(
    transaction: RequestTransaction,
    user: CurrentUser,
    client_host: ClientHost,
    background_tasks: BackgroundTasks,
    body: address_changes.AddressChange,
) -> None:
    """Set the phone number or e-mail address, with codes from `POST /auth/request`."""
    notices = address_changes.change_address(transaction, user, body, client_host)
    background_tasks.add_task(address_changes.send_notices, transaction.runtime, notices)


@router.post("/reauthentication", status_code=204)
def reauthenticate_user(
    transaction: RequestTransaction, user: CurrentUser, client_host: ClientHost, body: CodeSubmission
) -> None:
    """Check a code for one of the account's addresses. The app's lock opens on success."""
    codes.consume_account_code(transaction, user, body, client_host)
