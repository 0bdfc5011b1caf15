from datetime import date

import pytest

from belfry.core.limits.usage_limits import LimitName
from belfry.money.exchange_rates.models import DailyRates
from belfry.money.expenses.schemas import MAX_AMOUNT

DUE_DATE = "2027-01-10"


@pytest.fixture
def reply_done(account, delivery_driver, create_linked_reminder, bill_id):
    create_linked_reminder("bill", bill_id, {"days": 1, "time": "09:00"})
    delivery_driver.run_at("2027-01-09T09:00:00Z")
    return lambda: delivery_driver.send_reply(account.user.phone, "DONE")


@pytest.fixture
def confirm_in_app(account, bill_id):
    def _confirm_in_app(reminder_date=DUE_DATE):
        body = {"reminder_date": reminder_date, "paid_on": "2027-01-09"}
        assert account.post(f"/bills/{bill_id}/confirmations", body).status_code == 204

    return _confirm_in_app


@pytest.fixture
def update_bill(account, bill_id):
    def _update_bill(**fields):
        assert account.patch(f"/bills/{bill_id}", fields).status_code == 204

    return _update_bill


@pytest.fixture(autouse=True)
def daily_rates(runtime):
    with runtime.begin_transaction() as transaction:
        transaction.session.add(DailyRates(date=date(2027, 1, 8), rates={"EUR": "1", "GBP": "0.8"}))


def list_amounts(account):
    return [expense["base_amount"] for expense in account.list_records("expenses")]


def test_bill_can_be_confirmed_at_the_expense_limit(account, confirm_in_app, set_maximum):
    set_maximum(LimitName.EXPENSES, 0)

    confirm_in_app()

    assert len(account.list_records("expenses")) == 1


def test_reply_pays_the_bill(account, bill_id, reply_done):
    reply_done()

    assert list_amounts(account) == [6420]
    assert account.get_record("bills", bill_id)["paid_through"] == DUE_DATE


def test_reply_and_notification_record_one_expense(account, reply_done, confirm_in_app):
    reply_done()

    confirm_in_app()

    assert list_amounts(account) == [6420]


def test_reply_keeps_the_amount_that_another_device_paid(account, pay_bill, reply_done):
    pay_bill(DUE_DATE, amount=7000)

    reply_done()

    assert list_amounts(account) == [7000]


def test_amount_entered_offline_replaces_that_of_a_reply(account, pay_bill, reply_done):
    reply_done()

    pay_bill(DUE_DATE, amount=7000)

    assert list_amounts(account) == [7000]


def test_default_amount_does_not_replace_an_adjusted_one(account, pay_bill):
    pay_bill(DUE_DATE, amount=7000)

    pay_bill(DUE_DATE)

    assert list_amounts(account) == [7000]


def test_skipped_due_date_gets_no_expense(account, bill_id, reply_done):
    account.post(f"/bills/{bill_id}/payments", {"due_date": DUE_DATE, "expense": None})

    reply_done()

    assert list_amounts(account) == []


def test_active_members_share_equally(shared_space, update_bill, reply_done):
    shared_space.create_member("Jonas")
    shared_space.deactivate_member(shared_space.create_member("Priya"))
    update_bill(space_id=shared_space.id)

    reply_done()

    [expense] = shared_space.list_records("expenses")
    assert [share["amount"] for share in expense["shares"]] == [3210, 3210]


def test_answer_says_that_a_bill_without_a_rate_is_not_paid(update_bill, reply_done):
    update_bill(currency="AED")

    assert "isn't marked paid yet" in reply_done()


def test_answer_says_that_a_paid_bill_is_done(reply_done):
    assert reply_done().endswith("is marked done.")


def test_foreign_currency_converts_at_the_daily_rate(account, update_bill, reply_done):
    update_bill(currency="GBP")

    reply_done()

    assert list_amounts(account) == [8025]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"currency": "AED"}, id="no exchange rate"),
        pytest.param({"currency": "GBP", "amount": MAX_AMOUNT}, id="converted amount too large"),
        pytest.param({"first_due_date": "2026-12-10"}, id="earlier due date unpaid"),
    ],
)
def test_owner_is_asked_for_a_payment_that_cannot_be_derived(
    account, bill_id, update_bill, reply_done, push_sender, fields
):
    update_bill(**fields)

    reply_done()

    assert (list_amounts(account), account.get_record("bills", bill_id)["paid_through"]) == ([], None)
    assert [message.link for message in push_sender.messages] == [f"bills?billId={bill_id}"]


def test_reply_after_the_due_date_moved_pays_nothing(account, update_bill, reply_done):
    update_bill(first_due_date="2027-01-20")

    reply_done()

    assert list_amounts(account) == []


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"first_due_date": "2027-02-12", "paid_through": None}, id="new due date"),
        pytest.param({"first_due_date": "2027-02-10", "repeat_rule": "FREQ=WEEKLY"}, id="new repeat rule"),
    ],
)
def test_confirming_a_paid_date_of_a_replaced_schedule_pays_nothing(
    account, pay_bill, update_bill, confirm_in_app, fields
):
    pay_bill(DUE_DATE)
    update_bill(**fields)

    confirm_in_app()

    assert list_amounts(account) == [6420]


def test_confirming_a_skipped_date_of_a_replaced_schedule_pays_nothing(
    account, bill_id, update_bill, confirm_in_app
):
    account.post(f"/bills/{bill_id}/payments", {"due_date": DUE_DATE, "expense": None})
    update_bill(first_due_date="2027-02-12", paid_through=None)

    confirm_in_app()

    assert (list_amounts(account), account.get_record("bills", bill_id)["paid_through"]) == ([], None)


def test_owner_is_asked_about_a_confirmed_date_that_moved(update_bill, confirm_in_app, push_sender):
    update_bill(first_due_date="2027-01-20")

    confirm_in_app()

    assert [message.body for message in push_sender.messages] == ["Open it to check which due date you paid."]


def test_reminder_without_a_lead_pays_the_next_due_date(account, bill_id, confirm_in_app):
    account.create_record(
        "/reminders",
        title="Pay Electricity",
        due_at="2027-01-09T09:00:00Z",
        time_zone="UTC",
        channels=["push"],
        source_kind="bill",
        source_id=bill_id,
    )

    confirm_in_app("2027-01-09")

    assert account.get_record("bills", bill_id)["paid_through"] == DUE_DATE


def test_marking_unpaid_resumes_the_escalation(account, bill_id, delivery_driver, create_linked_reminder):
    create_linked_reminder(
        "bill", bill_id, {"days": 1, "time": "09:00"}, channels=["sms", "voice"], escalation_minutes=5
    )
    delivery_driver.run_at("2027-01-09T09:00:00Z")
    account.post(f"/bills/{bill_id}/payments", {"due_date": DUE_DATE, "expense": None})

    account.post(f"/bills/{bill_id}/reversals", {"due_date": DUE_DATE, "known_versions": []})

    delivery_driver.expect_messages("09:05", ("voice", account.user.phone))
