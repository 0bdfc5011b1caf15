"""Matches the names in a message to the user's contacts, teams, spaces and categories."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from belfry.ai.context import NamedRecord
from belfry.ai.text import Span, split_keywords, split_words

RecordT = TypeVar("RecordT", bound=NamedRecord)


@dataclass(frozen=True)
class NameMatch(Generic[RecordT]):
    span: Span
    records: list[RecordT]
    """Several if the name is ambiguous."""


def match_name(name: str, records: Sequence[RecordT]) -> list[RecordT]:
    """Return the records called `name`, or else those whose name contains it: "the flat" is "Flat 4B"."""
    keywords = split_keywords(name)
    exact_matches = [
        record
        for record in records
        if record.name == name or split_words(record.name) == split_words(name) != []
    ]
    if exact_matches or not keywords:
        return exact_matches
    partial_matches = [record for record in records if keywords <= split_keywords(record.name)]
    return [
        record for record in partial_matches if keywords == split_keywords(record.name)
    ] or partial_matches


def find_mentioned_records(text: str, records: Sequence[RecordT]) -> list[RecordT]:
    """Return the records that have the most words of their name in `text`."""
    keywords = split_keywords(text)
    counts = [len(keywords & split_keywords(record.name)) for record in records]
    best_count = max(counts, default=0)
    return [record for record, count in zip(records, counts, strict=True) if count == best_count > 0]


def match_leading_name(text: str, records: Sequence[RecordT]) -> tuple[list[RecordT], int]:
    """Return the records that the longest prefix of `text` names, and the length of that prefix."""
    prefix = re.match(r"(?:[\w'.&-]+ ?){0,6}", text)
    words = list(re.finditer(r"[\w'-]+", prefix[0] if prefix else ""))
    for word in reversed(words):
        last_word = set(split_words(word[0]))
        matches = match_name(text[: word.end()], records)
        if matches and (split_keywords(word[0]) or last_word <= set(split_words(matches[0].name)[-1:])):
            return matches, word.end()
    return [], 0


def find_names(text: str, records: Sequence[RecordT]) -> list[NameMatch[RecordT]]:
    """Return each run of words in `text` that names a record, with its possessive ending if it has one."""
    keywords = frozenset().union(*(split_keywords(record.name) for record in records))
    names: list[NameMatch[RecordT]] = []
    for word in re.finditer(r"\w[\w'-]*", text):
        if split_keywords(word[0]) & keywords and not (names and word.start() < names[-1].span[1]):
            matches, length = match_leading_name(text[word.start() :], records)
            if matches:
                names.append(NameMatch((word.start(), word.start() + length), matches))
    return names
