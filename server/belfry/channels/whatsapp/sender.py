import json
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from aiohttp import ClientSession
from pydantic import AliasPath, BaseModel, Field, ValidationError

from belfry.channels.http_client import classify_status, create_http_session, post_request
from belfry.channels.whatsapp.payloads import build_payload
from belfry.channels.whatsapp.settings import WhatsAppSettings
from belfry.core.channel_sender import FailureReason, OutboundMessage, SendError, SendMessage, SendResult

RATE_LIMIT_ERROR_CODES = {4, 80007, 130429, 131056}
OUTAGE_ERROR_CODES = {2, 131000, 131016, 131057}


class CloudApiError(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))


class WhatsAppSender:
    timeout_seconds = 20.0

    def __init__(self, settings: WhatsAppSettings) -> None:
        self.settings = settings
        self.max_concurrency = settings.max_connections
        self._messages_url = f"{str(settings.api_url).rstrip('/')}/{settings.phone_number_id}/messages"

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[SendMessage]:
        headers = {
            "Authorization": f"Bearer {self.settings.access_token.get_secret_value()}",
            "Content-Type": "application/json",
        }
        async with create_http_session(self.max_concurrency, headers) as session:
            yield partial(self._send_message, session)

    async def _send_message(self, session: ClientSession, message: OutboundMessage) -> SendResult:
        payload = build_payload(message, self.settings.template_language)
        status, body = await post_request(session, self._messages_url, json.dumps(payload).encode())
        if status != 200:
            raise _build_send_error(status, body)
        return SendResult(provider_ref=json.loads(body)["messages"][0]["id"])


def _build_send_error(status: int, body: bytes) -> SendError:
    try:
        code = CloudApiError.model_validate_json(body).code
    except ValidationError:
        return SendError(classify_status(status), f"WhatsApp responded with status={status}")
    is_transient = code in RATE_LIMIT_ERROR_CODES | OUTAGE_ERROR_CODES
    reason = FailureReason.GATEWAY_UNAVAILABLE if is_transient else FailureReason.REJECTED
    return SendError(reason, f"WhatsApp responded with error code={code}")
