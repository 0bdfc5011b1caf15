import pytest

from tests.reminders.helpers import DAD_PHONE, SMS_TO_MUM, SMS_TO_TOM


@pytest.fixture
def reminder_id(create_reminder, delivery_driver, tom_id):
    """Dad opted out on the first day of a daily reminder whose backup is Tom."""
    reminder_id = create_reminder(
        channels=["sms"], repeat_rule="FREQ=DAILY", backups=[{"contact_id": tom_id, "channels": ["sms"]}]
    )
    delivery_driver.run_at("09:00")
    delivery_driver.send_reply(DAD_PHONE, "STOP")
    for time_text in ("09:05", "09:10", "09:11"):
        delivery_driver.run_at(time_text)
    return reminder_id


@pytest.fixture
def alert(delivery_driver, reminder_id):
    return delivery_driver.expect_messages("2027-01-09T09:00:00Z", SMS_TO_TOM)[0]


def test_alert_says_that_the_recipient_was_not_reached(alert):
    assert alert.subject == "Maya: Couldn't reach Dad: Tablets"


def test_page_says_that_the_recipient_was_not_reached(client, alert):
    assert "Couldn&#39;t reach <bdi>Dad</bdi>" in client.get(f"/ack/{alert.reminder.token}").text


def test_alert_names_no_cause_if_only_some_were_reached(
    account, delivery_driver, reminder_id, dad_id, mum_id
):
    account.patch(f"/reminders/{reminder_id}", {"recipient_ids": [dad_id, mum_id]})
    delivery_driver.expect_messages("2027-01-09T09:00:00Z", SMS_TO_MUM)

    [alert] = delivery_driver.expect_messages("09:05", SMS_TO_TOM)

    assert alert.subject == "Maya: Not confirmed for Dad and Mum: Tablets"
