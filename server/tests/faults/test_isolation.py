"""One account's costly requests, and what another account gets meanwhile. Events replace all timing."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from threading import Event
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.accounts.auth import sockets as socket_service
from belfry.accounts.auth.sessions import create_session_token
from belfry.ai.dates import recognizer
from belfry.ai.service import AiService
from belfry.core.dependencies import MAX_OPEN_WORK_REQUESTS
from belfry.core.limits.work_limiter import WorkKind
from belfry.entrypoints.app import MAX_CONCURRENT_REQUEST_TRANSACTIONS
from belfry.money.expenses import base_currency
from belfry.notes.models import Note
from belfry.sync.batches import LONG_QUEUE_REQUEST_COUNT
from benchmarks.api import team_history
from benchmarks.api.worst_inputs import build_task_mutation
from benchmarks.harness.processes import wait_until
from dev.examples.ai import LOCALE
from tests.account_client import AccountClient
from tests.accounts.helpers import request_code
from tests.images.helpers import encode_image
from tests.notes.helpers import build_content, create_note
from tests.notes.live_client import (
    ClientDocument,
    connect_socket,
    receive_close_code,
    receive_event,
    send_operations,
)
from tests.query_log import record_queries

SOCKET_COUNT = 45
REQUEST_COUNT = MAX_CONCURRENT_REQUEST_TRANSACTIONS + 2
REPEATED_DURATIONS = "in 1 day " * 55
TITLE_REQUEST = ("POST", "/ai/title-time", {**LOCALE, "title": "Bins"})


@pytest.fixture
def note_id(account):
    return create_note(account)


@pytest.fixture
def cursor(account):
    return account.get_sync_page()["cursor"]


@contextmanager
def lock_note(runtime, note_id):
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(select(Note.id).filter_by(id=note_id).with_for_update())
        yield


def can_write_and_sync(account):
    account.create_record("/tasks", title="Bins")
    return len(account.list_records("tasks")) == 1


def build_note_request(note_id, body):
    return {**LOCALE, "note_id": note_id, "content": build_content(body=body)}


@pytest.mark.parametrize("path", ["/ai/title-time", "/ai/assistant", "/notes/action-items"])
def test_repeated_durations_do_not_reach_the_date_recognizer(monkeypatch, account, note_id, path):
    parse = Mock(return_value=[])
    monkeypatch.setattr(recognizer, "load_recognizer", lambda: Mock(parse=parse))
    bodies = {
        "/ai/title-time": {**LOCALE, "title": REPEATED_DURATIONS},
        "/ai/assistant": {**LOCALE, "message": REPEATED_DURATIONS},
        "/notes/action-items": build_note_request(note_id, REPEATED_DURATIONS),
    }

    account.post(path, bodies[path]).raise_for_status()

    assert all(call.args[0].count("day") <= recognizer.MAX_DURATION_COUNT for call in parse.call_args_list)


@pytest.fixture
def queue_request(monkeypatch, client, account, note_id):
    """Occupy the account's work slot. The result submits a request and waits until it is queued."""
    release, limiter = Event(), client.app.state.work_limiter
    monkeypatch.setattr(AiService, "find_action_items", lambda *_arguments, **_options: release.wait() and [])

    def submit_request(kind, *request):
        expected_count = limiter.count_requests(account.user.id, kind) + 1
        future = executor.submit(account.request, *request)
        wait_until(lambda: limiter.count_requests(account.user.id, kind) == expected_count, "it is queued")
        return future

    with ThreadPoolExecutor(MAX_OPEN_WORK_REQUESTS) as executor:
        submit_request(WorkKind.LANGUAGE, "POST", "/notes/action-items", build_note_request(note_id, "Call"))
        yield submit_request
        release.set()


def test_slow_language_requests_do_not_block_another_account(other_account, queue_request):
    for _ in range(REQUEST_COUNT):
        queue_request(WorkKind.LANGUAGE, *TITLE_REQUEST)

    assert can_write_and_sync(other_account)
    assert other_account.request(*TITLE_REQUEST).status_code == 200


def test_language_request_over_the_accounts_limit_is_refused(account, queue_request):
    for _ in range(MAX_OPEN_WORK_REQUESTS - 1):
        queue_request(WorkKind.LANGUAGE, *TITLE_REQUEST)

    assert account.request(*TITLE_REQUEST).status_code == 429


def test_full_pull_waits_for_the_accounts_other_work(queue_request):
    assert not queue_request(WorkKind.LARGE_PULL, "GET", "/sync").done()


def test_long_queue_waits_for_the_accounts_other_work(queue_request):
    batch = {"mutations": [build_task_mutation() for _ in range(LONG_QUEUE_REQUEST_COUNT)]}

    assert not queue_request(WorkKind.LONG_QUEUE, "POST", "/sync/mutations", batch).done()


def test_single_mutation_and_its_pull_do_not_wait_for_the_accounts_work(account, cursor, queue_request):
    account.post("/sync/mutations", {"mutations": [build_task_mutation()]})

    assert len(account.get_sync_page(cursor)["changes"]["tasks"]["records"]) == 1


def test_devices_that_wait_for_a_lock_do_not_block_another_account(
    client, runtime, account, other_account, note_id
):
    semaphore = client.app.state.caller_semaphore
    with runtime.begin_transaction() as transaction:
        tokens = [create_session_token(transaction, account.user, "Phone") for _ in range(REQUEST_COUNT)]

    with ThreadPoolExecutor(REQUEST_COUNT) as executor, lock_note(runtime, note_id):
        for token in tokens:
            device = AccountClient(client, account.user, token)
            executor.submit(device.patch, f"/notes/{note_id}", {"color": "yellow"})
        wait_until(lambda: semaphore.count_tasks(account.user.id) == REQUEST_COUNT, "all writes wait")

        assert can_write_and_sync(other_account)


def test_sockets_that_edit_one_note_block_neither_its_history_nor_another_account(
    client, runtime, account, other_account, note_id
):
    with ExitStack() as stack:
        sockets = [stack.enter_context(connect_socket(client, account, note_id)) for _ in range(SOCKET_COUNT)]
        documents = [ClientDocument(socket) for socket in sockets]
        with lock_note(runtime, note_id):
            for socket, document in zip(sockets, documents, strict=True):
                send_operations(socket, document.append_text("a"))

            assert account.get(f"/notes/{note_id}/versions").status_code == 200
            assert can_write_and_sync(other_account)
        for socket in sockets:
            receive_event(socket, "ack")

    assert account.get_record("notes", note_id)["body"] == "a" * SOCKET_COUNT


def test_socket_over_the_accounts_limit_is_told_to_try_again(monkeypatch, client, account, note_id):
    monkeypatch.setattr(socket_service, "MAX_SOCKETS_PER_ACCOUNT", 1)

    with connect_socket(client, account, note_id), client.websocket_connect("/sync/events") as socket:
        socket.send_json({"token": account.token})

        assert receive_close_code(socket) == 1013


def test_alert_to_200_members_is_forecast_to_exceed_the_quota(monkeypatch, runtime, account, clock):
    monkeypatch.setattr(team_history, "DAY_COUNT", 1)
    team_history.insert_team_history(runtime, account.user)
    alert = {
        "contact_ids": [contact["id"] for contact in account.list_records("contacts")],
        "channels": ["sms"],
        "text": "Training is cancelled. " * 20,
        "send_times": [clock.now().isoformat()],
    }

    [shortfall] = account.post("/send-forecasts", alert).json()["shortfalls"]

    assert shortfall == {"channel": "sms", "message_count": 200, "allowed_count": 150}


def test_history_of_200_recipients_syncs_without_its_old_deliveries(monkeypatch, runtime, account):
    monkeypatch.setattr(team_history, "DAY_COUNT", 5)
    team_history.insert_team_history(runtime, account.user)

    delivery_counts = [len(occurrence["deliveries"]) for occurrence in account.list_records("occurrences")]

    assert sorted(delivery_counts) == [0, 0, 0, 0, 200]


def test_small_webp_file_with_many_pixels_is_refused(account):
    content = encode_image((3700, 3700), "WEBP", lossless=True, method=0, quality=0)

    assert account.put(f"/images/{uuid4()}", files={"file": content}).json()["code"] == "invalid_image"


def test_change_of_base_currency_loads_no_expense_and_updates_all_at_once(runtime, account, personal_space):
    for day in range(1, 6):
        personal_space.create_expense(1000, date=f"2027-01-0{day}")

    with record_queries(runtime) as statements:
        account.put("/account/base-currency", {"currency": "AED", "fallback_rate": "4"})

    [query, update] = [statement for statement in statements if " expenses" in statement]
    assert "GROUP BY" in query
    assert "json_to_recordset" in update


def test_repeated_change_of_a_large_spaces_currency_is_refused(monkeypatch, account, personal_space):
    monkeypatch.setattr(base_currency, "LARGE_EXPENSE_COUNT", 1)
    personal_space.create_expense(1000)

    responses = [
        account.put("/account/base-currency", {"currency": currency, "fallback_rate": "1"})
        for currency in ["AED", "SAR"] * 3
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize("address", ["+447400123456", "thief@example.com"])
def test_session_is_not_enough_to_replace_an_address(account, senders, address):
    response = account.post("/account/addresses", request_code(account, senders, address))

    assert response.json()["code"] == "confirmation_required"
