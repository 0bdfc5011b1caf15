"""Decides which attempts must not be sent."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.channels.models import OptOut
from belfry.channels.phone_policy import is_address_blocked
from belfry.core.bulk_statements import match_any
from belfry.core.protocols.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.limits.quota_requests import build_quota_request
from belfry.reminders.delivery.limits.quotas import consume_quotas
from belfry.reminders.delivery.models import SkipReason
from belfry.reminders.delivery.recipients import AnyRecipient, get_recipient
from belfry.reminders.delivery.rows import AnyAttempt, AnyDelivery

CALLING_HOURS = range(7, 22)


class OptOutSet:
    """The opt-outs of a batch's addresses, loaded with one query."""

    def __init__(self, transaction: Transaction, addresses: Sequence[str | None]) -> None:
        query = select(OptOut.address, OptOut.owner_id).where(match_any(OptOut.address, addresses))
        self._scopes = set(transaction.session.execute(query.execution_options(autoflush=False)))

    def is_opted_out(self, address: str, owner_id: UUID) -> bool:
        return not self._scopes.isdisjoint([(address, None), (address, owner_id)])


def find_rule_violations(
    transaction: Transaction, attempts: Sequence[AnyAttempt]
) -> dict[AnyAttempt, SkipReason]:
    opt_outs = OptOutSet(transaction, [attempt.address for attempt in attempts])
    return {
        attempt: reason
        for attempt in attempts
        if (
            reason := find_rule_violation(
                transaction, attempt.delivery, attempt.channel, attempt.address, transaction.now, opt_outs
            )
        )
    }


def consume_message_quotas(
    transaction: Transaction, groups: Sequence[Sequence[AnyAttempt]]
) -> dict[AnyAttempt, SkipReason]:
    """Count each of `groups` as one message, and return the attempts of those that exceed a limit."""
    # A step that was throttled, or whose lease has expired, was counted when it was first claimed.
    quota_requests = [
        build_quota_request(group)
        for group in groups
        if not (group[0].delivery.lease_expires_at or group[0].delivery.throttled_since)
    ]
    limits = consume_quotas(transaction, quota_requests)
    return {attempt: limits[group[0].id] for group in groups if group[0].id in limits for attempt in group}


def find_rule_violation(
    transaction: Transaction,
    delivery: AnyDelivery,
    channel: Channel,
    address: str | None,
    send_at: datetime,
    opt_outs: OptOutSet,
) -> SkipReason | None:
    """Apply the rules that are known in advance, which are all but the quotas."""
    recipient, reminder = get_recipient(delivery), delivery.occurrence.reminder
    if recipient is None or address is None:
        return SkipReason.NO_ADDRESS
    if opt_outs.is_opted_out(address, reminder.owner_id):
        return SkipReason.OPTED_OUT
    if channel not in transaction.runtime.channel_senders:
        return SkipReason.CHANNEL_UNAVAILABLE
    if is_address_blocked(address, transaction.runtime.settings):
        return SkipReason.BLOCKED_NUMBER
    if is_outside_calling_hours(recipient, channel, send_at, is_urgent=reminder.is_urgent):
        return SkipReason.OUTSIDE_CALLING_HOURS
    return None


def is_outside_calling_hours(
    recipient: AnyRecipient, channel: Channel, send_at: datetime, *, is_urgent: bool
) -> bool:
    local_hour = send_at.astimezone(ZoneInfo(recipient.time_zone)).hour
    return channel is Channel.VOICE and not is_urgent and local_hour not in CALLING_HOURS
