from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import OwnedRecord, create_enum_type
from belfry.core.protocols.channel_sender import Channel
from belfry.planner.events.models import StoredFee
from belfry.reminders.delivery.models import AcknowledgementMethod


class AttendanceAnswer(StrEnum):
    GOING = "going"
    NOT_GOING = "not_going"


class AppointmentOutcome(StrEnum):
    ATTENDED = "attended"
    NO_SHOW = "no_show"


class PaymentStatus(StrEnum):
    PAID = "paid"
    UNPAID = "unpaid"


def get_attendance_id(series_id: UUID, original_date: date, contact_id: UUID) -> UUID:
    """The app derives the same id, so that it can record an answer offline."""
    return uuid5(series_id, f"{original_date}/{contact_id}")


class Attendance(OwnedRecord):
    """One contact on one date of a team event or an appointment. It outlives the event."""

    __tablename__ = "attendances"

    series_id: Mapped[UUID] = mapped_column(index=True)
    original_date: Mapped[date]
    day_offset: Mapped[int]
    """That of the series' part when `original_date` was stored."""
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"), index=True)
    team_id: Mapped[UUID | None]
    start_at: Mapped[datetime]
    """The time for which `answer` is valid."""
    is_cancelled: Mapped[bool] = mapped_column(default=False)

    answer: Mapped[AttendanceAnswer | None]
    answered_at: Mapped[datetime | None]
    answer_method: Mapped[AcknowledgementMethod | None]
    """`APP` if the owner set the answer."""
    comment: Mapped[str | None]

    # What the contact was last told. `told_start_at` is null until the first message.
    told_title: Mapped[str | None]
    told_start_at: Mapped[datetime | None]
    told_time_zone: Mapped[str | None]
    told_all_day_date: Mapped[date | None]
    told_location: Mapped[str | None]
    told_channels: Mapped[list[Channel]] = mapped_column(ARRAY(create_enum_type(Channel)), default=list)
    reminder_id: Mapped[UUID | None]
    """The reminder that delivers the latest message."""
    reminded_at: Mapped[datetime | None]
    """The lead times up to this one need no further message."""

    outcome: Mapped[AppointmentOutcome | None]
    note: Mapped[str | None]
    fee: Mapped[StoredFee | None] = mapped_column(JSONB(none_as_null=True))
    """What was charged, which a later change of the event's fee does not affect."""
    payment_status: Mapped[PaymentStatus | None]

    @property
    def is_answered_by_owner(self) -> bool:
        return self.answer_method is AcknowledgementMethod.APP

    def set_answer(
        self, answer: AttendanceAnswer | None, method: AcknowledgementMethod | None, now: datetime
    ) -> None:
        if self.answer and answer is not self.answer:
            self.comment = None
        self.answer = answer
        self.answer_method, self.answered_at = (method, now) if answer else (None, None)

    def is_told_time_upcoming(self, now: datetime) -> bool:
        if self.told_start_at is None or self.is_cancelled:
            return False
        return self.told_start_at + timedelta(days=1 if self.told_all_day_date else 0) > now

    def has_untold_move(self, now: datetime) -> bool:
        return self.is_told_time_upcoming(now) and self.told_start_at != self.start_at

    def has_untold_zone_change(self, time_zone: str) -> bool:
        """Return whether `told_start_at` has another wall-clock time in `time_zone` than the one told."""
        if self.told_start_at is None or self.told_time_zone is None or self.told_all_day_date:
            return False
        told_offset = self.told_start_at.astimezone(ZoneInfo(self.told_time_zone)).utcoffset()
        return told_offset != self.told_start_at.astimezone(ZoneInfo(time_zone)).utcoffset()


class AttendanceCheck(OwnedRecord):
    """A time at which a series may need a message. Edits only insert rows, so they never wait for the job."""

    __tablename__ = "attendance_checks"
    __table_args__ = ({"info": {"skips_undo_log": True}},)

    series_id: Mapped[UUID] = mapped_column(index=True)
    due_at: Mapped[datetime] = mapped_column(index=True)
