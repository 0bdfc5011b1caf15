import pytest

from belfry.core.protocols.channel_sender import Channel, RecipientAction, SendResult
from tests.reminders.helpers import (
    CALL_TO_TOM,
    DAD_PHONE,
    DUE_DATE,
    EMAIL_TO_OWNER,
    MUM_PHONE,
    SMS_TO_DAD,
    SMS_TO_MUM,
    SMS_TO_TOM,
    TOM_PHONE,
    apply_action,
    get_status,
)
from tests.reminders.replies.helpers import list_outcomes, list_replies, review_reply
from tests.sync.helpers import send_undoable_request


@pytest.fixture
def backups(tom_id, mum_id):
    return [{"contact_id": tom_id, "channels": ["sms", "voice"]}, {"contact_id": mum_id, "channels": ["sms"]}]


@pytest.fixture
def reminder_id(create_reminder, delivery_driver, backups):
    """Dad was texted at 09:00. Tom follows at 09:05 and 09:10, and Mum at 09:15."""
    reminder_id = create_reminder(channels=["sms"], backups=backups)
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    return reminder_id


@pytest.fixture
def alert(delivery_driver, reminder_id):
    return delivery_driver.expect_messages("09:05", SMS_TO_TOM)[0]


def test_alert_names_the_person_the_reminder_and_their_number(alert):
    assert alert.text.splitlines()[:2] == [
        "Maya: No answer from Dad: Tablets (09:00)",
        f"Can you check on Dad ({DAD_PHONE})? Reply OK if you will, or tap {alert.reminder.acknowledge_url}",
    ]


def test_confirmation_in_time_alerts_nobody(delivery_driver, reminder_id):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:05")


def test_owner_is_told_after_the_last_backup(delivery_driver, alert):
    delivery_driver.expect_messages("09:10", CALL_TO_TOM)
    delivery_driver.expect_messages("09:15", SMS_TO_MUM)
    delivery_driver.expect_messages("09:20")

    [notice] = delivery_driver.expect_messages("09:21", EMAIL_TO_OWNER)

    assert notice.subject == "Dad didn't confirm: Tablets (09:00)"


@pytest.mark.parametrize("text", ["I'll check", "OK", "done", "ok I'll ring him now", "on my way"])
def test_taking_over_stops_the_escalation_without_confirming(account, delivery_driver, alert, text):
    delivery_driver.send_reply(TOM_PHONE, text)

    [notice] = delivery_driver.expect_messages("09:15", EMAIL_TO_OWNER)
    assert notice.subject == "Tom is checking on Dad: Tablets (09:00)"
    assert get_status(account) == "exhausted"


@pytest.mark.parametrize("text", ["I'll check tomorrow", "he took them", "can you check?"])
def test_other_replies_are_forwarded(account, delivery_driver, alert, text):
    delivery_driver.send_reply(TOM_PHONE, text)

    assert (list_outcomes(account), get_status(account)) == ([(text, "forwarded")], "sending")


def test_backup_takes_over_by_link(client, account, alert):
    page = client.post(f"/ack/{alert.reminder.token}")

    assert "Thanks for checking" in page.text
    assert get_status(account) == "exhausted"


def test_page_offers_to_call_the_recipient(client, alert):
    page = client.get(f"/ack/{alert.reminder.token}")

    assert f'href="tel:{DAD_PHONE}"' in page.text


def test_backup_takes_over_by_keypad(account, delivery_driver, senders, alert):
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.ACKNOWLEDGE)]

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)

    assert get_status(account) == "exhausted"


def test_owner_takes_over_in_the_app(account, delivery_driver, reminder_id, alert):
    apply_action(account, reminder_id, "take-over")

    delivery_driver.expect_messages("09:15")
    assert get_status(account) == "exhausted"


def test_earlier_backup_stops_a_later_one(account, delivery_driver, alert):
    delivery_driver.run_at("09:10")
    delivery_driver.expect_messages("09:15", SMS_TO_MUM)

    delivery_driver.send_reply(TOM_PHONE, "I'll check")

    assert get_status(account) == "exhausted"


def test_refusal_starts_the_next_backup_at_once(delivery_driver, alert):
    delivery_driver.send_reply(TOM_PHONE, "Sorry, I can't")

    delivery_driver.expect_messages("09:05", SMS_TO_MUM)


def test_late_confirmation_tells_only_the_alerted_backups_once(delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    [follow_up] = delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    assert follow_up.text == "Maya: Now confirmed for Dad: Tablets (09:00)\nSTOP to opt out"
    delivery_driver.expect_messages("09:30")


def test_undoing_mark_done_resumes_the_backup_without_a_follow_up(
    account, delivery_driver, reminder_id, alert
):
    apply_action(account, reminder_id, "acknowledge")
    delivery_driver.expect_messages("09:05:05")

    apply_action(account, reminder_id, "restore")

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)


@pytest.fixture
def mark_done_undo_path(account, reminder_id, alert):
    url = f"/reminders/{reminder_id}/acknowledge"
    return send_undoable_request(account, "post", url, {"local_date": DUE_DATE})


def test_undo_of_mark_done_retracts_a_sent_follow_up(account, delivery_driver, mark_done_undo_path):
    delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    assert account.post(mark_done_undo_path).status_code == 204

    [retraction] = delivery_driver.expect_messages("09:07", SMS_TO_TOM)
    assert retraction.subject == "Maya: No longer confirmed for Dad: Tablets"


def test_undo_of_mark_done_cancels_an_unsent_follow_up(account, delivery_driver, mark_done_undo_path):
    account.post(mark_done_undo_path)

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)


def undo_latest_reply(account):
    review_reply(account, list_replies(account)[-1], "not_done")


def test_undo_of_a_confirmation_retracts_its_follow_up(account, delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    undo_latest_reply(account)

    [retraction] = delivery_driver.expect_messages("09:07", SMS_TO_TOM)
    assert retraction.subject == "Maya: No longer confirmed for Dad: Tablets"


def test_retraction_reaches_every_backup_who_was_told(account, delivery_driver, alert):
    delivery_driver.run_at("09:10")
    delivery_driver.expect_messages("09:15", SMS_TO_MUM)
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:16")

    undo_latest_reply(account)

    assert {message.address for message in delivery_driver.run_at("09:17")} == {TOM_PHONE, MUM_PHONE}


def test_retraction_is_sent_although_the_owner_had_taken_over(account, delivery_driver, reminder_id, alert):
    apply_action(account, reminder_id, "take-over")
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("09:06", SMS_TO_TOM)

    undo_latest_reply(account)

    delivery_driver.expect_messages("09:07", SMS_TO_TOM)


def test_confirmation_after_a_retraction_is_reported_again(account, delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.run_at("09:06")
    undo_latest_reply(account)
    delivery_driver.run_at("09:07")

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    [follow_up] = delivery_driver.expect_messages("09:08", SMS_TO_TOM)
    assert follow_up.subject == "Maya: Now confirmed for Dad: Tablets"


def test_undo_after_the_last_gap_alerts_the_first_backup(account, delivery_driver, reminder_id):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("09:30")

    undo_latest_reply(account)

    delivery_driver.expect_messages("09:30", SMS_TO_TOM)


def test_follow_up_does_not_name_a_paused_recipient(
    account, delivery_driver, create_reminder, dad_id, mum_id, backups
):
    create_reminder(channels=["sms"], recipient_ids=[dad_id, mum_id], backups=backups)
    account.post(f"/contacts/{mum_id}/pause", {"until": None})
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    [follow_up] = delivery_driver.expect_messages("09:06", SMS_TO_TOM)
    assert follow_up.subject == "Maya: Now confirmed for Dad: Tablets"


def test_backups_start_again_after_the_recipients_snooze(delivery_driver, alert):
    delivery_driver.send_reply(DAD_PHONE, "SNOOZE")

    delivery_driver.expect_messages("09:20", SMS_TO_DAD)
    delivery_driver.expect_messages("09:25", SMS_TO_TOM)


def test_skip_stops_the_backups(account, delivery_driver, reminder_id, alert):
    apply_action(account, reminder_id, "skip")

    delivery_driver.expect_messages("09:15")


def test_deleting_the_alerted_contact_starts_the_next_backup(account, delivery_driver, tom_id, alert):
    account.delete(f"/contacts/{tom_id}")

    delivery_driver.expect_messages("09:05", SMS_TO_MUM)


def test_deleted_contact_leaves_default_backups(account, dad_id, tom_id, backups):
    account.patch(f"/contacts/{dad_id}", {"default_backups": backups})

    account.delete(f"/contacts/{tom_id}")

    contacts = {contact["id"]: contact for contact in account.list_records("contacts")}
    assert contacts[dad_id]["default_backups"] == backups[1:]


def test_alert_names_only_those_who_did_not_answer(delivery_driver, create_reminder, dad_id, mum_id, backups):
    create_reminder(channels=["sms"], recipient_ids=[dad_id, mum_id], backups=backups)
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(MUM_PHONE, "DONE")

    [alert] = delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    assert alert.subject == "Maya: No answer from Dad: Tablets"


def test_one_alert_and_answer_cover_reminders_due_together(
    account, delivery_driver, create_reminder, backups
):
    for title in ("Aspirin", "Statin"):
        create_reminder(title=title, channels=["sms"], backups=backups)
    delivery_driver.run_at("09:00")

    [alert] = delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    delivery_driver.send_reply(TOM_PHONE, "OK")

    assert alert.subject == "Maya: No answer from Dad: Aspirin and Statin"
    delivery_driver.expect_messages("09:10", EMAIL_TO_OWNER)


def test_push_cannot_reach_a_contact(account, reminder_id, tom_id):
    response = account.patch(
        f"/reminders/{reminder_id}", {"backups": [{"contact_id": tom_id, "channels": ["push"]}]}
    )

    assert response.json()["code"] == "push_only_for_contacts"
