"""The owner's actions that sync after their occurrence has ended."""

import pytest

from tests.reminders.helpers import (
    DUE_AT,
    DUE_DATE,
    SMS_TO_DAD,
    SMS_TO_TOM,
    apply_action,
    get_latest_occurrence,
    get_status,
)
from tests.sync.helpers import send_undoable_request


@pytest.fixture
def reminder_id(create_reminder):
    return create_reminder(channels=["sms"])


@pytest.fixture
def unanswered_id(delivery_driver, reminder_id):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05")
    return reminder_id


def test_skip_replaces_an_unanswered_outcome(account, unanswered_id):
    apply_action(account, unanswered_id, "skip")

    assert get_status(account) == "cancelled"


def test_skip_discards_the_unsent_failure_notice(account, delivery_driver, unanswered_id):
    apply_action(account, unanswered_id, "skip")

    delivery_driver.expect_messages("09:06")


def test_backups_page_names_the_recipient_after_a_skip(
    client, account, delivery_driver, create_reminder, tom_id
):
    reminder_id = create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms"]}])
    delivery_driver.run_at("09:00")
    [alert] = delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    apply_action(account, reminder_id, "skip")

    assert "No answer from <bdi>Dad</bdi>" in client.get(f"/ack/{alert.reminder.token}").text


def test_mark_done_confirms_a_skipped_occurrence(account, reminder_id):
    apply_action(account, reminder_id, "skip")

    apply_action(account, reminder_id, "acknowledge")

    assert get_status(account) == "acknowledged"


def test_stale_restore_of_a_skip_keeps_a_later_confirmation(account, delivery_driver, reminder_id):
    apply_action(account, reminder_id, "skip")
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore", expected_status="cancelled").raise_for_status()

    delivery_driver.expect_messages("09:00")


def test_undo_of_mark_done_keeps_the_skip(account, delivery_driver, reminder_id):
    apply_action(account, reminder_id, "skip")
    url = f"/reminders/{reminder_id}/acknowledge"

    account.post(send_undoable_request(account, "post", url, {"local_date": DUE_DATE}))

    delivery_driver.expect_messages("09:00")
    assert get_status(account) == "cancelled"


def test_mark_done_confirms_a_paused_occurrence(account, delivery_driver, reminder_id, dad_id):
    account.post(f"/contacts/{dad_id}/pause", {"until": None})
    delivery_driver.expect_messages("09:00")

    apply_action(account, reminder_id, "acknowledge")

    assert get_status(account) == "acknowledged"


def test_repeated_mark_done_leaves_out_a_paused_recipient(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder(recipient_ids=[dad_id, mum_id])
    account.post(f"/contacts/{mum_id}/pause", {"until": None})
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    apply_action(account, reminder_id, "acknowledge")
    apply_action(account, reminder_id, "acknowledge")

    statuses = {item["contact_id"]: item["status"] for item in get_latest_occurrence(account)["deliveries"]}
    assert statuses == {dad_id: "stopped", mum_id: "paused"}


def test_snooze_does_not_override_a_move_to_a_later_time(account, delivery_driver, reminder_id):
    account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-08T15:00:00Z"})

    apply_action(account, reminder_id, "snooze", until="2027-01-08T09:10:00Z", expected_scheduled_at=DUE_AT)

    delivery_driver.expect_messages("09:10")
    delivery_driver.expect_messages("15:00", SMS_TO_DAD)


def test_snooze_that_ends_after_the_moved_time_applies(account, delivery_driver, reminder_id):
    account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-08T10:00:00Z"})

    apply_action(account, reminder_id, "snooze", until="2027-01-08T12:00:00Z", expected_scheduled_at=DUE_AT)

    delivery_driver.expect_messages("10:00")
    delivery_driver.expect_messages("12:00", SMS_TO_DAD)
