from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtplib import SMTP, SMTPException, SMTPNotSupported, SMTPRecipientsRefused, SMTPResponseException
from email_validator import validate_email

from belfry.channels.email.composition import compose_email
from belfry.channels.email.settings import ImapSettings, SmtpSettings
from belfry.channels.rate_limiting import limit_rate
from belfry.core.protocols.channel_sender import (
    FailureReason,
    OutboundMessage,
    SendError,
    SendMessage,
    SendResult,
    ThrottledError,
)

CONNECTION_TIMEOUT_SECONDS = 8


class EmailSender:
    timeout_seconds = 30.0

    def __init__(self, settings: SmtpSettings, imap_settings: ImapSettings | None = None) -> None:
        self._settings = settings
        self.imap_settings = imap_settings
        self.max_concurrency = settings.max_concurrency

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        yield limit_rate(self._send_message, self._settings.max_messages_per_second)

    async def _send_message(self, message: OutboundMessage) -> SendResult:
        from_address = self._settings.from_address
        # An international domain has an ASCII form; only a non-ASCII local part needs SMTPUTF8.
        to_address = (
            validate_email(message.address, check_deliverability=False).ascii_email or message.address
        )
        mail_options = [] if to_address.isascii() else ["SMTPUTF8"]
        mailbox_address = self.imap_settings.reply_address if self.imap_settings else None
        content = compose_email(message, to_address, from_address, mailbox_address)

        async with await self._open_connection() as client:
            try:
                await client.sendmail(
                    from_address, to_address, content, mail_options=mail_options, timeout=self.timeout_seconds
                )
            except (SMTPException, OSError) as error:
                raise _build_send_error(error, reason_without_response=FailureReason.TIMEOUT) from error
        return SendResult(provider_ref=str(message.id))

    async def _open_connection(self) -> SMTP:
        settings = self._settings
        client = SMTP(
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=CONNECTION_TIMEOUT_SECONDS,
        )
        try:
            await client.connect()
        except (SMTPException, OSError) as error:
            raise _build_send_error(
                error, reason_without_response=FailureReason.GATEWAY_UNAVAILABLE
            ) from error
        return client


def _build_send_error(error: Exception, reason_without_response: FailureReason) -> SendError:
    """Classify `error` by its reply code. The reply's text is omitted, because it can quote the message."""
    if isinstance(error, SMTPRecipientsRefused):
        error = error.recipients[0]
    if isinstance(error, SMTPNotSupported):
        return SendError(FailureReason.REJECTED, type(error).__name__)
    if not isinstance(error, SMTPResponseException):
        return SendError(reason_without_response, type(error).__name__)
    detail = f"{type(error).__name__} with code={error.code}"
    return ThrottledError(detail) if 400 <= error.code < 500 else SendError(FailureReason.REJECTED, detail)
