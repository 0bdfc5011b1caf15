"""STOP and START. By SMS or WhatsApp they apply to every account; by e-mail or link, to one."""

from sqlalchemy import exists, select

from belfry.contacts import opt_outs
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.notices.opt_out_notices import record_opt_out
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.answers import get_sender_name
from belfry.reminders.replies.forwarding import quote_reply
from belfry.reminders.replies.interpretation.interpreter import ReplyIntent
from belfry.reminders.replies.models import Reply, ReplyOutcome

CONSENT_INTENTS = (ReplyIntent.OPT_OUT, ReplyIntent.OPT_IN)


def apply_consent_change(
    transaction: Transaction, reply: Reply, intent: ReplyIntent, message: SentMessage | None = None
) -> str | None:
    """Return the answer, or `None` if a later STOP or START has arrived before `reply`."""
    if _has_later_consent_change(transaction, reply):
        reply.outcome = ReplyOutcome.NO_EFFECT
        return None
    is_opt_out = intent is ReplyIntent.OPT_OUT
    reply.outcome = ReplyOutcome.OPTED_OUT if is_opt_out else ReplyOutcome.OPTED_IN
    reply.is_unread = is_opt_out and not reply.is_from_owner
    quotations = {reply.owner_id: quote_reply(reply)} if reply.owner_id else {}
    if message and (reply.channel is Channel.EMAIL or reply.is_from_page):
        source = f"reminders from {get_sender_name(message)}"
        if is_opt_out:
            record_opt_out(transaction, reply.address, message.owner_id, quotations)
            return f"You won't get {source} here any more. Reply START to get them again."
        opt_outs.remove_opt_out(transaction, reply.address, message.owner_id)
        return f"You'll get {source} here again."
    if is_opt_out:
        record_opt_out(transaction, reply.address, owner_id=None, quotations_by_owner_id=quotations)
        return "You won't get any more reminders. Reply START to get them again."
    opt_outs.opt_in_address(transaction, reply.address)
    return "You'll get reminders again. Reply STOP to opt out."


def _has_later_consent_change(transaction: Transaction, reply: Reply) -> bool:
    """Gateways repeat a webhook for days until it succeeds, so replies can arrive out of order."""
    condition = exists().where(
        Reply.address == reply.address,
        Reply.outcome.in_([ReplyOutcome.OPTED_OUT, ReplyOutcome.OPTED_IN]),
        Reply.sent_at > reply.sent_at,
    )
    return bool(transaction.session.scalar(select(condition)))
