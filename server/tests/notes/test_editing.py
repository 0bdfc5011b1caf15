from uuid import uuid4

import pytest

from belfry.notes.schemas import MAX_BODY_LENGTH, MAX_ITEM_COUNT
from tests.notes.helpers import build_content, build_edit, build_item, create_note, edit_body, list_bodies


def list_version_bodies(account, note_id):
    return [version["body"] for version in account.get(f"/notes/{note_id}/versions").json()]


@pytest.fixture
def conflict(account, note_id):
    edit_body(account, note_id, "Bread", "Rolls")
    edit_body(account, note_id, "Bread", "Toast")
    [conflict] = account.get_record("notes", note_id)["conflicts"]
    return conflict


def test_offline_addition_and_another_devices_addition_both_survive(account, note_id):
    edit_body(account, note_id, "Bread", "Bread\neggs")
    edit_body(account, note_id, "Bread", "Bread\nmilk")

    assert list_bodies(account) == ["Bread\nmilk\neggs"]


def test_replayed_edit_is_applied_once(account, note_id):
    headers = {"Mutation-Id": str(uuid4())}
    edit_body(account, note_id, "Bread", "Bread\nmilk", headers=headers)
    edit_body(account, note_id, "Bread\nmilk", "Bread\nmilk\neggs")
    edit_body(account, note_id, "Bread", "Bread\nmilk", headers=headers)

    assert list_bodies(account) == ["Bread\nmilk\neggs"]


def test_conflict_keeps_both_bodies(account, conflict):
    assert (list_bodies(account), conflict["body"]) == (["Toast"], "Rolls")


def test_other_version_gains_the_later_edits(account, note_id, conflict):
    edit_body(account, note_id, "Toast", "Toast\nDoor code 4471")

    assert account.get_record("notes", note_id)["conflicts"][0]["body"] == "Rolls\nDoor code 4471"


def test_conflict_closes_when_the_note_gets_its_other_version(account, note_id, conflict):
    edit_body(account, note_id, "Toast", "Rolls")

    assert account.get_record("notes", note_id)["conflicts"] == []


def test_text_that_a_conflicting_edit_deletes_stays_in_the_history(account):
    body = "Meet Monday\nBring it\nThe door code is 4821, then the bell"
    note_id = create_note(account, body)
    stored_body = body.replace("Monday", "Tuesday")
    edit_body(account, note_id, body, stored_body)

    edit_body(account, note_id, body, "Meet Friday\nBring it")

    assert stored_body in list_version_bodies(account, note_id)


def test_closed_conflict_stays_in_the_history(account, note_id, conflict):
    account.delete(f"/notes/{note_id}/conflicts/{conflict['id']}")

    assert account.get_record("notes", note_id)["conflicts"] == []
    assert list_version_bodies(account, note_id) == ["Rolls"]


def test_only_the_latest_three_conflicts_stay_open(account, note_id):
    for body in ("Rolls", "Toast", "Pitta", "Naan", "Wraps"):
        edit_body(account, note_id, "Bread", body)

    conflicts = account.get_record("notes", note_id)["conflicts"]
    assert [conflict["body"] for conflict in conflicts] == ["Toast", "Pitta", "Naan"]


def test_items_that_do_not_fit_together_are_kept_in_a_copy(account, note_id):
    for text in ("Milk", "Eggs"):
        checklist = [build_item(text) for _ in range(MAX_ITEM_COUNT)]
        edit = {"base": build_content(), "content": build_content(checklist=checklist)}
        account.post(f"/notes/{note_id}/edits", edit)

    assert {note["checklist"][0]["text"] for note in account.list_records("notes")} == {"Milk", "Eggs"}


def test_continuous_typing_saves_one_version(account, note_id, clock):
    clock.advance_time(hours=1)
    edit_body(account, note_id, "Bread", "Bread a")
    edit_body(account, note_id, "Bread a", "Bread an")
    edit_body(account, note_id, "Bread an", "Bread and")

    assert list_version_bodies(account, note_id) == ["Bread"]


@pytest.mark.parametrize("new_body", ["", "https://example.com/a-longer-text-from-the-clipboard"])
def test_large_deletion_saves_a_version(account, new_body):
    body = "The door code is 4821, then the bell"
    note_id = create_note(account, body)

    edit_body(account, note_id, body, new_body)

    assert list_version_bodies(account, note_id) == [body]


def test_another_persons_edit_saves_a_version(account, other_account, shared_note_id):
    edit_body(other_account, shared_note_id, "Bread", "Rolls")

    assert list_version_bodies(account, shared_note_id) == ["Bread"]


def test_edit_can_request_a_version(account, note_id):
    account.post(f"/notes/{note_id}/edits", build_edit("Bread", "Rolls") | {"saves_version": True})

    assert list_version_bodies(account, note_id) == ["Bread"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("body", "x" * (MAX_BODY_LENGTH + 1)),
        ("checklist", [build_item("x") for _ in range(MAX_ITEM_COUNT + 1)]),
        ("checklist", [build_item("x")] * 2),
    ],
    ids=["long body", "too many items", "duplicate item id"],
)
def test_invalid_content_is_refused_with_its_field(account, field, value):
    response = account.post("/notes", {"id": str(uuid4()), **build_content(**{field: value})})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_collaborators_color_reaches_the_owner(account, other_account, shared_note_id):
    other_account.patch(f"/notes/{shared_note_id}", {"color": "yellow"})

    assert account.get_record("notes", shared_note_id)["color"] == "yellow"
