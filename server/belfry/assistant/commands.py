"""One request within a message, and the ways in which interpreting it can stop."""

from collections.abc import Iterable
from enum import StrEnum
from typing import Literal

from belfry.ai.schemas import MAX_MESSAGE_LENGTH, Message
from belfry.ai.text import Span
from belfry.core.schemas import RequestSchema

MAX_ANSWER_COUNT = 6

Detail = Literal[
    "intent",
    "title",
    "time",
    "time_of_day",
    "recipient",
    "amount",
    "space",
    "team",
    "content",
    "record",
    "category",
    "topic",
    "unused_words",
]


class Intent(StrEnum):
    CREATE_REMINDER = "create_reminder"
    CREATE_TASK = "create_task"
    CREATE_EVENT = "create_event"
    CREATE_NOTE = "create_note"
    CREATE_HABIT = "create_habit"
    ADD_EXPENSE = "add_expense"
    ADD_BILL = "add_bill"
    SET_BUDGET = "set_budget"
    DRAFT_TEAM_ALERT = "draft_team_alert"
    CHANGE_RECORD = "change_record"
    QUERY = "query"
    UNSUPPORTED = "unsupported"


class Command(RequestSchema):
    text: Message
    answers: dict[Detail, Message]
    """The user's answers to the questions that were asked about `text`."""

    @property
    def end_span(self) -> Span:
        """Where an answer is inserted to continue `text`."""
        return len(self.text), len(self.text)

    def set_answer(self, detail: Detail, answer: str) -> "Command":
        return self.model_copy(update={"answers": self.answers | {detail: answer[-MAX_MESSAGE_LENGTH:]}})

    def append_answer(self, detail: Detail, answer: str) -> "Command":
        """For a `detail` that can be asked about several times, such as each of two unused phrases."""
        return self.set_answer(detail, "\n".join([*self.list_answers(detail), answer]))

    def list_answers(self, detail: Detail) -> list[str]:
        return self.answers.get(detail, "").splitlines()


class MissingDetailError(Exception):
    """The command needs an answer to `question` before it can become a card."""

    def __init__(
        self, detail: Detail, question: str, answers: Iterable[str] = (), span: Span | None = None
    ) -> None:
        super().__init__(f"command lacks detail={detail}")
        self.detail = detail
        self.question = question
        self.span = span
        self.answers = list(dict.fromkeys(answers))[:MAX_ANSWER_COUNT]


class UnsupportedCommandError(Exception):
    """The command cannot become a card. `explanation` is shown to the user."""

    def __init__(self, explanation: str) -> None:
        super().__init__(explanation)
        self.explanation = explanation


def build_task_offer(explanation: str) -> MissingDetailError:
    """For an instruction that Belfry cannot carry out, but that the user may mean to do."""
    return MissingDetailError(
        "intent",
        f"{explanation} Is it something for you to do?",
        ["Add a task", "Add a reminder"],
    )
