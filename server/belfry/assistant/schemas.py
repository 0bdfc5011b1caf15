from uuid import UUID

from pydantic import Field

from belfry.ai.schemas import LocalizedRequest, Message
from belfry.assistant.cards import Card
from belfry.assistant.commands import Command, Detail, Intent
from belfry.assistant.queries import Query
from belfry.core.schemas import RequestSchema, ResponseSchema

MAX_COMMAND_COUNT = 8


class AssistantQuestion(RequestSchema):
    text: str
    answers: list[str] = Field(description="To answer, send one of these or typed text as `message`.")
    detail: Detail
    span: list[int] | None = Field(
        default=None,
        min_length=2,
        max_length=2,
        description="The start and end of the words in the first command that the answer replaces.",
    )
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
    previous_query: Query | None = Field(default=None, description="The previous reply's last query.")


class AssistantReply(ResponseSchema):
    text: str = Field(description="Shown first. Empty when the cards, queries or question say everything.")
    intents: list[Intent] = Field(description="What the message was understood to ask for, in order.")
    cards: list[Card] = Field(description="A card with the id of `open_card` replaces it.")
    queries: list[Query]
    question: AssistantQuestion | None
    examples: list[str] = Field(description="Messages to offer after one that is not supported.")
    dismissed_card_id: UUID | None = Field(description="The id of `open_card`, if the message discards it.")
