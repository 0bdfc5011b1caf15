"""The owner learns of messages to attendees that the check could not send."""

from unittest.mock import Mock

import pytest

from tests.planner.events.helpers import build_times, edit_series
from tests.sync.helpers import send_undoable_request
from tests.teams.attendance.helpers import DAY_BEFORE
from tests.teams.helpers import SMS_TO_ANA

ERROR_TITLE = "An error stopped the messages about an event"
MISSED_CANCELLATION = ("A cancellation was too late to send", "Training (18:00)")
BEFORE_START = "2027-01-15T16:00:00Z"
AFTER_START = "2027-01-15T18:01:00Z"


@pytest.fixture
def inject_fault(monkeypatch):
    return lambda: monkeypatch.setattr(
        "belfry.teams.attendance.reconciliation.send_messages", Mock(side_effect=ValueError)
    )


@pytest.fixture
def create_started_appointment(delivery_driver, push_sender, book_appointment):
    def create_appointment(**fields):
        event_id = book_appointment(**fields)
        for time in (DAY_BEFORE, AFTER_START):
            delivery_driver.run_at(time)
        push_sender.messages.clear()
        return event_id

    return create_appointment


def test_failing_check_is_reported_once(
    account, delivery_driver, push_sender, schedule_training, inject_fault
):
    event_id = schedule_training()
    inject_fault()

    [notice] = delivery_driver.expect_messages(DAY_BEFORE, ("email", account.user.email))
    delivery_driver.expect_messages("18:30")

    assert f"{ERROR_TITLE}: Training" in notice.text
    assert [message.link for message in push_sender.messages] == [f"events/{event_id}/attendance"]


def test_failing_cancellation_is_reported_with_the_title_of_the_deleted_event(
    account, delivery_driver, push_sender, book_appointment, inject_fault
):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")
    inject_fault()

    delivery_driver.run_at("09:01")

    [message] = push_sender.messages
    assert (message.title, message.body, message.link) == (ERROR_TITLE, "Cancelled: Training", None)


def test_message_is_sent_when_the_check_recovers(
    delivery_driver, monkeypatch, book_appointment, inject_fault
):
    book_appointment()
    inject_fault()
    delivery_driver.run_at("09:00")

    monkeypatch.undo()

    delivery_driver.expect_messages("09:01", SMS_TO_ANA)


def test_reminder_missed_in_an_outage_is_reported(delivery_driver, push_sender, schedule_training):
    schedule_training(reminder_lead_minutes=[15])
    delivery_driver.run_at("09:00")

    delivery_driver.run_at(AFTER_START)

    [message] = push_sender.messages
    assert (message.title, message.body) == ("A reminder was too late to send", "Training (18:00)")


def test_sent_reminder_is_not_reported_as_missed(delivery_driver, push_sender, book_appointment):
    book_appointment()
    delivery_driver.run_at(DAY_BEFORE)

    delivery_driver.run_at(AFTER_START)

    assert [message.title for message in push_sender.messages] == ["Ana didn't confirm"]


def test_appointment_entered_afterwards_is_not_reported(delivery_driver, push_sender, book_appointment):
    book_appointment(**build_times("2027-01-07"))

    delivery_driver.run_at("09:00")

    assert push_sender.messages == []


def test_cancellation_missed_in_an_outage_is_reported(
    account, delivery_driver, push_sender, book_appointment
):
    event_id = book_appointment()
    delivery_driver.run_at("09:00")
    account.delete(f"/events/{event_id}")

    delivery_driver.run_at(AFTER_START)

    [message] = push_sender.messages
    assert (message.title, message.body) == MISSED_CANCELLATION


def test_offline_cancellation_that_arrives_after_the_start_is_reported(
    account, push_sender, create_started_appointment
):
    event_id = create_started_appointment()

    send_undoable_request(account, "delete", f"/events/{event_id}", {"requested_at": BEFORE_START})

    assert [(message.title, message.body) for message in push_sender.messages] == [MISSED_CANCELLATION]


@pytest.mark.parametrize(
    ("original_date", "requested_at", "expected_reports"),
    [
        ("2027-01-15", BEFORE_START, [MISSED_CANCELLATION]),
        ("2027-01-15", AFTER_START, []),
        ("2027-01-22", BEFORE_START, []),
    ],
)
def test_deleted_date_is_reported_only_if_it_started_since_the_request(
    account, push_sender, create_started_appointment, original_date, requested_at, expected_reports
):
    series_id = create_started_appointment(repeat_rule="FREQ=WEEKLY")

    edit_series(account, series_id, original_date=original_date, scope="one", requested_at=requested_at)

    assert [(message.title, message.body) for message in push_sender.messages] == expected_reports
