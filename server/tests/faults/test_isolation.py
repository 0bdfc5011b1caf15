"""One account's costly requests, and what another account gets meanwhile. Events replace all timing."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from threading import Event
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.ai.dates import recognizer
from belfry.ai.service import AiService
from belfry.entrypoints.app import MAX_CONCURRENT_REQUEST_TRANSACTIONS
from belfry.notes.models import Note
from benchmarks.api import team_history
from benchmarks.harness.processes import wait_until
from dev.examples.ai import LOCALE
from tests.accounts.helpers import request_code
from tests.images.helpers import encode_image
from tests.notes.helpers import build_content, create_note
from tests.notes.live_client import ClientDocument, connect_socket, receive_event, send_operations
from tests.query_log import record_queries

SOCKET_COUNT = 45
REQUEST_COUNT = MAX_CONCURRENT_REQUEST_TRANSACTIONS + 2
REPEATED_DURATIONS = "in 1 day " * 55


@pytest.fixture
def note_id(account):
    return create_note(account)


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


def test_slow_language_requests_do_not_block_another_account(
    monkeypatch, client, account, other_account, note_id
):
    release = Event()
    monkeypatch.setattr(AiService, "find_action_items", lambda *_arguments, **_options: release.wait() and [])
    limiter = client.app.state.language_limiter

    with ThreadPoolExecutor(REQUEST_COUNT) as executor, ExitStack() as stack:
        stack.callback(release.set)
        for _ in range(REQUEST_COUNT):
            executor.submit(account.post, "/notes/action-items", build_note_request(note_id, "Call Ana"))
        wait_until(lambda: limiter.count_requests(account.user.id) == REQUEST_COUNT, "all requests wait")

        assert can_write_and_sync(other_account)
        assert other_account.post("/ai/title-time", {**LOCALE, "title": "Bins"}).status_code == 200


def test_writes_that_wait_for_a_lock_do_not_block_another_account(
    client, runtime, account, other_account, note_id
):
    semaphore = client.app.state.caller_semaphore

    with ThreadPoolExecutor(REQUEST_COUNT) as executor, lock_note(runtime, note_id):
        for _ in range(REQUEST_COUNT):
            executor.submit(account.patch, f"/notes/{note_id}", {"color": "yellow"})
        wait_until(
            lambda: semaphore.count_tasks(f"Bearer {account.token}") == REQUEST_COUNT, "all writes wait"
        )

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


@pytest.mark.parametrize("address", ["+447400123456", "thief@example.com"])
def test_unlocked_phone_is_not_enough_to_replace_an_address(account, senders, address):
    response = account.post("/account/addresses", request_code(account, senders, address))

    assert response.json()["code"] == "confirmation_required"
