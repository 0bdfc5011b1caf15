from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest

from belfry.core.protocols.channel_sender import Channel
from belfry.reminders.delivery.sending.leases import fail_abandoned_attempts
from tests.jobs import run_due_jobs
from tests.reminders.helpers import (
    CALL_TO_DAD,
    DUE_DATE,
    SMS_TO_DAD,
    get_status,
    list_attempts,
)


def crash_worker_after_claim(delivery_driver):
    with (
        patch("belfry.reminders.delivery.sending.dispatch.send_with_timeout", side_effect=SystemExit),
        pytest.raises(SystemExit),
    ):
        delivery_driver.run_at("09:00")


def test_overdue_reminder_is_sent_once_with_its_original_time(delivery_driver, create_reminder):
    create_reminder()

    [message] = delivery_driver.run_at("09:15")

    assert "(09:00)" in message.text


def test_gap_counts_from_the_late_send(delivery_driver, create_reminder):
    create_reminder()

    delivery_driver.expect_messages("09:15", SMS_TO_DAD)
    delivery_driver.expect_messages("09:19")
    delivery_driver.expect_messages("09:20", CALL_TO_DAD)


def test_reminder_more_than_two_hours_late_is_missed(delivery_driver, account, create_reminder):
    create_reminder()

    assert delivery_driver.run_at("14:00") == []
    assert get_status(account) == "missed"


def test_superseded_occurrence_is_not_sent(delivery_driver, create_reminder):
    create_reminder(repeat_rule="FREQ=HOURLY")

    [message] = delivery_driver.run_at("10:10")

    assert "(10:00)" in message.text


def test_expired_lease_is_retried_as_the_same_attempt(delivery_driver, account, create_reminder):
    create_reminder()
    crash_worker_after_claim(delivery_driver)

    delivery_driver.expect_messages("09:00:10")
    delivery_driver.expect_messages("09:02", SMS_TO_DAD)

    assert list_attempts(account) == [("sms", "queued", None)]


def test_concurrent_workers_send_each_reminder_once(runtime, senders, create_reminder):
    titles = [f"Reminder {index}" for index in range(10)]
    for index, title in enumerate(titles):
        create_reminder(title=title, due_at=f"2027-01-08T08:5{index}:00Z")
    senders[Channel.SMS].max_concurrency = 1

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(run_due_jobs, [runtime] * 3))

    assert sorted(message.reminder.title for message in senders[Channel.SMS].messages) == titles


def test_retry_after_a_crash_does_not_count_against_the_quota_again(
    delivery_driver, settings, create_reminder
):
    settings.daily_sms_quota = 1
    create_reminder()
    crash_worker_after_claim(delivery_driver)

    delivery_driver.expect_messages("09:02", SMS_TO_DAD)


def test_attempt_of_a_crashed_worker_does_not_stay_in_progress(
    runtime, delivery_driver, account, create_reminder
):
    reminder_id = create_reminder()
    crash_worker_after_claim(delivery_driver)
    account.post(f"/reminders/{reminder_id}/acknowledge", {"local_date": DUE_DATE})
    delivery_driver.expect_messages("12:00")

    fail_abandoned_attempts(runtime)

    assert list_attempts(account) == [("sms", "failed", "timeout")]
