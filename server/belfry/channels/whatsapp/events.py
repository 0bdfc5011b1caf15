import re
from uuid import UUID

from belfry.channels.inbound import InboundHooks, InboundReply
from belfry.channels.sender_numbers import normalize_sender_number
from belfry.channels.whatsapp.schemas import WhatsAppEvent, WhatsAppMessage, WhatsAppStatus
from belfry.core.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Runtime

# WhatsApp omits "delivered" when the recipient has the chat open, so "read" is a receipt too.
IS_DELIVERED_BY_STATUS = {"delivered": True, "read": True, "failed": False}


def handle_event(runtime: Runtime, event: WhatsAppEvent, phone_number_id: str) -> list[OutboundMessage]:
    """Apply the statuses and replies that concern `phone_number_id`, and return the answers to send."""
    answers = []
    for value in (change.value for entry in event.entry for change in entry.changes):
        if value.metadata is None or value.metadata.phone_number_id != phone_number_id:
            continue
        for status in value.statuses:
            _record_status(runtime, status)
        for message in value.messages:
            if (reply := _build_reply(runtime, message)) and (
                answer := runtime.get_hooks(InboundHooks).receive_reply(runtime, reply)
            ):
                answers.append(answer)
    return answers


def _record_status(runtime: Runtime, status: WhatsAppStatus) -> None:
    if status.status not in IS_DELIVERED_BY_STATUS:
        return
    try:
        attempt_id = UUID(status.biz_opaque_callback_data)
    except ValueError:
        # The status of an answer, or of a message that another system sent from the same number.
        return
    with runtime.begin_transaction() as transaction:
        runtime.get_hooks(InboundHooks).record_receipt(
            transaction, attempt_id, IS_DELIVERED_BY_STATUS[status.status]
        )


def _build_reply(runtime: Runtime, message: WhatsAppMessage) -> InboundReply | None:
    address = _convert_to_phone_number(message.sender_id)
    if address is None:
        return None
    token: str | None = None
    if message.button:
        text, _, token = message.button.payload.partition(":")
    elif message.text:
        text = message.text.body
        if message.context and message.context.id:
            token = _find_quoted_token(runtime, address, message.context.id)
    else:
        return None
    return InboundReply(Channel.WHATSAPP, message.id, address, text, message.timestamp, token)


def _convert_to_phone_number(whatsapp_id: str) -> str | None:
    """WhatsApp ids keep two retired formats: Mexico's mobile prefix 1, and Brazil's eight-digit mobiles."""
    digits = re.sub(r"^521(?=[0-9]{10}$)", "52", whatsapp_id)
    digits = re.sub(r"^(55[0-9]{2})(?=[6-9][0-9]{7}$)", r"\g<1>9", digits)
    return normalize_sender_number(digits)


def _find_quoted_token(runtime: Runtime, address: str, provider_ref: str) -> str | None:
    with runtime.begin_transaction() as transaction:
        return runtime.get_hooks(InboundHooks).find_quoted_token(transaction, address, provider_ref)
