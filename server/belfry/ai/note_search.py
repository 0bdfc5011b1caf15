"""Ranks notes by the meaning of their best line and by keywords. Storage is the caller's concern."""

import math
import re
import zlib
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import numpy as np

from belfry.ai.embeddings.encoder import DIMENSION_COUNT, SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray
from belfry.ai.text import STOP_WORDS, fold_text, remove_plural_ending

MAX_LINE_COUNT = 200
MAX_QUERY_TERM_COUNT = 8
MAX_RESULT_COUNT = 50
MAX_MEANING_RESULT_COUNT = 10
CHECKSUM_SIZE = 4
# The components of the encoder's unit vectors stay below 0.125, which this maps to a signed byte.
QUANTIZATION_SCALE = 1000
KEYWORD_WEIGHT = 0.5
# The encoder was trained on sentences, and represents a single word better within a phrase.
QUERY_PREFIXES = ["", "my ", "notes about "]
# A query is unrelated unless one note reaches MIN_BEST_SCORE. Weaker matches are then listed after it.
MIN_BEST_SCORE = 0.24
MIN_SCORE = 0.19
MAX_SCORE_GAP = 0.2
TOPICLESS_WORD_GROUPS = [
    "thing matter point case part form fact side item piece sort area level order result example",
    "general usual certain whole various common simple recent early large small similar local special",
    "make take keep turn bring seem hold become include provide remain appear continue follow",
    "xqz brv klmn wprt zzyx aeiou qwop fjdk vunt glarb snee oxlu trm iddy",
]
LINE_BREAK_PATTERN = re.compile(r"\n|(?<=\w{3}[.!?]) +(?=[A-Z])")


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
    score: float


def _split_lines(text: str) -> list[str]:
    return [line.strip() for line in LINE_BREAK_PATTERN.split(text) if line.strip()]


def _compute_checksum(text: str) -> bytes:
    return zlib.crc32(text.encode()).to_bytes(CHECKSUM_SIZE)


def embed_note(encoder: SentenceEncoder, text: str) -> bytes:
    """Return the checksum of `text`, one 8-bit vector per line, and one for the whole of several lines."""
    lines = _split_lines(text)[:MAX_LINE_COUNT]
    passages = [*lines, " ".join(lines)] if len(lines) > 1 else lines
    vectors = encoder.embed_texts([passage.lower() for passage in passages]) * QUANTIZATION_SCALE
    if lines:
        # The first line is usually a title of a word or two, which is ambiguous without the rest.
        vectors[0] = (vectors[0] + vectors[-1]) / 2
    return _compute_checksum(text) + vectors.round().clip(-127, 127).astype(np.int8).tobytes()


@cache
def _compute_topicless_basis(encoder: SentenceEncoder) -> FloatArray:
    means = [encoder.embed_texts(words.split()).mean(axis=0) for words in TOPICLESS_WORD_GROUPS]
    return np.linalg.qr(np.transpose(means)).Q.astype(np.float32)


def _embed_query(encoder: SentenceEncoder, query: str) -> FloatArray:
    """Project out what all short texts share; otherwise any query is similar to every short title."""
    vector: FloatArray = encoder.embed_texts([prefix + query.lower() for prefix in QUERY_PREFIXES]).mean(
        axis=0
    )
    basis = _compute_topicless_basis(encoder)
    return vector - basis @ (vector @ basis)


def _compute_similarities(note: SearchableNote, query_vector: FloatArray) -> FloatArray:
    if not note.embedding or not note.embedding.startswith(_compute_checksum(note.text)):
        return np.zeros(0, dtype=np.float32)
    vectors = np.frombuffer(note.embedding, dtype=np.int8, offset=CHECKSUM_SIZE).reshape(-1, DIMENSION_COUNT)
    return vectors.astype(np.float32) @ query_vector


def _compile_terms(query: str) -> list[re.Pattern[str]]:
    """Each term matches the start of a word, without the query's plural ending."""
    words = list(dict.fromkeys(re.findall(r"\w+", fold_text(query))))
    terms = [word for word in words if word not in STOP_WORDS] or words
    stems = [remove_plural_ending(term) for term in terms[:MAX_QUERY_TERM_COUNT]]
    # The lookbehind follows the literal so that `re` can scan for the literal first.
    return [
        re.compile(
            rf"{stem}(?<![a-z0-9]{stem})" + (r"(?=s?\b|\d)" if len(stem) <= 3 and stem.isascii() else "")
        )
        for stem in stems
    ]


def _score_keywords(texts: Sequence[str], terms: Sequence[re.Pattern[str]]) -> FloatArray:
    """Return each text's share of `terms`, weighted by inverse document frequency."""
    folded_texts = [fold_text(text) for text in texts]
    scores = np.zeros(len(texts), dtype=np.float32)
    total_weight = 0.0
    for term in terms:
        hits = np.array([term.search(text) is not None for text in folded_texts])
        weight = math.log(1 + len(texts) / max(1, hits.sum()))
        scores += weight * hits
        total_weight += weight
    return scores / np.float32(total_weight or 1)


def _find_best_line(note: SearchableNote, similarities: FloatArray, terms: Sequence[re.Pattern[str]]) -> str:
    lines = _split_lines(note.text)
    scores = KEYWORD_WEIGHT * _score_keywords(lines, terms)
    line_similarities = similarities[: min(len(lines), MAX_LINE_COUNT)]
    scores[: len(line_similarities)] += line_similarities
    return lines[scores.argmax()]


def search_notes(encoder: SentenceEncoder, query: str, notes: Sequence[SearchableNote]) -> list[NoteMatch]:
    """Return the notes that match `query`, best first. An unrelated query returns none."""
    terms = _compile_terms(query)
    if not terms or not notes:
        return []
    query_vector = _embed_query(encoder, query) / np.float32(QUANTIZATION_SCALE)
    similarities = [_compute_similarities(note, query_vector) for note in notes]
    meaning_scores = np.array([row.max(initial=0) for row in similarities])
    keyword_scores = _score_keywords([note.text for note in notes], terms)
    scores = meaning_scores + KEYWORD_WEIGHT * keyword_scores**2

    min_score = max(MIN_SCORE, meaning_scores.max() - MAX_SCORE_GAP)
    ranking = np.argsort(-scores, kind="stable")
    is_match = (scores >= min_score) & (scores.max() >= MIN_BEST_SCORE)
    is_match[ranking[MAX_MEANING_RESULT_COUNT:]] = False
    is_match |= np.isclose(keyword_scores, 1)
    indexes = ranking[is_match[ranking]][:MAX_RESULT_COUNT].tolist()
    return [
        NoteMatch(
            notes[index].id, _find_best_line(notes[index], similarities[index], terms), float(scores[index])
        )
        for index in indexes
    ]
