from contextlib import contextmanager
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.notes.helpers import build_edit, edit_body, list_bodies


@contextmanager
def connect_socket(client, account, note_id):
    with client.websocket_connect(f"/notes/{note_id}/live") as socket:
        socket.send_json({"token": account.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_event(socket, event_type):
    while (event := socket.receive_json())["type"] != event_type:
        pass
    return event


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def send_edit(socket, base_body, body):
    mutation_id = str(uuid4())
    socket.send_json({"type": "edit", "mutation_id": mutation_id, **build_edit(base_body, body)})
    return mutation_id


@pytest.fixture
def socket(client, account, shared_note_id):
    with connect_socket(client, account, shared_note_id) as socket:
        yield socket


@pytest.fixture
def other_socket(client, other_account, shared_note_id):
    with connect_socket(client, other_account, shared_note_id) as socket:
        yield socket


def test_join_is_acknowledged_with_the_note(socket):
    socket.send_json({"type": "join"})

    assert receive_event(socket, "ack")["note"]["body"] == "Bread"


def test_join_is_announced(socket, other_socket, other_account):
    other_socket.send_json({"type": "join"})

    assert receive_event(socket, "presence")["user_ids"] == [str(other_account.user.id)]


def test_disconnection_is_announced(socket, other_socket):
    other_socket.send_json({"type": "join"})
    receive_event(socket, "presence")

    other_socket.close()

    assert receive_event(socket, "presence")["user_ids"] == []


def test_silent_connection_leaves_the_presence_list(socket, other_socket, account, clock):
    other_socket.send_json({"type": "join"})
    receive_event(socket, "presence")
    clock.advance_time(minutes=1)

    socket.send_json({"type": "presence"})

    assert receive_event(socket, "presence")["user_ids"] == [str(account.user.id)]


def test_edit_is_acknowledged_with_the_merged_note(socket, other_account, shared_note_id):
    edit_body(other_account, shared_note_id, "Bread", "Rye Bread")

    mutation_id = send_edit(socket, "Bread", "Bread\nmilk")

    ack = receive_event(socket, "ack")
    assert (ack["mutation_id"], ack["note"]["body"]) == (mutation_id, "Rye Bread\nmilk")


def test_edit_reaches_the_collaborator(socket, other_socket):
    send_edit(socket, "Bread", "Bread\nmilk")

    assert receive_event(other_socket, "edit")["note"]["body"] == "Bread\nmilk"


def test_edit_replayed_over_http_is_applied_once(socket, account, shared_note_id):
    mutation_id = send_edit(socket, "Bread", "Bread\nmilk")
    receive_event(socket, "ack")
    edit_body(account, shared_note_id, "Bread\nmilk", "Bread\nmilk\neggs")

    edit_body(account, shared_note_id, "Bread", "Bread\nmilk", headers={"Mutation-Id": mutation_id})

    assert list_bodies(account) == ["Bread\nmilk\neggs"]


def test_revocation_closes_the_live_session(other_socket, account, other_account, shared_note_id):
    account.delete(f"/notes/{shared_note_id}/collaborators/{other_account.user.id}")

    assert receive_close_code(other_socket) == 1000


def test_stranger_receives_no_edit_and_cannot_join(client, create_account, socket, shared_note_id):
    with connect_socket(client, create_account("Priya"), shared_note_id) as stranger_socket:
        send_edit(socket, "Bread", "Bread\nmilk")
        receive_event(socket, "edit")

        stranger_socket.send_json({"type": "join"})

        assert receive_close_code(stranger_socket) == 1008


def test_malformed_message_closes_the_socket(socket):
    socket.send_json({"type": "edit"})

    assert receive_close_code(socket) == 1007
