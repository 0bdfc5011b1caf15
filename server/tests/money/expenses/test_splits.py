from decimal import Decimal
from uuid import UUID

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from belfry.core.errors import ApiError
from belfry.money.expenses.money import convert_amount, get_exponent
from belfry.money.expenses.schemas import ExpenseCost
from belfry.money.expenses.splits import compute_cost, validate_cost
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("money")


def build_cost(paid, weights, mode="shares", currency="EUR", rate="1"):
    """`paid` and `weights` are indexed by member; 0 leaves the member out."""
    return ExpenseCost(
        amount=sum(paid),
        currency=currency,
        rate=rate,
        base_currency="EUR",
        split_mode=mode,
        payments=[{"member_id": UUID(int=index), "amount": part} for index, part in enumerate(paid) if part],
        shares=[{"member_id": UUID(int=index), "weight": part} for index, part in enumerate(weights) if part],
    )


@pytest.mark.parametrize(("currency", "expected"), VECTORS["exponents"].items())
def test_exponent(currency, expected):
    assert get_exponent(currency) == expected


@pytest.mark.parametrize("vector", VECTORS["conversions"])
def test_conversion(vector):
    amount = convert_amount(vector["amount"], vector["currency"], Decimal(vector["rate"]), vector["target"])

    assert amount == vector["expected"]


@pytest.mark.parametrize("vector", VECTORS["splits"], ids=lambda vector: vector["name"])
def test_split(vector):
    cost = build_cost(vector["paid"], vector["weights"], vector["mode"], vector["currency"], vector["rate"])

    validate_cost(cost)
    computed = compute_cost(cost)

    assert [share["amount"] for share in computed["shares"]] == vector["owed"]
    assert [share["base_amount"] for share in computed["shares"]] == vector["base_owed"]
    assert [payment["base_amount"] for payment in computed["payments"]] == vector["base_paid"]


@pytest.mark.parametrize(
    ("cost", "expected_code"),
    [
        (build_cost([10000], [5000, 3000, 1000], "percent"), "invalid_split"),
        (build_cost([10000], [5000, 4998], "custom"), "invalid_split"),
        (build_cost([1000], [500, 499], "custom", "JPY", "0.006"), "invalid_split"),
        (build_cost([1000], [2, 1], "equal"), "invalid_split"),
        (build_cost([1500, -500], [1]), "invalid_payments"),
        (build_cost([500, -500], [1]), "invalid_amount"),
        (build_cost([1000], [1], rate="2"), "invalid_rate"),
    ],
)
def test_inconsistent_cost_is_refused(cost, expected_code):
    with pytest.raises(ApiError) as error:
        validate_cost(cost)

    assert error.value.code == expected_code


@seed(5)
@given(
    paid=st.lists(st.integers(1, 10**7), min_size=1, max_size=4),
    sign=st.sampled_from([1, -1]),
    weights=st.lists(st.integers(1, 10**4), min_size=1, max_size=9),
    currency=st.sampled_from(["USD", "JPY", "KWD"]),
    rate=st.decimals("0.000001", "200", places=6),
)
def test_each_side_sums_to_the_amount_before_and_after_conversion(paid, sign, weights, currency, rate):
    computed = compute_cost(build_cost([sign * part for part in paid], weights, currency=currency, rate=rate))

    for side in ("payments", "shares"):
        assert sum(part["amount"] for part in computed[side]) == computed["amount"]
        assert sum(part["base_amount"] for part in computed[side]) == computed["base_amount"]
