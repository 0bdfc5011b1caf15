"""Collects the outcome of each command and words the assistant's reply."""

from dataclasses import dataclass, field
from uuid import UUID

from belfry.ai.dates.vocabulary import NUMBER_WORDS
from belfry.assistant.cards import Card
from belfry.assistant.commands import Command, Intent, MissingDetailError
from belfry.assistant.queries import Query
from belfry.assistant.schemas import AssistantQuestion, AssistantReply

CAPABILITIES = (
    "I can add reminders, tasks, events, habits, notes, expenses, bills and budgets, change your plans, "
    "draft team alerts, and answer questions about your plans and money."
)
EXAMPLE_MESSAGES = [
    "Remind me to pay rent on the 1st by text, then call",
    "Spent 12.50 on lunch",
    "Dentist on Tuesday at 3pm",
    "What's on tomorrow?",
]


def _introduce_cards(card_count: int) -> str:
    if card_count == 1:
        return "Here it is, ready to confirm."
    count_text = NUMBER_WORDS[card_count - 1] if card_count <= len(NUMBER_WORDS) else card_count
    return f"Here are {count_text} things to confirm."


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
        introduction = [_introduce_cards(len(self.cards))] if self.cards else []
        return AssistantReply(
            text=" ".join(dict.fromkeys(introduction + self.sentences)),
            intents=self.intents,
            cards=[self.amended_card] if self.amended_card else self.cards,
            queries=self.queries,
            question=self.question,
            examples=EXAMPLE_MESSAGES if Intent.UNSUPPORTED in self.intents and not self.question else [],
            dismissed_card_id=self.dismissed_card_id,
        )
