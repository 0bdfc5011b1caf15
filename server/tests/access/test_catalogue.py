from fastapi.routing import iter_route_contexts

from dev.examples.catalogue import ALL_EXAMPLES, PUBLIC_EXAMPLES, SESSION_EXAMPLES
from tests.access.helpers import remove_parameter_names


def test_every_route_has_an_example(client):
    routes = {
        remove_parameter_names(f"{method} {context.path}")
        for context in iter_route_contexts(client.app.routes)
        for method in context.methods or ()
    }

    assert routes == {remove_parameter_names(example.route) for example in ALL_EXAMPLES}


def test_session_examples_succeed_for_the_owner(owner, subtests):
    for example in SESSION_EXAMPLES:
        with subtests.test(example.route):
            response = owner.start_new_session().send_example(example)

            assert response.is_success, response.text


def test_public_examples_succeed_without_a_session(client, owner, subtests):
    for example in PUBLIC_EXAMPLES:
        with subtests.test(example.route):
            request = owner.start_new_session().build_request(example)
            del request.headers["Authorization"]

            assert client.send(request).status_code == 200
