from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security.utils import get_authorization_scheme_param

from belfry.core.errors import ApiError, RateLimitError, UnauthorizedError
from belfry.core.limits.work_limiter import WorkKind, WorkLimiter
from belfry.core.runtime import Runtime, Transaction
from belfry.core.session_tokens import decode_token

BATCH_TRANSACTION_KEY = "belfry.batch_transaction"
"""The key in the ASGI scope of a request that is part of a mutation."""
MAX_OPEN_WORK_REQUESTS = 20
"""Running or waiting, per account and `WorkKind`."""


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


@asynccontextmanager
async def acquire_work_slot(request: Request, user_id: UUID, kind: WorkKind) -> AsyncIterator[None]:
    limiter: WorkLimiter = request.app.state.work_limiter
    if limiter.count_requests(user_id, kind) >= MAX_OPEN_WORK_REQUESTS:
        raise RateLimitError(f"concurrent_{kind}_requests", retry_after_seconds=1)
    async with limiter.acquire_slot(user_id, kind):
        if await request.is_disconnected():
            raise ApiError("client_disconnected", "client disconnected while the request was queued")
        yield


def _identify_caller(connection: HTTPConnection, runtime: Runtime) -> UUID | str:
    """A caller is an account, or all anonymous requests to one path."""
    _scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
    try:
        return decode_token(runtime.settings, token).user_id
    except UnauthorizedError:
        return str(connection.scope["path"])


@asynccontextmanager
async def open_transaction(connection: HTTPConnection, runtime: Runtime) -> AsyncIterator[Transaction]:
    # Requests wait for a connection on the event loop. If they waited in the thread pool, they could
    # occupy every thread and deadlock with the requests that hold a connection and need a thread.
    # A caller's own limit comes first, so that its backlog cannot fill the queue that everybody shares.
    async with (
        connection.app.state.caller_semaphore.acquire_slot(_identify_caller(connection, runtime)),
        connection.app.state.transaction_semaphore,
        contextmanager_in_threadpool(runtime.begin_transaction()) as transaction,
    ):
        yield transaction


async def begin_request_transaction(
    connection: HTTPConnection, runtime: CurrentRuntime
) -> AsyncIterator[Transaction]:
    if batch_transaction := connection.scope.get(BATCH_TRANSACTION_KEY):
        # Like a request with a session of its own, it must not find an earlier request's stale objects.
        batch_transaction.session.expunge_all()
        yield batch_transaction
        await run_in_threadpool(batch_transaction.session.flush)
    else:
        async with open_transaction(connection, runtime) as transaction:
            yield transaction


# The "function" scope commits before the response is sent, so a 2xx status means that the write is stored.
RequestTransaction = Annotated[Transaction, Depends(begin_request_transaction, scope="function")]


async def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientHost = Annotated[str, Depends(get_client_host)]
