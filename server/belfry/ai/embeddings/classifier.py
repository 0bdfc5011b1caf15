"""A text classifier that is fitted when it is first used, so that no weights are stored.

It is kernel ridge regression on one-hot labels. The kernel adds the similarity of two texts' sentence
embeddings to the cosine of their words and word pairs, which covers names that the encoder lacks.
"""

import math
import re
from collections import defaultdict
from itertools import pairwise

import numpy as np

from belfry.ai.embeddings.encoder import SentenceEncoder
from belfry.ai.embeddings.vectors import FloatArray, apply_softmax
from belfry.ai.text import split_stems

KERNEL_SHARPNESS = 2
TERM_KERNEL_WEIGHT = 0.6
RIDGE_PENALTY = 0.2
SOFTMAX_SCALE = 8


def _weigh_terms(text: str) -> dict[str, float]:
    """Return the unit vector of the words and word pairs of `text`. All numbers count as one word."""
    stems = split_stems(re.sub(r"\d+(?:[.,:]\d+)*", "0", text))
    terms = {*stems, *map(" ".join, pairwise(["^", *stems]))}
    return {term: 1 / math.sqrt(len(terms)) for term in terms}


class TextClassifier:
    def __init__(self, encoder: SentenceEncoder, examples: list[tuple[str, str]]) -> None:
        texts = [text.lower() for text, _ in examples]
        self._encoder = encoder
        self.labels = sorted({label for _, label in examples})
        self._vectors = encoder.embed_texts(texts)
        self._postings: dict[str, dict[int, float]] = defaultdict(dict)
        for index, text in enumerate(texts):
            for term, weight in _weigh_terms(text).items():
                self._postings[term][index] = weight

        targets = np.array(
            [[label == name for name in self.labels] for _, label in examples], dtype=np.float32
        )
        kernel = self._compute_kernel(texts, self._vectors) + RIDGE_PENALTY * np.eye(
            len(texts), dtype=np.float32
        )
        self._coefficients = np.linalg.solve(kernel, targets).astype(np.float32)

    def predict_probabilities(self, text: str) -> dict[str, float]:
        return dict(zip(self.labels, self._compute_probabilities([text])[0].tolist(), strict=True))

    def predict_labels(self, texts: list[str]) -> list[tuple[str, float]]:
        """Return the likeliest label of each text, with its probability."""
        return [(self.labels[row.argmax()], float(row.max())) for row in self._compute_probabilities(texts)]

    def _compute_probabilities(self, texts: list[str]) -> FloatArray:
        vectors = self._encoder.embed_texts([text.lower() for text in texts])
        return apply_softmax(SOFTMAX_SCALE * self._compute_kernel(texts, vectors) @ self._coefficients)

    def _compute_kernel(self, texts: list[str], vectors: FloatArray) -> FloatArray:
        kernel: FloatArray = np.exp(KERNEL_SHARPNESS * (vectors @ self._vectors.T - 1))
        for row, text in zip(kernel, texts, strict=True):
            for term, weight in _weigh_terms(text).items():
                if posting := self._postings.get(term):
                    row[list(posting)] += TERM_KERNEL_WEIGHT * weight * np.array(list(posting.values()))
        return kernel
