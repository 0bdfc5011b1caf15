"""Separates what a question is about from the words that frame it."""

import re
from collections.abc import Sequence

from belfry.ai.text import Span, split_keywords
from belfry.assistant.changes.matching import Reference, list_words
from belfry.assistant.context import SavedRecord
from belfry.assistant.parsing.harmless_words import QUESTION_WORDS
from belfry.assistant.parsing.state import ParseState
from belfry.assistant.parsing.vocabulary import WORD_PATTERN


def _find_subject_words(text: str, span: Span) -> list[re.Match[str]]:
    return [word for word in WORD_PATTERN.finditer(text, *span) if split_keywords(word[0]) - QUESTION_WORDS]


def claim_subject(state: ParseState, span: Span | None = None) -> str:
    """Claim and return the words within `span` that are not part of the question's frame."""
    words = _find_subject_words(state.remainder, span or (0, len(state.remainder)))
    state.claim_spans(word.span() for word in words)
    return " ".join(word[0] for word in words)


def find_subject_records(
    state: ParseState, records: Sequence[SavedRecord]
) -> tuple[list[SavedRecord], set[str]]:
    """Return the records that the unclaimed subject names, and the subject's stems."""
    words = _find_subject_words(state.remainder, (0, len(state.remainder)))
    reference = Reference(" ".join(word[0] for word in words), records, state.context)
    return reference.find_matches() if reference.required_stems else [], reference.stems


def claim_search_text(state: ParseState, records: Sequence[SavedRecord]) -> str | None:
    """The app searches literally, so a subject that names a record is spelled as that record spells it."""
    matches, stems = find_subject_records(state, records)
    subject = re.sub(r"'s\b", "", claim_subject(state))
    name = matches[0].name if matches else ""
    if len(matches) == 1:
        stems |= {word.stem for word in list_words(state.command.text) if word.kind}
    return (
        " ".join(name[slice(*word.span)] for word in list_words(name) if word.stem in stems)
        or subject
        or None
    )
