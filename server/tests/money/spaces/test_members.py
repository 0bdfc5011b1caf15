from datetime import datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from belfry.accounts.models import User
from belfry.core.errors import ConflictError
from belfry.money.expenses.categories import DEFAULT_CATEGORIES
from belfry.money.spaces.members import anonymize_user_members
from belfry.money.spaces.models import Space
from tests.space_client import SpaceClient
from tests.sync.helpers import build_mutation, build_request, send_mutations


def test_new_account_has_a_personal_space_with_the_default_categories(account):
    categories = SpaceClient.open_personal_space(account).list_records("categories")

    assert {category["name"] for category in categories} == set(DEFAULT_CATEGORIES)


def test_personal_space_cannot_be_left(account):
    personal_space = SpaceClient.open_personal_space(account)

    assert personal_space.deactivate_member(personal_space.member_id).json()["code"] == "personal_space"


def test_joining_syncs_the_history(shared_space, runtime, other_account):
    expense_id = shared_space.create_expense(1000)

    assert shared_space.add_account(runtime, other_account).get_expense(expense_id)["amount"] == 1000


def test_claimed_member_keeps_its_id(shared_space, runtime, other_account):
    member_id = shared_space.create_member("Jo")

    assert shared_space.add_account(runtime, other_account, member_id).member_id == member_id


def test_member_with_an_account_cannot_be_claimed(shared_space, runtime, other_account):
    with pytest.raises(ConflictError):
        shared_space.add_account(runtime, other_account, shared_space.member_id)


def test_removal_deletes_the_space_from_the_device(shared_space, jonas, other_account):
    expense_id = shared_space.create_expense(1000)
    cursor = other_account.get_sync_page()["cursor"]

    shared_space.deactivate_member(jonas.member_id)

    changes = other_account.get_sync_page(cursor)["changes"]
    assert (changes["spaces"]["deleted_ids"], changes["expenses"]["deleted_ids"]) == (
        [shared_space.id],
        [expense_id],
    )


def test_removed_member_cannot_write(shared_space, jonas):
    shared_space.deactivate_member(jonas.member_id)

    assert jonas.post_expense(1000).status_code == 404


def test_member_who_left_cannot_be_reactivated_by_another(account, jonas):
    jonas.deactivate_member(jonas.member_id)

    assert account.patch(f"/space-members/{jonas.member_id}", {"is_active": True}).status_code == 403


def test_rejoining_restores_the_same_member(shared_space, jonas, runtime, other_account):
    jonas.deactivate_member(jonas.member_id)

    assert shared_space.add_account(runtime, other_account).member_id == jonas.member_id


def test_last_account_to_leave_deletes_the_space(shared_space, runtime):
    shared_space.create_expense(1000, shared_with=[shared_space.create_member("Priya")])

    shared_space.deactivate_member(shared_space.member_id)

    with runtime.begin_transaction() as transaction:
        assert transaction.session.scalars(select(Space.name)).all() == ["Personal"]


def test_account_name_change_reaches_the_other_members(shared_space, jonas, other_account):
    other_account.patch("/account", {"name": "Jonas B"})

    assert shared_space.find_record("space_members", id=jonas.member_id)["name"] == "Jonas B"


def test_expenses_of_a_deleted_account_stay_under_a_former_member(
    shared_space, jonas, runtime, other_account
):
    expense_id = jonas.create_expense(1000, shared_with=[shared_space.member_id])

    with runtime.begin_transaction() as transaction:
        anonymize_user_members(transaction, other_account.user.id)
        transaction.session.execute(delete(User).where(User.id == other_account.user.id))

    [payment] = shared_space.get_expense(expense_id)["payments"]
    payer = shared_space.find_record("space_members", id=payment["member_id"])
    assert (payer["name"], payer["user_id"], payer["is_active"]) == ("Former member", None, False)


def test_activities_of_one_batch_keep_their_order(account, shared_space):
    bodies = [{"id": str(uuid4()), "space_id": shared_space.id, "name": name} for name in ("Ann", "Ben")]

    send_mutations(
        account, *(build_mutation(build_request("post", "/space-members", body)) for body in bodies)
    )

    first, second = (shared_space.find_record("space_activities", member_ids=[body["id"]]) for body in bodies)
    assert datetime.fromisoformat(first["created_at"]) < datetime.fromisoformat(second["created_at"])
