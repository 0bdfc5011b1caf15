"""Reads who a reminder is for: "me", "Dad", "me and Ana"."""

from dataclasses import dataclass, field
from difflib import get_close_matches

from belfry.ai.names import match_leading_name, match_name
from belfry.ai.text import LIST_SEPARATOR_PATTERN, compile_words
from belfry.assistant.commands import MissingDetailError
from belfry.assistant.context import KnownContact, UserContext

OWNER_PATTERN = compile_words("(?:just )?(?:me|myself|us)")
UNKNOWN_NAME_PATTERN = compile_words(
    r"(?!(?:to|about|that|of|at|on|in|by|every|each|tomorrow|today|tonight|please|then|i)\b)(?:(?:my|the"
    r"|our) )?[^\W\d][\w'-]*"
)


@dataclass
class Recipients:
    contacts: list[KnownContact] = field(default_factory=list)
    names_owner: bool = False
    text_length: int = 0

    @property
    def includes_owner(self) -> bool:
        return self.names_owner or not self.contacts


def _choose_contact(
    name: str, matches: list[KnownContact], answers: list[str], context: UserContext
) -> KnownContact | None:
    """Settle an unknown or ambiguous `name` with the next of `answers` that fits. None means the owner."""
    while answers:
        answer = answers.pop(0)
        if OWNER_PATTERN.fullmatch(answer):
            return None
        if len(chosen := match_name(answer, matches) or match_name(answer, context.contacts)) == 1:
            return chosen[0]
    if matches:
        raise MissingDetailError(
            "recipient", f"Which {name.title()} do you mean?", [contact.name for contact in matches]
        )
    similar_names = get_close_matches(name.title(), [contact.name for contact in context.contacts], cutoff=0)
    raise MissingDetailError(
        "recipient", f"I can't find “{name}” in your contacts. Who is this for?", [*similar_names, "Me"]
    )


def read_recipients(text: str, answer_lines: str, context: UserContext) -> Recipients:
    """Read the list of people at the start of `text`. `answer_lines` has one answer per unclear name."""
    recipients = Recipients()
    answers = answer_lines.splitlines()
    offset = 0
    while True:
        matches, length = match_leading_name(text[offset:], context.contacts)
        if owner := OWNER_PATTERN.match(text, offset):
            contact, length = None, len(owner[0])
        elif len(matches) == 1:
            contact = matches[0]
        elif matches:
            contact = _choose_contact(text[offset : offset + length], matches, answers, context)
        elif (unknown := UNKNOWN_NAME_PATTERN.match(text, offset)) and not text[:offset].rstrip().endswith(
            ","
        ):
            contact, length = _choose_contact(unknown[0], [], answers, context), len(unknown[0])
        else:
            return recipients

        recipients.names_owner |= contact is None
        if contact and contact not in recipients.contacts:
            recipients.contacts.append(contact)
        recipients.text_length = offset + length
        separator = LIST_SEPARATOR_PATTERN.match(text, recipients.text_length)
        if separator is None:
            return recipients
        offset = separator.end()
