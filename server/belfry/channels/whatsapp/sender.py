import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial
from http import HTTPStatus

from aiohttp import ClientSession
from pydantic import AliasPath, BaseModel, Field, ValidationError

from belfry.channels.http_client import build_status_error, create_http_session, post_request
from belfry.channels.rate_limiting import limit_rate
from belfry.channels.whatsapp.payloads import build_payload
from belfry.channels.whatsapp.settings import WhatsAppSettings
from belfry.core.protocols.channel_sender import (
    FailureReason,
    OutboundMessage,
    SendError,
    SendMessage,
    SendResult,
    ThrottledError,
)

THROTTLING_ERROR_CODES = {4, 80007, 130429, 131056, 133004}
OUTAGE_ERROR_CODES = {2, 131000, 131016, 131057}


class CloudApiError(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))


class CloudApiResult(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))
    whatsapp_id: str | None = Field(default=None, validation_alias=AliasPath("contacts", 0, "wa_id"))


class WhatsAppSender:
    timeout_seconds = 20.0

    def __init__(self, settings: WhatsAppSettings) -> None:
        self.settings = settings
        self.max_concurrency = settings.max_concurrency
        self._messages_url = f"{str(settings.api_url).rstrip('/')}/{settings.phone_number_id}/messages"

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        headers = {
            "Authorization": f"Bearer {self.settings.access_token.get_secret_value()}",
            "Content-Type": "application/json",
        }
        async with create_http_session(self.max_concurrency, headers) as session:
            yield limit_rate(partial(self._send_message, session), self.settings.max_messages_per_second)

    async def _send_message(self, session: ClientSession, message: OutboundMessage) -> SendResult:
        payload = build_payload(message, self.settings.template_language)
        status, body = await post_request(session, self._messages_url, json.dumps(payload).encode())
        if status != 200:
            raise _build_send_error(status, body)
        result = CloudApiResult.model_validate_json(body)
        return SendResult(provider_ref=result.message_id, provider_address=result.whatsapp_id)


def _build_send_error(status: int, body: bytes) -> SendError:
    try:
        code = CloudApiError.model_validate_json(body).code
    except ValidationError:
        return build_status_error("WhatsApp", status)
    detail = f"WhatsApp responded with error code={code}"
    if code in THROTTLING_ERROR_CODES or status == HTTPStatus.TOO_MANY_REQUESTS:
        return ThrottledError(detail)
    is_outage = code in OUTAGE_ERROR_CODES
    return SendError(FailureReason.GATEWAY_UNAVAILABLE if is_outage else FailureReason.REJECTED, detail)
