import asyncio

import pytest

from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError, SendResult
from tests.channels.helpers import build_message, send_messages
from tests.fakes.channel_sender import FakeChannelSender

TRANSIENT_ERROR = SendError(FailureReason.GATEWAY_UNAVAILABLE, "status=503")


class UnresponsiveSender(FakeChannelSender):
    timeout_seconds = 0.01

    async def _send_message(self, message):
        await asyncio.Event().wait()


@pytest.fixture
def sender():
    return FakeChannelSender()


def test_transient_errors_are_retried_until_the_message_is_sent_once(sender):
    sender.next_outcomes = [TRANSIENT_ERROR] * 3

    [outcome] = send_messages(sender, build_message(Channel.SMS))

    assert isinstance(outcome, SendResult)
    assert len(sender.messages) == 1


def test_fourth_transient_error_is_final(sender):
    sender.next_outcomes = [TRANSIENT_ERROR] * 4

    assert send_messages(sender, build_message(Channel.SMS)) == [TRANSIENT_ERROR]


@pytest.mark.parametrize("reason", sorted(set(FailureReason) - {FailureReason.GATEWAY_UNAVAILABLE}))
def test_other_failures_are_not_retried(sender, reason):
    sender.next_outcomes = [SendError(reason, "failed")]

    [outcome] = send_messages(sender, build_message(Channel.SMS))

    assert (outcome.reason, sender.messages) == (reason, [])


def test_unresponsive_gateway_gives_a_timeout():
    [outcome] = send_messages(UnresponsiveSender(), build_message(Channel.SMS))

    assert outcome.reason is FailureReason.TIMEOUT


def test_unexpected_exception_fails_only_its_own_message(sender):
    sender.next_outcomes = [ValueError()]
    messages = [build_message(Channel.SMS) for _ in range(3)]

    outcomes = send_messages(sender, *messages)

    assert outcomes[0].reason is FailureReason.REJECTED
    assert sender.messages == messages[1:]
