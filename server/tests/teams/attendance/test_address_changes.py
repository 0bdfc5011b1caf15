import pytest

from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import (
    DAY_BEFORE,
    change_attendance,
    get_link,
    list_answers,
    request_answers,
)
from tests.teams.helpers import ANA_PHONE, SMS_TO_BEN

NEW_PHONE = "+447400200009"
SMS_TO_NEW_PHONE = ("sms", NEW_PHONE)
ANA_EMAIL = "ana@example.com"


@pytest.fixture
def correct_number(account, ana_id):
    return lambda: account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE})


@pytest.fixture
def emailed_question(account, delivery_driver, book_appointment, ana_id):
    """Ana is asked by e-mail at 18:00, and by text at 19:00 unless she has answered."""
    account.patch(f"/contacts/{ana_id}", {"email": ANA_EMAIL})
    book_appointment(reminder_channels=["email", "sms"])
    delivery_driver.run_at("09:00")
    return delivery_driver.expect_messages(DAY_BEFORE, ("email", ANA_EMAIL))[0]


@pytest.fixture
def sent_cancellation(account, delivery_driver, book_appointment):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")
    return delivery_driver.run_at("09:01")[0]


def test_corrected_number_gets_the_booking(delivery_driver, book_appointment, correct_number):
    book_appointment(repeat_rule="FREQ=WEEKLY")
    [misdirected] = delivery_driver.run_at("09:00")

    correct_number()

    [booking] = delivery_driver.expect_messages("09:01", SMS_TO_NEW_PHONE)
    assert booking.text.splitlines()[:2] == misdirected.text.splitlines()[:2]


def test_only_the_corrected_member_is_asked_again(delivery_driver, schedule_training, correct_number):
    schedule_training()
    delivery_driver.run_at(DAY_BEFORE)

    correct_number()

    delivery_driver.expect_messages("18:01", SMS_TO_NEW_PHONE)


def test_answer_from_the_previous_number_is_cleared(
    account, delivery_driver, book_appointment, correct_number
):
    book_appointment()
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")

    correct_number()
    delivery_driver.run_at("18:01")

    assert list_answers(account) == []


def test_client_with_an_email_is_asked_again_after_a_refusal_from_the_previous_number(
    account, delivery_driver, emailed_question, correct_number
):
    delivery_driver.run_at("19:00")
    delivery_driver.send_reply(ANA_PHONE, "NO")
    delivery_driver.run_at("19:01")

    correct_number()

    delivery_driver.expect_messages("19:02", ("email", ANA_EMAIL))
    assert list_answers(account) == []
    assert [reply["decision"] for reply in account.list_records("replies")] == ["not_done"]


def test_answer_by_email_stays(client, account, delivery_driver, emailed_question, correct_number):
    client.post(get_link(emailed_question))

    correct_number()
    delivery_driver.run_at("18:01")

    assert list_answers(account) == [("2027-01-15", "going")]


def test_answer_set_by_the_owner_stays(account, delivery_driver, book_appointment, ana_id, correct_number):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    change_attendance(account, event_id, ana_id, answer="going")

    correct_number()
    delivery_driver.run_at("09:01")

    assert list_answers(account) == [("2027-01-15", "going")]


def test_unused_address_sends_nothing(account, delivery_driver, book_appointment, ana_id):
    book_appointment()
    delivery_driver.run_at("09:00")

    account.patch(f"/contacts/{ana_id}", {"email": "ana@example.com"})

    delivery_driver.expect_messages("09:01")


def test_cancellation_goes_to_the_new_number(account, delivery_driver, book_appointment, correct_number):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")

    correct_number()
    account.delete(f"/events/{event_id}")

    [cancellation] = delivery_driver.expect_messages("09:01", SMS_TO_NEW_PHONE)
    assert cancellation.reminder.title == "Cancelled: Training"


def test_email_that_replaces_the_number_gets_the_booking(account, delivery_driver, book_appointment, ana_id):
    book_appointment(reminder_channels=["sms", "email"])
    delivery_driver.run_at("09:00")

    account.patch(f"/contacts/{ana_id}", {"phone": None, "email": ANA_EMAIL})

    delivery_driver.expect_messages("09:01", ("email", ANA_EMAIL))


def test_misdirected_cancellation_is_sent_again(delivery_driver, sent_cancellation, correct_number):
    correct_number()

    [cancellation] = delivery_driver.expect_messages("09:02", SMS_TO_NEW_PHONE)
    assert cancellation.reminder.title == sent_cancellation.reminder.title


def test_failed_cancellation_is_sent_again_on_a_later_day(delivery_driver, sent_cancellation, correct_number):
    delivery_driver.send_receipt(sent_cancellation, is_delivered=False)
    delivery_driver.run_at("09:02")
    delivery_driver.run_at(DAY_BEFORE)

    correct_number()

    delivery_driver.expect_messages("18:01", SMS_TO_NEW_PHONE)


@pytest.mark.usefixtures("sent_cancellation")
def test_unreachable_contact_is_not_reported_again_after_a_zone_change(
    account, delivery_driver, push_sender, ana_id
):
    account.patch(f"/contacts/{ana_id}", {"phone": None, "email": ANA_EMAIL})
    delivery_driver.run_at("09:02")

    account.patch(f"/contacts/{ana_id}", {"time_zone": "Europe/Paris"})
    delivery_driver.run_at("09:03")

    assert [message.title for message in push_sender.messages] == ["Ana couldn't be reached"]


@pytest.mark.usefixtures("sent_cancellation")
def test_zone_change_does_not_retry_a_cancellation_that_failed_at_the_new_number(
    account, delivery_driver, ana_id, correct_number
):
    correct_number()
    [cancellation] = delivery_driver.run_at("09:02")
    delivery_driver.send_receipt(cancellation, is_delivered=False)
    delivery_driver.run_at("09:03")
    delivery_driver.expect_messages("09:04", ("email", "maya@example.com"))

    account.patch(f"/contacts/{ana_id}", {"time_zone": "Europe/Paris"})

    delivery_driver.expect_messages("09:05")


@pytest.mark.usefixtures("sent_cancellation")
def test_cancellation_of_a_past_date_is_not_sent_again(delivery_driver, correct_number):
    delivery_driver.run_at("2027-01-15T18:00:00Z")

    correct_number()

    delivery_driver.expect_messages("18:01")


@pytest.mark.usefixtures("sent_cancellation")
def test_cancellation_of_a_rebooked_date_is_not_sent_again(delivery_driver, book_appointment, correct_number):
    book_appointment()
    delivery_driver.run_at("09:02")

    correct_number()

    [booking] = delivery_driver.expect_messages("09:03", SMS_TO_NEW_PHONE)
    assert "Booked: Training" in booking.text


def test_member_who_was_asked_early_gets_the_cancellation_at_the_new_number(
    account, delivery_driver, schedule_training, correct_number
):
    event_id = schedule_training()
    request_answers(account, event_id)
    delivery_driver.run_at("09:00")
    correct_number()
    delivery_driver.run_at("09:01")

    account.delete(f"/events/{event_id}")

    delivery_driver.expect_messages("09:02", SMS_TO_BEN, SMS_TO_NEW_PHONE)


def test_later_dates_are_booked_again_although_the_first_was_emailed(
    account, delivery_driver, book_appointment, ana_id, correct_number
):
    account.patch(f"/contacts/{ana_id}", {"email": ANA_EMAIL})
    book_appointment(repeat_rule="FREQ=WEEKLY", reminder_channels=["sms", "email"])
    for time in ("09:00", DAY_BEFORE, "19:00"):
        delivery_driver.run_at(time)

    correct_number()

    [booking] = delivery_driver.expect_messages("19:01", SMS_TO_NEW_PHONE)
    assert "Booked: Training (Fri 22 Jan, 18:00)\nThen every week" in booking.text


def test_declined_date_is_not_booked_again(
    account, delivery_driver, book_appointment, ana_id, correct_number
):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    change_attendance(account, event_id, ana_id, answer="not_going")

    correct_number()

    delivery_driver.expect_messages("09:01")


def test_simultaneous_move_quotes_the_previous_time(
    account, delivery_driver, book_appointment, correct_number
):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")

    correct_number()
    account.patch(f"/events/{event_id}", build_times("2027-01-20"))

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_NEW_PHONE)
    assert notice.reminder.body == "Previously Fri 15 Jan, 18:00"


def test_comment_from_the_previous_number_is_cleared(
    account, delivery_driver, book_appointment, correct_number
):
    book_appointment()
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "Which training is this?")

    correct_number()
    delivery_driver.run_at("18:01")

    assert [row["comment"] for row in account.list_records("attendances")] == [None]


def test_new_number_of_the_same_person_keeps_the_answer(account, delivery_driver, book_appointment, ana_id):
    book_appointment()
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.send_reply(ANA_PHONE, "YES")

    account.patch(f"/contacts/{ana_id}", {"phone": NEW_PHONE, "keeps_answers": True})

    delivery_driver.expect_messages("18:01", SMS_TO_NEW_PHONE)
    assert list_answers(account) == [("2027-01-15", "going")]
