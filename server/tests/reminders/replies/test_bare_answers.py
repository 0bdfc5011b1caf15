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


def test_second_done_does_not_confirm_the_day_before(delivery_driver, account, create_reminder):
    create_reminder(channels=["sms"], repeat_rule="FREQ=DAILY")
    for time_text in ("09:00", "09:05", "2027-01-09T09:00:00Z"):
        delivery_driver.run_at(time_text)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert delivery_driver.send_reply(DAD_PHONE, "DONE") == 'Belfry: "Tablets" (09:00) is already done.'
    assert list_statuses(account) == ["exhausted", "acknowledged"]


def test_ok_before_the_next_days_dose_is_forwarded(delivery_driver, account, create_reminder):
    create_reminder(channels=["sms"], repeat_rule="FREQ=DAILY")
    for time_text in ("09:00", "09:05", "2027-01-09T07:50:00Z"):
        delivery_driver.run_at(time_text)

    answer = delivery_driver.send_reply(DAD_PHONE, "ok")

    assert answer.endswith('DONE 1 for "Tablets" (Fri 8 Jan, 09:00)')
    assert (get_status(account), list_outcomes(account)) == ("exhausted", [("ok", "forwarded")])


def test_done_after_midnight_confirms_a_running_escalation(delivery_driver, account, create_reminder):
    create_reminder(due_at="2027-01-08T23:58:00Z")
    delivery_driver.run_at("23:58")
    delivery_driver.run_at("2027-01-09T00:01:00Z")

    delivery_driver.send_reply(DAD_PHONE, "done")

    assert get_status(account) == "acknowledged"


@pytest.mark.parametrize(
    ("repeat_rule", "sent_time", "reply_time", "expected_outcome"),
    [
        ("FREQ=DAILY", "23:30", "2027-01-09T00:10:00Z", "confirmed"),
        ("FREQ=DAILY", "23:30", "2027-01-09T07:00:00Z", "forwarded"),
        ("FREQ=DAILY", "09:00", "2027-01-08T22:00:00Z", "confirmed"),
        ("FREQ=HOURLY;INTERVAL=12", "09:00", "2027-01-08T20:50:00Z", "forwarded"),
    ],
    ids=["after midnight", "next morning", "same evening", "just before the next dose"],
)
def test_late_done_counts_only_if_it_is_about_the_latest_message(
    delivery_driver, account, create_reminder, repeat_rule, sent_time, reply_time, expected_outcome
):
    create_reminder(channels=["sms"], repeat_rule=repeat_rule, due_at=f"2027-01-08T{sent_time}:00Z")
    delivery_driver.run_at(sent_time)
    delivery_driver.run_at(reply_time)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", expected_outcome)]


def test_done_does_not_reach_past_a_dose_whose_text_failed(delivery_driver, account, create_reminder):
    create_reminder(channels=["sms"], repeat_rule="FREQ=HOURLY;INTERVAL=2")
    delivery_driver.run_at("09:00")
    delivery_driver.send_receipt(delivery_driver.run_at("11:00")[0], is_delivered=False)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", "forwarded")]


def test_shared_message_does_not_extend_a_dose_to_the_next_day(delivery_driver, account, create_reminder):
    create_reminder(title="Bins", channels=["sms"])
    create_reminder(channels=["sms"], repeat_rule="FREQ=DAILY")
    for time_text in ("09:00", "09:05", "2027-01-09T07:50:00Z"):
        delivery_driver.run_at(time_text)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", "forwarded")]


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
