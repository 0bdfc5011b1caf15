import pytest

from belfry.money.debt_reminders.debts import plan_debts
from tests.vectors import load_test_vectors


@pytest.mark.parametrize("vector", load_test_vectors("debts"), ids=lambda vector: vector["name"])
def test_debts_match_the_test_vector(vector):
    debts = plan_debts(vector["balances"], vector.get("repayments", []))

    assert [[*member_ids, amount] for member_ids, amount in debts.items()] == vector["expected"]
