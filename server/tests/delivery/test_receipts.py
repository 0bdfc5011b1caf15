import pytest

from tests.delivery.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    list_attempts,
)


@pytest.fixture
def sms(engine, create_reminder):
    create_reminder()
    return engine.run_at("09:00")[0]


def test_accepted_message_is_queued_until_a_receipt_arrives(account, sms):
    assert list_attempts(account) == [("sms", "queued", None)]


def test_delivery_receipt_marks_the_attempt_delivered(engine, account, sms):
    engine.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "delivered", None)]


def test_failed_attempt_never_becomes_delivered(engine, account, sms):
    engine.send_receipt(sms, is_delivered=False)
    engine.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "failed", "rejected")]


def test_failure_receipt_ends_the_gap(engine, sms):
    engine.send_receipt(sms, is_delivered=False)

    engine.expect_messages("09:01", CALL_TO_DAD)


def test_receipt_does_not_overwrite_an_acknowledgement(engine, account, sms):
    engine.send_reply(DAD_PHONE, "DONE")
    engine.send_receipt(sms, is_delivered=True)

    assert list_attempts(account) == [("sms", "acknowledged", None)]
