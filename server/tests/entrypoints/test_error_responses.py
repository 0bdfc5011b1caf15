from uuid import uuid4

import pytest

from belfry.core.limits.body_limit import MAX_BODY_BYTES

CONTACT = {"id": str(uuid4()), "name": "Dad", "email": "dad@example.com", "time_zone": "UTC"}
JSON_HEADERS = {"Content-Type": "application/json"}


def test_validation_error_names_the_field_and_the_value(account):
    response = account.post("/contacts", {**CONTACT, "time_zone": "Mars/Olympus"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_time_zone",
        "field": "time_zone",
        "detail": "time_zone='Mars/Olympus': expected an IANA time zone name",
        "retry_after_seconds": None,
    }


def test_nul_character_is_refused(account):
    assert account.post("/contacts", {**CONTACT, "name": "D\x00ad"}).json()["field"] == "name"


@pytest.mark.parametrize("content", [b"{", b"[]", b"\xff", b'{"name": "\\ud800"}', b'{"\\ud800": 1}'])
def test_malformed_body_is_refused(account, content):
    response = account.patch("/account", None, content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)


def test_oversized_body_is_refused(account):
    response = account.post("/contacts", {**CONTACT, "name": "x" * MAX_BODY_BYTES})

    assert response.status_code == 413


def test_unknown_path_uses_the_error_format(client):
    assert client.get("/unknown").json()["code"] == "not_found"
