import re
from uuid import uuid4

PUBLIC_ROUTES = {
    "POST /auth/request",
    "POST /auth/verify",
    "GET /ack/{token}",
    "POST /ack/{token}",
    "POST /ack/{token}/snooze",
    "GET /ack/{token}/stop",
    "POST /ack/{token}/stop",
    "POST /ack/{token}/start",
    "GET /exports/{token}",
    "GET /invite/{code}",
    "GET /invite/{code}/stop",
    "POST /invite/{code}/stop",
    "POST /invite/{code}/start",
}


def test_only_the_public_routes_work_without_a_session(client):
    unauthenticated_routes = {
        f"{method.upper()} {path}"
        for path, operations in client.app.openapi()["paths"].items()
        for method in operations
        if client.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code != 401
    }

    assert unauthenticated_routes - PUBLIC_ROUTES == set()
