from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from belfry.core.repeats.dates import RepeatDates
from belfry.money.bills.models import Bill


def find_next_due_date(bill: Bill) -> date | None:
    """Return the earliest unpaid due date, which can be in the past."""
    earliest = bill.paid_through + timedelta(days=1) if bill.paid_through else bill.first_due_date
    return next(iterate_due_dates(bill, earliest), None)


def find_announced_due_date(bill: Bill, reminder_date: date) -> date | None:
    """Return the first due date on or after the `local_date` of a reminder's occurrence."""
    return next(iterate_due_dates(bill, reminder_date), None)


def is_announced_date_paid(bill: Bill, reminder_date: date) -> bool:
    next_date, announced_date = find_next_due_date(bill), find_announced_due_date(bill, reminder_date)
    return next_date is None or (announced_date is not None and announced_date < next_date)


def is_due_date(bill: Bill, day: date) -> bool:
    return next(iterate_due_dates(bill, day), None) == day


def find_previous_due_date(bill: Bill, due_date: date) -> date | None:
    return max(
        takewhile(lambda day: day < due_date, iterate_due_dates(bill, bill.first_due_date)), default=None
    )


def find_recording_time(bill: Bill, earliest: date) -> datetime | None:
    due_date = next(iterate_due_dates(bill, earliest), None) if bill.is_automatic else None
    return datetime.combine(due_date, time.min, ZoneInfo(bill.time_zone)) if due_date else None


def iterate_due_dates(bill: Bill, earliest: date) -> Iterator[date]:
    return RepeatDates(bill.first_due_date, bill.repeat_rule).iterate_dates(earliest)
