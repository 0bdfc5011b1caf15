"""Sends one channel's due steps: claim a batch under a lease, send outside any transaction, record."""

import asyncio
import logging
import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta

from belfry.channels.sender import Channel, ChannelSender, OutboundMessage, SendError, SendResult
from belfry.channels.sending import send_batch
from belfry.delivery import lifecycle, steps
from belfry.delivery.messages import build_outbound_message
from belfry.delivery.models import AcknowledgementMethod, Attempt, AttemptResult, Delivery
from belfry.delivery.queries import lock_attempts
from belfry.delivery.recipient_actions import apply_recipient_action
from belfry.delivery.recipients import get_address, get_recipient
from belfry.delivery.reply_numbers import assign_reply_numbers
from belfry.delivery.skip_rules import find_skip_reasons
from belfry.runtime import Runtime, Transaction

logger = logging.getLogger(__name__)

LEASE_MARGIN = timedelta(seconds=15)
TOKEN_BYTES = 9


def send_due_steps(runtime: Runtime, channel: Channel) -> int:
    """Send one batch and return its size."""
    sender = runtime.channel_senders.get(channel)
    with runtime.begin_transaction() as transaction:
        deliveries = steps.claim_steps(transaction, channel, _get_batch_size(channel, sender))
        attempts = _start_attempts(transaction, channel, deliveries)
        if sender is None or not attempts:
            return len(deliveries)
        max_duration = timedelta(seconds=sender.timeout_seconds * _get_round_count(channel))
        lease_expires_at = transaction.now + max_duration + LEASE_MARGIN
        messages = _lease_attempts(transaction, attempts, lease_expires_at)

    outcomes = asyncio.run(send_batch(sender, messages))

    outcomes_by_id = {message.id: outcome for message, outcome in zip(messages, outcomes, strict=True)}
    with runtime.begin_transaction() as transaction:
        for attempt in lock_attempts(transaction.session, Attempt.id.in_(outcomes_by_id)):
            _record_outcome(transaction, attempt, outcomes_by_id[attempt.id], lease_expires_at)
    return len(deliveries)


def _get_batch_size(channel: Channel, sender: ChannelSender | None) -> int:
    return sender.max_concurrency * _get_round_count(channel) if sender else steps.BATCH_SIZE


def _get_round_count(channel: Channel) -> int:
    """Return the sends per connection in a batch. A call must start at once, while it is still unanswered."""
    return 1 if channel is Channel.VOICE else 5


def _start_attempts(
    transaction: Transaction, channel: Channel, deliveries: Sequence[Delivery]
) -> list[Attempt]:
    """Log an attempt for each delivery, finish the steps that need no send, and return the other attempts."""
    attempts = [_start_attempt(delivery, channel, transaction.now) for delivery in deliveries]
    for attempt, reason in find_skip_reasons(transaction, _filter_unsent(attempts)).items():
        attempt.result, attempt.skip_reason = AttemptResult.SKIPPED, reason
    for attempt in attempts:
        if attempt.result is not AttemptResult.SENDING:
            steps.finish_step(transaction, attempt)
    return _filter_unsent(attempts)


def _start_attempt(delivery: Delivery, channel: Channel, now: datetime) -> Attempt:
    # An expired lease means that a worker crashed: its attempt is sent again, unless a receipt has arrived.
    if delivery.lease_expires_at:
        return delivery.attempts[-1]
    attempt = steps.add_attempt(delivery, channel, AttemptResult.SENDING, now)
    recipient = get_recipient(delivery)
    attempt.address = get_address(recipient, channel) if recipient else None
    attempt.token = secrets.token_hex(TOKEN_BYTES)
    return attempt


def _filter_unsent(attempts: Sequence[Attempt]) -> list[Attempt]:
    return [attempt for attempt in attempts if attempt.result is AttemptResult.SENDING]


def _lease_attempts(
    transaction: Transaction, attempts: Sequence[Attempt], lease_expires_at: datetime
) -> list[OutboundMessage]:
    ambiguous_addresses = assign_reply_numbers(transaction, attempts)
    for attempt in attempts:
        attempt.attempted_at = transaction.now
        attempt.delivery.lease_expires_at = lease_expires_at
        attempt.delivery.is_snoozed = False
        lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)
    return [
        build_outbound_message(
            transaction, attempt, shows_reply_number=attempt.address in ambiguous_addresses
        )
        for attempt in attempts
    ]


def _record_outcome(
    transaction: Transaction, attempt: Attempt, outcome: SendResult | SendError, lease_expires_at: datetime
) -> None:
    if isinstance(outcome, SendError):
        logger.warning("attempt=%s channel=%s failed: %s", attempt.id, attempt.channel, outcome)
        result, failure_reason, action = AttemptResult.FAILED, outcome.reason, None
    else:
        attempt.provider_ref = outcome.provider_ref
        result = AttemptResult.DELIVERED if outcome.is_delivered else AttemptResult.QUEUED
        failure_reason, action = None, outcome.action

    # A receipt, an acknowledgement or a snooze can arrive before the send returns, and takes precedence.
    if attempt.result is AttemptResult.SENDING:
        attempt.result, attempt.failure_reason = result, failure_reason
    if attempt.delivery.lease_expires_at == lease_expires_at:
        steps.finish_step(transaction, attempt)
    else:
        lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)
    if action:
        apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.KEYPAD)
