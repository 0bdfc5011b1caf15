import pytest
from sqlalchemy import select

from belfry.accounts.auth.models import OneTimeCode
from belfry.channels.addresses import get_default_channel
from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError

ADDRESS = "ana@example.com"


@pytest.fixture
def request_code(client, senders):
    def _request_code(address=ADDRESS, **fields):
        response = client.post("/auth/request", json={"address": address, **fields})
        assert response.status_code == 200, response.text
        return senders[get_default_channel(address)].messages[-1].one_time_code

    return _request_code


def submit_code(client, code, address=ADDRESS, **fields):
    return client.post("/auth/verify", json={"address": address, "code": code, **fields})


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_correct_code_returns_a_valid_token(client, request_code):
    token = submit_code(client, request_code()).json()["token"]

    assert client.get("/sync", headers={"Authorization": f"Bearer {token}"}).status_code == 200


@pytest.mark.parametrize(
    ("first_spelling", "second_spelling"),
    [
        ("ana@example.com", " Ana@Example.COM "),
        ("07400 123456", "+44 (0)7400-123456"),
        ("+447400123456", "\u202a0044 7400 123456\u202c"),
    ],
)
def test_spellings_of_one_address_share_one_account(client, request_code, first_spelling, second_spelling):
    user_ids = {
        submit_code(client, request_code(address, region="GB"), address, region="GB").json()["user"]["id"]
        for address in (first_spelling, second_spelling)
    }

    assert len(user_ids) == 1


@pytest.mark.parametrize(
    ("address", "expected_code"),
    [("ana@example", "invalid_email"), ("12345", "invalid_phone"), ("07400 123456", "invalid_phone")],
)
def test_invalid_address_is_refused(client, address, expected_code):
    assert client.post("/auth/request", json={"address": address}).json()["code"] == expected_code


def test_code_with_a_space_is_accepted(client, request_code):
    code = request_code()

    assert submit_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_is_stored_as_a_hash(runtime, request_code):
    code = request_code()

    with runtime.begin_transaction() as transaction:
        assert code not in transaction.session.scalar(select(OneTimeCode.code_hash))


def test_code_works_once(client, request_code):
    code = request_code()
    submit_code(client, code)

    assert submit_code(client, code).json()["code"] == "incorrect_code"


def test_code_expires_after_ten_minutes(client, request_code, clock):
    code = request_code()
    clock.advance_time(minutes=10)

    assert submit_code(client, code).json()["code"] == "expired_code"


def test_five_incorrect_guesses_block_the_correct_code_with_a_wait_time(client, request_code):
    code = request_code()
    for _ in range(5):
        submit_code(client, get_incorrect_code(code))

    response = submit_code(client, code)

    assert response.status_code == 429
    assert 0 < response.json()["retry_after_seconds"] <= 15 * 60


def test_guesses_are_limited_per_client(client, settings):
    settings.code_guesses_per_client = "2 per hour"

    responses = [submit_code(client, "123456", f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [422, 422, 429]


def test_requests_are_limited_per_address(client, request_code):
    for _ in range(5):
        request_code()

    assert client.post("/auth/request", json={"address": ADDRESS}).status_code == 429


def test_requests_are_limited_per_client(client, request_code, settings):
    settings.code_requests_per_client = "1 per hour"
    request_code()

    assert client.post("/auth/request", json={"address": "other@example.com"}).status_code == 429


def test_response_does_not_reveal_whether_an_account_exists(client, create_account):
    response_before = client.post("/auth/request", json={"address": ADDRESS})
    create_account("Ana")
    response_after = client.post("/auth/request", json={"address": ADDRESS})

    assert response_before.json() == response_after.json()


def test_gateway_failure_is_reported(client, senders):
    senders[Channel.EMAIL].next_outcomes = [SendError(FailureReason.REJECTED, "550")]

    assert client.post("/auth/request", json={"address": ADDRESS}).json()["code"] == "send_failed"


def test_code_stays_valid_if_a_new_one_cannot_be_sent(client, senders, request_code):
    code = request_code()
    senders[Channel.EMAIL].next_outcomes = [SendError(FailureReason.REJECTED, "550")]

    client.post("/auth/request", json={"address": ADDRESS})

    assert submit_code(client, code).status_code == 200
