from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from belfry.accounts.auth.models import DeviceSession
from belfry.accounts.auth.sessions import authenticate_token
from belfry.accounts.models import User
from belfry.core.dependencies import RequestTransaction
from belfry.core.errors import UnauthorizedError
from belfry.sync.mutations import MutationReplayedError, register_mutation

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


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
    mutation_id: Annotated[UUID | None, Header(alias="Mutation-Id")] = None,
) -> User:
    if mutation_id and not register_mutation(transaction, user.id, mutation_id):
        raise MutationReplayedError
    return user


MutatingUser = Annotated[User, Depends(record_mutation)]
"""The caller of a route that the app's write queue may replay. Such a route responds with 204."""
