from uuid import UUID, uuid4, uuid5

import pytest

JANUARY, FEBRUARY = "2027-01-10", "2027-02-10"


def test_payment_records_the_expense(account, bill_id, pay_bill):
    pay_bill(JANUARY)

    assert [expense["amount"] for expense in account.list_records("expenses")] == [6420]
    assert account.get_record("bills", bill_id)["paid_through"] == JANUARY


def test_payments_from_two_devices_record_one_expense(account, pay_bill):
    assert [pay_bill(JANUARY).status_code for _ in range(2)] == [204, 204]
    assert len(account.list_records("expenses")) == 1


def test_late_payment_of_an_earlier_date_keeps_the_later_one_paid(account, bill_id, pay_bill):
    pay_bill(JANUARY)
    pay_bill(FEBRUARY)

    pay_bill(JANUARY)

    assert account.get_record("bills", bill_id)["paid_through"] == FEBRUARY


def test_skip_records_no_expense(account, bill_id):
    account.post(f"/bills/{bill_id}/payments", {"due_date": JANUARY, "expense": None})

    assert account.list_records("expenses") == []
    assert account.get_record("bills", bill_id)["paid_through"] == JANUARY


def test_refused_expense_leaves_the_bill_unpaid(account, bill_id, pay_bill):
    assert pay_bill(JANUARY, space_id=str(uuid4())).status_code == 404
    assert account.get_record("bills", bill_id)["paid_through"] is None


def test_expense_id_must_be_derived_from_the_due_date(pay_bill):
    assert pay_bill(JANUARY, id=str(uuid4())).json()["code"] == "invalid_expense_id"


def test_another_account_cannot_pay_the_bill(other_account, pay_bill):
    assert pay_bill(JANUARY, payer=other_account).status_code == 404


def test_deletion_removes_the_reminder_and_keeps_the_expenses(account, bill_id, pay_bill):
    account.create_record(
        "/reminders",
        title="Pay Electricity",
        due_at="2027-01-09T09:00:00Z",
        time_zone="UTC",
        channels=["push"],
        source_kind="bill",
        source_id=bill_id,
    )
    pay_bill(JANUARY)

    account.delete(f"/bills/{bill_id}")

    assert account.list_records("reminders") == []
    assert len(account.list_records("expenses")) == 1


def test_reminder_is_sent_only_for_an_unpaid_due_date(account, delivery_driver, bill_id, pay_bill):
    pay_bill(JANUARY)
    account.create_record(
        "/reminders",
        title="Pay Electricity",
        due_at="2027-01-09T09:00:00Z",
        time_zone="UTC",
        repeat_rule="FREQ=MONTHLY",
        channels=["sms"],
        source_kind="bill",
        source_id=bill_id,
    )

    delivery_driver.expect_messages("2027-01-09T09:00:00Z")
    delivery_driver.expect_messages("2027-02-09T09:00:00Z", ("sms", account.user.phone))


@pytest.fixture
def mark_unpaid(account, bill_id):
    def post_reversal(due_date):
        versions = [str(uuid5(UUID(bill_id), due_date))]
        return account.post(f"/bills/{bill_id}/reversals", {"due_date": due_date, "known_versions": versions})

    return post_reversal


def list_amounts(account):
    return [expense["amount"] for expense in account.list_records("expenses")]


def test_mark_unpaid_reopens_the_date_and_deletes_its_expense(account, bill_id, pay_bill, mark_unpaid):
    pay_bill(JANUARY)
    pay_bill(FEBRUARY, amount=31000)

    mark_unpaid(FEBRUARY)

    assert (account.get_record("bills", bill_id)["paid_through"], list_amounts(account)) == (JANUARY, [6420])


def test_mark_unpaid_is_refused_after_a_later_payment(pay_bill, mark_unpaid):
    pay_bill(JANUARY)
    pay_bill(FEBRUARY)

    assert mark_unpaid(JANUARY).json()["code"] == "bill_changed"


def test_outdated_mark_unpaid_keeps_the_payment_that_replaced_its_own(account, pay_bill, mark_unpaid):
    pay_bill(JANUARY, amount=31000)
    mark_unpaid(JANUARY)
    pay_bill(JANUARY, amount=3100, version=str(uuid4()))

    assert mark_unpaid(JANUARY).json()["code"] == "expense_conflict"
    assert list_amounts(account) == [3100]


def test_payment_of_a_date_that_was_set_back_replaces_the_amount(account, bill_id, pay_bill):
    pay_bill(JANUARY, amount=31000)
    account.patch(f"/bills/{bill_id}", {"paid_through": None})

    pay_bill(JANUARY, amount=3100)

    assert list_amounts(account) == [3100]


def test_adjusted_amount_corrects_a_payment_of_the_bills_amount(account, pay_bill):
    pay_bill(JANUARY, version=str(uuid4()))

    pay_bill(JANUARY, amount=3100, version=str(uuid4()))

    assert list_amounts(account) == [3100]


def test_second_adjusted_amount_is_refused(pay_bill):
    pay_bill(JANUARY, amount=31000)

    assert pay_bill(JANUARY, amount=3100).json()["code"] == "bill_already_paid"


def test_payment_of_a_date_that_has_moved_is_refused(account, bill_id, pay_bill):
    account.patch(f"/bills/{bill_id}", {"first_due_date": "2027-01-12"})

    assert pay_bill(JANUARY).json()["code"] == "bill_changed"


@pytest.mark.parametrize(("known_paid_through", "expected_status"), [(None, 409), (JANUARY, 204)])
def test_new_dates_need_the_latest_payment(account, bill_id, pay_bill, known_paid_through, expected_status):
    pay_bill(JANUARY)

    update = {"first_due_date": "2027-01-12", "known_paid_through": known_paid_through}

    assert account.patch(f"/bills/{bill_id}", update).status_code == expected_status


def test_payment_with_a_deleted_category_is_recorded(account, personal_space, bill_id, pay_bill):
    category_id = personal_space.find_record("categories", name="Utilities")["id"]
    account.delete(f"/categories/{category_id}")

    pay_bill(JANUARY, category_id=category_id)

    assert [expense["category_id"] for expense in account.list_records("expenses")] == [None]


def test_payment_of_a_later_date_does_not_skip_an_unpaid_one(account, pay_bill):
    response = pay_bill(FEBRUARY)

    assert response.json()["code"] == "bill_changed"
    assert account.list_records("bills")[0]["paid_through"] is None


def test_payment_of_a_deleted_bill_keeps_its_expense(account, bill_id, pay_bill):
    account.delete(f"/bills/{bill_id}")

    pay_bill(JANUARY)

    assert [expense["amount"] for expense in account.list_records("expenses")] == [6420]
