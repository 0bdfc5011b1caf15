from enum import StrEnum
from uuid import UUID

from pydantic import Field

from belfry.core.schemas import RequestSchema


class ExportFormat(StrEnum):
    PDF = "pdf"
    XLSX = "xlsx"


class ExportCreate(RequestSchema):
    space_id: UUID
    month: str = Field(pattern=r"^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$")
    format: ExportFormat
