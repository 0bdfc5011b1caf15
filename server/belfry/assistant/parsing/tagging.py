"""Replaces the user's own names by a tag, so that a fixed pattern can say where a name goes."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic

from belfry.ai.names import NameMatch, RecordT, find_names
from belfry.ai.text import Span

NAME_TAG = "\N{LATIN LETTER BILABIAL CLICK}"
NAME = rf"{NAME_TAG}+\b"
OWNER = r"(?:me|myself|i)\b(?!')"
PERSON = rf"(?:(?:(?:my|our) )?(?:(?:sister|brother|friend|wife|husband|client) )?{NAME}(?!')|{OWNER})"
PERSON_SEPARATOR = r"(?:,? and (?:also )?|, ?| ?[&+] ?| n )"
PEOPLE = (
    rf"(?:both |just |only )?{PERSON}(?:(?:{PERSON_SEPARATOR}| (?={NAME}(?: and| {NAME}))){PERSON}){{0,20}}"
    r"(?: both| only)?"
)


@dataclass(frozen=True)
class TaggedText(Generic[RecordT]):
    text: str
    """Offsets and possessive endings are preserved."""
    names: list[NameMatch[RecordT]]

    def list_names(self, span: Span) -> list[NameMatch[RecordT]]:
        return [name for name in self.names if span[0] <= name.span[0] < span[1]]


def tag_names(text: str, records: Sequence[RecordT]) -> TaggedText[RecordT]:
    names = []
    for name in find_names(text, records):
        start = name.span[0]
        end = start + len(text[slice(*name.span)].removesuffix("'s"))
        text = text[:start] + NAME_TAG * (end - start) + text[end:]
        names.append(NameMatch((start, end), name.records))
    return TaggedText(text, names)
