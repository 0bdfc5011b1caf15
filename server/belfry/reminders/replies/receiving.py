"""Stores each inbound message once, gives it one outcome, and answers it."""

from datetime import datetime, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import func, select

from belfry.channels.inbound import InboundReply
from belfry.channels.phone_policy import is_address_blocked
from belfry.core.database import acquire_advisory_lock
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.limits.quotas import consume_daily_quota
from belfry.reminders.delivery.sending.receipts import record_receipt
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies import matching, unmatched
from belfry.reminders.replies.answer_sending import build_answer
from belfry.reminders.replies.direct_sending import record_direct_receipt
from belfry.reminders.replies.interpretation.interpreter import ReplyIntent
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import Reply, ReplyOutcome
from belfry.reminders.replies.outcomes import apply_matched_reply, interpret_unmatched_reply

MAX_TEXT_LENGTH = 5000


def receive_reply(runtime: Runtime, inbound: InboundReply) -> OutboundMessage | None:
    """Apply `inbound` in its own transaction and return the answer to send, if any."""
    with runtime.begin_transaction() as transaction:
        return apply_reply(transaction, inbound)


def apply_reply(transaction: Transaction, inbound: InboundReply) -> OutboundMessage | None:
    referenced_message = matching.find_referenced_message(transaction, inbound)
    address = (
        referenced_message.address
        if referenced_message
        else matching.resolve_sender_address(transaction.session, inbound)
    )
    reply = _store_reply(transaction, inbound, address or "")
    if reply is None or address is None:
        return None
    answer = _route_reply(transaction, reply, inbound, referenced_message)
    if answer is None or inbound.is_from_page:
        return None
    reply.answer = answer
    reply.referenced_message_id = referenced_message.id if referenced_message else None
    message = build_answer(transaction, reply)
    if not _consume_answer_quota(transaction, reply, message):
        reply.answer = None
        return None
    return message


def receive_receipt(transaction: Transaction, message_id: UUID, is_delivered: bool) -> None:
    record_receipt(transaction, message_id, is_delivered)
    record_direct_receipt(transaction, message_id, is_delivered)


def _consume_answer_quota(transaction: Transaction, reply: Reply, answer: OutboundMessage) -> bool:
    """Return whether `answer` may be sent. Carriers require the answers to STOP and START."""
    if is_address_blocked(answer.address, transaction.runtime.settings):
        return False
    # The answers to a whole team's confirmations must not use the reserve.
    is_bulk = reply.outcome is not ReplyOutcome.FORWARDED
    is_within_quota = consume_daily_quota(transaction, reply.owner_id, answer, is_bulk=is_bulk)
    return is_within_quota or reply.outcome in (ReplyOutcome.OPTED_OUT, ReplyOutcome.OPTED_IN)


def _store_reply(transaction: Transaction, inbound: InboundReply, address: str) -> Reply | None:
    """Return `None` if the gateway repeated `inbound`. `address` stays locked until the transaction ends."""
    session = transaction.session
    acquire_advisory_lock(session, f"reply:{address}")
    reply_id = uuid5(NAMESPACE_URL, f"{inbound.channel}:{inbound.message_id}")
    if session.get(Reply, reply_id):
        return None
    reply = Reply(
        id=reply_id,
        channel=inbound.channel,
        address=address,
        text=_sanitize_text(inbound.text),
        media_kind=inbound.media_kind,
        is_from_page=inbound.is_from_page,
        is_sender_verified=inbound.is_sender_verified,
        sent_at=inbound.sent_at,
        received_at=_get_arrival_time(transaction, address),
        outcome=ReplyOutcome.AUTOMATIC if inbound.is_automatic else ReplyOutcome.UNMATCHED,
    )
    session.add(reply)
    return reply


def _get_arrival_time(transaction: Transaction, address: str) -> datetime:
    """Keep an address's replies in the order of their processing, even if their transactions overlap."""
    latest_time = transaction.session.scalar(select(func.max(Reply.received_at)).filter_by(address=address))
    return max(transaction.now, latest_time + timedelta.resolution) if latest_time else transaction.now


def _sanitize_text(text: str) -> str:
    """PostgreSQL can store neither NUL nor a lone surrogate."""
    text = text.replace("\x00", "").encode(errors="replace").decode().strip()
    return text if len(text) <= MAX_TEXT_LENGTH else f"{text[: MAX_TEXT_LENGTH - 1]}…"


def _route_reply(
    transaction: Transaction, reply: Reply, inbound: InboundReply, referenced_message: SentMessage | None
) -> str | None:
    if referenced_message and referenced_message.owner_id:
        return apply_matched_reply(transaction, reply, Match(referenced_message, is_explicit=True))
    interpretation = interpret_unmatched_reply(reply)
    if interpretation.intent is ReplyIntent.MESSAGE and (choice := unmatched.find_choice(transaction, reply)):
        reply.outcome = ReplyOutcome.NAMED_ACCOUNT
        answer = apply_matched_reply(transaction, choice.reply, Match(choice.message), must_answer=True)
        return "\n".join(filter(None, [answer, unmatched.build_next_question(transaction, reply.address)]))
    messages = matching.list_recent_messages(transaction.session, reply.address, transaction.now)
    match = matching.match_message(
        messages, interpretation, has_unknown_reference=bool(inbound.token or inbound.quoted_provider_ref)
    )
    if match and match.message.owner_id:
        return apply_matched_reply(transaction, reply, match)
    return unmatched.apply_unmatched_reply(transaction, reply, interpretation.intent, messages)
