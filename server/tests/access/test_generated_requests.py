"""Sends seeded requests that Schemathesis generates from the OpenAPI description, as a signed-in user."""

import json
from dataclasses import replace

import hypothesis
import pytest
import schemathesis
from fastapi.responses import JSONResponse
from hypothesis import strategies
from schemathesis.checks import not_a_server_error

from belfry.accounts.models import User
from belfry.entrypoints.app import create_app
from dev.databases import delete_redis_keys
from dev.examples.catalogue import ALL_EXAMPLES
from dev.examples.sample_records import SampleRecords
from dev.seeding import seed_account
from tests.access.helpers import remove_parameter_names

SEED = 1
TIMEOUT_SECONDS = 300
"""The first request to the assistant loads its models."""
EXAMPLES_WITH_BODY = [example for example in ALL_EXAMPLES if example.body]


def remove_text_pattern(schema):
    """Hypothesis generates text from a pattern one character at a time, which is slow."""
    return {key: value for key, value in schema.items() if (key, value) != ("pattern", r"^[^\x00]*$")}


@pytest.fixture
def operations(runtime):
    app = create_app(runtime)
    description = json.loads(json.dumps(app.openapi()), object_hook=remove_text_pattern)
    app.add_route("/openapi.json", lambda _request: JSONResponse(description))
    results = schemathesis.openapi.from_asgi("/openapi.json", app).get_all_operations()
    return {remove_parameter_names(result.ok().label): result.ok() for result in results}


@pytest.fixture
def seeded_user(runtime, account):
    with runtime.begin_transaction() as transaction:
        seed_account(transaction, transaction.session.get_one(User, account.user.id))
    return account.user


def check_cases(cases, case_count, example, records):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=case_count,
        # Requests change the database, so shrinking could not replay them.
        phases=[hypothesis.Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(
        case=cases,
        random=strategies.randoms(use_true_random=True),
    )
    def check_case(case, random):
        response = case.call(headers={"Authorization": f"Bearer {records.token}"}, timeout=TIMEOUT_SECONDS)
        case.validate_response(response, checks=[not_a_server_error])

        # Generated ids and time zones stop at validation. Within a valid body, fields reach the service.
        if example.body and isinstance(case.body, dict):
            fields = dict(random.sample(list(case.body.items()), min(2, len(case.body))))
            response = records.send_example(replace(example, literal_fields=fields))
            assert response.status_code < 500, fields

    check_case()


@pytest.mark.parametrize(
    ("mode", "case_count", "examples"),
    [
        pytest.param(schemathesis.GenerationMode.POSITIVE, 10, ALL_EXAMPLES, id="valid"),
        # An invalid case takes far longer to generate, and ends at the validation that all routes share.
        pytest.param(schemathesis.GenerationMode.NEGATIVE, 2, EXAMPLES_WITH_BODY, id="invalid"),
    ],
)
def test_no_request_causes_a_server_error(
    operations, server, seeded_user, subtests, mode, case_count, examples
):
    for example in examples:
        # OpenAPI does not describe the monitoring routes.
        if operation := operations.get(remove_parameter_names(example.route)):
            with subtests.test(example.route):
                delete_redis_keys(server.runtime.settings)  # Resets the rate limits.
                check_cases(
                    operation.as_strategy(mode), case_count, example, SampleRecords(server, seeded_user)
                )
