"""An event leaves its date and returns to it after the time of its reminder."""

import pytest

from tests.planner.events.helpers import build_times, edit_series
from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    EMAIL_TO_OWNER,
    SMS_TO_DAD,
    SMS_TO_TOM,
    apply_action,
)

HALF_HOUR = {"minutes": 30}
THREE_HOURS = {"minutes": 180}


@pytest.fixture
def sms_to_owner(account):
    return ("sms", account.user.phone)


@pytest.fixture
def event_id(create_source):
    return create_source("event", **build_times("2027-01-09"))


@pytest.fixture
def remind_dad(create_linked_reminder, event_id, dad_id):
    def _remind_dad(lead, **fields):
        defaults = {"recipient_ids": [dad_id], "includes_owner": False}
        return create_linked_reminder("event", event_id, lead, **defaults | fields)

    return _remind_dad


def move_away_and_back(account, event_id):
    for day in ["2027-01-10", "2027-01-09"]:
        account.patch(f"/events/{event_id}", build_times(day)).raise_for_status()


def test_escalation_continues_with_its_next_channel(account, delivery_driver, remind_dad, event_id):
    remind_dad(HALF_HOUR, channels=["sms", "voice"])
    delivery_driver.run_at("2027-01-09T17:30Z")
    delivery_driver.run_at("17:35")

    move_away_and_back(account, event_id)

    delivery_driver.expect_messages("17:35")
    delivery_driver.expect_messages("17:40", CALL_TO_DAD)


def test_finished_escalation_is_not_repeated(account, delivery_driver, remind_dad, event_id):
    remind_dad(THREE_HOURS)
    for time_text in ["2027-01-09T15:00Z", "15:10", "16:00"]:
        delivery_driver.run_at(time_text)

    move_away_and_back(account, event_id)

    delivery_driver.expect_messages("16:00")
    delivery_driver.expect_messages("17:00")


@pytest.mark.parametrize(("return_time", "expected_routes"), [("15:15", [SMS_TO_TOM]), ("17:15", [])])
def test_backup_that_became_due_meanwhile_is_alerted_within_two_hours(
    account, delivery_driver, remind_dad, event_id, tom_id, return_time, expected_routes
):
    remind_dad(THREE_HOURS, backups=[{"contact_id": tom_id, "channels": ["sms"]}])
    delivery_driver.run_at("2027-01-09T15:00Z")
    account.patch(f"/events/{event_id}", build_times("2027-01-10"))
    delivery_driver.run_at(return_time)

    account.patch(f"/events/{event_id}", build_times("2027-01-09"))

    delivery_driver.expect_messages(return_time, *expected_routes)


@pytest.fixture(params=["reply", "link"])
def ignored_confirmation(request, account, client, delivery_driver, remind_dad, event_id, tom_id):
    """Dad confirmed while the event was on 10 January, and his last gap has ended since."""
    remind_dad(THREE_HOURS, backups=[{"contact_id": tom_id, "channels": ["sms"]}])
    [message] = delivery_driver.run_at("2027-01-09T15:00Z")
    account.patch(f"/events/{event_id}", build_times("2027-01-10"))
    if request.param == "reply":
        delivery_driver.send_reply(DAD_PHONE, "DONE")
    else:
        client.post(message.reminder.acknowledge_url).raise_for_status()
    delivery_driver.run_at("15:15")


def test_contact_whose_confirmation_was_ignored_is_asked_again(
    account, delivery_driver, event_id, ignored_confirmation
):
    account.patch(f"/events/{event_id}", build_times("2027-01-09"))

    delivery_driver.expect_messages("15:15", SMS_TO_DAD)


def test_ignored_confirmation_restarts_the_channels_only_once(
    account, delivery_driver, event_id, ignored_confirmation
):
    account.patch(f"/events/{event_id}", build_times("2027-01-09"))
    delivery_driver.run_at("15:15")

    move_away_and_back(account, event_id)

    delivery_driver.expect_messages("15:20")


def test_escalation_that_ended_meanwhile_is_reported(account, delivery_driver, remind_dad, event_id):
    remind_dad(THREE_HOURS)
    delivery_driver.run_at("2027-01-09T15:00Z")
    account.patch(f"/events/{event_id}", build_times("2027-01-10"))
    delivery_driver.run_at("15:15")

    account.patch(f"/events/{event_id}", build_times("2027-01-09"))

    delivery_driver.expect_messages("15:20", EMAIL_TO_OWNER)


def test_later_time_applies_after_an_unconfirmed_recipient_was_removed(
    account, delivery_driver, remind_dad, event_id
):
    reminder_id = remind_dad(HALF_HOUR, includes_owner=True)
    delivery_driver.run_at("2027-01-09T17:30Z")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    account.patch(f"/events/{event_id}", build_times("2027-01-10"))
    account.patch(f"/reminders/{reminder_id}", {"includes_owner": False})

    account.patch(f"/events/{event_id}", build_times("2027-01-09", hour=20))

    delivery_driver.expect_messages("17:35")
    delivery_driver.expect_messages("19:30", SMS_TO_DAD)


def test_date_is_announced_again_after_the_other_date_was(account, delivery_driver, remind_dad, event_id):
    remind_dad({"days": 2, "time": "09:00"})
    delivery_driver.run_at("09:00")
    account.patch(f"/events/{event_id}", build_times("2027-01-10"))
    delivery_driver.expect_messages("09:01", SMS_TO_DAD)

    account.patch(f"/events/{event_id}", build_times("2027-01-09"))

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)


def test_snoozed_recipient_is_reminded_although_another_has_confirmed(
    account, delivery_driver, remind_dad, event_id, sms_to_owner
):
    reminder_id = remind_dad(HALF_HOUR, includes_owner=True)
    delivery_driver.run_at("2027-01-09T17:30Z")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    apply_action(account, reminder_id, "snooze", local_date="2027-01-09", until="2027-01-09T17:45Z")
    delivery_driver.run_at("17:35")

    move_away_and_back(account, event_id)

    delivery_driver.expect_messages("17:35", sms_to_owner)


def test_snoozed_reminder_is_sent_at_once(
    account, delivery_driver, create_linked_reminder, event_id, sms_to_owner
):
    reminder_id = create_linked_reminder("event", event_id, HALF_HOUR)
    delivery_driver.run_at("2027-01-09T17:30Z")
    apply_action(account, reminder_id, "snooze", local_date="2027-01-09", until="2027-01-09T17:45Z")
    delivery_driver.run_at("17:35")

    move_away_and_back(account, event_id)

    delivery_driver.expect_messages("17:35", sms_to_owner)


def test_renamed_series_keeps_a_skip_that_a_later_date_has_superseded(
    account, delivery_driver, create_source, create_linked_reminder
):
    event_id = create_source("event", repeat_rule="FREQ=DAILY", **build_times("2027-01-10"))
    reminder_id = create_linked_reminder("event", event_id, {"days": 2, "time": "20:00"})
    apply_action(account, reminder_id, "skip", local_date="2027-01-10")
    delivery_driver.run_at("2027-01-09T20:00Z")
    delivery_driver.run_at("21:00")

    account.patch(f"/events/{event_id}", {"title": "Optician"}).raise_for_status()

    delivery_driver.expect_messages("21:00")


def test_edit_of_one_date_keeps_its_superseded_skip(
    account, delivery_driver, create_source, create_linked_reminder
):
    event_id = create_source("event", repeat_rule="FREQ=DAILY", **build_times("2027-01-09"))
    reminder_id = create_linked_reminder("event", event_id, {"days": 1, "time": "10:00"})
    apply_action(account, reminder_id, "skip", local_date="2027-01-09")
    delivery_driver.run_at("2027-01-09T10:00Z")
    delivery_driver.run_at("12:00")

    edit_series(account, event_id, original_date="2027-01-09", scope="one", changes={"title": "Optician"})

    delivery_driver.expect_messages("12:00")
