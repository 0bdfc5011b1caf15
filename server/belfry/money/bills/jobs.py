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
"""Recording stops the reminders of a due date, so it waits until then in each pending one's time zone."""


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
    due_date = bill.next_recording_at.astimezone(ZoneInfo(bill.time_zone)).date()
    pending_zones = [reminder.time_zone for reminder in _list_pending_reminders(transaction, bill, due_date)]
    latest_recording_at, latest_zone = max(
        (datetime.combine(due_date, LATEST_RECORDING_TIME, ZoneInfo(time_zone)), time_zone)
        for time_zone in (bill.time_zone, *pending_zones)
    )
    if pending_zones and transaction.now < latest_recording_at:
        bill.next_recording_at, bill.time_zone = latest_recording_at, latest_zone
        return 1
    bill.next_recording_at = find_recording_time(bill, due_date + timedelta(days=1))
    confirm_bill(transaction, bill, None, BillConfirmation(reminder_date=due_date, paid_on=due_date))
    return 1


def _list_pending_reminders(transaction: Transaction, bill: Bill, due_date: date) -> list[Reminder]:
    """Return the members' reminders of `due_date` that are still to be sent or have just started."""
    earliest = transaction.now - MAX_LATENESS
    is_escalating = exists().where(
        Occurrence.reminder_id == Reminder.id,
        Occurrence.local_date <= due_date,
        Occurrence.scheduled_at >= earliest,
        IS_OPEN,
    )

    def is_planned(reminder: Reminder) -> bool:
        if reminder.next_due_at is None:
            return False
        schedule = load_schedule(transaction, reminder)
        planned = next(schedule.iterate_occurrences(max(reminder.next_due_at, earliest)), None)
        return planned is not None and planned.key.local_date <= due_date

    rows = transaction.session.execute(select(Reminder, is_escalating).where(Reminder.source_id == bill.id))
    return [reminder for reminder, has_started in rows.all() if has_started or is_planned(reminder)]


def _stop_recording(transaction: Transaction, bill_id: UUID) -> None:
    if bill := transaction.session.get(Bill, bill_id):
        bill.is_automatic, bill.next_recording_at = False, None
        notify_unpaid_bill(
            transaction, bill, None, "It couldn't be recorded automatically, so that is now off."
        )


JOBS = [Job("record_bills", partial(process_all_batches, record_next_bill), DUE_BILLS)]
