"""Changes that arrive while one message is in flight and another waits for the sender's only connection."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from belfry.core.protocols.channel_sender import (
    Channel,
    FailureReason,
    RecipientAction,
    SendError,
    SendResult,
)
from belfry.reminders.delivery.opening import open_due_occurrences
from benchmarks.harness.processes import wait_until
from tests.fakes.channel_sender import FakeChannelSender
from tests.reminders.helpers import (
    CALL_TO_DAD,
    DAD_PHONE,
    DUE_DATE,
    MUM_PHONE,
    SMS_TO_DAD,
    SMS_TO_MUM,
    get_status,
    list_attempts,
)
from tests.reminders.replies.helpers import SMS_TO_MAYA
from tests.sync.helpers import send_undoable_request

TRANSIENT_ERROR = SendError(FailureReason.GATEWAY_UNAVAILABLE, "status=503")


class SlowSender(FakeChannelSender):
    """The first send lasts until `callback` has returned."""

    timeout_seconds = 60.0

    def __init__(self, callback, max_concurrency=1):
        super().__init__()
        self._callbacks = [callback]
        self.max_concurrency = max_concurrency

    @asynccontextmanager
    async def connect(self):
        async with super().connect() as send:

            async def send_after_callback(message):
                if self._callbacks:
                    await asyncio.to_thread(self._callbacks.pop())
                return await send(message)

            yield send_after_callback


@pytest.fixture
def waiting_reminder_id(create_reminder, mum_id):
    """The reminder for Dad, which waits behind an earlier one for Mum."""
    create_reminder(due_at="2027-01-08T08:59:00Z", recipient_ids=[mum_id], escalation_minutes=60)
    return create_reminder()


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/acknowledge", {"local_date": DUE_DATE}),
        ("POST", "/skip", {"local_date": DUE_DATE}),
        ("PATCH", "", {"due_at": "2027-01-08T12:00:00Z"}),
        ("DELETE", "", None),
    ],
)
def test_waiting_message_is_not_sent_after_the_owner_stops_it(
    delivery_driver, account, senders, waiting_reminder_id, method, path, body
):
    senders[Channel.SMS] = SlowSender(
        lambda: account.request(method, f"/reminders/{waiting_reminder_id}{path}", body)
    )

    delivery_driver.expect_messages("09:00", SMS_TO_MUM)


def test_message_that_was_never_sent_leaves_no_attempt(
    delivery_driver, account, senders, waiting_reminder_id
):
    senders[Channel.SMS] = SlowSender(
        lambda: account.post(f"/reminders/{waiting_reminder_id}/acknowledge", {"local_date": DUE_DATE})
    )

    delivery_driver.run_at("09:00")

    assert list_attempts(account) == []


def test_waiting_shared_message_loses_a_confirmed_reminder(
    delivery_driver, account, senders, create_reminder, waiting_reminder_id
):
    create_reminder(title="Vitamins")
    senders[Channel.SMS] = SlowSender(
        lambda: account.post(f"/reminders/{waiting_reminder_id}/acknowledge", {"local_date": DUE_DATE})
    )

    _, message = delivery_driver.expect_messages("09:00", SMS_TO_MUM, SMS_TO_DAD)

    assert message.subject == "Maya: Vitamins"


def test_waiting_message_follows_a_snooze(delivery_driver, account, senders, waiting_reminder_id):
    snooze = {"local_date": DUE_DATE, "until": "2027-01-08T09:30:00Z"}
    senders[Channel.SMS] = SlowSender(
        lambda: account.post(f"/reminders/{waiting_reminder_id}/snooze", snooze)
    )

    delivery_driver.expect_messages("09:00", SMS_TO_MUM)
    delivery_driver.expect_messages("09:30", SMS_TO_DAD)


def test_waiting_message_is_skipped_after_a_stop_reply(
    delivery_driver, account, senders, waiting_reminder_id
):
    senders[Channel.SMS] = SlowSender(lambda: delivery_driver.send_reply(DAD_PHONE, "STOP"))

    delivery_driver.expect_messages("09:00", SMS_TO_MUM, SMS_TO_MAYA)

    assert list_attempts(account)[0] == ("sms", "skipped", "opted_out")


def test_waiting_message_is_withdrawn_after_its_contact_is_deleted(
    delivery_driver, account, senders, dad_id, waiting_reminder_id
):
    senders[Channel.SMS] = SlowSender(lambda: account.delete(f"/contacts/{dad_id}"))

    delivery_driver.expect_messages("09:00", SMS_TO_MUM)

    assert (get_status(account), list_attempts(account)) == ("cancelled", [])


def test_transient_error_is_retried(delivery_driver, senders, create_reminder):
    create_reminder()
    senders[Channel.SMS].next_outcomes = [TRANSIENT_ERROR]

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)


def test_transient_error_is_not_retried_after_an_acknowledgement(
    delivery_driver, account, senders, create_reminder
):
    reminder_id = create_reminder()
    senders[Channel.SMS] = SlowSender(
        lambda: account.post(f"/reminders/{reminder_id}/acknowledge", {"local_date": DUE_DATE})
    )
    senders[Channel.SMS].next_outcomes = [TRANSIENT_ERROR]

    delivery_driver.expect_messages("09:00")


def test_slow_send_does_not_delay_the_result_of_another(
    delivery_driver, account, senders, waiting_reminder_id
):
    senders[Channel.SMS] = SlowSender(
        lambda: wait_until(
            lambda: list_attempts(account) == [("sms", "queued", None)], "result is recorded", 30
        ),
        max_concurrency=2,
    )

    delivery_driver.expect_messages("09:00", SMS_TO_MUM, SMS_TO_DAD)


def test_call_that_becomes_due_starts_during_another_call(
    runtime, delivery_driver, senders, clock, mum_id, create_reminder
):
    create_reminder(channels=["voice"], recipient_ids=[mum_id])
    create_reminder(channels=["voice"], due_at="2027-01-08T09:00:10Z")

    def wait_for_second_call():
        clock.advance_time(seconds=10)
        open_due_occurrences(runtime)
        wait_until(lambda: senders[Channel.VOICE].messages, "second call has ended", 30)

    senders[Channel.VOICE] = SlowSender(wait_for_second_call, max_concurrency=2)

    assert [message.address for message in delivery_driver.run_at("09:00")] == [DAD_PHONE, MUM_PHONE]


def test_reminder_deleted_during_its_send_does_not_escalate(
    delivery_driver, account, senders, create_reminder
):
    reminder_id = create_reminder()
    senders[Channel.SMS] = SlowSender(lambda: account.delete(f"/reminders/{reminder_id}"))

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:30")

    assert account.list_records("occurrences") == []


def test_reminder_moved_during_its_send_continues_only_at_the_new_time(
    delivery_driver, account, senders, create_reminder
):
    reminder_id = create_reminder()
    senders[Channel.SMS] = SlowSender(
        lambda: account.patch(f"/reminders/{reminder_id}", {"due_at": "2027-01-08T12:00:00Z"})
    )

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    assert (get_status(account), list_attempts(account)) == ("scheduled", [("sms", "queued", None)])
    delivery_driver.expect_messages("09:30")
    delivery_driver.expect_messages("12:00", SMS_TO_DAD)


def test_channel_added_during_a_send_is_used_next(delivery_driver, account, senders, create_reminder):
    reminder_id = create_reminder()
    senders[Channel.SMS] = SlowSender(
        lambda: account.patch(f"/reminders/{reminder_id}", {"channels": ["sms", "whatsapp"]})
    )

    delivery_driver.expect_messages("09:00", SMS_TO_DAD)
    delivery_driver.expect_messages("09:05", ("whatsapp", DAD_PHONE))


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [(RecipientAction.ACKNOWLEDGE, "acknowledged"), (RecipientAction.SNOOZE, "scheduled")],
)
def test_keypress_for_a_deleted_reminder_counts_after_the_undo(
    delivery_driver, account, senders, create_reminder, action, expected_status
):
    url, undo_paths = f"/reminders/{create_reminder(channels=['voice'])}", []
    senders[Channel.VOICE] = SlowSender(
        lambda: undo_paths.append(send_undoable_request(account, "delete", url))
    )
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, action)]
    delivery_driver.expect_messages("09:00", CALL_TO_DAD)

    account.post(undo_paths[0])

    assert get_status(account) == expected_status


def test_keypad_opt_out_survives_the_deletion_of_the_reminder(
    delivery_driver, account, senders, dad_id, create_reminder
):
    reminder_id = create_reminder(channels=["voice"])
    senders[Channel.VOICE] = SlowSender(lambda: account.delete(f"/reminders/{reminder_id}"))
    senders[Channel.VOICE].next_outcomes = [SendResult("call", True, RecipientAction.OPT_OUT)]

    delivery_driver.expect_messages("09:00", CALL_TO_DAD, SMS_TO_MAYA)

    assert account.get_record("contacts", dad_id)["is_phone_opted_out"]
