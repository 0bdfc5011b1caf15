import pytest

from tests.planner.events.helpers import build_times, create_series, edit_series, list_occurrences
from tests.vectors import load_test_vectors

MOVE_TO_SUNDAY = {
    "original_date": "2027-01-15",
    "scope": "one",
    "changes": build_times("2027-01-17"),
    "is_date_changed": True,
}
FOLLOWING = {"original_date": "2027-01-15", "scope": "following"}
FOLLOWING_LATER = {**FOLLOWING, "changes": build_times("2027-01-15", hour=20)}
FOLLOWING_ON_THURSDAY = {**FOLLOWING, "changes": build_times("2027-01-14"), "is_date_changed": True}


@pytest.mark.parametrize("case", load_test_vectors("series-edits"), ids=lambda case: case["name"])
def test_shared_vector(account, runtime, case):
    series_id = account.create_record("/events", **case["event"])

    for edit in case["edits"]:
        edit_series(account, series_id, **edit).raise_for_status()

    assert list_occurrences(runtime) == case["expected"]


@pytest.mark.parametrize(
    ("edits", "expected_starts"),
    [
        ([FOLLOWING_LATER, MOVE_TO_SUNDAY], ["01-17T18:00", "01-22T20:00"]),
        ([MOVE_TO_SUNDAY, FOLLOWING_LATER], ["01-15T20:00", "01-22T20:00"]),
        ([FOLLOWING_ON_THURSDAY, MOVE_TO_SUNDAY], ["01-17T18:00", "01-21T18:00"]),
        ([MOVE_TO_SUNDAY, FOLLOWING_ON_THURSDAY], ["01-14T18:00", "01-21T18:00"]),
        ([MOVE_TO_SUNDAY, MOVE_TO_SUNDAY], ["01-17T18:00", "01-22T18:00"]),
        ([FOLLOWING_ON_THURSDAY, FOLLOWING_LATER], ["01-14T20:00", "01-21T20:00"]),
    ],
)
def test_edits_of_two_devices_leave_one_event_a_week(account, runtime, edits, expected_starts):
    series_id = create_series(account, week_count=3)

    for edit in edits:
        edit_series(account, series_id, **edit).raise_for_status()

    assert [line[:11] for line in list_occurrences(runtime)] == ["01-08T18:00", *expected_starts]


def test_following_events_cannot_move_before_an_earlier_one(account):
    edit = {**FOLLOWING_ON_THURSDAY, "changes": build_times("2027-01-08")}

    assert edit_series(account, create_series(account), **edit).json()["code"] == "series_overlap"


def test_date_outside_the_series_cannot_be_changed(account):
    edit = {**MOVE_TO_SUNDAY, "original_date": "2027-01-16"}

    assert edit_series(account, create_series(account), **edit).status_code == 404


def test_edit_does_not_restore_a_date_that_another_device_deleted(account, runtime):
    series_id = create_series(account, week_count=3)
    edit_series(account, series_id, original_date="2027-01-15", scope="one").raise_for_status()

    response = edit_series(account, series_id, **MOVE_TO_SUNDAY)

    assert response.status_code == 404
    assert [line[:11] for line in list_occurrences(runtime)] == ["01-08T18:00", "01-22T18:00"]


def test_override_cannot_repeat(account):
    edit_series(account, create_series(account), **MOVE_TO_SUNDAY)
    [override] = [event for event in account.list_records("events") if event["original_date"]]

    response = account.patch(f"/events/{override['id']}", {"repeat_rule": "FREQ=DAILY"})

    assert response.json()["code"] == "invalid_repeat_rule"
