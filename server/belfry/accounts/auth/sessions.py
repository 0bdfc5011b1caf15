from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.models import User
from belfry.core.database import run_after_commit
from belfry.core.errors import UnauthorizedError
from belfry.core.publisher import CLOSE_EVENT, get_session_topic
from belfry.core.runtime import Transaction
from belfry.core.session_tokens import TokenClaims, decode_token, encode_token

IDLE_TIMEOUT = timedelta(days=180)
LAST_USE_RESOLUTION = timedelta(hours=1)
SESSION_QUERY = (
    select(DeviceSession).filter_by(id=bindparam("session_id")).options(joinedload(DeviceSession.owner))
)
"""Built once, because every request runs it."""


class AccountDeletedError(UnauthorizedError):
    """Tells a device to delete its cache, which it keeps after any other 401."""

    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"user_id={user_id} is deleted")
        self.code = "account_deleted"


def create_session_token(transaction: Transaction, user: User, device_name: str) -> str:
    device_session = DeviceSession(
        id=uuid4(),
        owner_id=user.id,
        device_name=device_name,
        created_at=transaction.now,
        last_used_at=transaction.now,
    )
    transaction.session.add(device_session)
    return encode_token(transaction.runtime.settings, TokenClaims(device_session.id, user.id))


def authenticate_token(transaction: Transaction, token: str) -> DeviceSession:
    """Return the session of `token`, with its `owner` loaded, or raise `UnauthorizedError`."""
    claims = decode_token(transaction.runtime.settings, token)
    device_session = transaction.session.scalar(SESSION_QUERY, {"session_id": claims.session_id})
    if device_session is None and transaction.session.get(User, claims.user_id) is None:
        raise AccountDeletedError(claims.user_id)
    if device_session is None or transaction.now - device_session.last_used_at > IDLE_TIMEOUT:
        raise UnauthorizedError("session is revoked or expired")
    if transaction.now - device_session.last_used_at > LAST_USE_RESOLUTION:
        device_session.last_used_at = transaction.now
    return device_session


def list_sessions(transaction: Transaction, user_id: UUID) -> Sequence[DeviceSession]:
    query = select(DeviceSession).filter_by(owner_id=user_id).order_by(DeviceSession.last_used_at.desc())
    return transaction.session.scalars(query).all()


def revoke_session(transaction: Transaction, device_session: DeviceSession) -> None:
    transaction.session.delete(device_session)
    topics = [get_session_topic(device_session.id)]
    publisher = transaction.runtime.publisher
    run_after_commit(transaction.session, lambda: publisher.publish_event(topics, CLOSE_EVENT))
