from tests.gateways.processes import wait_until
from tests.reminders.helpers import DAD_PHONE, get_status, list_attempts


def test_unanswered_sms_is_followed_by_a_call_that_key_1_confirms(carrier, trunk, reminders, account):
    reminders.send_reminder("sms", "voice")
    [segment] = wait_until(lambda: carrier.segments)
    carrier.send_receipt(segment, "DELIVRD")
    wait_until(lambda: list_attempts(account) == [("sms", "delivered", None)])

    with trunk.expect_calls(keys="1"):
        reminders.run_after(minutes=5)

    assert list_attempts(account) == [("sms", "delivered", None), ("voice", "acknowledged", None)]
    assert get_status(account) == "acknowledged"


def test_done_by_sms_prevents_the_call(carrier, trunk, reminders, account):
    reminders.send_reminder("sms", "voice")
    wait_until(lambda: carrier.segments)

    carrier.send_message(DAD_PHONE, "DONE")
    wait_until(lambda: get_status(account) == "acknowledged")
    reminders.run_after(minutes=5)

    assert list_attempts(account) == [("sms", "acknowledged", None)]


def test_undelivered_sms_is_followed_by_the_call_at_once(carrier, trunk, reminders, account):
    reminders.send_reminder("sms", "voice")
    [segment] = wait_until(lambda: carrier.segments)
    carrier.send_receipt(segment, "UNDELIV")
    wait_until(lambda: list_attempts(account) == [("sms", "failed", "rejected")])

    with trunk.expect_calls("486 Busy Here"):
        reminders.run_after(seconds=1)

    assert list_attempts(account)[1:] == [("voice", "failed", "busy")]
