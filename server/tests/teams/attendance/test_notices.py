from email import message_from_bytes

import icalendar

from belfry.account_data.retention import delete_old_attendance
from belfry.channels.email.composition import compose_email
from belfry.contacts.models import Contact
from tests.planner.events.helpers import build_times
from tests.sync.helpers import send_undoable_request
from tests.teams.attendance.helpers import DAY_BEFORE, list_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA, SMS_TO_BEN, create_contact


def test_booking_is_confirmed_once_without_a_question(delivery_driver, book_appointment):
    book_appointment(reminder_channels=["sms", "voice"])

    [message] = delivery_driver.expect_messages("09:00", SMS_TO_ANA)

    assert message.text.startswith("Maya: Booked: Training (Fri 15 Jan, 18:00)\nDetails: ")
    delivery_driver.expect_messages("10:30")


def test_answer_to_a_notice_names_the_event_without_the_heading(delivery_driver, book_appointment):
    book_appointment()
    delivery_driver.run_at("09:00")

    answer = delivery_driver.send_reply(ANA_PHONE, "NO")

    assert answer.endswith("""you can't come to "Training" (Fri 15 Jan, 18:00).""")


def test_undelivered_booking_goes_to_the_next_channel(delivery_driver, book_appointment):
    book_appointment(reminder_channels=["sms", "whatsapp"])

    delivery_driver.send_receipt(delivery_driver.run_at("09:00")[0], is_delivered=False)

    delivery_driver.expect_messages("09:00", ("whatsapp", ANA_PHONE))


def test_booking_by_email_attaches_every_date(account, delivery_driver, ana_id, book_appointment):
    account.patch(f"/contacts/{ana_id}", {"email": "ana@example.com"})
    book_appointment(reminder_channels=["email"], repeat_rule="FREQ=WEEKLY;COUNT=3")
    [message] = delivery_driver.run_at("09:00")

    email = message_from_bytes(compose_email(message, message.address, "belfry@example.com", None))

    [attachment] = [part for part in email.walk() if part.get_content_type() == "text/calendar"]
    events = icalendar.Calendar.from_ical(attachment.get_payload(decode=True)).events
    assert [event.start.day for event in events] == [15, 22, 29]


def test_cancellation_does_not_escalate_after_a_new_booking(account, delivery_driver, book_appointment):
    event_id = book_appointment(reminder_channels=["sms", "voice"])
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")
    delivery_driver.run_at("09:01")
    book_appointment(**build_times("2027-01-20"))
    delivery_driver.run_at("09:02")

    delivery_driver.send_reply(ANA_PHONE, "YES")

    delivery_driver.expect_messages("10:30")
    assert list_answers(account) == [("2027-01-20", "going")]


def test_cancellation_reaches_a_paused_contact(account, delivery_driver, runtime, ana_id, book_appointment):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    with runtime.begin_transaction() as transaction:
        transaction.session.get_one(Contact, ana_id).paused_at = transaction.now

    account.delete(f"/events/{event_id}")

    delivery_driver.expect_messages("09:01", SMS_TO_ANA)


def test_move_from_today_names_the_previous_date(account, delivery_driver, book_appointment):
    event_id = book_appointment(**build_times("2027-01-08"))
    delivery_driver.run_at("09:00")

    account.patch(f"/events/{event_id}", build_times("2027-01-10"))

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_ANA)
    assert notice.reminder.body == "Previously Fri 8 Jan, 18:00"


def test_move_into_the_past_is_not_sent_but_its_correction_is(account, delivery_driver, book_appointment):
    path = f"/events/{book_appointment()}"
    delivery_driver.run_at("09:00")
    account.patch(path, build_times("2027-01-02"))
    delivery_driver.expect_messages("09:01")

    account.patch(path, build_times("2027-02-02"))

    [notice] = delivery_driver.expect_messages("09:02", SMS_TO_ANA)
    assert notice.text.startswith("Maya: New time: Training (Tue 2 Feb, 18:00)\nPreviously Fri 15 Jan, 18:00")


def test_undone_deletion_takes_the_cancellation_back(account, delivery_driver, book_appointment):
    path = f"/events/{book_appointment()}"
    delivery_driver.run_at("09:00")
    undo_path = send_undoable_request(account, "delete", path)
    delivery_driver.run_at("09:01")

    account.post(undo_path)

    assert delivery_driver.expect_messages("09:02", SMS_TO_ANA)[0].reminder.title == "Booked: Training"


def test_member_added_after_the_last_reminder_is_asked_at_once(
    account, delivery_driver, team_id, schedule_training
):
    schedule_training()
    for time in (DAY_BEFORE, "19:00", "20:00"):
        delivery_driver.run_at(time)

    account.patch(
        f"/teams/{team_id}", {"member_ids": {"add": [create_contact(account, "Cleo", "+447400200003")]}}
    )

    [message] = delivery_driver.expect_messages("20:00", ("sms", "+447400200003"))
    assert "YES or NO" in message.text


def test_removed_member_is_not_called(account, delivery_driver, team_id, ben_id, schedule_training):
    schedule_training(reminder_channels=["sms", "voice"])
    delivery_driver.run_at(DAY_BEFORE)

    account.patch(f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}})

    delivery_driver.expect_messages("19:00", ("voice", ANA_PHONE))


def test_undone_removal_restores_the_last_member_of_an_alert(
    account, delivery_driver, team_id, ben_id, create_alert
):
    create_alert(channels=["whatsapp", "sms"])
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(ANA_PHONE, "DONE")
    undo_path = send_undoable_request(
        account, "patch", f"/teams/{team_id}", {"member_ids": {"remove": [ben_id]}}
    )
    delivery_driver.run_at("09:01")

    account.post(undo_path)

    delivery_driver.expect_messages("09:10", SMS_TO_BEN)


def test_booked_client_cannot_be_deleted(account, ana_id, book_appointment):
    book_appointment()

    assert account.delete(f"/contacts/{ana_id}").json()["code"] == "client_is_booked"


def test_retention_keeps_only_the_rows_of_appointments(
    account, delivery_driver, runtime, ana_id, book_appointment, schedule_training
):
    book_appointment()
    schedule_training()
    delivery_driver.run_at(DAY_BEFORE)
    runtime.clock.set_time("2027-04-20T00:00:00Z")

    delete_old_attendance(runtime)

    runtime.clock.set_time(DAY_BEFORE)
    assert [row["contact_id"] for row in account.list_records("attendances")] == [ana_id]
    assert account.list_records("reminders") == []


def test_cancellation_uses_the_latest_channels(account, delivery_driver, book_appointment):
    path = f"/events/{book_appointment()}"
    delivery_driver.run_at("09:00")
    account.patch(path, {"reminder_channels": ["whatsapp"]})
    delivery_driver.run_at("09:01")

    account.delete(path)

    delivery_driver.expect_messages("09:02", ("whatsapp", ANA_PHONE))


def test_contact_cannot_be_deleted_before_their_cancellation_is_sent(
    account, delivery_driver, ana_id, book_appointment
):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")

    assert account.delete(f"/contacts/{ana_id}").status_code == 409
    delivery_driver.expect_messages("09:01", SMS_TO_ANA)
    assert account.delete(f"/contacts/{ana_id}").is_success


def test_endless_all_day_series_is_not_announced_at_midnight(delivery_driver, book_appointment):
    times = {"start_at": "2027-01-15T00:00:00Z", "end_at": "2027-01-16T00:00:00Z"}
    book_appointment(repeat_rule="FREQ=DAILY;INTERVAL=3", is_all_day=True, **times)
    for time in ("09:00", "2027-02-16T09:00:00Z", "10:00", "10:05"):
        delivery_driver.run_at(time)

    delivery_driver.expect_messages("2027-02-18T00:00:00Z")
    delivery_driver.expect_messages("09:00", SMS_TO_ANA)


def test_distant_dates_have_their_year(delivery_driver, book_appointment):
    book_appointment(repeat_rule="FREQ=YEARLY;COUNT=2", **build_times("2028-01-14"))

    [booking] = delivery_driver.run_at("09:00")

    assert booking.reminder.time_text == "Fri 14 Jan 2028, 18:00"
    assert booking.reminder.body == "Also Sun 14 Jan 2029, 18:00"
