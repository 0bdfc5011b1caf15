import pytest

from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    list_attempts,
)


@pytest.fixture
def sms(delivery_driver, create_reminder):
    create_reminder()
    return delivery_driver.run_at("09:00")[0]


def test_accepted_message_is_queued_until_a_receipt_arrives(account, sms):
    assert list_attempts(account) == [("sms", "queued", None)]


def test_delivery_receipt_marks_the_attempt_delivered(delivery_driver, account, sms):
    delivery_driver.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "delivered", None)]


def test_failed_attempt_never_becomes_delivered(delivery_driver, account, sms):
    delivery_driver.send_receipt(sms, is_delivered=False)
    delivery_driver.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "failed", "rejected")]


def test_failure_receipt_ends_the_gap(delivery_driver, sms):
    delivery_driver.send_receipt(sms, is_delivered=False)

    delivery_driver.expect_messages("09:01", CALL_TO_DAD)


def test_receipt_does_not_overwrite_an_acknowledgement(delivery_driver, account, sms):
    delivery_driver.send_reply(DAD_PHONE, "DONE")
    delivery_driver.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "acknowledged", None)]
