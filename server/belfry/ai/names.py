"""Matches the names in a message to the user's contacts, teams, spaces and categories."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from belfry.ai.context import NamedRecord
from belfry.ai.text import Span, split_keywords, split_words

RecordT = TypeVar("RecordT", bound=NamedRecord)

NAME_END_PATTERN = re.compile(r"'s\b|\. | (?:and|&|to|for|with|on|at|in|is|or|about|that)\s", re.IGNORECASE)
RELATIVE_NAMES = [
    {"dad", "daddy", "father"},
    {"mum", "mom", "mam", "mummy", "mother"},
    {"grandma", "gran", "granny", "nan", "nana", "grandmother"},
    {"grandpa", "grandad", "granddad", "grandfather"},
]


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


def _match_name_at_start(text: str, records: Sequence[RecordT]) -> tuple[list[RecordT], int]:
    whole_matches = [
        record
        for record in records
        if text.lower().startswith(record.name.lower()) and not text[len(record.name) :][:1].isalnum()
    ]
    matches, length = match_leading_name(NAME_END_PATTERN.split(text)[0], records)
    longest = max(whole_matches, key=lambda record: len(record.name), default=None)
    return ([longest], len(longest.name)) if longest and len(longest.name) > length else (matches, length)


def _match_relative(word: str, records: Sequence[RecordT]) -> list[RecordT]:
    synonyms = next((names for names in RELATIVE_NAMES if word.lower() in names), set())
    return [record for record in records if synonyms and record.name.lower() in synonyms]


def find_names(text: str, records: Sequence[RecordT]) -> list[NameMatch[RecordT]]:
    """Return each run of words in `text` that names a record, with its possessive ending if it has one."""
    keywords = frozenset().union(*(split_keywords(record.name) for record in records))
    names: list[NameMatch[RecordT]] = []
    for word in re.finditer(r"\w+", text):
        if names and word.start() < names[-1].span[1]:
            continue
        matches, length = _match_relative(word[0], records), len(word[0])
        if split_keywords(word[0]) & keywords:
            matches, length = _match_name_at_start(text[word.start() :], records)
        if matches:
            end = word.start() + length
            names.append(NameMatch((word.start(), end + 2 if text.startswith("'s", end) else end), matches))
    return names
