"""Sends queued direct messages, under the same opt-outs and quotas as reminders."""

import asyncio
from collections.abc import Mapping, Sequence
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import and_, select

from belfry.accounts.models import User
from belfry.channels.phone_policy import is_address_blocked
from belfry.channels.sending import send_batch
from belfry.contacts.opt_outs import is_opted_out
from belfry.core.job import NOW, DueRows
from belfry.core.protocols.channel_sender import (
    TEXT_CHANNELS,
    Channel,
    FailureReason,
    OutboundMessage,
    SendError,
    SendResult,
)
from belfry.core.quarantine import RowFilter, process_due_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import sent_messages
from belfry.reminders.delivery.content.messages import build_conversation_content, build_introduction
from belfry.reminders.delivery.limits.quotas import QuotaRequest, consume_quotas, count_units
from belfry.reminders.delivery.models import AttemptResult, SkipReason
from belfry.reminders.delivery.sending.throttling import get_retry_time
from belfry.reminders.delivery.sent_messages import MessageOrigin, SentMessage
from belfry.reminders.replies.models import DirectMessage

BATCH_SIZE = 20
LEASE_DURATION = timedelta(minutes=2)
RETRY_PERIOD = timedelta(minutes=15)
DUE_MESSAGES = {
    channel: DueRows(
        DirectMessage.due_at,
        and_(DirectMessage.due_at <= NOW, DirectMessage.channel == channel),
        max_task_count=1,
    )
    for channel in TEXT_CHANNELS
}


def send_direct_messages(runtime: Runtime, channel: Channel) -> int:
    """Send one batch and return its size."""
    prepare_batch = partial(_prepare_batch, channel=channel)
    claims = process_due_rows(runtime, DUE_MESSAGES[channel], BATCH_SIZE, prepare_batch, _fail_message)
    if messages := [message for _count, claimed_messages in claims for message in claimed_messages]:
        results = asyncio.run(send_batch(runtime.channel_senders[channel], messages))
        outcomes = list(zip(messages, results, strict=True))
        with runtime.begin_transaction() as transaction:
            _record_outcomes(transaction, {message.id: outcome for message, outcome in outcomes})
            sent_messages.log_send_outcomes(transaction.session, outcomes)
    return sum(count for count, _messages in claims)


def record_direct_receipt(transaction: Transaction, message_id: UUID, is_delivered: bool) -> None:
    """The first final result stays, and an unknown `message_id` is ignored."""
    record = transaction.session.get(DirectMessage, message_id, with_for_update=True)
    if record is None or record.result not in (AttemptResult.SENDING, AttemptResult.QUEUED):
        return
    if is_delivered:
        _finish_message(record, AttemptResult.DELIVERED)
    else:
        _finish_message(record, AttemptResult.FAILED, failure_reason=FailureReason.REJECTED)
        sent_messages.mark_messages_failed(transaction.session, [message_id])


def _prepare_batch(
    transaction: Transaction, row_filter: RowFilter, channel: Channel
) -> tuple[int, list[OutboundMessage]]:
    """Return the number of claimed rows, and the messages of those that are not skipped."""
    records = _claim_due_messages(transaction, and_(row_filter, DirectMessage.channel == channel))
    entries = [_build_message(transaction, record) for record in records if record.due_at]
    sent_messages.log_sent_messages(transaction, entries)
    return len(records), [message for message, _origin in entries]


def _fail_message(transaction: Transaction, message_id: UUID) -> None:
    record_direct_receipt(transaction, message_id, is_delivered=False)


def _claim_due_messages(transaction: Transaction, row_filter: RowFilter) -> Sequence[DirectMessage]:
    """Skip the messages that must not be sent, and lease the others, so that a crash loses none."""
    records = transaction.session.scalars(
        select(DirectMessage)
        .where(DirectMessage.due_at <= transaction.now, row_filter)
        .order_by(DirectMessage.due_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for record in records:
        if reason := _find_skip_reason(transaction, record):
            _finish_message(record, AttemptResult.SKIPPED, skip_reason=reason)
        else:
            record.due_at = transaction.now + LEASE_DURATION
            record.attempt_count += 1
    return records


def _find_skip_reason(transaction: Transaction, record: DirectMessage) -> SkipReason | None:
    if is_opted_out(transaction, record.address, record.owner_id):
        return SkipReason.OPTED_OUT
    if record.channel not in transaction.runtime.channel_senders:
        return SkipReason.CHANNEL_UNAVAILABLE
    if is_address_blocked(record.address, transaction.runtime.settings):
        return SkipReason.BLOCKED_NUMBER
    if record.attempt_count > 0:
        return None
    unit_count = count_units(record.channel, record.text)
    request = QuotaRequest(
        record.id, record.owner_id, record.channel, record.address, unit_count, is_bulk=False
    )
    return consume_quotas(transaction, [request]).get(record.id)


def _build_message(transaction: Transaction, record: DirectMessage) -> tuple[OutboundMessage, MessageOrigin]:
    """Use the name that the contact knows the account by, which for a client is the business's."""
    known_name = transaction.session.scalar(
        select(SentMessage.sender_name)
        .filter_by(address=record.address, owner_id=record.owner_id, has_failed=False)
        .order_by(SentMessage.sent_at.desc())
        .limit(1)
    )
    name = known_name or transaction.session.get_one(User, record.owner_id).name or "Belfry"
    lines = [f"{name}: {record.text}", None if known_name else build_introduction(name, record.channel)]
    message = OutboundMessage(
        id=record.id,
        channel=record.channel,
        address=record.address,
        subject=f"Message from {name}",
        text="\n\n".join(filter(None, lines)),
        conversation=build_conversation_content(transaction, record.token),
    )
    return message, MessageOrigin(record.owner_id, sender_name=name)


def _record_outcomes(transaction: Transaction, outcomes: Mapping[UUID, SendResult | SendError]) -> None:
    query = select(DirectMessage).where(DirectMessage.id.in_(outcomes), DirectMessage.due_at.is_not(None))
    for record in transaction.session.scalars(query.order_by(DirectMessage.id).with_for_update()):
        outcome = outcomes[record.id]
        if isinstance(outcome, SendResult):
            _finish_message(record, AttemptResult.QUEUED)
        elif (
            outcome.reason is FailureReason.GATEWAY_UNAVAILABLE
            and transaction.now < record.created_at + RETRY_PERIOD
        ):
            record.due_at = get_retry_time(record.created_at, transaction.now)
        else:
            _finish_message(record, AttemptResult.FAILED, failure_reason=outcome.reason)


def _finish_message(
    record: DirectMessage,
    result: AttemptResult,
    skip_reason: SkipReason | None = None,
    failure_reason: FailureReason | None = None,
) -> None:
    record.result, record.skip_reason, record.failure_reason = result, skip_reason, failure_reason
    record.due_at = None
