import pytest
from starlette.websockets import WebSocketDisconnect

from belfry.accounts.auth.sockets import MAX_MESSAGE_LENGTH


@pytest.fixture
def socket(client, account):
    with client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": account.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_write_sends_a_sync_event(socket, account):
    account.patch("/account", {"name": "Maya Lind"})

    assert socket.receive_json() == {"type": "sync"}


def test_ping_is_answered(socket):
    socket.send_text("ping")

    assert socket.receive_json() == {"type": "pong"}


def test_sign_out_closes_the_socket(socket, account):
    account.delete("/auth/session")

    assert get_close_code(socket) == 1000


def test_oversized_message_closes_the_socket(socket):
    socket.send_text("x" * (MAX_MESSAGE_LENGTH + 1))

    assert get_close_code(socket) == 1009


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": "invalid"})

        assert get_close_code(socket) == 1008
