"""The outbox page: shows what Belfry would have sent, and answers through the real inbound code."""

from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Body
from fastapi.responses import FileResponse

from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.channels.sending import send_answer
from belfry.core.channel_sender import Channel, OutboundMessage, RecipientAction
from belfry.core.errors import NotFoundError
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.delivery.recipient_actions import apply_recipient_action, lock_message_attempts
from dev.outbox import OutboxEntry
from dev.runtime import outbox, runtime

router = APIRouter(prefix="/outbox")


@router.get("")
def show_outbox_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("outbox.html"))


@router.get("/entries")
def list_entries() -> list[OutboxEntry]:
    return outbox.list_entries()


@router.post("/entries/{message_id}/reply", status_code=204)
def reply_to_message(message_id: UUID, text: Annotated[str, Body(embed=True)]) -> None:
    message = _get_message(message_id)
    # As with the real gateways, only an e-mail's reply carries the token, in its Reply-To address.
    content = message.reminder or message.conversation
    token = content.token if content and message.channel is Channel.EMAIL else None
    reply = InboundReply(message.channel, str(uuid4()), message.address, text, runtime.clock.now(), token)
    if answer := runtime.get_hooks(InboundHooks).receive_reply(runtime, reply):
        send_answer(runtime, answer)


@router.post("/entries/{message_id}/keypad", status_code=204)
def press_key(message_id: UUID, action: Annotated[RecipientAction, Body(embed=True)]) -> None:
    _apply_action(_get_message(message_id), action, AcknowledgementMethod.KEYPAD)


@router.post("/entries/{message_id}/receipt", status_code=204)
def report_receipt(message_id: UUID, is_delivered: Annotated[bool, Body(embed=True)]) -> None:
    with runtime.begin_transaction() as transaction:
        runtime.get_hooks(InboundHooks).record_receipt(transaction, message_id, is_delivered)


def _get_message(message_id: UUID) -> OutboundMessage:
    for entry in outbox.list_entries():
        if entry.message.id == message_id:
            return entry.message
    raise NotFoundError("message_id", message_id)


def _apply_action(message: OutboundMessage, action: RecipientAction, method: AcknowledgementMethod) -> None:
    with runtime.begin_transaction() as transaction:
        for attempt in lock_message_attempts(transaction, message.id):
            apply_recipient_action(transaction, attempt, action, method)
