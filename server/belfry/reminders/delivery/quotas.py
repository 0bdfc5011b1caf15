"""An account's sending limits, which reminders and direct messages share."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from belfry.core.channel_sender import Channel
from belfry.core.runtime import Transaction
from belfry.reminders.delivery.models import SkipReason


@dataclass(frozen=True, slots=True)
class QuotaRequest:
    message_id: UUID
    owner_id: UUID
    channel: Channel
    address: str | None


def consume_quotas(transaction: Transaction, requests: Sequence[QuotaRequest]) -> dict[UUID, SkipReason]:
    """Count `requests`, and return the limit that each refused one exceeds, by `message_id`."""
    reasons = _consume_recipient_limits(transaction, requests)
    remaining_requests = [request for request in requests if request.message_id not in reasons]
    return reasons | _consume_daily_quotas(transaction, remaining_requests)


def _consume_recipient_limits(
    transaction: Transaction, requests: Sequence[QuotaRequest]
) -> dict[UUID, SkipReason]:
    # Counted per sender, so that one account cannot use up a recipient's limit for everyone else.
    keys = [f"{request.owner_id}:{request.address}" for request in requests]
    counts = _increment_counters(transaction, keys, timedelta(hours=1))
    limit = transaction.runtime.settings.hourly_recipient_limit
    return {
        request.message_id: SkipReason.RECIPIENT_LIMIT
        for request, count in zip(requests, counts, strict=True)
        if count > limit
    }


def _consume_daily_quotas(
    transaction: Transaction, requests: Sequence[QuotaRequest]
) -> dict[UUID, SkipReason]:
    settings = transaction.runtime.settings
    quotas = {
        Channel.SMS: settings.daily_sms_quota,
        Channel.WHATSAPP: settings.daily_whatsapp_quota,
        Channel.EMAIL: settings.daily_email_quota,
        Channel.VOICE: settings.daily_voice_quota,
    }
    keys = [f"{request.owner_id}:{request.channel}" for request in requests]
    counts = _increment_counters(transaction, keys, timedelta(days=1))
    return {
        request.message_id: SkipReason.DAILY_QUOTA
        for request, count in zip(requests, counts, strict=True)
        if count > quotas[request.channel]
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
