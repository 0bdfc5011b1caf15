import secrets
from datetime import timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert

from belfry.accounts.auth.models import OneTimeCode
from belfry.accounts.auth.schemas import CodeRequestResponse, CodeSubmission
from belfry.accounts.models import User
from belfry.accounts.service import find_user_by_address
from belfry.channels.addresses import get_default_channel
from belfry.channels.sending import send_account_message
from belfry.core.errors import ApiError, ForbiddenError
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime, Transaction
from belfry.core.settings import Settings

CODE_VALIDITY_MINUTES = 10


def send_code(runtime: Runtime, address: str, client_host: str) -> CodeRequestResponse:
    """Send a new code, which then replaces the stored one. No transaction waits for the gateway."""
    settings, limiter = runtime.settings, runtime.rate_limiter
    limiter.enforce_limit("code_requests_per_client", settings.code_requests_per_client, client_host)
    limiter.enforce_limit("code_requests_per_address", settings.code_requests_per_address, address)

    code = f"{secrets.randbelow(1_000_000):06}"
    message = OutboundMessage(
        channel=get_default_channel(address),
        address=address,
        subject=f"{code} is your Belfry code",
        text=f"{code} is your Belfry code. It works for {CODE_VALIDITY_MINUTES} minutes. Don't share it.",
        one_time_code=code,
        validity_minutes=CODE_VALIDITY_MINUTES,
    )
    with runtime.begin_transaction() as transaction:
        has_account = find_user_by_address(transaction, address) is not None
    is_within_budget = send_account_message(runtime, message, has_account=has_account)

    values = {
        "code_hash": pbkdf2_sha256.hash(_append_secret_key(code, settings)),
        "expires_at": runtime.clock.now() + timedelta(minutes=CODE_VALIDITY_MINUTES),
    }
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(
            insert(OneTimeCode)
            .values(address=address, **values)
            .on_conflict_do_update(index_elements=[OneTimeCode.address], set_=values)
        )
    return CodeRequestResponse(address=address, requires_account=not is_within_budget)


def consume_code(transaction: Transaction, address: str, code: str, client_host: str) -> None:
    """Delete the stored code of `address`, or raise an `ApiError` if `code` does not match it."""
    settings, limiter = transaction.runtime.settings, transaction.runtime.rate_limiter
    limiter.enforce_limit("code_guesses_per_client", settings.code_guesses_per_client, client_host)
    limiter.enforce_limit("code_guesses_per_address", settings.code_guesses_per_address, address)

    stored_code = transaction.session.get(OneTimeCode, address, with_for_update=True)
    if not stored_code or not pbkdf2_sha256.verify(_append_secret_key(code, settings), stored_code.code_hash):
        raise ApiError("incorrect_code", f"code does not match the code sent to address={address}", "code")
    if stored_code.expires_at <= transaction.now:
        raise ApiError("expired_code", f"code expired at {stored_code.expires_at.isoformat()}", "code")

    transaction.session.delete(stored_code)
    limiter.reset_limit("code_guesses_per_address", settings.code_guesses_per_address, address)


def consume_account_code(
    transaction: Transaction, user: User, submission: CodeSubmission, client_host: str
) -> None:
    """Reauthenticate `user` with a code that was sent to one of their own addresses."""
    if submission.address not in user.addresses:
        detail = f"address={submission.address} is not an address of this account"
        raise ForbiddenError("foreign_address", detail, "address")
    consume_code(transaction, submission.address, submission.code, client_host)


def _append_secret_key(code: str, settings: Settings) -> str:
    """Without the key, a copy of the database would be enough to enumerate the million possible codes."""
    return code + settings.secret_key.get_secret_value()
