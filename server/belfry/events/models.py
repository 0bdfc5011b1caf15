from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ForeignKey, Integer
from sqlalchemy.orm import Mapped, mapped_column

from belfry.channels.sender import Channel
from belfry.database import OwnedRecord, create_enum_type
from belfry.reminders.models import ReminderSource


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

    team_id: Mapped[UUID | None] = mapped_column(ForeignKey("teams.id", ondelete="SET NULL"), index=True)
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    """The client of an appointment."""
    reminder_lead_minutes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    """How long before the start the team or the client is reminded."""
    reminder_channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)))

    @property
    def all_day_date(self) -> date | None:
        return self.start_at.astimezone(ZoneInfo(self.time_zone)).date() if self.is_all_day else None

    @property
    def reminder_source(self) -> ReminderSource:
        return ReminderSource.TEAM_EVENT if self.team_id else ReminderSource.APPOINTMENT
