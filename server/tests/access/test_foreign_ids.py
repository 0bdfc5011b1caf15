"""Sends every example as an outsider, with ids of the owner's records in the path and the body."""

import json
from contextlib import contextmanager
from dataclasses import replace
from io import BytesIO
from itertools import combinations
from unittest.mock import ANY
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.examples.catalogue import SESSION_EXAMPLES
from dev.examples.example import Example
from dev.examples.sample_records import CREATING_EXAMPLES
from tests.access.helpers import list_synced_records

PRIVATE_COPY_ROUTE = "POST /notes/{note_id}/edits"
"""Keeps the text of an edit to an unreadable note as a new note of the caller."""


def list_id_placeholders(example):
    """Return the placeholders that name an existing record."""
    return [name for name in example.list_placeholders() if name.endswith("_id") and name != "new_id"]


EXAMPLES_WITH_IDS = [example for example in SESSION_EXAMPLES if list_id_placeholders(example)]
EXAMPLES_WITHOUT_IDS = [example for example in SESSION_EXAMPLES if not list_id_placeholders(example)]


@pytest.fixture
def foreign_ids(owner):
    names = [name for example in EXAMPLES_WITH_IDS for name in list_id_placeholders(example)]
    return {name: owner.get_value(name) for name in [*names, *CREATING_EXAMPLES]}


def read_account_data(account):
    """Return the files of the data export, which has the account's rows of every table."""
    content = account.send_example(Example("GET", "/account/data")).raise_for_status().content
    with ZipFile(BytesIO(content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def collect_ids(records):
    return {record["id"] for record in records if "id" in record}


def collect_exported_ids(files):
    return collect_ids(row for name in files if name.endswith(".json") for row in json.loads(files[name]))


@contextmanager
def assert_isolation(owner, outsider):
    """Fail if the block changes a row of `owner`, or makes one readable for `outsider`."""
    owner_data = read_account_data(owner)
    yield
    assert read_account_data(owner) == owner_data
    readable_ids = collect_ids(list_synced_records(outsider)) | collect_exported_ids(
        read_account_data(outsider)
    )
    assert readable_ids & collect_exported_ids(owner_data) == set()


def get_outcome(account, example, record_ids):
    response = account.start_new_session().send_example(example, **record_ids)
    return response.status_code, response.json()["code"] if response.is_error else response.content


def test_foreign_id_is_treated_as_unknown(owner, outsider, foreign_ids, subtests):
    with assert_isolation(owner, outsider):
        for example in EXAMPLES_WITH_IDS:
            placeholders = list_id_placeholders(example)
            # All ids together, then each one among the outsider's own, so that no check hides a missing one.
            for names in dict.fromkeys([tuple(placeholders), *combinations(placeholders, 1)]):
                with subtests.test(example.route, foreign=", ".join(names)):
                    outcome = get_outcome(outsider, example, {name: foreign_ids[name] for name in names})

                    assert outcome == get_outcome(outsider, example, {name: str(uuid4()) for name in names})


def test_foreign_id_in_a_path_is_not_found(outsider, foreign_ids, subtests):
    for example in EXAMPLES_WITH_IDS:
        has_path_id = any(f"{{{name}}}" in example.path for name in foreign_ids)
        if has_path_id and example.route != PRIVATE_COPY_ROUTE:
            with subtests.test(example.route):
                assert outsider.send_example(example, **foreign_ids).status_code == 404


def test_record_cannot_be_created_with_a_foreign_id(owner, outsider, foreign_ids, subtests):
    with assert_isolation(owner, outsider):
        for placeholder, example in CREATING_EXAMPLES.items():
            with subtests.test(example.route):
                assert outsider.send_example(example, new_id=foreign_ids[placeholder]).status_code == 409


@pytest.mark.parametrize(
    ("route", "placeholder", "build_fields"),
    [
        ("POST /spaces", "member_id", lambda record_id: {"member_id": record_id}),
        ("POST /account/channel-tests", "reminder_id", lambda record_id: {"reminder_id": record_id}),
        (
            "POST /tasks/{task_id}/complete",
            "task_id",
            lambda record_id: {"next_task": {"id": record_id, "title": "Bins"}},
        ),
    ],
)
def test_secondary_record_cannot_be_created_with_a_foreign_id(
    owner, outsider, route, placeholder, build_fields
):
    [example] = [example for example in SESSION_EXAMPLES if example.route == route]
    fields = build_fields(owner.get_value(placeholder))

    with assert_isolation(owner, outsider):
        assert outsider.send_example(replace(example, literal_fields=fields)).status_code == 409


def test_route_without_ids_returns_no_foreign_record(outsider, foreign_ids, subtests):
    for example in EXAMPLES_WITHOUT_IDS:
        with subtests.test(example.route):
            response = outsider.start_new_session().send_example(example).raise_for_status()

            assert [name for name, record_id in foreign_ids.items() if record_id in response.text] == []


@pytest.mark.usefixtures("foreign_ids")
def test_routes_without_ids_change_no_foreign_record(owner, outsider):
    owner_data = read_account_data(owner)

    for example in EXAMPLES_WITHOUT_IDS:
        outsider.start_new_session().send_example(example).raise_for_status()

    # Deleting a former member's account anonymizes their member record and the invitations they accepted.
    assert read_account_data(owner) == owner_data | {"space_members.json": ANY, "invitations.json": ANY}


def test_reopening_keeps_a_foreign_task_with_the_id_of_the_deleted_successor(account, other_account):
    task_id, successor = (
        other_account.create_record("/tasks", title="Bins"),
        {"id": str(uuid4()), "title": "Bins"},
    )
    other_account.post(
        f"/tasks/{task_id}/complete", {"done_at": "2027-01-08T09:00:00Z", "next_task": successor}
    )
    other_account.delete(f"/tasks/{successor['id']}")
    account.post("/tasks", successor)

    assert other_account.post(f"/tasks/{task_id}/reopen").status_code == 204

    assert collect_ids(account.list_records("tasks")) == {successor["id"]}
