import pytest

from tests.planner.events.helpers import edit_series
from tests.sync.helpers import send_undoable_request
from tests.teams.attendance.helpers import change_attendance
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA

UNRECORDED_PAYMENT_ANSWER = (
    '"Payment reminder (€90.00 owed)" (10:00) is answered. '
    "You may be reminded again until the sender records the payment."
)


@pytest.fixture
def series_id(account, book_appointment, ana_id):
    """Two unpaid dates, with a daily payment reminder from 10:00 by text and then by call."""
    fee = {"amount": 4500, "currency": "EUR"}
    series_id = book_appointment(repeat_rule="FREQ=WEEKLY", fee=fee, reminder_lead_minutes=[])
    for original_date in ("2027-01-15", "2027-01-22"):
        change_attendance(account, series_id, ana_id, original_date, payment_status="unpaid")
    account.create_record(
        "/reminders",
        title="Payment reminder",
        due_at="2027-01-08T10:00:00Z",
        time_zone="Europe/London",
        repeat_rule="FREQ=DAILY",
        channels=["sms", "voice"],
        recipient_ids=[ana_id],
        includes_owner=False,
        source_kind="fee",
        source_id=ana_id,
    )
    return series_id


def test_each_step_states_the_current_amount(account, delivery_driver, series_id, ana_id):
    [text] = delivery_driver.expect_messages("10:00", SMS_TO_ANA)

    change_attendance(account, series_id, ana_id, payment_status="paid")

    [call] = delivery_driver.expect_messages("10:10", ("voice", ANA_PHONE))
    assert text.reminder.title == "Payment reminder (€90.00 owed)"
    assert call.reminder.title == "Payment reminder (€45.00 owed)"


def test_reminder_ends_for_good_when_everything_is_paid(account, delivery_driver, series_id, ana_id):
    delivery_driver.run_at("10:00")
    for original_date in ("2027-01-15", "2027-01-22"):
        change_attendance(account, series_id, ana_id, original_date, payment_status="paid")

    change_attendance(account, series_id, ana_id, "2027-01-29", payment_status="unpaid")

    delivery_driver.expect_messages("10:10")
    delivery_driver.expect_messages("2027-01-09T10:00:00Z")


def test_client_who_replies_paid_is_told_that_reminders_can_continue(delivery_driver, series_id):
    delivery_driver.run_at("10:00")

    assert delivery_driver.send_reply(ANA_PHONE, "paid") == f"Belfry: Thanks, {UNRECORDED_PAYMENT_ANSWER}"


def test_second_confirmation_does_not_call_an_unpaid_fee_done(delivery_driver, series_id):
    delivery_driver.run_at("10:00")
    delivery_driver.send_reply(ANA_PHONE, "paid")

    assert delivery_driver.send_reply(ANA_PHONE, "DONE") == f"Belfry: {UNRECORDED_PAYMENT_ANSWER}"


def test_confirmation_after_the_recorded_payment_is_already_done(account, delivery_driver, series_id, ana_id):
    delivery_driver.run_at("10:00")
    for original_date in ("2027-01-15", "2027-01-22"):
        change_attendance(account, series_id, ana_id, original_date, payment_status="paid")

    assert delivery_driver.send_reply(ANA_PHONE, "DONE").endswith("is already done.")


def test_new_price_does_not_change_what_is_owed(account, delivery_driver, series_id):
    account.patch(f"/events/{series_id}", {"fee": {"amount": 6000, "currency": "EUR"}})

    assert "€90.00" in delivery_driver.run_at("10:00")[0].text


def test_deleted_appointment_is_not_owed(account, delivery_driver, series_id):
    account.delete(f"/events/{series_id}")

    delivery_driver.expect_messages("10:00")


def test_payment_needs_a_fee(account, book_appointment, ana_id):
    response = change_attendance(account, book_appointment(), ana_id, payment_status="paid")

    assert response.json()["code"] == "fee_required"


def test_late_undo_of_a_deletion_restores_the_payment_reminder(account, delivery_driver, series_id):
    undo_path = send_undoable_request(account, "delete", f"/events/{series_id}")
    for time in ("09:00", "09:30"):
        delivery_driver.run_at(time)

    account.post(undo_path)
    delivery_driver.run_at("09:31")

    assert "€90.00" in delivery_driver.expect_messages("10:00", SMS_TO_ANA)[0].text


def test_deleting_the_last_unpaid_date_ends_the_payment_reminder(account, series_id):
    for original_date in ("2027-01-15", "2027-01-22"):
        edit_series(account, series_id, original_date=original_date, scope="one")

    assert [reminder["next_due_at"] for reminder in account.list_records("reminders")] == [None]


def test_ending_the_repeat_keeps_the_fee_of_the_remaining_date(account, delivery_driver, series_id):
    for original_date in ("2027-01-29", "2027-02-05"):
        edit_series(
            account, series_id, original_date=original_date, scope="one", changes={"location": "Hall"}
        )

    edit_series(account, series_id, original_date="2027-01-15", scope="all", changes={"repeat_rule": None})
    delivery_driver.run_at("09:00")

    assert "€45.00" in delivery_driver.run_at("10:00")[0].text
