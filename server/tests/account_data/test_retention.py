from uuid import uuid4

import pytest

from belfry.account_data.retention import JOBS
from belfry.accounts.auth.models import DeviceSession, OneTimeCode
from belfry.notifications.sender import SyncPushSender
from belfry.sync.models import AppliedMutation
from tests.tables import count_rows


@pytest.fixture
def push_sender():
    return SyncPushSender()


@pytest.fixture
def clean_up_after(runtime, clock):
    def clean_up(**duration):
        clock.advance_time(**duration)
        for job in JOBS:
            job.run(runtime)

    return clean_up


def create_reminder(account, **fields):
    defaults = {
        "title": "Tablets",
        "due_at": "2027-01-08T09:00:00Z",
        "time_zone": "UTC",
        "channels": ["push"],
    }
    return account.create_record("/reminders", **defaults | fields)


def list_occurrence_dates(account):
    return sorted(occurrence["scheduled_at"][:10] for occurrence in account.list_records("occurrences"))


@pytest.mark.parametrize(("minutes", "expected_count"), [(11, 1), (71, 0)])
def test_code_is_deleted_an_hour_after_it_expires(client, runtime, clean_up_after, minutes, expected_count):
    client.post("/auth/request", json={"address": "ana@example.com"})

    clean_up_after(minutes=minutes)

    assert count_rows(runtime, OneTimeCode) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (181, 0)])
def test_session_is_deleted_after_180_idle_days(account, runtime, clean_up_after, days, expected_count):
    clean_up_after(days=days)

    assert count_rows(runtime, DeviceSession) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(179, 1), (181, 0)])
def test_mutation_id_is_deleted_after_180_days(account, runtime, clean_up_after, days, expected_count):
    account.delete(f"/reminders/{create_reminder(account)}", headers={"Mutation-Id": str(uuid4())})

    clean_up_after(days=days)

    assert count_rows(runtime, AppliedMutation) == expected_count


def test_recent_notification_is_kept(account, delivery_driver, clean_up_after):
    create_reminder(account)
    delivery_driver.run_at("09:00")

    clean_up_after(days=89)

    assert len(account.list_records("notifications")) == 1


def test_old_notification_reaches_devices_as_a_tombstone(account, delivery_driver, clean_up_after):
    create_reminder(account)
    delivery_driver.run_at("09:00")
    [notification], cursor = account.list_records("notifications"), account.get_sync_page()["cursor"]

    clean_up_after(days=91)

    assert account.get_sync_page(cursor)["changes"]["notifications"]["deleted_ids"] == [notification["id"]]


@pytest.mark.parametrize(
    ("days", "expected_dates"), [(88, ["2027-01-08", "2027-01-09"]), (100, ["2027-01-09"])]
)
def test_old_occurrences_are_deleted_except_the_latest(
    account, delivery_driver, clean_up_after, days, expected_dates
):
    create_reminder(account, repeat_rule="FREQ=DAILY;COUNT=2")
    delivery_driver.run_at("2027-01-09T12:00:00Z")

    clean_up_after(days=days)

    assert list_occurrence_dates(account) == expected_dates


def test_skipped_future_occurrence_does_not_replace_the_latest(account, delivery_driver, clean_up_after):
    reminder_id = create_reminder(account, repeat_rule="FREQ=YEARLY")
    delivery_driver.run_at("12:00")
    account.post(f"/reminders/{reminder_id}/skip", {"local_date": "2028-01-08"})

    clean_up_after(days=100)

    assert list_occurrence_dates(account) == ["2027-01-08", "2028-01-08"]
