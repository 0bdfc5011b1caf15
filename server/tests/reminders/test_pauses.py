import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    CALL_TO_MUM,
    CALL_TO_TOM,
    DAD_PHONE,
    EMAIL_TO_OWNER,
    MUM_PHONE,
    SMS_TO_DAD,
    SMS_TO_MUM,
    SMS_TO_TOM,
    apply_action,
    get_status,
)
from tests.reminders.replies.helpers import list_replies, review_reply

TOMORROW = "2027-01-09T00:00:00Z"


@pytest.fixture
def reminder_id(create_reminder):
    return create_reminder(repeat_rule="FREQ=DAILY")


@pytest.fixture(params=["reminder", "contact"])
def target_path(request, reminder_id, dad_id):
    return f"/reminders/{reminder_id}" if request.param == "reminder" else f"/contacts/{dad_id}"


def pause_record(account, path, until=None):
    account.post(f"{path}/pause", {"until": until}).raise_for_status()


def test_paused_occurrence_is_logged_and_not_sent(account, delivery_driver, target_path):
    pause_record(account, target_path)

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("12:00")

    assert get_status(account) == "paused"


def test_pause_ends_on_its_date(account, delivery_driver, target_path):
    pause_record(account, target_path, TOMORROW)

    delivery_driver.expect_messages("09:00")
    delivery_driver.expect_messages("2027-01-09T09:00:00Z", SMS_TO_DAD)


def test_resume_does_not_continue_a_paused_escalation(account, delivery_driver, target_path):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)

    pause_record(account, target_path)
    account.post(f"{target_path}/resume")

    delivery_driver.expect_messages("09:05")


def test_resume_sends_nothing_that_fell_due_while_the_engine_was_stopped(
    account, clock, delivery_driver, target_path
):
    pause_record(account, target_path)
    clock.set_time("2027-01-11T09:30:00Z")

    account.post(f"{target_path}/resume")

    delivery_driver.expect_messages("09:30")
    assert [occurrence["status"] for occurrence in account.list_records("occurrences")] == ["paused"] * 4
    delivery_driver.expect_messages("2027-01-12T09:00:00Z", SMS_TO_DAD)


def test_pause_of_a_contact_spares_the_other_recipients(
    account, create_reminder, delivery_driver, dad_id, mum_id
):
    create_reminder(recipient_ids=[dad_id, mum_id])

    pause_record(account, f"/contacts/{dad_id}")

    delivery_driver.expect_messages("09:00", SMS_TO_MUM)
    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


def test_pause_of_a_contact_covers_a_later_reminder(account, create_reminder, delivery_driver, dad_id):
    pause_record(account, f"/contacts/{dad_id}")

    create_reminder()

    delivery_driver.expect_messages("09:00")


def test_paused_contact_still_gets_a_team_alert(account, delivery_driver, dad_id):
    team_id = account.create_record("/teams", name="Choir", kind="project", member_ids=[dad_id])
    pause_record(account, f"/contacts/{dad_id}")

    account.create_record(
        "/team-alerts",
        team_id=team_id,
        message="Hall closed",
        channels=["sms"],
        send_at="2027-01-08T09:00:00Z",
    )

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)


def test_snooze_that_ends_during_a_pause_sends_nothing(account, delivery_driver, reminder_id):
    apply_action(account, reminder_id, "snooze", until="2027-01-08T11:00:00Z")

    pause_record(account, f"/reminders/{reminder_id}")

    delivery_driver.expect_messages("11:00")
    assert get_status(account) == "paused"


def test_snooze_that_ends_after_a_pause_is_sent(account, delivery_driver, reminder_id):
    apply_action(account, reminder_id, "snooze", until="2027-01-08T11:00:00Z")

    pause_record(account, f"/reminders/{reminder_id}", "2027-01-08T10:00:00Z")

    delivery_driver.expect_messages("11:00", SMS_TO_DAD)


def test_message_from_before_the_pause_can_be_confirmed(account, delivery_driver, reminder_id):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    pause_record(account, f"/reminders/{reminder_id}")

    delivery_driver.send_reply(DAD_PHONE, "done")

    assert get_status(account) == "acknowledged"


def test_queued_pause_that_has_ended_stops_nothing(account, delivery_driver, reminder_id):
    pause_record(account, f"/reminders/{reminder_id}", "2027-01-07T00:00:00Z")

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)


def test_queued_pause_that_has_ended_does_not_stop_the_backups(
    account, create_reminder, delivery_driver, dad_id, tom_id
):
    create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms", "voice"]}])
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    pause_record(account, f"/contacts/{dad_id}", "2027-01-08T00:00:00Z")

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)


def test_pause_stops_the_backups(account, create_reminder, delivery_driver, dad_id, tom_id):
    create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms", "voice"]}])
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    pause_record(account, f"/contacts/{dad_id}")

    delivery_driver.expect_messages("09:10", EMAIL_TO_OWNER)


def test_paused_contact_is_still_alerted_as_a_backup(account, create_reminder, delivery_driver, tom_id):
    create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms"]}])

    pause_record(account, f"/contacts/{tom_id}")

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)


@pytest.fixture
def shared_reminder_id(account, create_reminder, delivery_driver, dad_id, mum_id):
    """One of Dad and Mum has to confirm. Dad was paused and resumed after his text."""
    reminder_id = create_reminder(recipient_ids=[dad_id, mum_id], is_one_acknowledgement_enough=True)
    delivery_driver.expect_messages("09:00", SMS_TO_DAD, SMS_TO_MUM)
    pause_record(account, f"/contacts/{dad_id}")
    account.post(f"/contacts/{dad_id}/resume")
    return reminder_id


def test_confirmation_by_another_recipient_closes_a_paused_delivery(delivery_driver, shared_reminder_id):
    delivery_driver.send_reply(MUM_PHONE, "DONE")

    assert "already done" in delivery_driver.send_reply(DAD_PHONE, "SNOOZE")


def test_confirmation_by_the_owner_closes_a_paused_delivery(account, delivery_driver, shared_reminder_id):
    apply_action(account, shared_reminder_id, "acknowledge")

    assert "already done" in delivery_driver.send_reply(DAD_PHONE, "SNOOZE")


def test_skip_closes_a_paused_delivery(account, delivery_driver, shared_reminder_id):
    apply_action(account, shared_reminder_id, "skip")

    assert "no longer needs an answer" in delivery_driver.send_reply(DAD_PHONE, "SNOOZE")


@pytest.mark.parametrize("action", ["acknowledge", "skip"])
def test_restore_does_not_continue_a_paused_escalation(account, delivery_driver, shared_reminder_id, action):
    apply_action(account, shared_reminder_id, action)

    apply_action(account, shared_reminder_id, "restore")

    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


def test_undone_reply_does_not_continue_a_paused_escalation(account, delivery_driver, shared_reminder_id):
    delivery_driver.send_reply(MUM_PHONE, "ok")

    review_reply(account, list_replies(account)[0], "not_done")

    delivery_driver.expect_messages("09:05", CALL_TO_MUM)


def test_restore_continues_an_escalation_that_started_after_a_pause(
    account, clock, delivery_driver, reminder_id, target_path
):
    clock.set_time("2027-01-08T08:59:00Z")
    pause_record(account, target_path)
    account.post(f"{target_path}/resume")
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("09:05", CALL_TO_DAD)


def test_restore_keeps_a_failure_that_preceded_a_pause(account, delivery_driver, reminder_id, target_path):
    for time_text in ("09:00", "09:05", "09:10", "09:15", "09:20"):
        delivery_driver.run_at(time_text)
    pause_record(account, target_path)
    account.post(f"{target_path}/resume")
    apply_action(account, reminder_id, "acknowledge")

    apply_action(account, reminder_id, "restore")

    assert get_status(account) == "exhausted"
