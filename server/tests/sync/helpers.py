from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect


def build_request(method, url, body=None, **fields):
    return {"method": method, "url": url, "body": body, **fields}


def build_task_creation(title, task_id=None):
    return build_request("post", "/tasks", {"id": task_id or str(uuid4()), "title": title})


def build_mutation(*requests, **fields):
    return {"id": str(uuid4()), "requests": requests, **fields}


def send_mutations(account, *mutations, **fields):
    """Return the status of each mutation."""
    response = account.post("/sync/mutations", {"mutations": mutations, **fields})
    assert response.status_code == 200, response.text
    return [result["status"] for result in response.json()["results"]]


def receive_close_code(socket):
    """Fail if an event precedes the close frame."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def list_task_titles(account):
    return sorted(task["title"] for task in account.list_records("tasks"))


def send_undoable_request(account, method, url, body=None):
    """Return the path that undoes the request."""
    mutation = build_mutation(build_request(method, url, body), is_undoable=True)
    assert send_mutations(account, mutation) == [204]
    return f"/sync/mutations/{mutation['id']}/undo"
