import asyncio
from collections import Counter, defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from belfry.core.errors import RateLimitError

MAX_RUNNING_REQUESTS = 2
MAX_REQUESTS_PER_ACCOUNT = 20


class WorkLimiter:
    """Bounds one kind of CPU-bound request in an API process. Each account runs one at a time.

    Requests wait on the event loop, where they hold neither a thread nor a database connection.
    """

    def __init__(self, name: str) -> None:
        self._name = name
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_REQUESTS)
        self._account_locks: defaultdict[UUID, asyncio.Lock] = defaultdict(asyncio.Lock)
        self._request_counts: Counter[UUID] = Counter()

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID) -> AsyncIterator[None]:
        """Raise `RateLimitError` if `user_id` has `MAX_REQUESTS_PER_ACCOUNT` running or waiting requests."""
        if self._request_counts[user_id] >= MAX_REQUESTS_PER_ACCOUNT:
            raise RateLimitError(self._name, retry_after_seconds=1)
        self._request_counts[user_id] += 1
        try:
            async with self._account_locks[user_id], self._semaphore:
                yield
        finally:
            self._request_counts[user_id] -= 1
            if not self._request_counts[user_id]:
                del self._request_counts[user_id], self._account_locks[user_id]
