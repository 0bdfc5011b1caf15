"""A text classifier that is fitted when it is first used, so that no weights are stored.

It is kernel ridge regression on one-hot labels. The kernel adds the similarity of two texts' sentence
embeddings to the TF-IDF cosine of their words and word pairs, which covers names that the encoder lacks.
"""

import math
import re
from collections import Counter, defaultdict
from itertools import pairwise
from pathlib import Path

import numpy as np

from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray, apply_softmax
from belfry.ai.text import split_stems

KERNEL_SHARPNESS = 1.5
TERM_KERNEL_WEIGHT = 0.5
RIDGE_PENALTY = 0.2
SOFTMAX_SCALE = 8


def read_examples(directory: Path) -> list[tuple[str, str]]:
    """Return (text, label) pairs from one `<label>.txt` per label, with one text per line."""
    paths = sorted(directory.glob("*.txt"))
    return [(line, path.stem) for path in paths for line in path.read_text(encoding="utf-8").splitlines()]


def _extract_terms(text: str) -> set[str]:
    stems = split_stems(re.sub(r"\d+(?:[.,:]\d+)*", "0", text))
    return {*stems, *map(" ".join, pairwise(["^", *stems]))}


class TextClassifier:
    def __init__(self, encoder: SentenceEncoder, examples: list[tuple[str, str]]) -> None:
        texts = [text.lower() for text, _ in examples]
        self._encoder = encoder
        self.labels = sorted({label for _, label in examples})
        self._vectors = encoder.embed_texts(texts)
        self._document_counts = Counter(term for text in texts for term in _extract_terms(text))
        self._postings: dict[str, dict[int, float]] = defaultdict(dict)
        for index, text in enumerate(texts):
            for term, weight in self._weigh_terms(text).items():
                self._postings[term][index] = weight

        targets = np.array(
            [[label == name for name in self.labels] for _, label in examples], dtype=np.float32
        )
        kernel = self._compute_kernel(texts, self._vectors) + RIDGE_PENALTY * np.eye(
            len(texts), dtype=np.float32
        )
        self._coefficients = np.linalg.solve(kernel, targets).astype(np.float32)

    def predict_probabilities(self, text: str) -> dict[str, float]:
        (similarities,) = self._compute_kernel([text], self._encoder.embed_texts([text.lower()]))
        probabilities = apply_softmax(SOFTMAX_SCALE * similarities @ self._coefficients)
        return dict(zip(self.labels, probabilities.tolist(), strict=True))

    def _weigh_terms(self, text: str) -> dict[str, float]:
        weights = {
            term: math.log(len(self._vectors) / (1 + self._document_counts[term]))
            for term in _extract_terms(text)
        }
        norm = math.hypot(*weights.values())
        return {term: weight / norm for term, weight in weights.items()}

    def _compute_kernel(self, texts: list[str], vectors: FloatArray) -> FloatArray:
        kernel: FloatArray = np.exp(KERNEL_SHARPNESS * (vectors @ self._vectors.T - 1))
        for row, text in zip(kernel, texts, strict=True):
            for term, weight in self._weigh_terms(text).items():
                if posting := self._postings.get(term):
                    row[list(posting)] += TERM_KERNEL_WEIGHT * weight * np.array(list(posting.values()))
        return kernel
