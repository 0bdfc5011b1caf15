from tests.accounts.helpers import request_code


def verify_phone(account, senders, phone):
    return account.post("/account/addresses", request_code(account, senders, phone))


def test_update_changes_only_the_given_fields(account):
    account.patch("/account", {"name": "  Maya   Lind "})

    [user] = account.list_records("users")
    assert (user["name"], user["time_zone"]) == ("Maya Lind", "Europe/London")


def test_null_is_refused_for_a_required_field(account):
    assert account.patch("/account", {"time_zone": None}).status_code == 422


def test_verified_phone_is_added_to_the_account(create_account, senders):
    account = create_account("Ana", phone=None)

    verify_phone(account, senders, "+447400123456")

    assert account.list_records("users")[0]["phone"] == "+447400123456"


def test_phone_is_not_added_without_its_code(account):
    response = account.post("/account/addresses", {"address": "+447400123456", "code": "123456"})

    assert response.json()["code"] == "incorrect_code"


def test_phone_of_another_account_is_refused(account, other_account, senders):
    assert verify_phone(account, senders, other_account.user.phone).json()["code"] == "address_in_use"


def test_default_channel_needs_a_verified_address(create_account):
    response = create_account("Ana", phone=None).patch("/account", {"default_channels": ["push", "sms"]})

    assert response.json()["code"] == "phone_not_verified"


def test_reauthentication_code_works_once(account, senders):
    submission = request_code(account, senders, account.user.phone)

    assert account.post("/account/reauthentication", submission).status_code == 204
    assert account.post("/account/reauthentication", submission).json()["code"] == "incorrect_code"


def test_reauthentication_refuses_the_code_of_another_account(account, other_account, senders):
    submission = request_code(account, senders, other_account.user.email)

    assert account.post("/account/reauthentication", submission).json()["code"] == "foreign_address"
