from uuid import uuid4

import pytest

from tests.money.debt_reminders.helpers import (
    SMS_TO_DEBTOR,
    build_debt_reminder,
    create_debt_reminder,
    create_debtor_contact,
)


@pytest.fixture
def placeholder_id(shared_space):
    """A member without an account who owes `account` €30."""
    member_id = shared_space.create_member("Jonas")
    shared_space.create_expense(6000, shared_with=[member_id])
    return member_id


@pytest.fixture
def contact_id(account):
    return create_debtor_contact(account)


@pytest.fixture
def merge_members(jonas, placeholder_id):
    body = {"target_member_id": jonas.member_id}
    return lambda: jonas.account.post(f"/space-members/{placeholder_id}/merge", body).raise_for_status()


def test_queued_reminder_follows_the_merge(
    account, delivery_driver, placeholder_id, contact_id, merge_members
):
    merge_members()

    create_debt_reminder(account, placeholder_id, contact_id)

    delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)


def test_queued_duplicate_is_refused(account, jonas, placeholder_id, contact_id, merge_members):
    create_debt_reminder(account, jonas.member_id, contact_id)
    merge_members()

    response = account.post(
        "/reminders", {"id": str(uuid4()), **build_debt_reminder(placeholder_id, contact_id)}
    )

    assert (response.status_code, response.json()["code"]) == (409, "duplicate_debt_reminder")


def test_debt_is_requested_once(account, delivery_driver, jonas, placeholder_id, contact_id, merge_members):
    for member_id in (placeholder_id, jonas.member_id):
        create_debt_reminder(account, member_id, contact_id)

    merge_members()

    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DEBTOR)
    assert message.text.count("€30.00") == 1


def test_repeating_reminder_is_kept(account, jonas, placeholder_id, contact_id, merge_members):
    reminder_id = create_debt_reminder(account, placeholder_id, contact_id, repeat_rule="FREQ=WEEKLY")
    create_debt_reminder(account, jonas.member_id, contact_id)

    merge_members()

    scheduled_ids = [record["id"] for record in account.list_records("reminders") if record["next_due_at"]]
    assert scheduled_ids == [reminder_id]


def test_owner_is_notified_of_the_cancelled_duplicate(
    account, push_sender, jonas, placeholder_id, contact_id, merge_members
):
    for member_id in (placeholder_id, jonas.member_id):
        create_debt_reminder(account, member_id, contact_id)

    merge_members()

    [message] = push_sender.messages
    assert message.title == "Your reminder to Jonas replaces a second one"
    assert message.body == "Their two entries were merged in Flat 4B."


@pytest.fixture
def merge_into_owner(account, shared_space, placeholder_id):
    body = {"target_member_id": shared_space.member_id}
    return lambda: account.post(f"/space-members/{placeholder_id}/merge", body).raise_for_status()


def test_merge_into_the_owner_ends_the_reminder(account, placeholder_id, contact_id, merge_into_owner):
    reminder_id = create_debt_reminder(account, placeholder_id, contact_id, repeat_rule="FREQ=WEEKLY")

    merge_into_owner()

    assert account.get_record("reminders", reminder_id)["next_due_at"] is None


def test_merge_into_the_owner_is_reported_with_the_debtors_name(
    account, push_sender, placeholder_id, contact_id, merge_into_owner
):
    create_debt_reminder(account, placeholder_id, contact_id)

    merge_into_owner()

    assert [message.title for message in push_sender.messages] == ["Your reminder to Jonas has stopped"]
