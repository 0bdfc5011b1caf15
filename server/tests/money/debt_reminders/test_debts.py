from datetime import UTC, datetime

import pytest

from belfry.money.debt_reminders.debts import plan_debts
from tests.vectors import load_test_vectors


@pytest.mark.parametrize("vector", load_test_vectors("debts"), ids=lambda vector: vector["name"])
def test_debts_match_the_test_vector(vector):
    repayments = [
        (*fields, datetime.fromtimestamp(timestamp, UTC))
        for *fields, timestamp in vector.get("repayments", [])
    ]
    latest_expense_at = datetime.fromtimestamp(vector.get("latest_expense_at", 0), UTC)

    debts = plan_debts(vector["balances"], repayments, latest_expense_at)

    assert [[*member_ids, amount] for member_ids, amount in debts.items()] == vector["expected"]
