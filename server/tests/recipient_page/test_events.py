from datetime import UTC, date, datetime

import icalendar
import pytest

from belfry.channels.email.html_text import convert_html_to_text
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.fixture
def book_appointment(delivery_driver, account, dad_id):
    """Book 45 minutes at 15:00 UTC, and return the link of its reminder."""

    def _book_appointment(**fields):
        defaults = {
            "title": "Physio",
            "location": "12 Harbour Street; Floor 2",
            "start_at": "2027-01-08T15:00:00Z",
            "end_at": "2027-01-08T15:45:00Z",
            "time_zone": "Europe/London",
            "contact_id": dad_id,
            "reminder_lead_minutes": [1440],
            "reminder_channels": ["sms"],
        }
        account.create_record("/events", **defaults | fields)
        return f"/ack/{delivery_driver.run_at('09:00')[0].reminder.token}"

    return _book_appointment


def download_event(client, link):
    [event] = icalendar.Calendar.from_ical(client.get(f"{link}/event.ics").content).events
    return event


def test_time_follows_the_zone_and_clock_of_the_recipient(client, account, book_appointment):
    contact_id = account.create_record(
        "/contacts", name="Ann", phone="+12015550123", time_zone="America/New_York"
    )

    page = client.get(book_appointment(contact_id=contact_id)).text

    assert "Friday, 10:00 AM" in page
    assert "8 January · 45 minutes · New York time" in convert_html_to_text(page)


def test_date_in_another_year_has_its_year(client, book_appointment):
    link = book_appointment(start_at="2028-01-07T15:00:00Z", end_at="2028-01-07T15:45:00Z")

    assert "7 January 2028" in client.get(link).text


def test_refusal_tells_the_owner(client, delivery_driver, book_appointment):
    page = client.post(f"{book_appointment()}/decline").text

    [notice] = delivery_driver.expect_messages("09:01", SMS_TO_MAYA)
    assert "Dad can't come" in notice.text
    assert "We've told Maya that you can't make it." in page


def test_calendar_file_has_the_time_and_location(client, book_appointment):
    event = download_event(client, book_appointment())

    assert (event.start, event.location) == (
        datetime(2027, 1, 8, 15, tzinfo=UTC),
        "12 Harbour Street; Floor 2",
    )


def test_calendar_file_of_an_all_day_event_has_its_local_dates(client, book_appointment):
    link = book_appointment(
        is_all_day=True,
        start_at="2027-01-08T23:00:00Z",
        end_at="2027-01-09T23:00:00Z",
        time_zone="Europe/Berlin",
    )

    event = download_event(client, link)

    assert (event.start, event.end) == (date(2027, 1, 9), date(2027, 1, 10))


def test_former_client_does_not_see_the_booking(client, account, delivery_driver, book_appointment):
    book_appointment()
    contact_id = account.create_record("/contacts", name="Ann", phone="+12015550123", time_zone="UTC")
    event_id = account.list_records("events")[0]["id"]
    account.patch(f"/events/{event_id}", {"contact_id": contact_id, "location": "Quay House"})
    [notice] = [message for message in delivery_driver.run_at("09:01") if "Cancelled" in message.text]

    assert "Quay House" not in client.get(f"/ack/{notice.reminder.token}/event.ics").text
