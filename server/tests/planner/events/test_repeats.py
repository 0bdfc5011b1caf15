import pytest

from tests.planner.events.helpers import edit_series

YOGA = {
    "title": "Yoga",
    "start_at": "2027-01-12T18:00:00Z",
    "end_at": "2027-01-12T19:00:00Z",
    "time_zone": "Europe/London",
}


@pytest.fixture
def series_id(account):
    return account.create_record("/events", **YOGA, repeat_rule="FREQ=WEEKLY", excluded_dates=["2027-01-26"])


def test_repeat_and_excluded_dates_are_synced(account, series_id):
    series = account.get_record("events", series_id)

    assert (series["repeat_rule"], series["excluded_dates"]) == ("FREQ=WEEKLY", ["2027-01-26"])


def test_exclusion_is_added_to_the_stored_dates(account, series_id):
    edit_series(account, series_id, original_date="2027-01-19", scope="one")

    assert account.get_record("events", series_id)["excluded_dates"] == ["2027-01-19", "2027-01-26"]


def test_date_that_is_excluded_twice_is_stored_once(account, series_id):
    edit_series(account, series_id, original_date="2027-01-26", scope="one")

    assert account.get_record("events", series_id)["excluded_dates"] == ["2027-01-26"]


@pytest.mark.parametrize("repeat_rule", ["FREQ=HOURLY", "FREQ=WEEKLY;UNTIL=20270111", "weekly"])
def test_invalid_repeat_is_refused(account, series_id, repeat_rule):
    error = account.patch(f"/events/{series_id}", {"repeat_rule": repeat_rule}).json()

    assert (error["code"], error["field"]) == ("invalid_repeat_rule", "repeat_rule")
