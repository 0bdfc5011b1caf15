import pytest

from tests.teams.attendance.helpers import list_answers
from tests.teams.helpers import ANA_PHONE, BEN_PHONE, SMS_TO_ANA, create_contact


@pytest.fixture
def event_path(delivery_driver, create_appointment):
    """An appointment whose first reminder the client has confirmed."""
    event_id = create_appointment()
    delivery_driver.run_at("2027-01-14T15:00:00Z")
    delivery_driver.send_reply(ANA_PHONE, "DONE")
    return f"/events/{event_id}"


def move_event(account, event_path, day, hour=15):
    interval = {"start_at": f"2027-01-{day}T{hour}:00:00Z", "end_at": f"2027-01-{day}T{hour}:30:00Z"}
    response = account.patch(event_path, interval)
    assert response.status_code == 204, response.text


def test_move_is_sent_at_once_with_both_times_in_the_zone_of_the_client(account, delivery_driver, event_path):
    move_event(account, event_path, day=20)

    [message] = delivery_driver.expect_messages("15:00", SMS_TO_ANA)
    assert message.text.splitlines()[:2] == [
        "Fern Studio: New time: Portrait session (Wed 20 Jan, 10:00)",
        "Previously Fri 15 Jan, 10:00",
    ]


def test_move_to_within_every_lead_time_sends_one_message(account, delivery_driver, event_path):
    move_event(account, event_path, day=14, hour=16)

    delivery_driver.expect_messages("15:00", SMS_TO_ANA)


def test_two_moves_in_a_row_send_one_notice_with_the_time_that_the_client_has(
    account, delivery_driver, event_path
):
    move_event(account, event_path, day=20)
    move_event(account, event_path, day=21)

    [message] = delivery_driver.run_at("15:00")
    assert (message.reminder.time_text, message.reminder.body) == (
        "Thu 21 Jan, 10:00",
        "Previously Fri 15 Jan, 10:00",
    )


def test_move_after_a_sent_notice_is_sent_too(account, delivery_driver, event_path):
    move_event(account, event_path, day=20)
    delivery_driver.run_at("15:00")

    move_event(account, event_path, day=21)

    [message] = delivery_driver.run_at("15:01")
    assert message.reminder.body == "Previously Wed 20 Jan, 10:00"


def test_renaming_keeps_an_unsent_notice(account, delivery_driver, event_path):
    move_event(account, event_path, day=20)

    account.patch(event_path, {"title": "Family portrait"})

    delivery_driver.expect_messages("15:00", SMS_TO_ANA)


def test_new_location_is_sent_at_once(account, delivery_driver, event_path):
    account.patch(event_path, {"location": "Studio 2"})

    [message] = delivery_driver.expect_messages("15:00", SMS_TO_ANA)
    assert message.text.splitlines()[:2] == [
        "Fern Studio: Change of location: Portrait session (Fri 15 Jan, 10:00)",
        "Where: Studio 2",
    ]


def test_new_location_keeps_the_confirmation(account, delivery_driver, event_path):
    account.patch(event_path, {"location": "Studio 2"})

    delivery_driver.run_at("15:00")
    assert list_answers(account) == [("2027-01-15", "going")]


def test_removed_location_is_named(account, delivery_driver, event_path):
    account.patch(event_path, {"location": "Studio 2"})
    delivery_driver.run_at("15:00")

    account.patch(event_path, {"location": None})

    [message] = delivery_driver.run_at("15:01")
    assert message.reminder.body == "No longer at Studio 2"


def test_two_locations_in_a_row_send_only_the_second(account, delivery_driver, event_path):
    account.patch(event_path, {"location": "Studio 2"})
    account.patch(event_path, {"location": "Studio 3"})

    [message] = delivery_driver.run_at("15:00")
    assert message.reminder.body == "Where: Studio 3"


def test_move_after_an_unsent_location_sends_one_notice_with_both(account, delivery_driver, event_path):
    account.patch(event_path, {"location": "Studio 2"})
    move_event(account, event_path, day=20)

    [message] = delivery_driver.run_at("15:00")
    assert message.reminder.body == "Previously Fri 15 Jan, 10:00\nWhere: Studio 2"


def test_location_after_an_unsent_move_sends_one_notice_with_both(account, delivery_driver, event_path):
    move_event(account, event_path, day=20)
    account.patch(event_path, {"location": "Studio 2"})
    account.patch(event_path, {"location": "Studio 3"})

    [message] = delivery_driver.run_at("15:00")
    assert message.reminder.body == "Previously Fri 15 Jan, 10:00\nWhere: Studio 3"


def test_client_who_was_sent_nothing_is_not_told_of_a_new_location(
    account, delivery_driver, create_appointment
):
    delivery_driver.run_at("09:00")

    account.patch(f"/events/{create_appointment(reminder_lead_minutes=[])}", {"location": "Studio 2"})

    delivery_driver.expect_messages("09:00")


def test_deletion_is_sent_at_once(account, delivery_driver, event_path):
    account.delete(event_path)

    [message] = delivery_driver.expect_messages("15:00", SMS_TO_ANA)
    assert message.text.startswith("Fern Studio: Cancelled: Portrait session (Fri 15 Jan, 10:00)")


def test_replaced_client_gets_a_cancellation(account, delivery_driver, event_path):
    account.patch(event_path, {"contact_id": create_contact(account, "Ben", BEN_PHONE)})

    [message] = [message for message in delivery_driver.run_at("15:00") if message.address == ANA_PHONE]
    assert message.reminder.title == "Cancelled: Portrait session"


def test_deleting_a_past_appointment_sends_nothing(account, delivery_driver, event_path):
    delivery_driver.run_at("2027-01-15T13:00:00Z")
    delivery_driver.run_at("16:00")

    account.delete(event_path)

    delivery_driver.expect_messages("16:00")


def test_client_who_was_sent_nothing_gets_no_notice(account, delivery_driver, create_appointment):
    delivery_driver.run_at("09:00")

    account.delete(f"/events/{create_appointment()}")

    delivery_driver.expect_messages("09:00")


def test_cancellations_of_one_minute_do_not_share_a_message(account, delivery_driver, create_appointment):
    event_ids = [create_appointment(title=title) for title in ("Portrait", "Viewing")]
    delivery_driver.run_at("09:00")

    for event_id in event_ids:
        account.delete(f"/events/{event_id}")

    titles = {message.reminder.title for message in delivery_driver.run_at("09:01")}
    assert titles == {"Cancelled: Portrait", "Cancelled: Viewing"}
