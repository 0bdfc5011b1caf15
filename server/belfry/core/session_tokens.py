from dataclasses import dataclass
from uuid import UUID

import jwt

from belfry.core.errors import UnauthorizedError
from belfry.core.settings import Settings

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {"sid": str(claims.session_id), "sub": str(claims.user_id)}
    return jwt.encode(payload, _load_signing_key(settings), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    """Raise `UnauthorizedError` unless the signature is valid. The session may have been revoked."""
    try:
        payload = jwt.decode(
            token, _load_signing_key(settings), [TOKEN_ALGORITHM], options={"require": ["sid", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("bearer token is invalid") from error
    return TokenClaims(session_id=UUID(payload["sid"]), user_id=UUID(payload["sub"]))


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
