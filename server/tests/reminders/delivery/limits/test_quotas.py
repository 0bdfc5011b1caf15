import pytest

from belfry.channels.sms.encoding import count_segments
from belfry.reminders.delivery.sending.dispatch import LEASES_PER_CONNECTION
from tests.reminders.helpers import DAD_PHONE, DUE_AT, SMS_TO_DAD, get_status, list_attempts

LATER_DUE_AT = "2027-01-08T09:01:00Z"


@pytest.fixture
def group_ids(account):
    return [
        account.create_record(
            "/contacts", name=f"Member {index}", phone=f"+4474002000{index:02}", time_zone="UTC"
        )
        for index in range(10)
    ]


@pytest.fixture
def other_accounts_reminder(other_account):
    other_account.create_record(
        "/reminders", title="Bins", due_at=LATER_DUE_AT, time_zone="UTC", channels=["sms"]
    )


@pytest.mark.parametrize(
    ("character", "length", "expected_count"),
    [("a", 160, 1), ("a", 161, 2), ("a", 307, 3), ("€", 81, 2), ("ж", 70, 1), ("💊", 36, 2)],
)
def test_segment_count(character, length, expected_count):
    assert count_segments(character * length) == expected_count


def test_first_batch_of_a_backlog_includes_another_account(
    delivery_driver, senders, other_account, create_reminder, group_ids, other_accounts_reminder
):
    senders["sms"].max_concurrency = 1
    create_reminder(due_at=DUE_AT, recipient_ids=group_ids)

    first_batch = delivery_driver.run_at("09:01")[:LEASES_PER_CONNECTION]

    assert other_account.user.phone in [message.address for message in first_batch]


@pytest.mark.parametrize("setting_name", ["daily_sms_quota", "daily_sms_budget"])
def test_bulk_send_leaves_a_reserve(delivery_driver, settings, create_reminder, group_ids, setting_name):
    setattr(settings, setting_name, 5)
    create_reminder(channels=["sms"], recipient_ids=group_ids)
    create_reminder(due_at=LATER_DUE_AT)

    assert len(delivery_driver.run_at("09:00")) == 4
    delivery_driver.expect_messages("09:01", SMS_TO_DAD)


def test_quota_counts_segments(delivery_driver, settings, account, create_reminder):
    settings.daily_sms_quota = 4
    create_reminder(body="💊" * 100)
    create_reminder(channels=["sms"], due_at=LATER_DUE_AT)

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)

    assert list_attempts(account) == [("sms", "skipped", "daily_quota")]


def test_accounts_share_the_budget(
    delivery_driver, settings, other_account, create_reminder, other_accounts_reminder
):
    settings.daily_sms_budget = 1
    create_reminder()

    delivery_driver.expect_messages("09:01", SMS_TO_DAD)

    assert list_attempts(other_account) == [("sms", "skipped", "daily_quota")]


def test_confirmation_over_the_quota_applies_without_an_answer(
    delivery_driver, settings, account, create_reminder
):
    settings.daily_sms_quota = 1
    create_reminder()
    delivery_driver.run_at("09:00")

    assert delivery_driver.send_reply(DAD_PHONE, "DONE") is None
    assert get_status(account) == "acknowledged"


def test_stop_is_answered_over_the_quota(delivery_driver, settings, create_reminder):
    settings.daily_sms_quota = 1
    create_reminder()
    delivery_driver.run_at("09:00")

    assert "START" in delivery_driver.send_reply(DAD_PHONE, "STOP")


def test_notice_over_the_quota_uses_the_other_channel(delivery_driver, settings, account, create_reminder):
    settings.daily_email_quota = 0
    create_reminder(channels=["sms"])
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:05")

    delivery_driver.expect_messages("09:06")
    delivery_driver.expect_messages("09:11", ("sms", account.user.phone))
