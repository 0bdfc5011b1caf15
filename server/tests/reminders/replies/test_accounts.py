"""Maya and Jonas both write to Dad, from Belfry's one number."""

from uuid import uuid4

import pytest

from belfry.account_data.deletion import delete_account
from belfry.accounts.models import User
from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD, get_status
from tests.reminders.replies.helpers import SMS_TO_JONAS, SMS_TO_MAYA, list_outcomes

QUESTION = 'Belfry: Who is "I have fallen" for? Reply\nA for Jonas\nB for Maya'


@pytest.fixture
def jonas_message(delivery_driver, account, other_account, create_reminder):
    """Maya's "Tablets" goes at 09:00, and Jonas's "Bins" at 09:01."""
    create_reminder()
    contact_id = other_account.create_record(
        "/contacts", name="Peter", phone=DAD_PHONE, time_zone="Europe/London"
    )
    other_account.create_record(
        "/reminders",
        title="Bins",
        due_at="2027-01-08T09:01:00Z",
        time_zone="Europe/London",
        channels=["sms"],
        recipient_ids=[contact_id],
        includes_owner=False,
    )
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    return delivery_driver.expect_messages("09:01", SMS_TO_DAD)[0]


def test_nobody_sees_the_text_before_the_recipient_chooses(
    delivery_driver, account, other_account, jonas_message
):
    assert delivery_driver.send_reply(DAD_PHONE, "I have fallen") == QUESTION

    notices = delivery_driver.expect_messages("09:01", SMS_TO_MAYA, SMS_TO_JONAS)
    assert [notice.text for notice in notices] == [
        f"Belfry: A reply from {name} couldn't be matched. We've asked them who it is for."
        for name in ("Dad", "Peter")
    ]
    assert list_outcomes(account) == list_outcomes(other_account) == []


@pytest.mark.parametrize("choice", ["B", "b.", "Maya", "It's for maya", "B for Maya"])
def test_only_the_chosen_account_gets_the_text(
    delivery_driver, account, other_account, jonas_message, choice
):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")
    delivery_driver.run_at("09:02")

    assert delivery_driver.send_reply(DAD_PHONE, choice) == "Belfry: We've passed your message on to Maya."

    delivery_driver.expect_messages("09:02", SMS_TO_MAYA)
    assert (list_outcomes(account), list_outcomes(other_account)) == ([("I have fallen", "forwarded")], [])


def test_each_unmatched_reply_gets_its_own_question(delivery_driver, account, other_account, jonas_message):
    delivery_driver.send_reply(DAD_PHONE, "I have fallen")
    delivery_driver.send_reply(DAD_PHONE, "Which bin is it this week?")

    assert delivery_driver.send_reply(DAD_PHONE, "A").endswith(QUESTION.removeprefix("Belfry: "))
    delivery_driver.send_reply(DAD_PHONE, "B")

    assert list_outcomes(account) == [("I have fallen", "forwarded")]
    assert list_outcomes(other_account) == [("Which bin is it this week?", "forwarded")]


def test_bare_done_waits_for_the_choice(delivery_driver, account, other_account, jonas_message):
    delivery_driver.send_reply(DAD_PHONE, "done")
    assert (get_status(account), get_status(other_account)) == ("sending", "sending")

    delivery_driver.send_reply(DAD_PHONE, "Maya")

    assert (get_status(account), get_status(other_account)) == ("acknowledged", "sending")


def test_reply_number_names_the_account(delivery_driver, account, other_account, jonas_message):
    delivery_driver.send_reply(DAD_PHONE, "DONE 1")

    assert (list_outcomes(account), list_outcomes(other_account)) == ([("DONE 1", "confirmed")], [])


def test_token_names_the_account(delivery_driver, account, other_account, jonas_message):
    delivery_driver.send_reply(DAD_PHONE, "Which bin?", token=jonas_message.reminder.token)

    assert (list_outcomes(account), list_outcomes(other_account)) == ([], [("Which bin?", "forwarded")])


def test_stop_needs_no_choice(delivery_driver, account, other_account, jonas_message):
    delivery_driver.send_reply(DAD_PHONE, "STOP")

    assert all(owner.list_records("contacts")[0]["is_phone_opted_out"] for owner in (account, other_account))


def test_message_shows_its_number_while_another_account_wrote_lately(
    delivery_driver, create_reminder, jonas_message
):
    delivery_driver.send_reply(DAD_PHONE, "DONE 1")
    delivery_driver.send_reply(DAD_PHONE, "DONE 2")
    create_reminder(due_at="2027-01-12T09:00:00Z")

    assert "Reply DONE 1 " in delivery_driver.run_at("2027-01-12T09:00:00Z")[0].text


def test_account_that_last_wrote_eight_days_ago_is_not_offered(
    delivery_driver, account, create_reminder, jonas_message
):
    create_reminder(due_at="2027-01-16T09:00:00Z")
    delivery_driver.run_at("2027-01-16T09:00:00Z")

    delivery_driver.send_reply(DAD_PHONE, "I have fallen")

    assert list_outcomes(account) == [("I have fallen", "forwarded")]


def test_recipient_is_asked_if_nobody_wrote_for_seven_days(delivery_driver, jonas_message):
    delivery_driver.run_at("2027-01-20T09:00:00Z")

    assert delivery_driver.send_reply(DAD_PHONE, "I have fallen") == QUESTION


def test_reply_for_a_deleted_account_does_not_reach_the_other(
    delivery_driver, runtime, account, other_account, jonas_message
):
    with runtime.begin_transaction() as transaction:
        delete_account(transaction, transaction.session.get_one(User, other_account.user.id))

    answer = delivery_driver.send_reply(DAD_PHONE, "Which bin?")

    assert (answer, list_outcomes(account)) == ('Belfry: Who is "Which bin?" for? Reply\nA for Maya', [])


def test_reply_to_an_invitation_does_not_reach_another_account(
    delivery_driver, account, other_account, create_reminder
):
    create_reminder()
    delivery_driver.run_at("09:00")
    space_id = other_account.create_record("/spaces", name="Holiday", currency="EUR", member_id=str(uuid4()))
    other_account.post("/invitations", {"target_kind": "space", "target_id": space_id, "address": DAD_PHONE})

    assert delivery_driver.send_reply(DAD_PHONE, "I have fallen") == QUESTION


def test_stranger_is_told_once_that_nobody_saw_the_message(delivery_driver):
    assert "nobody has seen it" in delivery_driver.send_reply(DAD_PHONE, "Who is this?")
    assert delivery_driver.send_reply(DAD_PHONE, "Anyone there?") is None
