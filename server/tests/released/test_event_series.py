from tests.planner.events.helpers import edit_series


def list_classes(account):
    events = sorted(account.list_records("events"), key=lambda event: event["start_at"])
    return [event for event in events if event["title"] == "Language class"]


def test_changed_occurrence_becomes_an_override(released_account):
    assert [(event["local_start"], event["original_date"]) for event in list_classes(released_account)] == [
        ("2027-01-07T14:00:00", None),
        ("2027-01-09T16:00:00", "2027-01-09"),
        ("2027-01-12T18:00:00", None),
    ]


def test_deleting_all_events_of_a_split_series_leaves_only_the_other_events(released_account):
    last_part = list_classes(released_account)[-1]

    edit_series(released_account, last_part["id"], original_date="2027-01-12", scope="all")

    titles = sorted(event["title"] for event in released_account.list_records("events"))
    assert titles == ["Dentist", "Piano lesson", "Rehearsal"]
