import pytest

from tests.reminders.helpers import DUE_DATE, get_status


@pytest.fixture
def set_check_in(account, delivery_driver, create_source, create_linked_reminder):
    """Send the 09:00 text of a habit that is due once a week, and return a function that checks it in."""
    habit_id = create_source("habit", times_per_week=1)
    lead = {"days": 0, "time": "09:00"}
    create_linked_reminder("habit", habit_id, lead, channels=["sms", "voice"], escalation_minutes=5)
    delivery_driver.run_at("09:00")

    def set_status(status, date=DUE_DATE):
        response = account.post(f"/habits/{habit_id}/check-ins", {"date": date, "status": status})
        assert response.status_code == 204

    return set_status


@pytest.mark.parametrize("time", ["09:01", "12:00"])
def test_skipped_day_is_not_logged_as_confirmed(account, delivery_driver, set_check_in, time):
    delivery_driver.run_at(time)

    set_check_in("skipped")

    assert get_status(account) == "cancelled"


def test_weekly_target_does_not_confirm_another_day(account, set_check_in):
    set_check_in("done", "2027-01-07")

    assert get_status(account) == "cancelled"


@pytest.mark.parametrize(("status", "date"), [("skipped", DUE_DATE), ("done", "2027-01-07")])
def test_day_that_is_due_again_resumes_its_escalation(account, delivery_driver, set_check_in, status, date):
    set_check_in(status, date)

    set_check_in(None, date)

    delivery_driver.expect_messages("09:05", ("voice", account.user.phone))


def test_skipped_day_that_is_then_done_is_confirmed(account, set_check_in):
    set_check_in("skipped")

    set_check_in("done")

    assert get_status(account) == "acknowledged"
