import pytest

from belfry.account_data.retention import delete_old_occurrences, delete_old_outcomes
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.history.models import Outcome
from tests.reminders.helpers import DAD_PHONE, apply_action
from tests.reminders.history.helpers import read_report, request_report
from tests.sync.helpers import send_undoable_request
from tests.tables import count_rows

EXPECTED_TOTALS = "Tablets 1 0 1 50%"


@pytest.fixture
def reminder_id(create_reminder, delivery_driver):
    """Dad confirms on 8 January, and does not answer on 9 January."""
    reminder_id = create_reminder(repeat_rule="FREQ=DAILY;COUNT=2", channels=["sms"])
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "done")
    delivery_driver.run_at("2027-01-09T09:00:00Z")
    delivery_driver.run_at("09:05")
    return reminder_id


@pytest.fixture
def clean_up_after(runtime, clock):
    def clean_up(days):
        clock.advance_time(days=days)
        delete_old_outcomes(runtime)
        delete_old_occurrences(runtime)

    return clean_up


def test_report_says_confirmed_and_never_taken(account, dad_id, reminder_id):
    text = read_report(account, dad_id)

    assert "Confirmed 50% 1 of 2" in text
    assert "taken" not in text.lower()


def test_period_is_in_the_time_zone_of_the_person(account, dad_id, reminder_id):
    account.patch(f"/contacts/{dad_id}", {"time_zone": "Pacific/Honolulu"})

    assert "Tablets 1 0 0 100%" in read_report(account, dad_id, last_date="2027-01-07")


def test_report_omits_other_people(account, mum_id, reminder_id):
    assert "No reminders were due" in read_report(account, mum_id)


def test_owner_has_a_report_of_their_own(account, reminder_id, create_reminder):
    own_id = create_reminder(
        title="Vitamin D",
        due_at="2027-01-09T09:05:00Z",
        repeat_rule="FREQ=DAILY",
        recipient_ids=[],
        includes_owner=True,
    )
    account.post(f"/reminders/{own_id}/acknowledge", {"local_date": "2027-01-09"})

    assert "Confirmed 100% 1 of 1" in read_report(account, None)


def test_report_can_be_limited_to_one_reminder(account, dad_id, reminder_id, create_reminder):
    other_id = create_reminder(due_at="2027-01-20T09:00:00Z")

    assert "No reminders were due" in read_report(account, dad_id, reminder_id=other_id)


def test_reversed_period_is_rejected(account, dad_id):
    assert request_report(account, dad_id, last_date="2026-12-31").json()["code"] == "invalid_period"


def test_contact_of_another_account_is_not_found(other_account, dad_id):
    assert request_report(other_account, dad_id).status_code == 404


def test_outcomes_outlive_their_reminder(account, dad_id, reminder_id):
    account.delete(f"/reminders/{reminder_id}")

    assert EXPECTED_TOTALS in read_report(account, dad_id)


def test_undone_deletion_leaves_no_stored_outcome(account, runtime, reminder_id):
    account.post(send_undoable_request(account, "delete", f"/reminders/{reminder_id}")).raise_for_status()

    assert count_rows(runtime, Outcome) == 0


def test_outcomes_are_deleted_with_their_contact(account, runtime, dad_id, reminder_id):
    account.delete(f"/reminders/{reminder_id}")
    account.delete(f"/contacts/{dad_id}")

    assert count_rows(runtime, Outcome) == 0


@pytest.mark.parametrize(("days", "expected_count"), [(88, 2), (91, 0)])
def test_attempts_are_kept_for_90_days(runtime, reminder_id, clean_up_after, days, expected_count):
    clean_up_after(days)

    assert count_rows(runtime, Attempt) == expected_count


def test_report_is_unchanged_after_the_attempts_are_deleted(account, dad_id, reminder_id, clean_up_after):
    expected_text = read_report(account, dad_id)

    clean_up_after(91)

    assert read_report(account, dad_id) == expected_text


@pytest.mark.parametrize(("days", "expected_count"), [(729, 2), (732, 0)])
def test_outcomes_are_kept_for_two_years(runtime, reminder_id, clean_up_after, days, expected_count):
    clean_up_after(100)
    clean_up_after(days - 100)

    assert count_rows(runtime, Outcome) == expected_count


@pytest.mark.parametrize("days", [0, 91])
def test_outcomes_keep_the_title_that_was_sent(account, dad_id, reminder_id, clean_up_after, days):
    account.patch(f"/reminders/{reminder_id}", {"title": "Eye drops"})

    clean_up_after(days)

    assert EXPECTED_TOTALS in read_report(account, dad_id)


def test_answer_of_another_recipient_is_not_counted(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    create_reminder(recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=True)
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(DAD_PHONE, "done")

    assert "0 of 0" in read_report(account, mum_id)


def test_mark_done_counts_for_every_recipient(account, create_reminder, dad_id):
    reminder_id = create_reminder(includes_owner=True)

    apply_action(account, reminder_id, "acknowledge")

    assert "1 of 1" in read_report(account, dad_id)
