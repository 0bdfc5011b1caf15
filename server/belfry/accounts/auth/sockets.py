"""What every WebSocket route shares: authentication by the first message, and forwarding of events."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, ValidationError
from starlette.websockets import WebSocketDisconnected

from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.auth.sessions import authenticate_token
from belfry.core.dependencies import open_transaction
from belfry.core.errors import UnauthorizedError
from belfry.core.limits.keyed_semaphore import KeyedSemaphore
from belfry.core.publisher import BROADCAST_TOPIC, CLOSE_EVENT, Event, get_session_topic
from belfry.core.runtime import Runtime
from belfry.sync.hub import EventHub

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 512 * 1024
MAX_SOCKETS_PER_ACCOUNT = 50
"""Per API process. The event loop sends each of an account's events to all of them."""
PING_MESSAGE = "ping"
"""JavaScript cannot see ping frames, so the app detects a half-open connection with this message."""

MessageHandler = Callable[[str], Awaitable[None]]


class AuthenticationMessage(BaseModel):
    token: str


async def authenticate_socket(socket: WebSocket, runtime: Runtime) -> DeviceSession:
    """Accept `socket` and read `{"token": ...}`, which keeps the token out of URLs and access logs."""
    await socket.accept()
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = AuthenticationMessage.model_validate_json(await _receive_text(socket) or "")
        async with open_transaction(socket, runtime) as transaction:
            return await run_in_threadpool(authenticate_token, transaction, message.token)
    except (TimeoutError, ValidationError, UnauthorizedError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "token is missing or invalid") from error


async def serve_socket(
    socket: WebSocket,
    device_session: DeviceSession,
    topics: set[str],
    handle_message: MessageHandler | None = None,
) -> None:
    """Send `ready`, then forward the events of `topics` until a disconnection or a revocation."""
    semaphore: KeyedSemaphore = socket.app.state.socket_semaphore
    if semaphore.count_tasks(device_session.owner_id) >= MAX_SOCKETS_PER_ACCOUNT:
        reason = f"account has {MAX_SOCKETS_PER_ACCOUNT} open sockets"
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, reason)
    async with semaphore.acquire_slot(device_session.owner_id):
        await _exchange_messages(socket, device_session, topics, handle_message)


async def _exchange_messages(
    socket: WebSocket, device_session: DeviceSession, topics: set[str], handle_message: MessageHandler | None
) -> None:
    hub: EventHub = socket.app.state.event_hub
    await hub.connected.wait()
    with hub.subscribe_to_topics({*topics, BROADCAST_TOPIC, get_session_topic(device_session.id)}) as events:
        events.put_nowait({"type": "ready"})
        # A revocation between authentication and subscription publishes its event to no subscriber.
        await _validate_session(socket, device_session)
        tasks = [
            asyncio.create_task(_forward_events(socket, events)),
            asyncio.create_task(_receive_messages(socket, events, handle_message)),
        ]
        try:
            # A reply raises `WebSocketDisconnected` if an event has closed the socket meanwhile.
            with suppress(WebSocketDisconnect, WebSocketDisconnected):
                await next(iter(asyncio.as_completed(tasks)))
        finally:
            for task in tasks:
                task.cancel()


async def _validate_session(socket: WebSocket, device_session: DeviceSession) -> None:
    async with open_transaction(socket, socket.app.state.runtime) as transaction:
        if await run_in_threadpool(transaction.session.get, DeviceSession, device_session.id) is None:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "session is revoked")


async def _forward_events(socket: WebSocket, events: asyncio.Queue[Event]) -> None:
    while (event := await events.get()) != CLOSE_EVENT:
        await socket.send_json(event)
    await socket.close()


async def _receive_messages(
    socket: WebSocket, events: asyncio.Queue[Event], handle_message: MessageHandler | None
) -> None:
    while (text := await _receive_text(socket)) is not None:
        if text == PING_MESSAGE:
            events.put_nowait({"type": "pong"})
        elif handle_message:
            await handle_message(text)


async def _receive_text(socket: WebSocket) -> str | None:
    """Return the next text message, or `None` once the client has disconnected."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        return None
    text: str | None = message.get("text")
    if text is None:
        raise WebSocketException(status.WS_1003_UNSUPPORTED_DATA, "expected a text message")
    if len(text) > MAX_MESSAGE_LENGTH:
        reason = f"message exceeds {MAX_MESSAGE_LENGTH} characters"
        raise WebSocketException(status.WS_1009_MESSAGE_TOO_BIG, reason)
    return text
