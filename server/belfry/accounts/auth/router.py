from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth import codes, service, sessions
from belfry.accounts.auth.dependencies import CurrentDeviceSession, CurrentUser
from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.auth.schemas import (
    CodeRequest,
    CodeRequestResponse,
    DeviceSessionList,
    DeviceSessionRecord,
    SignInRequest,
    SignInResponse,
)
from belfry.core.dependencies import ClientHost, CurrentRuntime, RequestTransaction
from belfry.core.records import get_owned_record

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
def request_code(runtime: CurrentRuntime, client_host: ClientHost, body: CodeRequest) -> CodeRequestResponse:
    return codes.send_code(runtime, body.address, client_host)


@router.post("/verify")
def sign_in(transaction: RequestTransaction, client_host: ClientHost, body: SignInRequest) -> SignInResponse:
    return service.sign_in(transaction, body, client_host)


@router.delete("/session", status_code=204)
def sign_out(transaction: RequestTransaction, device_session: CurrentDeviceSession) -> None:
    sessions.revoke_session(transaction, device_session)


@router.get("/sessions")
def list_sessions(transaction: RequestTransaction, device_session: CurrentDeviceSession) -> DeviceSessionList:
    records = sessions.list_sessions(transaction, device_session.owner_id)
    return DeviceSessionList(
        current=DeviceSessionRecord.model_validate(device_session),
        others=[
            DeviceSessionRecord.model_validate(record) for record in records if record is not device_session
        ],
    )


@router.delete("/sessions/{session_id}", status_code=204)
def revoke_session(transaction: RequestTransaction, user: CurrentUser, session_id: UUID) -> None:
    device_session = get_owned_record(transaction.session, DeviceSession, user.id, session_id)
    sessions.revoke_session(transaction, device_session)
