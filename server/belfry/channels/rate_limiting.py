from aiolimiter import AsyncLimiter

from belfry.core.protocols.channel_sender import OutboundMessage, SendMessage, SendResult


def limit_rate(send: SendMessage, max_messages_per_second: float | None) -> SendMessage:
    if max_messages_per_second is None:
        return send
    # The bucket holds a tenth of a second of messages, which keeps the first burst small.
    capacity = max(1, max_messages_per_second / 10)
    limiter = AsyncLimiter(capacity, capacity / max_messages_per_second)

    async def send_within_limit(message: OutboundMessage) -> SendResult:
        async with limiter:
            return await send(message)

    return send_within_limit
