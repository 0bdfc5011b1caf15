"""Records the automatic bills. Each due date is tried once, so one that is marked unpaid stays unpaid."""

from datetime import timedelta
from functools import partial
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.core.job import NOW, DueRows, Job, process_all_batches
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.money.bills.confirmation import confirm_bill, notify_unpaid_bill
from belfry.money.bills.due_dates import find_recording_time
from belfry.money.bills.models import Bill
from belfry.money.bills.schemas import BillConfirmation
from belfry.money.spaces.access import lock_space

BATCH_SIZE = 1
"""A larger batch would lock a bill after a space, against the lock order."""
DUE_BILLS = DueRows(Bill.next_recording_at, Bill.next_recording_at <= NOW, max_task_count=2)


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
    bill.next_recording_at = find_recording_time(bill, due_date + timedelta(days=1))
    confirm_bill(transaction, bill, None, BillConfirmation(reminder_date=due_date, paid_on=due_date))
    return 1


def _stop_recording(transaction: Transaction, bill_id: UUID) -> None:
    if bill := transaction.session.get(Bill, bill_id):
        bill.is_automatic, bill.next_recording_at = False, None
        notify_unpaid_bill(
            transaction, bill, None, "It couldn't be recorded automatically, so that is now off."
        )


JOBS = [Job("record_bills", partial(process_all_batches, record_next_bill), DUE_BILLS)]
