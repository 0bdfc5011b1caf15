from datetime import date
from decimal import Decimal
from uuid import UUID

import pytest

from belfry.money.exchange_rates.models import DailyRates
from belfry.money.expenses.models import Expense


@pytest.fixture(autouse=True)
def daily_rates(runtime):
    with runtime.begin_transaction() as transaction:
        transaction.session.add(DailyRates(date=date(2026, 12, 1), rates={"EUR": "1", "USD": "1.1"}))
        transaction.session.add(DailyRates(date=date(2027, 1, 8), rates={"EUR": "1", "USD": "1.2"}))


@pytest.mark.parametrize(
    ("fields", "expected_base_amount"),
    [
        ({"date": "2026-12-01"}, 1100),
        ({"date": "2027-01-08"}, 1200),
        ({"currency": "USD", "rate": "0.8"}, 1000),
        ({"currency": "AED", "rate": "0.25"}, 300),
    ],
)
def test_expense_converts_at_the_rate_of_its_date(personal_space, account, fields, expected_base_amount):
    expense_id = personal_space.create_expense(1000, **fields)

    account.patch("/account", {"base_currency": "USD"})

    expense = personal_space.get_expense(expense_id)
    assert (expense["amount"], expense["base_amount"]) == (1000, expected_base_amount)


def test_budget_converts_at_the_current_rate(personal_space, account):
    personal_space.set_budget("Dining", 20000)

    account.patch("/account", {"base_currency": "USD"})

    assert personal_space.find_record("categories", name="Dining")["monthly_budget"] == 24000


def test_missing_rate_changes_nothing(personal_space, account):
    personal_space.create_expense(1000)

    response = account.patch("/account", {"base_currency": "AED"})

    assert response.json()["code"] == "rate_required"
    assert account.get_record("spaces", personal_space.id)["currency"] == "EUR"


def test_fallback_rate_replaces_a_missing_rate(personal_space, account):
    expense_id = personal_space.create_expense(1000)

    account.put("/account/base-currency", {"currency": "AED", "fallback_rate": "4"})

    assert personal_space.get_expense(expense_id)["base_amount"] == 4000


def test_expense_queued_before_the_change_is_converted(personal_space, account):
    account.patch("/account", {"base_currency": "USD"})

    expense_id = personal_space.create_expense(1000, base_currency="EUR")

    assert personal_space.get_expense(expense_id)["base_amount"] == 1200


def test_budget_queued_before_the_change_is_converted(personal_space, account):
    category_id = personal_space.find_record("categories", name="Dining")["id"]
    account.patch("/account", {"base_currency": "USD"})

    account.patch(f"/categories/{category_id}", {"monthly_budget": 20000, "budget_currency": "EUR"})

    assert account.get_record("categories", category_id)["monthly_budget"] == 24000


def test_category_queued_before_the_change_has_its_budget_converted(personal_space, account):
    account.patch("/account", {"base_currency": "USD"})

    category_id = account.create_record(
        "/categories",
        space_id=personal_space.id,
        name="Garden",
        icon="other",
        monthly_budget=20000,
        budget_currency="EUR",
    )

    assert account.get_record("categories", category_id)["monthly_budget"] == 24000


def test_queued_budget_without_a_rate_is_refused(personal_space, account):
    category_id = personal_space.find_record("categories", name="Dining")["id"]
    account.patch("/account", {"base_currency": "AED"})

    response = account.patch(f"/categories/{category_id}", {"monthly_budget": 200, "budget_currency": "EUR"})

    assert response.json()["code"] == "budget_currency_changed"


def test_shared_space_keeps_its_currency(shared_space, account):
    account.patch("/account", {"base_currency": "USD"})

    assert account.get_record("spaces", shared_space.id)["currency"] == "EUR"


def test_payment_and_share_convert_with_the_expense(personal_space, account):
    expense_id = personal_space.create_expense(1000)

    account.patch("/account", {"base_currency": "USD"})

    expense = personal_space.get_expense(expense_id)
    assert [part["base_amount"] for part in expense["payments"] + expense["shares"]] == [1200, 1200]


@pytest.mark.parametrize(("amount", "expected_base_amount"), [(1001, 1502), (-1001, -1502)])
def test_half_a_yen_rounds_away_from_zero(personal_space, account, amount, expected_base_amount):
    expense_id = personal_space.create_expense(amount)

    account.put("/account/base-currency", {"currency": "JPY", "fallback_rate": "150"})

    assert personal_space.get_expense(expense_id)["base_amount"] == expected_base_amount


def test_changing_back_restores_the_entered_rate(personal_space, account):
    expense_id = personal_space.create_expense(5000, currency="USD", rate="0.90")

    account.patch("/account", {"base_currency": "USD"})
    account.patch("/account", {"base_currency": "EUR"})

    assert personal_space.get_expense(expense_id)["base_amount"] == 4500


def test_edited_rate_replaces_the_entered_rate(runtime, personal_space, account):
    expense_id = personal_space.create_expense(1000, currency="AED", rate="0.25")
    account.patch("/account", {"base_currency": "USD"})
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(Expense, UUID(expense_id)).rate = Decimal("0.6")

    account.patch("/account", {"base_currency": "EUR"})

    assert personal_space.get_expense(expense_id)["base_amount"] == 500
