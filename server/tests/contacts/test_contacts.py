from uuid import uuid4

import pytest

DAD = {"name": "Dad", "phone": "+44 7400 123456", "time_zone": "Europe/London"}


def test_phone_is_stored_in_e164(account):
    contact_id = account.create_record("/contacts", **DAD)

    assert account.get_record("contacts", contact_id)["phone"] == "+447400123456"


def test_contact_needs_a_phone_or_an_email(account):
    contact_id = account.create_record("/contacts", **DAD)

    assert account.patch(f"/contacts/{contact_id}", {"phone": None}).json()["code"] == "address_required"


def test_duplicate_phone_is_refused(account):
    account.create_record("/contacts", **DAD)

    assert account.post("/contacts", {**DAD, "id": str(uuid4())}).json()["code"] == "duplicate_contact"


def test_id_of_another_account_cannot_be_reused(account, other_account):
    contact_id = account.create_record("/contacts", **DAD)

    assert other_account.post("/contacts", {**DAD, "id": contact_id}).status_code == 409


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_contact_of_another_account_is_not_found(account, other_account, method):
    contact_id = account.create_record("/contacts", **DAD)

    assert other_account.request(method, f"/contacts/{contact_id}", {"name": "Mum"}).status_code == 404
