"""The pause of a reminder, or of a contact's reminders."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.orm import Mapped

from belfry.core.schemas import ResponseSchema


class Pausable:
    """The latest pause stays after it ends, so that what fell due during it is never sent late."""

    paused_at: Mapped[datetime | None]
    paused_until: Mapped[datetime | None]
    """Exclusive. Null for a pause that lasts until it is resumed."""

    def is_paused_at(self, instant: datetime) -> bool:
        return _is_paused_at(self, instant)

    def start_pause(self, now: datetime, until: datetime | None) -> None:
        if until and until <= now:
            self.end_pause(now)
            return
        if not self.is_paused_at(now):
            self.paused_at = now
        self.paused_until = until

    def end_pause(self, now: datetime) -> None:
        if self.is_paused_at(now):
            self.paused_until = now


@dataclass(slots=True, eq=False)
class PausableRow:
    paused_at: datetime | None
    paused_until: datetime | None

    def is_paused_at(self, instant: datetime) -> bool:
        return _is_paused_at(self, instant)


class PausableRecord(ResponseSchema):
    paused_at: datetime | None = None
    paused_until: datetime | None = None


def _is_paused_at(record: Pausable | PausableRow, instant: datetime) -> bool:
    has_started = record.paused_at is not None and record.paused_at <= instant
    return has_started and (record.paused_until is None or instant < record.paused_until)
