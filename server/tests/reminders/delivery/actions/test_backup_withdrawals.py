import pytest

from tests.reminders.helpers import DAD_PHONE, EMAIL_TO_OWNER, SMS_TO_MUM, SMS_TO_TOM, TOM_PHONE
from tests.reminders.replies.helpers import list_outcomes


@pytest.fixture
def link(create_reminder, delivery_driver, tom_id, mum_id):
    """Tom promised at 09:05 to check on Dad. Mum is the next backup."""
    backups = [{"contact_id": contact_id, "channels": ["sms"]} for contact_id in (tom_id, mum_id)]
    create_reminder(channels=["sms"], backups=backups)
    delivery_driver.run_at("09:00")
    [alert] = delivery_driver.expect_messages("09:05", SMS_TO_TOM)
    delivery_driver.send_reply(TOM_PHONE, "OK")
    delivery_driver.expect_messages("09:20", EMAIL_TO_OWNER)
    return f"/ack/{alert.reminder.token}"


def test_withdrawal_alerts_the_next_backup_and_the_owner(delivery_driver, link):
    delivery_driver.send_reply(TOM_PHONE, "Sorry, I can't")

    [_, notice] = delivery_driver.expect_messages("09:21", SMS_TO_MUM, EMAIL_TO_OWNER)

    assert notice.subject == "Tom can no longer check on Dad: Tablets (09:00)"


@pytest.mark.parametrize("text", ["I can't reach him", "No answer", "can't get in", "no luck"])
def test_report_of_a_failed_check_is_forwarded(account, delivery_driver, link, text):
    delivery_driver.send_reply(TOM_PHONE, text)

    assert list_outcomes(account)[-1] == (text, "forwarded")


def test_withdrawal_by_link_alerts_the_next_backup(client, delivery_driver, link):
    client.post(f"{link}/unavailable")

    delivery_driver.expect_messages("09:20", SMS_TO_MUM)


def test_withdrawal_after_two_hours_alerts_only_the_owner(client, delivery_driver, link):
    delivery_driver.run_at("11:06")

    client.post(f"{link}/unavailable")

    delivery_driver.expect_messages("11:07", EMAIL_TO_OWNER)


def test_withdrawal_after_the_confirmation_alerts_nobody(client, delivery_driver, link):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.expect_messages("09:21", SMS_TO_TOM)

    client.post(f"{link}/unavailable")

    delivery_driver.expect_messages("09:30")
