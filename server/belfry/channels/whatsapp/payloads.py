"""Request bodies of the Cloud API. The templates that they fill are in templates/."""

import json
import re
from pathlib import Path
from typing import Any

from belfry.core.protocols.channel_sender import OutboundMessage, ReminderContent, ResponseKind

TEMPLATE_DIRECTORY = Path(__file__).parent / "templates"
BUTTON_KEYWORDS = {
    ResponseKind.DONE: ("done", "snooze", "stop"),
    ResponseKind.YES_OR_NO: ("yes", "no", "stop"),
    ResponseKind.NONE: ("stop",),
}
BACKUP_BUTTON_KEYWORDS = ("I'll check", "I can't", "stop")
# With the longest name and title, this keeps the filled template under the limit of 1,024 characters.
MAX_PARAMETER_LENGTH = 600


def build_payload(message: OutboundMessage, template_language: str) -> dict[str, Any]:
    payload = {
        "messaging_product": "whatsapp",
        "to": message.address,
        # Status events repeat this value, and can arrive before the response that holds WhatsApp's own id.
        "biz_opaque_callback_data": str(message.id),
    }
    if message.reminder is None:
        # Free text is allowed for 24 hours after the recipient's last message.
        return {**payload, "type": "text", "text": {"body": message.text}}
    return {**payload, "type": "template", "template": _build_template(message.reminder, template_language)}


def render_template_message(reminder: ReminderContent) -> tuple[str, list[str]]:
    """Return the text and the button labels that WhatsApp shows for `reminder`."""
    request = _build_template(reminder, language="en")
    template = json.loads((TEMPLATE_DIRECTORY / f"{request['name']}.json").read_text())
    body, footer, buttons = template["components"]
    parameters = request["components"][0]["parameters"]
    text = re.sub(r"{{(\d)}}", lambda match: parameters[int(match[1]) - 1]["text"], body["text"])
    return f"{text}\n\n{footer['text']}", [button["text"] for button in buttons["buttons"]]


def _build_template(reminder: ReminderContent, language: str) -> dict[str, Any]:
    values = [
        reminder.sender_name or "Belfry",
        reminder.backup.address_text if reminder.backup else None,
        "; ".join(item.text for item in reminder.items) or reminder.title,
        reminder.time_text,
        _get_note(reminder),
    ]
    body = {"type": "body", "parameters": [_build_text_parameter(value) for value in values if value]}
    buttons = [
        {
            "type": "button",
            "sub_type": "quick_reply",
            "index": str(index),
            "parameters": [{"type": "payload", "payload": f"{keyword}:{reminder.token}"}],
        }
        for index, keyword in enumerate(_get_button_keywords(reminder))
    ]
    return {
        "name": _get_template_name(reminder),
        "language": {"code": language},
        "components": [body, *buttons],
    }


def _get_button_keywords(reminder: ReminderContent) -> tuple[str, ...]:
    if reminder.backup:
        return ("stop",) if reminder.backup.is_follow_up else BACKUP_BUTTON_KEYWORDS
    return BUTTON_KEYWORDS[reminder.response_kind]


def _get_note(reminder: ReminderContent) -> str | None:
    if reminder.response_kind is ResponseKind.DONE:
        return reminder.body
    return ". ".join([*(reminder.body or "").splitlines(), f"Details: {reminder.acknowledge_url}"])


def _get_template_name(reminder: ReminderContent) -> str:
    if reminder.response_kind is not ResponseKind.DONE:
        return "belfry_event" if reminder.response_kind is ResponseKind.YES_OR_NO else "belfry_event_notice"
    if reminder.backup:
        return "belfry_backup_follow_up" if reminder.backup.is_follow_up else "belfry_backup"
    if reminder.items:
        return "belfry_reminder_list"
    if reminder.is_alert:
        return "belfry_alert"
    return "belfry_reminder_with_note" if reminder.body else "belfry_reminder"


def _build_text_parameter(value: str) -> dict[str, str]:
    # The API refuses a parameter with a newline, a tab or more than four consecutive spaces.
    text = " ".join(value.split())
    if len(text) > MAX_PARAMETER_LENGTH:
        text = f"{text[: MAX_PARAMETER_LENGTH - 1]}…"
    return {"type": "text", "text": text}
