"""A message is not sent on another channel, or again, once it is no longer true."""

import pytest

from belfry.core.protocols.channel_sender import FailureReason, SendError
from tests.planner.events.helpers import edit_series
from tests.teams.attendance.helpers import DAY_BEFORE, list_answers, request_answers
from tests.teams.helpers import ANA_PHONE, SMS_TO_ANA

SECOND_DATE = {"original_date": "2027-01-22", "scope": "one"}


@pytest.fixture
def series_id(book_appointment):
    return book_appointment(repeat_rule="FREQ=WEEKLY;COUNT=3", reminder_channels=["sms", "whatsapp"])


def list_titles_to_ana(messages):
    return [message.reminder.title for message in messages if message.address == ANA_PHONE]


def test_undelivered_booking_is_not_repeated_after_its_cancellation(account, delivery_driver, series_id):
    [booking] = delivery_driver.run_at("09:00")
    account.delete(f"/events/{series_id}")
    delivery_driver.run_at("09:01")

    delivery_driver.send_receipt(booking, is_delivered=False)

    assert list_titles_to_ana(delivery_driver.run_at("09:02")) == []


def test_booking_that_timed_out_is_not_repeated_with_a_cancelled_date(
    account, delivery_driver, senders, series_id
):
    senders["sms"].next_outcomes.append(SendError(FailureReason.TIMEOUT, "no response"))
    delivery_driver.run_at("09:00")

    edit_series(account, series_id, **SECOND_DATE)

    assert list_titles_to_ana(delivery_driver.run_at("09:01")) == ["Cancelled: Training"]
    assert list_titles_to_ana(delivery_driver.run_at("10:00")) == []


def test_sending_again_omits_a_date_that_was_cancelled_since(
    account, delivery_driver, senders, series_id, ana_id
):
    for channel in ("sms", "whatsapp"):
        senders[channel].next_outcomes.append(SendError(FailureReason.REJECTED, "refused"))
    delivery_driver.run_at("09:00")
    edit_series(account, series_id, **SECOND_DATE)
    delivery_driver.run_at("09:05")

    request_answers(account, series_id, contact_id=ana_id)

    [message] = delivery_driver.expect_messages("09:05", SMS_TO_ANA)
    assert (message.reminder.title, message.reminder.body) == ("Training", None)


def test_question_is_asked_again_if_another_date_in_its_message_is_cancelled(
    account, delivery_driver, series_id
):
    delivery_driver.run_at(DAY_BEFORE)

    edit_series(account, series_id, **SECOND_DATE)

    assert sorted(list_titles_to_ana(delivery_driver.run_at("18:01"))) == ["Cancelled: Training", "Training"]
    delivery_driver.expect_messages("19:01", ("whatsapp", ANA_PHONE))


def test_nobody_is_asked_after_the_start(delivery_driver, runtime, book_appointment):
    runtime.clock.set_time("2027-01-15T17:57:00Z")
    book_appointment(reminder_channels=["sms", "voice"])
    delivery_driver.run_at("17:57")

    assert list_titles_to_ana(delivery_driver.run_at("18:02")) == []


def test_question_can_be_answered_on_a_later_day(account, delivery_driver, book_appointment):
    book_appointment()
    for time in (DAY_BEFORE, "19:00", "2027-01-15T08:00:00Z"):
        delivery_driver.run_at(time)

    delivery_driver.send_reply(ANA_PHONE, "YES")

    assert list_answers(account) == [("2027-01-15", "going")]
