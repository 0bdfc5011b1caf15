"""Only `PUBLIC_EXAMPLES` are exempt. The catalogue also has the routes that OpenAPI does not describe."""

from pydantic import SecretStr

from dev.examples.catalogue import SERVICE_EXAMPLES, SESSION_EXAMPLES
from dev.examples.services import SECRET
from tests.access.helpers import SIGN_OUT

PROTECTED_EXAMPLES = [*SERVICE_EXAMPLES, *SESSION_EXAMPLES]


def list_authenticated_requests(client, requests):
    return [request for request in requests if client.send(request).status_code != 401]


def test_every_protected_route_refuses_a_request_without_credentials(client, owner):
    requests = [owner.build_request(example) for example in PROTECTED_EXAMPLES]
    for request in requests:
        del request.headers["Authorization"]

    assert list_authenticated_requests(client, requests) == []


def test_every_session_route_refuses_a_revoked_session(client, owner):
    requests = [owner.build_request(example) for example in SESSION_EXAMPLES]

    owner.send_example(SIGN_OUT)

    assert list_authenticated_requests(client, requests) == []


def test_every_service_route_refuses_a_session_token(client, owner, settings):
    settings.metrics_token = SecretStr(SECRET)
    requests = [owner.build_request(example) for example in SERVICE_EXAMPLES]
    for request in requests:
        request.headers["Authorization"] = f"Bearer {owner.token}"

    assert list_authenticated_requests(client, requests) == []
