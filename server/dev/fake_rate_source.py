from dataclasses import dataclass
from datetime import timedelta

from belfry.core.clock import Clock
from belfry.core.protocols.rate_source import DailyRatesRecord

HISTORY_DAYS = 200
SATURDAY = 5
# Round illustrative figures, not market data.
RATES_PER_EURO = {
    "EUR": "1",
    "USD": "1.1",
    "GBP": "0.85",
    "CHF": "0.95",
    "JPY": "160",
    "CNY": "7.8",
    "INR": "92",
    "CAD": "1.5",
    "AUD": "1.65",
    "SEK": "11.3",
    "PLN": "4.3",
}


@dataclass(frozen=True)
class FakeRateSource:
    """Publishes the same rates on every working day up to the clock's date, without the network."""

    clock: Clock

    def fetch_rates(self) -> list[DailyRatesRecord]:
        today = self.clock.now().date()
        days = (today - timedelta(days=age_days) for age_days in range(HISTORY_DAYS))
        return [DailyRatesRecord(date=day, rates=RATES_PER_EURO) for day in days if day.weekday() < SATURDAY]
