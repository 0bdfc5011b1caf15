from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email.message import EmailMessage

import aiosmtplib

from belfry.channels.email.settings import SmtpSettings
from belfry.channels.sender import FailureReason, OutboundMessage, SendError, SendMessage, SendResult


class EmailSender:
    max_concurrency = 10
    timeout_seconds = 20.0

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        yield self._send_message

    async def _send_message(self, message: OutboundMessage) -> SendResult:
        email = EmailMessage()
        email["From"] = self._settings.from_address
        email["To"] = message.address
        email["Subject"] = message.subject
        email.set_content(message.text)
        try:
            await aiosmtplib.send(
                email,
                hostname=self._settings.host,
                port=self._settings.port,
                username=self._settings.username,
                password=self._settings.password,
                use_tls=self._settings.security == "tls",
                start_tls=self._settings.security == "starttls",
            )
        except aiosmtplib.SMTPException as error:
            raise SendError(FailureReason.REJECTED, type(error).__name__) from error
        return SendResult(provider_ref=str(message.id))
