import pytest

from tests.reminders.helpers import CALL_TO_DAD, DAD_PHONE, SMS_TO_DAD, get_status
from tests.reminders.replies.helpers import SMS_TO_MAYA, list_outcomes, list_statuses


@pytest.mark.parametrize(
    "text", ["ok", "Yes", "👍", "Done x", "Done, took them both", "Done\n\nSent from my iPhone", "ok. Dad"]
)
def test_affirmative_prevents_the_call(delivery_driver, account, create_reminder, text):
    create_reminder()
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    assert delivery_driver.send_reply(DAD_PHONE, text) == 'Belfry: Thanks, "Tablets" (09:00) is marked done.'

    delivery_driver.expect_messages("09:05")
    assert list_outcomes(account) == [(text, "confirmed")]


def test_number_of_a_deleted_reminder_is_not_reused(delivery_driver, account, create_reminder):
    create_reminder(escalation_minutes=60)
    bins_id = create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    create_reminder(title="Eye drops", due_at="2027-01-08T09:02:00Z")
    delivery_driver.run_at("09:00")
    assert "Reply DONE 2 " in delivery_driver.run_at("09:01")[0].text
    account.delete(f"/reminders/{bins_id}")
    assert "Reply DONE 3 " in delivery_driver.run_at("09:02")[0].text

    answer = delivery_driver.send_reply(DAD_PHONE, "DONE 2")

    assert answer == "Belfry: That reminder no longer needs an answer."
    assert list_statuses(account) == ["sending", "sending"]


def test_done_to_a_deleted_reminder_does_not_confirm_the_previous(delivery_driver, account, create_reminder):
    create_reminder()
    bins_id = create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:01")
    account.delete(f"/reminders/{bins_id}")

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_done_ignores_a_later_message_that_failed(delivery_driver, account, create_reminder):
    create_reminder()
    create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    delivery_driver.run_at("09:00")
    delivery_driver.send_receipt(delivery_driver.run_at("09:01")[0], is_delivered=False)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_statuses(account) == ["acknowledged", "sending"]


def test_tapback_confirms_the_quoted_reminder(delivery_driver, account, create_reminder):
    create_reminder()
    create_reminder(title="Bins", due_at="2027-01-08T09:01:00Z")
    [message] = delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:01")

    delivery_driver.send_reply(DAD_PHONE, f"Liked “{message.text}”")

    assert list_statuses(account) == ["acknowledged", "sending"]


def test_tapback_on_belfrys_answer_does_not_confirm(delivery_driver, account, create_reminder):
    create_reminder()
    delivery_driver.run_at("09:00")
    answer = delivery_driver.send_reply(DAD_PHONE, "I have run out")

    delivery_driver.send_reply(DAD_PHONE, f"Liked “{answer}”")

    assert get_status(account) == "sending"


def test_snooze_takes_the_stated_minutes(delivery_driver, create_reminder):
    create_reminder()
    delivery_driver.run_at("09:00")

    assert delivery_driver.send_reply(DAD_PHONE, "in 30 min").endswith("is snoozed for 30 minutes.")

    delivery_driver.expect_messages("09:29")
    delivery_driver.expect_messages("09:30", SMS_TO_DAD)


def test_snooze_past_the_next_occurrence_is_forwarded(delivery_driver, create_reminder):
    create_reminder(repeat_rule="FREQ=HOURLY")
    delivery_driver.run_at("09:00")

    assert "snoozed" not in delivery_driver.send_reply(DAD_PHONE, "in 90 min")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD, SMS_TO_MAYA)


def test_snooze_after_a_confirmation_reaches_the_owner(delivery_driver, create_reminder):
    create_reminder()
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "ok")

    delivery_driver.send_reply(DAD_PHONE, "in 30 min")

    delivery_driver.expect_messages("09:01", SMS_TO_MAYA)
