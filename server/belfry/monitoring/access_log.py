import logging
import time
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

PROBE_ROUTES = {"/health", "/ready", "/metrics"}


class AccessLogMiddleware:
    """Logs each request by its route template, because paths and query strings hold tokens and replies."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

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
            route = scope["route"].path if "route" in scope else None
            if route not in PROBE_ROUTES or status != HTTPStatus.OK:
                duration_ms = round((time.perf_counter() - start_time) * 1000, 1)
                fields = {
                    "method": scope["method"],
                    "route": route,
                    "status": status,
                    "duration_ms": duration_ms,
                }
                logger.info("request", extra=fields)
