"""Decides which attempts must not be sent."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from belfry.channels.phone_policy import is_address_blocked
from belfry.contacts.models import OptOut
from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import Attempt, Delivery, SkipReason
from belfry.reminders.delivery.recipients import get_recipient

CALLING_HOURS = range(7, 22)


class OptOutSet:
    """The opt-outs of a batch's addresses, loaded with one query."""

    def __init__(self, transaction: Transaction, addresses: Sequence[str | None]) -> None:
        query = select(OptOut.address, OptOut.owner_id).where(OptOut.address.in_(addresses))
        self._scopes = set(transaction.session.execute(query.execution_options(autoflush=False)))

    def is_opted_out(self, address: str, owner_id: UUID) -> bool:
        return not self._scopes.isdisjoint([(address, None), (address, owner_id)])


def find_skip_reasons(transaction: Transaction, attempts: Sequence[Attempt]) -> dict[Attempt, SkipReason]:
    """Return the attempts to skip, and count the others against the quotas."""
    opt_outs = OptOutSet(transaction, [attempt.address for attempt in attempts])
    reasons = {
        attempt: reason
        for attempt in attempts
        if (
            reason := find_rule_violation(
                transaction, attempt.delivery, attempt.channel, attempt.address, transaction.now, opt_outs
            )
        )
    }
    # An attempt whose lease has expired was counted when it was first claimed.
    new_attempts = [attempt for attempt in attempts if attempt.delivery.lease_expires_at is None]
    for consume_limits in (_consume_recipient_limits, _consume_daily_quotas):
        reasons |= consume_limits(
            transaction, [attempt for attempt in new_attempts if attempt not in reasons]
        )
    return reasons


def find_rule_violation(
    transaction: Transaction,
    delivery: Delivery,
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
    local_hour = send_at.astimezone(ZoneInfo(recipient.time_zone)).hour
    if channel is Channel.VOICE and not reminder.is_urgent and local_hour not in CALLING_HOURS:
        return SkipReason.OUTSIDE_CALLING_HOURS
    return None


def _consume_recipient_limits(
    transaction: Transaction, attempts: Sequence[Attempt]
) -> dict[Attempt, SkipReason]:
    # Counted per sender, so that one account cannot use up a recipient's limit for everyone else.
    keys = [f"{attempt.delivery.occurrence.owner_id}:{attempt.address}" for attempt in attempts]
    counts = _increment_counters(transaction, keys, timedelta(hours=1))
    limit = transaction.runtime.settings.hourly_recipient_limit
    return {
        attempt: SkipReason.RECIPIENT_LIMIT
        for attempt, count in zip(attempts, counts, strict=True)
        if count > limit
    }


def _consume_daily_quotas(transaction: Transaction, attempts: Sequence[Attempt]) -> dict[Attempt, SkipReason]:
    settings = transaction.runtime.settings
    quotas = {
        Channel.SMS: settings.daily_sms_quota,
        Channel.WHATSAPP: settings.daily_whatsapp_quota,
        Channel.EMAIL: settings.daily_email_quota,
        Channel.VOICE: settings.daily_voice_quota,
    }
    keys = [f"{attempt.delivery.occurrence.owner_id}:{attempt.channel}" for attempt in attempts]
    counts = _increment_counters(transaction, keys, timedelta(days=1))
    return {
        attempt: SkipReason.DAILY_QUOTA
        for attempt, count in zip(attempts, counts, strict=True)
        if count > quotas[attempt.channel]
    }


def _increment_counters(transaction: Transaction, keys: Sequence[str], window: timedelta) -> list[int]:
    """Increment each key's counter for the current fixed window, in one round trip, and return the counts."""
    window_seconds = int(window.total_seconds())
    window_index = int(transaction.now.timestamp()) // window_seconds
    hash_key = transaction.runtime.build_redis_key(f"limits:sends:{window_seconds}:{window_index}")
    pipeline = transaction.runtime.redis.pipeline(transaction=False)
    for key in keys:
        pipeline.hincrby(hash_key, key)
    pipeline.expire(hash_key, window)
    counts: list[int] = pipeline.execute()[: len(keys)]
    return counts
