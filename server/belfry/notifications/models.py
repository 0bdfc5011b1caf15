from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord
from belfry.core.protocols.push_sender import NotificationKind


class Notification(OwnedRecord):
    __tablename__ = "notifications"

    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    link: Mapped[str | None]
    device_key: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]
