from belfry.channels.sender import Channel


def verify_phone(account, senders, phone):
    account.post("/auth/request", {"address": phone})
    code = senders[Channel.SMS].messages[-1].one_time_code
    return account.post("/account/addresses", {"address": phone, "code": code})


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
