import pytest

from belfry.channels.email.rendering import render_body
from belfry.channels.voice.script import build_opening_prompt
from belfry.channels.whatsapp.payloads import render_template_message
from belfry.core.protocols.channel_sender import BackupContent, Channel, OutboundMessage
from tests.channels.helpers import BACKUP, ITEMS, build_reminder


def render_email(reminder):
    message = OutboundMessage(Channel.EMAIL, "tom@example.com", "Subject", "Text", reminder)
    return render_body(message, accepts_replies=True)


RENDERERS = {
    "email_text": lambda reminder: render_email(reminder).text,
    "email_html": lambda reminder: render_email(reminder).html,
    "whatsapp": lambda reminder: render_template_message(reminder)[0],
    "voice": lambda reminder: build_opening_prompt(reminder).text,
}
pytestmark = pytest.mark.parametrize("render_text", RENDERERS.values(), ids=RENDERERS)


def test_shared_message_names_every_reminder(render_text):
    text = render_text(build_reminder(title="3 reminders", items=ITEMS))

    assert [item.title for item in ITEMS if item.title not in text] == []


def test_backup_alert_has_the_person_the_reminder_and_the_number(render_text):
    text = render_text(build_reminder(backup=BACKUP)).replace(" ", "")

    assert [part for part in ("Dad", "Tablets", "+447400123456") if part not in text] == []


def test_follow_up_reports_the_confirmation(render_text):
    text = render_text(build_reminder(backup=BackupContent("Dad", addresses=(), is_follow_up=True)))

    assert "now confirmed" in text.lower()
