import logging
from uuid import UUID

from belfry.channels.inbound import InboundHooks
from belfry.channels.whatsapp.parsing import parse_message
from belfry.channels.whatsapp.schemas import WhatsAppEvent, WhatsAppStatus
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime

logger = logging.getLogger(__name__)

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
            if (reply := parse_message(message)) and (
                answer := runtime.get_hooks(InboundHooks).receive_reply(runtime, reply)
            ):
                answers.append(answer)
    return answers


def _record_status(runtime: Runtime, status: WhatsAppStatus) -> None:
    for error in status.errors:
        logger.warning(
            "WhatsApp failed message=%s with error code=%d", status.biz_opaque_callback_data, error.code
        )
    if status.status not in IS_DELIVERED_BY_STATUS:
        return
    try:
        message_id = UUID(status.biz_opaque_callback_data)
    except ValueError:
        # The status of a message that another system sent from the same number.
        return
    with runtime.begin_transaction() as transaction:
        runtime.get_hooks(InboundHooks).record_receipt(
            transaction, message_id, IS_DELIVERED_BY_STATUS[status.status]
        )
