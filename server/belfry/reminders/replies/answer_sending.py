"""Repeats the answers that a gateway did not take, until they are sent or stale."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import and_, exists, select

from belfry.channels.sending import send_answers
from belfry.core.job import NOW, DueRows
from belfry.core.protocols.channel_sender import TEXT_CHANNELS, Channel, FailureReason, OutboundMessage
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.content.messages import build_conversation_content
from belfry.reminders.delivery.sending.throttling import get_retry_time
from belfry.reminders.delivery.sent_messages import SentMessage
from belfry.reminders.replies.models import Reply, ReplyOutcome

BATCH_SIZE = 20
DUE_ANSWERS = {
    channel: DueRows(
        Reply.answer_due_at, and_(Reply.answer_due_at <= NOW, Reply.channel == channel), max_task_count=1
    )
    for channel in TEXT_CHANNELS
}
MAX_ANSWER_AGE = timedelta(minutes=15)
STATE_CHANGING_OUTCOMES = (
    ReplyOutcome.CONFIRMED,
    ReplyOutcome.DECLINED,
    ReplyOutcome.SNOOZED,
    ReplyOutcome.OPTED_OUT,
    ReplyOutcome.OPTED_IN,
)


def build_answer(transaction: Transaction, reply: Reply) -> OutboundMessage:
    token = transaction.session.scalar(select(SentMessage.token).filter_by(id=reply.referenced_message_id))
    return OutboundMessage(
        id=reply.id,
        channel=reply.channel,
        address=reply.address,
        subject="We got your reply",
        text=f"Belfry: {reply.answer}",
        conversation=build_conversation_content(transaction, token) if token else None,
    )


def record_answer_failure(transaction: Transaction, reply_id: UUID, reason: FailureReason) -> None:
    reply = transaction.session.get(Reply, reply_id, with_for_update=True)
    if reply is None or reason is FailureReason.TIMEOUT:
        return
    if reason is FailureReason.GATEWAY_UNAVAILABLE:
        reply.answer_due_at = get_retry_time(reply.received_at, transaction.now)
    else:
        reply.answer = None


def resend_answers(runtime: Runtime, channel: Channel) -> int:
    """Send one batch and return its size."""
    claim_answers = partial(_claim_answers, channel=channel)
    claims = process_due_rows(runtime, DUE_ANSWERS[channel], BATCH_SIZE, claim_answers, _discard_answer)
    send_answers(runtime, [answer for _count, answers in claims for answer in answers])
    return sum(count for count, _answers in claims)


def _claim_answers(
    transaction: Transaction, row_filter: RowFilter, channel: Channel
) -> tuple[int, list[OutboundMessage]]:
    """Return the number of claimed replies, and their answers that are not stale."""
    replies = transaction.session.scalars(
        select(Reply)
        .where(Reply.answer_due_at <= transaction.now, Reply.channel == channel, row_filter)
        .order_by(Reply.answer_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for reply in replies:
        reply.answer_due_at = None
        if _is_answer_stale(transaction, reply):
            reply.answer = None
    return len(replies), [build_answer(transaction, reply) for reply in replies if reply.answer]


def _discard_answer(transaction: Transaction, reply_id: UUID) -> None:
    if reply := transaction.session.get(Reply, reply_id, with_for_update=True):
        reply.answer, reply.answer_due_at = None, None


def _is_answer_stale(transaction: Transaction, reply: Reply) -> bool:
    if reply.decision or transaction.now - reply.received_at > MAX_ANSWER_AGE:
        return True
    is_about_reminder = reply.outcome not in (ReplyOutcome.FORWARDED, ReplyOutcome.UNMATCHED)
    is_superseded = exists().where(
        Reply.address == reply.address,
        Reply.received_at > reply.received_at,
        Reply.outcome.in_(STATE_CHANGING_OUTCOMES if is_about_reminder else [ReplyOutcome.OPTED_OUT]),
    )
    return bool(transaction.session.scalar(select(is_superseded)))
