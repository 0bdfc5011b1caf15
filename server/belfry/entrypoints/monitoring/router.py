"""Endpoints for load balancers and monitoring. The app does not call them."""

import secrets
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST
from redis import RedisError
from sqlalchemy.exc import SQLAlchemyError

from belfry.core.dependencies import CurrentRuntime
from belfry.core.errors import UnauthorizedError, UnavailableError
from belfry.entrypoints.monitoring.metrics import render_metrics

router = APIRouter(include_in_schema=False)


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
def get_readiness(runtime: CurrentRuntime) -> dict[str, str]:
    try:
        # The pool pings a connection on checkout.
        runtime.engine.connect().close()
        runtime.redis.ping()
    except SQLAlchemyError as error:
        raise UnavailableError("not_ready", "DATABASE_URL is unreachable") from error
    except RedisError as error:
        raise UnavailableError("not_ready", "REDIS_URL is unreachable") from error
    return {"status": "ok"}


@router.get("/metrics")
def get_metrics(runtime: CurrentRuntime, authorization: Annotated[str, Header()] = "") -> Response:
    token = runtime.settings.metrics_token
    if token is None or not secrets.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise UnauthorizedError("bearer token does not match METRICS_TOKEN")
    with runtime.begin_transaction() as transaction:
        return Response(render_metrics(transaction), media_type=CONTENT_TYPE_LATEST)
