from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from belfry.accounts.models import User
from belfry.auth.models import DeviceSession
from belfry.auth.sessions import authenticate_token
from belfry.dependencies import RequestTransaction
from belfry.errors import UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_device_session(transaction: RequestTransaction, bearer: BearerCredentials) -> DeviceSession:
    if bearer is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authenticate_token(transaction, bearer.credentials)


CurrentDeviceSession = Annotated[DeviceSession, Depends(get_device_session)]


async def get_current_user(device_session: CurrentDeviceSession) -> User:
    return device_session.owner


CurrentUser = Annotated[User, Depends(get_current_user)]
