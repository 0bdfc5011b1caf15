import re

import pytest

from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import change_attendance, get_link, list_answers
from tests.teams.helpers import ANA_PHONE


@pytest.fixture
def event_path(book_appointment):
    return f"/events/{book_appointment(reminder_lead_minutes=[7 * 1440], reminder_channels=['sms', 'voice'])}"


@pytest.fixture
def message(delivery_driver, event_path):
    return delivery_driver.run_at("18:00")[0]


def test_link_is_answerable_after_its_escalation_has_ended(account, client, delivery_driver, message):
    for time in ("19:00", "20:00", "2027-01-10T02:00:00Z"):
        delivery_driver.run_at(time)

    assert "I'll be there" in client.get(get_link(message)).text
    client.post(get_link(message))
    assert list_answers(account) == [("2027-01-15", "going")]


def test_old_link_answers_for_the_new_time(account, client, delivery_driver, event_path, message):
    account.patch(event_path, build_times("2027-01-20"))
    delivery_driver.run_at("18:01")

    page = client.post(get_link(message)).text

    assert "Wednesday, 18:00" in page
    assert list_answers(account) == [("2027-01-20", "going")]
    delivery_driver.expect_messages("19:30")


def test_page_opened_before_a_move_does_not_confirm_it(account, client, event_path, message):
    start_key = re.search(r'name="start_key" value="(\d+)"', client.get(get_link(message)).text)[1]
    account.patch(event_path, build_times("2027-01-20"))

    page = client.post(get_link(message), data={"start_key": start_key}).text

    assert "The time has just changed" in page
    assert list_answers(account) == []


def test_reply_to_the_old_time_does_not_confirm_the_new_one(account, delivery_driver, event_path, message):
    account.patch(event_path, build_times("2027-01-20"))

    delivery_driver.send_reply(ANA_PHONE, "yes", token=message.reminder.token)

    assert list_answers(account) == []


def test_link_of_a_cancelled_appointment_says_so(account, client, event_path, message):
    account.delete(event_path)

    assert "This is no longer booked" in client.get(get_link(message)).text


def test_page_opened_before_a_move_does_not_decline_it(account, client, event_path, message):
    decline_form = client.get(get_link(message)).text.split("/decline")[1]
    start_key = re.search(r'name="start_key" value="(\d+)"', decline_form)[1]
    account.patch(event_path, build_times("2027-01-20"))

    client.post(f"{get_link(message)}/decline", data={"start_key": start_key})

    assert list_answers(account) == []


def test_page_offers_to_take_a_refusal_back(client, message):
    page = client.post(f"{get_link(message)}/decline").text

    assert "I can come after all" in page


@pytest.mark.parametrize(("answer", "expected"), [("going", "coming"), ("not_going", "not coming")])
def test_page_attributes_an_answer_to_the_owner(account, client, event_path, message, answer, expected):
    [row] = account.list_records("attendances")

    change_attendance(account, event_path.removeprefix("/events/"), row["contact_id"], answer=answer)

    assert f"has you down as {expected}." in client.get(get_link(message)).text
