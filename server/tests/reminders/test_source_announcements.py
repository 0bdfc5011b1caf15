"""An event on 9 January at 18:00 changes after Dad has confirmed it."""

import pytest
from sqlalchemy import update

from belfry.reminders.delivery.models import Attempt
from tests.planner.events.helpers import build_times, edit_series
from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD
from tests.sync.helpers import send_undoable_request

TWO_DAYS = {"days": 2, "time": "09:00"}
ORIGINAL_TIMES = build_times("2027-01-09")
EARLIER_TIMES = build_times("2027-01-09", hour=17)


@pytest.fixture
def event_id(create_source):
    return create_source("event", **ORIGINAL_TIMES)


@pytest.fixture
def remind_dad(create_linked_reminder, event_id, dad_id):
    def _remind_dad(lead):
        return create_linked_reminder("event", event_id, lead, recipient_ids=[dad_id], includes_owner=False)

    return _remind_dad


@pytest.fixture(autouse=True)
def reminder_id(delivery_driver, remind_dad):
    reminder_id = remind_dad(TWO_DAYS)
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:05")
    return reminder_id


@pytest.fixture
def edit_event(account, event_id):
    return lambda fields: account.patch(f"/events/{event_id}", fields).raise_for_status()


def test_message_states_the_new_start(delivery_driver, edit_event):
    edit_event(EARLIER_TIMES)

    [message] = delivery_driver.run_at("09:05")
    assert "17:00" in message.text


def test_return_is_announced_after_the_other_date_was(delivery_driver, edit_event):
    edit_event(build_times("2027-01-10"))
    delivery_driver.expect_messages("09:05", SMS_TO_DAD)

    edit_event(ORIGINAL_TIMES)

    delivery_driver.expect_messages("09:06", SMS_TO_DAD)


def test_reversed_move_keeps_the_confirmation(account, delivery_driver, edit_event):
    expected = account.list_records("occurrences")

    edit_event(EARLIER_TIMES)
    edit_event(ORIGINAL_TIMES)
    delivery_driver.run_at("09:06")

    assert account.list_records("occurrences") == expected


def test_undo_before_the_message_sends_nothing(account, delivery_driver, event_id):
    undo_path = send_undoable_request(account, "patch", f"/events/{event_id}", EARLIER_TIMES)

    account.post(undo_path).raise_for_status()

    delivery_driver.expect_messages("09:06")


def test_restored_reminder_announces_a_move_since_its_deletion(
    account, delivery_driver, edit_event, reminder_id
):
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    edit_event(EARLIER_TIMES)

    account.post(undo_path).raise_for_status()

    delivery_driver.expect_messages("09:06", SMS_TO_DAD)


@pytest.mark.parametrize("fields", [{"title": "Optician"}, {"time_zone": "Europe/Paris"}])
def test_edit_that_keeps_the_start_sends_nothing(delivery_driver, edit_event, fields):
    edit_event(fields)

    delivery_driver.expect_messages("09:06")


def test_message_from_before_the_migration_is_not_repeated(runtime, delivery_driver, edit_event):
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(update(Attempt).values(announced_start=None))

    edit_event({"title": "Optician"})

    delivery_driver.expect_messages("09:06")


def test_change_of_lead_sends_nothing(account, delivery_driver, reminder_id):
    account.patch(f"/reminders/{reminder_id}", {"lead": {"days": 3, "time": "09:00"}}).raise_for_status()

    delivery_driver.expect_messages("09:06")


@pytest.mark.parametrize("times", [EARLIER_TIMES, build_times("2027-01-08")])
def test_move_is_announced_before_a_later_lead(delivery_driver, remind_dad, edit_event, times):
    remind_dad({"minutes": 30})

    edit_event(times)

    delivery_driver.expect_messages("09:06", SMS_TO_DAD)


@pytest.mark.parametrize("move_time", ["2027-01-09T14:30Z", "2027-01-09T15:00Z"])
def test_two_passed_leads_announce_a_move_once(delivery_driver, remind_dad, edit_event, move_time):
    remind_dad({"minutes": 180})
    delivery_driver.run_at(move_time)

    edit_event(EARLIER_TIMES)

    [message] = delivery_driver.run_at(move_time)
    assert not message.reminder.items


def test_move_of_one_date_of_a_series_is_announced(account, delivery_driver, edit_event, event_id):
    edit_event({"repeat_rule": "FREQ=DAILY"})
    delivery_driver.run_at("09:06")

    edit_series(account, event_id, original_date="2027-01-09", scope="one", changes=EARLIER_TIMES)

    [message] = delivery_driver.run_at("09:07")
    assert "17:00" in message.text


@pytest.mark.parametrize("fields", [{"title": "Optician"}, {"repeat_rule": None}])
def test_message_about_the_next_date_of_a_series_is_not_a_move(delivery_driver, edit_event, fields):
    edit_event({"repeat_rule": "FREQ=DAILY"})
    for time_text in ["09:06", "2027-01-09T09:00Z"]:
        delivery_driver.run_at(time_text)
        delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:01")

    edit_event(fields)

    delivery_driver.expect_messages("09:02")


def test_deleted_date_of_a_series_is_not_a_move(account, delivery_driver, edit_event, event_id):
    edit_event({"repeat_rule": "FREQ=DAILY"})
    delivery_driver.run_at("09:06")
    edit_event(EARLIER_TIMES)
    delivery_driver.expect_messages("09:07", SMS_TO_DAD, SMS_TO_DAD)

    edit_series(account, event_id, original_date="2027-01-09", scope="one").raise_for_status()

    delivery_driver.expect_messages("09:08")


def test_announcement_does_not_take_the_reply_number_of_another_reminder(
    delivery_driver, create_reminder, edit_event
):
    create_reminder(due_at="2027-01-09T12:00:00Z")
    delivery_driver.expect_messages("2027-01-09T12:00Z", SMS_TO_DAD)

    edit_event(EARLIER_TIMES)
    delivery_driver.expect_messages("12:01", SMS_TO_DAD)
    delivery_driver.run_at("12:03")

    assert '"Tablets" (12:00) is marked done' in delivery_driver.send_reply(DAD_PHONE, "DONE 1")


def test_move_during_a_pause_keeps_the_confirmation(account, delivery_driver, edit_event, dad_id):
    account.post(f"/contacts/{dad_id}/pause", {"until": None}).raise_for_status()

    edit_event(EARLIER_TIMES)
    delivery_driver.run_at("09:06")

    assert [occurrence["status"] for occurrence in account.list_records("occurrences")] == ["acknowledged"]
