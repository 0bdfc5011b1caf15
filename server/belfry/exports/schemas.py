from datetime import datetime

from pydantic import Field

from belfry.core.schemas import ResponseSchema


class ExportRecord(ResponseSchema):
    url: str = Field(description="Relative to the API's base URL. It needs no session.")
    file_name: str
    media_type: str
    expires_at: datetime
