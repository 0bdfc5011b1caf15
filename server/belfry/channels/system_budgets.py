"""Daily budgets for the texts that belong to no reminder. Each purpose has its own counters."""

import logging
from datetime import timedelta

from belfry.channels.sms.encoding import count_segments
from belfry.core.errors import UnavailableError
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime

logger = logging.getLogger(__name__)

RESERVED_SEGMENTS_PER_NUMBER = 5


class SmsBudgetError(UnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("sms_budget_reached", detail)


def consume_system_sms_budget(runtime: Runtime, message: OutboundMessage) -> None:
    """Count `message` against the installation's budget, or raise `SmsBudgetError`."""
    purpose, budget = _get_purpose(message), runtime.settings.daily_system_sms_budget
    if _add_segments(runtime, purpose, count_segments(message.text)) > budget:
        logger.error("daily budget reached for %s", purpose, extra={"channel": message.channel})
        raise SmsBudgetError(f"{purpose} exceed daily_system_sms_budget={budget}")


def consume_system_sms_reserve(runtime: Runtime, message: OutboundMessage, *, has_account: bool) -> None:
    """Count `message` against its number's reserve and the installation's, or raise `SmsBudgetError`.

    Without `has_account`, it is only checked against the installation's, because it will not be sent.
    """
    purpose, reserve = _get_purpose(message), runtime.settings.daily_system_sms_reserve
    segment_count = count_segments(message.text)
    if _add_segments(runtime, f"{purpose}:{message.address}", segment_count) > RESERVED_SEGMENTS_PER_NUMBER:
        raise SmsBudgetError(
            f"{purpose} exceed the number's {RESERVED_SEGMENTS_PER_NUMBER} reserved segments"
        )
    if has_account:
        total = _add_segments(runtime, f"{purpose}:reserve", segment_count)
    else:
        total = _add_segments(runtime, f"{purpose}:reserve", 0) + segment_count
    if total > reserve:
        logger.error("daily reserve reached for %s", purpose, extra={"channel": message.channel})
        raise SmsBudgetError(f"{purpose} exceed daily_system_sms_reserve={reserve}")


def _add_segments(runtime: Runtime, counter_name: str, segment_count: int) -> int:
    """Return the counter's new total for the UTC day."""
    key = runtime.build_redis_key(f"limits:system_sms:{counter_name}:{runtime.clock.now().date()}")
    with runtime.redis.pipeline() as pipeline:
        pipeline.incrby(key, segment_count)
        pipeline.expire(key, timedelta(days=1))
        total, _has_expiry = pipeline.execute()
    return int(total)


def _get_purpose(message: OutboundMessage) -> str:
    if message.one_time_code:
        return "codes"
    return "invitations" if message.invitation else "address_notices"
