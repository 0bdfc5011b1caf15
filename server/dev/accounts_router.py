"""Test logins and data reset, for the browser preview and the end-to-end tests."""

from fastapi import APIRouter

from belfry.accounts.auth.schemas import SignInResponse
from belfry.accounts.auth.sessions import create_session_token
from belfry.accounts.schemas import UserRecord
from belfry.accounts.service import find_user_by_address
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from dev.accounts import AccountProfile, create_verified_user
from dev.databases import delete_all_rows, delete_redis_keys
from dev.seeding import seed_account

router = APIRouter(prefix="/accounts")


@router.post("")
def sign_in_without_code(
    transaction: RequestTransaction, profile: AccountProfile, seed: bool = False
) -> SignInResponse:
    user = find_user_by_address(transaction, profile.email or profile.phone or "")
    if user is None:
        user = create_verified_user(transaction, profile)
        if seed:
            seed_account(transaction, user)
    token = create_session_token(transaction, user, "Browser preview")
    return SignInResponse(token=token, user=UserRecord.model_validate(user))


@router.delete("", status_code=204)
def delete_all_accounts(runtime: CurrentRuntime) -> None:
    delete_all_rows(runtime.engine)
    for pattern in ("limits*", "outbox"):
        delete_redis_keys(runtime.settings, pattern)
