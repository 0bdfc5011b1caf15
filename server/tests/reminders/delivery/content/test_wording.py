from datetime import UTC, datetime

import pytest

from belfry.reminders.delivery.content.time_formats import format_time

INTRODUCTION = "Maya uses Belfry to write to you. Reply HELP for help, STOP to opt out."


def test_text_to_a_us_number_has_the_12_hour_clock(delivery_driver, account, create_reminder):
    contact_id = account.create_record(
        "/contacts", name="Ann", phone="+12025550101", time_zone="America/New_York"
    )
    create_reminder(recipient_ids=[contact_id], due_at="2027-01-08T20:00:00Z")

    assert delivery_driver.run_at("20:00")[0].text.startswith("Maya: Tablets (3:00 PM)\n")


@pytest.mark.parametrize(
    ("phone", "time_zone", "expected_text"),
    [
        ("+447400123456", "America/New_York", "00:05"),
        ("+12025550101", "America/New_York", "12:05 AM"),
        ("+61412345678", "Australia/Sydney", "4:05 PM"),
        ("+4915123456789", "Europe/Berlin", "06:05"),
        (None, "Asia/Kolkata", "10:35 AM"),
        (None, "Europe/London", "05:05"),
        (None, "UTC", "05:05"),
    ],
)
def test_clock_follows_the_numbers_country_or_else_the_zones(phone, time_zone, expected_text):
    instant = datetime(2027, 1, 8, 5, 5, tzinfo=UTC)

    assert format_time(instant, time_zone, instant, phone) == expected_text


def test_only_the_first_text_has_the_introduction(delivery_driver, create_reminder):
    create_reminder()
    create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")

    last_lines = [delivery_driver.run_at(time)[0].text.splitlines()[-1] for time in ("09:00", "09:01")]

    assert last_lines == [INTRODUCTION, "STOP to opt out"]


def test_introduction_is_repeated_after_a_failed_text(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    delivery_driver.send_receipt(delivery_driver.run_at("09:00")[0], is_delivered=False)

    assert delivery_driver.run_at("09:01")[0].text.endswith(INTRODUCTION)


def test_first_email_offers_no_reply_in_its_introduction(account, delivery_driver, create_reminder, dad_id):
    account.patch(f"/contacts/{dad_id}", {"email": "dad@example.com"})
    create_reminder(channels=["email"])

    [message] = delivery_driver.run_at("09:00")

    assert message.reminder.introduction == "Maya uses Belfry to write to you."
