from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from belfry.ai.assistant.cards import Card, Tone
from belfry.ai.assistant.commands import Command, Detail, Intent, Message
from belfry.ai.assistant.queries import Query
from belfry.schemas import Line, Name, RequestSchema, ResponseSchema, TimeZoneName

MAX_COMMAND_COUNT = 8
MAX_PROMPT_LENGTH = 400


class LocalizedRequest(RequestSchema):
    locale: str = Field(
        pattern=r"^[A-Za-z0-9_-]{2,35}$", description="The phone's BCP 47 tag, such as en-GB."
    )
    time_zone: TimeZoneName


class AssistantQuestion(RequestSchema):
    text: str
    answers: list[str] = Field(description="To answer, send one of these or typed text as `message`.")
    detail: Detail
    commands: list[Command] = Field(
        min_length=1,
        max_length=MAX_COMMAND_COUNT,
        description="Unfinished commands. The question is about the first.",
    )


class AssistantRequest(LocalizedRequest):
    message: Message
    open_card: Card | None = Field(default=None, description="The latest card that is still unconfirmed.")
    open_question: AssistantQuestion | None = Field(
        default=None, description="The previous reply's question."
    )


class AssistantReply(ResponseSchema):
    text: str = Field(description="Shown first. Empty when the question or the query results say everything.")
    intents: list[Intent] = Field(description="What the message was understood to ask for, in order.")
    cards: list[Card] = Field(description="A card with the id of `open_card` replaces it.")
    queries: list[Query]
    question: AssistantQuestion | None
    examples: list[str] = Field(description="Messages to offer after one that is not supported.")
    dismissed_card_id: UUID | None = Field(description='The id of `open_card` after "never mind".')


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


class AlertDraftRequest(LocalizedRequest):
    team_name: Name
    prompt: Annotated[Line, StringConstraints(min_length=1, max_length=MAX_PROMPT_LENGTH)]


class AlertDrafts(ResponseSchema):
    friendly: str
    formal: str
    urgent: str

    def get_message(self, tone: Tone) -> str:
        return {"friendly": self.friendly, "formal": self.formal, "urgent": self.urgent}[tone]
