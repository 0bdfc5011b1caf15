"""Each test makes another transaction interfere just before the request's transaction flushes."""

from uuid import uuid4

import pytest
from sqlalchemy import delete, event, text
from sqlalchemy.orm import Session

from belfry.accounts.models import User

RAISE_DEADLOCK = text("DO $$ BEGIN RAISE deadlock_detected; END $$")
TASK = {"id": str(uuid4()), "title": "Water the plants"}


@pytest.fixture
def run_before_flush(runtime):
    statements = []

    def execute_statements(*_arguments):
        while statements:
            with runtime.engine.begin() as connection:
                connection.execute(statements.pop())

    event.listen(Session, "before_flush", execute_statements)
    yield statements.append
    event.remove(Session, "before_flush", execute_statements)


def test_insert_that_references_a_deleted_record_is_a_conflict(account, run_before_flush):
    run_before_flush(delete(User))

    response = account.post("/tasks", TASK)

    assert (response.status_code, response.json()["code"]) == (409, "not_found")


def test_update_of_a_deleted_record_is_a_conflict(account, run_before_flush):
    run_before_flush(delete(User))

    response = account.patch("/account", {"time_zone": "Asia/Tokyo"})

    assert (response.status_code, response.json()["code"]) == (409, "not_found")


def test_write_can_be_repeated_after_a_deadlock(account, run_before_flush):
    headers = {"Mutation-Id": str(uuid4())}
    run_before_flush(RAISE_DEADLOCK)

    statuses = [account.post("/tasks", TASK, headers=headers).status_code for _ in range(2)]

    assert statuses == [503, 204]
    assert len(account.list_records("tasks")) == 1
