from tests.accounts.helpers import request_code


def test_update_changes_only_the_given_fields(account):
    account.patch("/account", {"name": "  Maya   Lind "})

    [user] = account.list_records("users")
    assert (user["name"], user["time_zone"]) == ("Maya Lind", "Europe/London")


def test_null_is_refused_for_a_required_field(account):
    assert account.patch("/account", {"time_zone": None}).status_code == 422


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
