from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Record


class Image(Record):
    """A JPEG in the file storage, under the same id.

    The row outlives its uploader's account, because a shared record may still use it. The clean-up job
    deletes the row and the file once no record does.
    """

    __tablename__ = "images"

    uploader_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    byte_count: Mapped[int] = mapped_column(server_default="0")
    unused_since: Mapped[datetime | None] = mapped_column(index=True)
