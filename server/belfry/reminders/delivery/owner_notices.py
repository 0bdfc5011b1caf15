"""Sends each owner's queued notices as one e-mail or SMS."""

import asyncio
from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select

from belfry.accounts.models import User
from belfry.channels.sending import send_batch
from belfry.contacts.opt_outs import is_opted_out
from belfry.core.channel_sender import Channel, OutboundMessage, SendResult
from belfry.core.job import NOW, DueRows
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.models import OwnerNotice
from belfry.reminders.delivery.quotas import consume_daily_quota
from belfry.reminders.delivery.recipients import get_address
from belfry.reminders.delivery.sent_messages import MessageOrigin, log_sent_messages

BATCH_SIZE = 50
RETRY_DELAY = timedelta(minutes=5)
REPLY_RETRY_DELAY = timedelta(seconds=45)
"""A reply can be a call for help. This only has to exceed the gateways' timeouts."""
MAX_ATTEMPT_COUNT = 8
MAX_LISTED_NOTICES = 5
DUE_NOTICES = DueRows(OwnerNotice.due_at, OwnerNotice.due_at <= NOW)


def send_owner_notices(runtime: Runtime) -> int:
    """Send one batch and return its size."""
    claims = process_due_rows(runtime, DUE_NOTICES, BATCH_SIZE, _claim_notices, _discard_notice)
    notice_ids_by_message = {message: ids for claim in claims for message, ids in claim.items()}

    sent_ids = []
    for channel in {message.channel for message in notice_ids_by_message}:
        messages = [message for message in notice_ids_by_message if message.channel is channel]
        outcomes = asyncio.run(send_batch(runtime.channel_senders[channel], messages))
        for message, outcome in zip(messages, outcomes, strict=True):
            if isinstance(outcome, SendResult):
                sent_ids += notice_ids_by_message[message]

    with runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(OwnerNotice).where(OwnerNotice.id.in_(sent_ids)))
    return len(notice_ids_by_message)


def _discard_notice(transaction: Transaction, notice_id: UUID) -> None:
    """The app already shows the same text as a notification."""
    transaction.session.execute(delete(OwnerNotice).filter_by(id=notice_id))


def _claim_notices(transaction: Transaction, row_filter: RowFilter) -> dict[OutboundMessage, list[UUID]]:
    """Postpone the claimed notices to their retry time, so that a failed or interrupted send is repeated."""
    session = transaction.session
    is_due = OwnerNotice.due_at <= transaction.now
    notices_by_owner_id = defaultdict(list)
    for notice in session.scalars(
        select(OwnerNotice)
        .where(
            OwnerNotice.owner_id.in_(select(OwnerNotice.owner_id).where(is_due, row_filter).limit(BATCH_SIZE))
        )
        .where(or_(is_due, OwnerNotice.attempt_count == 0), row_filter)
        .order_by(OwnerNotice.due_at)
        .with_for_update(skip_locked=True)
    ):
        notices_by_owner_id[notice.owner_id].append(notice)

    notice_ids_by_message = {}
    for owner in session.scalars(select(User).where(User.id.in_(notices_by_owner_id))).all():
        notices = notices_by_owner_id[owner.id]
        message = _build_message(transaction, owner, notices)
        # A notice over the quota is retried, which uses the other channel.
        if message and consume_daily_quota(transaction, owner.id, message, is_bulk=False):
            notice_ids_by_message[message] = [notice.id for notice in notices]
            # Otherwise an "ok" to this notice would confirm the owner's latest reminder.
            log_sent_messages(transaction, [(message, MessageOrigin(owner.id, is_to_owner=True))])
        for notice in notices:
            retry_delay = REPLY_RETRY_DELAY if notice.is_reply else RETRY_DELAY
            notice.due_at = transaction.now + retry_delay * 2**notice.attempt_count
            notice.attempt_count += 1
            if message is None or notice.attempt_count == MAX_ATTEMPT_COUNT:
                session.delete(notice)
    return notice_ids_by_message


def _build_message(
    transaction: Transaction, owner: User, notices: list[OwnerNotice]
) -> OutboundMessage | None:
    """Start with e-mail, or with SMS for a reply, and alternate on retries. Return `None` without either."""
    notices = sorted(notices, key=lambda notice: not notice.is_reply)
    channels = (Channel.SMS, Channel.EMAIL) if notices[0].is_reply else (Channel.EMAIL, Channel.SMS)
    routes = [
        (channel, address)
        for channel in channels
        if channel in transaction.runtime.channel_senders
        and (address := get_address(owner, channel))
        and not is_opted_out(transaction, address, owner.id)
    ]
    if not routes:
        return None
    channel, address = routes[notices[0].attempt_count % len(routes)]
    lines = [notice.text for notice in notices[:MAX_LISTED_NOTICES]]
    if len(notices) > MAX_LISTED_NOTICES:
        lines.append(f"Open Belfry to see {len(notices) - MAX_LISTED_NOTICES} more.")
    noun = "messages" if notices[0].is_reply else "reminders"
    subject = lines[0] if len(notices) == 1 else f"{len(notices)} {noun} need your attention"
    return OutboundMessage(channel, address, subject, text="Belfry: " + "\n".join(lines))
