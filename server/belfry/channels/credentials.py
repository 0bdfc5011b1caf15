import secrets

from belfry.core.errors import UnauthorizedError


def verify_credential(name: str, value: str | None, expected_value: str) -> None:
    """Raise `UnauthorizedError` unless `value` equals `expected_value`, compared in constant time."""
    if value is None or not secrets.compare_digest(value.encode(), expected_value.encode()):
        raise UnauthorizedError(f"{name} is missing or incorrect")
