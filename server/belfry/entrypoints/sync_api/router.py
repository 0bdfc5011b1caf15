from fastapi import APIRouter, Request, WebSocket
from fastapi.concurrency import run_in_threadpool

from belfry.accounts.auth.dependencies import BearerCredentials, get_device_session
from belfry.accounts.auth.sockets import authenticate_socket, serve_socket
from belfry.core.dependencies import CurrentRuntime, acquire_work_slot, open_transaction
from belfry.core.limits.work_limiter import WorkKind
from belfry.core.protocols.channel_sender import Channel
from belfry.core.publisher import get_user_topic
from belfry.entrypoints.sync_api.schemas import SyncChanges, SyncPage
from belfry.sync import service
from belfry.sync.cursors import INITIAL_CURSOR

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model_exclude_unset=True)
async def get_sync_page(
    request: Request, runtime: CurrentRuntime, bearer: BearerCredentials, cursor: str = INITIAL_CURSOR
) -> SyncPage:
    async with open_transaction(request, runtime) as transaction:
        user_id = (await run_in_threadpool(get_device_session, transaction, bearer)).owner_id
        page = await run_in_threadpool(service.load_small_change_page, transaction, user_id, cursor)
    if page is None:
        async with (
            acquire_work_slot(request, user_id, WorkKind.LARGE_PULL),
            open_transaction(request, runtime) as transaction,
        ):
            page = await run_in_threadpool(service.load_change_page, transaction, user_id, cursor)
    return SyncPage(
        changes=SyncChanges.model_validate(page.changes),
        cursor=page.cursor,
        has_more=page.has_more,
        available_channels=[Channel.PUSH, *runtime.channel_senders],
        sms_number=runtime.settings.kannel_from_number,
    )


@router.websocket("/sync/events")
async def stream_sync_events(socket: WebSocket, runtime: CurrentRuntime) -> None:
    device_session = await authenticate_socket(socket, runtime)
    await serve_socket(socket, device_session, {get_user_topic(device_session.owner_id)})
