"""The transactions around a gateway send: claim a lease, verify it just before the send, and release it."""

import secrets
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import and_, select

from belfry.accounts.models import User
from belfry.core.bulk_statements import match_any
from belfry.core.protocols.channel_sender import (
    Channel,
    FailureReason,
    OutboundMessage,
    RecipientAction,
    SendError,
    SendResult,
    ThrottledError,
)
from belfry.core.quarantine import RowFilter, clean_up_rows
from belfry.core.runtime import Runtime, Transaction
from belfry.reminders.delivery import lifecycle, states, steps
from belfry.reminders.delivery.actions.missed_actions import record_missed_action
from belfry.reminders.delivery.actions.recipient_actions import apply_recipient_action
from belfry.reminders.delivery.announcements import find_event_start
from belfry.reminders.delivery.content.preparation import group_attempts, prepare_messages
from belfry.reminders.delivery.limits.skip_rules import consume_message_quotas, find_rule_violations
from belfry.reminders.delivery.models import (
    AcknowledgementMethod,
    Attempt,
    AttemptResult,
    DeliveryRole,
    SkipReason,
)
from belfry.reminders.delivery.notices.opt_out_notices import record_opt_out
from belfry.reminders.delivery.queries import lock_attempts
from belfry.reminders.delivery.recipients import find_delivery_address
from belfry.reminders.delivery.rows import AnyAttempt, AnyDelivery, AttemptRow, DeliveryRow
from belfry.reminders.delivery.sending.started_steps import store_started_steps
from belfry.reminders.delivery.sending.throttling import reschedule_throttled_step
from belfry.reminders.delivery.sent_messages import log_send_outcomes, mark_messages_failed
from belfry.reminders.delivery.source_locks import lock_attempt_sources

TOKEN_BYTES = 9

SendOutcome = SendResult | SendError


@dataclass(frozen=True, slots=True, eq=False)
class Lease:
    """One worker's exclusive right to send `message`. Ending or snoozing one of its deliveries revokes it."""

    message: OutboundMessage
    attempt_ids: Sequence[UUID]
    delivery_ids: Sequence[UUID]
    owner_id: UUID
    expires_at: datetime
    is_retry: bool
    """True if an earlier lease of one of the attempts expired, so the message may have been sent."""
    next_step_times: Sequence[datetime]
    """One per attempt if the gateway's acceptance does nothing but start their gaps; otherwise empty."""


def lease_deliveries(
    transaction: Transaction, channel: Channel, deliveries: Sequence[AnyDelivery], duration: timedelta
) -> list[Lease]:
    """Log an attempt for each delivery, finish the steps that need no send, and lease the others."""
    attempts = [_start_attempt(transaction, delivery, channel) for delivery in deliveries]
    _skip_attempts(find_rule_violations(transaction, _filter_unsent(attempts)))
    groups = group_attempts(_filter_unsent(attempts))
    _skip_attempts(consume_message_quotas(transaction, groups))

    expires_at = transaction.now + duration
    unsent_groups = [group for group in groups if group[0].result is AttemptResult.SENDING]
    leases = [
        Lease(
            message=message,
            attempt_ids=[attempt.id for attempt in group],
            delivery_ids=[attempt.delivery.id for attempt in group],
            owner_id=group[0].delivery.occurrence.owner_id,
            expires_at=expires_at,
            is_retry=any(attempt.delivery.lease_expires_at for attempt in group),
            next_step_times=_list_next_step_times(group),
        )
        for group, message in zip(unsent_groups, prepare_messages(transaction, unsent_groups), strict=True)
    ]
    store_started_steps(transaction, attempts, expires_at)
    return leases


def release_leases(transaction: Transaction, outcomes: Mapping[Lease, SendOutcome | None]) -> None:
    """Record the outcome of each lease, which is `None` if its message was not sent."""
    leases_by_attempt_id = {attempt_id: lease for lease in outcomes for attempt_id in lease.attempt_ids}
    if confirmed_ids := [
        attempt_id
        for lease, outcome in outcomes.items()
        if isinstance(outcome, SendResult) and outcome.action is RecipientAction.ACKNOWLEDGE
        for attempt_id in lease.attempt_ids
    ]:
        lock_attempt_sources(transaction, Attempt.id.in_(confirmed_ids))
    attempts = lock_attempts(transaction.session, match_any(Attempt.id, leases_by_attempt_id))
    for lease, outcome in outcomes.items():
        if isinstance(outcome, SendResult) and outcome.action:
            record_missed_action(transaction, lease.message.id, outcome.action, outcome.reply_numbers)
    for attempt in attempts:
        lease = leases_by_attempt_id.pop(attempt.id)
        if outcome := outcomes[lease]:
            _record_outcome(transaction, attempt, lease, outcome)
        else:
            _withdraw_attempt(transaction, attempt, lease)
    for lease in set(leases_by_attempt_id.values()):
        _record_opt_out_without_attempt(transaction, lease, outcomes[lease])
    log_send_outcomes(
        transaction.session, [(lease.message, outcome) for lease, outcome in outcomes.items() if outcome]
    )


def fail_abandoned_attempts(runtime: Runtime) -> None:
    """Log a timeout for each attempt whose worker crashed and whose delivery ended before a retry."""
    is_abandoned = and_(
        Attempt.result == AttemptResult.SENDING,
        Attempt.attempted_at < runtime.clock.now() - states.MAX_LATENESS,
    )

    def fail_batch(transaction: Transaction, row_filter: RowFilter) -> None:
        for attempt in lock_attempts(transaction.session, is_abandoned, row_filter):
            attempt.result, attempt.failure_reason = AttemptResult.FAILED, FailureReason.TIMEOUT
            lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)

    clean_up_rows(runtime, select(Attempt.id).where(is_abandoned).limit(steps.BATCH_SIZE), fail_batch)


def _start_attempt(transaction: Transaction, delivery: AnyDelivery, channel: Channel) -> AnyAttempt:
    now = transaction.now
    attempt: AnyAttempt
    if isinstance(delivery, DeliveryRow):
        attempt = AttemptRow(uuid4(), delivery, channel, now, AttemptResult.SENDING)
    elif delivery.lease_expires_at:
        return _resume_attempt(delivery.attempts[-1], now)
    else:
        attempt = steps.add_attempt(delivery, channel, AttemptResult.SENDING, now)
    attempt.address = find_delivery_address(delivery, channel)
    attempt.token = secrets.token_hex(TOKEN_BYTES)
    attempt.announced_start = find_event_start(transaction, delivery)
    return attempt


def _resume_attempt(attempt: Attempt, now: datetime) -> Attempt:
    """A worker crashed, and its lease has expired. `attempt` is sent again, unless a receipt has arrived."""
    if attempt.result is AttemptResult.SENDING:
        attempt.attempted_at = now
    return attempt


def _list_next_step_times(group: Sequence[AnyAttempt]) -> list[datetime]:
    for attempt in group:
        delivery = attempt.delivery
        if delivery.role is not DeliveryRole.RECIPIENT or delivery.occurrence.reminder.is_informational:
            return []
    return [states.get_next_step_time(attempt) for attempt in group]


def _skip_attempts(reasons: Mapping[AnyAttempt, SkipReason]) -> None:
    for attempt, reason in reasons.items():
        attempt.result, attempt.skip_reason = AttemptResult.SKIPPED, reason


def _filter_unsent(attempts: Sequence[AnyAttempt]) -> list[AnyAttempt]:
    return [attempt for attempt in attempts if attempt.result is AttemptResult.SENDING]


def _record_outcome(transaction: Transaction, attempt: Attempt, lease: Lease, outcome: SendOutcome) -> None:
    if isinstance(outcome, SendError):
        result, failure_reason, action = AttemptResult.FAILED, outcome.reason, None
    else:
        attempt.provider_ref = outcome.provider_ref
        result = AttemptResult.DELIVERED if outcome.is_delivered else AttemptResult.QUEUED
        is_answered = not outcome.reply_numbers or attempt.reply_number in outcome.reply_numbers
        failure_reason, action = None, outcome.action if is_answered else None

    # A receipt, an acknowledgement or a snooze can arrive before the send returns, and takes precedence.
    if attempt.result is AttemptResult.SENDING:
        attempt.result, attempt.failure_reason = result, failure_reason
    if attempt.delivery.lease_expires_at == lease.expires_at:
        _schedule_next_step(transaction, attempt, lease, outcome)
    else:
        lifecycle.refresh_occurrence(transaction, attempt.delivery.occurrence)
    if action:
        apply_recipient_action(transaction, attempt, action, AcknowledgementMethod.KEYPAD)


def _schedule_next_step(
    transaction: Transaction, attempt: Attempt, lease: Lease, outcome: SendOutcome
) -> None:
    is_unsent = isinstance(outcome, ThrottledError) and not lease.is_retry
    if is_unsent and reschedule_throttled_step(transaction, attempt):
        return
    steps.finish_step(transaction, attempt)
    has_other_channel = attempt.delivery.next_channel not in (None, attempt.channel)
    if isinstance(outcome, SendResult) and outcome.is_delayed and has_other_channel:
        attempt.delivery.due_at = transaction.now


def _record_opt_out_without_attempt(
    transaction: Transaction, lease: Lease, outcome: SendOutcome | None
) -> None:
    """Keep an opt-out although the reminder was deleted during the call."""
    is_opt_out = isinstance(outcome, SendResult) and outcome.action is RecipientAction.OPT_OUT
    if is_opt_out and transaction.session.get(User, lease.owner_id) is not None:
        record_opt_out(transaction, lease.message.address, lease.owner_id)


def _withdraw_attempt(transaction: Transaction, attempt: Attempt, lease: Lease) -> None:
    delivery = attempt.delivery
    if delivery.lease_expires_at == lease.expires_at:
        # The next claim applies the skip rules again.
        delivery.lease_expires_at = transaction.now
        return
    is_leased_again = delivery.lease_expires_at and attempt is delivery.attempts[-1]
    if is_leased_again or attempt.result is not AttemptResult.SENDING:
        return
    if lease.is_retry:
        attempt.result, attempt.failure_reason = AttemptResult.FAILED, FailureReason.TIMEOUT
    else:
        delivery.attempts.remove(attempt)
        mark_messages_failed(transaction.session, [attempt.id])
    lifecycle.refresh_occurrence(transaction, delivery.occurrence)
