"""The owner learns of messages to attendees that the check could not send."""

from unittest.mock import Mock

import pytest

from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import DAY_BEFORE
from tests.teams.helpers import SMS_TO_ANA

ERROR_TITLE = "An error stopped the messages about an event"


@pytest.fixture
def inject_fault(monkeypatch):
    return lambda: monkeypatch.setattr(
        "belfry.teams.attendance.reconciliation.send_messages", Mock(side_effect=ValueError)
    )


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

    delivery_driver.run_at("2027-01-15T18:01:00Z")

    [message] = push_sender.messages
    assert (message.title, message.body) == ("A reminder was too late to send", "Training (18:00)")


def test_sent_reminder_is_not_reported_as_missed(delivery_driver, push_sender, book_appointment):
    book_appointment()
    delivery_driver.run_at(DAY_BEFORE)

    delivery_driver.run_at("2027-01-15T18:01:00Z")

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

    delivery_driver.run_at("2027-01-15T18:01:00Z")

    [message] = push_sender.messages
    assert (message.title, message.body) == ("A cancellation was too late to send", "Training (18:00)")
