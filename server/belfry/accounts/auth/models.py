from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from belfry.accounts.models import User
from belfry.core.database import Base, OwnedRecord


class OneTimeCode(Base):
    """The only valid code of an address: a new request replaces it and a correct guess deletes it."""

    __tablename__ = "one_time_codes"

    address: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class DeviceSession(OwnedRecord):
    """A signed-in device. Deleting the row revokes its token."""

    __tablename__ = "device_sessions"

    device_name: Mapped[str]
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]

    # The device's latest `DeviceReport`.
    allows_notifications: Mapped[bool | None] = mapped_column(default=False)
    """Null for an app version that sends no reports, which is assumed to show every notification."""
    is_app_open: Mapped[bool] = mapped_column(server_default="false")
    reported_cursor: Mapped[str | None]
    scheduled_until: Mapped[datetime | None]
    triggers: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, server_default="[]", deferred=True)

    owner: Mapped[User] = relationship(lazy="raise")
