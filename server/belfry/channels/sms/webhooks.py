"""Kannel's callbacks. It repeats a request until the status is 200, so ignored input gets 200 too."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Header, Query, Request
from fastapi.responses import PlainTextResponse
from fastapi.security import HTTPBasic, HTTPBasicCredentials

from belfry.channels.credentials import verify_credential
from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.channels.sender_numbers import list_number_readings
from belfry.channels.sending import send_answer
from belfry.channels.sms.encoding import SmsCoding
from belfry.channels.sms.sender import FINAL_RECEIPT_STATUSES, KannelSender, ReceiptStatus
from belfry.channels.sms.settings import KannelSettings
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.core.errors import UnauthorizedError
from belfry.core.protocols.channel_sender import Channel
from belfry.core.schemas import Instant


async def authenticate_kannel(
    runtime: CurrentRuntime,
    credentials: Annotated[HTTPBasicCredentials | None, Depends(HTTPBasic(auto_error=False))],
) -> KannelSettings:
    sender = runtime.channel_senders.get(Channel.SMS)
    if not isinstance(sender, KannelSender):
        raise UnauthorizedError("Kannel is not configured")
    password = credentials.password if credentials else None
    verify_credential("password", password, sender.settings.webhook_secret)
    return sender.settings


async def read_sms_text(request: Request) -> str:
    is_ucs2 = request.headers.get("X-Kannel-Coding") == SmsCoding.UCS2
    return (await request.body()).decode("utf-16-be" if is_ucs2 else "utf-8", errors="replace")


router = APIRouter(
    prefix="/kannel", dependencies=[Depends(authenticate_kannel)], default_response_class=PlainTextResponse
)


@router.get("/receipts/{attempt_id}")
def receive_sms_receipt(transaction: RequestTransaction, attempt_id: UUID, status: int) -> None:
    if status & FINAL_RECEIPT_STATUSES.value:
        is_delivered = status == ReceiptStatus.DELIVERED
        transaction.runtime.get_hooks(InboundHooks).record_receipt(transaction, attempt_id, is_delivered)


@router.post("/replies")
def receive_sms_reply(
    runtime: CurrentRuntime,
    background_tasks: BackgroundTasks,
    settings: Annotated[KannelSettings, Depends(authenticate_kannel)],
    text: Annotated[str, Depends(read_sms_text)],
    sender_number: Annotated[str, Header(alias="X-Kannel-From")],
    message_id: Annotated[UUID, Query(alias="id")],
    sent_at: Annotated[Instant, Query()],
) -> None:
    addresses = list_number_readings(sender_number, settings.region)
    if not addresses:
        return
    reply = InboundReply(
        Channel.SMS, str(message_id), addresses[0], text, sent_at, alternative_addresses=tuple(addresses[1:])
    )
    if answer := runtime.get_hooks(InboundHooks).receive_reply(runtime, reply):
        background_tasks.add_task(send_answer, runtime, answer)
