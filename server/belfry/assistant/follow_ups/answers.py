"""Applies the answer to a question to the command that caused it."""

from belfry.ai.schemas import MAX_MESSAGE_LENGTH
from belfry.ai.text import Span, split_words
from belfry.assistant.commands import Command
from belfry.assistant.parsing.unused_words import KEEP_ANSWER, KEEP_IN_MESSAGE_ANSWER, OMIT_ANSWER
from belfry.assistant.schemas import AssistantQuestion

MAX_REPLACEMENT_WORD_COUNT = 2


def can_replace_words(question: AssistantQuestion, message: str) -> bool:
    """Return whether `message` answers `question` although it is also a command, as "call Ana" is."""
    return question.detail in ("title", "amount") or len(message.split()) <= MAX_REPLACEMENT_WORD_COUNT


def _expand_short_answer(question: AssistantQuestion, answer: str) -> str:
    """Read a typed "keep it" as the offered answer that has those words."""
    matches = [
        offered for offered in question.answers if set(split_words(answer)) <= set(split_words(offered))
    ]
    return matches[0] if len(matches) == 1 else answer


def _settle_unused_words(command: Command, span: Span, answer: str) -> Command:
    """Any answer other than keeping or omitting the words at `span` replaces them."""
    before, words, after = command.text[: span[0]], command.text[slice(*span)], command.text[span[1] :]
    if answer in (KEEP_ANSWER, KEEP_IN_MESSAGE_ANSWER):
        return command.append_answer("unused_words", words)
    replacement = "" if answer == OMIT_ANSWER else answer
    text = f"{before.rstrip()} {replacement}".strip() + after
    return command.model_copy(update={"text": text[:MAX_MESSAGE_LENGTH].strip() or command.text})


def apply_answer(question: AssistantQuestion, answer: str) -> list[Command]:
    command, *waiting_commands = question.commands
    if question.span:
        start, end = question.span
        answer = _expand_short_answer(question, answer)
        # Words in place of a team's "except Dad" would become the start of the alert's text.
        if question.detail != "team" or answer == OMIT_ANSWER:
            command = _settle_unused_words(command, (start, end), answer)
    else:
        command = command.set_answer(question.detail, answer)
    return [command, *waiting_commands]
