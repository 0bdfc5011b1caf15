from fastapi import APIRouter, WebSocket

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.accounts.auth.sockets import authenticate_socket, serve_socket
from belfry.core.channel_sender import Channel
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.core.publisher import get_user_topic
from belfry.entrypoints.sync_api.schemas import SyncChanges, SyncPage
from belfry.sync import service
from belfry.sync.cursors import INITIAL_CURSOR

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model_exclude_unset=True)
def get_sync_page(
    transaction: RequestTransaction, user: CurrentUser, cursor: str = INITIAL_CURSOR
) -> SyncPage:
    page = service.load_change_page(transaction, user.id, cursor)
    return SyncPage(
        changes=SyncChanges.model_validate(page.changes),
        cursor=page.cursor,
        has_more=page.has_more,
        available_channels=[Channel.PUSH, *transaction.runtime.channel_senders],
        sms_number=transaction.runtime.settings.kannel_from_number,
    )


@router.websocket("/sync/events")
async def stream_sync_events(socket: WebSocket, runtime: CurrentRuntime) -> None:
    device_session = await authenticate_socket(socket, runtime)
    await serve_socket(socket, device_session, {get_user_topic(device_session.owner_id)})
