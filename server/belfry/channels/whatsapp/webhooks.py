import hmac
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Header, Query, Request
from fastapi.responses import PlainTextResponse

from belfry.channels.credentials import verify_credential
from belfry.channels.sending import send_answer
from belfry.channels.whatsapp.events import handle_event
from belfry.channels.whatsapp.schemas import WhatsAppEvent
from belfry.channels.whatsapp.sender import WhatsAppSender
from belfry.channels.whatsapp.settings import WhatsAppSettings
from belfry.core.dependencies import CurrentRuntime
from belfry.core.errors import UnauthorizedError
from belfry.core.protocols.channel_sender import Channel


async def get_whatsapp_settings(runtime: CurrentRuntime) -> WhatsAppSettings:
    sender = runtime.channel_senders.get(Channel.WHATSAPP)
    if not isinstance(sender, WhatsAppSender):
        raise UnauthorizedError("WhatsApp is not configured")
    return sender.settings


CurrentSettings = Annotated[WhatsAppSettings, Depends(get_whatsapp_settings)]


async def verify_signature(
    request: Request,
    settings: CurrentSettings,
    signature: Annotated[str | None, Header(alias="X-Hub-Signature-256")] = None,
) -> None:
    digest = hmac.digest(settings.app_secret.get_secret_value().encode(), await request.body(), "sha256")
    verify_credential("X-Hub-Signature-256", signature, f"sha256={digest.hex()}")


router = APIRouter(prefix="/whatsapp", default_response_class=PlainTextResponse)


@router.get("")
def confirm_whatsapp_subscription(
    settings: CurrentSettings,
    verify_token: Annotated[str | None, Query(alias="hub.verify_token")] = None,
    challenge: Annotated[str, Query(alias="hub.challenge")] = "",
) -> str:
    verify_credential("hub.verify_token", verify_token, settings.verify_token.get_secret_value())
    return challenge


@router.post("", dependencies=[Depends(verify_signature)])
def receive_whatsapp_event(
    runtime: CurrentRuntime,
    settings: CurrentSettings,
    background_tasks: BackgroundTasks,
    event: WhatsAppEvent,
) -> None:
    for answer in handle_event(runtime, event, settings.phone_number_id):
        background_tasks.add_task(send_answer, runtime, answer)
