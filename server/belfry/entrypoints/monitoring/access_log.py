import logging
import time
from collections.abc import Sequence
from http import HTTPStatus

from fastapi.routing import iter_route_contexts
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

PROBE_ROUTES = {"/health", "/ready", "/metrics"}


class AccessLogMiddleware:
    """Logs each request by its route template, because paths and query strings hold tokens and replies."""

    def __init__(self, app: ASGIApp, routes: Sequence[BaseRoute]) -> None:
        self._app = app
        # A route's own `path` lacks the prefixes of the routers that include it.
        self._templates = {
            id(context.original_route): context.path for context in iter_route_contexts(routes)
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            route = self._templates.get(id(scope.get("route")))
            if route not in PROBE_ROUTES or status != HTTPStatus.OK:
                duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
                fields = {
                    "method": scope["method"],
                    "route": route,
                    "status": status,
                    "duration_ms": duration_ms,
                }
                logger.info("request", extra=fields)
