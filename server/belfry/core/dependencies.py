from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection

from belfry.core.runtime import Runtime, Transaction


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def begin_request_transaction(
    connection: HTTPConnection, runtime: CurrentRuntime
) -> AsyncIterator[Transaction]:
    # Requests wait for a connection on the event loop. If they waited in the thread pool, they could
    # occupy every thread and deadlock with the requests that hold a connection and need a thread.
    async with (
        connection.app.state.transaction_semaphore,
        contextmanager_in_threadpool(runtime.begin_transaction()) as transaction,
    ):
        yield transaction


# The "function" scope commits before the response is sent, so a 2xx status means that the write is stored.
RequestTransaction = Annotated[Transaction, Depends(begin_request_transaction, scope="function")]


async def get_client_host(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


ClientHost = Annotated[str, Depends(get_client_host)]
