"""Collects the outcome of each command and words the assistant's reply."""

from dataclasses import dataclass, field
from uuid import UUID

from belfry.assistant.cards import Card
from belfry.assistant.commands import Command, Intent, MissingDetailError
from belfry.assistant.queries import Query
from belfry.assistant.schemas import AssistantQuestion, AssistantReply

CAPABILITIES = "I can help with your reminders, plans, notes, money and team alerts."
EXAMPLE_MESSAGES = [
    "Remind me at 6 to pay rent",
    "Spent 12.50 on lunch",
    "Dentist on Tuesday at 3pm",
    "What's on tomorrow?",
]


@dataclass
class ReplyBuilder:
    sentences: list[str] = field(default_factory=list)
    intents: list[Intent] = field(default_factory=list)
    cards: list[Card] = field(default_factory=list)
    queries: list[Query] = field(default_factory=list)
    question: AssistantQuestion | None = None
    amended_card: Card | None = None
    dismissed_card_id: UUID | None = None

    def add_unfinished_command(self, command: Command, error: MissingDetailError) -> None:
        """One question is asked at a time. Later commands wait in it for their turn."""
        if self.question:
            self.question.commands.append(command)
        else:
            self.question = AssistantQuestion(
                text=error.question,
                answers=error.answers,
                detail=error.detail,
                span=list(error.span) if error.span else None,
                commands=[command],
            )

    def build_reply(self) -> AssistantReply:
        return AssistantReply(
            text=" ".join(dict.fromkeys(self.sentences)),
            intents=self.intents,
            cards=[self.amended_card] if self.amended_card else self.cards,
            queries=self.queries,
            question=self.question,
            examples=EXAMPLE_MESSAGES if Intent.UNSUPPORTED in self.intents and not self.question else [],
            dismissed_card_id=self.dismissed_card_id,
        )
