"""Backups and notices when the recipients of one reminder answer differently."""

import pytest

from belfry.core.protocols.channel_sender import (
    Channel,
    FailureReason,
    RecipientAction,
    SendError,
    SendResult,
)
from tests.reminders.helpers import (
    CALL_TO_TOM,
    DAD_PHONE,
    EMAIL_TO_OWNER,
    MUM_PHONE,
    SMS_TO_MUM,
    SMS_TO_TOM,
    TOM_PHONE,
    get_latest_occurrence,
    get_status,
)


def undo_confirmation(account):
    [reply] = [item for item in account.list_records("replies") if item["outcome"] == "confirmed"]
    account.post(f"/replies/{reply['id']}/review", {"decision": "not_done"})


@pytest.fixture
def create_shared_reminder(create_reminder, delivery_driver, dad_id, mum_id):
    """Create a reminder that was texted to Dad and Mum at 09:00."""

    def _create_shared_reminder(**fields):
        reminder_id = create_reminder(channels=["sms"], recipient_ids=[dad_id, mum_id], **fields)
        delivery_driver.run_at("09:00")
        return reminder_id

    return _create_shared_reminder


@pytest.fixture
def backups(tom_id):
    return [{"contact_id": tom_id, "channels": ["sms", "voice"]}]


@pytest.fixture
def alert(create_shared_reminder, delivery_driver, backups):
    """Mum snoozed until 11:00, and Tom was alerted at 09:05."""
    create_shared_reminder(backups=backups)
    delivery_driver.send_reply(MUM_PHONE, "in 2 hours")
    return delivery_driver.expect_messages("09:05", SMS_TO_TOM)[0]


def test_alert_during_a_snooze_names_only_the_unanswered_contact(alert):
    assert alert.subject == "Maya: No answer from Dad: Tablets"


def test_backups_wait_for_a_snooze_if_one_answer_is_enough(create_shared_reminder, delivery_driver, backups):
    create_shared_reminder(backups=backups, is_one_acknowledgement_enough=True)

    delivery_driver.send_reply(MUM_PHONE, "in 2 hours")

    delivery_driver.expect_messages("09:05")


def test_snooze_of_one_contact_does_not_stop_the_backups(create_shared_reminder, delivery_driver, backups):
    create_shared_reminder(backups=backups)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    delivery_driver.send_reply(MUM_PHONE, "in 2 hours")

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)


def test_backups_start_again_when_the_snoozed_contact_does_not_answer(delivery_driver, alert):
    delivery_driver.send_reply(TOM_PHONE, "OK")
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)

    delivery_driver.expect_messages("11:00", SMS_TO_MUM)

    delivery_driver.expect_messages("11:05", SMS_TO_TOM)


def test_follow_up_does_not_wait_for_the_snoozed_contact(delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    [follow_up] = delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    assert follow_up.subject == "Maya: Now confirmed for Dad: Tablets"


def test_later_failure_of_another_contact_does_not_retract_a_follow_up(delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:06")
    delivery_driver.run_at("11:00")

    [second_alert] = delivery_driver.expect_messages("11:05", SMS_TO_TOM)

    assert second_alert.subject == "Maya: No answer from Mum: Tablets"


def test_alert_records_whom_it_named(account, alert):
    occurrence = get_latest_occurrence(account)

    dad_delivery, _mum_delivery = occurrence["deliveries"]
    [attempt] = occurrence["backup_deliveries"][0]["attempts"]
    assert attempt["named_delivery_ids"] == [dad_delivery["id"]]


def test_confirmation_of_a_contact_outside_the_alert_has_no_follow_up(delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "in 30 min")

    delivery_driver.send_reply(MUM_PHONE, "DONE")

    delivery_driver.expect_messages("09:06")


def test_each_contact_in_an_alert_has_a_follow_up(create_shared_reminder, delivery_driver, backups):
    create_shared_reminder(backups=backups)
    delivery_driver.run_at("09:05")
    delivery_driver.send_reply(DAD_PHONE, "in 30 min")
    delivery_driver.send_reply(MUM_PHONE, "DONE")
    delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    [follow_up] = delivery_driver.expect_messages("09:07", SMS_TO_TOM)
    assert follow_up.subject == "Maya: Now confirmed for Dad and Mum: Tablets"


def test_retraction_is_not_repeated_for_another_contact(account, delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:06")
    undo_confirmation(account)
    delivery_driver.run_at("09:07")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:08")
    delivery_driver.run_at("11:00")

    [second_alert] = delivery_driver.expect_messages("11:05", SMS_TO_TOM)

    assert second_alert.subject == "Maya: No answer from Mum: Tablets"


def test_each_undone_confirmation_is_retracted(account, create_shared_reminder, delivery_driver, backups):
    create_shared_reminder(backups=backups)
    delivery_driver.run_at("09:05")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.send_reply(MUM_PHONE, "DONE")
    delivery_driver.run_at("09:06")

    for reply, time_text in zip(account.list_records("replies"), ["09:07", "09:08"], strict=True):
        account.post(f"/replies/{reply['id']}/review", {"decision": "not_done"})

        delivery_driver.expect_messages(time_text, SMS_TO_TOM)


def test_alert_omits_a_contact_who_was_paused_since(
    account, create_shared_reminder, delivery_driver, backups, mum_id
):
    create_shared_reminder(backups=backups)
    delivery_driver.run_at("09:05")

    account.post(f"/contacts/{mum_id}/pause", {"until": None})

    [call] = delivery_driver.expect_messages("09:10", CALL_TO_TOM)
    assert call.reminder.backup.names == "Dad"


@pytest.mark.parametrize(
    ("text", "expected_answer"),
    [("OK", "OK 1 to check on Dad and Mum"), ("OK 1", "Thanks for checking on Dad and Mum")],
)
def test_checking_on_a_contact_outside_the_alert_needs_the_reply_number(
    account, create_shared_reminder, delivery_driver, backups, text, expected_answer
):
    create_shared_reminder(backups=backups)
    delivery_driver.send_reply(MUM_PHONE, "DONE")
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    undo_confirmation(account)

    assert expected_answer in delivery_driver.send_reply(TOM_PHONE, text)


def test_missed_call_does_not_extend_what_a_reply_promises(
    account, create_shared_reminder, delivery_driver, senders, backups
):
    create_shared_reminder(backups=backups)
    delivery_driver.send_reply(MUM_PHONE, "DONE")
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    undo_confirmation(account)
    senders[Channel.VOICE].next_outcomes = [SendError(FailureReason.NO_ANSWER, "ring timeout")]
    delivery_driver.run_at("09:10")

    assert "OK 1 to check on Dad and Mum" in delivery_driver.send_reply(TOM_PHONE, "OK")


def test_keypad_answer_to_an_outdated_alert_repeats_it_with_every_name(
    account, create_shared_reminder, delivery_driver, senders, backups
):
    create_shared_reminder(backups=backups)
    delivery_driver.send_reply(MUM_PHONE, "DONE")
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    senders[Channel.VOICE].on_send = lambda: undo_confirmation(account)
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.ACKNOWLEDGE)]

    _call, alert = delivery_driver.expect_messages("09:10", CALL_TO_TOM, SMS_TO_TOM)

    assert alert.subject == "Maya: No answer from Dad and Mum: Tablets"


def test_follow_up_does_not_wait_for_a_paused_contact(
    account, create_shared_reminder, delivery_driver, backups, mum_id
):
    create_shared_reminder(backups=backups)
    delivery_driver.run_at("09:05")
    account.post(f"/contacts/{mum_id}/pause", {"until": None})

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    follow_up, _notice = delivery_driver.expect_messages("09:06", SMS_TO_TOM, EMAIL_TO_OWNER)
    assert follow_up.subject == "Maya: Now confirmed for Dad: Tablets"


def test_making_one_answer_enough_applies_an_earlier_confirmation(
    account, create_shared_reminder, delivery_driver
):
    reminder_id = create_shared_reminder()
    delivery_driver.send_reply(MUM_PHONE, "DONE")

    account.patch(f"/reminders/{reminder_id}", {"is_one_acknowledgement_enough": True})

    assert get_status(account) == "acknowledged"


def test_queued_notice_omits_a_contact_who_has_confirmed(create_shared_reminder, delivery_driver):
    create_shared_reminder()
    delivery_driver.run_at("09:05")

    delivery_driver.send_reply(MUM_PHONE, "DONE")

    [notice] = delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)
    assert notice.subject == "Dad didn't confirm: Tablets (09:00)"


def test_confirmation_during_another_contacts_snooze_discards_the_queued_notice(
    create_shared_reminder, delivery_driver
):
    create_shared_reminder()
    delivery_driver.send_reply(MUM_PHONE, "in 2 hours")
    delivery_driver.run_at("09:05")

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:06")
