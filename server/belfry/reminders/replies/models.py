from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.channel_sender import RecipientAction
from belfry.core.database import Record


class ProcessedReply(Record):
    """Detects repeated and reordered replies. `id` is derived from the gateway's message id.

    A reply belongs to no account, so a periodic job deletes the row.
    """

    __tablename__ = "processed_replies"

    address: Mapped[str] = mapped_column(index=True)
    action: Mapped[RecipientAction]
    sent_at: Mapped[datetime] = mapped_column(index=True)
