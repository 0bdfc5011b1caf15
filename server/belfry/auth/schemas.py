import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, StringConstraints

from belfry.accounts.schemas import UserRecord
from belfry.channels.addresses import Address, RegionCode
from belfry.schemas import Name, RequestSchema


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


class CodeSubmission(CodeRequest):
    code: Code


class SignInRequest(CodeSubmission):
    device_name: Name = "Phone"


class SignInResponse(BaseModel):
    token: str
    user: UserRecord
