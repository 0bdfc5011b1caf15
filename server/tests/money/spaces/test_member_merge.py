from uuid import UUID

import pytest

from belfry.money.debt_reminders.debts import load_balances
from tests.query_log import record_queries
from tests.sync.helpers import send_undoable_request


@pytest.fixture
def placeholder_id(shared_space):
    return shared_space.create_member("Jonas")


@pytest.fixture
def merge_members(other_account, jonas, placeholder_id):
    def post_merge(source_id=placeholder_id, target_id=jonas.member_id):
        return other_account.post(f"/space-members/{source_id}/merge", {"target_member_id": target_id})

    return post_merge


def test_placeholder_disappears_for_the_other_members(account, placeholder_id, merge_members):
    cursor = account.get_sync_page()["cursor"]

    merge_members()

    assert account.get_sync_page(cursor)["changes"]["space_members"]["deleted_ids"] == [placeholder_id]


def test_balances_are_added(account, runtime, shared_space, jonas, placeholder_id, merge_members):
    shared_space.create_expense(10000, shared_with=[placeholder_id, jonas.member_id])
    shared_space.create_expense(500, payments=[{"member_id": placeholder_id, "amount": 500}])
    for recipient_id in (shared_space.member_id, jonas.member_id):
        account.create_record(
            "/settlements",
            space_id=shared_space.id,
            from_member_id=placeholder_id,
            to_member_id=recipient_id,
            amount=1000,
            date="2027-01-08",
        )

    merge_members()

    with runtime.begin_transaction() as transaction:
        balances = load_balances(transaction.session, UUID(shared_space.id))
    assert balances == {shared_space.member_id: 5166, jonas.member_id: -5166}


def test_all_expenses_are_updated_in_one_batch(runtime, shared_space, placeholder_id, merge_members):
    shared_space.create_expense(1000, shared_with=[placeholder_id])
    shared_space.create_expense(500, payments=[{"member_id": placeholder_id, "amount": 500}])

    with record_queries(runtime) as statements:
        merge_members()

    assert sum(statement.startswith("UPDATE expenses") for statement in statements) == 1


def test_equal_split_of_both_entries_becomes_two_shares(shared_space, jonas, placeholder_id, merge_members):
    expense_id = shared_space.create_expense(9000, shared_with=[placeholder_id, jonas.member_id])

    merge_members()

    expense = shared_space.get_expense(expense_id)
    assert (expense["split_mode"], [share["weight"] for share in expense["shares"]]) == ("shares", [1, 2])


def test_bill_names_the_remaining_member_once(account, shared_space, jonas, placeholder_id, merge_members):
    shares = [{"member_id": member_id, "weight": 1} for member_id in (placeholder_id, jonas.member_id)]
    bill_id = shared_space.create_bill(payer_member_id=placeholder_id, shares=shares)

    merge_members()

    bill = account.get_record("bills", bill_id)
    assert (bill["payer_member_id"], bill["shares"]) == (jonas.member_id, shares[1:])


def test_queued_expense_of_the_placeholder_goes_to_the_member(
    shared_space, jonas, placeholder_id, merge_members
):
    merge_members()

    expense_id = shared_space.create_expense(9000, shared_with=[placeholder_id, jonas.member_id])

    shares = shared_space.get_expense(expense_id)["shares"]
    assert {share["member_id"]: share["amount"] for share in shares} == {
        shared_space.member_id: 3000,
        jonas.member_id: 6000,
    }


def test_queued_repayment_of_the_placeholder_goes_to_the_member(
    account, shared_space, jonas, placeholder_id, merge_members
):
    merge_members()

    settlement_id = account.create_record(
        "/settlements",
        space_id=shared_space.id,
        from_member_id=placeholder_id,
        to_member_id=shared_space.member_id,
        amount=1000,
        date="2027-01-08",
    )

    assert account.get_record("settlements", settlement_id)["from_member_id"] == jonas.member_id


def test_queued_bill_follows_two_merges(account, shared_space, jonas, placeholder_id, merge_members):
    first_id = shared_space.create_member("Jonas K")
    merge_members(source_id=first_id, target_id=placeholder_id)
    merge_members()

    bill_id = shared_space.create_bill(payer_member_id=first_id)

    assert account.get_record("bills", bill_id)["payer_member_id"] == jonas.member_id


def test_undo_cannot_restore_an_expense_of_the_placeholder(
    account, shared_space, placeholder_id, merge_members
):
    expense_id = shared_space.create_expense(9000, shared_with=[placeholder_id])
    undo_path = send_undoable_request(account, "delete", f"/expenses/{expense_id}")

    merge_members()

    assert account.post(undo_path).json()["code"] == "undo_conflict"


def test_member_with_an_account_cannot_be_merged_away(shared_space, merge_members):
    assert merge_members(source_id=shared_space.member_id).json()["code"] == "member_has_account"


def test_target_must_be_in_the_same_space(personal_space, merge_members):
    assert merge_members(target_id=personal_space.member_id).status_code == 404
