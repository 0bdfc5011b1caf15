"""Sends each owner's queued notices as one e-mail or SMS.

One job assigns a channel to the due notices, and a job per channel sends them, so that no notice waits for
the other channel's gateway. A notice stays until a gateway accepts it, and each retry changes its channel.
"""

import asyncio
from collections import defaultdict
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, or_, select

from belfry.accounts.models import User
from belfry.channels.phone_policy import is_address_blocked
from belfry.channels.sending import send_batch
from belfry.contacts.opt_outs import is_opted_out
from belfry.core.job import NOW, DueRows
from belfry.core.protocols.channel_sender import Channel, OutboundMessage, SendResult
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery.limits.quotas import consume_daily_quota
from belfry.reminders.delivery.models import OwnerNotice
from belfry.reminders.delivery.recipients import get_address
from belfry.reminders.delivery.sent_messages import MessageOrigin, log_send_outcomes, log_sent_messages

BATCH_SIZE = 50
RETRY_DELAY = timedelta(minutes=5)
REPLY_RETRY_DELAY = timedelta(seconds=45)
"""A reply can be a call for help. This only has to exceed the gateways' timeouts."""
MAX_ATTEMPT_COUNT = 8
MAX_LISTED_NOTICES = 5
DUE_NOTICES = DueRows(OwnerNotice.due_at, OwnerNotice.due_at <= NOW)
ROUTED_NOTICES = {
    channel: DueRows(OwnerNotice.due_at, OwnerNotice.channel == channel)
    for channel in (Channel.SMS, Channel.EMAIL)
}


def route_owner_notices(runtime: Runtime) -> int:
    """Assign the channels of one batch and return its size."""
    return sum(process_due_rows(runtime, DUE_NOTICES, BATCH_SIZE, _route_batch, _discard_notice))


def send_owner_notices(runtime: Runtime, channel: Channel) -> int:
    """Send one batch and return its size."""
    claim_batch = partial(_claim_batch, channel=channel)
    claims = process_due_rows(runtime, ROUTED_NOTICES[channel], BATCH_SIZE, claim_batch, _discard_notice)
    notice_ids_by_message = {message: ids for claim in claims for message, ids in claim.items()}
    if not (messages := list(notice_ids_by_message)):
        return 0

    results = asyncio.run(send_batch(runtime.channel_senders[channel], messages))
    outcomes = list(zip(messages, results, strict=True))
    sent_ids = [
        notice_id
        for message, outcome in outcomes
        if isinstance(outcome, SendResult)
        for notice_id in notice_ids_by_message[message]
    ]
    with runtime.begin_transaction() as transaction:
        transaction.session.execute(delete(OwnerNotice).where(OwnerNotice.id.in_(sent_ids)))
        log_send_outcomes(transaction.session, outcomes)
    return len(messages)


def _discard_notice(transaction: Transaction, notice_id: UUID) -> None:
    """The app already shows the same text as a notification."""
    transaction.session.execute(delete(OwnerNotice).filter_by(id=notice_id))


def _route_batch(transaction: Transaction, row_filter: RowFilter) -> int:
    """An owner's new notices join those that are due."""
    is_due = OwnerNotice.due_at <= transaction.now
    notices_by_owner = _lock_notices(transaction, row_filter, is_due, OwnerNotice.attempt_count == 0)
    for owner, notices in notices_by_owner.items():
        channel = _select_channel(transaction, owner, notices[0])
        for notice in notices:
            if channel is None or notice.attempt_count >= MAX_ATTEMPT_COUNT:
                transaction.session.delete(notice)
                continue
            retry_delay = REPLY_RETRY_DELAY if notice.is_reply else RETRY_DELAY
            notice.channel, notice.due_at = channel, transaction.now + retry_delay * 2**notice.attempt_count
            notice.attempt_count += 1
    return len(notices_by_owner)


def _claim_batch(
    transaction: Transaction, row_filter: RowFilter, channel: Channel
) -> dict[OutboundMessage, list[UUID]]:
    notice_ids_by_message = {}
    for owner, notices in _lock_notices(transaction, row_filter, OwnerNotice.channel == channel).items():
        for notice in notices:
            notice.channel = None
        message = _build_message(transaction, owner, notices, channel)
        if message and consume_daily_quota(transaction, owner.id, message, is_bulk=False):
            notice_ids_by_message[message] = [notice.id for notice in notices]
            # Otherwise an "ok" to this notice would confirm the owner's latest reminder.
            log_sent_messages(transaction, [(message, MessageOrigin(owner.id, is_to_owner=True))])
    return notice_ids_by_message


def _lock_notices(
    transaction: Transaction,
    row_filter: RowFilter,
    condition: ColumnElement[bool],
    *joining_conditions: ColumnElement[bool],
) -> dict[User, list[OwnerNotice]]:
    """Lock a batch that matches `condition`, and its owners' notices that match `joining_conditions`.

    Replies come first, and then the notices with the fewest attempts.
    """
    session = transaction.session
    order = (OwnerNotice.is_reply.desc(), OwnerNotice.attempt_count, OwnerNotice.sequence)
    owner_ids = select(OwnerNotice.owner_id).where(condition, row_filter).order_by(*order).limit(BATCH_SIZE)
    notices_by_owner = defaultdict(list)
    for notice, owner in session.execute(
        select(OwnerNotice, User)
        .join(User)
        .where(OwnerNotice.owner_id.in_(owner_ids), or_(condition, *joining_conditions), row_filter)
        .order_by(*order)
        .with_for_update(skip_locked=True, of=OwnerNotice)
    ):
        notices_by_owner[owner].append(notice)
    return notices_by_owner


def _select_channel(transaction: Transaction, owner: User, notice: OwnerNotice) -> Channel | None:
    """Start with e-mail, or with SMS for a reply, and alternate on retries. Return `None` without either."""
    preferences = (Channel.SMS, Channel.EMAIL) if notice.is_reply else (Channel.EMAIL, Channel.SMS)
    channels = [channel for channel in preferences if _find_usable_address(transaction, owner, channel)]
    return channels[notice.attempt_count % len(channels)] if channels else None


def _find_usable_address(transaction: Transaction, owner: User, channel: Channel) -> str | None:
    address, runtime = get_address(owner, channel), transaction.runtime
    if address is None or channel not in runtime.channel_senders:
        return None
    is_refused = is_address_blocked(address, runtime.settings) or is_opted_out(transaction, address, owner.id)
    return None if is_refused else address


def _build_message(
    transaction: Transaction, owner: User, notices: list[OwnerNotice], channel: Channel
) -> OutboundMessage | None:
    address = _find_usable_address(transaction, owner, channel)
    if address is None:
        return None
    lines = [notice.text for notice in notices[:MAX_LISTED_NOTICES]]
    if len(notices) > MAX_LISTED_NOTICES:
        lines.append(f"Open Belfry to see {len(notices) - MAX_LISTED_NOTICES} more.")
    noun = "messages" if notices[0].is_reply else "reminders"
    subject = lines[0] if len(notices) == 1 else f"{len(notices)} {noun} need your attention"
    return OutboundMessage(channel, address, subject, text="Belfry: " + "\n".join(lines))
