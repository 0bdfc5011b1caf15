from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from belfry.channels.voice.baresip import MAX_PROCESS_SECONDS, start_softphone
from belfry.channels.voice.call import run_conversation, wait_for_answer
from belfry.channels.voice.settings import SipSettings
from belfry.core.protocols.channel_sender import OutboundMessage, SendMessage, SendResult


class VoiceSender:
    """Calls through a SIP trunk, with one baresip process per call."""

    timeout_seconds = float(MAX_PROCESS_SECONDS)

    def __init__(self, settings: SipSettings) -> None:
        self._settings = settings
        self.max_concurrency = settings.max_calls

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        yield self._place_call

    async def _place_call(self, message: OutboundMessage) -> SendResult:
        assert message.reminder is not None, "only reminders are sent by voice"
        async with start_softphone(self._settings) as softphone:
            softphone.dial_number(message.address)
            await wait_for_answer(softphone, self._settings.ring_seconds)
            choice = await run_conversation(softphone, message.reminder)
        return SendResult(
            provider_ref=str(message.id),
            is_delivered=True,
            action=choice.action,
            reply_numbers=choice.reply_numbers,
        )
