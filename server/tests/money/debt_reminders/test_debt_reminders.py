import pytest


@pytest.fixture
def debtor_id(shared_space, runtime, other_account):
    member_id = shared_space.add_account(runtime, other_account).member_id
    shared_space.create_expense(6666, shared_with=[member_id])
    return member_id


def send_reminder(account, debtor_id):
    return account.post("/debt-reminders", {"debtor_member_id": debtor_id, "amount": 3333})


def test_debtor_is_notified(account, other_account, debtor_id, push_sender):
    send_reminder(account, debtor_id)

    [message] = push_sender.messages
    assert message.owner_id == other_account.user.id
    assert (message.title, message.body) == ("Maya asks you to settle up", "€33.33 in Flat 4B")


@pytest.mark.parametrize("repaid_amount", [1000, 3333])
def test_outdated_amount_is_refused(account, other_account, shared_space, debtor_id, repaid_amount):
    other_account.create_record(
        "/settlements",
        space_id=shared_space.id,
        from_member_id=debtor_id,
        to_member_id=shared_space.member_id,
        amount=repaid_amount,
        date="2027-01-08",
    )

    assert send_reminder(account, debtor_id).json()["code"] == "debt_changed"


def test_second_reminder_within_an_hour_is_refused(account, debtor_id):
    assert [send_reminder(account, debtor_id).status_code for _ in range(2)] == [204, 429]


def test_non_member_cannot_remind(create_account, debtor_id):
    assert send_reminder(create_account("Priya"), debtor_id).status_code == 404


def test_member_who_left_is_not_notified(account, shared_space, debtor_id):
    shared_space.deactivate_member(debtor_id)

    assert send_reminder(account, debtor_id).status_code == 404
