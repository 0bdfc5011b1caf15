from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from belfry.core.schemas import RequestSchema, ResponseSchema


class ExportFormat(StrEnum):
    PDF = "pdf"
    XLSX = "xlsx"


class ExportCreate(RequestSchema):
    space_id: UUID
    month: str = Field(pattern=r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$")
    format: ExportFormat


class ExportRecord(ResponseSchema):
    url: str = Field(description="Relative to the API's base URL. It needs no session.")
    file_name: str
    media_type: str
    expires_at: datetime
