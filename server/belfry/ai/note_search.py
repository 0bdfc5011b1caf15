"""Ranks notes by the meaning of their best line and by keywords. Storage is the caller's concern."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

import numpy as np

from belfry.ai.embeddings.encoder import DIMENSION_COUNT, SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray
from belfry.ai.search.gibberish import is_gibberish
from belfry.ai.search.keywords import compile_corrected_terms, compile_term, score_keywords, split_terms
from belfry.ai.search.note_embeddings import (
    MAX_LINE_COUNT,
    compute_similarities,
    read_vectors,
    score_meanings,
    split_lines,
)
from belfry.ai.search.topics import embed_topics, has_latin_letter
from belfry.ai.text import fold_text

KEYWORD_WEIGHT = 0.5
MIN_SCORE = 0.29
MIN_CONFIDENT_SCORE = 0.45
# The lowest rank for a weak match and for a confident one. A note with every term matches at any rank.
MAX_WEAK_RANK = 5
MAX_CONFIDENT_RANK = 10
MAX_RANK_WITH_LINE = 50


@dataclass(frozen=True, slots=True)
class SearchableNote:
    id: UUID
    text: str
    """The title, the body and the checklist items, joined by newlines."""
    embedding: bytes | None
    """The result of `embed_note`. If it is None or was made from another text, only keywords match."""


@dataclass(frozen=True, slots=True)
class NoteMatch:
    note_id: UUID
    line: str
    """Empty after `MAX_RANK_WITH_LINE`, which bounds the time of a search."""
    is_confident: bool
    """False for a score that unrelated notes reach too."""


def _find_best_line(
    note: SearchableNote, query_vector: FloatArray, patterns: Sequence[re.Pattern[str]]
) -> str:
    lines = split_lines(note.text)
    scores = KEYWORD_WEIGHT * score_keywords([fold_text(line) for line in lines], patterns)
    line_vectors = read_vectors(note.text, note.embedding)[: min(len(lines), MAX_LINE_COUNT)]
    scores[: len(line_vectors)] += compute_similarities(line_vectors, query_vector)
    return lines[scores.argmax()]


def _embed_query(encoder: SentenceEncoder, query: str) -> FloatArray:
    """Gibberish and other scripts get a zero vector, so that they match by keyword only."""
    if not has_latin_letter(query) or is_gibberish(encoder, query):
        return np.zeros(DIMENSION_COUNT, dtype=np.float32)
    return embed_topics(encoder, [query]).ravel()


def _combine_scores(meaning_scores: FloatArray, keyword_scores: FloatArray) -> FloatArray:
    """The square gives little weight to a note that has only some of the terms."""
    return meaning_scores + np.float32(KEYWORD_WEIGHT) * keyword_scores**2


def search_notes(encoder: SentenceEncoder, query: str, notes: Sequence[SearchableNote]) -> list[NoteMatch]:
    """Return the notes that match `query`, best first."""
    terms = split_terms(query)
    if not terms or not notes:
        return []
    query_vector = _embed_query(encoder, query)
    meaning_scores = score_meanings([read_vectors(note.text, note.embedding) for note in notes], query_vector)
    texts = [fold_text(note.text) for note in notes]
    patterns = [compile_term(term) for term in terms]
    keyword_scores = score_keywords(texts, patterns)
    scores = _combine_scores(meaning_scores, keyword_scores)
    is_confident = scores >= MIN_CONFIDENT_SCORE
    if not is_confident.any():
        # Correction is a fallback, because it also turns correct words into others: "horse" into "house".
        patterns = compile_corrected_terms(terms, texts)
        scores = _combine_scores(meaning_scores, score_keywords(texts, patterns))

    max_ranks = np.select(
        [np.isclose(keyword_scores, 1), is_confident, scores >= MIN_SCORE],
        [len(notes), MAX_CONFIDENT_RANK, MAX_WEAK_RANK],
    )
    ranking = np.argsort(-scores, kind="stable").tolist()
    return [
        NoteMatch(
            notes[index].id,
            _find_best_line(notes[index], query_vector, patterns) if rank <= MAX_RANK_WITH_LINE else "",
            bool(is_confident[index]),
        )
        for rank, index in enumerate(ranking, start=1)
        if rank <= max_ranks[index]
    ]
