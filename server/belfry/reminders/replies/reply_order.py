"""Gateways repeat a webhook for days until it succeeds, so replies arrive twice, late and out of order."""

from datetime import timedelta
from uuid import NAMESPACE_URL, uuid5

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from belfry.channels.inbound import InboundReply
from belfry.core.channel_sender import RecipientAction
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.models import Attempt
from belfry.reminders.replies.models import ProcessedReply

CONSENT_ACTIONS = (RecipientAction.OPT_OUT, RecipientAction.OPT_IN)
# WhatsApp repeats a webhook for up to 7 days.
RETENTION_PERIOD = timedelta(days=8)
MAX_CLOCK_SKEW = timedelta(seconds=30)


def register_reply(transaction: Transaction, reply: InboundReply, action: RecipientAction) -> bool:
    """Store `reply` and return whether it is new. Its address stays locked until the transaction ends."""
    session = transaction.session
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"reply:{reply.address}", 0))))
    reply_id = uuid5(NAMESPACE_URL, f"{reply.channel}:{reply.message_id}")
    statement = (
        insert(ProcessedReply)
        .values(id=reply_id, address=reply.address, action=action, sent_at=reply.sent_at)
        .on_conflict_do_nothing()
        .returning(ProcessedReply.id)
    )
    return session.scalar(statement) is not None


def has_later_consent_change(transaction: Transaction, reply: InboundReply) -> bool:
    """Return whether the same address sent STOP or START after `reply`."""
    condition = exists().where(
        ProcessedReply.address == reply.address,
        ProcessedReply.action.in_(CONSENT_ACTIONS),
        ProcessedReply.sent_at > reply.sent_at,
    )
    return bool(transaction.session.scalar(select(condition)))


def has_later_delivery(transaction: Transaction, reply: InboundReply, reply_number: int | None) -> bool:
    """Return whether `reply` could match a delivery that started after it was sent."""
    query = (
        select(Attempt.reply_number)
        .where(Attempt.address == reply.address, Attempt.reply_number.is_not(None))
        .group_by(Attempt.delivery_id, Attempt.reply_number)
        .having(func.min(Attempt.attempted_at) > reply.sent_at + MAX_CLOCK_SKEW)
    )
    return any(reply_number in (None, number) for number in transaction.session.scalars(query).all())


def delete_processed_replies(runtime: Runtime) -> None:
    with runtime.begin_transaction() as transaction:
        is_expired = ProcessedReply.sent_at < transaction.now - RETENTION_PERIOD
        transaction.session.execute(delete(ProcessedReply).where(is_expired))
