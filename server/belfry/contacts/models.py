from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, SQLColumnExpression, UniqueConstraint, exists, false, or_
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from belfry.core.database import OwnedRecord, Record


class OptOut(Record):
    """An address that refuses the messages of one account, or of every account if `owner_id` is null."""

    __tablename__ = "opt_outs"

    address: Mapped[str] = mapped_column(index=True)
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


def build_opt_out_condition(
    address: SQLColumnExpression[str | None] | str, owner_id: SQLColumnExpression[UUID] | UUID
) -> ColumnElement[bool]:
    return exists().where(
        OptOut.address == address, or_(OptOut.owner_id.is_(None), OptOut.owner_id == owner_id)
    )


class Contact(OwnedRecord):
    """A person who needs no account: a reminder's recipient, a team member or a client."""

    __tablename__ = "contacts"
    __table_args__ = (UniqueConstraint("phone", "owner_id"), UniqueConstraint("email", "owner_id"))

    name: Mapped[str]
    phone: Mapped[str | None] = mapped_column()
    email: Mapped[str | None] = mapped_column()
    time_zone: Mapped[str]
    is_client: Mapped[bool] = mapped_column(server_default=false())

    @declared_attr
    @classmethod
    def is_phone_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.phone, cls.owner_id))

    @declared_attr
    @classmethod
    def is_email_opted_out(cls) -> Mapped[bool]:
        return column_property(build_opt_out_condition(cls.email, cls.owner_id))
