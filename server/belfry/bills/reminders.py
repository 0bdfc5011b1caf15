from collections.abc import Mapping
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.bills.due_dates import is_announced_date_paid
from belfry.bills.models import Bill
from belfry.reminders.models import Reminder, ReminderSource


def find_paid_reminder_ids(session: Session, due_times: Mapping[Reminder, datetime]) -> set[UUID]:
    """Return the ids of the reminders whose due time announces a bill's paid or skipped due date."""
    reminder_dates = {
        reminder.id: due_at.astimezone(ZoneInfo(reminder.time_zone)).date()
        for reminder, due_at in due_times.items()
        if reminder.source_kind is ReminderSource.BILL
    }
    if not reminder_dates:
        return set()
    rows = session.execute(
        select(Reminder.id, Bill)
        .join(Bill, Bill.id == Reminder.source_id)
        .where(Reminder.id.in_(reminder_dates), Bill.owner_id == Reminder.owner_id)
    )
    return {
        reminder_id for reminder_id, bill in rows if is_announced_date_paid(bill, reminder_dates[reminder_id])
    }
