"""A date keeps its rows and its links when an edit starts or ends the repeat."""

import pytest

from tests.planner.events.helpers import build_times, edit_series
from tests.teams.attendance.helpers import change_attendance, get_link, list_answers

WEEKLY = "FREQ=WEEKLY;COUNT=4"


def end_repeat(account, series_id, original_date, **changes):
    edit = {"original_date": original_date, "scope": "following", "changes": {"repeat_rule": None, **changes}}
    assert edit_series(account, series_id, **edit).is_success


def list_notes(account):
    """Return the notes on the first date of each event."""
    event_keys = {(event["series_id"], event["start_at"][:10]) for event in account.list_records("events")}
    rows = [
        row
        for row in account.list_records("attendances")
        if (row["series_id"], row["original_date"]) in event_keys
    ]
    return [(row["original_date"], row["note"]) for row in rows if row["note"] and not row["is_cancelled"]]


@pytest.mark.parametrize(
    ("original_date", "changes"),
    [("2026-12-25", {}), ("2027-01-08", {"title": "Last session"})],
    ids=["past", "renamed"],
)
def test_last_date_keeps_its_note(account, delivery_driver, book_appointment, ana_id, original_date, changes):
    series_id = book_appointment(repeat_rule=WEEKLY, **build_times("2026-12-18"))
    change_attendance(account, series_id, ana_id, original_date, note="Left knee")
    delivery_driver.run_at("09:00")

    end_repeat(account, series_id, original_date, **changes)
    delivery_driver.run_at("09:01")

    assert list_notes(account) == [(original_date, "Left knee")]


def test_link_of_the_last_date_stays_answerable(account, client, delivery_driver, book_appointment):
    series_id = book_appointment(repeat_rule=WEEKLY, **build_times("2027-01-01"))
    [question] = delivery_driver.run_at("09:00")
    end_repeat(account, series_id, "2027-01-08")
    delivery_driver.run_at("09:01")

    client.post(get_link(question))

    assert list_answers(account) == [("2027-01-08", "going")]


def test_first_date_does_not_inherit_the_note_of_a_deleted_one(
    account, delivery_driver, book_appointment, ana_id
):
    series_id = book_appointment(repeat_rule=WEEKLY, reminder_lead_minutes=[])
    change_attendance(account, series_id, ana_id, "2027-01-22", note="Left knee")

    end_repeat(account, series_id, "2027-01-15")
    delivery_driver.run_at("09:00")

    assert list_notes(account) == []


def test_moved_appointment_that_starts_to_repeat_keeps_its_note(
    account, delivery_driver, book_appointment, ana_id
):
    event_id = book_appointment()
    change_attendance(account, event_id, ana_id, note="Left knee")

    account.patch(f"/events/{event_id}", {"repeat_rule": WEEKLY, **build_times("2027-01-16")})
    delivery_driver.run_at("09:00")

    assert list_notes(account) == [("2027-01-16", "Left knee")]


def test_deleting_a_duplicate_leaves_the_other_appointment_as_it_is(
    account, delivery_driver, book_appointment, ana_id
):
    event_id, duplicate_id = book_appointment(), book_appointment()
    change_attendance(account, event_id, ana_id, note="Left knee")
    delivery_driver.run_at("09:00")

    account.delete(f"/events/{duplicate_id}")

    delivery_driver.expect_messages("09:01")
    assert list_notes(account) == [("2027-01-15", "Left knee")]
