from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field

from belfry.accounts.models import User
from belfry.contacts.models import Contact
from belfry.core.errors import ApiError
from belfry.core.records import get_owned_records
from belfry.core.runtime import Transaction
from belfry.core.schemas import CalendarDate, RequestSchema
from belfry.reminders.delivery.content.time_formats import format_clock_time
from belfry.reminders.delivery.recipients import Recipient
from belfry.reminders.history.archive import list_outcomes
from belfry.reminders.history.models import Outcome
from belfry.reminders.models import Reminder


class HistoryReportCreate(RequestSchema):
    contact_id: UUID | None = Field(description="Null for the account's owner.")
    reminder_id: UUID | None = Field(default=None, description="Limits the report to one reminder.")
    first_date: CalendarDate
    last_date: CalendarDate


@dataclass(frozen=True)
class HistoryReport:
    """Dates and times are in the time zone of `person`."""

    person: Recipient
    first_date: date
    last_date: date
    outcomes: list[Outcome]

    @property
    def name(self) -> str:
        return self.person.name or "Me"

    def to_local_time(self, instant: datetime) -> datetime:
        return instant.astimezone(ZoneInfo(self.person.time_zone))

    def format_time(self, instant: datetime) -> str:
        return format_clock_time(instant, self.person.time_zone, self.person.phone)


def load_report(transaction: Transaction, owner: User, fields: HistoryReportCreate) -> HistoryReport:
    if fields.last_date < fields.first_date:
        detail = f"last_date={fields.last_date} is before first_date={fields.first_date}"
        raise ApiError("invalid_period", detail, "last_date")
    session = transaction.session
    person: Recipient = owner
    if fields.contact_id:
        [person] = get_owned_records(session, Contact, owner.id, [fields.contact_id], "contact_id")
    time_zone = ZoneInfo(person.time_zone)
    start_at = datetime.combine(fields.first_date, time.min, time_zone)
    end_at = datetime.combine(fields.last_date + timedelta(days=1), time.min, time_zone)
    outcomes = list_outcomes(transaction, owner.id, fields.contact_id, start_at, end_at)
    if fields.reminder_id:
        [reminder] = get_owned_records(session, Reminder, owner.id, [fields.reminder_id], "reminder_id")
        outcomes = [outcome for outcome in outcomes if outcome.reminder_id == reminder.id]
    return HistoryReport(person, fields.first_date, fields.last_date, outcomes)
