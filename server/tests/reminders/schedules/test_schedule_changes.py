"""Edits of a reminder that has been sent, confirmed, skipped or snoozed."""

import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    CALL_TO_MUM,
    DAD_PHONE,
    EMAIL_TO_OWNER,
    SMS_TO_DAD,
    SMS_TO_MUM,
    SMS_TO_TOM,
    apply_action,
    get_latest_occurrence,
    get_status,
)
from tests.reminders.replies.helpers import SMS_TO_MAYA
from tests.vectors import load_test_vectors

DAILY = {"repeat_rule": "FREQ=DAILY"}
THREE_TIMES = [{"slot": 0, "time": "09:00"}, {"slot": 1, "time": "14:00"}, {"slot": 2, "time": "20:00"}]
VECTORS = load_test_vectors("schedule-changes")


def update_reminder(account, reminder_id, **fields):
    assert account.patch(f"/reminders/{reminder_id}", fields).status_code == 204


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["name"])
def test_change_matches_the_test_vector(account, delivery_driver, clock, create_reminder, case):
    clock.set_time(VECTORS["created_at"])
    reminder_id = create_reminder(**VECTORS["reminder"])
    delivery_driver.run_at(case["now"])
    if action := case.get("action"):
        apply_action(account, reminder_id, action, **case.get("action_fields", {}))

    update_reminder(account, reminder_id, **case["update"])

    actual = [
        {name: occurrence[name] for name in ("status", "scheduled_at", "snoozed_until", "expires_at")}
        for occurrence in account.list_records("occurrences")
    ]
    assert actual == case["expected"]


def test_move_to_a_later_zone_keeps_a_confirmation_and_a_skip(account, delivery_driver, create_reminder):
    reminder_id = create_reminder(**DAILY, due_at="2027-01-08T13:00:00Z", time_zone="America/New_York")
    delivery_driver.expect_messages("13:00", SMS_TO_DAD)
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    apply_action(account, reminder_id, "skip", local_date="2027-01-09")

    update_reminder(account, reminder_id, due_at="2027-01-08T16:00:00Z", time_zone="America/Los_Angeles")

    delivery_driver.expect_messages("16:00")
    delivery_driver.expect_messages("2027-01-09T16:00:00Z")
    delivery_driver.expect_messages("2027-01-10T16:00:00Z", SMS_TO_DAD)


@pytest.mark.parametrize("action", ["skip", "acknowledge"])
def test_early_answer_survives_a_change_of_time(account, delivery_driver, create_reminder, action):
    reminder_id = create_reminder(**DAILY)
    delivery_driver.run_at("08:00")
    apply_action(account, reminder_id, action)

    update_reminder(account, reminder_id, due_at="2027-01-08T09:05:00Z")

    delivery_driver.expect_messages("09:05")
    delivery_driver.expect_messages("2027-01-09T09:05:00Z", SMS_TO_DAD)


def test_snooze_survives_a_change_of_time(account, delivery_driver, create_reminder):
    reminder_id = create_reminder(**DAILY)
    delivery_driver.run_at("09:00")
    apply_action(account, reminder_id, "snooze", until="2027-01-08T10:00:00Z")

    update_reminder(account, reminder_id, due_at="2027-01-08T09:30:00Z")

    delivery_driver.expect_messages("09:30")
    delivery_driver.expect_messages("10:00", SMS_TO_DAD)


def test_unanswered_occurrence_starts_again_at_its_new_time(account, delivery_driver, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")

    update_reminder(account, reminder_id, due_at="2027-01-08T17:00:00Z")

    delivery_driver.expect_messages("09:05")
    delivery_driver.expect_messages("17:00", SMS_TO_DAD)


@pytest.mark.parametrize(
    "update",
    [
        {"repeat_rule": "FREQ=WEEKLY"},
        {"repeat_rule": None},
        {"time_zone": "Europe/Paris"},
        {"time_zone": "Europe/Paris", "due_at": "2027-01-08T08:00:00Z"},
    ],
)
def test_escalation_continues_after_a_change_of_rule_or_zone(
    account, delivery_driver, create_reminder, update
):
    reminder_id = create_reminder(**DAILY)
    delivery_driver.run_at("09:00")

    update_reminder(account, reminder_id, **update)

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_removing_a_time_keeps_the_skip_of_another(account, delivery_driver, create_reminder):
    reminder_id = create_reminder(**DAILY, times_of_day=THREE_TIMES)
    delivery_driver.run_at("08:00")
    apply_action(account, reminder_id, "skip", slot=1)

    update_reminder(account, reminder_id, times_of_day=THREE_TIMES[1:])

    delivery_driver.expect_messages("14:00")
    delivery_driver.expect_messages("20:00", SMS_TO_DAD)


def test_added_weekday_is_sent_in_the_same_week(account, delivery_driver, create_reminder):
    delivery_driver.run_at("2027-01-12T12:00:00Z")
    reminder_id = create_reminder(due_at="2027-01-04T09:00:00Z", repeat_rule="FREQ=WEEKLY")

    update_reminder(account, reminder_id, repeat_rule="FREQ=WEEKLY;BYDAY=MO,TH")

    delivery_driver.expect_messages("2027-01-14T09:00:00Z", SMS_TO_DAD)


def test_recipient_added_mid_escalation_starts_at_the_first_channel(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:02")

    update_reminder(account, reminder_id, recipient_ids=[dad_id, mum_id])

    delivery_driver.expect_messages("09:02", SMS_TO_MUM)
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)
    delivery_driver.expect_messages("09:07", CALL_TO_MUM)


def test_recipient_swapped_mid_escalation_has_their_own_log(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")

    update_reminder(account, reminder_id, recipient_ids=[mum_id])

    delivery_driver.expect_messages("09:01", SMS_TO_MUM)
    delivery_driver.expect_messages("09:06", CALL_TO_MUM)
    deliveries = get_latest_occurrence(account)["deliveries"]
    assert {delivery["recipient_name"]: len(delivery["attempts"]) for delivery in deliveries} == {
        "Dad": 1,
        "Mum": 2,
    }


def test_backup_is_not_asked_about_a_replaced_recipient(
    account, delivery_driver, create_reminder, mum_id, tom_id
):
    reminder_id = create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms"]}])
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    update_reminder(account, reminder_id, recipient_ids=[mum_id], title="Insulin")

    delivery_driver.expect_messages("09:05", SMS_TO_MUM)
    [alert] = delivery_driver.expect_messages("09:10", SMS_TO_TOM)
    assert alert.subject == "Maya: No answer from Mum: Insulin"


def test_own_snooze_of_an_ended_occurrence_leaves_out_a_later_recipient(
    account, delivery_driver, create_reminder, dad_id
):
    reminder_id = create_reminder(**DAILY, channels=["sms"], includes_owner=True, recipient_ids=[])
    delivery_driver.expect_messages("09:00", SMS_TO_MAYA)
    delivery_driver.expect_messages("09:05")
    update_reminder(account, reminder_id, recipient_ids=[dad_id])

    apply_action(account, reminder_id, "snooze", until="2027-01-08T15:00:00Z", is_own_delivery_only=True)

    delivery_driver.expect_messages("15:00", SMS_TO_MAYA)


def test_repeat_saved_offline_before_its_time_is_logged_as_missed(account, delivery_driver, create_reminder):
    delivery_driver.run_at("10:30")

    create_reminder(**DAILY, due_at="2027-01-08T08:00:00Z", saved_at="2027-01-08T07:00:00Z")

    delivery_driver.expect_messages("10:30")
    assert get_status(account) == "missed"
    delivery_driver.expect_messages("10:31", EMAIL_TO_OWNER)


def test_reminder_saves_after_a_snoozed_recipient_is_deleted(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder(recipient_ids=[dad_id, mum_id])
    delivery_driver.run_at("09:00")
    apply_action(account, reminder_id, "snooze", until="2027-01-08T10:00:00Z")
    assert account.delete(f"/contacts/{dad_id}").status_code == 204

    update_reminder(account, reminder_id, title="Drops")

    delivery_driver.expect_messages("10:00", SMS_TO_MUM)


def test_repeat_saved_in_the_minute_of_its_time_is_sent(delivery_driver, create_reminder):
    delivery_driver.run_at("09:00:30")

    create_reminder(**DAILY, saved_at="2027-01-08T09:00:30Z")

    delivery_driver.expect_messages("09:00:30", SMS_TO_DAD)
