import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from belfry.accounts.auth.sockets import MAX_SOCKETS_PER_ACCOUNT
from belfry.core.cache_control import NoStoreMiddleware
from belfry.core.errors import ErrorResponse
from belfry.core.limits.body_limit import BodyLimitMiddleware
from belfry.core.limits.keyed_semaphore import KeyedSemaphore
from belfry.core.limits.work_limiter import WorkLimiter
from belfry.core.runtime import Runtime
from belfry.entrypoints.error_handlers import register_error_handlers
from belfry.entrypoints.routers import ROUTERS
from belfry.sync.hub import EventHub

# Below MAX_CONNECTIONS_PER_PROCESS, which WebSockets and CPU-bound routes use too.
MAX_CONCURRENT_REQUEST_TRANSACTIONS = 10
MAX_TRANSACTIONS_PER_CALLER = 3


@asynccontextmanager
async def _run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    app.state.event_hub = EventHub(runtime.settings.redis_url, runtime.publisher.redis_channel)
    listener = asyncio.create_task(app.state.event_hub.listen_forever())
    yield
    listener.cancel()


def create_api() -> FastAPI:
    """Create the routes and error handlers, which is all that the OpenAPI description needs."""
    app = FastAPI(
        title="Belfry",
        version="0.1.0",
        lifespan=_run_event_hub,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        openapi_url=None,
    )
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime
    app.state.transaction_semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_TRANSACTIONS)
    app.state.caller_semaphore = KeyedSemaphore(MAX_TRANSACTIONS_PER_CALLER)
    app.state.socket_semaphore = KeyedSemaphore(MAX_SOCKETS_PER_ACCOUNT)
    app.state.work_limiter = WorkLimiter()
    return app
