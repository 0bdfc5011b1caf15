from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts
from starlette.routing import WebSocketRoute

from belfry.accounts.auth import sockets
from belfry.accounts.auth.sessions import authenticate_token, revoke_session
from belfry.notes.live import CLIENT_MESSAGE_ADAPTER
from tests.access.helpers import SIGN_OUT
from tests.notes.live_client import ClientDocument, receive_event, send_operations
from tests.sync.helpers import receive_close_code

NOTE_PATH = "/notes/{note_id}/live"
SOCKET_PATHS = ["/sync/events", NOTE_PATH]
MESSAGES = {
    "join": {"type": "join"},
    "presence": {"type": "presence"},
    "edit": {"type": "edit", "document_id": str(uuid4()), "update": "AAA="},
}


@pytest.fixture
def open_socket(client, owner):
    return lambda path: client.websocket_connect(path.format(note_id=owner.get_value("note_id")))


@pytest.fixture
def connect_as(open_socket):
    @contextmanager
    def _connect_as(account, path):
        with open_socket(path) as socket:
            socket.send_json({"token": account.token})
            assert socket.receive_json() == {"type": "ready"}
            yield socket

    return _connect_as


def test_every_socket_route_is_listed(client):
    routes = [context.original_route for context in iter_route_contexts(client.app.routes)]

    assert {route.path for route in routes if isinstance(route, WebSocketRoute)} == set(SOCKET_PATHS)


def test_every_message_type_is_listed():
    assert CLIENT_MESSAGE_ADAPTER.json_schema()["discriminator"]["mapping"].keys() == MESSAGES.keys()


@pytest.mark.parametrize("message_type", MESSAGES)
def test_message_of_an_outsider_is_refused(connect_as, outsider, message_type):
    with connect_as(outsider, NOTE_PATH) as socket:
        socket.send_json(MESSAGES[message_type])

        assert receive_close_code(socket) == 1008


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_outsider_receives_no_event_of_the_owner(connect_as, owner, outsider, path):
    with connect_as(outsider, path) as socket, connect_as(owner, NOTE_PATH) as owner_socket:
        send_operations(owner_socket, ClientDocument(owner_socket).append_text("!"))
        receive_event(owner_socket, "ack")
        # Events arrive in order, so any of the owner's would precede this close.
        outsider.send_example(SIGN_OUT)

        assert receive_close_code(socket) == 1000


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_revoked_session_cannot_connect(open_socket, owner, path):
    with open_socket(path) as socket:
        owner.send_example(SIGN_OUT)
        socket.send_json({"token": owner.token})

        assert receive_close_code(socket) == 1008


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_revocation_closes_an_open_socket(connect_as, owner, path):
    with connect_as(owner, path) as socket:
        owner.send_example(SIGN_OUT)

        assert receive_close_code(socket) == 1000


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_revocation_between_authentication_and_subscription_closes_the_socket(
    open_socket, owner, path, monkeypatch
):
    def authenticate_and_revoke(transaction, token):
        device_session = authenticate_token(transaction, token)
        revoke_session(transaction, device_session)
        return device_session

    monkeypatch.setattr(sockets, "authenticate_token", authenticate_and_revoke)

    with open_socket(path) as socket:
        socket.send_json({"token": owner.token})

        assert receive_close_code(socket) == 1008


@pytest.mark.parametrize("path", SOCKET_PATHS)
def test_oversized_first_message_closes_the_socket(open_socket, path):
    with open_socket(path) as socket:
        socket.send_text("x" * (sockets.MAX_MESSAGE_LENGTH + 1))

        assert receive_close_code(socket) == 1009
