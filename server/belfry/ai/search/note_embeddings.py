"""A note's stored embedding: the checksum of its text, one 8-bit vector per line, and one for the whole."""

import re
import zlib
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from belfry.ai.embeddings.encoder import DIMENSION_COUNT, SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray, normalize_rows
from belfry.ai.search.topics import embed_topics, has_latin_letter

QuantizedVectors = NDArray[np.int8]

MAX_LINE_COUNT = 200
CHECKSUM_SIZE = 4
# The components of the unit vectors stay below 0.2, which this maps to a signed byte.
QUANTIZATION_SCALE = 635
CONTEXT_WORD_COUNT = 2
"""A short line is ambiguous, so the whole note is added to each line with the weight of this many words."""
LINE_BREAK_PATTERN = re.compile(r"\n|(?<=\w{3}[.!?]) +(?=[A-Z])")


def split_lines(text: str) -> list[str]:
    return [line.strip() for line in LINE_BREAK_PATTERN.split(text) if line.strip()]


def _compute_checksum(text: str) -> bytes:
    return zlib.crc32(text.encode()).to_bytes(CHECKSUM_SIZE)


def embed_note(encoder: SentenceEncoder, text: str) -> bytes:
    lines = split_lines(text)[:MAX_LINE_COUNT]
    passages = [*lines, " ".join(lines)] if len(lines) > 1 else lines
    vectors = embed_topics(encoder, passages)
    word_counts = np.array([len(passage.split()) for passage in passages], dtype=np.float32)
    vectors = normalize_rows(vectors * word_counts[:, np.newaxis] + vectors[-1:] * CONTEXT_WORD_COUNT)
    vectors[[not has_latin_letter(passage) for passage in passages]] = 0
    quantized_vectors = (vectors * QUANTIZATION_SCALE).round().clip(-127, 127).astype(np.int8)
    return _compute_checksum(text) + quantized_vectors.tobytes()


def read_vectors(text: str, embedding: bytes | None) -> QuantizedVectors:
    """Return the rows of `embedding`, or no rows if it is None or was made from another text."""
    if not embedding or not embedding.startswith(_compute_checksum(text)):
        return np.zeros((0, DIMENSION_COUNT), dtype=np.int8)
    return np.frombuffer(embedding, dtype=np.int8, offset=CHECKSUM_SIZE).reshape(-1, DIMENSION_COUNT)


def compute_similarities(vectors: QuantizedVectors, query_vector: FloatArray) -> FloatArray:
    # Unlike `@`, einsum makes no float copy of `vectors`.
    similarities: FloatArray = np.einsum("ij,j->i", vectors, query_vector / QUANTIZATION_SCALE)
    return similarities


def score_meanings(vectors_by_note: Sequence[QuantizedVectors], query_vector: FloatArray) -> FloatArray:
    """Return each note's highest similarity to `query_vector`, and at least 0."""
    similarities = compute_similarities(np.concatenate(vectors_by_note), query_vector)
    note_indexes = np.repeat(range(len(vectors_by_note)), [len(vectors) for vectors in vectors_by_note])
    scores = np.zeros(len(vectors_by_note), dtype=np.float32)
    np.maximum.at(scores, note_indexes, similarities)
    return scores
