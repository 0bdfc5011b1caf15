from uuid import uuid4

import pytest

from tests.images.helpers import upload_image


def test_replayed_create_stores_one_expense(personal_space, account):
    body, headers = {"id": str(uuid4()), **personal_space.build_expense(1000)}, {"Mutation-Id": str(uuid4())}

    responses = [account.post("/expenses", body, headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert len(personal_space.list_records("expenses")) == 1


def test_replayed_delete_is_applied_once(shared_space, account):
    expense_id, headers = shared_space.create_expense(1000), {"Mutation-Id": str(uuid4())}

    responses = [account.delete(f"/expenses/{expense_id}", headers=headers) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert [entry["kind"] for entry in shared_space.list_records("space_activities")].count(
        "expense_deleted"
    ) == 1


def test_edit_of_an_outdated_cost_is_a_conflict(shared_space):
    expense_id = shared_space.create_expense(1000)
    shared_space.update_amount(expense_id, 2000)

    response = shared_space.update_amount(expense_id, 3000, base_version=expense_id)

    assert response.json()["code"] == "expense_conflict"
    assert shared_space.get_expense(expense_id)["amount"] == 2000


def test_note_edit_keeps_the_debt_of_a_member_who_left(shared_space, account):
    priya_id = shared_space.create_member("Priya")
    expense_id = shared_space.create_expense(2000, shared_with=[priya_id])
    original = shared_space.get_expense(expense_id)
    shared_space.deactivate_member(priya_id)

    account.patch(f"/expenses/{expense_id}", {"note": "Brunch"})

    assert shared_space.get_expense(expense_id) == {**original, "note": "Brunch"}


def test_activity_names_who_changed_what(shared_space, runtime, other_account):
    expense_id = shared_space.create_expense(1000)
    jonas = shared_space.add_account(runtime, other_account)

    jonas.update_amount(expense_id, 1200)

    entry = shared_space.find_record("space_activities", kind="expense_updated")
    assert (entry["actor_member_id"], entry["previous_amount"], entry["amount"]) == (
        jonas.member_id,
        1000,
        1200,
    )


def test_member_of_another_space_is_refused(shared_space, personal_space):
    assert (
        shared_space.post_expense(1000, shared_with=[personal_space.member_id]).json()["field"] == "member_id"
    )


def test_category_of_another_space_is_refused(shared_space, personal_space):
    category_id = personal_space.find_record("categories", name="Dining")["id"]

    assert shared_space.post_expense(1000, category_id=category_id).json()["field"] == "category_id"


def test_non_member_cannot_create_an_expense(shared_space, other_account):
    assert (
        other_account.post("/expenses", {"id": str(uuid4()), **shared_space.build_expense(1000)}).status_code
        == 404
    )


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"note": "Mine"}), ("DELETE", None)])
def test_non_member_cannot_change_an_expense(shared_space, other_account, method, body):
    expense_id = shared_space.create_expense(1000)

    assert other_account.request(method, f"/expenses/{expense_id}", body).status_code == 404


def test_receipt_is_served_to_members_only(shared_space, runtime, account, other_account, create_account):
    image_id = upload_image(account)
    shared_space.create_expense(1000, receipt_image_id=image_id)
    shared_space.add_account(runtime, other_account)

    assert other_account.get(f"/images/{image_id}").status_code == 200
    assert create_account("Ana").get(f"/images/{image_id}").status_code == 404


def test_image_of_another_account_is_refused_as_a_receipt(shared_space, other_account):
    response = shared_space.post_expense(1000, receipt_image_id=upload_image(other_account))

    assert response.json()["code"] == "image_not_found"


def test_deleted_category_syncs_its_expenses_without_a_category(personal_space, account):
    category_id = personal_space.find_record("categories", name="Pets")["id"]
    personal_space.create_expense(1000, category_id=category_id)
    cursor = account.get_sync_page()["cursor"]

    account.delete(f"/categories/{category_id}")

    [expense] = account.get_sync_page(cursor)["changes"]["expenses"]["records"]
    assert expense["category_id"] is None


def test_duplicate_category_name_is_refused(personal_space, account):
    body = {"id": str(uuid4()), "space_id": personal_space.id, "name": " dining ", "icon": "other"}

    assert account.post("/categories", body).json()["code"] == "duplicate_category"


def test_settlement_is_logged_with_both_members(shared_space, account):
    member_ids = {
        "from_member_id": shared_space.create_member("Priya"),
        "to_member_id": shared_space.member_id,
    }

    account.create_record(
        "/settlements", space_id=shared_space.id, amount=500, date="2027-01-08", **member_ids
    )

    entry = shared_space.find_record("space_activities", kind="settlement_created")
    assert (entry["member_ids"], entry["amount"]) == (list(member_ids.values()), 500)
