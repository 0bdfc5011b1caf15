from datetime import date

import pytest
from sqlalchemy import delete

from belfry.money.exchange_rates.models import DailyRates
from belfry.money.expenses.models import Category
from belfry.money.expenses.own_shares import load_own_shares
from belfry.money.expenses.periods import get_budget_month
from belfry.money.spaces.access import get_personal_space
from tests.space_client import SpaceClient
from tests.vectors import load_test_vectors

VECTORS = load_test_vectors("own-spending")
JANUARY = get_budget_month(date(2027, 1, 1), start_day=1)


@pytest.mark.parametrize("case", VECTORS["months"], ids=lambda case: case["date"])
def test_budget_month_matches_the_vector(case):
    month = get_budget_month(date.fromisoformat(case["date"]), case["start_day"])

    assert (str(month.first_date), str(month.last_date)) == (case["first_date"], case["last_date"])


@pytest.mark.parametrize("case", VECTORS["shares"], ids=lambda case: case["name"])
def test_share_matches_the_vector(runtime, account, personal_space, case):
    space = SpaceClient.create_shared_space(account, currency=case["space_currency"])
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        session.execute(delete(Category))
        session.add_all(DailyRates(date=day, rates=rates) for day, rates in VECTORS["daily_rates"].items())
    for category in VECTORS["personal_categories"]:
        account.create_record("/categories", space_id=personal_space.id, **category)
    payer_id = space.create_member("Jonas")
    space.create_expense(
        case["amount"],
        **{name: case[name] for name in ("date", "currency", "rate")},
        base_currency=case["space_currency"],
        category_id=account.create_record("/categories", space_id=space.id, **case["category"]),
        split_mode="shares",
        payments=[{"member_id": payer_id, "amount": case["amount"]}],
        shares=[
            {"member_id": member_id, "weight": weight}
            for member_id, weight in zip((space.member_id, payer_id), case["weights"], strict=True)
        ],
    )

    with runtime.begin_transaction() as transaction:
        session = transaction.session
        [share] = load_own_shares(session, get_personal_space(session, account.user.id), JANUARY)

    assert {"category": share.category.name, "amount": share.amount} == case["expected"]
