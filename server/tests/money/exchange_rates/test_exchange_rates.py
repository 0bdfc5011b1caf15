from datetime import date
from decimal import Decimal

import pytest

from belfry.money.exchange_rates.jobs import import_exchange_rates
from belfry.money.exchange_rates.service import RateTable
from belfry.money.exchange_rates.source import EcbRateSource
from dev.settings import SERVER_DIRECTORY
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("money")


@pytest.mark.parametrize("vector", VECTORS["rates"], ids=lambda vector: vector["name"])
def test_rate_lookup(vector):
    table = RateTable({date.fromisoformat(day): rates for day, rates in VECTORS["daily_rates"].items()})

    rate = table.find_rate(vector["source"], vector["target"], date.fromisoformat(vector["date"]))

    assert rate == (vector["expected"] and Decimal(vector["expected"]))


def test_ecb_file_is_parsed():
    days = EcbRateSource((SERVER_DIRECTORY / "dev" / "exchange_rates.xml").as_uri()).fetch_rates()

    assert {day.date: day.rates for day in days} == {
        date(2027, 1, 8): {"EUR": 1, "USD": Decimal("1.1025"), "JPY": Decimal("160.5")},
        date(2027, 1, 7): {"EUR": 1, "USD": Decimal("1.1")},
    }


def test_repeated_import_serves_each_applicable_day_once(runtime, account):
    import_exchange_rates(runtime)
    import_exchange_rates(runtime)

    days = account.get("/exchange-rates", start="2027-01-14", end="2027-01-14").json()

    assert [(day["date"], day["rates"]["JPY"]) for day in days] == [
        ("2027-01-07", "160"),
        ("2027-01-08", "160"),
    ]


def test_range_over_a_year_is_refused(account):
    assert (
        account.get("/exchange-rates", start="2020-01-01", end="2027-01-08").json()["code"]
        == "range_too_long"
    )
