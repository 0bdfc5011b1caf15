from base64 import b64decode, b64encode
from contextlib import contextmanager

import pytest
from pycrdt import Doc, Map, Text
from starlette.websockets import WebSocketDisconnect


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
        receive_event(socket, "edit")
    return disconnect.value.code


def send_operations(socket, operations):
    socket.send_json({"type": "edit", **operations})


class ClientDocument:
    """The document that a client gets by joining."""

    def __init__(self, socket):
        socket.send_json({"type": "join"})
        self.doc = Doc()
        self.doc.apply_update(b64decode(receive_event(socket, "ack")["state"]))
        self.id = self.doc.get("metadata", type=Map)["id"]
        self.body = self.doc.get("body", type=Text)
        self.items = self.doc.get("items", type=Map)
        self._state_vector = self.doc.get_state()

    def take_operations(self):
        """Return the operations since the previous call."""
        update = self.doc.get_update(self._state_vector)
        self._state_vector = self.doc.get_state()
        return {"document_id": self.id, "update": b64encode(update).decode()}

    def append_text(self, text):
        self.body += text
        return self.take_operations()

    def receive_edit(self, socket):
        self.doc.apply_update(b64decode(receive_event(socket, "edit")["update"]))
