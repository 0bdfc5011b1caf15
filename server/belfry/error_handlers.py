import reprlib
from contextlib import suppress
from http import HTTPStatus

from fastapi import FastAPI, Request, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from belfry.errors import ApiError, ConflictError, ErrorResponse
from belfry.sync.mutations import MutationReplayedError


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error, from_attributes=True)
    headers = {"Retry-After": str(error.retry_after_seconds)} if error.retry_after_seconds else None
    return JSONResponse(body.model_dump(), error.status_code, headers)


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
        # The client may already have disconnected, as when a note is closed right after it was opened.
        with suppress(WebSocketDisconnect):
            await socket.close(error.code, error.reason)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
        if not isinstance(error.orig, UniqueViolation):
            raise error
        detail = f"unique constraint {error.orig.diag.constraint_name} violated"
        return build_error_response(ConflictError("already_exists", detail))

    @app.exception_handler(MutationReplayedError)
    async def handle_replayed_mutation(_request: Request, _error: MutationReplayedError) -> Response:
        return Response(status_code=HTTPStatus.NO_CONTENT)
