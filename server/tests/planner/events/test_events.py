import pytest

DENTIST = {
    "title": "Dentist",
    "start_at": "2027-01-08T10:30:00Z",
    "end_at": "2027-01-08T11:30:00Z",
    "time_zone": "Europe/London",
}


def test_event_may_end_on_the_next_day(account):
    event_id = account.create_record("/events", **DENTIST | {"end_at": "2027-01-09T07:00:00Z"})

    assert account.get_record("events", event_id)["end_at"] == "2027-01-09T07:00:00Z"


@pytest.mark.parametrize(
    ("end_at", "expected_code"),
    [("2027-01-08T10:30:00Z", "event_ends_before_start"), ("2029-01-08T10:30:00Z", "event_too_long")],
)
def test_invalid_duration_is_refused(account, end_at, expected_code):
    event_id = account.create_record("/events", **DENTIST)

    assert account.patch(f"/events/{event_id}", {"end_at": end_at}).json()["code"] == expected_code


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"title": "Lunch"}), ("DELETE", None)])
def test_event_of_another_account_is_not_found(account, other_account, method, body):
    event_id = account.create_record("/events", **DENTIST)

    assert other_account.request(method, f"/events/{event_id}", body).status_code == 404
