"""The app has the same budget months; both run test-vectors/own-spending.json."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta


@dataclass(frozen=True)
class Period:
    """Both dates are inclusive."""

    first_date: date
    last_date: date

    @property
    def is_calendar_month(self) -> bool:
        return self == get_budget_month(self.first_date, start_day=1)


def get_budget_month(day: date, start_day: int) -> Period:
    """Return the budget month of `day`. In a month without `start_day`, it starts on the last day."""
    month_offset = 0 if day >= day + relativedelta(day=start_day) else -1
    next_start = day + relativedelta(months=month_offset + 1, day=start_day)
    return Period(day + relativedelta(months=month_offset, day=start_day), next_start - timedelta(days=1))
