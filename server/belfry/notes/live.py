"""The WebSocket of an open note. docs/development.md lists its messages."""

from base64 import b64encode
from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, WebSocket, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, TypeAdapter, ValidationError

from belfry.accounts.auth.sockets import authenticate_socket, serve_socket
from belfry.core.dependencies import CurrentRuntime
from belfry.core.errors import ApiError
from belfry.core.limits.work_limiter import WorkKind, WorkLimiter
from belfry.core.runtime import Runtime
from belfry.core.schemas import RequestSchema, ResponseSchema
from belfry.notes.access import get_readable_note
from belfry.notes.editing import apply_live_operations, open_document
from belfry.notes.events import get_note_topic
from belfry.notes.models import Note
from belfry.notes.presence import update_presence
from belfry.notes.schemas import NoteOperations

router = APIRouter()


class PresenceMessage(RequestSchema):
    type: Literal["join", "presence"]


class EditMessage(NoteOperations):
    type: Literal["edit"]


class AckMessage(ResponseSchema):
    type: Literal["ack"] = "ack"
    version: int
    state: str | None = None
    """The whole document in Base64, in reply to `join`."""


CLIENT_MESSAGE_ADAPTER: TypeAdapter[PresenceMessage | EditMessage] = TypeAdapter(
    Annotated[PresenceMessage | EditMessage, Field(discriminator="type")]
)


class NoteConnection:
    """Handles one socket's messages, each in its own transaction, which checks the user's access again."""

    def __init__(self, runtime: Runtime, note_id: UUID, user_id: UUID) -> None:
        self._runtime = runtime
        self._note_id = note_id
        self._user_id = user_id
        self._id = uuid4()

    def handle_message(self, text: str) -> AckMessage | None:
        message = CLIENT_MESSAGE_ADAPTER.validate_json(text)
        with self._runtime.begin_transaction() as transaction:
            session = transaction.session
            note = get_readable_note(session, self._user_id, self._note_id, locks=message.type != "presence")
            if isinstance(message, EditMessage):
                apply_live_operations(transaction, self._user_id, note, message)
                return AckMessage(version=note.version)

            update_presence(transaction, note, self._user_id, self._id, is_present=True)
            if message.type == "join":
                state = open_document(transaction, note)
                return AckMessage(version=note.version, state=b64encode(state).decode())
            return None

    def leave_note(self) -> None:
        with self._runtime.begin_transaction() as transaction:
            if note := transaction.session.get(Note, self._note_id):
                update_presence(transaction, note, self._user_id, self._id, is_present=False)


@router.websocket("/notes/{note_id}/live")
async def serve_live_note(socket: WebSocket, runtime: CurrentRuntime, note_id: UUID) -> None:
    device_session = await authenticate_socket(socket, runtime)
    user_id = device_session.owner_id
    connection = NoteConnection(runtime, note_id, user_id)
    limiter: WorkLimiter = socket.app.state.work_limiter

    async def handle_message(text: str) -> None:
        try:
            async with limiter.acquire_slot(user_id, WorkKind.NOTE_MESSAGE, note_id):
                ack = await run_in_threadpool(connection.handle_message, text)
        except ValidationError as error:
            reason = f"invalid message: {error.errors()[0]['type']}"
            raise WebSocketException(status.WS_1007_INVALID_FRAME_PAYLOAD_DATA, reason) from error
        except ApiError as error:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.code) from error
        if ack:
            await socket.send_text(ack.model_dump_json())

    try:
        topics = {get_note_topic(note_id, user_id)}
        await serve_socket(socket, device_session, topics, handle_message)
    finally:
        async with limiter.acquire_slot(user_id, WorkKind.NOTE_MESSAGE, note_id):
            await run_in_threadpool(connection.leave_note)
