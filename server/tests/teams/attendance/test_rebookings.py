"""A notice must not deny a date that another event with the same title has."""

from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import change_attendance, list_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA

WEEKLY = "FREQ=WEEKLY;COUNT=3"


def cancel_event(account, delivery_driver, event_id):
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")
    return delivery_driver.run_at("09:01")


def test_deleting_a_duplicate_series_sends_no_cancellation(account, delivery_driver, book_appointment):
    book_appointment(repeat_rule=WEEKLY)

    assert cancel_event(account, delivery_driver, book_appointment(repeat_rule=WEEKLY)) == []


def test_replaced_series_lists_its_cancelled_dates(account, delivery_driver, book_appointment):
    book_appointment(repeat_rule=WEEKLY, **build_times("2027-01-19"))

    [cancellation] = cancel_event(account, delivery_driver, book_appointment(repeat_rule=WEEKLY))

    assert cancellation.reminder.body == "Also cancelled: Fri 22 Jan, 18:00; Fri 29 Jan, 18:00"


def test_undelivered_cancellation_does_not_follow_an_identical_booking(
    account, delivery_driver, book_appointment
):
    [cancellation] = cancel_event(
        account, delivery_driver, book_appointment(reminder_channels=["sms", "voice"])
    )
    book_appointment()
    delivery_driver.expect_messages("09:02", SMS_TO_ANA)

    delivery_driver.send_receipt(cancellation, is_delivered=False)

    delivery_driver.expect_messages("09:03")


def test_undelivered_cancellation_follows_a_booking_of_another_date(
    account, delivery_driver, book_appointment
):
    [cancellation] = cancel_event(
        account, delivery_driver, book_appointment(reminder_channels=["sms", "voice"])
    )
    book_appointment(**build_times("2027-01-19"))
    delivery_driver.run_at("09:02")

    delivery_driver.send_receipt(cancellation, is_delivered=False)

    delivery_driver.expect_messages("09:03", ("voice", ANA_PHONE))


def test_restored_date_needs_a_new_answer(account, delivery_driver, book_appointment, ana_id):
    series_id = book_appointment(repeat_rule=WEEKLY)
    change_attendance(account, series_id, ana_id, "2027-01-29", answer="going")
    delivery_driver.run_at("09:00")

    for time, repeat_rule in [("09:01", "FREQ=WEEKLY;COUNT=2"), ("09:02", WEEKLY)]:
        account.patch(f"/events/{series_id}", {"repeat_rule": repeat_rule})
        delivery_driver.run_at(time)

    assert list_answers(account) == []


def test_deleting_an_unannounced_duplicate_last_sends_the_cancellation(
    account, delivery_driver, book_appointment
):
    duplicate_id = book_appointment(reminder_lead_minutes=[])
    cancel_event(account, delivery_driver, book_appointment())

    account.delete(f"/events/{duplicate_id}")

    [cancellation] = delivery_driver.run_at("09:02")
    assert cancellation.reminder.title == "Cancelled: Training"


def test_deleting_a_duplicate_corrects_its_location(account, delivery_driver, book_appointment):
    book_appointment(location="Hall")

    [notice] = cancel_event(account, delivery_driver, book_appointment(location="Park"))

    assert (notice.reminder.title, notice.reminder.body) == ("Change of location: Training", "Where: Hall")


def test_moved_duplicate_is_announced_as_another_booking(account, delivery_driver, book_appointment):
    book_appointment()
    duplicate_id = book_appointment()
    delivery_driver.run_at("09:00")

    account.patch(f"/events/{duplicate_id}", build_times("2027-01-22"))

    [notice] = delivery_driver.run_at("09:01")
    assert (notice.reminder.title, notice.reminder.body) == ("Booked: Training", None)
