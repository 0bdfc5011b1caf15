"""Detects that an "ok" or "yes" may answer another message than the reminder."""

from datetime import timedelta

from sqlalchemy import and_, exists, or_, select

from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.replies.matching import Match
from belfry.reminders.replies.models import DirectMessage, Reply, ReplyOutcome

OPEN_QUESTION_PERIOD = timedelta(hours=3)
"""An unanswered direct message counts if it preceded the reminder by less than this."""


def has_open_conversation(transaction: Transaction, reply: Reply, match: Match, attempt: Attempt) -> bool:
    """Return whether `reply` can be a response to one of Belfry's answers, or to the owner's own text."""
    # Belfry's answers by e-mail carry the reminder's token, so that token does not tell them apart.
    if match.is_explicit and reply.channel is not Channel.EMAIL:
        return False
    first_sent_at = attempt.delivery.attempts[0].attempted_at
    has_earlier_reply = exists().where(
        Reply.owner_id == reply.owner_id,
        Reply.address == reply.address,
        Reply.received_at < reply.received_at,
        Reply.outcome != ReplyOutcome.AUTOMATIC,
    )
    has_exchange = has_earlier_reply.where(
        or_(
            and_(Reply.delivery_id == attempt.delivery_id, Reply.received_at >= match.message.sent_at),
            and_(Reply.outcome == ReplyOutcome.FORWARDED, Reply.received_at >= first_sent_at),
        )
    )
    has_open_question = exists().where(
        DirectMessage.owner_id == reply.owner_id,
        DirectMessage.address == reply.address,
        DirectMessage.created_at > first_sent_at - OPEN_QUESTION_PERIOD,
        ~has_earlier_reply.where(Reply.received_at >= DirectMessage.created_at).correlate(DirectMessage),
    )
    return bool(transaction.session.scalar(select(or_(has_exchange, has_open_question))))
