"""Applies the answer to a question to the command that caused it."""

from belfry.ai.schemas import MAX_MESSAGE_LENGTH
from belfry.ai.text import Span, split_words
from belfry.assistant.commands import Command
from belfry.assistant.parsing.unused_words import KEEP_ANSWER, OMIT_ANSWER
from belfry.assistant.schemas import AssistantQuestion


def _settle_unused_words(command: Command, span: Span, answer: str) -> Command:
    """Any answer other than keeping or omitting the words at `span` replaces them."""
    before, words, after = command.text[: span[0]], command.text[slice(*span)], command.text[span[1] :]
    if split_words(answer) == split_words(KEEP_ANSWER):
        return command.append_answer("unused_words", words)
    replacement = "" if split_words(answer) == split_words(OMIT_ANSWER) else answer
    text = " ".join(filter(None, [before.rstrip(), replacement, after.lstrip()]))
    return command.model_copy(update={"text": text[:MAX_MESSAGE_LENGTH] or command.text})


def apply_answer(question: AssistantQuestion, answer: str) -> list[Command]:
    command, *waiting_commands = question.commands
    if question.span:
        command = _settle_unused_words(command, (question.span[0], question.span[1]), answer)
    elif question.detail == "recipient":
        command = command.append_answer("recipient", answer)
    else:
        command = command.set_answer(question.detail, answer)
    return [command, *waiting_commands]
