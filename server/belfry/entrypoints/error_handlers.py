import reprlib
from contextlib import suppress
from http import HTTPStatus

from fastapi import FastAPI, Request, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse, Response
from fastapi.websockets import WebSocketState
from psycopg.errors import DeadlockDetected, ForeignKeyViolation, UniqueViolation
from redis import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from belfry.core.database import is_database_outage
from belfry.core.errors import (
    ApiError,
    ConflictError,
    DependencyUnavailableError,
    ErrorResponse,
    UnavailableError,
)
from belfry.sync.mutations import MutationReplayedError


class DeadlockError(UnavailableError):
    """The app's queue retries a 503, and would give up after a 409."""

    CODE = "deadlock"

    def __init__(self) -> None:
        super().__init__(self.CODE, "transaction rolled back after a deadlock; repeat the request")


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error, from_attributes=True)
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return JSONResponse(body.model_dump(), error.status_code, headers)


def convert_database_error(error: DBAPIError) -> ApiError:
    """Raise `error` again unless an outage, the request's ids or a concurrent request explain it."""
    if is_database_outage(error):
        return DependencyUnavailableError("DATABASE_URL")
    match error.orig:
        case UniqueViolation(diag=diagnostic):
            return ConflictError("already_exists", f"unique constraint {diagnostic.constraint_name} violated")
        case ForeignKeyViolation(diag=diagnostic):
            return ConflictError("not_found", f"foreign key {diagnostic.constraint_name} matches no record")
        case DeadlockDetected():
            return DeadlockError()
    raise error


async def _close_socket(socket: WebSocket, code: int, reason: str) -> None:
    # The client may already have disconnected, as when a note is closed right after it was opened.
    if socket.client_state is socket.application_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await socket.close(code, reason)


async def _report_dependency_error(connection: HTTPConnection, error: ApiError) -> Response | None:
    """An accepted WebSocket cannot receive an HTTP response."""
    if isinstance(connection, WebSocket):
        await _close_socket(connection, status.WS_1013_TRY_AGAIN_LATER, error.code)
        return None
    return build_error_response(error)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        first_error = error.errors()[0]
        source, *path = first_error["loc"]
        field = ".".join(str(part) for part in path) or None
        detail = f"{field or source}={reprlib.repr(first_error.get('input'))}: {first_error['msg']}"
        return build_error_response(ApiError(first_error["type"], detail, field))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        api_error = ApiError(HTTPStatus(error.status_code).name.lower(), error.detail)
        api_error.status_code = error.status_code
        response = build_error_response(api_error)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(WebSocketException)
    async def handle_socket_error(socket: WebSocket, error: WebSocketException) -> None:
        await _close_socket(socket, error.code, error.reason)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(connection: HTTPConnection, error: DBAPIError) -> Response | None:
        return await _report_dependency_error(connection, convert_database_error(error))

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(connection: HTTPConnection, _error: PoolTimeoutError) -> Response | None:
        return await _report_dependency_error(connection, DependencyUnavailableError("DATABASE_URL"))

    @app.exception_handler(RedisError)
    async def handle_redis_error(connection: HTTPConnection, _error: RedisError) -> Response | None:
        return await _report_dependency_error(connection, DependencyUnavailableError("REDIS_URL"))

    @app.exception_handler(StaleDataError)
    async def handle_stale_data_error(_request: Request, _error: StaleDataError) -> Response:
        return build_error_response(ConflictError("not_found", "another request deleted the updated record"))

    @app.exception_handler(MutationReplayedError)
    async def handle_replayed_mutation(_request: Request, _error: MutationReplayedError) -> Response:
        return Response(status_code=HTTPStatus.NO_CONTENT)
