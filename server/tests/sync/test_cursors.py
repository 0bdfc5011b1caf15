from contextlib import contextmanager

import pytest

from belfry.account_data.retention import delete_old_tombstones
from dev.databases import delete_all_rows
from tests.tables import dump_tables, load_tables


@contextmanager
def restore_database_afterwards(runtime):
    backup = dump_tables(runtime.engine)
    yield
    delete_all_rows(runtime.engine)
    load_tables(runtime.engine, backup)


def create_tombstone(account):
    account.delete(f"/tasks/{account.create_record('/tasks', title='Bins')}")


def get_status(account, cursor):
    return account.get("/sync", cursor=cursor).status_code


@pytest.mark.parametrize("cursor", ["166", "", f"{'0' * 32}.1", f"{'0' * 32}.{10**30}"])
def test_cursor_without_a_known_epoch_is_refused(account, cursor):
    assert account.get("/sync", cursor=cursor).json()["code"] == "invalid_cursor"


def test_cursor_of_another_account_is_refused(account, other_account):
    assert get_status(other_account, account.get_sync_page()["cursor"]) == 409


def test_cursor_from_after_a_restored_backup_is_refused(account, runtime):
    cursor = account.get_sync_page()["cursor"]
    with restore_database_afterwards(runtime):
        account.create_record("/tasks", title="Lost")
        cursor = account.get_sync_page(cursor)["cursor"]

    for title in ("First", "Second", "Third"):
        account.create_record("/tasks", title=title)
    account.get_sync_page()

    assert get_status(account, cursor) == 409


def test_cursor_from_before_a_restored_backup_stays_valid(account, runtime):
    cursor = account.get_sync_page()["cursor"]
    with restore_database_afterwards(runtime):
        account.create_record("/tasks", title="Lost")

    assert get_status(account, cursor) == 200


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
def test_tombstone_is_pruned_after_90_days(account, runtime, clock, days, expected_count):
    account.create_record("/tasks", title="Glass")
    create_tombstone(account)
    clock.advance_time(days=days)

    delete_old_tombstones(runtime)

    changes = account.get_sync_page()["changes"]["tasks"]
    assert (len(changes["records"]), len(changes["deleted_ids"])) == (1, expected_count)


def test_only_a_cursor_before_a_pruned_tombstone_is_refused(account, runtime, clock):
    earlier_cursor = account.get_sync_page()["cursor"]
    create_tombstone(account)
    clock.advance_time(days=91)
    later_cursor = account.get_sync_page(earlier_cursor)["cursor"]

    delete_old_tombstones(runtime)

    assert (get_status(account, earlier_cursor), get_status(account, later_cursor)) == (409, 200)
