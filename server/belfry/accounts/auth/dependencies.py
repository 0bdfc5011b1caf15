from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.auth.sessions import authenticate_token
from belfry.accounts.models import User
from belfry.core.dependencies import CurrentRuntime, RequestTransaction, acquire_work_slot, open_transaction
from belfry.core.errors import UnauthorizedError
from belfry.core.limits.usage_limits import UsageLimiter
from belfry.core.limits.work_limiter import WorkKind
from belfry.sync.mutations import MutationReplayedError, register_mutation

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]
MutationId = Annotated[UUID | None, Header(alias="Mutation-Id")]


def get_device_session(transaction: RequestTransaction, bearer: BearerCredentials) -> DeviceSession:
    if bearer is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authenticate_token(transaction, bearer.credentials)


CurrentDeviceSession = Annotated[DeviceSession, Depends(get_device_session)]


async def get_current_user(device_session: CurrentDeviceSession) -> User:
    return device_session.owner


CurrentUser = Annotated[User, Depends(get_current_user)]


def record_mutation(
    transaction: RequestTransaction,
    user: CurrentUser,
    mutation_id: MutationId = None,
) -> User:
    if mutation_id and not register_mutation(transaction, user.id, mutation_id):
        raise MutationReplayedError
    transaction.runtime.get_hooks(UsageLimiter).watch_session(transaction.session)
    return user


MutatingUser = Annotated[User, Depends(record_mutation)]
"""The caller of a route that the app's write queue may replay. Such a route responds with 204."""


async def authenticate_device(
    request: Request, runtime: CurrentRuntime, bearer: BearerCredentials
) -> DeviceSession:
    """Unlike `CurrentDeviceSession`, this ends its transaction, for a route that begins its own."""
    async with open_transaction(request, runtime) as transaction:
        return await run_in_threadpool(get_device_session, transaction, bearer)


async def acquire_language_slot(
    request: Request, device_session: Annotated[DeviceSession, Depends(authenticate_device)]
) -> AsyncIterator[User]:
    async with acquire_work_slot(request, device_session.owner_id, WorkKind.LANGUAGE):
        yield device_session.owner


async def acquire_file_slot(
    request: Request, device_session: Annotated[DeviceSession, Depends(authenticate_device)]
) -> AsyncIterator[User]:
    async with acquire_work_slot(request, device_session.owner_id, WorkKind.FILE):
        yield device_session.owner


LanguageWorkUser = Annotated[User, Depends(acquire_language_slot, scope="function")]
"""The caller of a route that analyses text. Such a route computes outside any transaction."""
FileWorkUser = Annotated[User, Depends(acquire_file_slot, scope="function")]
"""The caller of a route that decodes or renders a file. Such a route computes outside any transaction."""
