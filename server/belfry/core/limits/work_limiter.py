import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from enum import StrEnum
from uuid import UUID

from belfry.core.limits.keyed_semaphore import KeyedSemaphore


class WorkKind(StrEnum):
    LANGUAGE = "language"
    FILE = "file"
    NOTE_MESSAGE = "note_message"
    LARGE_PULL = "large_pull"
    LONG_QUEUE = "long_queue"


MAX_RUNNING_REQUESTS = {
    WorkKind.LANGUAGE: 2,
    WorkKind.FILE: 2,
    WorkKind.NOTE_MESSAGE: 3,
    WorkKind.LARGE_PULL: 2,
    WorkKind.LONG_QUEUE: 4,
}


class WorkLimiter:
    """Bounds the CPU-bound requests of an API process.

    Every computing thread delays the other requests each time that they need the GIL, so an account runs one
    such request at a time, whatever its kind. The rest wait on the event loop, where they hold neither a
    thread nor a database connection.
    """

    def __init__(self) -> None:
        self._queue_locks = KeyedSemaphore(1)
        self._account_locks = KeyedSemaphore(1)
        self._record_locks = KeyedSemaphore(1)
        self._semaphores = {kind: asyncio.Semaphore(size) for kind, size in MAX_RUNNING_REQUESTS.items()}

    def count_requests(self, user_id: UUID, kind: WorkKind) -> int:
        return self._queue_locks.count_tasks((user_id, kind))

    @asynccontextmanager
    async def acquire_slot(
        self, user_id: UUID, kind: WorkKind, record_id: UUID | None = None
    ) -> AsyncIterator[None]:
        """Requests that will lock the row `record_id` also run one at a time.

        Call this outside any transaction, because the slot's holder could be waiting for its locks.
        """
        # With a queue per kind, an account's kinds alternate, so a note edit does not follow all its uploads.
        async with (
            self._queue_locks.acquire_slot((user_id, kind)),
            self._account_locks.acquire_slot(user_id),
            self._record_locks.acquire_slot(record_id) if record_id else nullcontext(),
            self._semaphores[kind],
        ):
            yield
