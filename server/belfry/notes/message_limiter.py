import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from belfry.core.keyed_semaphore import KeyedSemaphore

MAX_RUNNING_MESSAGES = 3


class NoteMessageLimiter:
    """An API process handles one socket message per account and one per note at a time.

    The others wait on the event loop. Waiting for the note's row lock would hold a thread and a connection.
    """

    def __init__(self) -> None:
        self._account_locks = KeyedSemaphore(1)
        self._note_locks = KeyedSemaphore(1)
        self._semaphore = asyncio.Semaphore(MAX_RUNNING_MESSAGES)

    @asynccontextmanager
    async def acquire_slot(self, user_id: UUID, note_id: UUID) -> AsyncIterator[None]:
        async with (
            self._account_locks.acquire_slot(user_id),
            self._note_locks.acquire_slot(note_id),
            self._semaphore,
        ):
            yield
