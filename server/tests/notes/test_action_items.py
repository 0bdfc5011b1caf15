from uuid import uuid4

import pytest

from tests.notes.helpers import build_content, build_edit, build_item, create_note, edit_body

DENTIST_TEXT = "call the dentist tomorrow"


def find_action_items(account, note_id=None, **fields):
    request = {
        "note_id": note_id or str(uuid4()),
        "content": build_content(**fields),
        "locale": "en-GB",
        "time_zone": "Europe/London",
    }
    return account.post("/notes/action-items", request).json()


def find_due_dates(account, note_id, body):
    items = find_action_items(account, note_id, body=body)
    return {item["title"]: item["due_at"] and item["due_at"][:10] for item in items}


def test_bare_weekday_is_its_next_occurrence_after_today(account):
    [item] = find_action_items(account, body="call plumber Friday")

    assert (item["title"], item["due_at"][:10]) == ("Call plumber", "2027-01-15")


def test_checked_items_are_not_offered(account):
    checklist = [build_item("Call the vet", is_done=True), build_item("Book the train")]

    assert [item["title"] for item in find_action_items(account, checklist=checklist)] == ["Book the train"]


@pytest.mark.parametrize("body", ["we may need sun cream", "room 204"])
def test_text_without_a_date_gets_none(account, body):
    assert [item for item in find_action_items(account, body=body) if item["due_at"]] == []


def test_relative_date_counts_from_the_day_of_writing(account, clock):
    note_id = create_note(account, "call the dentist in 5 days")
    clock.advance_time(days=3)

    assert find_due_dates(account, note_id, "call the dentist in 5 days") == {
        "Call the dentist": "2027-01-13"
    }


def test_each_sentence_has_its_own_day_of_writing(account, clock):
    first_body = "pay the rent in 5 days"
    body = f"{first_body}\n{DENTIST_TEXT}"
    note_id = create_note(account, first_body)
    clock.advance_time(days=3)

    edit_body(account, note_id, first_body, body)

    assert find_due_dates(account, note_id, body) == {
        "Pay the rent": "2027-01-13",
        "Call the dentist": "2027-01-12",
    }


def test_unsaved_sentence_counts_from_now(account, note_id, clock):
    clock.advance_time(days=3)

    assert find_due_dates(account, note_id, DENTIST_TEXT) == {"Call the dentist": "2027-01-12"}


def test_deleted_and_retyped_sentence_counts_from_the_second_writing(account, clock):
    note_id = create_note(account, DENTIST_TEXT)
    edit_body(account, note_id, DENTIST_TEXT, "")
    clock.advance_time(days=3)

    edit_body(account, note_id, "", DENTIST_TEXT)

    assert find_due_dates(account, note_id, DENTIST_TEXT) == {"Call the dentist": "2027-01-12"}


def test_offline_sentences_count_from_their_writing_and_not_their_arrival(account, clock):
    first_body = "pay the rent in 5 days"
    body = f"{first_body}\nbook the train in 5 days"
    clock.advance_time(days=3)

    note_id = create_note(account, first_body, edited_at="2027-01-08T12:00:00Z")
    account.post(
        f"/notes/{note_id}/edits", {**build_edit(first_body, body), "edited_at": "2027-01-09T12:00:00Z"}
    )

    assert find_due_dates(account, note_id, body) == {
        "Pay the rent": "2027-01-13",
        "Book the train": "2027-01-14",
    }


def test_edit_time_in_the_future_counts_as_now(account):
    note_id = create_note(account, DENTIST_TEXT, edited_at="2030-01-01T12:00:00Z")

    assert find_due_dates(account, note_id, DENTIST_TEXT) == {"Call the dentist": "2027-01-09"}


def test_history_of_an_unreadable_note_is_not_used(account, other_account, clock):
    note_id = create_note(account, DENTIST_TEXT)
    clock.advance_time(days=3)

    assert find_due_dates(other_account, note_id, DENTIST_TEXT) == {"Call the dentist": "2027-01-12"}


def test_decision_syncs_to_its_author_only(account, other_account, shared_note_id):
    decision = {"note_id": shared_note_id, "title": "Call plumber", "state": "dismissed", "reminder_id": None}

    decision_id = account.create_record("/action-item-decisions", **decision)

    assert account.list_records("action_item_decisions") == [
        {"id": decision_id, "sentence": None, **decision}
    ]
    assert other_account.list_records("action_item_decisions") == []
