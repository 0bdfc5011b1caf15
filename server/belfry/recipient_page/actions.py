"""What the page's forms do. An unknown token has no effect."""

from belfry.channels.inbound import InboundReply
from belfry.contacts import opt_outs
from belfry.core.protocols.channel_sender import RecipientAction
from belfry.core.runtime import Transaction
from belfry.recipient_page.event_details import get_start_key
from belfry.recipient_page.links import find_link
from belfry.reminders.delivery.actions.missed_actions import record_missed_action
from belfry.reminders.delivery.actions.recipient_actions import apply_recipient_action
from belfry.reminders.delivery.models import AcknowledgementMethod
from belfry.reminders.delivery.notices.opt_out_notices import record_opt_out
from belfry.reminders.delivery.sent_messages import find_sent_message
from belfry.reminders.replies.receiving import apply_reply
from belfry.teams.attendance.answers import find_booking

MESSAGES_PER_ADDRESS = "20 per hour"


def apply_link_action(
    transaction: Transaction, token: str, action: RecipientAction, reply_number: int | None = None
) -> bool:
    """Apply `action` to the reminder `reply_number`, or to all. Return False if no state allows it."""
    link = find_link(transaction, token)
    if link is None:
        return False
    record_missed_action(transaction, link.message.id, action, [] if reply_number is None else [reply_number])
    if link.attempts:
        results = [
            apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.LINK)
            for attempt in link.attempts
            if reply_number in (None, attempt.reply_number)
        ]
        return any(results)
    match action:
        case RecipientAction.OPT_OUT:
            record_opt_out(transaction, link.message.address, link.owner_id)
        case RecipientAction.OPT_IN:
            opt_outs.remove_opt_out(transaction, link.message.address, link.owner_id)
        case _:
            return False
    return True


def has_start_changed(transaction: Transaction, token: str, start_key: str) -> bool:
    """Return whether the event was moved after its page was rendered with `start_key`."""
    link = find_link(transaction, token)
    booking = find_booking(transaction, link.attempt.delivery) if link and link.attempt else None
    return booking is not None and get_start_key(booking) != start_key


def submit_message(transaction: Transaction, token: str, form_id: str, text: str) -> None:
    """Handle `text` as a reply, once for each `form_id`, or raise `RateLimitError`."""
    message = find_sent_message(transaction, token)
    if message is None:
        return
    limit_key = f"{message.owner_id}:{message.address}"
    transaction.runtime.rate_limiter.enforce_limit("page_messages", MESSAGES_PER_ADDRESS, limit_key)
    reply = InboundReply(
        channel=message.channel,
        # The browser's Back button restores a form with its id, so a changed text is a new message.
        message_id=f"{token}:{form_id}:{text}",
        address=None,
        text=text,
        sent_at=transaction.now,
        token=token,
        is_from_page=True,
    )
    apply_reply(transaction, reply)
