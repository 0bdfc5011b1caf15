from typing import TypedDict

from sqlalchemy import UniqueConstraint, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from belfry.channels.models import build_opt_out_condition
from belfry.core.database import OwnedRecord
from belfry.core.pauses import Pausable


class StoredBackup(TypedDict):
    contact_id: str | None
    channels: list[str]


class Contact(Pausable, OwnedRecord):
    """A person who needs no account: a reminder's recipient, a team member or a client."""

    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("phone", "owner_id"), UniqueConstraint("email", "owner_id"))

    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column()
    email: Mapped[str | None] = mapped_column()
    time_zone: Mapped[str]
    is_client: Mapped[bool] = mapped_column(server_default=false())
    default_backups: Mapped[list[StoredBackup]] = mapped_column(JSONB, default=list, server_default="[]")
    """What the app's editor suggests for a new reminder to this contact."""

    @declared_attr
    @classmethod
    def is_phone_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.phone, cls.owner_id))

    @declared_attr
    @classmethod
    def is_email_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.email, cls.owner_id))
