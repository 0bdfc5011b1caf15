import pytest

from tests.reminders.helpers import DAD_PHONE, EMAIL_TO_OWNER, SMS_TO_DAD, SMS_TO_TOM, get_status
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.fixture
def reminder_id(create_reminder):
    return create_reminder(channels=["sms"], repeat_rule="FREQ=DAILY")


@pytest.fixture
def link(account, delivery_driver, reminder_id, mum_id):
    """Dad did not answer his text, and Mum then replaced him as the recipient."""
    [message] = delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05")
    delivery_driver.expect_messages("09:06", EMAIL_TO_OWNER)
    account.patch(f"/reminders/{reminder_id}", {"recipient_ids": [mum_id]})
    return f"/ack/{message.reminder.token}"


def test_page_hides_a_later_note(client, account, reminder_id, link):
    account.patch(f"/reminders/{reminder_id}", {"body": "Door code"})

    assert "Door code" not in client.get(link).text


def test_answer_hides_a_later_title(account, delivery_driver, reminder_id, link):
    account.patch(f"/reminders/{reminder_id}", {"title": "Insulin"})

    answer = delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert answer == "Belfry: That reminder no longer needs an answer."


def test_late_confirmation_of_the_unchanged_text_counts(account, delivery_driver, link):
    delivery_driver.send_reply(DAD_PHONE, "DONE")

    assert get_status(account) == "acknowledged"


def test_snooze_is_forwarded_instead_of_applied(delivery_driver, link):
    delivery_driver.send_reply(DAD_PHONE, "SNOOZE")

    delivery_driver.expect_messages("09:21", SMS_TO_MAYA)


def test_removed_backup_gets_no_follow_up_with_a_later_title(
    account, delivery_driver, create_reminder, tom_id
):
    reminder_id = create_reminder(channels=["sms"], backups=[{"contact_id": tom_id, "channels": ["sms"]}])
    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    account.patch(f"/reminders/{reminder_id}", {"backups": [], "title": "Insulin"})

    delivery_driver.send_reply(DAD_PHONE, "DONE")

    delivery_driver.expect_messages("09:06")
