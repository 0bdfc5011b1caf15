from fastapi import APIRouter

from belfry.auth import codes, service, sessions
from belfry.auth.dependencies import CurrentDeviceSession
from belfry.auth.schemas import CodeRequest, CodeRequestResponse, SignInRequest, SignInResponse
from belfry.dependencies import ClientHost, CurrentRuntime, RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request")
def request_code(runtime: CurrentRuntime, client_host: ClientHost, body: CodeRequest) -> CodeRequestResponse:
    codes.send_code(runtime, body.address, client_host)
    return CodeRequestResponse(address=body.address)


@router.post("/verify")
def sign_in(transaction: RequestTransaction, client_host: ClientHost, body: SignInRequest) -> SignInResponse:
    return service.sign_in(transaction, body, client_host)


@router.delete("/session", status_code=204)
def sign_out(transaction: RequestTransaction, device_session: CurrentDeviceSession) -> None:
    sessions.revoke_session(transaction, device_session)
