from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch
from uuid import UUID, uuid4

import pytest
from pycrdt import Array, Map, Text
from redis import Redis, RedisError
from starlette.websockets import WebSocketDisconnect

from belfry.notes.editing import DOCUMENT_IDLE_INTERVAL
from belfry.notes.live import NoteConnection
from belfry.notes.schemas import MAX_BODY_LENGTH, MAX_ITEM_COUNT
from tests.notes.helpers import build_item, create_note, edit_body, list_bodies
from tests.notes.live_client import (
    ClientDocument,
    connect_socket,
    receive_close_code,
    receive_event,
    send_operations,
)


def test_join_is_acknowledged_with_the_document(socket):
    assert str(ClientDocument(socket).body) == "Bread"


def test_join_is_announced(socket, other_socket, other_account):
    other_socket.send_json({"type": "join"})

    assert receive_event(socket, "presence")["user_ids"] == [str(other_account.user.id)]


def test_disconnection_is_announced(socket, other_socket):
    other_socket.send_json({"type": "join"})
    receive_event(socket, "presence")

    other_socket.close()

    assert receive_event(socket, "presence")["user_ids"] == []


def test_slow_leave_is_announced_before_a_join_in_another_process(
    runtime, socket, other_account, shared_note_id, monkeypatch
):
    old_connection, new_connection = (
        NoteConnection(runtime, UUID(shared_note_id), other_account.user.id) for _ in range(2)
    )

    def join_before_publishing(topics, event):
        monkeypatch.undo()
        wait([executor.submit(new_connection.handle_message, '{"type": "join"}')], timeout=0.5)
        runtime.publisher.publish_event(topics, event)

    monkeypatch.setattr(runtime.publisher, "publish_event", join_before_publishing)
    with ThreadPoolExecutor() as executor:
        old_connection.leave_note()

    user_id_lists = [receive_event(socket, "presence")["user_ids"] for _ in range(2)]
    assert user_id_lists == [[], [str(other_account.user.id)]]


def test_silent_connection_leaves_the_presence_list(socket, other_socket, account, clock):
    other_socket.send_json({"type": "join"})
    receive_event(socket, "presence")
    clock.advance_time(minutes=1)

    socket.send_json({"type": "presence"})

    assert receive_event(socket, "presence")["user_ids"] == [str(account.user.id)]


def test_acknowledged_edit_is_stored_as_plain_text(socket, account, shared_note_id):
    send_operations(socket, ClientDocument(socket).append_text("\nmilk"))

    ack = receive_event(socket, "ack")
    note = account.get_record("notes", shared_note_id)
    assert (note["body"], note["version"]) == ("Bread\nmilk", ack["version"])


def test_edit_reaches_the_collaborator(socket, other_socket):
    other_document = ClientDocument(other_socket)

    send_operations(socket, ClientDocument(socket).append_text("\nmilk"))

    other_document.receive_edit(other_socket)
    assert str(other_document.body) == "Bread\nmilk"


def test_offline_edit_reaches_the_live_session(socket, other_account, shared_note_id):
    document = ClientDocument(socket)

    edit_body(other_account, shared_note_id, "Bread", "Rye Bread")

    document.receive_edit(socket)
    assert str(document.body) == "Rye Bread"


def test_socket_that_missed_an_edit_is_closed(socket, other_account, shared_note_id):
    ClientDocument(socket)
    with patch.object(Redis, "publish", side_effect=RedisError):
        edit_body(other_account, shared_note_id, "Bread", "Rye Bread")

    edit_body(other_account, shared_note_id, "Rye Bread", "Rye Bread!")

    assert receive_close_code(socket) == 1000


def test_repeated_operations_do_not_restore_a_trashed_note(socket, account, shared_note_id):
    operations = ClientDocument(socket).append_text("s")
    send_operations(socket, operations)
    receive_event(socket, "ack")
    account.put(f"/notes/{shared_note_id}/trash")

    send_operations(socket, operations)

    receive_event(socket, "ack")
    assert account.get_record("notes", shared_note_id)["deleted_at"] is not None


def test_another_persons_live_edit_saves_a_version(other_socket, account, shared_note_id):
    send_operations(other_socket, ClientDocument(other_socket).append_text("s"))
    receive_event(other_socket, "ack")

    [version] = account.get(f"/notes/{shared_note_id}/versions").json()
    assert version["body"] == "Bread"


@pytest.fixture
def corrected_document(socket):
    document = ClientDocument(socket)
    document.body += "x" * 6000
    for index in range(3000):
        del document.body[index]
    send_operations(socket, document.take_operations())
    receive_event(socket, "ack")
    return document


def test_much_corrected_document_is_rebuilt_once_it_is_idle(
    client, clock, account, shared_note_id, socket, corrected_document
):
    clock.advance_time(seconds=DOCUMENT_IDLE_INTERVAL.total_seconds())

    socket.send_json({"type": "join"})
    with pytest.raises(WebSocketDisconnect):
        receive_event(socket, "ready")

    with connect_socket(client, account, shared_note_id) as new_socket:
        document = ClientDocument(new_socket)
    assert document.id != corrected_document.id
    assert str(document.body) == str(corrected_document.body)


def test_much_corrected_document_is_kept_during_editing(socket, corrected_document):
    assert ClientDocument(socket).id == corrected_document.id


def test_idle_document_of_the_longest_checklist_is_kept(client, clock, account):
    note_id = create_note(account, checklist=[build_item("Milk") for _ in range(MAX_ITEM_COUNT)])
    clock.advance_time(seconds=DOCUMENT_IDLE_INTERVAL.total_seconds())

    with connect_socket(client, account, note_id) as socket:
        assert ClientDocument(socket).id == ClientDocument(socket).id


INVALID_CHANGES = {
    "long body": lambda document: document.body.insert(0, "x" * MAX_BODY_LENGTH),
    "NUL": lambda document: document.body.insert(0, "\0"),
    "item without a text": lambda document: document.items.update({str(uuid4()): Map()}),
    "item with another field": lambda document: document.items.update(
        {str(uuid4()): Map({"text": Text(), "is_done": False, "children": Map()})}
    ),
    "embedded object": lambda document: document.body.insert_embed(0, {"image": "bread.png"}),
    "new document id": lambda document: document.doc.get("metadata", type=Map).update({"id": "other"}),
    "new image": lambda document: document.doc.get("image_ids", type=Array).append(str(uuid4())),
}


@pytest.mark.parametrize("change_document", INVALID_CHANGES.values(), ids=INVALID_CHANGES)
def test_invalid_edit_closes_the_socket_and_changes_nothing(socket, account, change_document):
    document = ClientDocument(socket)
    change_document(document)

    send_operations(socket, document.append_text("!"))

    assert (receive_close_code(socket), list_bodies(account)) == (1008, ["Bread"])


def test_revocation_closes_the_live_session(other_socket, account, other_account, shared_note_id):
    account.delete(f"/notes/{shared_note_id}/collaborators/{other_account.user.id}")

    assert receive_close_code(other_socket) == 1000


def test_removed_collaborator_cannot_edit_through_a_new_socket(
    client, other_socket, account, other_account, shared_note_id
):
    operations = ClientDocument(other_socket).append_text("!")
    account.delete(f"/notes/{shared_note_id}/collaborators/{other_account.user.id}")

    with connect_socket(client, other_account, shared_note_id) as new_socket:
        send_operations(new_socket, operations)

        assert (receive_close_code(new_socket), list_bodies(account)) == (1008, ["Bread"])


def test_stranger_receives_no_edit_and_cannot_join(client, create_account, socket, shared_note_id):
    with connect_socket(client, create_account("Priya"), shared_note_id) as stranger_socket:
        send_operations(socket, ClientDocument(socket).append_text("\nmilk"))
        receive_event(socket, "edit")

        stranger_socket.send_json({"type": "join"})

        assert receive_close_code(stranger_socket) == 1008


def test_malformed_message_closes_the_socket(socket):
    socket.send_json({"type": "edit"})

    assert receive_close_code(socket) == 1007
