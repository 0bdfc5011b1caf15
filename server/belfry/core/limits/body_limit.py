from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMPORT_FILE_BYTES = 5 * 1024 * 1024
MAX_WHATSAPP_EVENT_BYTES = 3 * 1024 * 1024


def get_body_limit(path: str) -> int:
    if path.startswith("/images/"):
        return MAX_IMAGE_BYTES
    if path in ("/imports", "/imports/preview"):
        # The file is in Base64, beside the options.
        return MAX_IMPORT_FILE_BYTES * 4 // 3 + MAX_BODY_BYTES
    return MAX_WHATSAPP_EVENT_BYTES if path == "/webhooks/whatsapp" else MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Responds with 413 as soon as the declared or received size of a request body exceeds its limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        limit = get_body_limit(scope["path"])
        declared_size = int(Headers(scope=scope).get("content-length", 0))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if max(declared_size, received_size) > limit:
                raise HTTPException(413, f"request body exceeds {limit} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
