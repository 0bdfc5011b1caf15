import asyncio

from belfry.channels.rate_limiting import limit_rate
from belfry.core.protocols.channel_sender import Channel
from tests.channels.helpers import build_message, create_sample_senders
from tests.fakes.channel_sender import FakeChannelSender


def test_message_above_the_rate_waits():
    sender = FakeChannelSender()

    async def send_two_messages():
        async with sender.connect() as send:
            limited_send = limit_rate(send, max_messages_per_second=0.001)
            tasks = [asyncio.create_task(limited_send(build_message(Channel.SMS))) for _ in range(2)]
            _finished_tasks, pending_tasks = await asyncio.wait(tasks, timeout=0.05)
            return len(pending_tasks)

    assert (asyncio.run(send_two_messages()), len(sender.messages)) == (1, 1)


def test_low_rate_reduces_the_concurrency(monkeypatch):
    senders = create_sample_senders(monkeypatch, "dovecot", SMTP_MAX_MESSAGES_PER_SECOND=0.5)

    assert senders["email"].max_concurrency == 1
