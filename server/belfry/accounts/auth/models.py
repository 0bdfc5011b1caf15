from datetime import datetime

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

    owner: Mapped[User] = relationship(lazy="raise")
