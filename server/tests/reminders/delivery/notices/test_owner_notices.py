import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError
from tests.reminders.helpers import DAD_PHONE, EMAIL_TO_OWNER, MUM_PHONE, apply_action
from tests.reminders.replies.helpers import list_replies, review_reply


def exhaust_reminders(delivery_driver):
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:05")


def test_owner_gets_an_email_when_a_contact_does_not_confirm(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    exhaust_reminders(delivery_driver)

    [notice] = delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)

    assert notice.subject == "Dad didn't confirm: Tablets (09:00)"


def test_owner_is_notified_in_the_app(delivery_driver, push_sender, create_reminder):
    create_reminder(channels=["sms"])

    exhaust_reminders(delivery_driver)

    assert [message.title for message in push_sender.messages] == ["Dad didn't confirm"]


def test_notices_are_bundled(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    create_reminder(channels=["sms"], title="Bins")
    exhaust_reminders(delivery_driver)

    [notice] = delivery_driver.run_at("09:06")

    assert notice.subject == "2 reminders need your attention"


def test_sent_notice_is_not_repeated(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    exhaust_reminders(delivery_driver)
    delivery_driver.run_at("09:06")

    assert delivery_driver.run_at("12:00") == []


def test_failed_email_notice_is_retried_by_sms(delivery_driver, account, senders, create_reminder):
    senders[Channel.EMAIL].next_outcomes = [SendError(FailureReason.REJECTED, "status 550")]
    create_reminder(channels=["sms"])
    exhaust_reminders(delivery_driver)

    delivery_driver.expect_messages("09:06")
    delivery_driver.expect_messages("09:11", ("sms", account.user.phone))


def test_owner_is_told_about_a_missed_reminder(delivery_driver, create_reminder):
    create_reminder()
    delivery_driver.run_at("14:00")

    [notice] = delivery_driver.run_at("14:01")

    assert notice.subject == "A reminder was too late to send: Tablets (09:00)"


def test_owner_is_told_when_their_own_reminder_cannot_be_sent(delivery_driver, senders, create_reminder):
    senders[Channel.SMS].next_outcomes = [SendError(FailureReason.REJECTED, "status 403")]
    create_reminder(channels=["sms"], recipient_ids=[], includes_owner=True)
    delivery_driver.run_at("09:00")

    [notice] = delivery_driver.run_at("09:01")

    assert notice.subject == "A reminder couldn't be sent: Tablets (09:00)"


def test_own_unanswered_reminder_sends_no_notice(delivery_driver, create_reminder):
    create_reminder(channels=["sms"], recipient_ids=[], includes_owner=True)
    exhaust_reminders(delivery_driver)

    assert delivery_driver.run_at("09:06") == []


def test_late_confirmation_discards_the_queued_notice(delivery_driver, create_reminder):
    create_reminder(channels=["sms"])
    [message] = delivery_driver.run_at("09:00")
    delivery_driver.expect_messages("09:05")

    delivery_driver.send_reply(message.address, "DONE")

    delivery_driver.expect_messages("09:07")


@pytest.mark.parametrize(("is_own_delivery_only", "expected_routes"), [(True, []), (False, [EMAIL_TO_OWNER])])
def test_snooze_repeats_the_notice_only_if_the_contact_was_asked_again(
    account, delivery_driver, create_reminder, is_own_delivery_only, expected_routes
):
    reminder_id = create_reminder(channels=["sms"], includes_owner=True)
    exhaust_reminders(delivery_driver)
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)

    apply_action(
        account,
        reminder_id,
        "snooze",
        until="2027-01-08T09:20:00Z",
        is_own_delivery_only=is_own_delivery_only,
    )
    delivery_driver.run_at("09:20")
    delivery_driver.run_at("09:25")

    delivery_driver.expect_messages("09:26", *expected_routes)


@pytest.fixture
def own_snooze(account, delivery_driver, create_reminder):
    """The owner snoozed their own delivery until 11:00, and Dad's ended unanswered at 09:05."""
    reminder_id = create_reminder(channels=["sms"], includes_owner=True)
    delivery_driver.run_at("09:00")
    apply_action(account, reminder_id, "snooze", until="2027-01-08T11:00:00Z", is_own_delivery_only=True)
    delivery_driver.run_at("09:05")


def test_own_snooze_does_not_delay_the_notice(delivery_driver, own_snooze):
    [notice] = delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)

    assert notice.subject == "Dad didn't confirm: Tablets (09:00)"


def test_confirmation_during_own_snooze_discards_the_queued_notice(delivery_driver, own_snooze):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:07")


def test_late_confirmation_by_another_contact_does_not_repeat_the_notice(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder(channels=["sms"], includes_owner=True, recipient_ids=[dad_id, mum_id])
    delivery_driver.run_at("09:00")
    apply_action(account, reminder_id, "snooze", until="2027-01-08T11:00:00Z", is_own_delivery_only=True)
    delivery_driver.run_at("09:05")
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)

    delivery_driver.send_reply(MUM_PHONE, "DONE")

    delivery_driver.expect_messages("09:08")


@pytest.mark.parametrize("action", ["acknowledge", "skip"])
def test_restore_during_own_snooze_does_not_repeat_the_notice(account, delivery_driver, own_snooze, action):
    [reminder] = account.list_records("reminders")
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)
    apply_action(account, reminder["id"], action)

    apply_action(account, reminder["id"], "restore")

    delivery_driver.expect_messages("09:08")


@pytest.mark.parametrize(("is_one_enough", "expected_routes"), [(False, [EMAIL_TO_OWNER]), (True, [])])
def test_snooze_of_another_contact_delays_the_notice_only_if_one_answer_is_enough(
    delivery_driver, create_reminder, dad_id, mum_id, is_one_enough, expected_routes
):
    create_reminder(
        channels=["sms"], recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=is_one_enough
    )
    delivery_driver.run_at("09:00")

    delivery_driver.send_reply(MUM_PHONE, "in 2 hours")

    delivery_driver.run_at("09:05")
    delivery_driver.expect_messages("09:06", *expected_routes)


def test_confirmation_by_a_contact_keeps_the_notice_of_an_own_failure(
    account, delivery_driver, create_reminder
):
    create_reminder(channels=["sms"], includes_owner=True)
    [own_message] = [message for message in delivery_driver.run_at("09:00") if message.address != DAD_PHONE]
    delivery_driver.send_receipt(own_message, is_delivered=False)
    delivery_driver.run_at("09:01")
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    review_reply(account, list_replies(account)[0], "done")

    [notice] = delivery_driver.expect_messages("09:02", EMAIL_TO_OWNER)
    assert notice.subject == "A reminder couldn't be sent: Tablets (09:00)"
