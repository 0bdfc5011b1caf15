import pytest

from tests.notes.helpers import build_content, build_item


def find_action_items(account, **fields):
    request = {"content": build_content(**fields), "locale": "en-GB", "time_zone": "Europe/London"}
    return account.post("/notes/action-items", request).json()


def test_bare_weekday_is_its_next_occurrence_after_today(account):
    [item] = find_action_items(account, body="call plumber Friday")

    assert (item["title"], item["due_at"][:10]) == ("Call plumber", "2027-01-15")


def test_checked_items_are_not_offered(account):
    checklist = [build_item("Call the vet", is_done=True), build_item("Book the train")]

    assert [item["title"] for item in find_action_items(account, checklist=checklist)] == ["Book the train"]


@pytest.mark.parametrize("body", ["we may need sun cream", "room 204"])
def test_text_without_a_date_gets_none(account, body):
    assert [item for item in find_action_items(account, body=body) if item["due_at"]] == []


def test_decision_syncs_to_its_author_only(account, other_account, shared_note_id):
    decision = {"note_id": shared_note_id, "title": "Call plumber", "state": "dismissed", "reminder_id": None}

    decision_id = account.create_record("/action-item-decisions", **decision)

    assert account.list_records("action_item_decisions") == [{"id": decision_id, **decision}]
    assert other_account.list_records("action_item_decisions") == []
