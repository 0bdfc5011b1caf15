from fastapi import APIRouter

from belfry.accounts import service
from belfry.accounts.schemas import AccountUpdate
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
