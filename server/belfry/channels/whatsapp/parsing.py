import re
from dataclasses import replace

from belfry.channels.inbound import InboundReply, MediaKind
from belfry.channels.sender_numbers import parse_valid_number
from belfry.channels.whatsapp.schemas import WhatsAppMessage
from belfry.core.protocols.channel_sender import Channel

MEDIA_KINDS_BY_MESSAGE_TYPE = {
    "image": MediaKind.IMAGE,
    "sticker": MediaKind.IMAGE,
    "audio": MediaKind.AUDIO,
    "video": MediaKind.VIDEO,
    "location": MediaKind.LOCATION,
}
NOTIFICATION_MESSAGE_TYPES = {"system", "request_welcome"}


def parse_message(message: WhatsAppMessage) -> InboundReply | None:
    """Return `None` for a removed reaction and for WhatsApp's own notifications."""
    if message.type in NOTIFICATION_MESSAGE_TYPES or (message.reaction and not message.reaction.emoji):
        return None
    reply = InboundReply(
        channel=Channel.WHATSAPP,
        message_id=message.id,
        address=_convert_to_phone_number(message.sender_id) if message.sender_id else None,
        text="",
        sent_at=message.timestamp,
        provider_address=message.sender_id,
        quoted_provider_ref=message.context.id if message.context else None,
    )
    if message.text:
        return replace(reply, text=message.text.body)
    if message.button:
        keyword, _, token = message.button.payload.partition(":")
        return replace(reply, text=keyword, token=token)
    if message.reaction:
        return replace(reply, text=message.reaction.emoji, quoted_provider_ref=message.reaction.message_id)
    media_kind = MEDIA_KINDS_BY_MESSAGE_TYPE.get(message.type, MediaKind.FILE)
    return replace(reply, text=_get_caption(message), media_kind=media_kind)


def _get_caption(message: WhatsAppMessage) -> str:
    if location := message.location:
        coordinates = f"{location.latitude}, {location.longitude}"
        return "\n".join(filter(None, [location.name, location.address, coordinates]))
    media = message.image or message.video or message.document
    return media.caption if media else ""


def _convert_to_phone_number(whatsapp_id: str) -> str | None:
    """WhatsApp ids keep two retired formats: Mexico's mobile prefix 1, and Brazil's eight-digit mobiles."""
    digits = re.sub(r"^521(?=[0-9]{10}$)", "52", whatsapp_id)
    digits = re.sub(r"^(55[0-9]{2})(?=[6-9][0-9]{7}$)", r"\g<1>9", digits)
    return parse_valid_number(f"+{digits}")
