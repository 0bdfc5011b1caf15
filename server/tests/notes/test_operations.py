"""Character operations that arrive through the write queue instead of the socket."""

import pytest

from belfry.notes import editing
from belfry.notes.schemas import MAX_BODY_LENGTH
from tests.notes.helpers import build_content, build_edit, build_item, edit_body, list_bodies
from tests.notes.live_client import (
    ClientDocument,
    connect_socket,
    receive_close_code,
    receive_event,
    send_operations,
)


@pytest.fixture
def post_edit(account, shared_note_id):
    def _post_edit(edit, **fields):
        response = account.post(f"/notes/{shared_note_id}/edits", edit | fields)
        assert response.status_code == 204, response.text

    return _post_edit


def build_appending_edit(document, text):
    body = str(document.body)
    return build_edit(body, body + text) | {"operations": document.append_text(text)}


def type_live(socket, document, text):
    send_operations(socket, document.append_text(text))
    receive_event(socket, "ack")


def test_operations_resent_after_a_restart_apply_once(account, socket, post_edit):
    edit = build_appending_edit(ClientDocument(socket), "\nmilk")
    send_operations(socket, edit["operations"])
    receive_event(socket, "ack")
    post_edit(build_edit("Bread\nmilk", "Bread\nmilk x2"))

    post_edit(edit, is_live=True)

    assert list_bodies(account) == ["Bread\nmilk x2"]


def test_word_continued_offline_stays_whole_beside_a_similar_line(account, socket, other_socket, post_edit):
    document, other_document = ClientDocument(socket), ClientDocument(other_socket)
    type_live(socket, document, "\nb")
    type_live(other_socket, other_document, "\nb")

    post_edit(build_appending_edit(document, "uy milk"))
    type_live(other_socket, other_document, "uy beer")

    assert sorted(list_bodies(account)[0].splitlines()) == ["Bread", "buy beer", "buy milk"]


def test_offline_line_does_not_split_a_line_that_is_being_typed(account, socket, post_edit):
    document = ClientDocument(socket)
    type_live(socket, document, "\nbuy ")

    post_edit(build_edit("Bread", "Bread\nbuy milk and eggs"))
    type_live(socket, document, "beer and wine")

    assert list_bodies(account) == ["Bread\nbuy milk and eggs\nbuy beer and wine"]


@pytest.fixture
def conflicting_edit(socket, post_edit):
    post_edit(build_edit("Bread", "20"))
    edit = build_appending_edit(ClientDocument(socket), "0")
    post_edit(build_edit("20", "120"))
    return edit


@pytest.mark.parametrize("send_count", [1, 2])
def test_offline_operations_in_a_changed_number_offer_both_versions(
    account, post_edit, conflicting_edit, send_count
):
    for _ in range(send_count):
        post_edit(conflicting_edit)

    [note] = account.list_records("notes")
    assert [version["body"] for version in [note, *note["conflicts"]]] == ["200", "120"]


def test_offline_tick_of_an_item_that_was_deleted_and_restored_is_kept(account, socket, post_edit):
    item = build_item("Milk")
    empty, listed = build_content(), build_content(checklist=[item])
    ticked = build_content(checklist=[item | {"is_done": True}])
    post_edit({"base": empty, "content": listed})
    document = ClientDocument(socket)
    document.items[item["id"]]["is_done"] = True
    post_edit({"base": listed, "content": empty})
    post_edit({"base": empty, "content": listed})

    post_edit({"base": listed, "content": ticked}, operations=document.take_operations())

    assert account.list_records("notes")[0]["checklist"] == ticked["checklist"]


def test_offline_tick_that_arrives_between_a_deletion_and_its_undo_is_kept(account, socket, post_edit):
    item = build_item("Milk")
    empty, listed = build_content(), build_content(checklist=[item])
    ticked = build_content(checklist=[item | {"is_done": True}])
    post_edit({"base": empty, "content": listed})
    document = ClientDocument(socket)
    document.items[item["id"]]["is_done"] = True
    post_edit({"base": listed, "content": empty})

    post_edit({"base": listed, "content": ticked}, operations=document.take_operations())
    post_edit({"base": empty, "content": listed})

    assert account.list_records("notes")[0]["checklist"] == ticked["checklist"]


def test_text_typed_as_the_connection_drops_restores_a_deleted_item(account, socket, post_edit):
    item = build_item("Milk")
    empty, listed = build_content(), build_content(checklist=[item])
    edited = build_content(checklist=[item | {"text": "Milk and oats"}])
    post_edit({"base": empty, "content": listed})
    document = ClientDocument(socket)
    document.items[item["id"]]["text"].insert(len("Milk"), " and oats")
    post_edit({"base": listed, "content": empty})

    post_edit({"base": listed, "content": edited}, operations=document.take_operations(), is_live=True)

    assert account.list_records("notes")[0]["checklist"] == edited["checklist"]


def test_operations_that_depend_on_unknown_ones_are_merged_as_text(account, socket, post_edit):
    document = ClientDocument(socket)
    document.body.insert(5, "x")
    del document.body[5]
    document.take_operations()

    post_edit(build_appending_edit(document, "\nmilk"), is_live=True)

    assert (list_bodies(account), receive_close_code(socket)) == (["Bread\nmilk"], 1000)


def test_operations_whose_union_is_too_long_are_a_conflict(account, socket, post_edit):
    edit = build_appending_edit(ClientDocument(socket), "!")
    longest_body = "Bread".rjust(MAX_BODY_LENGTH)
    post_edit(build_edit("Bread", longest_body))

    post_edit(edit, is_live=True)

    [note] = account.list_records("notes")
    assert (note["body"], note["conflicts"][0]["body"]) == ("Bread!", longest_body)


def test_operations_of_a_rebuilt_document_are_merged_as_text(
    client, account, socket, shared_note_id, post_edit, monkeypatch
):
    edit = build_appending_edit(ClientDocument(socket), "\nmilk")
    with monkeypatch.context() as patch:
        patch.setattr(editing, "MAX_DOCUMENT_SIZE", 0)
        edit_body(account, shared_note_id, "Bread", "Rye Bread")

    with connect_socket(client, account, shared_note_id) as new_socket:
        new_document = ClientDocument(new_socket)
        post_edit(edit, is_live=True)
        new_document.receive_edit(new_socket)

    assert str(new_document.body) == "Rye Bread\nmilk"


def test_malformed_update_is_refused_with_its_field(account, socket, shared_note_id):
    edit = build_appending_edit(ClientDocument(socket), "!")
    edit["operations"]["update"] = "AQID"

    response = account.post(f"/notes/{shared_note_id}/edits", edit)

    assert (response.status_code, response.json()["field"]) == (422, "operations.update")
