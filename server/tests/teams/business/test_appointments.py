from uuid import uuid4

from tests.teams.attendance.helpers import list_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA

NEXT_DAY = {"start_at": "2027-01-16T15:00:00Z", "end_at": "2027-01-16T16:00:00Z"}


def test_reminders_state_the_start_in_the_time_zone_of_the_client(delivery_driver, create_appointment):
    create_appointment()
    delivery_driver.run_at("09:00")

    [day_before] = delivery_driver.run_at("2027-01-14T15:00:00Z")
    [same_day] = delivery_driver.run_at("2027-01-15T13:00:00Z")

    assert day_before.text.startswith("Fern Studio: Portrait session (Fri 15 Jan, 10:00)")
    assert same_day.text.startswith("Fern Studio: Portrait session (10:00)")


def test_reminders_move_with_the_appointment(account, delivery_driver, create_appointment):
    account.patch(f"/events/{create_appointment()}", NEXT_DAY)
    delivery_driver.run_at("09:00")

    delivery_driver.expect_messages("2027-01-14T15:00:00Z")
    delivery_driver.expect_messages("2027-01-15T15:00:00Z", SMS_TO_ANA)


def test_moving_the_appointment_discards_its_confirmation(account, delivery_driver, create_appointment):
    event_id = create_appointment()
    delivery_driver.run_at("2027-01-14T15:00:00Z")
    delivery_driver.send_reply(ANA_PHONE, "DONE")

    account.patch(f"/events/{event_id}", NEXT_DAY)

    delivery_driver.run_at("15:01")
    assert list_answers(account) == []


def test_renaming_the_appointment_keeps_its_confirmation(account, delivery_driver, create_appointment):
    event_id = create_appointment()
    delivery_driver.run_at("2027-01-14T15:00:00Z")
    delivery_driver.send_reply(ANA_PHONE, "DONE")

    account.patch(f"/events/{event_id}", {"title": "Family portrait"})

    delivery_driver.expect_messages("2027-01-14T15:01:00Z")
    assert list_answers(account) == [("2027-01-15", "going")]


def test_deleting_the_appointment_cancels_its_reminders(account, delivery_driver, create_appointment):
    account.delete(f"/events/{create_appointment()}")

    delivery_driver.expect_messages("2027-01-14T15:00:00Z")


def test_removed_lead_time_is_not_sent(account, delivery_driver, create_appointment):
    account.patch(f"/events/{create_appointment()}", {"reminder_lead_minutes": [120]})
    delivery_driver.run_at("09:00")

    delivery_driver.expect_messages("2027-01-14T15:00:00Z")


def test_booking_after_every_lead_time_sends_one_reminder_at_once(delivery_driver, create_appointment):
    delivery_driver.run_at("2027-01-15T14:00:00Z")

    create_appointment()

    delivery_driver.expect_messages("2027-01-15T14:00:00Z", SMS_TO_ANA)


def test_client_who_confirmed_is_not_reported_for_ignoring_a_later_reminder(
    delivery_driver, push_sender, create_appointment
):
    create_appointment()
    delivery_driver.run_at("2027-01-14T15:00:00Z")
    delivery_driver.send_reply(ANA_PHONE, "DONE")

    delivery_driver.run_at("2027-01-15T13:00:00Z")
    delivery_driver.run_at("2027-01-15T14:00:00Z")

    assert [message.title for message in push_sender.messages] == ["Ana confirmed"]


def test_all_day_event_is_announced_at_nine_with_its_date(delivery_driver, create_appointment):
    create_appointment(start_at="2027-01-15T00:00:00Z", end_at="2027-01-16T00:00:00Z", is_all_day=True)

    [message] = delivery_driver.run_at("2027-01-14T09:00:00Z")

    assert message.reminder.time_text == "Fri 15 Jan"


def test_deleting_a_client_keeps_the_event(account, client_id, create_appointment):
    event_id = create_appointment(reminder_lead_minutes=[])

    account.delete(f"/contacts/{client_id}")

    assert account.get_record("events", event_id)["contact_id"] is None


def test_client_of_another_account_is_not_found(other_account, appointment_fields):
    assert other_account.post("/events", {"id": str(uuid4()), **appointment_fields}).status_code == 404


def test_change_to_an_unknown_client_is_not_found(account, create_appointment):
    assert account.patch(f"/events/{create_appointment()}", {"contact_id": str(uuid4())}).status_code == 404
