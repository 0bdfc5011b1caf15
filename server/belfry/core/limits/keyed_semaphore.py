import asyncio
from collections import Counter, defaultdict
from collections.abc import AsyncIterator, Hashable
from contextlib import asynccontextmanager


class KeyedSemaphore:
    """One semaphore of `size` per key, which exists only while a task holds or awaits it."""

    def __init__(self, size: int) -> None:
        self._semaphores: defaultdict[Hashable, asyncio.Semaphore] = defaultdict(
            lambda: asyncio.Semaphore(size)
        )
        self._task_counts: Counter[Hashable] = Counter()

    def count_tasks(self, key: Hashable) -> int:
        """Count the running and the waiting tasks."""
        return self._task_counts[key]

    @asynccontextmanager
    async def acquire_slot(self, key: Hashable) -> AsyncIterator[None]:
        self._task_counts[key] += 1
        try:
            async with self._semaphores[key]:
                yield
        finally:
            self._task_counts[key] -= 1
            if not self._task_counts[key]:
                del self._task_counts[key], self._semaphores[key]
