from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from belfry.core.protocols.push_sender import NotificationKind
from tests.space_client import SpaceClient


@pytest.fixture
def target_space(account):
    return SpaceClient.create_shared_space(account, name="Lisbon")


@pytest.fixture
def expense_id(shared_space, jonas):
    """Jonas paid 60.00 for himself and Maya."""
    category_id = jonas.find_record("categories", name="Dining")["id"]
    return jonas.create_expense(6000, shared_with=[shared_space.member_id], category_id=category_id)


def move_expense(target_space, expense_id, **cost_fields):
    cost = target_space.build_cost(
        6000, space_id=target_space.id, base_version=expense_id, version=str(uuid4()), **cost_fields
    )
    return target_space.account.patch(f"/expenses/{expense_id}", {"cost": cost})


def list_space_ids(account):
    return [expense["space_id"] for expense in account.list_records("expenses")]


def list_move_notices(push_sender):
    return [
        (message.owner_id, message.body)
        for message in push_sender.messages
        if message.kind is NotificationKind.SHARING
    ]


def test_move_keeps_the_id(account, target_space, expense_id):
    move_expense(target_space, expense_id)

    [expense] = account.list_records("expenses")
    assert (expense["id"], expense["space_id"]) == (expense_id, target_space.id)


def test_move_clears_the_category_of_the_previous_space(target_space, expense_id):
    move_expense(target_space, expense_id)

    assert target_space.get_expense(expense_id)["category_id"] is None


def test_one_of_two_simultaneous_moves_applies(account, target_space, personal_space, expense_id):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(move_expense, [target_space, personal_space], [expense_id] * 2))

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(account.list_records("expenses")) == 1


def test_move_does_not_revert_a_correction(jonas, target_space, expense_id):
    jonas.update_amount(expense_id, 9000)

    assert move_expense(target_space, expense_id).json()["code"] == "expense_conflict"
    assert jonas.get_expense(expense_id)["amount"] == 9000


def test_move_to_a_space_that_removed_the_user_changes_nothing(
    runtime, other_account, shared_space, target_space, expense_id
):
    former_member = target_space.add_account(runtime, other_account)
    target_space.deactivate_member(former_member.member_id)

    assert move_expense(former_member, expense_id).status_code == 404
    assert list_space_ids(other_account) == [shared_space.id]


def test_move_refuses_members_of_the_previous_space(jonas, target_space, expense_id):
    assert move_expense(target_space, expense_id, shared_with=[jonas.member_id]).status_code == 404


def test_member_outside_the_target_space_gets_a_tombstone(other_account, target_space, expense_id):
    cursor = other_account.get_sync_page()["cursor"]

    move_expense(target_space, expense_id)

    assert other_account.get_sync_page(cursor)["changes"]["expenses"]["deleted_ids"] == [expense_id]


def test_move_is_logged_in_both_spaces(shared_space, target_space, expense_id):
    move_expense(target_space, expense_id)

    assert shared_space.find_record("space_activities", kind="expense_moved_out")["record_id"] == expense_id
    assert target_space.find_record("space_activities", kind="expense_moved_in")["record_id"] == expense_id


def test_participant_outside_the_target_space_is_told_without_its_name(
    push_sender, other_account, target_space, expense_id
):
    move_expense(target_space, expense_id)

    assert list_move_notices(push_sender) == [
        (other_account.user.id, "It no longer counts towards your balance in Flat 4B.")
    ]


def test_participant_in_both_spaces_is_told_once(
    runtime, push_sender, other_account, target_space, expense_id
):
    member_id = target_space.add_account(runtime, other_account).member_id

    move_expense(target_space, expense_id, shared_with=[member_id])

    assert list_move_notices(push_sender) == [
        (other_account.user.id, "It now counts in Lisbon instead of Flat 4B.")
    ]
