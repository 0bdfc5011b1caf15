import pytest


@pytest.fixture
def debtor_id(shared_space, runtime, other_account):
    return shared_space.add_account(runtime, other_account).member_id


def send_reminder(account, debtor_id):
    return account.post("/debt-reminders", {"debtor_member_id": debtor_id, "amount": 3333})


def test_debtor_is_notified(account, other_account, debtor_id, push_sender):
    send_reminder(account, debtor_id)

    [message] = push_sender.messages
    assert message.owner_id == other_account.user.id
    assert (message.title, message.body) == ("Maya asks you to settle up", "€33.33 in Flat 4B")


def test_second_reminder_within_an_hour_is_refused(account, debtor_id):
    assert [send_reminder(account, debtor_id).status_code for _ in range(2)] == [204, 429]


def test_non_member_cannot_remind(create_account, debtor_id):
    assert send_reminder(create_account("Priya"), debtor_id).status_code == 404


def test_member_who_left_is_not_notified(account, shared_space, debtor_id):
    shared_space.deactivate_member(debtor_id)

    assert send_reminder(account, debtor_id).status_code == 404
