"""Records the automatic bills. Each due date is tried once, so one that is marked unpaid stays unpaid."""

from datetime import date, datetime, time, timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select

from belfry.core.job import NOW, DueRows, Job, process_all_batches
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.money.bills.confirmation import confirm_bill, notify_unpaid_bill
from belfry.money.bills.due_dates import find_recording_time
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.spaces.access import lock_space
from belfry.reminders.delivery.models import Occurrence
from belfry.reminders.delivery.queries import IS_OPEN
from belfry.reminders.delivery.states import MAX_LATENESS
from belfry.reminders.models import Reminder
from belfry.reminders.sources import load_schedule

BATCH_SIZE = 1
"""A larger batch would lock a bill after a space, against the lock order."""
DUE_BILLS = DueRows(Bill.next_recording_at, Bill.next_recording_at <= NOW, max_task_count=2)
LATEST_RECORDING_TIME = time(23, 59)
"""Recording stops the reminders of a due date, so it waits until then if one is pending."""


def record_next_bill(runtime: Runtime) -> int:
    """Return 0 if no bill was due."""
    return sum(process_due_rows(runtime, DUE_BILLS, BATCH_SIZE, _record_bill, _stop_recording))


def _record_bill(transaction: Transaction, row_filter: RowFilter) -> int:
    bill = transaction.session.scalar(
        select(Bill)
        .where(Bill.next_recording_at <= transaction.now, row_filter)
        .order_by(Bill.next_recording_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    if bill is None or bill.next_recording_at is None:
        return 0
    lock_space(transaction.session, bill.space_id)
    time_zone = ZoneInfo(bill.time_zone)
    due_date = bill.next_recording_at.astimezone(time_zone).date()
    latest_recording_at = datetime.combine(due_date, LATEST_RECORDING_TIME, time_zone)
    if transaction.now < latest_recording_at and _has_pending_reminder(transaction, bill, due_date):
        bill.next_recording_at = latest_recording_at
        return 1
    bill.next_recording_at = find_recording_time(bill, due_date + timedelta(days=1))
    confirm_bill(transaction, bill, None, BillConfirmation(reminder_date=due_date, paid_on=due_date))
    return 1


def _has_pending_reminder(transaction: Transaction, bill: Bill, due_date: date) -> bool:
    """Return whether a member's reminder of `due_date` is still to be sent or has just started."""
    earliest = transaction.now - MAX_LATENESS
    reminders = transaction.session.scalars(select(Reminder).filter_by(source_id=bill.id)).all()
    for reminder in reminders:
        if reminder.next_due_at:
            schedule = load_schedule(transaction, reminder)
            planned = next(schedule.iterate_occurrences(max(reminder.next_due_at, earliest)), None)
            if planned and planned.key.local_date <= due_date:
                return True
    is_escalating = exists().where(
        Occurrence.reminder_id.in_([reminder.id for reminder in reminders]),
        Occurrence.local_date <= due_date,
        Occurrence.scheduled_at >= earliest,
        IS_OPEN,
    )
    return bool(transaction.session.scalar(select(is_escalating)))


def _stop_recording(transaction: Transaction, bill_id: UUID) -> None:
    if bill := transaction.session.get(Bill, bill_id):
        bill.is_automatic, bill.next_recording_at = False, None
        notify_unpaid_bill(
            transaction, bill, None, "It couldn't be recorded automatically, so that is now off."
        )


JOBS = [Job("record_bills", partial(process_all_batches, record_next_bill), DUE_BILLS)]
