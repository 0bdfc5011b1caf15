from uuid import uuid4

import pytest

from tests.sync.helpers import build_mutation, build_request, send_mutations, send_undoable_request
from tests.vectors import load_test_vectors

DUPLICATE_VECTORS = load_test_vectors("duplicate-settlements")


@pytest.fixture
def fields(shared_space, jonas):
    return {
        "from_member_id": jonas.member_id,
        "to_member_id": shared_space.member_id,
        "amount": 3000,
        "date": "2027-01-08",
    }


@pytest.fixture
def settlement_id(account, shared_space, fields):
    return account.create_record("/settlements", space_id=shared_space.id, **fields)


@pytest.fixture
def correct_amount(settlement_id, fields):
    def _correct_amount(space, amount):
        body = fields | {"amount": amount, "base_version": settlement_id, "version": str(uuid4())}
        return space.account.patch(f"/settlements/{settlement_id}", body)

    return _correct_amount


def post_settlement(space, fields):
    return space.account.post("/settlements", {"id": str(uuid4()), "space_id": space.id, **fields})


def list_amounts(space):
    return [settlement["amount"] for settlement in space.list_records("settlements")]


def test_correction_keeps_the_id(shared_space, settlement_id, correct_amount):
    correct_amount(shared_space, 2500)

    [settlement] = shared_space.list_records("settlements")
    assert (settlement["id"], settlement["amount"]) == (settlement_id, 2500)


def test_correction_is_logged_with_both_amounts(shared_space, correct_amount):
    correct_amount(shared_space, 2500)

    entry = shared_space.find_record("space_activities", kind="settlement_updated")
    assert (entry["previous_amount"], entry["amount"]) == (3000, 2500)


def test_second_correction_of_one_version_is_a_conflict(shared_space, jonas, correct_amount):
    correct_amount(shared_space, 2500)

    assert correct_amount(jonas, 2000).json()["code"] == "settlement_conflict"
    assert list_amounts(shared_space) == [2500]


def test_same_correction_by_two_members_counts_once(shared_space, jonas, correct_amount):
    correct_amount(shared_space, 2500)

    assert correct_amount(jonas, 2500).status_code == 204
    assert list_amounts(shared_space) == [2500]


@pytest.mark.usefixtures("settlement_id")
def test_repayment_recorded_by_both_members_counts_once(jonas, fields):
    assert post_settlement(jonas, fields).json()["code"] == "settlement_already_recorded"
    assert list_amounts(jonas) == [3000]


def test_known_repayment_can_be_repeated(jonas, fields, settlement_id):
    post_settlement(jonas, fields | {"known_duplicate_ids": [settlement_id]})

    assert list_amounts(jonas) == [3000, 3000]


@pytest.mark.parametrize("case", DUPLICATE_VECTORS["cases"], ids=lambda case: str(case["changes"]))
def test_duplicate_vectors(shared_space, case):
    member_ids = {"a": shared_space.member_id, "b": shared_space.create_member("Priya")}

    def post_vector(vector):
        members = {"from_member_id": member_ids[vector["from"]], "to_member_id": member_ids[vector["to"]]}
        return post_settlement(shared_space, {**members, "amount": vector["amount"], "date": vector["date"]})

    post_vector(DUPLICATE_VECTORS["recorded"])
    response = post_vector(DUPLICATE_VECTORS["recorded"] | case["changes"])

    assert response.status_code == (409 if case["is_duplicate"] else 204)


def test_deletion_does_not_discard_an_unseen_correction(account, jonas, settlement_id, correct_amount):
    correct_amount(jonas, 2500)

    deletion = build_request("delete", f"/settlements/{settlement_id}", {"known_versions": [settlement_id]})

    assert send_mutations(account, build_mutation(deletion)) == [409]


def test_undo_does_not_restore_a_repayment_that_was_recorded_again(
    account, jonas, fields, settlement_id, clock
):
    undo_path = send_undoable_request(account, "delete", f"/settlements/{settlement_id}")
    clock.advance_time(minutes=1)
    post_settlement(jonas, fields)

    assert account.post(undo_path).json()["code"] == "undo_conflict"
    assert list_amounts(jonas) == [3000]


def test_undo_restores_one_of_two_equal_repayments(account, jonas, fields, settlement_id):
    post_settlement(jonas, fields | {"known_duplicate_ids": [settlement_id]})

    account.post(send_undoable_request(account, "delete", f"/settlements/{settlement_id}"))

    assert list_amounts(jonas) == [3000, 3000]
