import asyncio
import logging
import time
import traceback
from collections.abc import Awaitable, Callable, Sequence

from belfry.channels.inbound import InboundHooks
from belfry.channels.phone_policy import is_address_blocked
from belfry.channels.system_budgets import (
    SmsBudgetError,
    consume_system_sms_budget,
    consume_system_sms_reserve,
)
from belfry.core.errors import ApiError, UnavailableError
from belfry.core.protocols.channel_sender import (
    Channel,
    ChannelSender,
    FailureReason,
    OutboundMessage,
    SendError,
    SendMessage,
    SendResult,
)
from belfry.core.runtime import Runtime

logger = logging.getLogger(__name__)

ANSWERS_PER_ADDRESS = "20 per hour"
RETRY_DELAYS_SECONDS = (0.25, 0.5, 1.0)

RetryCheck = Callable[[SendError], Awaitable[bool]]


async def send_batch(
    sender: ChannelSender, messages: Sequence[OutboundMessage]
) -> list[SendResult | SendError]:
    """Send `messages` concurrently and return one outcome per message, in the same order."""
    semaphore = asyncio.Semaphore(sender.max_concurrency)
    async with sender.connect() as send:

        async def send_within_limit(message: OutboundMessage) -> SendResult | SendError:
            async with semaphore:
                return await send_with_timeout(send, message, sender.timeout_seconds)

        return await asyncio.gather(*(send_within_limit(message) for message in messages))


async def send_with_timeout(
    send: SendMessage, message: OutboundMessage, timeout_seconds: float, can_retry: RetryCheck | None = None
) -> SendResult | SendError:
    try:
        async with asyncio.timeout(timeout_seconds):
            # A late retry could be interrupted, which would turn a known outcome into a timeout.
            return await _send_with_retries(send, message, timeout_seconds / 3, can_retry)
    except TimeoutError:
        return SendError(FailureReason.TIMEOUT, f"no response in {timeout_seconds} seconds")
    except SendError as error:
        return error
    except Exception as error:
        # An exception's text can quote the message, so only its type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("send of message=%s raised %s\n%s", message.id, type(error).__name__, stack)
        return SendError(FailureReason.REJECTED, type(error).__name__)


async def _send_with_retries(
    send: SendMessage, message: OutboundMessage, retry_seconds: float, can_retry: RetryCheck | None
) -> SendResult:
    """Repeat the send after each transient failure in the first `retry_seconds`, while `can_retry` holds."""
    retry_deadline = time.monotonic() + retry_seconds
    for delay_seconds in RETRY_DELAYS_SECONDS:
        try:
            return await send(message)
        except SendError as error:
            if error.reason is not FailureReason.GATEWAY_UNAVAILABLE or time.monotonic() > retry_deadline:
                raise
            await asyncio.sleep(delay_seconds)
            if can_retry and not await can_retry(error):
                raise
    return await send(message)


def send_message(runtime: Runtime, message: OutboundMessage) -> None:
    """Send `message` during a request, and raise an `ApiError` if the gateway does not take it."""
    sender = runtime.channel_senders.get(message.channel)
    if sender is None:
        raise ApiError("channel_unavailable", f"channel={message.channel} has no gateway", "address")
    if is_address_blocked(message.address, runtime.settings):
        raise ApiError("blocked_number", f"address={message.address} is not allowed", "address")
    if message.channel is Channel.SMS:
        consume_system_sms_budget(runtime, message)
    _send_or_raise(sender, message)


def send_account_message(runtime: Runtime, message: OutboundMessage, *, has_account: bool) -> bool:
    """Return whether `message` fits the daily budget. Beyond the budget, it is sent only if `has_account`.

    The reserves are checked either way, so neither the result nor an error reveals `has_account`.
    """
    try:
        send_message(runtime, message)
    except SmsBudgetError:
        consume_system_sms_reserve(runtime, message, has_account=has_account)
        if has_account:
            _send_or_raise(runtime.channel_senders[message.channel], message)
        return False
    return True


def _send_or_raise(sender: ChannelSender, message: OutboundMessage) -> None:
    [outcome] = asyncio.run(send_batch(sender, [message]))
    if isinstance(outcome, SendError):
        logger.warning("message=%s channel=%s failed: %s", message.id, message.channel, outcome)
        raise UnavailableError("send_failed", f"channel={message.channel} failed: {outcome.reason}")


def send_answer(runtime: Runtime, answer: OutboundMessage) -> None:
    """Make the first send of `answer`. No failure is raised, because the reply has already taken effect."""
    if _consume_answer_limit(runtime, answer):
        send_answers(runtime, [answer])


def queue_answer(runtime: Runtime, answer: OutboundMessage) -> None:
    """Leave `answer` to the job that repeats unsent answers, so that the caller waits for no gateway."""
    if _consume_answer_limit(runtime, answer):
        _record_unsent_answer(runtime, answer, FailureReason.GATEWAY_UNAVAILABLE)


def send_answers(runtime: Runtime, answers: Sequence[OutboundMessage]) -> None:
    for channel, sender in runtime.channel_senders.items():
        batch = [
            answer
            for answer in answers
            if answer.channel == channel and not is_address_blocked(answer.address, runtime.settings)
        ]
        outcomes = asyncio.run(send_batch(sender, batch)) if batch else []
        for answer, outcome in zip(batch, outcomes, strict=True):
            if isinstance(outcome, SendError):
                logger.warning("answer=%s channel=%s failed: %s", answer.id, channel, outcome)
                _record_unsent_answer(runtime, answer, outcome.reason)


def _consume_answer_limit(runtime: Runtime, answer: OutboundMessage) -> bool:
    try:
        runtime.rate_limiter.enforce_limit("answers_per_address", ANSWERS_PER_ADDRESS, answer.address)
    except ApiError:
        logger.warning("answer=%s not sent: answers_per_address reached", answer.id)
        _record_unsent_answer(runtime, answer, FailureReason.REJECTED)
        return False
    return True


def _record_unsent_answer(runtime: Runtime, answer: OutboundMessage, reason: FailureReason) -> None:
    with runtime.begin_transaction() as transaction:
        runtime.get_hooks(InboundHooks).record_answer_failure(transaction, answer.id, reason)
