import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError
from belfry.notifications.sender import SyncPushSender
from tests.reminders.helpers import DUE_AT, EMAIL_TO_OWNER, send_device_report


@pytest.fixture
def push_sender():
    return SyncPushSender()


@pytest.fixture(autouse=True)
def deny_notifications(account):
    send_device_report(account, allows_notifications=False)


def create_push_reminder(account, **fields):
    defaults = {"title": "Water", "due_at": DUE_AT, "time_zone": "UTC", "channels": ["push"]}
    account.create_record("/reminders", **defaults | fields)


def list_notice_subjects(delivery_driver, *hours):
    """Run the occurrence at each of `hours`, such as "08T09" in January 2027, and then its notice."""
    return [
        message.subject
        for hour in hours
        for minute in ("00", "01")
        for message in delivery_driver.run_at(f"2027-01-{hour}:{minute}:00Z")
    ]


def read_notifications(account):
    notification_ids = [record["id"] for record in account.list_records("notifications")]
    account.post("/notifications/read", {"notification_ids": notification_ids}).raise_for_status()


@pytest.mark.parametrize("retry_count", [0, 2])
def test_hourly_reminder_warns_once(account, delivery_driver, retry_count):
    create_push_reminder(account, repeat_rule="FREQ=HOURLY", retry_count=retry_count)

    subjects = list_notice_subjects(delivery_driver, "08T09", "08T10", "08T11")

    assert subjects == ["Your phone may not be showing reminders: Water (09:00)"]


def test_simultaneous_reminders_share_a_warning(account, delivery_driver):
    create_push_reminder(account)
    create_push_reminder(account)

    delivery_driver.run_at("09:00")

    assert [record["kind"] for record in account.list_records("notifications")].count("delivery_problem") == 1


def test_unread_warning_is_not_repeated(account, delivery_driver):
    create_push_reminder(account, repeat_rule="FREQ=DAILY;INTERVAL=8")

    assert len(list_notice_subjects(delivery_driver, "08T09", "16T09")) == 1


@pytest.mark.parametrize(("interval_days", "expected_count"), [(6, 0), (8, 1)])
def test_read_warning_is_repeated_after_a_week(account, delivery_driver, interval_days, expected_count):
    create_push_reminder(account, repeat_rule=f"FREQ=DAILY;INTERVAL={interval_days}")
    list_notice_subjects(delivery_driver, "08T09")

    read_notifications(account)

    assert len(list_notice_subjects(delivery_driver, f"{8 + interval_days}T09")) == expected_count


def test_reminder_that_another_channel_sent_needs_no_warning(account, delivery_driver):
    create_push_reminder(account, channels=["push", "email"])
    delivery_driver.expect_messages("09:00", EMAIL_TO_OWNER)

    assert list_notice_subjects(delivery_driver, "08T10") == []


def test_rejected_text_is_reported_as_a_failure(account, delivery_driver, senders):
    senders[Channel.SMS].next_outcomes = [SendError(FailureReason.REJECTED, "status 403")]
    create_push_reminder(account, channels=["push", "sms"])

    assert list_notice_subjects(delivery_driver, "08T09") == ["A reminder couldn't be sent: Water (09:00)"]
