from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Record


class Export(Record):
    """A report in the file storage, under the same id.

    The row outlives its owner's account until it expires, so that the clean-up job deletes its file.
    """

    __tablename__ = "exports"

    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    file_name: Mapped[str]
    media_type: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @property
    def url(self) -> str:
        return f"/exports/{self.token}"
