import pytest

from belfry.channels.whatsapp.parsing import parse_message
from belfry.channels.whatsapp.schemas import WhatsAppMessage


def parse_content(message_type, content, sender_id="447400123456"):
    fields = {"id": "wamid.1", "from": sender_id, "timestamp": "1799400000", "type": message_type}
    return parse_message(WhatsAppMessage.model_validate(fields | {message_type: content}))


def test_reaction_quotes_its_message():
    reply = parse_content("reaction", {"message_id": "wamid.0", "emoji": "👍"})

    assert (reply.text, reply.quoted_provider_ref) == ("👍", "wamid.0")


@pytest.mark.parametrize(
    ("message_type", "content"), [("reaction", {"message_id": "wamid.0"}), ("system", {"body": "New number"})]
)
def test_removed_reaction_or_notification_is_no_reply(message_type, content):
    assert parse_content(message_type, content) is None


@pytest.mark.parametrize(
    ("message_type", "content", "expected_kind", "expected_text"),
    [
        ("image", {"id": "1", "caption": "These?"}, "image", "These?"),
        ("sticker", {"id": "1"}, "image", ""),
        ("audio", {"id": "1", "voice": True}, "audio", ""),
        ("document", {"id": "1", "caption": "Letter"}, "file", "Letter"),
        ("location", {"latitude": 51.5, "longitude": -0.12, "name": "Park"}, "location", "Park\n51.5, -0.12"),
        ("unsupported", {}, "file", ""),
    ],
)
def test_media_has_its_kind_and_caption(message_type, content, expected_kind, expected_text):
    reply = parse_content(message_type, content)

    assert (reply.media_kind, reply.text) == (expected_kind, expected_text)


def test_button_without_a_sender_keeps_its_token():
    reply = parse_content("button", {"payload": "stop:0123"}, sender_id=None)

    assert (reply.address, reply.text, reply.token) == (None, "stop", "0123")
