from dataclasses import dataclass

from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.templating import render_template

TEMPLATE_DIRECTORY = "channels/email/templates"


@dataclass(frozen=True)
class EmailBody:
    text: str
    html: str


def render_body(message: OutboundMessage, accepts_replies: bool) -> EmailBody:
    if message.reminder:
        return _render_templates(
            "backup" if message.reminder.backup else "reminder",
            subject=message.subject,
            reminder=message.reminder,
            accepts_replies=accepts_replies,
        )
    if message.invitation:
        return _render_templates("invitation", subject=message.subject, invitation=message.invitation)
    if message.one_time_code:
        html = render_template(f"{TEMPLATE_DIRECTORY}/code.html", subject=message.subject, message=message)
        return EmailBody(message.text, html)

    # The prefix identifies the sender of an SMS; an e-mail has a From header for that.
    text = message.text.removeprefix("Belfry: ")
    lines = [line for line in text.splitlines() if line != message.subject]
    if message.conversation:
        return _render_templates(
            "conversation",
            subject=message.subject,
            lines=lines,
            conversation=message.conversation,
            accepts_replies=accepts_replies,
        )
    html = render_template(f"{TEMPLATE_DIRECTORY}/notice.html", subject=message.subject, lines=lines)
    return EmailBody(text, html)


def _render_templates(name: str, **context: object) -> EmailBody:
    return EmailBody(
        text=render_template(f"{TEMPLATE_DIRECTORY}/{name}.txt", **context),
        html=render_template(f"{TEMPLATE_DIRECTORY}/{name}.html", **context),
    )
