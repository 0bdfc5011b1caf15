from datetime import date
from itertools import takewhile

import pytest

from belfry.money.bills.due_dates import find_next_due_date, iterate_due_dates
from belfry.money.bills.models import Bill
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("bill-dates")
pytestmark = pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])


def parse_date(text):
    return text and date.fromisoformat(text)


def build_bill(first_due_date, repeat_rule, paid_through):
    return Bill(
        first_due_date=parse_date(first_due_date),
        repeat_rule=repeat_rule,
        paid_through=parse_date(paid_through),
    )


def test_due_dates_match_the_vector(case):
    due_dates = map(str, iterate_due_dates(build_bill(**case["bill"]), parse_date(VECTORS["first_date"])))

    assert (
        list(takewhile(lambda day: day <= VECTORS["last_date"], due_dates)) == case["expected"]["due_dates"]
    )


def test_next_due_date_matches_the_vector(case):
    assert find_next_due_date(build_bill(**case["bill"])) == parse_date(case["expected"]["next_due_date"])
