import pytest

from tests.reminders.helpers import DAD_PHONE, apply_action, get_status
from tests.reminders.replies.helpers import list_outcomes, list_statuses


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
        ("FREQ=HOURLY;INTERVAL=3", "21:30", "2027-01-09T00:25:00Z", "forwarded"),
    ],
    ids=["after midnight", "next morning", "same evening", "before the next dose", "before a frequent dose"],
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


@pytest.fixture
def unanswered_dose(delivery_driver, create_reminder):
    create_reminder(channels=["sms"], repeat_rule="FREQ=DAILY")
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:05")


@pytest.mark.parametrize(
    ("reply_time", "expected_outcome"),
    [("17:00", "confirmed"), ("20:50", "forwarded"), ("21:01", "forwarded")],
)
def test_done_near_another_reminder_does_not_confirm_the_morning_dose(
    delivery_driver, account, create_reminder, unanswered_dose, reply_time, expected_outcome
):
    create_reminder(title="Evening tablets", channels=["email"], due_at="2027-01-08T21:00:00Z")
    delivery_driver.run_at(reply_time)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", expected_outcome)]


def test_done_near_another_reminder_does_not_end_a_long_snooze(delivery_driver, account, create_reminder):
    bins_id = create_reminder(title="Bins")
    create_reminder(due_at="2027-01-08T21:00:00Z")
    delivery_driver.run_at("09:00")
    apply_action(account, bins_id, "snooze", until="2027-01-10T09:00:00Z")
    delivery_driver.run_at("20:55")

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", "forwarded")]


def test_another_persons_reminder_does_not_affect_a_late_done(
    delivery_driver, account, mum_id, create_reminder, unanswered_dose
):
    create_reminder(recipient_ids=[mum_id], due_at="2027-01-08T21:00:00Z")
    delivery_driver.run_at("20:50")

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert list_outcomes(account) == [("DONE", "confirmed")]


def test_daily_number_confirms_the_day_before_only_after_its_date_was_shown(
    delivery_driver, account, unanswered_dose
):
    delivery_driver.run_at("2027-01-09T08:50:00Z")

    delivery_driver.send_reply(DAD_PHONE, "DONE 1")
    delivery_driver.send_reply(DAD_PHONE, "DONE 1")

    assert list_outcomes(account) == [("DONE 1", "forwarded"), ("DONE 1", "confirmed")]
