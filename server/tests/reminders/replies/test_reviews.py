import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    CALL_TO_MUM,
    DAD_PHONE,
    SMS_TO_DAD,
    get_latest_occurrence,
    get_status,
)
from tests.reminders.replies.helpers import list_replies, review_reply


@pytest.fixture
def receive_reply(delivery_driver, account):
    def _receive_reply(text):
        delivery_driver.send_reply(DAD_PHONE, text)
        delivery_driver.run_at("09:01")
        return list_replies(account)[-1]

    return _receive_reply


@pytest.fixture
def send_reminder(delivery_driver, create_reminder):
    def _send_reminder(**fields):
        reminder_id = create_reminder(**fields)
        delivery_driver.run_at("09:00")
        return reminder_id

    return _send_reminder


def test_undo_of_a_confirmation_resumes_the_escalation(
    delivery_driver, account, send_reminder, receive_reply
):
    send_reminder()

    review_reply(account, receive_reply("ok"), "not_done")

    delivery_driver.expect_messages("09:04")
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_undo_resumes_the_others_if_one_was_enough(
    delivery_driver, account, dad_id, mum_id, send_reminder, receive_reply
):
    send_reminder(recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=True)

    review_reply(account, receive_reply("ok"), "not_done")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD, CALL_TO_MUM)


def test_undo_of_a_snooze_sends_the_reminder_again(delivery_driver, account, send_reminder, receive_reply):
    send_reminder()

    review_reply(account, receive_reply("later"), "not_done")

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)


def test_repeated_undo_keeps_a_later_confirmation(account, send_reminder, receive_reply):
    send_reminder()
    first_reply = receive_reply("ok")
    review_reply(account, first_reply, "not_done")
    receive_reply("done")

    review_reply(account, first_reply, "not_done")

    assert get_status(account) == "acknowledged"


def test_mark_done_stops_only_the_sender(
    delivery_driver, account, dad_id, mum_id, send_reminder, receive_reply
):
    send_reminder(recipient_ids=[dad_id, mum_id])

    review_reply(account, receive_reply("ok but dizzy"), "done")

    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


@pytest.mark.parametrize("decisions", [["not_done"], ["done", "not_done"]], ids=["keep trying", "undo"])
def test_call_follows_if_an_unclear_reply_is_not_done(
    delivery_driver, account, send_reminder, receive_reply, decisions
):
    send_reminder()
    reply = receive_reply("ok but dizzy")

    for decision in decisions:
        review_reply(account, reply, decision)

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_queued_mark_done_keeps_its_time(delivery_driver, account, send_reminder, receive_reply):
    send_reminder()
    reply = receive_reply("ok but dizzy")
    delivery_driver.run_at("11:00")

    review_reply(account, reply, "done", saved_at="2027-01-08T09:02:00Z")

    occurrence = get_latest_occurrence(account)
    assert occurrence["deliveries"][0]["ended_at"] == occurrence["acknowledged_at"] == "2027-01-08T09:02:00Z"


def test_undo_of_mark_done_keeps_a_done_sent_in_between(
    delivery_driver, account, send_reminder, receive_reply
):
    send_reminder()
    reply = receive_reply("ok but dizzy")
    review_reply(account, reply, "done")
    receive_reply("DONE")

    review_reply(account, reply, "not_done")

    delivery_driver.expect_messages("09:05")


def test_undo_of_a_misread_reply_keeps_a_later_done(delivery_driver, account, send_reminder, receive_reply):
    send_reminder()
    reply = receive_reply("ok")
    receive_reply("DONE")

    review_reply(account, reply, "not_done")

    delivery_driver.expect_messages("09:05")


def test_undo_does_not_call_a_removed_recipient(
    delivery_driver, account, mum_id, send_reminder, receive_reply
):
    reminder_id = send_reminder()
    reply = receive_reply("ok")
    account.patch(f"/reminders/{reminder_id}", {"recipient_ids": [mum_id]})

    review_reply(account, reply, "not_done")

    delivery_driver.expect_messages("09:05")


def test_mark_done_does_not_notify_the_owner(account, push_sender, send_reminder, receive_reply):
    send_reminder()

    review_reply(account, receive_reply("ok but dizzy"), "done")

    assert [message.kind for message in push_sender.messages] == ["reply"]


def test_only_a_reply_that_needs_the_owner_is_unread(send_reminder, receive_reply):
    send_reminder()

    assert [receive_reply(text)["is_unread"] for text in ("done", "feel dizzy")] == [False, True]


def test_reply_is_read_only_by_its_own_account(account, other_account, send_reminder, receive_reply):
    send_reminder()
    body = {"reply_ids": [receive_reply("feel dizzy")["id"]]}

    other_account.post("/replies/read", body)
    assert list_replies(account)[0]["is_unread"]

    account.post("/replies/read", body)
    assert not list_replies(account)[0]["is_unread"]
