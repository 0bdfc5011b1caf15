from tests.reminders.helpers import (
    CALL_TO_DAD,
    CALL_TO_TOM,
    DAD_PHONE,
    DUE_DATE,
    SMS_TO_DAD,
    SMS_TO_TOM,
    TOM_PHONE,
)
from tests.reminders.replies.helpers import list_outcomes, list_replies, list_statuses, review_reply
from tests.sync.helpers import send_undoable_request


def reply_while_deleted(account, delivery_driver, reminder_id, text):
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    delivery_driver.send_reply(DAD_PHONE, text)
    assert account.post(undo_path).status_code == 204


def test_confirmation_counts_after_the_undo(account, delivery_driver, create_reminder):
    reply_while_deleted(account, delivery_driver, create_reminder(), "DONE")

    delivery_driver.expect_messages("09:05")
    assert list_outcomes(account) == [("DONE", "confirmed")]


def test_snooze_counts_after_the_undo(account, delivery_driver, create_reminder):
    reply_while_deleted(account, delivery_driver, create_reminder(), "SNOOZE")

    delivery_driver.expect_messages("09:14")
    delivery_driver.expect_messages("09:15", SMS_TO_DAD)


def test_unclear_reply_confirms_nothing_after_the_undo(account, delivery_driver, create_reminder):
    reply_while_deleted(account, delivery_driver, create_reminder(), "Done but dizzy")

    assert list_statuses(account) == ["sending"]


def test_reply_to_a_shared_message_confirms_the_restored_reminder(account, delivery_driver, create_reminder):
    create_reminder(title="Aspirin")

    reply_while_deleted(account, delivery_driver, create_reminder(title="Statin"), "DONE")

    assert list_statuses(account) == ["acknowledged", "acknowledged"]


def test_number_of_another_reminder_leaves_the_restored_one_open(account, delivery_driver, create_reminder):
    create_reminder(title="Aspirin")

    reply_while_deleted(account, delivery_driver, create_reminder(title="Statin"), "DONE 1")

    [call] = delivery_driver.expect_messages("09:05", CALL_TO_DAD)
    assert call.subject == "Maya: Statin"


def test_owner_can_undo_the_whole_repeated_reply(account, delivery_driver, create_reminder):
    create_reminder(title="Aspirin")
    reply_while_deleted(account, delivery_driver, create_reminder(title="Statin"), "DONE")

    review_reply(account, list_replies(account)[0], "not_done")

    assert list_statuses(account) == ["sending", "sending"]


def confirm_by_link_while_deleted(client, account, delivery_driver, reminder_id, **form):
    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    client.post(f"/ack/{message.reminder.token}", data=form)
    assert account.post(undo_path).status_code == 204


def test_confirmation_by_link_counts_after_the_undo(client, account, delivery_driver, create_reminder):
    confirm_by_link_while_deleted(client, account, delivery_driver, create_reminder())

    assert list_statuses(account) == ["acknowledged"]


def test_link_of_a_shared_message_confirms_the_restored_reminder(
    client, account, delivery_driver, create_reminder
):
    create_reminder(title="Aspirin")

    confirm_by_link_while_deleted(client, account, delivery_driver, create_reminder(title="Statin"))

    assert list_statuses(account) == ["acknowledged", "acknowledged"]


def test_button_of_another_reminder_leaves_the_restored_one_open(
    client, account, delivery_driver, create_reminder
):
    create_reminder(title="Aspirin")
    statin_id = create_reminder(title="Statin")

    confirm_by_link_while_deleted(client, account, delivery_driver, statin_id, reply_number=1)

    [call] = delivery_driver.expect_messages("09:05", CALL_TO_DAD)
    assert call.subject == "Maya: Statin"


def test_snooze_by_link_counts_from_its_own_time(client, account, delivery_driver, create_reminder):
    reminder_id = create_reminder()
    [message] = delivery_driver.run_at("09:00")
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    client.post(f"/ack/{message.reminder.token}/snooze")
    delivery_driver.run_at("09:02")

    account.post(undo_path)

    delivery_driver.expect_messages("09:14")
    delivery_driver.expect_messages("09:15", SMS_TO_DAD)


def test_snooze_of_a_shared_message_snoozes_the_restored_reminder(account, delivery_driver, create_reminder):
    create_reminder(title="Aspirin")

    reply_while_deleted(account, delivery_driver, create_reminder(title="Statin"), "SNOOZE")

    assert list_statuses(account) == ["scheduled", "scheduled"]


def mark_done(account, reminder_id):
    """Return the path of the Undo."""
    url = f"/reminders/{reminder_id}/acknowledge"
    return send_undoable_request(account, "post", url, {"local_date": DUE_DATE})


def test_reply_counts_after_the_undo_of_mark_done(account, delivery_driver, create_reminder):
    reminder_id = create_reminder()
    delivery_driver.run_at("09:00")
    undo_path = mark_done(account, reminder_id)
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert account.post(undo_path).status_code == 204

    delivery_driver.expect_messages("09:05")


def test_link_counts_after_the_undo_of_mark_done(client, account, delivery_driver, create_reminder):
    reminder_id = create_reminder()
    [message] = delivery_driver.run_at("09:00")
    undo_path = mark_done(account, reminder_id)
    client.post(f"/ack/{message.reminder.token}")

    assert account.post(undo_path).status_code == 204

    delivery_driver.expect_messages("09:05")


def test_backup_who_was_told_not_to_check_is_asked_again(account, delivery_driver, tom_id, create_reminder):
    reminder_id = create_reminder(
        channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms", "voice"]}]
    )
    delivery_driver.run_at("09:00")
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    undo_path = send_undoable_request(account, "delete", f"/reminders/{reminder_id}")
    assert "no longer needs an answer" in delivery_driver.send_reply(TOM_PHONE, "OK")

    account.post(undo_path)

    delivery_driver.expect_messages("09:10", CALL_TO_TOM)
