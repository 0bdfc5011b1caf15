from fastapi import APIRouter, WebSocket

from belfry.dependencies import CurrentRuntime
from belfry.realtime.publisher import get_user_topic
from belfry.realtime.sockets import authenticate_socket, serve_socket

router = APIRouter()


@router.websocket("/sync/events")
async def stream_sync_events(socket: WebSocket, runtime: CurrentRuntime) -> None:
    device_session = await authenticate_socket(socket, runtime)
    await serve_socket(socket, device_session, {get_user_topic(device_session.owner_id)})
