import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    EMAIL_TO_OWNER,
    SMS_TO_DAD,
    SMS_TO_MUM,
    apply_action,
    get_latest_occurrence,
    get_status,
)


def snooze_reminder(account, reminder_id, until):
    return apply_action(account, reminder_id, "snooze", until=until)


def test_mark_done_stops_every_recipient(delivery_driver, account, dad_id, mum_id, create_reminder):
    reminder_id = create_reminder(recipient_ids=[dad_id, mum_id])
    delivery_driver.run_at("09:00")

    apply_action(account, reminder_id, "acknowledge")

    assert delivery_driver.run_at("09:05") == []
    assert get_status(account) == "acknowledged"


def test_acknowledging_only_the_own_delivery_leaves_the_others(delivery_driver, account, create_reminder):
    reminder_id = create_reminder(includes_owner=True)
    delivery_driver.run_at("09:00")

    apply_action(account, reminder_id, "acknowledge", is_own_delivery_only=True)

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


@pytest.mark.parametrize(("saved_time", "expected_time"), [("09:02", "09:02"), ("12:00", "11:00")])
def test_queued_mark_done_keeps_its_time_unless_that_is_ahead(
    delivery_driver, account, create_reminder, saved_time, expected_time
):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("11:00")

    apply_action(account, reminder_id, "acknowledge", saved_at=f"2027-01-08T{saved_time}:00Z")

    [delivery] = get_latest_occurrence(account)["deliveries"]
    assert delivery["ended_at"] == f"2027-01-08T{expected_time}:00Z"


def test_queued_own_confirmation_keeps_its_time_for_those_it_stops(delivery_driver, account, create_reminder):
    reminder_id = create_reminder(includes_owner=True, is_one_acknowledgement_enough=True)
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("11:00")
    saved_at = "2027-01-08T09:02:00Z"

    apply_action(account, reminder_id, "acknowledge", saved_at=saved_at, is_own_delivery_only=True)

    assert {delivery["ended_at"] for delivery in get_latest_occurrence(account)["deliveries"]} == {saved_at}


def test_snooze_restarts_the_chain(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")

    snooze_reminder(account, reminder_id, "2027-01-08T10:00:00Z")

    delivery_driver.expect_messages("09:05")
    delivery_driver.expect_messages("10:00", SMS_TO_DAD)
    delivery_driver.expect_messages("10:05", CALL_TO_DAD)


def test_snooze_before_the_due_time_replaces_it(delivery_driver, account, create_reminder):
    snooze_reminder(account, create_reminder(), "2027-01-08T15:00:00Z")

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("15:00", SMS_TO_DAD)


def test_snooze_does_not_move_the_next_occurrence(delivery_driver, account, create_reminder):
    snooze_reminder(account, create_reminder(repeat_rule="FREQ=WEEKLY"), "2027-01-08T11:00:00Z")
    delivery_driver.run_at("11:00")
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("2027-01-15T09:00:00Z", SMS_TO_DAD)


def test_snooze_past_the_next_occurrence_is_refused(account, create_reminder):
    response = snooze_reminder(account, create_reminder(repeat_rule="FREQ=DAILY"), "2027-01-09T09:00:00Z")

    assert response.json()["code"] == "snooze_past_next_occurrence"


def test_snooze_that_arrives_hours_late_alerts_nobody_again(
    delivery_driver, account, mum_id, create_reminder
):
    reminder_id = create_reminder(channels=["sms"], backups=[{"contact_id": mum_id, "channels": ["sms"]}])
    for time_text in ("09:00", "09:05", "09:10", "12:00"):
        delivery_driver.run_at(time_text)

    snooze_reminder(account, reminder_id, "2027-01-08T09:12:00Z")

    delivery_driver.expect_messages("12:00")


def test_snoozed_occurrence_follows_a_change_of_recipient(delivery_driver, account, mum_id, create_reminder):
    reminder_id = create_reminder()
    snooze_reminder(account, reminder_id, "2027-01-08T10:00:00Z")

    account.patch(f"/reminders/{reminder_id}", {"recipient_ids": [mum_id]})

    delivery_driver.expect_messages("10:00", SMS_TO_MUM)


def test_escalation_follows_a_change_of_channels(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")

    account.patch(f"/reminders/{reminder_id}", {"channels": ["sms", "whatsapp"]})

    delivery_driver.expect_messages("09:05", ("whatsapp", DAD_PHONE))


def test_skip_affects_one_occurrence(delivery_driver, account, create_reminder):
    apply_action(account, create_reminder(repeat_rule="FREQ=DAILY"), "skip")

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("2027-01-09T09:00:00Z", SMS_TO_DAD)


def test_restore_undoes_a_skip(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    apply_action(account, reminder_id, "skip")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)


def test_restore_resumes_the_escalation_after_mark_done(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("09:04")
    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_restore_resumes_the_snooze_after_mark_done(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    snooze_reminder(account, reminder_id, "2027-01-08T12:00:00Z")
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("11:59")
    delivery_driver.expect_messages("12:00", SMS_TO_DAD)


def test_restore_of_an_unanswered_occurrence_sends_no_second_notice(
    delivery_driver, account, create_reminder
):
    reminder_id = create_reminder(channels=["sms"])
    delivery_driver.run_at("09:00")
    delivery_driver.run_at("09:05")
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore")

    assert get_status(account) == "exhausted"
    delivery_driver.expect_messages("09:07")
    delivery_driver.expect_messages("09:10")


def test_date_that_is_not_an_occurrence_is_refused(account, create_reminder):
    response = apply_action(account, create_reminder(), "skip", local_date="2027-01-09")

    assert response.json()["code"] == "unknown_occurrence"


@pytest.mark.parametrize(
    ("method", "body"), [("DELETE", None), ("PATCH", {"due_at": "2027-01-08T12:00:00Z"})]
)
def test_change_one_second_before_the_due_time_prevents_the_send(
    delivery_driver, account, create_reminder, method, body
):
    reminder_id = create_reminder()
    delivery_driver.run_at("08:59:59")

    account.request(method, f"/reminders/{reminder_id}", body)

    assert delivery_driver.run_at("09:00") == []


def test_deleting_a_reminder_syncs_tombstones_for_its_occurrences(delivery_driver, account, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    page = account.get_sync_page()

    account.delete(f"/reminders/{reminder_id}")

    [occurrence] = page["changes"]["occurrences"]["records"]
    assert account.get_sync_page(page["cursor"])["changes"]["occurrences"]["deleted_ids"] == [
        occurrence["id"]
    ]


def test_recipient_of_an_upcoming_reminder_cannot_be_deleted(account, dad_id, create_reminder):
    create_reminder()

    assert account.delete(f"/contacts/{dad_id}").json()["code"] == "contact_in_use"


def test_restore_keeps_the_answer_of_one_person_that_was_enough(
    account, delivery_driver, create_reminder, dad_id, mum_id
):
    reminder_id = create_reminder(recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=True)
    messages = delivery_driver.run_at("09:00")
    delivery_driver.send_reply(messages[0].address, "done")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("09:05")
