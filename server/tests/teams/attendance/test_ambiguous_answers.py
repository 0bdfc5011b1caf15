import pytest

from tests.planner.events.helpers import build_times
from tests.teams.attendance.helpers import DAY_BEFORE, list_answers
from tests.teams.helpers import ANA_PHONE


@pytest.fixture(autouse=True)
def unanswered_question(delivery_driver, schedule_training):
    """Ana was asked about Friday's training at 18:00 on Thursday, and the escalation has ended."""
    schedule_training(reminder_lead_minutes=[1440, 120])
    delivery_driver.run_at(DAY_BEFORE)
    delivery_driver.run_at("19:30")


@pytest.fixture
def later_booking(delivery_driver, book_appointment):
    book_appointment(title="Lesson", **build_times("2027-01-20"))
    delivery_driver.run_at("20:00")


@pytest.fixture
def create_tablet_reminder(account, ana_id):
    fields = {"title": "Tablets", "time_zone": "Europe/London", "channels": ["sms"], "includes_owner": False}
    return lambda due_at: account.create_record("/reminders", due_at=due_at, recipient_ids=[ana_id], **fields)


@pytest.mark.parametrize("keyword", ["YES", "NO"])
def test_bare_answer_after_another_booking_gets_the_choices(account, delivery_driver, later_booking, keyword):
    answer = delivery_driver.send_reply(ANA_PHONE, keyword)

    assert list_answers(account) == []
    assert answer.splitlines()[-2:] == [
        f'{keyword} 1 for "Training" (Fri 15 Jan, 18:00)',
        f'{keyword} 2 for "Lesson" (Wed 20 Jan, 18:00)',
    ]


def test_numbered_refusal_declines_the_chosen_date(account, delivery_driver, later_booking):
    delivery_driver.send_reply(ANA_PHONE, "NO")

    delivery_driver.send_reply(ANA_PHONE, "NO 1")

    assert list_answers(account) == [("2027-01-15", "not_going")]


def test_second_question_about_one_date_takes_a_bare_answer(account, delivery_driver):
    delivery_driver.run_at("2027-01-15T16:00:00Z")

    delivery_driver.send_reply(ANA_PHONE, "YES")

    assert list_answers(account) == [("2027-01-15", "going")]


def test_done_confirms_a_later_reminder(delivery_driver, create_tablet_reminder):
    create_tablet_reminder("2027-01-14T20:00:00Z")
    delivery_driver.run_at("20:00")

    assert delivery_driver.send_reply(ANA_PHONE, "DONE").endswith('"Tablets" (20:00) is marked done.')


@pytest.mark.parametrize(("keyword", "expected"), [("YES", "going"), ("NO", "not_going")])
def test_question_sent_with_a_reminder_is_answered_by_its_number(
    account, delivery_driver, create_tablet_reminder, keyword, expected
):
    create_tablet_reminder("2027-01-15T16:00:00Z")
    delivery_driver.run_at("2027-01-15T16:00:00Z")
    lines = delivery_driver.send_reply(ANA_PHONE, keyword).splitlines()
    [choice] = [line.split(" for ")[0] for line in lines if "Training" in line]

    delivery_driver.send_reply(ANA_PHONE, choice)

    assert list_answers(account) == [("2027-01-15", expected)]
