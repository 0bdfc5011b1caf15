from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from enum import IntFlag
from functools import partial
from http import HTTPStatus

from aiohttp import ClientSession

from belfry.channels.http_client import build_status_error, create_http_session, post_request
from belfry.channels.rate_limiting import limit_rate
from belfry.channels.sms.encoding import select_coding
from belfry.channels.sms.settings import KannelSettings
from belfry.core.protocols.channel_sender import OutboundMessage, SendMessage, SendResult, ThrottledError


class ReceiptStatus(IntFlag):
    """The final statuses of a Kannel delivery report."""

    DELIVERED = 1
    UNDELIVERED = 2
    REJECTED = 16


FINAL_RECEIPT_STATUSES = ReceiptStatus.DELIVERED | ReceiptStatus.UNDELIVERED | ReceiptStatus.REJECTED
QUEUE_FULL_RESPONSE = b"Temporal failure"
LINK_DOWN_RESPONSE = b"3: Queued"


class KannelSender:
    timeout_seconds = 15.0

    def __init__(self, settings: KannelSettings) -> None:
        self.settings = settings
        self.max_concurrency = settings.max_concurrency
        self._send_url = str(settings.send_url)
        # Kannel sends the credentials of a URL in an Authorization header, which access logs omit.
        api_url = str(settings.callback_url).replace("://", f"://kannel:{settings.webhook_secret}@", 1)
        self._receipts_url = f"{api_url.rstrip('/')}/webhooks/kannel/receipts"

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": self.settings.username,
            "X-Kannel-Password": self.settings.password.get_secret_value(),
            "X-Kannel-From": self.settings.from_number,
        }
        async with create_http_session(self.max_concurrency, headers) as session:
            yield limit_rate(partial(self._send_message, session), self.settings.max_messages_per_second)

    async def _send_message(self, session: ClientSession, message: OutboundMessage) -> SendResult:
        text, coding = select_coding(message.text)
        headers = {
            "X-Kannel-To": message.address,
            "X-Kannel-Coding": coding.value,
            "X-Kannel-Validity": str(message.validity_minutes),
        }
        if message.reminder or message.conversation:
            # Kannel's response holds no message id, so the report's URL identifies the message.
            headers["X-Kannel-DLR-URL"] = f"{self._receipts_url}/{message.id}?status=%d"
            headers["X-Kannel-DLR-Mask"] = str(FINAL_RECEIPT_STATUSES.value)
        status, body = await post_request(session, self._send_url, text.encode(), headers)
        if body.startswith(QUEUE_FULL_RESPONSE):
            raise ThrottledError("Kannel has reached its sms-outgoing-queue-limit")
        if status != HTTPStatus.ACCEPTED:
            raise build_status_error("Kannel", status)
        return SendResult(provider_ref=str(message.id), is_delayed=body.startswith(LINK_DOWN_RESPONSE))
