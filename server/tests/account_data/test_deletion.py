import pytest
from sqlalchemy import select

from belfry.account_data import deletion
from belfry.account_data.retention import delete_old_messages
from belfry.accounts.models import User
from belfry.core.database import Base
from belfry.exports.jobs import delete_expired_exports
from belfry.images.jobs import delete_unused_images
from tests.accounts.helpers import list_populated_tables, request_code
from tests.notes.helpers import create_note, share_note
from tests.query_log import record_queries
from tests.space_client import SpaceClient

TABLES_WITHOUT_ACCOUNT_DATA = {"daily_rates"}


@pytest.fixture
def delete_account(senders):
    def post_deletion(account):
        response = account.post("/account/deletion", request_code(account, senders, account.user.email))
        assert response.status_code == 204, response.text

    return post_deletion


def run_clean_up_for_30_days(runtime):
    for _ in range(30):
        delete_unused_images(runtime)
        delete_expired_exports(runtime)
        delete_old_messages(runtime)
        runtime.clock.advance_time(days=1)


def list_stored_files(tmp_path):
    return [path for path in (tmp_path / "storage").rglob("*") if path.is_file()]


def list_tables_that_identify(runtime, user):
    with runtime.engine.connect() as connection:
        return {
            name
            for name, table in Base.metadata.tables.items()
            for row in connection.execute(select(table))
            if any(identifier in str(tuple(row)) for identifier in (str(user.id), user.name, *user.addresses))
        }


def test_populated_account_has_a_row_in_every_table(runtime, populated_account):
    assert list_populated_tables(runtime) >= set(Base.metadata.tables) - TABLES_WITHOUT_ACCOUNT_DATA


def test_no_row_identifies_a_deleted_account(runtime, populated_account, delete_account):
    delete_account(populated_account)

    assert list_tables_that_identify(runtime, populated_account.user) == set()


def test_no_row_remains_once_the_seeded_collaborators_are_deleted_too(
    runtime, populated_account, delete_account
):
    delete_account(populated_account)
    with runtime.begin_transaction() as transaction:
        for user in transaction.session.scalars(select(User)).all():
            deletion.delete_account(transaction, user)

    run_clean_up_for_30_days(runtime)

    assert list_populated_tables(runtime) <= TABLES_WITHOUT_ACCOUNT_DATA


def test_no_file_remains_after_30_days(runtime, populated_account, delete_account, tmp_path):
    assert list_stored_files(tmp_path)

    delete_account(populated_account)
    run_clean_up_for_30_days(runtime)

    assert list_stored_files(tmp_path) == []


def test_deletion_needs_a_fresh_code(account, senders, clock):
    submission = request_code(account, senders, account.user.email)
    clock.advance_time(minutes=11)

    assert account.post("/account/deletion", submission).json()["code"] == "expired_code"
    assert account.list_records("users")


def test_code_for_a_foreign_address_does_not_delete(account, senders):
    response = account.post("/account/deletion", request_code(account, senders, "other@example.com"))

    assert response.json()["code"] == "foreign_address"
    assert account.list_records("users")


def test_token_reports_the_deletion(account, delete_account):
    delete_account(account)

    response = account.get("/sync")
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_escalation_stops_at_once(account, delivery_driver, senders, delete_account):
    account.create_record(
        "/reminders",
        title="Tablets",
        due_at="2027-01-08T09:05:00Z",
        time_zone="UTC",
        channels=["sms", "voice"],
    )
    delivery_driver.expect_messages("09:05", ("sms", account.user.phone))

    delete_account(account)

    senders["email"].messages.clear()
    assert delivery_driver.run_at("09:15") == []


def test_address_signs_up_again_as_a_new_account(client, account, senders, delete_account):
    delete_account(account)

    user = client.post("/auth/verify", json=request_code(account, senders, account.user.email)).json()["user"]

    assert (user["email"], user["name"]) == (account.user.email, None)


def test_shared_expense_stays_under_former_member(
    runtime, account, other_account, shared_space, delete_account
):
    flatmate = shared_space.add_account(runtime, other_account)
    expense_id = shared_space.create_expense(3000, shared_with=[flatmate.member_id])
    expected_expense = flatmate.get_expense(expense_id)

    delete_account(account)

    assert flatmate.get_expense(expense_id) == expected_expense
    assert flatmate.find_record("space_members", id=shared_space.member_id)["name"] == "Former member"


def test_shared_bill_stays_with_the_other_members(
    runtime, account, other_account, shared_space, delete_account
):
    shared_space.add_account(runtime, other_account)
    bill_id = shared_space.create_bill(payer_member_id=shared_space.member_id)

    delete_account(account)

    assert [bill["id"] for bill in other_account.list_records("bills")] == [bill_id]


def test_collaborator_gets_a_tombstone_for_an_owned_note(runtime, account, other_account, delete_account):
    note_id = create_note(account, "Bread")
    share_note(runtime, note_id, other_account)
    cursor = other_account.get_sync_page()["cursor"]

    delete_account(account)

    assert other_account.get_sync_page(cursor)["changes"]["notes"]["deleted_ids"] == [note_id]


def test_note_owner_syncs_the_loss_of_a_collaborator(runtime, account, other_account, delete_account):
    share_note(runtime, create_note(other_account, "Bread"), account)
    cursor = other_account.get_sync_page()["cursor"]

    delete_account(account)

    [note] = other_account.get_sync_page(cursor)["changes"]["notes"]["records"]
    assert note["collaborators"] == []


def test_accepted_invitation_stays_used_without_the_user_id(
    runtime, account, other_account, shared_space, delete_account
):
    url = account.post("/invitations", {"target_kind": "space", "target_id": shared_space.id}).json()["url"]
    other_account.post(f"{url}/accept", {})

    delete_account(other_account)

    assert account.list_records("invitations")[0]["acceptance_count"] == 1
    assert list_tables_that_identify(runtime, other_account.user) == set()


def test_query_count_does_not_grow_with_the_shared_spaces_and_notes(
    runtime, create_account, other_account, delete_account
):
    def count_deletion_queries(account, record_count):
        for _ in range(record_count):
            SpaceClient.create_shared_space(account)
            SpaceClient.create_shared_space(account).add_account(runtime, other_account)
            share_note(runtime, create_note(account), other_account)
            share_note(runtime, create_note(other_account), account)
        with record_queries(runtime) as statements:
            delete_account(account)
        return len(statements)

    small_account_count = count_deletion_queries(create_account("Ana"), record_count=2)

    assert count_deletion_queries(create_account("Sam"), record_count=5) == small_account_count
