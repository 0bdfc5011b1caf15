from belfry.accounts.auth.codes import consume_code
from belfry.accounts.auth.schemas import SignInRequest, SignInResponse
from belfry.accounts.auth.sessions import create_session_token
from belfry.accounts.schemas import UserRecord
from belfry.accounts.service import create_user, find_user_by_address
from belfry.core.runtime import Transaction


def sign_in(transaction: Transaction, request: SignInRequest, client_host: str) -> SignInResponse:
    """Start a session, and create the account on the first sign-in of `request.address`."""
    consume_code(transaction, request.address, request.code, client_host)
    user = find_user_by_address(transaction, request.address) or create_user(transaction, request.address)
    token = create_session_token(transaction, user, request.device_name)
    return SignInResponse(token=token, user=UserRecord.model_validate(user))
