import pytest

from tests.account_client import AccountClient
from tests.accounts.helpers import request_code

NEW_PHONE = "+447400123456"


def change_phone(account, senders, confirming_address=None, phone=NEW_PHONE):
    confirmation = confirming_address and request_code(account, senders, confirming_address)
    return account.post(
        "/account/addresses", request_code(account, senders, phone) | {"confirmation": confirmation}
    )


def get_phone(account):
    return account.list_records("users")[0]["phone"]


def test_first_phone_needs_only_its_own_code_after_signing_up(create_account, senders):
    account = create_account("Ana", phone=None)

    change_phone(account, senders)

    assert get_phone(account) == NEW_PHONE


def test_first_phone_needs_a_confirmation_later(create_account, senders, clock):
    account = create_account("Ana", phone=None)
    clock.advance_time(minutes=31)

    assert change_phone(account, senders).json()["code"] == "confirmation_required"


def test_first_phone_needs_a_confirmation_after_a_later_sign_in(client, create_account, senders, clock):
    account = create_account("Ana", phone=None)
    clock.advance_time(days=1)
    token = account.post("/auth/verify", request_code(account, senders, account.user.email)).json()["token"]

    response = change_phone(AccountClient(client, account.user, token), senders)

    assert response.json()["code"] == "confirmation_required"


@pytest.mark.parametrize("address_kind", ["phone", "email"])
def test_either_current_address_confirms_a_replacement(account, senders, address_kind):
    change_phone(account, senders, getattr(account.user, address_kind))

    assert get_phone(account) == NEW_PHONE


def test_address_of_another_account_does_not_confirm(account, other_account, senders):
    assert change_phone(account, senders, other_account.user.email).json()["code"] == "foreign_address"


def test_code_of_the_new_address_survives_a_missing_confirmation(account, senders):
    change = request_code(account, senders, NEW_PHONE)
    account.post("/account/addresses", change)

    account.post(
        "/account/addresses", change | {"confirmation": request_code(account, senders, account.user.email)}
    )

    assert get_phone(account) == NEW_PHONE


def test_both_previous_addresses_get_a_notice(account, senders):
    change_phone(account, senders, account.user.email)

    messages = [*senders["email"].messages, *senders["sms"].messages]
    assert [
        message.address for message in messages if "ending in 456" in message.text
    ] == account.user.addresses


def test_notice_to_a_replaced_only_address_says_that_it_cannot_sign_in(create_account, senders):
    account = create_account("Ana", phone=None)
    confirmation = request_code(account, senders, account.user.email)

    account.post(
        "/account/addresses",
        request_code(account, senders, "new@example.com") | {"confirmation": confirmation},
    )

    assert senders["email"].messages[-1].text.endswith("This e-mail address no longer signs in to it.")


def test_phone_is_not_added_without_its_code(account):
    response = account.post("/account/addresses", {"address": NEW_PHONE, "code": "123456"})

    assert response.json()["code"] == "incorrect_code"


def test_phone_of_another_account_is_refused(account, other_account, senders):
    assert change_phone(account, senders, phone=other_account.user.phone).json()["code"] == "address_in_use"
