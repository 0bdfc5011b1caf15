from uuid import UUID

import pytest

from belfry.money.bills.models import Bill
from belfry.money.bills.shares import build_payment_shares
from belfry.money.spaces.saved_splits import SplitMode
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("bill-shares")


def build_shares(weights):
    pairs = zip(VECTORS["member_ids"], weights, strict=True)
    return [{"member_id": member_id, "weight": weight} for member_id, weight in pairs if weight]


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_shares_match_the_vector(case):
    bill = Bill(
        amount=case["amount"], split_mode=SplitMode(case["split_mode"]), shares=build_shares(case["weights"])
    )

    shares = build_payment_shares(bill, list(map(UUID, VECTORS["member_ids"])))

    assert [share.build_saved_share() for share in shares] == build_shares(case["expected_weights"])
