from contextlib import asynccontextmanager

from belfry.core.protocols.channel_sender import SendResult


class FakeChannelSender:
    """Records messages. `next_outcomes` holds a `SendResult` or `SendError` for each of the next sends."""

    max_concurrency = 10
    timeout_seconds = 5.0

    def __init__(self):
        self.messages = []
        self.next_outcomes = []
        self.on_send = lambda: None

    @asynccontextmanager
    async def connect(self):
        yield self._send_message

    async def _send_message(self, message):
        self.on_send()
        outcome = self.next_outcomes.pop(0) if self.next_outcomes else SendResult(str(message.id))
        if isinstance(outcome, Exception):
            raise outcome
        self.messages.append(message)
        return outcome
