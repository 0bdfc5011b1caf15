from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, SQLColumnExpression, exists, or_
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Record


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
