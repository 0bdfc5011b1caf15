"""The WebSocket of an open note. docs/notes.md lists its messages."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, WebSocket, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import Field, TypeAdapter, ValidationError

from belfry.accounts.auth.sockets import authenticate_socket, serve_socket
from belfry.core.dependencies import CurrentRuntime
from belfry.core.errors import ApiError
from belfry.core.runtime import Runtime
from belfry.core.schemas import RequestSchema, ResponseSchema
from belfry.notes.access import get_readable_note, load_note_record
from belfry.notes.editing import edit_note
from belfry.notes.events import get_note_topic
from belfry.notes.models import Note
from belfry.notes.presence import update_presence
from belfry.notes.schemas import NoteEdit, NoteRecord
from belfry.sync.mutations import register_mutation

router = APIRouter()


class PresenceMessage(RequestSchema):
    type: Literal["join", "presence"]


class EditMessage(NoteEdit):
    type: Literal["edit"]
    mutation_id: UUID


class AckMessage(ResponseSchema):
    type: Literal["ack"] = "ack"
    mutation_id: UUID | None
    note: NoteRecord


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
            if isinstance(message, EditMessage):
                if register_mutation(transaction, self._user_id, message.mutation_id):
                    record = edit_note(transaction, self._user_id, self._note_id, message)
                else:
                    note = get_readable_note(session, self._user_id, self._note_id)
                    record = load_note_record(session, note.id)
                return AckMessage(mutation_id=message.mutation_id, note=record)

            note = get_readable_note(session, self._user_id, self._note_id)
            update_presence(transaction, note, self._user_id, self._id, is_present=True)
            if message.type == "join":
                return AckMessage(mutation_id=None, note=load_note_record(session, note.id))
            return None

    def leave_note(self) -> None:
        with self._runtime.begin_transaction() as transaction:
            if note := transaction.session.get(Note, self._note_id):
                update_presence(transaction, note, self._user_id, self._id, is_present=False)


@router.websocket("/notes/{note_id}/live")
async def serve_live_note(socket: WebSocket, runtime: CurrentRuntime, note_id: UUID) -> None:
    device_session = await authenticate_socket(socket, runtime)
    connection = NoteConnection(runtime, note_id, device_session.owner_id)

    async def handle_message(text: str) -> None:
        try:
            ack = await run_in_threadpool(connection.handle_message, text)
        except ValidationError as error:
            reason = f"invalid message: {error.errors()[0]['type']}"
            raise WebSocketException(status.WS_1007_INVALID_FRAME_PAYLOAD_DATA, reason) from error
        except ApiError as error:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.code) from error
        if ack:
            await socket.send_text(ack.model_dump_json())

    try:
        topics = {get_note_topic(note_id, device_session.owner_id)}
        await serve_socket(socket, device_session, topics, handle_message)
    finally:
        await run_in_threadpool(connection.leave_note)
