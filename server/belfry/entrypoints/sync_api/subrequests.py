"""Runs a mutation's request through its per-record route, with that route's validation and access checks."""

import json
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.dependencies.models import Dependant
from fastapi.routing import RouteContext, iter_route_contexts
from starlette.types import Message

from belfry.accounts.auth.dependencies import record_mutation
from belfry.core.dependencies import BATCH_TRANSACTION_KEY
from belfry.core.errors import ErrorResponse
from belfry.core.runtime import Transaction
from belfry.sync.batches import MutationRequest

CONNECTION_KEYS = ("type", "asgi", "http_version", "scheme", "client", "server")


@dataclass
class RequestFailedError(Exception):
    status: int
    body: ErrorResponse


def build_error_body(code: str, detail: str) -> ErrorResponse:
    return ErrorResponse(code=code, detail=detail, field=None, retry_after_seconds=None)


async def send_subrequest(parent: Request, transaction: Transaction, request: MutationRequest) -> None:
    """Raise `RequestFailedError` unless the route succeeds. It runs as the caller of `parent`."""
    method = request.method.upper()
    if not _is_mutating_route(parent.app, method, request.url):
        detail = f"{method} {request.url} is not a route that a mutation can contain"
        raise RequestFailedError(HTTPStatus.UNPROCESSABLE_ENTITY, build_error_body("invalid_route", detail))
    scope = {
        **{key: value for key, value in parent.scope.items() if key in CONNECTION_KEYS},
        "method": method,
        "path": request.url,
        "query_string": b"",
        "headers": [
            (b"authorization", parent.headers["authorization"].encode()),
            (b"content-type", b"application/json"),
        ],
        BATCH_TRANSACTION_KEY: transaction,
    }
    messages: list[Message] = []

    async def receive_body() -> Message:
        return {
            "type": "http.request",
            "body": b"" if request.body is None else json.dumps(request.body).encode(),
        }

    async def store_message(message: Message) -> None:
        messages.append(message)

    await parent.app(scope, receive_body, store_message)
    start, *chunks = messages
    if start["status"] >= HTTPStatus.BAD_REQUEST:
        body = b"".join(chunk["body"] for chunk in chunks)
        raise RequestFailedError(start["status"], ErrorResponse.model_validate_json(body))


def _is_mutating_route(app: FastAPI, method: str, path: str) -> bool:
    route = next((route for route in _list_routes(app, method) if route.path_regex.match(path)), None)
    return route is not None and _records_mutation(route.dependant)


@cache
def _list_routes(app: FastAPI, method: str) -> list[RouteContext]:
    return [route for route in iter_route_contexts(app.routes) if method in (route.methods or ())]


def _records_mutation(dependant: Dependant) -> bool:
    return dependant.call is record_mutation or any(map(_records_mutation, dependant.dependencies))
