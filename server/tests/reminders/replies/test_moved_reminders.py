import pytest

from tests.reminders.helpers import DAD_PHONE, SMS_TO_DAD
from tests.reminders.replies.helpers import SMS_TO_MAYA


@pytest.fixture
def message(account, delivery_driver, create_reminder):
    """Dad's message of 09:00, after which the owner moved the reminder to 15:00."""
    reminder_id = create_reminder()
    [message] = delivery_driver.run_at("09:00")
    account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-08T15:00:00Z"})
    return message


def test_snooze_by_reply_keeps_the_new_time(delivery_driver, message):
    delivery_driver.send_reply(DAD_PHONE, "later")

    delivery_driver.expect_messages("09:15", SMS_TO_MAYA)
    delivery_driver.expect_messages("15:00", SMS_TO_DAD)


def test_page_shows_the_new_time(client, message):
    assert "Snoozed until 15:00" in client.get(f"/ack/{message.reminder.token}").text


def test_answer_labels_the_send_time_after_a_repeating_task_has_advanced(
    delivery_driver, create_reminder, create_source
):
    task_id = create_source("task", due_at="2027-01-08T18:00:00Z", repeat_rule="FREQ=DAILY")
    create_reminder(
        source_kind="task", source_id=task_id, lead={"minutes": 30}, recipient_ids=[], includes_owner=True
    )
    [message] = delivery_driver.run_at("17:30")

    assert "(Sent 17:30) is marked done" in delivery_driver.send_reply(message.address, "done")
