from belfry.channels.email.mailbox import find_imap_settings
from belfry.channels.email.rendering import render_body
from belfry.channels.sms.encoding import select_coding
from belfry.channels.voice.script import build_opening_prompt
from belfry.channels.whatsapp.payloads import render_template_message
from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Runtime
from belfry.core.schemas import ResponseSchema


class MessagePreview(ResponseSchema):
    channel: Channel
    subject: str | None
    text: str
    button_labels: list[str]


def render_preview(runtime: Runtime, message: OutboundMessage) -> MessagePreview:
    """Render a reminder's `message` with the functions that its channel's sender uses."""
    assert message.reminder is not None
    subject = None
    button_labels: list[str] = []
    match message.channel:
        case Channel.WHATSAPP:
            text, button_labels = render_template_message(message.reminder)
        case Channel.EMAIL:
            subject = message.subject
            text = render_body(message, accepts_replies=find_imap_settings(runtime) is not None).text
        case Channel.VOICE:
            text = build_opening_prompt(message.reminder).text
        case _:
            text, _coding = select_coding(message.text)
    return MessagePreview(channel=message.channel, subject=subject, text=text, button_labels=button_labels)
