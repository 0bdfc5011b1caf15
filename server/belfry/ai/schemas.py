from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.core.schemas import Line, Name, RequestSchema, ResponseSchema, TimeZoneName

Tone = Literal["friendly", "formal", "urgent"]

MAX_MESSAGE_LENGTH = 500
MAX_PROMPT_LENGTH = 400

Message = Annotated[Line, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class LocalizedRequest(RequestSchema):
    locale: str = Field(
        pattern=r"^[A-Za-z0-9_-]{2,35}$", description="The phone's BCP 47 tag, such as en-GB."
    )
    time_zone: TimeZoneName


class TitleTimeRequest(LocalizedRequest):
    title: Message


class TitleTime(ResponseSchema):
    title: str = Field(description="The title without its date phrase.")
    due_at: datetime
    end_at: datetime | None
    has_time: bool
    repeat_rule: str | None


class TitleTimeResponse(ResponseSchema):
    proposal: TitleTime | None


class CategoryRequest(RequestSchema):
    space_id: UUID
    note: Message


class CategoryProposal(ResponseSchema):
    category_id: UUID
    confidence: float
    source: Literal["history", "meaning"]


class CategoryResponse(ResponseSchema):
    proposal: CategoryProposal | None


class AlertDraftRequest(RequestSchema):
    team_name: Name
    prompt: Annotated[Line, StringConstraints(min_length=1, max_length=MAX_PROMPT_LENGTH)]


class AlertDrafts(ResponseSchema):
    friendly: str
    formal: str
    urgent: str

    def get_message(self, tone: Tone) -> str:
        return {"friendly": self.friendly, "formal": self.formal, "urgent": self.urgent}[tone]
