import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from belfry.core.errors import RateLimitError
from belfry.core.keyed_semaphore import KeyedSemaphore

MAX_RUNNING_REQUESTS = 2
MAX_REQUESTS_PER_ACCOUNT = 20


class WorkLimiter:
    """Bounds one kind of CPU-bound request in an API process. Each account runs one at a time.

    Requests wait on the event loop, where they hold neither a thread nor a database connection.
    """

    def __init__(self, name: str) -> None:
        self._name = name
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_REQUESTS)
        self._account_locks = KeyedSemaphore(1)

    def count_requests(self, user_id: UUID) -> int:
        return self._account_locks.count_tasks(user_id)

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID) -> AsyncIterator[None]:
        """Raise `RateLimitError` if `user_id` has `MAX_REQUESTS_PER_ACCOUNT` running or waiting requests."""
        if self.count_requests(user_id) >= MAX_REQUESTS_PER_ACCOUNT:
            raise RateLimitError(self._name, retry_after_seconds=1)
        async with self._account_locks.acquire_slot(user_id), self._semaphore:
            yield
