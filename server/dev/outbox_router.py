"""The outbox page: shows what Belfry would have sent, and answers through the real inbound code."""

from base64 import b64encode
from importlib.resources import files
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Body
from fastapi.responses import FileResponse, HTMLResponse, Response
from pydantic import BaseModel

from belfry.channels.email.rendering import TEMPLATE_DIRECTORY, render_body
from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.channels.previews import render_preview
from belfry.channels.sending import send_answer
from belfry.channels.voice.script import build_key_prompt
from belfry.core.errors import NotFoundError
from belfry.core.protocols.channel_sender import Channel, OutboundMessage, RecipientAction
from belfry.core.templating import render_template
from belfry.reminders.delivery.actions.recipient_actions import apply_recipient_action, lock_message_attempts
from belfry.reminders.delivery.models import AcknowledgementMethod
from dev.outbox import OutboxEntry
from dev.runtime import outbox, runtime

router = APIRouter(prefix="/outbox")
PAGE_DIRECTORY = Path(__file__).with_name("outbox_page")


class MessageView(BaseModel):
    text: str
    button_labels: list[str] = []
    actions_by_key: dict[str, RecipientAction] = {}


@router.get("")
def show_outbox_page() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "page.html")


@router.get("/page.js")
def get_script() -> FileResponse:
    return FileResponse(PAGE_DIRECTORY / "page.js")


@router.get("/page.css")
def get_styles() -> Response:
    styles = render_template("core/templates/page.css") + (PAGE_DIRECTORY / "page.css").read_text()
    return Response(styles, media_type="text/css")


@router.get("/entries")
def list_entries() -> list[OutboxEntry]:
    return outbox.list_entries()


@router.get("/entries/{message_id}/view")
def get_message_view(message_id: UUID) -> MessageView:
    """Return what the recipient reads or hears, and the buttons or keys that the message offers."""
    message = _get_message(message_id)
    if message.reminder is None:
        return MessageView(text=message.text)
    preview = render_preview(runtime, message)
    keys = "1239" if message.channel is Channel.VOICE else ""
    actions_by_key = {
        key: action for key in keys if (action := build_key_prompt(message.reminder, key, key).action)
    }
    return MessageView(text=preview.text, button_labels=preview.button_labels, actions_by_key=actions_by_key)


@router.get("/entries/{message_id}/email")
def show_email(message_id: UUID) -> HTMLResponse:
    html = render_body(_get_message(message_id), accepts_replies=True).html
    logo = b64encode(files("belfry").joinpath(f"{TEMPLATE_DIRECTORY}/logo.png").read_bytes()).decode()
    return HTMLResponse(html.replace("cid:logo@belfry", f"data:image/png;base64,{logo}"))


@router.post("/entries/{message_id}/reply", status_code=204)
def reply_to_message(
    message_id: UUID, text: Annotated[str, Body()], is_button: Annotated[bool, Body()] = False
) -> None:
    message = _get_message(message_id)
    # As with the real gateways, only a WhatsApp button and an e-mail's Reply-To address carry the token.
    content = message.reminder or message.conversation
    token = content.token if content and (is_button or message.channel is Channel.EMAIL) else None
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
