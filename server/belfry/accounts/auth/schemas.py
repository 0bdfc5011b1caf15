import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from belfry.accounts.schemas import UserRecord
from belfry.channels.addresses import Address, RegionCode
from belfry.core.schemas import Name, RequestSchema, ResponseSchema


def _remove_separators(code: str) -> str:
    return re.sub(r"[^0-9]", "", code)


Code = Annotated[
    str, StringConstraints(pattern=r"^ *([0-9][ -]*){6}$", max_length=20), AfterValidator(_remove_separators)
]


class CodeRequest(RequestSchema):
    region: RegionCode | None = None
    address: Address


class CodeRequestResponse(BaseModel):
    address: str
    requires_account: bool = Field(
        description="The day's budget for codes is used up, so one was sent only if `address` has an account."
    )


class CodeSubmission(CodeRequest):
    code: Code


class SignInRequest(CodeSubmission):
    device_name: Name = "Phone"


class SignInResponse(BaseModel):
    token: str
    user: UserRecord


class DeviceSessionRecord(ResponseSchema):
    id: UUID
    device_name: str
    created_at: datetime
    last_used_at: datetime
    allows_notifications: bool | None
    scheduled_until: datetime | None


class DeviceSessionList(BaseModel):
    current: DeviceSessionRecord
    others: list[DeviceSessionRecord]
