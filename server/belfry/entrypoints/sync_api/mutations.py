"""Applies a device's queue in one transaction, with a savepoint per mutation."""

import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, nullcontext, suppress
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from fastapi import Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from sqlalchemy.exc import DBAPIError

from belfry.core.database import begin_savepoint
from belfry.core.dependencies import acquire_work_slot, open_transaction
from belfry.core.errors import DependencyUnavailableError
from belfry.core.limits.work_limiter import WorkKind
from belfry.core.runtime import Runtime, Transaction
from belfry.entrypoints.error_handlers import DeadlockError, convert_database_error
from belfry.entrypoints.sync_api.subrequests import RequestFailedError, build_error_body, send_subrequest
from belfry.sync.batches import Mutation, MutationRequest, MutationResult, is_long_queue, lock_long_queue
from belfry.sync.mutations import MutationReplayedError, register_mutation
from belfry.sync.undo import write_undo_log

logger = logging.getLogger(__name__)

DEADLOCK_RETRY_COUNT = 3


async def apply_mutations(
    request: Request, runtime: Runtime, user_id: UUID, mutations: list[Mutation]
) -> list[MutationResult]:
    # A savepoint's rollback would keep the earlier mutations' locks, so a deadlock repeats the transaction.
    for _ in range(DEADLOCK_RETRY_COUNT):
        with suppress(DeadlockError):
            return await _commit_mutations(request, runtime, user_id, mutations)
    return await _commit_mutations(request, runtime, user_id, mutations)


async def _commit_mutations(
    request: Request, runtime: Runtime, user_id: UUID, mutations: list[Mutation]
) -> list[MutationResult]:
    transaction_context = (
        _open_long_queue_transaction(request, runtime, user_id)
        if is_long_queue(mutations)
        else open_transaction(request, runtime)
    )
    try:
        async with transaction_context as transaction:
            batch = _Batch(request, transaction, user_id, unapplied_ids=set())
            return [await batch.apply_mutation(mutation) for mutation in mutations]
    except DBAPIError as error:
        raise convert_database_error(error) from error


@asynccontextmanager
async def _open_long_queue_transaction(
    request: Request, runtime: Runtime, user_id: UUID
) -> AsyncIterator[Transaction]:
    async with (
        acquire_work_slot(request, user_id, WorkKind.LONG_QUEUE),
        open_transaction(request, runtime) as transaction,
    ):
        await run_in_threadpool(lock_long_queue, transaction, user_id)
        yield transaction


@dataclass(frozen=True)
class _Batch:
    request: Request
    transaction: Transaction
    user_id: UUID
    unapplied_ids: set[UUID]

    async def apply_mutation(self, mutation: Mutation) -> MutationResult:
        try:
            with suppress(MutationReplayedError):
                await self._send_requests(mutation)
            return MutationResult(id=mutation.id, status=HTTPStatus.NO_CONTENT)
        except RequestFailedError as error:
            if error.body.code == DeadlockError.CODE:
                raise DeadlockError from error
            if self.transaction.session.connection().invalidated:
                raise DependencyUnavailableError("DATABASE_URL") from error
            self.unapplied_ids.add(mutation.id)
            return MutationResult(id=mutation.id, status=error.status, error=error.body)

    async def _send_requests(self, mutation: Mutation) -> None:
        async with contextmanager_in_threadpool(self._begin_mutation(mutation)):
            for request in mutation.requests:
                if request.ignores_missing:
                    await self._send_unless_missing(request)
                else:
                    await self._send_request(request)

    @contextmanager
    def _begin_mutation(self, mutation: Mutation) -> Iterator[None]:
        with begin_savepoint(self.transaction.session):
            if not register_mutation(self.transaction, self.user_id, mutation.id):
                raise MutationReplayedError
            if blocking_ids := self.unapplied_ids.intersection(mutation.depends_on):
                body = build_error_body("blocked", f"depends_on={min(blocking_ids)} was not applied")
                raise RequestFailedError(HTTPStatus.FAILED_DEPENDENCY, body)
            with (
                write_undo_log(self.transaction, self.user_id, mutation.id)
                if mutation.is_undoable
                else nullcontext()
            ):
                yield

    async def _send_unless_missing(self, request: MutationRequest) -> None:
        try:
            async with contextmanager_in_threadpool(begin_savepoint(self.transaction.session)):
                await self._send_request(request)
        except RequestFailedError as error:
            if error.status != HTTPStatus.NOT_FOUND:
                raise

    async def _send_request(self, request: MutationRequest) -> None:
        try:
            await send_subrequest(self.request, self.transaction, request)
        except RequestFailedError:
            raise
        except Exception as error:
            logger.exception("request of a mutation failed")
            body = build_error_body("internal_error", f"{request.method.upper()} {request.url} failed")
            raise RequestFailedError(HTTPStatus.INTERNAL_SERVER_ERROR, body) from error
