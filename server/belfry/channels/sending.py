import asyncio
from collections.abc import Sequence

from belfry.channels.phone_policy import is_address_blocked
from belfry.channels.sender import ChannelSender, FailureReason, OutboundMessage, SendError, SendResult
from belfry.errors import ApiError, UnavailableError
from belfry.runtime import Runtime


async def send_batch(
    sender: ChannelSender, messages: Sequence[OutboundMessage]
) -> list[SendResult | SendError]:
    """Send `messages` concurrently and return one outcome per message, in the same order."""
    semaphore = asyncio.Semaphore(sender.max_concurrency)
    async with sender.connect() as send:

        async def send_with_timeout(message: OutboundMessage) -> SendResult | SendError:
            try:
                async with semaphore, asyncio.timeout(sender.timeout_seconds):
                    return await send(message)
            except TimeoutError:
                return SendError(FailureReason.TIMEOUT, f"no response in {sender.timeout_seconds} seconds")
            except SendError as error:
                return error

        return await asyncio.gather(*(send_with_timeout(message) for message in messages))


def send_message(runtime: Runtime, message: OutboundMessage) -> None:
    """Send `message` during a request, and raise an `ApiError` if the gateway does not take it."""
    sender = runtime.channel_senders.get(message.channel)
    if sender is None:
        raise ApiError("channel_unavailable", f"channel={message.channel} has no gateway", "address")
    if is_address_blocked(message.address, runtime.settings):
        raise ApiError("blocked_number", f"address={message.address} is not allowed", "address")
    [outcome] = asyncio.run(send_batch(sender, [message]))
    if isinstance(outcome, SendError):
        raise UnavailableError("send_failed", f"channel={message.channel} failed: {outcome.reason}")
