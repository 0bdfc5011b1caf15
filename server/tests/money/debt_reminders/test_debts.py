import pytest

from belfry.money.debt_reminders.debts import simplify_debts
from tests.vectors import load_test_vectors


@pytest.mark.parametrize("vector", load_test_vectors("debts"), ids=lambda vector: vector["name"])
def test_debts_match_the_test_vector(vector):
    debts = simplify_debts(vector["balances"])

    assert [[*member_ids, amount] for member_ids, amount in debts.items()] == vector["expected"]
