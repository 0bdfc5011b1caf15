"""Sends one channel's due steps. Claiming and recording run in batches, concurrently with the sends."""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta
from functools import partial

import tenacity
import uvloop
from sqlalchemy.exc import OperationalError

from belfry.channels.sending import send_with_timeout
from belfry.core.protocols.channel_sender import (
    Channel,
    ChannelSender,
    SendError,
    SendMessage,
    ThrottledError,
)
from belfry.core.quarantine import RowFilter, is_transient_error, process_due_rows, quarantine_on_error
from belfry.core.runtime import Runtime, Transaction
from belfry.core.shutdown import is_shutting_down
from belfry.reminders.delivery import steps
from belfry.reminders.delivery.claiming.quarantines import abandon_delivery
from belfry.reminders.delivery.queries import DUE_STEPS
from belfry.reminders.delivery.sending.accepted_sends import record_accepted_sends
from belfry.reminders.delivery.sending.lease_validation import find_valid_leases
from belfry.reminders.delivery.sending.leases import Lease, SendOutcome, lease_deliveries, release_leases

logger = logging.getLogger(__name__)

LEASES_PER_CONNECTION = 8
MIN_WAITING_LEASES_PER_CONNECTION = 3
"""These keep the connections busy during the next claim."""
LEASE_MARGIN = timedelta(seconds=15)
POLL_SECONDS = 0.2
DATABASE_RETRY_SECONDS = 60

# Results must survive a database restart, or their messages would be sent again.
retry_on_database_error = tenacity.retry(
    retry=tenacity.retry_if_exception_type(OperationalError),
    wait=tenacity.wait_fixed(0.5),
    stop=tenacity.stop_after_delay(DATABASE_RETRY_SECONDS),
    reraise=True,
)


def send_due_steps(runtime: Runtime, channel: Channel) -> int:
    """Send until no lease is left, and return the number of claimed steps."""
    if sender := runtime.channel_senders.get(channel):
        # uvloop is faster, but forks the whole worker for each of a call's subprocesses.
        loop_factory = None if channel is Channel.VOICE else uvloop.new_event_loop
        with asyncio.Runner(loop_factory=loop_factory) as runner:
            return runner.run(Dispatcher(runtime, channel, sender).run())
    # Without a gateway, the skip rules finish every step and none gets a lease.
    claimed_count, _leases = _claim_batch(runtime, channel, steps.BATCH_SIZE, lease_duration=timedelta(0))
    return claimed_count


def _claim_batch(
    runtime: Runtime, channel: Channel, limit: int, lease_duration: timedelta
) -> tuple[int, list[Lease]]:
    """Return the number of claimed steps, and the leases of those that need a send."""

    def lease_steps(transaction: Transaction, row_filter: RowFilter) -> tuple[int, list[Lease]]:
        deliveries = steps.claim_gateway_steps(transaction, channel, limit, row_filter)
        if not deliveries:
            return 0, []
        return len(deliveries), lease_deliveries(transaction, channel, deliveries, lease_duration)

    claims = process_due_rows(runtime, DUE_STEPS[channel], limit, lease_steps, abandon_delivery)
    return sum(count for count, _leases in claims), [lease for _count, leases in claims for lease in leases]


class Dispatcher:
    """Keeps one sender's connections busy. A slow send occupies only its own connection."""

    def __init__(self, runtime: Runtime, channel: Channel, sender: ChannelSender) -> None:
        self._runtime = runtime
        self._channel = channel
        self._sender = sender
        self._send_timeout = timedelta(seconds=sender.timeout_seconds)
        # A call lasts too long for another to wait behind it while a different worker has a free line.
        leases_per_connection = 1 if channel is Channel.VOICE else LEASES_PER_CONNECTION
        self._max_lease_count = sender.max_concurrency * leases_per_connection
        self._lease_duration = self._send_timeout * leases_per_connection + LEASE_MARGIN

        self._claimed_count = 0
        self._waiting_leases: list[Lease] = []
        self._active_count = 0
        self._outcomes: dict[Lease, SendOutcome | None] = {}
        self._can_send = asyncio.Event()
        self._needs_leases = asyncio.Event()

    async def run(self) -> int:
        await self._add_leases()
        if not self._waiting_leases:
            return self._claimed_count
        async with self._sender.connect() as send, asyncio.TaskGroup() as tasks:
            starter = tasks.create_task(self._start_sends(send, tasks))
            await self._exchange_leases()
            starter.cancel()
        return self._claimed_count

    async def _exchange_leases(self) -> None:
        """Release the finished leases and claim new ones, until none is left."""
        can_claim = True
        while self._waiting_leases or self._active_count or self._outcomes:
            if self._waiting_leases or self._active_count:
                self._needs_leases.clear()
                # Python 3.11's `wait_for` can swallow the task group's cancellation.
                with suppress(TimeoutError):
                    async with asyncio.timeout(POLL_SECONDS):
                        await self._needs_leases.wait()
            if self._outcomes:
                outcomes, self._outcomes = self._outcomes, {}
                await asyncio.to_thread(self._record_outcomes, outcomes)
            if can_claim and self._has_few_waiting_leases() and not is_shutting_down():
                try:
                    await self._add_leases()
                except Exception:
                    # Raising would cancel the sends in flight, which would then be repeated.
                    logger.exception("claim failed", extra={"channel": self._channel})
                    can_claim = False

    async def _add_leases(self) -> None:
        if limit := self._max_lease_count - len(self._waiting_leases) - self._active_count:
            self._waiting_leases.extend(await asyncio.to_thread(self._claim_leases, limit))
            self._can_send.set()

    async def _start_sends(self, send: SendMessage, tasks: asyncio.TaskGroup) -> None:
        """Give each free connection a waiting lease, unless it was revoked while it waited."""
        while await self._can_send.wait():
            self._can_send.clear()
            while leases := self._waiting_leases[: self._sender.max_concurrency - self._active_count]:
                valid_leases = await asyncio.to_thread(self._find_valid_leases, leases, self._send_timeout)
                del self._waiting_leases[: len(leases)]
                self._active_count += len(valid_leases)
                for lease in leases:
                    if lease in valid_leases:
                        tasks.create_task(self._send_message(send, lease))
                    else:
                        self._outcomes[lease] = None
            if self._has_few_waiting_leases():
                self._needs_leases.set()

    async def _send_message(self, send: SendMessage, lease: Lease) -> None:
        can_retry = partial(self._can_retry, lease)
        outcome = await send_with_timeout(send, lease.message, self._sender.timeout_seconds, can_retry)
        if isinstance(outcome, SendError):
            fields = {"channel": self._channel, "attempt_id": lease.message.id, "reason": outcome.reason}
            logger.warning("send failed: %s", outcome, extra=fields)
        self._outcomes[lease] = outcome
        self._active_count -= 1
        self._can_send.set()

    async def _can_retry(self, lease: Lease, error: SendError) -> bool:
        # Releasing the lease reschedules a throttled step with a longer backoff.
        if isinstance(error, ThrottledError):
            return False
        return lease in await asyncio.to_thread(self._find_valid_leases, [lease], timedelta(0))

    def _has_few_waiting_leases(self) -> bool:
        return len(self._waiting_leases) <= self._sender.max_concurrency * MIN_WAITING_LEASES_PER_CONNECTION

    def _claim_leases(self, limit: int) -> list[Lease]:
        batch_size = min(limit, steps.BATCH_SIZE)
        claimed_count, leases = _claim_batch(self._runtime, self._channel, batch_size, self._lease_duration)
        self._claimed_count += claimed_count
        return leases

    def _record_outcomes(self, outcomes: dict[Lease, SendOutcome | None]) -> None:
        """An unrecorded message is sent again, so an outcome that raises must not discard the others."""
        try:
            self._release_leases(outcomes)
        except Exception as error:
            if is_transient_error(error):
                raise
            for lease, outcome in outcomes.items():
                with quarantine_on_error(self._runtime, abandon_delivery, *lease.delivery_ids):
                    self._release_leases({lease: outcome})

    @retry_on_database_error
    def _find_valid_leases(self, leases: list[Lease], min_validity: timedelta) -> set[Lease]:
        return find_valid_leases(self._runtime, leases, min_validity)

    @retry_on_database_error
    def _release_leases(self, outcomes: dict[Lease, SendOutcome | None]) -> None:
        with self._runtime.begin_transaction() as transaction:
            released_leases = record_accepted_sends(transaction, outcomes)
        if other_outcomes := {lease: outcomes[lease] for lease in outcomes if lease not in released_leases}:
            with self._runtime.begin_transaction() as transaction:
                release_leases(transaction, other_outcomes)
