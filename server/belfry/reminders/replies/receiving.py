"""Applies the replies of all channels once, and answers them."""

from belfry.channels.inbound import InboundReply
from belfry.core.channel_sender import Channel, OutboundMessage, RecipientAction
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.replies import reply_order
from belfry.reminders.replies.interpretation.interpreter import ReplyIntent, interpret_reply
from belfry.reminders.replies.sent_messages import resolve_sender
from belfry.reminders.replies.text_replies import Reply, handle_reply, parse_reply
from belfry.reminders.replies.token_replies import handle_token_reply


def receive_reply(runtime: Runtime, reply: InboundReply) -> OutboundMessage | None:
    """Apply `reply` in its own transaction and return the answer to send, if any."""
    parsed_reply = parse_reply(reply.text)
    if reply.token and interpret_reply(reply.text).intent is ReplyIntent.CONFIRM:
        parsed_reply = Reply(RecipientAction.ACKNOWLEDGE, number=None)
    if parsed_reply is None or reply.is_automatic or reply.media_kind:
        return None
    with runtime.begin_transaction() as transaction:
        reply = resolve_sender(transaction, reply)
        if reply.address is None:
            return None
        is_new = reply_order.register_reply(transaction, reply, parsed_reply.action)
        text = _apply_reply(transaction, reply, parsed_reply) if is_new else None
    return OutboundMessage(reply.channel, reply.address, "We got your reply", text) if text else None


def _apply_reply(transaction: Transaction, reply: InboundReply, parsed_reply: Reply) -> str | None:
    # STOP and START from a phone apply to every sender, whichever message they answer.
    if parsed_reply.action in reply_order.CONSENT_ACTIONS and reply.channel is not Channel.EMAIL:
        if reply_order.has_later_consent_change(transaction, reply):
            return None
    elif reply.token is not None:
        return handle_token_reply(transaction, reply.token, parsed_reply.action)
    elif reply_order.has_later_delivery(transaction, reply, parsed_reply.number):
        return "Belfry: Your reply only reached us after a newer reminder, so we changed nothing."
    assert reply.address is not None
    return handle_reply(transaction, reply.address, reply.text)
