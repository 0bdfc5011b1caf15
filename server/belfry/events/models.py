from datetime import datetime

from sqlalchemy.orm import Mapped

from belfry.database import OwnedRecord


class Event(OwnedRecord):
    __tablename__ = "events"

    title: Mapped[str]
    location: Mapped[str | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    """Exclusive: an all-day event ends at the midnight after its last day."""
    is_all_day: Mapped[bool]
    time_zone: Mapped[str]
    """The zone in which an all-day event's dates are read, wherever the device is."""
