from fastapi.responses import HTMLResponse

from belfry.contacts.opt_outs import has_opt_out
from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.core.templating import render_page
from belfry.reminders.delivery.lifecycle import is_acknowledgeable
from belfry.reminders.delivery.messages import build_reminder_content
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.delivery.recipient_actions import (
    RECIPIENT_SNOOZE_MINUTES,
    apply_recipient_action,
    find_attempt_by_token,
)


def render_confirmation_page(
    transaction: Transaction, token: str, action: RecipientAction | None = None, asks_to_opt_out: bool = False
) -> HTMLResponse:
    """Apply `action`, if any, and render the resulting state of the delivery."""
    attempt = find_attempt_by_token(transaction, token)
    if attempt is None or attempt.address is None:
        return render_page("reminders/replies/templates/unknown_link.html", status_code=404)
    if action:
        apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.LINK)
    delivery = attempt.delivery
    return render_page(
        "reminders/replies/templates/confirmation.html",
        content=build_reminder_content(transaction, attempt),
        status=delivery.status,
        is_open=is_acknowledgeable(delivery.status, delivery.ended_at, transaction.now),
        is_snoozed=delivery.is_snoozed,
        is_opted_out=has_opt_out(transaction, attempt.address, delivery.occurrence.owner_id),
        asks_to_opt_out=asks_to_opt_out,
        snooze_minutes=RECIPIENT_SNOOZE_MINUTES,
    )
