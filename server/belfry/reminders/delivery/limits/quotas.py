"""The sending limits of an account and of the installation. A unit is an SMS segment, a message or a call."""

import json
import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from belfry.channels.sms.encoding import count_segments
from belfry.core.database import run_after_rollback
from belfry.core.protocols.channel_sender import Channel, OutboundMessage
from belfry.core.runtime import Runtime, Transaction
from belfry.core.settings import Settings
from belfry.reminders.delivery.models import SkipReason

logger = logging.getLogger(__name__)

RESERVED_SHARE = 0.2
"""The part of each daily limit that bulk messages cannot use."""
INCREMENT_SCRIPT = """
    local increments, sign, expiry_seconds = cjson.decode(ARGV[1]), ARGV[2], ARGV[3]
    local previous_counts = {}
    for index, increment in ipairs(increments) do
        local amount = sign * increment[2]
        previous_counts[index] = redis.call('HINCRBY', KEYS[1], increment[1], amount) - amount
    end
    redis.call('EXPIRE', KEYS[1], expiry_seconds)
    return previous_counts
"""


@dataclass(frozen=True, slots=True)
class QuotaRequest:
    message_id: UUID
    owner_id: UUID | None
    """The answers to unknown senders have none, and share one quota."""
    channel: Channel
    address: str | None
    unit_count: int
    is_bulk: bool


def count_units(channel: Channel, text: str) -> int:
    return count_segments(text) if channel is Channel.SMS else 1


def consume_quotas(transaction: Transaction, requests: Sequence[QuotaRequest]) -> dict[UUID, SkipReason]:
    """Count `requests`, and return the limit that each refused one exceeds, by `message_id`."""
    within_recipient_limits = _consume_recipient_limits(transaction, requests)
    reasons = {request.message_id: SkipReason.RECIPIENT_LIMIT for request in requests}
    reasons |= {request.message_id: SkipReason.DAILY_QUOTA for request in within_recipient_limits}
    for request in _consume_daily_limits(transaction, within_recipient_limits):
        del reasons[request.message_id]
    return reasons


def consume_daily_quota(
    transaction: Transaction, owner_id: UUID | None, message: OutboundMessage, *, is_bulk: bool
) -> bool:
    """Count a notice or an answer against the daily limits, and return whether it is within them."""
    unit_count = count_units(message.channel, message.text)
    request = QuotaRequest(message.id, owner_id, message.channel, message.address, unit_count, is_bulk)
    return bool(_consume_daily_limits(transaction, [request]))


def get_remaining_units(
    runtime: Runtime, owner_id: UUID, channel: Channel, send_at: datetime, *, is_bulk: bool
) -> float:
    """Return how many units the daily limits still allow on the UTC day of `send_at`."""
    hash_key = _build_hash_key(runtime, send_at, timedelta(days=1))
    quota, budget = (
        _get_daily_quotas(runtime.settings)[channel],
        _get_daily_budgets(runtime.settings)[channel],
    )
    shares = {"total": 1, "bulk": 1 - RESERVED_SHARE} if is_bulk else {"total": 1}
    limits = {
        f"{scope}:{channel}:{name}": limit * share
        for scope, limit in [(owner_id, quota), ("installation", budget)]
        for name, share in shares.items()
    }
    counts = runtime.redis.hmget(hash_key, list(limits))
    return max(0, min(limit - int(count or 0) for limit, count in zip(limits.values(), counts, strict=True)))


def _consume_recipient_limits(
    transaction: Transaction, requests: Sequence[QuotaRequest]
) -> list[QuotaRequest]:
    # Counted per sender, so that one account cannot use up a recipient's limit for everyone else.
    increments = [(f"{request.owner_id}:{request.address}", 1) for request in requests]
    counts = _increment_counters(transaction, increments, timedelta(hours=1))
    limit = transaction.runtime.settings.hourly_recipient_limit
    return [request for request, count in zip(requests, counts, strict=True) if count < limit]


def _get_daily_quotas(settings: Settings) -> dict[Channel, int]:
    return {
        Channel.SMS: settings.daily_sms_quota,
        Channel.WHATSAPP: settings.daily_whatsapp_quota,
        Channel.EMAIL: settings.daily_email_quota,
        Channel.VOICE: settings.daily_voice_quota,
    }


def _get_daily_budgets(settings: Settings) -> dict[Channel, int]:
    return {
        Channel.SMS: settings.daily_sms_budget,
        Channel.WHATSAPP: settings.daily_whatsapp_budget,
        Channel.EMAIL: settings.daily_email_budget,
        Channel.VOICE: settings.daily_voice_budget,
    }


def _consume_daily_limits(transaction: Transaction, requests: Sequence[QuotaRequest]) -> list[QuotaRequest]:
    """Return the allowed requests. One that its account's quota refuses does not count against the budget."""
    settings = transaction.runtime.settings
    quotas, budgets = _get_daily_quotas(settings), _get_daily_budgets(settings)
    within_quotas = _consume_daily_limit(transaction, requests, quotas, lambda request: str(request.owner_id))
    within_budgets = _consume_daily_limit(
        transaction, within_quotas, budgets, lambda _request: "installation"
    )
    if len(within_budgets) < len(within_quotas):
        logger.error("daily budget reached", extra={"channel": within_quotas[-1].channel})
    return within_budgets


def _consume_daily_limit(
    transaction: Transaction,
    requests: Sequence[QuotaRequest],
    limits: dict[Channel, int],
    get_scope: Callable[[QuotaRequest], str],
) -> list[QuotaRequest]:
    """Bulk requests first pass a lower limit of their own, so that refused ones do not use the reserve."""

    def consume_counter(name: str, counted: Sequence[QuotaRequest], share: float) -> list[QuotaRequest]:
        increments = [
            (f"{get_scope(request)}:{request.channel}:{name}", request.unit_count) for request in counted
        ]
        counts = _increment_counters(transaction, increments, timedelta(days=1))
        return [
            request
            for request, count in zip(counted, counts, strict=True)
            if count < limits[request.channel] * share
        ]

    bulk_requests = [request for request in requests if request.is_bulk]
    refused_requests = set(bulk_requests) - set(consume_counter("bulk", bulk_requests, 1 - RESERVED_SHARE))
    return consume_counter("total", [request for request in requests if request not in refused_requests], 1)


def _build_hash_key(runtime: Runtime, instant: datetime, window: timedelta) -> str:
    window_seconds = int(window.total_seconds())
    window_index = int(instant.timestamp()) // window_seconds
    return runtime.build_redis_key(f"limits:sends:{window_seconds}:{window_index}")


def _increment_counters(
    transaction: Transaction, increments: Sequence[tuple[str, int]], window: timedelta
) -> list[int]:
    """Add each `(key, amount)` in the current fixed window, in one round trip. Return the previous counts."""
    if not increments:
        return []
    hash_key = _build_hash_key(transaction.runtime, transaction.now, window)
    script = transaction.runtime.redis.register_script(INCREMENT_SCRIPT)

    def apply_increments(sign: int) -> list[int]:
        return list(script([hash_key], [json.dumps(increments), sign, int(window.total_seconds())]))

    previous_counts = apply_increments(1)
    # Nothing is sent after a rollback, and the retry counts the same messages again.
    run_after_rollback(transaction.session, lambda: apply_increments(-1))
    return previous_counts
