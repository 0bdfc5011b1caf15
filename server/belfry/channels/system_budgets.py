"""Daily budgets for the texts that belong to no reminder. Each purpose has its own counter."""

import logging
from datetime import timedelta

from belfry.channels.sms.encoding import count_segments
from belfry.core.errors import UnavailableError
from belfry.core.protocols.channel_sender import OutboundMessage
from belfry.core.runtime import Runtime

logger = logging.getLogger(__name__)


def consume_system_sms_budget(runtime: Runtime, message: OutboundMessage) -> None:
    """Count the segments of `message` for the UTC day, or raise if they exceed the budget."""
    purpose, budget = _get_purpose(message), runtime.settings.daily_system_sms_budget
    key = runtime.build_redis_key(f"limits:system_sms:{purpose}:{runtime.clock.now().date()}")
    with runtime.redis.pipeline() as pipeline:
        pipeline.incrby(key, count_segments(message.text))
        pipeline.expire(key, timedelta(days=1))
        segment_count, _has_expiry = pipeline.execute()
    if segment_count > budget:
        logger.error("daily budget reached for %s", purpose, extra={"channel": message.channel})
        raise UnavailableError("sms_budget_reached", f"{purpose} exceed daily_system_sms_budget={budget}")


def _get_purpose(message: OutboundMessage) -> str:
    if message.one_time_code:
        return "codes"
    return "invitations" if message.invitation else "address_notices"
