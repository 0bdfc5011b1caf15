import pytest
from sqlalchemy import delete, select

from belfry.accounts.models import User
from belfry.errors import ConflictError
from belfry.expenses.categories import DEFAULT_CATEGORIES
from belfry.spaces.members import anonymize_user_members
from belfry.spaces.models import Space
from tests.space_client import SpaceClient


@pytest.fixture
def flat(account):
    return SpaceClient.create_shared_space(account)


@pytest.fixture
def jonas(flat, runtime, other_account):
    return flat.add_account(runtime, other_account)


def test_new_account_has_a_personal_space_with_the_default_categories(account):
    categories = SpaceClient.open_personal_space(account).list_records("categories")

    assert {category["name"] for category in categories} == set(DEFAULT_CATEGORIES)


def test_personal_space_cannot_be_left(account):
    personal = SpaceClient.open_personal_space(account)

    assert personal.deactivate_member(personal.member_id).json()["code"] == "personal_space"


def test_joining_syncs_the_history(flat, runtime, other_account):
    expense_id = flat.create_expense(1000)

    assert flat.add_account(runtime, other_account).get_expense(expense_id)["amount"] == 1000


def test_claimed_member_keeps_its_id(flat, runtime, other_account):
    member_id = flat.create_member("Jo")

    assert flat.add_account(runtime, other_account, member_id).member_id == member_id


def test_member_with_an_account_cannot_be_claimed(flat, runtime, other_account):
    with pytest.raises(ConflictError):
        flat.add_account(runtime, other_account, flat.member_id)


def test_removal_deletes_the_space_from_the_device(flat, jonas, other_account):
    expense_id = flat.create_expense(1000)
    cursor = other_account.get_sync_page()["cursor"]

    flat.deactivate_member(jonas.member_id)

    changes = other_account.get_sync_page(cursor)["changes"]
    assert (changes["spaces"]["deleted_ids"], changes["expenses"]["deleted_ids"]) == ([flat.id], [expense_id])


def test_removed_member_cannot_write(flat, jonas):
    flat.deactivate_member(jonas.member_id)

    assert jonas.post_expense(1000).status_code == 404


def test_member_who_left_cannot_be_reactivated_by_another(account, jonas):
    jonas.deactivate_member(jonas.member_id)

    assert account.patch(f"/space-members/{jonas.member_id}", {"is_active": True}).status_code == 403


def test_rejoining_restores_the_same_member(flat, jonas, runtime, other_account):
    jonas.deactivate_member(jonas.member_id)

    assert flat.add_account(runtime, other_account).member_id == jonas.member_id


def test_last_account_to_leave_deletes_the_space(flat, runtime):
    flat.create_expense(1000, shared_with=[flat.create_member("Priya")])

    flat.deactivate_member(flat.member_id)

    with runtime.begin_transaction() as transaction:
        assert transaction.session.scalars(select(Space.name)).all() == ["Personal"]


def test_account_name_change_reaches_the_other_members(flat, jonas, other_account):
    other_account.patch("/account", {"name": "Jonas B"})

    assert flat.find_record("space_members", id=jonas.member_id)["name"] == "Jonas B"


def test_expenses_of_a_deleted_account_stay_under_a_former_member(flat, jonas, runtime, other_account):
    expense_id = jonas.create_expense(1000, shared_with=[flat.member_id])

    with runtime.begin_transaction() as transaction:
        anonymize_user_members(transaction, other_account.user.id)
        transaction.session.execute(delete(User).where(User.id == other_account.user.id))

    [payment] = flat.get_expense(expense_id)["payments"]
    payer = flat.find_record("space_members", id=payment["member_id"])
    assert (payer["name"], payer["user_id"], payer["is_active"]) == ("Former member", None, False)
