from fastapi import APIRouter

from belfry.accounts import service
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
