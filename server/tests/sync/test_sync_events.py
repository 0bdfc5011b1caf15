import pytest

from belfry.accounts.auth.sockets import MAX_MESSAGE_LENGTH
from tests.sync.helpers import receive_close_code


@pytest.fixture
def socket(client, account):
    with client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": account.token})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def test_write_sends_a_sync_event(socket, account):
    account.patch("/account", {"name": "Maya Lind"})

    assert socket.receive_json() == {"type": "sync"}


def test_ping_is_answered(socket):
    socket.send_text("ping")

    assert socket.receive_json() == {"type": "pong"}


def test_sign_out_closes_the_socket(socket, account):
    account.delete("/auth/session")

    assert receive_close_code(socket) == 1000


def test_oversized_message_closes_the_socket(socket):
    socket.send_text("x" * (MAX_MESSAGE_LENGTH + 1))

    assert receive_close_code(socket) == 1009


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == 1008
