import pytest

from tests.sync.helpers import build_mutation, build_request, send_mutations


@pytest.fixture
def expense_id(shared_space, jonas):
    return jonas.create_expense(6000, shared_with=[shared_space.member_id])


def delete_first_version(account, expense_id):
    request = build_request("delete", f"/expenses/{expense_id}", {"known_versions": [expense_id]})
    [status] = send_mutations(account, build_mutation(request))
    return status


def test_known_version_is_deleted(account, expense_id):
    delete_first_version(account, expense_id)

    assert account.list_records("expenses") == []


def test_deletion_does_not_discard_an_unseen_correction(account, jonas, expense_id):
    jonas.update_amount(expense_id, 9000)

    assert delete_first_version(account, expense_id) == 409
    assert jonas.get_expense(expense_id)["amount"] == 9000
