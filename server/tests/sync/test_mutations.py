from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from belfry.core.database import run_after_commit
from belfry.planner.tasks import service as task_service
from belfry.planner.tasks.models import Task
from belfry.sync.batches import LONG_QUEUE_REQUEST_COUNT, MAX_REQUEST_COUNT, lock_long_queue
from tests.reminders.helpers import SMS_TO_DAD
from tests.sync.helpers import (
    build_mutation,
    build_request,
    build_task_creation,
    list_task_titles,
    send_mutations,
)

INVALID_REQUEST = build_task_creation("")


@pytest.fixture
def after_service_call(monkeypatch):
    """Call `callback(transaction)` after each call of the task service's function `name`."""

    def patch_service(name, callback):
        original = getattr(task_service, name)

        def call_both(transaction, *arguments):
            original(transaction, *arguments)
            callback(transaction)

        monkeypatch.setattr(task_service, name, call_both)

    return patch_service


def build_parts(count):
    queue_id = str(uuid4())
    return [{"queue_id": queue_id, "index": index, "is_last": index == count - 1} for index in range(count)]


def test_later_request_sees_the_earlier_ones(account):
    task_id = str(uuid4())
    renaming = build_request("patch", f"/tasks/{task_id}", {"title": "Glass"})

    send_mutations(account, build_mutation(build_task_creation("Bins", task_id), renaming))

    assert list_task_titles(account) == ["Glass"]


def test_refused_request_rolls_back_only_its_mutation(account):
    statuses = send_mutations(
        account,
        build_mutation(build_task_creation("First")),
        build_mutation(build_task_creation("Second"), INVALID_REQUEST),
        build_mutation(build_task_creation("Third")),
    )

    assert statuses == [204, 422, 204]
    assert list_task_titles(account) == ["First", "Third"]


def test_result_has_the_error_of_the_per_record_route(account):
    response = account.post("/sync/mutations", {"mutations": [build_mutation(INVALID_REQUEST)]})

    assert response.json()["results"][0]["error"] == account.post("/tasks", INVALID_REQUEST["body"]).json()


def test_constraint_violation_does_not_abort_the_batch(account):
    creation = build_task_creation("Bins")

    statuses = send_mutations(
        account,
        build_mutation(creation),
        build_mutation(creation),
        build_mutation(build_task_creation("Glass")),
    )

    assert statuses == [204, 409, 204]


def test_unexpected_error_fails_only_its_mutation(account, after_service_call):
    task_id = account.create_record("/tasks", title="Bins")
    after_service_call("delete_task", lambda _transaction: 1 / 0)

    statuses = send_mutations(
        account,
        build_mutation(build_request("delete", f"/tasks/{task_id}")),
        build_mutation(build_task_creation("Glass")),
    )

    assert statuses == [500, 204]
    assert list_task_titles(account) == ["Bins", "Glass"]


def test_rolled_back_mutation_leaves_no_entry_in_the_sync_log(account):
    cursor = account.get_sync_page()["cursor"]

    send_mutations(account, build_mutation(build_task_creation("Bins"), INVALID_REQUEST))

    assert account.get_sync_page(cursor)["changes"] == {}


def test_only_applied_mutations_run_their_commit_callbacks(account, after_service_call):
    calls = []
    after_service_call(
        "create_task", lambda transaction: run_after_commit(transaction.session, lambda: calls.append("call"))
    )

    send_mutations(
        account,
        build_mutation(build_task_creation("Bins")),
        build_mutation(build_task_creation("Glass"), INVALID_REQUEST),
    )

    assert calls == ["call"]


def test_replayed_mutation_has_no_effect(account):
    task_id = account.create_record("/tasks", title="First")
    mutation = build_mutation(build_request("patch", f"/tasks/{task_id}", {"title": "Second"}))
    send_mutations(account, mutation)
    account.patch(f"/tasks/{task_id}", {"title": "Third"})

    assert send_mutations(account, mutation) == [204]
    assert list_task_titles(account) == ["Third"]


def test_dependants_of_a_refused_mutation_are_not_applied(account):
    refused = build_mutation(INVALID_REQUEST)
    direct = build_mutation(build_task_creation("Bins"), depends_on=[refused["id"]])
    indirect = build_mutation(build_task_creation("Glass"), depends_on=[direct["id"]])

    assert send_mutations(account, refused, direct, indirect) == [422, 424, 424]
    assert list_task_titles(account) == []


def test_request_that_ignores_a_missing_record_keeps_its_mutation(account):
    deletion = build_request("delete", f"/tasks/{uuid4()}", ignores_missing=True)

    assert send_mutations(account, build_mutation(build_task_creation("Bins"), deletion)) == [204]
    assert list_task_titles(account) == ["Bins"]


def test_record_of_another_account_is_not_found(account, other_account):
    task_id = account.create_record("/tasks", title="Bins")

    assert send_mutations(other_account, build_mutation(build_request("delete", f"/tasks/{task_id}"))) == [
        404
    ]


@pytest.mark.parametrize("url", ["/sync/mutations", "/auth/request", "/exports", "/ack/token", "/unknown"])
def test_route_outside_the_write_queue_is_refused(account, url):
    response = account.post("/sync/mutations", {"mutations": [build_mutation(build_request("post", url))]})

    assert response.json()["results"][0]["error"]["code"] == "invalid_route"


def test_batch_with_too_many_requests_is_refused(account):
    mutations = [build_mutation(*[INVALID_REQUEST] * MAX_REQUEST_COUNT), build_mutation(INVALID_REQUEST)]

    assert account.post("/sync/mutations", {"mutations": mutations}).json()["code"] == "too_long"


def test_second_long_queue_of_an_account_is_told_to_retry(account, runtime):
    mutation = build_mutation(*[INVALID_REQUEST] * LONG_QUEUE_REQUEST_COUNT)

    with runtime.begin_transaction() as transaction:
        lock_long_queue(transaction, account.user.id)

        assert account.post("/sync/mutations", {"mutations": [mutation]}).status_code == 503


def test_deadlocked_batch_is_repeated(account, after_service_call):
    paths = [f"/tasks/{account.create_record('/tasks', title=title)}" for title in ("Bins", "Glass")]
    barriers = [Barrier(2)] * 2
    after_service_call("update_task", lambda _transaction: barriers and barriers.pop().wait())
    mutations = [
        build_mutation(*(build_request("patch", path, {"title": "Paper"}) for path in ordered_paths))
        for ordered_paths in (paths, reversed(paths))
    ]

    with ThreadPoolExecutor() as executor:
        assert list(executor.map(lambda mutation: send_mutations(account, mutation), mutations)) == [
            [204],
            [204],
        ]


def test_offline_queue_sends_only_the_final_state_of_its_reminders(
    account, reminder_body, delivery_driver, clock
):
    bodies = [reminder_body | {"id": str(uuid4())} for _ in range(3)]
    moved_path, deleted_path, done_path = (f"/reminders/{body['id']}" for body in bodies)
    requests = [
        *(build_request("post", "/reminders", body) for body in bodies),
        build_request("patch", moved_path, {"due_at": "2027-01-08T15:00:00Z"}),
        build_request("delete", deleted_path),
        build_request("post", f"{done_path}/acknowledge", {"local_date": "2027-01-08", "slot": 0}),
    ]
    clock.advance_time(minutes=30)

    send_mutations(account, *map(build_mutation, requests))

    delivery_driver.expect_messages("09:30")
    delivery_driver.expect_messages("15:00", SMS_TO_DAD)


def test_mutation_is_invisible_until_its_batch_commits(account, runtime, after_service_call):
    visible_counts = []

    def count_visible_tasks(_transaction):
        with runtime.begin_transaction() as other_transaction:
            visible_counts.append(other_transaction.session.scalar(select(func.count(Task.id))))

    after_service_call("create_task", count_visible_tasks)

    send_mutations(
        account, build_mutation(build_task_creation("Bins")), build_mutation(build_task_creation("Glass"))
    )

    assert visible_counts == [0, 0]


def test_reminder_that_a_later_part_deletes_is_never_sent(account, reminder_body, delivery_driver):
    first_part, last_part = build_parts(2)
    deletion = build_mutation(build_request("delete", f"/reminders/{reminder_body['id']}"))

    send_mutations(
        account, build_mutation(build_request("post", "/reminders", reminder_body)), part=first_part
    )
    delivery_driver.expect_messages("09:00")
    assert send_mutations(account, deletion, part=last_part) == [204, 204]
    delivery_driver.expect_messages("09:01")


def test_queue_with_a_missing_part_is_refused(account):
    first_part, _missing_part, last_part = build_parts(3)
    send_mutations(account, build_mutation(build_task_creation("Bins")), part=first_part)

    response = account.post("/sync/mutations", {"mutations": [], "part": last_part})

    assert response.json()["code"] == "missing_part"
    assert list_task_titles(account) == []
