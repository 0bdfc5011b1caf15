from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import ROUND_HALF_UP, Context, Decimal

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.money.exchange_rates.models import DailyRates

MAX_RATE_AGE_DAYS = 7
RATE_CONTEXT = Context(prec=6, rounding=ROUND_HALF_UP)
"""Derived rates have six significant digits, one more than most published ones."""


@dataclass(frozen=True)
class RateTable:
    rates_by_date: Mapping[date, Mapping[str, str]]

    def find_rate(self, source: str, target: str, day: date) -> Decimal | None:
        """Return the latest rate published on `day` or up to `MAX_RATE_AGE_DAYS` before it."""
        for age_days in range(MAX_RATE_AGE_DAYS + 1):
            rates = self.rates_by_date.get(day - timedelta(days=age_days), {})
            if source in rates and target in rates:
                return RATE_CONTEXT.divide(Decimal(rates[target]), Decimal(rates[source]))
        return None


def list_daily_rates(session: Session, start: date, end: date) -> Sequence[DailyRates]:
    """Return the rates that can apply to the dates from `start` to `end`, both included."""
    first_date = start - timedelta(days=MAX_RATE_AGE_DAYS)
    return session.scalars(
        select(DailyRates).where(DailyRates.date.between(first_date, end)).order_by(DailyRates.date)
    ).all()


def load_rate_table(session: Session, start: date, end: date) -> RateTable:
    return RateTable({day.date: day.rates for day in list_daily_rates(session, start, end)})
