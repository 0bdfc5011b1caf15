from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from belfry.database import OwnedRecord


class Contact(OwnedRecord):
    """A person who needs no account: a reminder's recipient, a team member or a client."""

    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("phone", "owner_id"), UniqueConstraint("email", "owner_id"))

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    time_zone: Mapped[str]
