from fastapi.responses import HTMLResponse

from belfry.channels.sender import RecipientAction
from belfry.contacts.opt_outs import has_opt_out
from belfry.delivery.lifecycle import is_acknowledgeable
from belfry.delivery.messages import build_reminder_content
from belfry.delivery.models import AcknowledgementMethod
from belfry.delivery.recipient_actions import (
    RECIPIENT_SNOOZE_MINUTES,
    apply_recipient_action,
    find_attempt_by_token,
)
from belfry.runtime import Transaction
from belfry.templating import render_page


def render_confirmation_page(
    transaction: Transaction, token: str, action: RecipientAction | None = None, asks_to_opt_out: bool = False
) -> HTMLResponse:
    """Apply `action`, if any, and render the resulting state of the delivery."""
    attempt = find_attempt_by_token(transaction, token)
    if attempt is None or attempt.address is None:
        return render_page("delivery/templates/unknown_link.html", status_code=404)
    if action:
        apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.LINK)
    delivery = attempt.delivery
    return render_page(
        "delivery/templates/confirmation.html",
        content=build_reminder_content(transaction, attempt),
        status=delivery.status,
        is_open=is_acknowledgeable(delivery.status, delivery.ended_at, transaction.now),
        is_snoozed=delivery.is_snoozed,
        is_opted_out=has_opt_out(transaction, attempt.address, delivery.occurrence.owner_id),
        asks_to_opt_out=asks_to_opt_out,
        snooze_minutes=RECIPIENT_SNOOZE_MINUTES,
    )
